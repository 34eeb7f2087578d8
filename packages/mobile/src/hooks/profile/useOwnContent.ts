// The user's own posts and answers, newest first.

import { fetchOwnAnswers, fetchOwnPosts } from '../../services/api/profile';
import { QUERY_KEYS } from '../../services/api/queryKeys';
import { usePagedQuery } from '../usePagedQuery';

export type OwnContentType = 'posts' | 'answers';

export function useOwnContent(userId: string, contentType: OwnContentType) {
  const posts = usePagedQuery({
    queryKey: [QUERY_KEYS.ownPosts, userId],
    fetchPage: fetchOwnPosts,
    enabled: contentType === 'posts',
  });
  const answers = usePagedQuery({
    queryKey: [QUERY_KEYS.ownAnswers, userId],
    fetchPage: fetchOwnAnswers,
    enabled: contentType === 'answers',
  });

  return contentType === 'posts'
    ? { query: posts, items: posts.data?.pages.flatMap(page => page.posts) }
    : {
        query: answers,
        items: answers.data?.pages.flatMap(page => page.answers),
      };
}
