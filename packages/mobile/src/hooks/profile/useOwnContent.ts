// The user's own posts, questions and answers, newest first.

import { fetchOwnAnswers, fetchOwnQuestions } from '../../services/api/profile';
import { QUERY_KEYS } from '../../services/api/queryKeys';
import { loadOwnPostsPage } from '../../services/stores/postQueries';
import { selectPost } from '../../services/stores/postStore';
import { usePostSelector } from '../post/usePostSelector';
import { usePagedQuery } from '../usePagedQuery';

export type OwnContentType = 'posts' | 'questions' | 'answers';

export function useOwnContent(userId: string, contentType: OwnContentType) {
  const posts = usePagedQuery({
    queryKey: [QUERY_KEYS.ownPosts, userId],
    fetchPage: loadOwnPostsPage,
    enabled: contentType === 'posts',
  });
  const storedPosts = usePostSelector(state =>
    posts.data?.pages
      .flatMap(page => page.postIds)
      .flatMap(postId => selectPost(state, postId) ?? [])
  );
  const questions = usePagedQuery({
    queryKey: [QUERY_KEYS.ownQuestions, userId],
    fetchPage: fetchOwnQuestions,
    enabled: contentType === 'questions',
  });
  const answers = usePagedQuery({
    queryKey: [QUERY_KEYS.ownAnswers, userId],
    fetchPage: fetchOwnAnswers,
    enabled: contentType === 'answers',
  });

  return {
    posts: { query: posts, items: storedPosts },
    questions: {
      query: questions,
      items: questions.data?.pages.flatMap(page => page.questions),
    },
    answers: {
      query: answers,
      items: answers.data?.pages.flatMap(page => page.answers),
    },
  }[contentType];
}
