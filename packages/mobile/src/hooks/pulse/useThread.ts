// One question with its answers, kept current by socket events or by polling.

import { useQuery, useQueryClient } from '@tanstack/react-query';
import { fetchThread } from '../../services/api/pulse';
import { QUERY_KEYS } from '../../services/api/queryKeys';
import {
  removeAnswer,
  storeAnswer,
  storeClosingTime,
} from '../../services/stores/threadCache';
import {
  usePollingInterval,
  useRooms,
  useSocketEvent,
} from '../useLiveUpdates';

export function useThread(questionId: string) {
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: [QUERY_KEYS.thread, questionId],
    queryFn: () => fetchThread(questionId),
    refetchInterval: usePollingInterval(),
  });

  useRooms(query.data && [query.data.room_id], () => void query.refetch());
  useSocketEvent('answer:created', answer => storeAnswer(queryClient, answer));
  useSocketEvent('answer:removed', event =>
    removeAnswer(queryClient, event.question_id, event.answer_id)
  );
  useSocketEvent('question:closed', event =>
    storeClosingTime(queryClient, event.question_id, event.closes_at)
  );
  useSocketEvent('question:removed', event => {
    if (event.question_id === questionId) void query.refetch();
  });

  return query;
}
