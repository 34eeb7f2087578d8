// Closes the user's own question, after a confirmation.

import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useFeedback } from '../../context/FeedbackContext';
import { useRealtime } from '../../context/RealtimeContext';
import { closeQuestion } from '../../services/api/pulse';
import { markQuestionClosed } from '../../services/stores/pulseCache';

export function useCloseQuestion(questionId: string): () => Promise<void> {
  const queryClient = useQueryClient();
  const { socket } = useRealtime();
  const { askConfirmation, showError } = useFeedback();

  const { mutate } = useMutation({
    mutationFn: () => closeQuestion(socket, questionId),
    onSuccess: question =>
      markQuestionClosed(queryClient, questionId, question.closes_at),
    onError: showError,
  });

  return async () => {
    const isConfirmed = await askConfirmation({
      title: 'Close this question?',
      message: 'Its answers stay, but nobody can add more.',
      confirmLabel: 'Close question',
      isDestructive: true,
    });
    if (isConfirmed) mutate();
  };
}
