import type { AttachmentKind } from '@sidetowel/shared';
import type { FileStorage } from './device';
import { ignoreFailure } from './json-storage';

/** A picked file that has been copied into `FileStorage`. `id` becomes its attachment id. */
export interface LocalFile {
  id: string;
  kind: AttachmentKind;
  name: string;
  mime: string;
  size: number;
}

/** The system viewers choose an app by the extension. */
export function getStoredFileName({ id, mime }: Pick<LocalFile, 'id' | 'mime'>): string {
  return `${id}.${mime === 'video/quicktime' ? 'mov' : mime.split('/')[1]}`;
}

export function listRemovedFiles(previous: LocalFile[], current: LocalFile[]): LocalFile[] {
  return previous.filter(file => !current.some(({ id }) => id === file.id));
}

export async function deleteLocalFiles(storage: FileStorage, files: LocalFile[]): Promise<void> {
  for (const file of files) await ignoreFailure(storage.deleteFile(getStoredFileName(file)));
}
