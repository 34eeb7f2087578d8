// Where others would see the draft, and the live posts that it might duplicate.

import type { Position } from '@hereabouts/shared';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import {
  isSensitiveDraft,
  type PostDraft,
} from '../../helpers/compose/postDraft';
import { fetchPostPreview } from '../../services/api/posts';
import { QUERY_KEYS } from '../../services/api/queryKeys';

export function usePostPreview(draft: PostDraft, position: Position | null) {
  const { category } = draft.values;
  const query = category &&
    position && {
      ...position,
      category,
      is_sensitive: isSensitiveDraft(draft),
    };
  const { data, isPlaceholderData } = useQuery({
    queryKey: [QUERY_KEYS.postPreview, query],
    queryFn: query ? () => fetchPostPreview(query) : skipToken,
    // Keeps the suggestions, so that the form does not jump while the pin moves.
    placeholderData: keepPreviousData,
  });

  return {
    displayPosition: isPlaceholderData ? undefined : data?.display_position,
    similarPosts: (data?.similar_posts ?? []).filter(
      post => post.category === category && post.id !== draft.postId
    ),
  };
}
