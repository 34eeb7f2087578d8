// Re-encodes picked photos into the documents directory, which the system never
// purges, so that a draft's photos persist across restarts.

import ImageResizer from '@bam.tech/react-native-image-resizer';
import { MAX_PHOTO_EDGE_PX } from '@hereabouts/shared';
import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import { v4 as createUuid } from 'uuid';
import { deletePickerFiles, getFileName } from './pickerFiles';

const JPEG_QUALITY = 85;
const IMPORT_TIMEOUT_MS = 60_000;

function getPhotoPath(fileName: string): string {
  return `${Dirs.DocumentDir}/${fileName}`;
}

function getPhotoUri(fileName: string): string {
  // iOS moves the app's container on each update. React Native expands `~` to
  // the current one, in <Image> and in uploads.
  return Platform.OS === 'ios'
    ? `~/Documents/${fileName}`
    : `file://${getPhotoPath(fileName)}`;
}

async function encodePhoto(sourceUri: string): Promise<string> {
  const resized = await ImageResizer.createResizedImage(
    sourceUri,
    MAX_PHOTO_EDGE_PX,
    MAX_PHOTO_EDGE_PX,
    'JPEG',
    JPEG_QUALITY,
    /* rotation */ 0,
    /* outputPath */ null,
    /* keepMeta */ false,
    { mode: 'contain', onlyScaleDown: true }
  ).finally(() =>
    deletePickerFiles(fileName => fileName === getFileName(sourceUri))
  );
  // Not `.jpg`: on iOS, React Native uploads those re-encoded at quality 100.
  const fileName = `${createUuid()}.jpeg`;
  await FileSystem.mv(resized.path, getPhotoPath(fileName));
  return getPhotoUri(fileName);
}

export function importPhoto(sourceUri: string): Promise<string> {
  return new Promise((resolve, reject) => {
    // On Android the resizer downloads a URL without a timeout.
    const timer = setTimeout(
      () => reject(new Error(`importPhoto exceeded ${IMPORT_TIMEOUT_MS} ms`)),
      IMPORT_TIMEOUT_MS
    );
    void encodePhoto(sourceUri)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export async function deletePhoto(uri: string): Promise<void> {
  const path = getPhotoPath(getFileName(uri));
  if (await FileSystem.exists(path)) await FileSystem.unlink(path);
}

export function appendPhotoPart(
  formData: FormData,
  uri: string
): Promise<void> {
  formData.append('photo', { uri, name: getFileName(uri), type: 'image/jpeg' });
  return Promise.resolve();
}
