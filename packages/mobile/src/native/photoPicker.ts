// Opens the system camera or photo library through react-native-image-picker.

import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PERMISSIONS, request } from 'react-native-permissions';
import type { PhotoPickResult, PhotoSource } from '../services/deviceServices';
import { deletePickerFiles, getFileName } from './pickerFiles';

async function takePhoto(): Promise<ImagePickerResponse> {
  // Without the permission, the library shows a black viewfinder on iOS.
  // Android delegates to the camera app, so this app needs no permission there.
  if (
    Platform.OS === 'ios' &&
    (await request(PERMISSIONS.IOS.CAMERA)) === 'blocked'
  ) {
    return { errorCode: 'permission' };
  }
  return launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' });
}

export async function pickPhotos(
  source: PhotoSource,
  maxCount: number
): Promise<PhotoPickResult> {
  const response = await (source === 'camera'
    ? takePhoto()
    : launchImageLibrary({ mediaType: 'photo', selectionLimit: maxCount }));

  if (response.errorCode === 'permission') {
    return { status: 'permission_denied' };
  }
  if (response.errorCode === 'camera_unavailable') {
    return { status: 'camera_unavailable' };
  }
  if (response.errorCode) {
    throw new Error(
      `Picking a photo from the ${source} failed: ${response.errorMessage ?? response.errorCode}`
    );
  }

  // The file chooser of older Android versions ignores selectionLimit.
  const uris = (response.assets ?? [])
    .flatMap(asset => asset.uri ?? [])
    .slice(0, maxCount);
  // On Android the picker writes a second copy that it does not report.
  const pickedNames = uris.map(getFileName);
  await deletePickerFiles(fileName => !pickedNames.includes(fileName));
  return uris.length > 0 ? { status: 'picked', uris } : { status: 'cancelled' };
}
