// The user's follows, and the mutations that change them.

import type { Follow } from '@hereabouts/shared';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useFeedback } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import { createFollow, deleteFollow } from '../../services/api/follows';
import { QUERY_KEYS } from '../../services/api/queryKeys';
import {
  followsQueryOptions,
  invalidatePostLists,
} from '../../services/stores/postQueries';
import { useRequestNotificationPermission } from '../notifications/useNotificationSettings';

export function useFollows() {
  const { user } = useSession();
  return useQuery({
    ...followsQueryOptions,
    enabled: user !== null,
  });
}

/** A failed follow shows a toast, unless `onFollowError` is given. */
export function useFollowMutations(onFollowError?: (error: Error) => void) {
  const queryClient = useQueryClient();
  const { showError } = useFeedback();
  const requestNotificationPermission = useRequestNotificationPermission();

  function replaceFollow(followId: string, replacements: Follow[]) {
    queryClient.setQueryData<Follow[]>([QUERY_KEYS.follows], (follows = []) => [
      ...follows.filter(({ id }) => id !== followId),
      ...replacements,
    ]);
    void queryClient.invalidateQueries({ queryKey: [QUERY_KEYS.follows] });
    invalidatePostLists(queryClient);
  }

  return {
    follow: useMutation({
      mutationFn: createFollow,
      onSuccess(follow) {
        replaceFollow(follow.id, [follow]);
        requestNotificationPermission();
      },
      onError: onFollowError ?? showError,
    }),
    unfollow: useMutation({
      mutationFn: deleteFollow,
      onSuccess: (_result, followId) => replaceFollow(followId, []),
      onError: showError,
    }),
  };
}
