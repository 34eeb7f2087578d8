// Removes an account's cache and drafts from the phone.

import type { DeviceServices } from './deviceServices';
import { clearAccountValues, createAccountValue } from './storage';

/** The post draft lists its imported photos, whose files go with it. */
export const POST_DRAFT_KEY = 'post-draft';

export async function clearAccountData(
  { photos }: DeviceServices,
  userId: string
): Promise<void> {
  const draft = await createAccountValue<{ photos: { uri: string }[] }>(
    userId,
    POST_DRAFT_KEY
  ).load();
  await clearAccountValues(userId);
  for (const photo of draft?.photos ?? []) await photos.deletePhoto(photo.uri);
}
