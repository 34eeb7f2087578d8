// Edits a published post, and asks before unsaved changes are dropped.

import type { Post } from '@hereabouts/shared';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useFeedback } from '../../context/FeedbackContext';
import { useMemberAction } from '../../context/MemberActionContext';
import { toFormValues, toUpdateRequest } from '../../helpers/postForm';
import { invalidatePostLists, storePost } from '../../services/postCache';
import { updatePost } from '../../services/posts';
import { usePostForm } from './usePostForm';

export function useEditPost(post: Post) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { askConfirmation, showToast } = useFeedback();
  const { runAsMember } = useMemberAction();
  const { form, showRequestError } = usePostForm(toFormValues(post));
  const [isSaved, setIsSaved] = useState(false);

  usePreventRemove(form.formState.isDirty && !isSaved, ({ data }) => {
    void askConfirmation({
      title: 'Discard your changes?',
      message: 'The post stays as it is, with its votes.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    }).then(isConfirmed => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  // In an effect, so that usePreventRemove is off before the screen closes.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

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
    isDirty: form.formState.isDirty,
    saveChanges: () => runAsMember(() => void submitForm()),
  };
}
