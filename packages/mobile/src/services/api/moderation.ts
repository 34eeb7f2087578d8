// API calls for reports and the moderation queue.

import type {
  ModerationActionRequest,
  ModerationQueueQuery,
  ModerationQueueResponse,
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

export async function sendModerationAction(
  action: ModerationActionRequest
): Promise<void> {
  await apiClient.post('/moderation/actions', action);
}
