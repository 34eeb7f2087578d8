// Hooks that edit, close and delete one of the user's own posts.

import type { CloseReason, Post } from '@hereabouts/shared';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useFeedback } from '../../context/FeedbackContext';
import {
  hasFormValues,
  toFormValues,
  toUpdateRequest,
} from '../../helpers/compose/postForm';
import {
  closePost,
  deletePost,
  findPost,
  updatePost,
} from '../../services/api/posts';
import { markPostsMissing, storePost } from '../../services/stores/postStore';
import { usePostForm } from '../compose/usePostForm';
import { useDiscardGuard } from '../useDiscardGuard';
import { useUnconfirmedWrite } from '../useUnconfirmedWrite';

export function useEditPost(post: Post) {
  const { showToast } = useFeedback();
  const [values, setValues] = useState(() => toFormValues(post));
  const [status, setStatus] = useState<'unsent' | 'sent' | 'saved'>('unsent');
  const form = usePostForm(values, setValues);

  function finishEdit(editedPost: Post) {
    storePost(editedPost);
    showToast('Changes saved.');
    setStatus('saved');
  }

  const storedPost = useUnconfirmedWrite(
    status === 'sent' && !form.isSubmitting ? post.id : null,
    findPost,
    foundPost => {
      if (hasFormValues(foundPost, values)) finishEdit(foundPost);
      else storePost(foundPost);
    }
  );
  const isOutcomeUnknown = status === 'sent' && storedPost === undefined;
  const isDirty = isOutcomeUnknown || !hasFormValues(post, values);

  useDiscardGuard({
    isDirty,
    isSaved: status === 'saved',
    message:
      status === 'unsent'
        ? 'The post stays as it is, with its votes.'
        : 'If your last try went through, the post keeps those changes and its votes are reset.',
  });

  async function sendChanges() {
    if (!isDirty) {
      setStatus('saved');
      return;
    }
    setStatus('sent');
    finishEdit(await updatePost(post.id, toUpdateRequest(values, new Date())));
  }

  return { form, isDirty, saveChanges: () => form.submitForm(sendChanges) };
}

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
