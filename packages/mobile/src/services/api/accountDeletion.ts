// The deletion request. The server ends the session before it responds, so the
// app can learn of the deletion from any 401, also after a restart.

import type { DeletionRequest } from '@hereabouts/shared';
import { apiClient } from './apiClient';
import { createStoredValue } from '../storage/storedValue';

// A session ends only by sign-out or deletion, so 401 means that an earlier
// attempt succeeded and its response was lost.
const DELETED_STATUSES = [202, 401];

/** The user whose deletion request is sent but not yet known to have succeeded. */
export const storedDeletingUserId =
  createStoredValue<string>('deleting-user-id');

export async function requestDeletion(
  userId: string,
  request: DeletionRequest
): Promise<void> {
  await storedDeletingUserId.save(userId);
  await apiClient.post('/me/deletion', request, {
    validateStatus: status => DELETED_STATUSES.includes(status),
  });
}
