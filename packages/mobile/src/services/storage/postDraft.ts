// Reads and writes each account's post draft in AsyncStorage.

import {
  createDraftPhoto,
  isAlwaysSensitive,
  type DraftPhoto,
  type PostDraft,
} from '../../helpers/compose/postDraft';
import { createAccountValue } from './storedValue';

/** Version 1.0 stored a blurred and an unblurred upload id, and no upload state. */
interface LegacyPhoto {
  uri: string;
  unblurredId: string;
  blurredId: string;
}

interface StoredDraft extends Omit<PostDraft, 'status' | 'photos'> {
  status: string;
  photos: (DraftPhoto | LegacyPhoto)[];
}

function getStoredDraft(userId: string) {
  return createAccountValue<StoredDraft>(userId, 'post-draft');
}

function restorePhoto(
  photo: DraftPhoto | LegacyPhoto,
  isBlurred: boolean
): DraftPhoto {
  if (!('upload' in photo))
    return {
      ...createDraftPhoto(photo),
      uploadId: isBlurred ? photo.blurredId : photo.unblurredId,
    };
  return photo.upload.status === 'uploading'
    ? { ...photo, upload: { status: 'pending' } }
    : photo;
}

/**
 * Maps `sending` to `unconfirmed` and `uploading` to `pending`: a restart ends
 * requests.
 */
export async function readDraft(userId: string): Promise<PostDraft | null> {
  const draft = await getStoredDraft(userId).load();
  if (!draft) return null;
  const isBlurred = isAlwaysSensitive(draft.values.category);
  return {
    ...draft,
    status: draft.status === 'unsent' ? 'unsent' : 'unconfirmed',
    photos: draft.photos.map(photo => restorePhoto(photo, isBlurred)),
  };
}

/** Writing null removes the draft. */
export function writeDraft(
  userId: string,
  draft: PostDraft | null
): Promise<void> {
  return getStoredDraft(userId).save(draft);
}
