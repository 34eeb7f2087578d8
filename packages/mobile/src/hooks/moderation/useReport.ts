// Reports a post, question or answer to the moderators.

import { useMutation } from '@tanstack/react-query';
import { useFeedback } from '../../context/FeedbackContext';
import { sendReport } from '../../services/api/moderation';

export function useReport() {
  const { showError, showToast } = useFeedback();

  return useMutation({
    mutationFn: sendReport,
    onSuccess: () => showToast('Thanks. A moderator will take a look.'),
    onError: showError,
  }).mutate;
}
