// API calls for Pulse. sendAnswer and closeQuestion use the socket if it is connected.

import type {
  AreaQuery,
  ClientEventName,
  ClientEvents,
  CreateAnswerRequest,
  CreateQuestionRequest,
  PageQuery,
  Position,
  PulseAnswer,
  PulseQuestion,
  PulseThread,
  QuestionsResponse,
} from '@hereabouts/shared';
import {
  ignoreNotFound,
  RequestError,
} from '../../helpers/errors/RequestError';
import { apiClient } from './apiClient';
import type { RealtimeSocket } from '../deviceServices';

export async function fetchQuestions(
  area: AreaQuery
): Promise<QuestionsResponse> {
  const response = await apiClient.get<QuestionsResponse>('/questions', {
    params: area,
  });
  return response.data;
}

export async function fetchThread(
  questionId: string,
  page: PageQuery = {}
): Promise<PulseThread> {
  const response = await apiClient.get<PulseThread>(
    `/questions/${questionId}`,
    { params: page }
  );
  return response.data;
}

/** Returns the H3 cell center that a question at `position` would be stored with. */
export async function fetchQuestionPreview(
  position: Position
): Promise<Position> {
  const response = await apiClient.get<Position>('/question-preview', {
    params: position,
  });
  return response.data;
}

export function findThread(questionId: string): Promise<PulseThread | null> {
  return fetchThread(questionId).catch(ignoreNotFound);
}

export async function createQuestion(
  request: CreateQuestionRequest
): Promise<PulseQuestion> {
  const response = await apiClient.post<PulseQuestion>('/questions', request);
  return response.data;
}

/** Falls back to POST `httpPath` without an acknowledgement. Both are idempotent. */
async function sendEvent<Name extends ClientEventName>(
  socket: RealtimeSocket,
  name: Name,
  httpPath: string,
  request: ClientEvents[Name]['request']
): Promise<ClientEvents[Name]['response']> {
  const acknowledgement = socket.connected
    ? await socket.emitWithAck(name, request).catch(() => null)
    : null;
  if (!acknowledgement) {
    const response = await apiClient.post<ClientEvents[Name]['response']>(
      httpPath,
      request
    );
    return response.data;
  }
  if ('error' in acknowledgement) throw new RequestError(acknowledgement.error);
  return acknowledgement.data;
}

export function sendAnswer(
  socket: RealtimeSocket,
  request: CreateAnswerRequest
): Promise<PulseAnswer> {
  return sendEvent(
    socket,
    'answer:new',
    `/questions/${request.question_id}/answers`,
    request
  );
}

export function closeQuestion(
  socket: RealtimeSocket,
  questionId: string
): Promise<PulseQuestion> {
  return sendEvent(socket, 'question:close', `/questions/${questionId}/close`, {
    question_id: questionId,
  });
}
