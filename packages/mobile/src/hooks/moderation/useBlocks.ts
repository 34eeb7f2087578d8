// Hooks that list, block and unblock users.

import type { Author } from '@hereabouts/shared';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useFeedback } from '../../context/FeedbackContext';
import {
  blockUser,
  fetchBlockedUsers,
  unblockUser,
} from '../../services/api/blocks';
import { QUERY_KEYS } from '../../services/api/queryKeys';
import { applyBlock } from '../../services/stores/viewerChanges';

export function useBlockedUsers() {
  return useQuery({
    queryKey: [QUERY_KEYS.blocks],
    queryFn: fetchBlockedUsers,
  });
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

  const { mutate } = useMutation({
    mutationFn: (author: Author) => blockUser(author.id),
    onSuccess(_result, author) {
      showToast(`Blocked @${author.handle}.`);
      onBlocked?.();
      applyBlock(queryClient, author.id);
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
