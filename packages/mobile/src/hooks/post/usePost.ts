// One post, kept current by socket events or by polling.

import { useQuery, useQueryClient } from '@tanstack/react-query';
import { findListedPost } from '../../services/stores/postCache';
import { fetchPost } from '../../services/api/posts';
import { QUERY_KEYS } from '../../services/api/queryKeys';
import { usePollingInterval, useRooms } from '../useLiveUpdates';

export function usePost(postId: string) {
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: [QUERY_KEYS.post, postId],
    queryFn: () => fetchPost(postId),
    initialData: () => findListedPost(queryClient, postId),
    refetchInterval: usePollingInterval(),
  });
  useRooms(query.data && [query.data.room_id], () => void query.refetch());

  return query;
}
