import { PHOTO_OPTIONS, type FileSource, type PickResult } from '../../services/device';

const ACCEPTED_TYPES: Record<FileSource, string> = {
  photo_camera: 'image/*',
  photo_library: 'image/*',
  video_camera: 'video/*',
  video_library: 'video/*',
  documents: 'application/pdf,image/*',
};

function openFileDialog(accept: string): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

/** Applies `PHOTO_OPTIONS`, as the phone's picker does. */
async function resizeToJpeg(file: File): Promise<Blob> {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, PHOTO_OPTIONS.maxSidePx / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_OPTIONS.quality });
}

export async function pickBrowserFile(source: FileSource): Promise<PickResult> {
  const file = await openFileDialog(ACCEPTED_TYPES[source]);
  if (!file) return { status: 'cancelled' };
  const blob = source.startsWith('photo') ? await resizeToJpeg(file) : file;
  return {
    status: 'picked',
    file: { uri: URL.createObjectURL(blob), name: file.name, mime: blob.type, size: blob.size },
  };
}
