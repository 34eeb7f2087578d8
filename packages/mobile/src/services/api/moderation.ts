// API calls for reports, the moderation queue and account reviews.

import type {
  AccountReview,
  ModerationActionRequest,
  ModerationQueueQuery,
  ModerationQueueResponse,
  PageQuery,
  ReportRequest,
} from '@hereabouts/shared';
import { apiClient } from './apiClient';

export async function sendReport(report: ReportRequest): Promise<void> {
  await apiClient.post('/reports', report);
}

export async function fetchModerationQueue(
  query: ModerationQueueQuery
): Promise<ModerationQueueResponse> {
  const response = await apiClient.get<ModerationQueueResponse>(
    '/moderation/queue',
    { params: query }
  );
  return response.data;
}

export async function fetchAccountReview(
  userId: string
): Promise<AccountReview> {
  const response = await apiClient.get<AccountReview>(
    `/moderation/accounts/${userId}`
  );
  return response.data;
}

export async function fetchAccountContent(
  userId: string,
  page: PageQuery
): Promise<ModerationQueueResponse> {
  const response = await apiClient.get<ModerationQueueResponse>(
    `/moderation/accounts/${userId}/content`,
    { params: page }
  );
  return response.data;
}

export async function sendModerationAction(
  action: ModerationActionRequest
): Promise<void> {
  await apiClient.post('/moderation/actions', action);
}
