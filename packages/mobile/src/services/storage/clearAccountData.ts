// Deletes an account's stored values and the photo files of its drafts.

import { deleteAccountDraft } from '../drafts/draftStore';
import { deleteSightingDraftPhotos } from '../drafts/sightingDraft';
import { clearAccountValues } from './storedValue';

export async function clearAccountData(userId: string): Promise<void> {
  await deleteAccountDraft(userId);
  await deleteSightingDraftPhotos(userId);
  await clearAccountValues(userId);
}
