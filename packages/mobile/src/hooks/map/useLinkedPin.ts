// The pin of the post that the map was opened on. GET /map lacks it when the post
// lies outside the radius, the tab or the filters.

import { isTrustState, type MapPin, type Post } from '@hereabouts/shared';
import { skipToken, useQuery } from '@tanstack/react-query';
import { hasErrorCode } from '../../helpers/errors/RequestError';
import { fetchPost } from '../../services/api/posts';
import { QUERY_KEYS } from '../../services/api/queryKeys';

function convertToPin(post: Post): MapPin | null {
  const { state } = post;
  return isTrustState(state)
    ? { ...post, state, author_id: post.author.id }
    : null;
}

export function useLinkedPin(postId: string | null): MapPin | null {
  const { data: pin, error } = useQuery({
    queryKey: [QUERY_KEYS.post, postId],
    queryFn: postId ? () => fetchPost(postId) : skipToken,
    select: convertToPin,
  });
  return pin && !hasErrorCode(error, 'not_found') ? pin : null;
}
