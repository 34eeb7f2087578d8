// Deletes react-native-image-picker's temporary copies, which contain GPS
// metadata. It accesses only the app's own directory, never the photo library.

import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';

// See Utils.java and ImagePickerManager.mm in react-native-image-picker.
function getPickerLocation() {
  return Platform.OS === 'ios'
    ? {
        directory: Dirs.DocumentDir.replace(/Documents$/, 'tmp'),
        namePattern: /^[0-9A-F-]{36}\.(jpg|png|gif)$/,
      }
    : { directory: Dirs.CacheDir, namePattern: /^rn_image_picker_lib_temp_/ };
}

export function getFileName(uri: string): string {
  return uri.slice(uri.lastIndexOf('/') + 1);
}

/** Never rejects: the next pickPhotos call deletes any remaining copy. */
export async function deletePickerFiles(
  shouldDelete: (fileName: string) => boolean
): Promise<void> {
  const { directory, namePattern } = getPickerLocation();
  const fileNames = await FileSystem.ls(directory).catch(() => []);
  await Promise.allSettled(
    fileNames
      .filter(fileName => namePattern.test(fileName) && shouldDelete(fileName))
      .map(fileName => FileSystem.unlink(`${directory}/${fileName}`))
  );
}
