import type { Attachment } from '@sidetowel/shared';
import { API_PATHS } from './api-paths';
import type { AppServices } from './app-services';
import { getStoredFileName, type LocalFile } from './local-file';

/** A file on the server, or one that is still only on this device. */
export type ViewableFile = Attachment | LocalFile;

export type FileVariant = 'original' | 'thumbnail';

/** A local URI for the file. A server file is downloaded once and then read from the cache. */
export async function resolveFileUri(
  { device, client }: AppServices,
  file: ViewableFile,
  variant: FileVariant,
): Promise<string> {
  if (!('url' in file)) return device.files.getUri(getStoredFileName(file));
  const isThumbnail = variant === 'thumbnail';
  const fileName = isThumbnail ? `${file.id}.thumbnail.jpeg` : getStoredFileName(file);
  const url = isThumbnail ? API_PATHS.thumbnail(file.id) : API_PATHS.attachment(file.id);
  return (await device.downloads.findUri(fileName)) ?? client.downloadFile({ url }, { fileName });
}
