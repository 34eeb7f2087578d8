// Deletes the post of an earlier attempt if the draft has been edited since.

import { useQueryClient } from '@tanstack/react-query';
import { v4 as createUuid } from 'uuid';
import { useFeedback } from '../../context/FeedbackContext';
import { createDraftPhoto } from '../../helpers/compose/postDraft';
import { removePost } from '../../services/stores/postCache';
import { deletePost, findPost } from '../../services/api/posts';
import type { DraftStore } from './useDraftStore';

/**
 * The server answers a repeated id with the stored post, which would drop later
 * edits, and PATCH changes neither category, position nor photos. So the returned
 * function deletes that post. It resolves with false if the user declines.
 */
export function useDeleteOutdatedPost({ getDraft, saveDraft }: DraftStore) {
  const queryClient = useQueryClient();
  const { askConfirmation } = useFeedback();

  return async (): Promise<boolean> => {
    const { postId, status, photos } = getDraft();
    const post = status === 'edited_after_send' && (await findPost(postId));
    if (!post) return true;

    const isConfirmed = await askConfirmation({
      title: 'Replace your earlier post?',
      message: `“${post.title}” went through before your latest changes. Replacing it resets its votes.`,
      confirmLabel: 'Replace post',
      isDestructive: true,
    });
    if (!isConfirmed) return false;

    await deletePost(postId);
    removePost(queryClient, postId);
    await saveDraft({
      postId: createUuid(),
      photos: photos.map(photo => createDraftPhoto(photo.uri)),
      status: 'unsent',
    });
    return true;
  };
}
