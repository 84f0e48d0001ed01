import type { Downloads, FileStorage } from '../../services/device';
import { isAirplaneModeOn } from './preview-settings';

// The Cache API stands in for the phone's documents and caches directories.
type CacheName = 'files' | 'downloads';

async function writeBlob(cacheName: CacheName, fileName: string, blob: Blob): Promise<void> {
  await (await caches.open(cacheName)).put(encodeURIComponent(fileName), new Response(blob));
}

async function findBlob(cacheName: CacheName, fileName: string): Promise<Blob | undefined> {
  return (await caches.match(encodeURIComponent(fileName), { cacheName }))?.blob();
}

async function readStoredFile(fileName: string): Promise<Blob> {
  const blob = await findBlob('files', fileName);
  if (!blob) throw new Error(`No stored file is named ${fileName}`);
  return blob;
}

export const browserFiles: FileStorage = {
  importFile: async (temporaryUri, fileName) =>
    writeBlob('files', fileName, await (await fetch(temporaryUri)).blob()),
  getUri: async fileName => URL.createObjectURL(await readStoredFile(fileName)),
  appendToForm: async (form, fileName) =>
    form.append('file', await readStoredFile(fileName), fileName),
  async deleteFile(fileName) {
    await (await caches.open('files')).delete(encodeURIComponent(fileName));
  },
};

export const browserDownloads: Downloads = {
  async downloadFile({ url, headers, fileName, timeoutMs, onProgress }) {
    if (isAirplaneModeOn()) throw new Error('Airplane mode');
    const controller = new AbortController();
    const startTimeout = () => setTimeout(() => controller.abort(), timeoutMs);
    let timeout = startTimeout();
    let byteCount = 0;
    const progressStream = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, stream) {
        clearTimeout(timeout);
        timeout = startTimeout();
        byteCount += chunk.length;
        onProgress?.(byteCount);
        stream.enqueue(chunk);
      },
    });

    try {
      const response = await fetch(url, { headers, signal: controller.signal });
      if (response.status === 200) {
        await writeBlob(
          'downloads',
          fileName,
          await new Response(response.body?.pipeThrough(progressStream), response).blob(),
        );
      }
      return response.status;
    } finally {
      clearTimeout(timeout);
    }
  },
  async findUri(fileName) {
    const blob = await findBlob('downloads', fileName);
    return blob ? URL.createObjectURL(blob) : null;
  },
  async deleteAll() {
    await caches.delete('downloads');
  },
};
