// The post that an earlier attempt stored although its response was lost.

import { useQuery } from '@tanstack/react-query';
import { findPost } from '../../services/api/posts';
import { QUERY_KEYS } from '../../services/api/queryKeys';
import type { DraftStore } from './useDraftStore';

/** The stored post, for as long as the draft has not been edited since. */
export function useEarlierPost({ draft }: DraftStore, isSubmitting: boolean) {
  const isEnabled = draft.status === 'sent' && !isSubmitting;
  const { data = null } = useQuery({
    queryKey: [QUERY_KEYS.draft, draft.postId],
    queryFn: () => findPost(draft.postId),
    enabled: isEnabled,
    gcTime: 0,
  });
  return isEnabled ? data : null;
}
