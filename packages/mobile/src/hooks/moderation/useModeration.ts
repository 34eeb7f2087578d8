// Hooks for the moderation API: reports, the queue, actions and their socket events.

import type { ModerationActionRequest } from '@hereabouts/shared';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useFeedback } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import type {
  ActionText,
  QueueStatus,
} from '../../helpers/moderation/moderationActions';
import {
  fetchAccountContent,
  fetchAccountReview,
  fetchModerationQueue,
  sendModerationAction,
  sendReport,
} from '../../services/api/moderation';
import { QUERY_KEYS } from '../../services/api/queryKeys';
import { useSocketEvent } from '../useLiveUpdates';
import { usePagedQuery } from '../usePagedQuery';

interface ActionVariables {
  request: ModerationActionRequest;
  text: ActionText;
}

export function useReport() {
  const { showError, showToast } = useFeedback();

  return useMutation({
    mutationFn: sendReport,
    // A repeated report also succeeds, without queueing the content again.
    onSuccess: () => showToast('Thanks for your report.'),
    onError: showError,
  }).mutate;
}

export function useModerationQueue(status: QueueStatus) {
  const query = usePagedQuery({
    queryKey: [QUERY_KEYS.moderation, 'queue', status],
    fetchPage: page => fetchModerationQueue({ ...page, status }),
    enabled: useSession().user?.role === 'moderator',
  });

  return { query, items: query.data?.pages.flatMap(page => page.items) };
}

export function useAccountReview(userId: string) {
  const accountQuery = useQuery({
    queryKey: [QUERY_KEYS.moderation, 'account', userId],
    queryFn: () => fetchAccountReview(userId),
  });
  const contentQuery = usePagedQuery({
    queryKey: [QUERY_KEYS.moderation, 'content', userId],
    fetchPage: page => fetchAccountContent(userId, page),
  });
  return { accountQuery, contentQuery };
}

export function useModerationAction(targetId: string) {
  const queryClient = useQueryClient();
  const { askConfirmation, showError, showToast } = useFeedback();

  const { mutate, isPending, variables } = useMutation({
    mutationFn: ({ request }: ActionVariables) => sendModerationAction(request),
    onSuccess: (_result, { text }) => showToast(text.result),
    onError: showError,
    // Stays pending until the refetch ends, so that no action uses an outdated `version`.
    onSettled: () => queryClient.invalidateQueries(),
  });

  async function confirmAndApply(
    request: ModerationActionRequest,
    text: ActionText
  ) {
    const isConfirmed = await askConfirmation({
      title: text.question,
      message: text.consequence,
      confirmLabel: text.label,
      isDestructive: text.isDestructive,
    });
    if (isConfirmed) mutate({ request, text });
  }

  // A recycled list row keeps the mutation state of its previous `targetId`.
  const isTargetPending = isPending && variables.request.target_id === targetId;
  return {
    confirmAndApply,
    pendingAction: isTargetPending ? variables.request.action : null,
  };
}

/**
 * Applies user:updated to the session, and refetches the moderation queries after a
 * `content_hidden` notification. Mount it once.
 */
export function useModerationEvents(): void {
  const queryClient = useQueryClient();
  const { setUser } = useSession();
  const { showToast, showWarning } = useFeedback();

  useSocketEvent('user:updated', user => {
    setUser(user);
    if (user.is_banned || user.suspended_until)
      showWarning(
        `A moderator ${user.is_banned ? 'banned' : 'suspended'} your account.`,
        'Your profile says how to reach us.'
      );
    else showToast('A moderator reinstated your account.');
  });

  useSocketEvent('notification:created', ({ kind }) => {
    if (kind === 'content_hidden')
      void queryClient.invalidateQueries({ queryKey: [QUERY_KEYS.moderation] });
  });
}
