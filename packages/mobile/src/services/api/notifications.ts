// API calls for the user's notifications and the device token.

import type {
  DevicePlatform,
  NotificationsResponse,
  PageQuery,
} from '@hereabouts/shared';
import { v4 as createUuid } from 'uuid';
import { apiClient } from './apiClient';
import { createStoredValue } from '../storage/storedValue';

const storedInstallationId = createStoredValue<string>('installation-id');

export async function fetchNotifications(
  query: PageQuery
): Promise<NotificationsResponse> {
  const response = await apiClient.get<NotificationsResponse>(
    '/me/notifications',
    { params: query }
  );
  return response.data;
}

export async function markNotificationsRead(): Promise<void> {
  await apiClient.post('/me/notifications/read');
}

/** The token is the installation's UUID, which is created on first use. */
export async function registerDeviceToken(
  platform: DevicePlatform
): Promise<void> {
  const token = (await storedInstallationId.load()) ?? createUuid();
  await storedInstallationId.save(token);
  await apiClient.put('/me/device-token', { token, platform });
}
