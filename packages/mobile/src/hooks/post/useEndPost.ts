// The mutations that close and delete the author's own post.

import type { CloseReason } from '@hereabouts/shared';
import { useMutation } from '@tanstack/react-query';
import { useFeedback } from '../../context/FeedbackContext';
import { markPostsMissing, storePost } from '../../services/stores/postStore';
import { closePost, deletePost } from '../../services/api/posts';

export function useClosePost(postId: string) {
  const { showError } = useFeedback();

  return useMutation({
    mutationFn: (closeReason: CloseReason) => closePost(postId, closeReason),
    onSuccess: storePost,
    onError: showError,
  });
}

export function useDeletePost(postId: string, onDeleted: () => void) {
  const { askConfirmation, showError, showToast } = useFeedback();

  const mutation = useMutation({
    mutationFn: () => deletePost(postId),
    onSuccess() {
      showToast('Post deleted.');
      onDeleted();
      markPostsMissing([{ id: postId }], 'not_found');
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
