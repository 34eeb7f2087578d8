// Hooks that load, send and delete a post's updates.

import {
  createTextSchema,
  UPDATE_LENGTH,
  type Post,
  type PostUpdate,
} from '@hereabouts/shared';
import { useQueryClient } from '@tanstack/react-query';
import { useFeedback } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import { QUERY_KEYS } from '../../services/api/queryKeys';
import {
  createUpdate,
  deleteUpdate,
  fetchUpdates,
} from '../../services/api/updates';
import { usePrecisePosition } from '../area/usePrecisePosition';
import { useTextDraftForm } from '../useDraftForm';
import {
  usePollingInterval,
  useRooms,
  useSocketEvent,
} from '../useLiveUpdates';
import { usePagedQuery } from '../usePagedQuery';

const updateTextSchema = createTextSchema(UPDATE_LENGTH);

export function useRefetchUpdates(): (postId: string) => Promise<void> {
  const queryClient = useQueryClient();

  return async postId => {
    const queryKey = [QUERY_KEYS.updates, postId];
    // Invalidation alone would reuse a pending first fetch, which may be outdated.
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
  };
}

export function useUpdates(post: Post) {
  const refetchUpdates = useRefetchUpdates();
  const query = usePagedQuery({
    queryKey: [QUERY_KEYS.updates, post.id],
    fetchPage: page => fetchUpdates(post.id, page),
    refetchInterval: usePollingInterval(),
  });

  // The event has only the redacted update, so the viewer's version needs a refetch.
  function handleEvent({ post_id }: { post_id: string }) {
    if (post_id === post.id) void refetchUpdates(post.id);
  }

  useRooms([post.room_id], () => void refetchUpdates(post.id));
  useSocketEvent('update:created', handleEvent);
  useSocketEvent('update:removed', handleEvent);

  return { query, updates: query.data?.pages.flatMap(page => page.updates) };
}

export function useUpdateForm(post: Post) {
  const isOwnPost = useSession().user?.id === post.author.id;
  const { showError } = useFeedback();
  const readPosition = usePrecisePosition();
  const refetchUpdates = useRefetchUpdates();
  const { form, submitDraft } = useTextDraftForm(
    `update-draft/${post.id}`,
    updateTextSchema
  );

  function submitForm() {
    submitDraft(async draft => {
      const position = isOwnPost ? {} : await readPosition();
      if (!position) return false;
      await createUpdate(post.id, { ...draft, ...position });
      await refetchUpdates(post.id);
      return true;
    }).catch(showError);
  }

  return { form, submitForm };
}

/** The returned function shows a confirmation dialog before it deletes `update`. */
export function useDeleteUpdate(update: PostUpdate): () => void {
  const { askConfirmation, showError } = useFeedback();
  const refetchUpdates = useRefetchUpdates();

  async function confirmAndDelete() {
    const isConfirmed = await askConfirmation({
      title: 'Delete this update?',
      message: 'This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteUpdate(update.id);
    await refetchUpdates(update.post_id);
  }

  return () => void confirmAndDelete().catch(showError);
}
