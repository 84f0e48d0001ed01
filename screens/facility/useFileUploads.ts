import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { isTransientError, toApiError, type ApiError } from '../../services/api-error';
import type { ViewableFile } from '../../services/attachment-uri';
import type { LocalFile } from '../../services/local-file';

export interface UploadProgress {
  fileName: string;
  /** From 0 to 1. */
  fraction: number;
}

/** A refused file becomes an error of the attachments field that names the file. */
function toUploadError(caught: unknown, file: LocalFile): ApiError {
  const error = toApiError(caught);
  if (isTransientError(error)) return error;
  return { ...error, fields: { attachmentIds: `${file.name}: ${error.message}` } };
}

/** Uploads a form's new files. A second attempt skips the files that have already arrived. */
export function useFileUploads() {
  const { client } = useServices();
  const [uploadProgress, setUploadProgress] = useState<UploadProgress | null>(null);
  const uploadedIdsRef = useRef(new Set<string>());
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function uploadFile(file: LocalFile): Promise<void> {
    const reportProgress = (fraction: number) =>
      setUploadProgress({ fileName: file.name, fraction });
    reportProgress(0);
    try {
      await client.uploadFile(file, { onProgress: reportProgress });
      uploadedIdsRef.current.add(file.id);
    } catch (caught) {
      throw toUploadError(caught, file);
    } finally {
      setUploadProgress(null);
    }
  }

  async function uploadNewFiles(files: ViewableFile[]): Promise<void> {
    for (const file of files) {
      if ('url' in file || uploadedIdsRef.current.has(file.id)) continue;
      await uploadFile(file);
      if (!isMountedRef.current) throw new Error('The form was discarded during the upload');
    }
  }

  return { uploadNewFiles, uploadProgress };
}
