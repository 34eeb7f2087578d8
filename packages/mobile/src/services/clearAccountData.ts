// Removes an account's cache and drafts from the phone.

import type { DeviceServices } from './deviceServices';
import { deleteStoredDraft } from './postDraft';
import { clearAccountValues } from './storage';

export async function clearAccountData(
  { photos }: DeviceServices,
  userId: string
): Promise<void> {
  await deleteStoredDraft(photos, userId);
  await clearAccountValues(userId);
}
