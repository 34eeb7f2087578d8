// The open or the hidden items of the moderation queue.

import { useSession } from '../../context/SessionContext';
import type { QueueStatus } from '../../helpers/moderation/moderationActions';
import { fetchModerationQueue } from '../../services/api/moderation';
import { QUERY_KEYS } from '../../services/api/queryKeys';
import { usePagedQuery } from '../usePagedQuery';

export function useModerationQueue(status: QueueStatus) {
  const query = usePagedQuery({
    queryKey: [QUERY_KEYS.moderation, 'queue', status],
    fetchPage: page => fetchModerationQueue({ ...page, status }),
    enabled: useSession().user?.role === 'moderator',
  });

  return { query, items: query.data?.pages.flatMap(page => page.items) };
}
