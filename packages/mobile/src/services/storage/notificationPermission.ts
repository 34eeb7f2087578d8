// Reads and requests the notification permission. Android reports an undecided
// permission as denied, so the app stores whether it has prompted.

import type { NotificationService } from '../deviceServices';
import { createStoredValue } from './storedValue';

export type NotificationPermission = 'granted' | 'undecided' | 'denied';

const storedHasPrompted = createStoredValue<boolean>(
  'has-requested-notifications'
);

export async function readNotificationPermission(
  notifications: NotificationService
): Promise<NotificationPermission> {
  if (await notifications.hasPermission()) return 'granted';
  return (await storedHasPrompted.load()) ? 'denied' : 'undecided';
}

/** Prompts at most once per installation. */
export async function requestNotificationPermission(
  notifications: NotificationService
): Promise<void> {
  if ((await readNotificationPermission(notifications)) !== 'undecided') return;
  await storedHasPrompted.save(true);
  await notifications.requestPermission();
}
