// The moderation queue and a moderator's actions on its items.

import type { ContentAction, ModerationItem } from '@hereabouts/shared';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useFeedback } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import {
  describeAction,
  type QueueStatus,
} from '../../helpers/moderation/moderationActions';
import { hasErrorCode } from '../../helpers/errors/RequestError';
import {
  fetchModerationQueue,
  sendModerationAction,
} from '../../services/api/moderation';
import { invalidatePostLists } from '../../services/stores/postCache';
import { QUERY_KEYS } from '../../services/api/queryKeys';
import { usePagedQuery } from '../usePagedQuery';

interface ItemAction {
  item: ModerationItem;
  action: ContentAction;
}

export function useModerationQueue(status: QueueStatus) {
  const isModerator = useSession().user?.role === 'moderator';
  const query = usePagedQuery({
    queryKey: [QUERY_KEYS.moderationQueue, status],
    fetchPage: page => fetchModerationQueue({ ...page, status }),
    enabled: isModerator,
  });

  return {
    query,
    items: query.data?.pages.flatMap(page => page.items),
    hasAccess:
      isModerator &&
      !hasErrorCode(query.error, 'forbidden', 'account_suspended'),
  };
}

export function useModerationAction(queueItem: ModerationItem) {
  const queryClient = useQueryClient();
  const { askConfirmation, showError, showToast } = useFeedback();
  const refetchQueue = () =>
    queryClient.invalidateQueries({ queryKey: [QUERY_KEYS.moderationQueue] });

  const { mutate, isPending, variables } = useMutation({
    mutationFn: ({ item: { target_type, target_id }, action }: ItemAction) =>
      sendModerationAction({ target_type, target_id, action }),
    // Awaits the refetch, so that a decided item cannot be decided again.
    async onSuccess(_result, { item, action }) {
      showToast(describeAction(action, item).result);
      invalidatePostLists(queryClient);
      await refetchQueue();
    },
    // The content may have been deleted, or the moderator's role withdrawn.
    onError(error) {
      showError(error);
      void refetchQueue();
    },
  });

  async function confirmAndApply(action: ContentAction) {
    const { label, question, consequence } = describeAction(action, queueItem);
    const isConfirmed = await askConfirmation({
      title: question,
      message: consequence,
      confirmLabel: label,
      isDestructive: action === 'hide' || action === 'suspend_author',
    });
    if (isConfirmed) mutate({ item: queueItem, action });
  }

  // A recycled list row keeps the mutation of the item that it showed before.
  const isItemPending =
    isPending && variables.item.target_id === queueItem.target_id;
  return {
    confirmAndApply,
    pendingAction: isItemPending ? variables.action : null,
  };
}
