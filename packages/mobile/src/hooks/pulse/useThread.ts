// One question with its answers, kept current by socket events or by polling.

import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { fetchThread } from '../../services/api/pulse';
import { QUERY_KEYS } from '../../services/api/queryKeys';
import {
  mergeThreadPages,
  removeAnswer,
  storeAnswer,
} from '../../services/stores/pulseCache';
import {
  usePollingInterval,
  useRooms,
  useSocketEvent,
} from '../useLiveUpdates';

/** The first page contains the latest answers; `fetchNextPage` loads earlier ones. */
export function useThread(questionId: string) {
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({
    queryKey: [QUERY_KEYS.thread, questionId],
    queryFn: ({ pageParam }) => fetchThread(questionId, { cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.next_cursor,
    select: mergeThreadPages,
    refetchInterval: usePollingInterval(),
  });

  useRooms(query.data && [query.data.room_id], () => void query.refetch());
  useSocketEvent('answer:created', answer => storeAnswer(queryClient, answer));
  useSocketEvent('answer:removed', event =>
    removeAnswer(queryClient, event.question_id, event.answer_id)
  );
  useSocketEvent('question:removed', event => {
    if (event.question_id === questionId) void query.refetch();
  });

  return query;
}
