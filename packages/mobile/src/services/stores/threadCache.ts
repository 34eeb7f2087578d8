// Applies events and the user's own writes to a cached Pulse thread.

import type { PulseAnswer, PulseThread } from '@hereabouts/shared';
import type { QueryClient } from '@tanstack/react-query';
import { QUERY_KEYS } from '../api/queryKeys';

function updateThread(
  queryClient: QueryClient,
  questionId: string,
  getChanges: (thread: PulseThread) => Partial<PulseThread>
): void {
  const queryKey = [QUERY_KEYS.thread, questionId];
  queryClient.setQueryData<PulseThread>(
    queryKey,
    thread => thread && { ...thread, ...getChanges(thread) }
  );
  // A response in flight may predate the change, and would overwrite it.
  void queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' });
}

/** An answer arrives both as an event and as a response; it is kept once. */
export function storeAnswer(
  queryClient: QueryClient,
  answer: PulseAnswer
): void {
  updateThread(queryClient, answer.question_id, ({ answers }) => ({
    answers: [...answers.filter(({ id }) => id !== answer.id), answer].sort(
      (first, second) =>
        Date.parse(first.created_at) - Date.parse(second.created_at)
    ),
  }));
}

export function removeAnswer(
  queryClient: QueryClient,
  questionId: string,
  answerId: string
): void {
  updateThread(queryClient, questionId, ({ answers }) => ({
    answers: answers.filter(({ id }) => id !== answerId),
  }));
}

/** Capped at now, so that the thread also closes on a phone whose clock is behind. */
export function storeClosingTime(
  queryClient: QueryClient,
  questionId: string,
  closesAt: string
): void {
  const closingTimeMs = Math.min(Date.parse(closesAt), Date.now());
  updateThread(queryClient, questionId, () => ({
    closes_at: new Date(closingTimeMs).toISOString(),
  }));
}
