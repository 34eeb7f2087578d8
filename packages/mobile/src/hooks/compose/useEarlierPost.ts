// The post that an earlier attempt stored although its response was lost.

import type { Post } from '@hereabouts/shared';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { v4 as createUuid } from 'uuid';
import { useFeedback } from '../../context/FeedbackContext';
import { createDraftPhoto } from '../../helpers/postDraft';
import { hasErrorCode } from '../../helpers/RequestError';
import { removePost } from '../../services/postCache';
import { deletePost, fetchPost } from '../../services/posts';
import { QUERY_KEYS } from '../../services/queryKeys';
import type { DraftStore } from './useDraftStore';

async function findPost(postId: string): Promise<Post | null> {
  try {
    return await fetchPost(postId);
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return null;
    throw error;
  }
}

/** The stored post, for as long as the draft has not been edited since. */
export function useEarlierPost({ draft }: DraftStore, isSubmitting: boolean) {
  const isEnabled = draft.status === 'sent' && !isSubmitting;
  const { data = null } = useQuery({
    queryKey: [QUERY_KEYS.draft, draft.postId],
    queryFn: () => findPost(draft.postId),
    enabled: isEnabled,
    gcTime: 0,
  });
  return isEnabled ? data : null;
}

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
