// API calls for the user's own content and the operator's contact address.

import type {
  AboutResponse,
  OwnAnswersResponse,
  OwnPostsResponse,
  OwnQuestionsResponse,
  PageQuery,
} from '@hereabouts/shared';
import { apiClient } from './apiClient';

export async function fetchOwnPosts(
  query: PageQuery
): Promise<OwnPostsResponse> {
  const response = await apiClient.get<OwnPostsResponse>('/me/posts', {
    params: query,
  });
  return response.data;
}

export async function fetchOwnQuestions(
  query: PageQuery
): Promise<OwnQuestionsResponse> {
  const response = await apiClient.get<OwnQuestionsResponse>('/me/questions', {
    params: query,
  });
  return response.data;
}

export async function fetchOwnAnswers(
  query: PageQuery
): Promise<OwnAnswersResponse> {
  const response = await apiClient.get<OwnAnswersResponse>('/me/answers', {
    params: query,
  });
  return response.data;
}

export async function fetchContactEmail(): Promise<string> {
  const response = await apiClient.get<AboutResponse>('/about');
  return response.data.contact_email;
}
