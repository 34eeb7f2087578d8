// Queries for the user's own content and the operator's contact address.

import { useFocusEffect } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import {
  fetchContactEmail,
  fetchOwnAnswers,
  fetchOwnQuestions,
} from '../../services/api/profile';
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

const PROFILE_QUERY_KEYS = new Set<unknown>([
  QUERY_KEYS.user,
  QUERY_KEYS.ownPosts,
  QUERY_KEYS.ownQuestions,
  QUERY_KEYS.ownAnswers,
  QUERY_KEYS.notifications,
  QUERY_KEYS.follows,
  QUERY_KEYS.moderation,
]);

/**
 * Refetches Profile's queries on focus, because a tab stays mounted. Returns
 * the refetch function.
 */
export function useProfileRefresh(): () => Promise<void> {
  const queryClient = useQueryClient();

  const refreshProfile = useCallback(
    () =>
      queryClient.invalidateQueries(
        { predicate: ({ queryKey }) => PROFILE_QUERY_KEYS.has(queryKey[0]) },
        { cancelRefetch: false }
      ),
    [queryClient]
  );
  useFocusEffect(useCallback(() => void refreshProfile(), [refreshProfile]));

  return refreshProfile;
}

export function useContactEmail() {
  return useQuery({ queryKey: [QUERY_KEYS.about], queryFn: fetchContactEmail });
}
