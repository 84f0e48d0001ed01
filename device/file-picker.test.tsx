import { pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { pickFile } from './file-picker';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: { pdf: 'com.adobe.pdf', images: 'public.image' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED', IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS' },
  isErrorWithCode: error => 'code' in error,
}));

const ASSET = { uri: 'file:///caches/5F2C', fileName: '5F2C', fileSize: 2048 };

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

describe('the camera', () => {
  test.each([
    ['blocked', 'denied'],
    ['denied', 'denied'],
    ['unavailable', 'unavailable'],
  ])('stays closed on iOS when the permission is %s', async (permission, status) => {
    request.mockResolvedValueOnce(permission);
    expect(await pickFile('photo_camera')).toEqual({ status });
    expect(launchCamera).not.toHaveBeenCalled();
  });

  test('opens on Android without a permission request', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    launchCamera.mockResolvedValue({ assets: [{ ...ASSET, type: 'image/jpeg' }] });
    expect(await pickFile('photo_camera')).toMatchObject({ status: 'picked' });
    expect(request).not.toHaveBeenCalled();
  });

  test.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' }, 'denied'],
    [{ errorCode: 'camera_unavailable' }, 'unavailable'],
    [{ errorCode: 'others' }, 'unavailable'],
  ])('maps the response %j to %s', async (response, status) => {
    launchCamera.mockResolvedValue(response);
    expect(await pickFile('video_camera')).toEqual({ status });
  });
});

describe('the media library', () => {
  test.each(['image/jpg', 'image/heic', 'image/heif'])('returns %s as a JPEG', async type => {
    launchImageLibrary.mockResolvedValue({ assets: [{ ...ASSET, type }] });
    expect(await pickFile('photo_library')).toEqual({
      status: 'picked',
      file: { uri: ASSET.uri, name: 'Photo.jpg', mime: 'image/jpeg', size: 2048 },
    });
  });

  test('is asked to resize and encode a photo', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });
    await pickFile('photo_library');
    expect(launchImageLibrary).toHaveBeenCalledWith(
      expect.objectContaining({ maxWidth: 1600, maxHeight: 1600, quality: 0.7 }),
    );
  });

  test('keeps an unsupported type, so that validation can reject it', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [{ ...ASSET, type: 'video/3gpp' }] });
    expect(await pickFile('video_library')).toMatchObject({ file: { mime: 'video/3gpp' } });
  });
});

describe('the document picker', () => {
  const uri = 'content://media/42';

  test('returns the document under its own name', async () => {
    pick.mockResolvedValue([{ uri, name: 'Permit.pdf', type: 'application/pdf', size: 512 }]);
    expect(await pickFile('documents')).toEqual({
      status: 'picked',
      file: { uri, name: 'Permit.pdf', mime: 'application/pdf', size: 512 },
    });
  });

  test('substitutes defaults for missing metadata', async () => {
    pick.mockResolvedValue([{ uri, name: null, type: null, size: null }]);
    expect(await pickFile('documents')).toEqual({
      status: 'picked',
      file: { uri, name: 'File', mime: 'application/octet-stream', size: 0 },
    });
  });

  test.each([
    ['OPERATION_CANCELED', 'cancelled'],
    ['ASYNC_OP_IN_PROGRESS', 'cancelled'],
    ['UNABLE_TO_OPEN_FILE_TYPE', 'unavailable'],
    ['NULL_PRESENTER', 'unavailable'],
  ])('maps the error %s to %s', async (code, status) => {
    pick.mockRejectedValue({ code });
    expect(await pickFile('documents')).toEqual({ status });
  });
});
