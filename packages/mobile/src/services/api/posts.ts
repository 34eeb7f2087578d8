// API calls for one post.

import type {
  CloseReason,
  CreatePostRequest,
  Post,
  PostPreviewQuery,
  PostPreviewResponse,
  UpdatePostRequest,
  VoteRequest,
} from '@hereabouts/shared';
import { ignoreNotFound } from '../../helpers/errors/RequestError';
import { apiClient } from './apiClient';

async function fetchPost(postId: string): Promise<Post> {
  const response = await apiClient.get<Post>(`/posts/${postId}`);
  return response.data;
}

export function findPost(postId: string): Promise<Post | null> {
  return fetchPost(postId).catch(ignoreNotFound);
}

export async function fetchPostPreview(
  query: PostPreviewQuery
): Promise<PostPreviewResponse> {
  const response = await apiClient.get<PostPreviewResponse>('/post-preview', {
    params: query,
  });
  return response.data;
}

export async function createPost(request: CreatePostRequest): Promise<Post> {
  const response = await apiClient.post<Post>('/posts', request);
  return response.data;
}

export async function updatePost(
  postId: string,
  changes: UpdatePostRequest
): Promise<Post> {
  const response = await apiClient.patch<Post>(`/posts/${postId}`, changes);
  return response.data;
}

export async function closePost(
  postId: string,
  closeReason: CloseReason
): Promise<Post> {
  const response = await apiClient.post<Post>(`/posts/${postId}/close`, {
    close_reason: closeReason,
  });
  return response.data;
}

export async function deletePost(postId: string): Promise<void> {
  await apiClient.delete(`/posts/${postId}`);
}

export async function sendVote(
  postId: string,
  vote: VoteRequest
): Promise<Post> {
  const response = await apiClient.put<Post>(`/posts/${postId}/vote`, vote);
  return response.data;
}
