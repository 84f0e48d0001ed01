import { CachesDirectoryPath, downloadFile, exists, mkdir, moveFile } from 'react-native-fs';
import type { DownloadRequest, Downloads } from '../services/device';
import { ignoreFailure } from '../services/json-storage';
import { convertPathToUri, deletePath } from './file-system';
import { createUuid } from './uuid';

export const DOWNLOADS_DIRECTORY = `${CachesDirectoryPath}/downloads`;

const PROGRESS_INTERVAL_MS = 250;

const getDownloadPath = (fileName: string) => `${DOWNLOADS_DIRECTORY}/${fileName}`;

/** Resolves to the HTTP status. After a rejection, `path` may hold part of the body. */
function downloadToPath(request: DownloadRequest, path: string): Promise<number> {
  return new Promise((resolve, reject) => {
    const { promise } = downloadFile({
      fromUrl: request.url,
      toFile: path,
      headers: request.headers,
      cacheable: false,
      connectionTimeout: request.timeoutMs,
      readTimeout: request.timeoutMs,
      progressInterval: PROGRESS_INTERVAL_MS,
      // iOS reports progress only when `begin` is set.
      begin: () => request.onProgress?.(0),
      progress: ({ bytesWritten }) => request.onProgress?.(bytesWritten),
      // If an interrupted transfer could be resumed, iOS calls this and never settles `promise`.
      resumable: () => reject(new Error(`The download of ${request.fileName} was interrupted`)),
    });
    promise.then(({ statusCode }) => resolve(statusCode), reject);
  });
}

let previousReplacement = Promise.resolve();

/** Runs one at a time, because on iOS a move fails if another download has just created its target. */
function replaceFile(sourcePath: string, targetPath: string): Promise<void> {
  previousReplacement = ignoreFailure(previousReplacement).then(async () => {
    await deletePath(targetPath);
    await moveFile(sourcePath, targetPath);
  });
  return previousReplacement;
}

export const downloads: Downloads = {
  async downloadFile(request) {
    await mkdir(DOWNLOADS_DIRECTORY);
    const partialPath = getDownloadPath(`${createUuid()}.partial`);
    try {
      const status = await downloadToPath(request, partialPath);
      if (status === 200) await replaceFile(partialPath, getDownloadPath(request.fileName));
      return status;
    } finally {
      await ignoreFailure(deletePath(partialPath));
    }
  },

  async findUri(fileName) {
    const path = getDownloadPath(fileName);
    return (await exists(path)) ? convertPathToUri(path) : null;
  },

  deleteAll: () => deletePath(DOWNLOADS_DIRECTORY),
};
