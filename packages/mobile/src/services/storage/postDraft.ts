// Keeps each account's post draft on the phone.

import type { PostDraft } from '../../helpers/compose/postDraft';
import type { PhotoService } from '../deviceServices';
import { createAccountValue, type StoredValue } from './storedValue';

export function getStoredDraft(userId: string): StoredValue<PostDraft> {
  return createAccountValue(userId, 'post-draft');
}

/** Also deletes the files of the draft's photos. */
export async function deleteStoredDraft(
  photoService: PhotoService,
  userId: string
): Promise<void> {
  const storedDraft = getStoredDraft(userId);
  const draft = await storedDraft.load();
  await storedDraft.save(null);
  await Promise.allSettled(
    (draft?.photos ?? []).map(photo => photoService.deletePhoto(photo.uri))
  );
}
