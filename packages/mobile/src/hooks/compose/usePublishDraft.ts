// Publishes a valid draft once its position is known and its photos have passed.

import type { Position, Post } from '@hereabouts/shared';
import { useQueryClient } from '@tanstack/react-query';
import { useFeedback } from '../../context/FeedbackContext';
import {
  toCreateRequest,
  type DraftPhoto,
} from '../../helpers/compose/postDraft';
import type { PostFormValues } from '../../helpers/compose/postForm';
import { hasErrorCode } from '../../helpers/errors/RequestError';
import { createPost } from '../../services/api/posts';
import { QUERY_KEYS } from '../../services/api/queryKeys';
import { useIsMounted } from '../useIsMounted';
import { useDeleteOutdatedPost } from './useDeleteOutdatedPost';
import type { DraftStore } from './useDraftStore';

/** The returned function resolves with null if it stops before the request. */
export function usePublishDraft(
  store: DraftStore,
  readPosition: () => Promise<Position | null>,
  finishUploads: (photos: DraftPhoto[]) => Promise<boolean>
) {
  const queryClient = useQueryClient();
  const { showWarning } = useFeedback();
  const deleteOutdatedPost = useDeleteOutdatedPost(store);
  const isMounted = useIsMounted();

  async function sendDraft(values: PostFormValues, position: Position) {
    const draft = { ...store.getDraft(), values };
    if (!(await finishUploads(draft.photos))) {
      showWarning('Remove the photo that can’t be posted, then post again.');
      return null;
    }
    // Closing Compose during the uploads cancels the post.
    if (!isMounted()) return null;

    await store.saveDraft({ status: 'sent' });
    return createPost(toCreateRequest(draft, position, new Date()));
  }

  return async (values: PostFormValues): Promise<Post | null> => {
    // A sign-in to another account resumes this after unmounting the form.
    if (!isMounted()) return null;

    const position = await readPosition();
    if (!position) {
      showWarning('We couldn’t find your position. Check the place below.');
      return null;
    }
    if (!(await deleteOutdatedPost())) return null;

    try {
      return await sendDraft(values, position);
    } catch (error) {
      if (!hasErrorCode(error, 'photo_not_passed')) throw error;
      // The server drops an unattached photo 24 hours after its first upload.
      await queryClient.invalidateQueries({
        queryKey: [QUERY_KEYS.photoUpload],
        refetchType: 'none',
      });
      return sendDraft(values, position);
    }
  };
}
