// API calls for follows.

import type { Follow, FollowsResponse, FollowTarget } from '@hereabouts/shared';
import { apiClient } from './apiClient';

export async function fetchFollows(): Promise<Follow[]> {
  const response = await apiClient.get<FollowsResponse>('/follows');
  return response.data.follows;
}

export async function createFollow(target: FollowTarget): Promise<Follow> {
  const response = await apiClient.post<Follow>('/follows', target);
  return response.data;
}

export async function deleteFollow(followId: string): Promise<void> {
  await apiClient.delete(`/follows/${followId}`);
}
