// API calls for the updates of a post.

import type {
  CreateUpdateRequest,
  PageQuery,
  UpdatesResponse,
} from '@hereabouts/shared';
import { apiClient } from './apiClient';

export async function fetchUpdates(
  postId: string,
  query: PageQuery
): Promise<UpdatesResponse> {
  const response = await apiClient.get<UpdatesResponse>(
    `/posts/${postId}/updates`,
    { params: query }
  );
  return response.data;
}

export async function createUpdate(
  postId: string,
  request: CreateUpdateRequest
): Promise<void> {
  await apiClient.post(`/posts/${postId}/updates`, request);
}

export async function deleteUpdate(updateId: string): Promise<void> {
  await apiClient.delete(`/updates/${updateId}`);
}
