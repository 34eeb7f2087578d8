// The state and actions of the Compose screen.

import { CancelledError } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useMemberAction } from '../../context/MemberActionContext';
import type { PostFormValues } from '../../helpers/compose/postForm';
import { useComposeExits } from './useComposeExits';
import { useDraftStore } from './useDraftStore';
import { useEarlierPost } from './useEarlierPost';
import { usePhotoPicker } from './usePhotoPicker';
import { usePhotoUploads } from './usePhotoUploads';
import { usePinPosition } from './usePinPosition';
import { usePostForm } from './usePostForm';
import { usePostPreview } from './usePostPreview';
import { usePublishDraft } from './usePublishDraft';
import type { RestoredDraft } from './useRestoredDraft';

export function useCompose(restored: RestoredDraft) {
  const { runAsMember } = useMemberAction();
  const store = useDraftStore(restored);
  const { draft, saveStatus, editDraft } = store;
  const { form, showRequestError } = usePostForm(restored.draft.values);
  const { control, formState, handleSubmit, subscribe } = form;
  const { position, readPosition } = usePinPosition(draft.pinPosition);
  const preview = usePostPreview(draft, position);
  const photoPicker = usePhotoPicker(store);
  const { uploads, finishUploads } = usePhotoUploads(draft);
  const publishDraft = usePublishDraft(store, readPosition, finishUploads);
  const earlierPost = useEarlierPost(store, formState.isSubmitting);
  const exits = useComposeExits(store);

  const saveValues = useEffectEvent((values: PostFormValues) =>
    editDraft({ values })
  );
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => saveValues(values),
      }),
    [subscribe]
  );

  const submitForm = handleSubmit(async values => {
    try {
      const post = await publishDraft(values);
      if (post) exits.openPublishedPost(post);
    } catch (error) {
      // Closing Compose aborts its uploads.
      if (!(error instanceof CancelledError)) showRequestError(error);
    }
  });

  return {
    control,
    draft,
    saveStatus,
    editDraft,
    position,
    preview,
    photoPicker,
    uploads,
    earlierPost,
    ...exits,
    submitPost: () => runAsMember(() => void submitForm()),
  };
}
