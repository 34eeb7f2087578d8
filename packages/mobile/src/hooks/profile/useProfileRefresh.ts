// Refetches what Profile shows when it gains focus, because a tab stays mounted.

import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { QUERY_KEYS } from '../../services/api/queryKeys';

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
