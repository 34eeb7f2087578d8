// The actions of Compose's photo section, with their prompts and warnings.

import { MAX_PHOTOS_PER_POST } from '@hereabouts/shared';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useIsOnline } from '../../context/useAppStatus';
import type { DraftPhoto } from '../../helpers/compose/postDraft';
import type { PhotoSource } from '../../services/deviceServices';
import {
  addPhotos,
  removePhoto,
  updatePhoto,
  uploadPendingPhotos,
} from '../../services/drafts/draftPhotos';
import { draftStore, getDraft } from '../../services/drafts/draftStore';

export interface PhotoActions {
  isImporting: boolean;
  pickPhotos: (source: PhotoSource) => void;
  removePhoto: (photo: DraftPhoto) => void;
  retryUploads: () => void;
  markReviewed: (photo: DraftPhoto) => void;
  /** Fails the upload, because repeating it renews the signed URL. */
  reportLoadError: (photo: DraftPhoto) => void;
}

export function useDraftPhotos(): PhotoActions {
  const { photos: photoService, openSystemSettings } = useDeviceServices();
  const { askConfirmation, showWarning } = useFeedback();
  const isOnline = useIsOnline();
  const isImporting = useStore(draftStore, state => state.isImportingPhotos);

  useEffect(() => {
    if (isOnline) void uploadPendingPhotos();
  }, [isOnline]);

  function showImportFailure() {
    showWarning('A photo couldn’t be opened. Try another one.');
  }

  async function offerSettings(source: PhotoSource) {
    const isConfirmed = await askConfirmation({
      title: source === 'camera' ? 'Allow camera access' : 'Allow photo access',
      message: 'Hereabouts only sees the photos that you add to a post.',
      confirmLabel: 'Open settings',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) await openSystemSettings();
  }

  async function pickPhotos(source: PhotoSource) {
    const result = await photoService.pickPhotos(
      source,
      MAX_PHOTOS_PER_POST - getDraft().photos.length
    );
    if (result.status === 'picked' && !(await addPhotos(result.uris)))
      showImportFailure();
    if (result.status === 'permission_denied') await offerSettings(source);
    if (result.status === 'camera_unavailable')
      showWarning('The camera isn’t available. Choose from your library.');
  }

  return {
    isImporting,
    pickPhotos: source => void pickPhotos(source).catch(showImportFailure),
    removePhoto: photo => void removePhoto(photo),
    retryUploads: () => void uploadPendingPhotos(),
    markReviewed: photo => updatePhoto(photo.uploadId, { isReviewed: true }),
    reportLoadError: photo =>
      updatePhoto(photo.uploadId, {
        upload: {
          status: 'failed',
          message: 'The blurred version couldn’t be loaded.',
        },
      }),
  };
}
