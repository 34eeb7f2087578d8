// Deletes an account's stored values and the photo files of its draft.

import { deleteAccountDraft } from '../drafts/draftStore';
import { clearAccountValues } from './storedValue';

export async function clearAccountData(userId: string): Promise<void> {
  await deleteAccountDraft(userId);
  await clearAccountValues(userId);
}
