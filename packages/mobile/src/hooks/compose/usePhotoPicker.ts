// Adds photos from the camera or the library to the draft, and removes them.

import { MAX_PHOTOS_PER_POST } from '@hereabouts/shared';
import { useMutation } from '@tanstack/react-query';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useFeedback } from '../../context/FeedbackContext';
import { createDraftPhoto } from '../../helpers/compose/postDraft';
import type { PhotoSource } from '../../services/deviceServices';
import type { DraftStore } from './useDraftStore';

export interface PhotoPicker {
  isImporting: boolean;
  addPhotos: (source: PhotoSource) => void;
  removePhoto: (uri: string) => void;
}

export function usePhotoPicker({
  getDraft,
  editDraft,
}: DraftStore): PhotoPicker {
  const { photos: photoService, openSystemSettings } = useDeviceServices();
  const { askConfirmation, showWarning } = useFeedback();

  function showImportFailure() {
    showWarning('A photo couldn’t be opened. Try another one.');
  }

  const importMutation = useMutation({
    // Sequential, so that one full-size bitmap at most is in memory.
    async mutationFn(pickedUris: string[]) {
      for (const pickedUri of pickedUris) {
        try {
          const uri = await photoService.importPhoto(pickedUri);
          editDraft({ photos: [...getDraft().photos, createDraftPhoto(uri)] });
        } catch {
          showImportFailure();
        }
      }
    },
  });

  async function offerSettings(source: PhotoSource) {
    const isConfirmed = await askConfirmation({
      title: source === 'camera' ? 'Allow camera access' : 'Allow photo access',
      message: 'Hereabouts only sees the photos that you add to a post.',
      confirmLabel: 'Open settings',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) await openSystemSettings();
  }

  async function addPhotos(source: PhotoSource) {
    const result = await photoService.pickPhotos(
      source,
      MAX_PHOTOS_PER_POST - getDraft().photos.length
    );
    if (result.status === 'picked') importMutation.mutate(result.uris);
    if (result.status === 'permission_denied') await offerSettings(source);
    if (result.status === 'camera_unavailable')
      showWarning('The camera isn’t available. Choose from your library.');
  }

  return {
    isImporting: importMutation.isPending,
    addPhotos: source => void addPhotos(source).catch(showImportFailure),
    removePhoto(uri) {
      editDraft({
        photos: getDraft().photos.filter(photo => photo.uri !== uri),
      });
      void photoService.deletePhoto(uri);
    },
  };
}
