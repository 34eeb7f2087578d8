// Blocks an author, whose content then leaves every list.

import type { Author } from '@hereabouts/shared';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useFeedback } from '../../context/FeedbackContext';
import { blockUser } from '../../services/api/blocks';
import { applyBlock } from '../../services/stores/viewerChanges';

/** The returned function shows a confirmation dialog before it blocks `author`. */
export function useBlockAuthor(onBlocked?: () => void) {
  const queryClient = useQueryClient();
  const { askConfirmation, showError, showToast } = useFeedback();

  const { mutate } = useMutation({
    mutationFn: (author: Author) => blockUser(author.id),
    onSuccess(_result, author) {
      showToast(`Blocked @${author.handle}.`);
      onBlocked?.();
      void applyBlock(queryClient, author.id);
    },
    onError: showError,
  });

  return async (author: Author) => {
    const isConfirmed = await askConfirmation({
      title: `Block @${author.handle}?`,
      message:
        'This also unfollows them. You won’t see their posts, questions or answers, and they won’t be told. You can unblock them in Settings.',
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (isConfirmed) mutate(author);
  };
}
