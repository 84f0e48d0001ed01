import { exists, unlink } from 'react-native-fs';

const FILE_SCHEME = 'file://';

export function convertPathToUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** react-native-fs does not decode a `file://` URI. It reads a `content://` URI as it is. */
export function convertUriToPath(uri: string): string {
  return uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri;
}

/** Deletes a file, or a directory with its contents. Resolves when `path` does not exist. */
export async function deletePath(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}
