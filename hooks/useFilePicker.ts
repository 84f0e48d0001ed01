import { findAttachmentError, type AttachmentKind } from '@sidetowel/shared';
import { useState } from 'react';
import type { FileSource } from '../services/device';
import { getStoredFileName, type LocalFile } from '../services/local-file';
import { useAsyncAction } from './useFeedback';
import { useServices } from './useServices';

export interface PickError {
  message: string;
  isPermissionDenied?: boolean;
}

const SOURCES: Record<FileSource, { kind: AttachmentKind; permissionName: string }> = {
  photo_camera: { kind: 'photo', permissionName: 'Camera' },
  photo_library: { kind: 'photo', permissionName: 'Photos' },
  video_camera: { kind: 'video', permissionName: 'Camera' },
  video_library: { kind: 'video', permissionName: 'Photos' },
  documents: { kind: 'file', permissionName: 'Files' },
};

const STORAGE_ERROR = {
  message: 'This phone could not store the file. Free up some space and try again.',
};
const READ_ERROR = { message: 'That file could not be read. Try another one.' };

/** Picks a file, checks its type and size, and copies it out of the picker's temporary directory. */
export function useFilePicker(onPicked: (file: LocalFile) => void) {
  const { device } = useServices();
  const [pickError, setPickError] = useState<PickError | null>(null);

  async function importPickedFile(source: FileSource): Promise<PickError | null> {
    const { kind, permissionName } = SOURCES[source];
    const result = await device.pickFile(source).catch(() => null);
    if (!result) return READ_ERROR;
    if (result.status === 'cancelled') return null;
    if (result.status === 'denied') {
      const message = `${permissionName} access is off. To turn it on, open Settings, choose Sidetowel and allow ${permissionName}.`;
      return { message, isPermissionDenied: true };
    }
    if (result.status !== 'picked')
      return { message: `${permissionName} cannot be opened on this device.` };

    const { uri, ...details } = result.file;
    const file: LocalFile = { ...details, id: device.createUuid(), kind };
    const message = findAttachmentError(file);
    if (message) return { message };
    await device.files.importFile(uri, getStoredFileName(file));
    onPicked(file);
    return null;
  }

  const [pickFile] = useAsyncAction(async (source: FileSource) =>
    setPickError(await importPickedFile(source).catch(() => STORAGE_ERROR)),
  );

  return { pickFile, pickError };
}
