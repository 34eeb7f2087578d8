// Opens the camera or the photo library, and shows permission and import errors.

import { useDeviceServices } from '../context/DeviceServicesContext';
import { useFeedback } from '../context/FeedbackContext';
import type { PhotoSource } from '../services/deviceServices';

export function usePhotoPicker() {
  const { photos: photoService, openSystemSettings } = useDeviceServices();
  const { askConfirmation, showWarning } = useFeedback();

  async function offerSettings(source: PhotoSource) {
    const isConfirmed = await askConfirmation({
      title: source === 'camera' ? 'Allow camera access' : 'Allow photo access',
      message: 'Hereabouts only sees the photos that you add.',
      confirmLabel: 'Open settings',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) await openSystemSettings();
  }

  /** Resolves with an empty array if the picker is cancelled or cannot open. */
  async function pickPhotoUris(
    source: PhotoSource,
    maxCount: number
  ): Promise<string[]> {
    const result = await photoService.pickPhotos(source, maxCount);
    if (result.status === 'permission_denied') await offerSettings(source);
    if (result.status === 'camera_unavailable')
      showWarning('The camera isn’t available. Choose from your library.');
    return result.status === 'picked' ? result.uris : [];
  }

  function showImportFailure() {
    showWarning('A photo couldn’t be opened. Try another one.');
  }

  return { pickPhotoUris, showImportFailure };
}
