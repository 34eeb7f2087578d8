// Hooks that list, block and unblock users.

import type { Author } from '@hereabouts/shared';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useFeedback } from '../../context/FeedbackContext';
import { useSearchArea } from '../../context/SearchAreaContext';
import { useSession } from '../../context/SessionContext';
import {
  blockUser,
  fetchBlockedUsers,
  unblockUser,
} from '../../services/api/blocks';
import { QUERY_KEYS } from '../../services/api/queryKeys';
import { savePosts } from '../../services/storage/savedPosts';
import {
  applyBlock,
  refetchAllQueries,
  removeAuthors,
} from '../../services/stores/viewerChanges';
import { useSocketEvent } from '../useLiveUpdates';

export function useBlockedUsers() {
  return useQuery({
    queryKey: [QUERY_KEYS.blocks],
    queryFn: fetchBlockedUsers,
    enabled: useSession().user !== null,
    refetchOnReconnect: true,
  });
}

/** Applies the blocks from before sign-in and from other devices. Mount it once. */
export function useBlockSync(): void {
  const queryClient = useQueryClient();
  const blockedUsers = useBlockedUsers().data;

  useSocketEvent('blocks:changed', () => void refetchAllQueries(queryClient));
  useEffect(() => {
    if (!blockedUsers?.length) return;
    removeAuthors(
      queryClient,
      blockedUsers.map(user => user.id)
    );
  }, [blockedUsers, queryClient]);
}

export function useUnblock() {
  const queryClient = useQueryClient();
  const { showError, showToast } = useFeedback();

  return useMutation({
    mutationFn: (author: Author) => unblockUser(author.id),
    onSuccess(_result, author) {
      showToast(`Unblocked @${author.handle}.`);
      queryClient.setQueryData<Author[]>([QUERY_KEYS.blocks], users =>
        users?.filter(({ id }) => id !== author.id)
      );
      void queryClient.invalidateQueries();
    },
    onError: showError,
  });
}

/** The returned function shows a confirmation dialog before it blocks `author`. */
export function useBlockAuthor(onBlocked?: () => void) {
  const queryClient = useQueryClient();
  const { askConfirmation, showError, showToast } = useFeedback();
  const { center, radiusKm } = useSearchArea();

  const { mutate } = useMutation({
    mutationFn: (author: Author) => blockUser(author.id),
    onSuccess(_result, author) {
      showToast(`Blocked @${author.handle}.`);
      onBlocked?.();
      applyBlock(queryClient, author.id);
      void savePosts(center, radiusKm);
    },
    onError: showError,
  });

  return async (author: Author) => {
    const isConfirmed = await askConfirmation({
      title: `Block @${author.handle}?`,
      message:
        'This also unfollows them. You won’t see their posts, updates, questions or answers, and they won’t be told. You can unblock them in Settings.',
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (isConfirmed) mutate(author);
  };
}
