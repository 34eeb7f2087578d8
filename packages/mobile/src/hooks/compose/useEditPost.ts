// Form state and submit handler of the Edit post screen, with a discard guard.

import type { Post } from '@hereabouts/shared';
import { useState } from 'react';
import { useFeedback } from '../../context/FeedbackContext';
import {
  hasFormValues,
  toFormValues,
  toUpdateRequest,
} from '../../helpers/compose/postForm';
import { findPost, updatePost } from '../../services/api/posts';
import { storePost } from '../../services/stores/postStore';
import { useDiscardGuard } from '../useDiscardGuard';
import { useUnconfirmedWrite } from '../useUnconfirmedWrite';
import { usePostForm } from './usePostForm';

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
