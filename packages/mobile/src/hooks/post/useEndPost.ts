// The author's two ways to take a post down: closing and deleting.

import type { CloseReason } from '@hereabouts/shared';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useFeedback } from '../../context/FeedbackContext';
import { removePost, storePost } from '../../services/stores/postCache';
import { closePost, deletePost } from '../../services/api/posts';

export function useClosePost(postId: string) {
  const queryClient = useQueryClient();
  const { showError } = useFeedback();

  return useMutation({
    mutationFn: (closeReason: CloseReason) => closePost(postId, closeReason),
    onSuccess: post => storePost(queryClient, post),
    onError: showError,
  });
}

export function useDeletePost(postId: string, onDeleted: () => void) {
  const queryClient = useQueryClient();
  const { askConfirmation, showError, showToast } = useFeedback();

  const mutation = useMutation({
    mutationFn: () => deletePost(postId),
    onSuccess() {
      showToast('Post deleted.');
      onDeleted();
      removePost(queryClient, postId);
    },
    onError: showError,
  });

  async function confirmAndDelete() {
    const isConfirmed = await askConfirmation({
      title: 'Delete this post?',
      message: 'Its photos and votes are deleted too. This can’t be undone.',
      confirmLabel: 'Delete post',
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate();
  }

  return { confirmAndDelete, isDeleting: mutation.isPending };
}
