// Reports a post, update, question or answer to the moderators.

import { useMutation } from '@tanstack/react-query';
import { useFeedback } from '../../context/FeedbackContext';
import { sendReport } from '../../services/api/moderation';

export function useReport() {
  const { showError, showToast } = useFeedback();

  return useMutation({
    mutationFn: sendReport,
    // A repeated report also succeeds, without queueing the content again.
    onSuccess: () => showToast('Thanks for your report.'),
    onError: showError,
  }).mutate;
}
