import { MEGABYTE } from '@sidetowel/shared';

export function formatFileSize(byteCount: number): string {
  return byteCount >= MEGABYTE
    ? `${(byteCount / MEGABYTE).toFixed(1)} MB`
    : `${Math.ceil(byteCount / 1024)} KB`;
}
