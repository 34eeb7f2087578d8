// Opens the camera or the photo library, and shows permission and import errors.

import { useDeviceServices } from '../context/DeviceServicesContext';
import { useFeedback } from '../context/FeedbackContext';
import type { PhotoSource } from '../services/deviceServices';
import { useSettingsPrompt } from './useSettingsPrompt';

export function usePhotoPicker() {
  const { photos: photoService } = useDeviceServices();
  const { showWarning } = useFeedback();
  const promptForSettings = useSettingsPrompt(
    'Hereabouts only sees the photos that you add.'
  );

  /** Resolves with an empty array if the picker is cancelled or cannot open. */
  async function pickPhotoUris(
    source: PhotoSource,
    maxCount: number
  ): Promise<string[]> {
    const result = await photoService.pickPhotos(source, maxCount);
    if (result.status === 'permission_denied')
      await promptForSettings(
        source === 'camera' ? 'Allow camera access' : 'Allow photo access'
      );
    if (result.status === 'camera_unavailable')
      showWarning('The camera isn’t available. Choose from your library.');
    return result.status === 'picked' ? result.uris : [];
  }

  function showImportFailure() {
    showWarning('A photo couldn’t be opened. Try another one.');
  }

  return { pickPhotoUris, showImportFailure };
}
