// API calls for area alerts, the user's notifications and the device token.

import type {
  AlertsResponse,
  AreaQuery,
  DevicePlatform,
  MarkNotificationsReadRequest,
  NotificationsResponse,
  PageQuery,
} from '@hereabouts/shared';
import { v4 as createUuid } from 'uuid';
import { apiClient } from './apiClient';
import { createStoredValue } from '../storage/storedValue';

const storedInstallationId = createStoredValue<string>('installation-id');

export async function fetchAlerts(area: AreaQuery): Promise<AlertsResponse> {
  const response = await apiClient.get<AlertsResponse>('/alerts', {
    params: area,
  });
  return response.data;
}

export async function fetchNotifications(
  query: PageQuery
): Promise<NotificationsResponse> {
  const response = await apiClient.get<NotificationsResponse>(
    '/me/notifications',
    { params: query }
  );
  return response.data;
}

export async function markNotificationsRead(
  request: MarkNotificationsReadRequest
): Promise<void> {
  await apiClient.post('/me/notifications/read', request);
}

/** Registers the installation's UUID as the token, and creates it on first use. */
export async function registerDeviceToken(
  platform: DevicePlatform
): Promise<void> {
  const token = (await storedInstallationId.load()) ?? createUuid();
  await storedInstallationId.save(token);
  await apiClient.put('/me/device-token', { token, platform });
}
