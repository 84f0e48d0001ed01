const BYTES_PER_MEGABYTE = 1_000_000;
const SIZE_LIMIT_BYTES = 5 * BYTES_PER_MEGABYTE;

/** Notifee's native module is linked into debug builds only. */
const FORBIDDEN_PREFIXES = ['dev/', 'test/', 'bench/', 'server/', 'node_modules/@notifee/'];

interface BundleSummary {
  byteCount: number;
  /** Relative to the project directory. */
  sourcePaths: string[];
}

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

export function findBundleErrors({ byteCount, sourcePaths }: BundleSummary): string[] {
  const errors = sourcePaths
    .map(sourcePath => sourcePath.replaceAll('\\', '/'))
    .filter(sourcePath => FORBIDDEN_PREFIXES.some(prefix => sourcePath.startsWith(prefix)))
    .map(sourcePath => `A release bundle must not contain ${sourcePath}`);
  if (byteCount >= SIZE_LIMIT_BYTES)
    errors.push(`A release bundle must be under ${formatMegabytes(SIZE_LIMIT_BYTES)}`);
  return errors;
}
