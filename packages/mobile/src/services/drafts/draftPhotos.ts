// Adds, removes and uploads the draft's photos. Each upload writes its state to
// the draft, so a photo that has passed is not uploaded again.

import type { Category } from '@hereabouts/shared';
import { PHOTO_REJECT_MESSAGES } from '../../config/photoRejectReasons';
import {
  createDraftPhoto,
  isAlwaysSensitive,
  type DraftPhoto,
  type PhotoUpload,
} from '../../helpers/compose/postDraft';
import type { PostFormValues } from '../../helpers/compose/postForm';
import { describeError } from '../../helpers/errors/describeError';
import { uploadPhoto } from '../api/photos';
import { draftStore, getDraft, photoService, updateDraft } from './draftStore';

/** The uploads in flight, keyed by `uploadId`. */
const runningUploads = new Map<string, Promise<void>>();

/** Does nothing if the draft has no photo with `uploadId`. */
export function updatePhoto(
  uploadId: string,
  changes: Partial<DraftPhoto>
): void {
  const { photos } = getDraft();
  if (!photos.some(photo => photo.uploadId === uploadId)) return;
  void updateDraft({
    photos: photos.map(photo =>
      photo.uploadId === uploadId ? { ...photo, ...changes } : photo
    ),
  });
}

async function runUpload(
  { uri, uploadId }: DraftPhoto,
  category: Category
): Promise<void> {
  const setUpload = (upload: PhotoUpload) => updatePhoto(uploadId, { upload });
  const controller = new AbortController();
  const unsubscribe = draftStore.subscribe(({ draft }) => {
    if (!draft.photos.some(photo => photo.uploadId === uploadId))
      controller.abort();
  });

  setUpload({ status: 'uploading', progress: 0 });
  try {
    const response = await uploadPhoto(photoService, {
      id: uploadId,
      category,
      uri,
      signal: controller.signal,
      onProgress: progress => setUpload({ status: 'uploading', progress }),
    });
    setUpload(
      response.check_status === 'passed'
        ? { status: 'passed', url: response.url, passedAtMs: Date.now() }
        : {
            status: 'rejected',
            message: PHOTO_REJECT_MESSAGES[response.reject_reason],
          }
    );
  } catch (error) {
    setUpload({ status: 'failed', message: describeError(error) });
  } finally {
    unsubscribe();
    runningUploads.delete(uploadId);
  }
}

/** Starts the `pending` and `failed` uploads, and resolves when all have settled. */
export async function uploadPendingPhotos(): Promise<void> {
  const { photos, values } = getDraft();
  // The category decides whether faces are blurred.
  if (!values.category) return;

  for (const photo of photos)
    if (['pending', 'failed'].includes(photo.upload.status))
      runningUploads.set(photo.uploadId, runUpload(photo, values.category));
  for (const photo of photos) await runningUploads.get(photo.uploadId);
}

/** Sets `values`, and restarts the uploads if the category changes face blurring. */
export function setDraftValues(values: PostFormValues): void {
  const { photos, values: previousValues } = getDraft();
  const hasSameFaceRule =
    isAlwaysSensitive(values.category) ===
    isAlwaysSensitive(previousValues.category);
  void updateDraft({
    values,
    photos: hasSameFaceRule ? photos : photos.map(createDraftPhoto),
  });
  if (values.category !== previousValues.category) void uploadPendingPhotos();
}

/**
 * Imports and uploads picked files or remote URLs. Resolves with false if an
 * import failed. Sequential, so that one full-size bitmap at most is in memory.
 */
export async function addPhotos(sourceUris: string[]): Promise<boolean> {
  const { postId } = getDraft();
  let hasAddedAll = true;

  draftStore.setState({ isImportingPhotos: true });
  for (const sourceUri of sourceUris) {
    const uri = await photoService.importPhoto(sourceUri).catch(() => null);
    // The draft was discarded during the import.
    if (getDraft().postId !== postId) {
      if (uri) await photoService.deletePhoto(uri);
      return true;
    }
    if (!uri) {
      hasAddedAll = false;
      continue;
    }
    await updateDraft({
      photos: [...getDraft().photos, createDraftPhoto({ uri })],
    });
    void uploadPendingPhotos();
  }
  draftStore.setState({ isImportingPhotos: false });
  return hasAddedAll;
}

export async function removePhoto({ uri }: DraftPhoto): Promise<void> {
  await updateDraft({
    photos: getDraft().photos.filter(photo => photo.uri !== uri),
  });
  await photoService.deletePhoto(uri);
}
