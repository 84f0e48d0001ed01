import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type CameraOptions,
  type ImageLibraryOptions,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { PHOTO_OPTIONS, type FileSource, type PickResult } from '../services/device';

const UNKNOWN_MIME = 'application/octet-stream';

/** With a `quality` below 1, both platforms encode a HEIC photo as JPEG. */
const PHOTO_PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: PHOTO_OPTIONS.maxSidePx,
  maxHeight: PHOTO_OPTIONS.maxSidePx,
  quality: PHOTO_OPTIONS.quality,
} as const;

/** Chosen to stay under the video size limit. Android has no medium quality. */
const VIDEO_CAMERA_OPTIONS = Platform.select<CameraOptions>({
  ios: { mediaType: 'video', videoQuality: 'medium', durationLimit: 60 },
  default: { mediaType: 'video', videoQuality: 'high', durationLimit: 15 },
});

const JPEG_DETAILS = { mime: 'image/jpeg', name: 'Photo.jpg' };

/**
 * By the type that the picker reports. iOS reports JPEG as `image/jpg`, and Android keeps the type
 * of an image that it has encoded as JPEG. The picker's own file names are random identifiers.
 */
const MEDIA_DETAILS: Record<string, { mime: string; name: string }> = {
  'image/jpeg': JPEG_DETAILS,
  'image/jpg': JPEG_DETAILS,
  'image/heic': JPEG_DETAILS,
  'image/heif': JPEG_DETAILS,
  'image/webp': JPEG_DETAILS,
  'image/png': { mime: 'image/png', name: 'Photo.png' },
  'video/mp4': { mime: 'video/mp4', name: 'Video.mp4' },
  'video/quicktime': { mime: 'video/quicktime', name: 'Video.mov' },
};

function parseMediaResponse({ didCancel, errorCode, assets }: ImagePickerResponse): PickResult {
  if (didCancel) return { status: 'cancelled' };
  if (errorCode === 'permission') return { status: 'denied' };
  const { uri, type = UNKNOWN_MIME, fileName = 'File', fileSize = 0 } = assets?.[0] ?? {};
  if (!uri) return { status: 'unavailable' };
  const details = MEDIA_DETAILS[type] ?? { mime: type, name: fileName };
  return { status: 'picked', file: { uri, size: fileSize, ...details } };
}

async function pickFromCamera(options: CameraOptions): Promise<PickResult> {
  // On iOS the picker never checks the permission, and shows a black viewfinder without it.
  // Android opens the camera app, which needs no permission of ours.
  if (Platform.OS === 'ios') {
    const permission = await request(PERMISSIONS.IOS.CAMERA);
    if (permission === RESULTS.UNAVAILABLE) return { status: 'unavailable' };
    if (permission !== RESULTS.GRANTED) return { status: 'denied' };
  }
  return parseMediaResponse(await launchCamera({ ...options, presentationStyle: 'fullScreen' }));
}

async function pickFromLibrary(options: ImageLibraryOptions): Promise<PickResult> {
  return parseMediaResponse(
    await launchImageLibrary({ ...options, assetRepresentationMode: 'compatible' }),
  );
}

async function pickDocument(): Promise<PickResult> {
  try {
    const [{ uri, name, type, size }] = await pick({ type: [types.pdf, types.images] });
    // An Android provider may omit any of these. The server checks the size again.
    const file = { uri, name: name ?? 'File', mime: type ?? UNKNOWN_MIME, size: size ?? 0 };
    return { status: 'picked', file };
  } catch (error) {
    const code = isErrorWithCode(error) ? error.code : null;
    // IN_PROGRESS answers the second press of a double tap, while the first picker stays open.
    const isCancelled = code === errorCodes.OPERATION_CANCELED || code === errorCodes.IN_PROGRESS;
    return { status: isCancelled ? 'cancelled' : 'unavailable' };
  }
}

export function pickFile(source: FileSource): Promise<PickResult> {
  switch (source) {
    case 'photo_camera':
      return pickFromCamera(PHOTO_PICKER_OPTIONS);
    case 'photo_library':
      return pickFromLibrary(PHOTO_PICKER_OPTIONS);
    case 'video_camera':
      return pickFromCamera(VIDEO_CAMERA_OPTIONS);
    case 'video_library':
      return pickFromLibrary({ mediaType: 'video' });
    case 'documents':
      return pickDocument();
  }
}
