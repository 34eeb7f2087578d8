// Confirms and sends a moderator's action on content or on an account.

import type { ModerationActionRequest } from '@hereabouts/shared';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useFeedback } from '../../context/FeedbackContext';
import type { ActionText } from '../../helpers/moderation/moderationActions';
import { sendModerationAction } from '../../services/api/moderation';

export function useModerationAction(targetId: string) {
  const queryClient = useQueryClient();
  const { askConfirmation, showError, showToast } = useFeedback();

  const { mutate, isPending, variables } = useMutation({
    mutationFn: ({
      request,
    }: {
      request: ModerationActionRequest;
      text: ActionText;
    }) => sendModerationAction(request),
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
