// Deletes an account's stored values and the photo files of its draft.

import type { DeviceServices } from '../deviceServices';
import { deleteStoredDraft } from './postDraft';
import { clearAccountValues } from './storedValue';

export async function clearAccountData(
  { photos }: DeviceServices,
  userId: string
): Promise<void> {
  await deleteStoredDraft(photos, userId);
  await clearAccountValues(userId);
}
