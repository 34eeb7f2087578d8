// API calls for follows.

import type {
  Follow,
  FollowRequest,
  FollowsResponse,
} from '@hereabouts/shared';
import { apiClient } from './apiClient';

export async function fetchFollows(): Promise<Follow[]> {
  const response = await apiClient.get<FollowsResponse>('/follows');
  return response.data.follows;
}

export async function createFollow(request: FollowRequest): Promise<Follow> {
  const response = await apiClient.post<Follow>('/follows', request);
  return response.data;
}

export async function deleteFollow(followId: string): Promise<void> {
  await apiClient.delete(`/follows/${followId}`);
}
