// Edits a published post, and asks before unsaved changes are dropped.

import type { Post } from '@hereabouts/shared';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useFeedback } from '../../context/FeedbackContext';
import { useMemberAction } from '../../context/MemberActionContext';
import { toFormValues, toUpdateRequest } from '../../helpers/compose/postForm';
import {
  invalidatePostLists,
  storePost,
} from '../../services/stores/postCache';
import { updatePost } from '../../services/api/posts';
import { useDiscardGuard } from '../useDiscardGuard';
import { usePostForm } from './usePostForm';

export function useEditPost(post: Post) {
  const queryClient = useQueryClient();
  const { showToast } = useFeedback();
  const { runAsMember } = useMemberAction();
  const { form, showRequestError } = usePostForm(toFormValues(post));
  const { isDirty } = form.formState;
  const [isSaved, setIsSaved] = useState(false);

  useDiscardGuard({
    isDirty,
    isSaved,
    message: 'The post stays as it is, with its votes.',
  });

  const submitForm = form.handleSubmit(async values => {
    const now = new Date();
    const request = toUpdateRequest(values, now);
    const storedContent = toUpdateRequest(toFormValues(post), now);
    try {
      if (JSON.stringify(request) !== JSON.stringify(storedContent)) {
        storePost(queryClient, await updatePost(post.id, request));
        invalidatePostLists(queryClient);
        showToast('Changes saved.');
      }
      setIsSaved(true);
    } catch (error) {
      showRequestError(error);
    }
  });

  return {
    control: form.control,
    isDirty,
    saveChanges: () => runAsMember(() => void submitForm()),
  };
}
