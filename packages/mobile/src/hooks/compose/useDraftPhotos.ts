// Exports the PhotoActions that add, remove, retry and review the draft's photos.

import { MAX_PHOTOS_PER_POST } from '@hereabouts/shared';
import { useEffect } from 'react';
import { useStore } from 'zustand';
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
import { usePhotoPicker } from '../usePhotoPicker';

export interface PhotoActions {
  isImporting: boolean;
  pickPhotos: (source: PhotoSource) => void;
  removePhoto: (photo: DraftPhoto) => void;
  retryUploads: () => void;
  markReviewed: (photo: DraftPhoto) => void;
  /** Sets the upload to `failed`, because a repeated upload renews the signed URL. */
  reportLoadError: (photo: DraftPhoto) => void;
}

export function useDraftPhotos(): PhotoActions {
  const { pickPhotoUris, showImportFailure } = usePhotoPicker();
  const isOnline = useIsOnline();
  const isImporting = useStore(draftStore, state => state.isImportingPhotos);

  useEffect(() => {
    if (isOnline) void uploadPendingPhotos();
  }, [isOnline]);

  async function pickPhotos(source: PhotoSource) {
    const uris = await pickPhotoUris(
      source,
      MAX_PHOTOS_PER_POST - getDraft().photos.length
    );
    if (!(await addPhotos(uris))) showImportFailure();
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
