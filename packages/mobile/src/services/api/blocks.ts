// API calls for blocked users.

import type { Author, BlocksResponse } from '@hereabouts/shared';
import { apiClient } from './apiClient';

export async function fetchBlockedUsers(): Promise<Author[]> {
  const response = await apiClient.get<BlocksResponse>('/me/blocks');
  return response.data.users;
}

export async function blockUser(userId: string): Promise<void> {
  await apiClient.put(`/me/blocks/${userId}`);
}

export async function unblockUser(userId: string): Promise<void> {
  await apiClient.delete(`/me/blocks/${userId}`);
}
