import { Platform } from 'react-native';
import { FileSystem } from 'react-native-file-access';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { pickPhotos } from '../photoPicker';

jest.mock('react-native-file-access', () => ({
  Dirs: { CacheDir: '/cache', DocumentDir: '/app/Documents' },
  FileSystem: { ls: jest.fn(async () => []), unlink: jest.fn() },
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => ({
  PERMISSIONS: { IOS: { CAMERA: 'camera' } },
  request: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'ios';
  request.mockResolvedValue('granted');
});

it('returns at most maxCount photos, even if the picker ignores the limit', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///1' }, { uri: 'file:///2' }, { uri: 'file:///3' }],
  });

  expect(await pickPhotos('library', 2)).toEqual({
    status: 'picked',
    uris: ['file:///1', 'file:///2'],
  });
  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    selectionLimit: 2,
  });
});

it('deletes the picker’s unreported copies and no other cached file', async () => {
  Platform.OS = 'android';
  FileSystem.ls.mockResolvedValueOnce([
    'rn_image_picker_lib_temp_1.jpg',
    'rn_image_picker_lib_temp_2.jpg',
    'image_cache',
  ]);
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///cache/rn_image_picker_lib_temp_1.jpg' }],
  });

  await pickPhotos('library', 1);

  expect(FileSystem.unlink.mock.calls).toEqual([
    ['/cache/rn_image_picker_lib_temp_2.jpg'],
  ]);
});

it.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'permission_denied'],
  [{ errorCode: 'camera_unavailable' }, 'camera_unavailable'],
])('reports the response %j as %s', async (response, status) => {
  launchCamera.mockResolvedValue(response);

  expect(await pickPhotos('camera', 1)).toEqual({ status });
});

it('rejects with the cause of any other error', async () => {
  launchImageLibrary.mockResolvedValue({
    errorCode: 'others',
    errorMessage: 'Unsupported file type',
  });

  await expect(pickPhotos('library', 1)).rejects.toThrow(
    'Unsupported file type'
  );
});

it('does not open the camera on iOS without the permission', async () => {
  request.mockResolvedValue('blocked');

  expect(await pickPhotos('camera', 1)).toEqual({
    status: 'permission_denied',
  });
  expect(launchCamera).not.toHaveBeenCalled();
});

it('opens the camera on Android without a prompt', async () => {
  Platform.OS = 'android';
  launchCamera.mockResolvedValue({ assets: [{ uri: 'file:///1' }] });

  expect((await pickPhotos('camera', 1)).status).toBe('picked');
  expect(request).not.toHaveBeenCalled();
});
