// Sends an answer from the device's position. A failed answer keeps its text.

import { createAnswerRequestSchema } from '@hereabouts/shared';
import { useQueryClient } from '@tanstack/react-query';
import { useFeedback } from '../../context/FeedbackContext';
import { useRealtime } from '../../context/RealtimeContext';
import { hasErrorCode } from '../../helpers/errors/RequestError';
import { sendAnswer } from '../../services/api/pulse';
import {
  markQuestionClosed,
  storeAnswer,
} from '../../services/stores/pulseCache';
import { usePrecisePosition } from '../area/usePrecisePosition';
import { useTextDraftForm } from './useTextDraftForm';

export function useAnswerForm(questionId: string) {
  const queryClient = useQueryClient();
  const { socket } = useRealtime();
  const { showError } = useFeedback();
  const readPosition = usePrecisePosition();
  const { form, submitDraft } = useTextDraftForm(
    `answer-draft/${questionId}`,
    createAnswerRequestSchema.shape.text
  );

  function handleError(error: unknown) {
    if (hasErrorCode(error, 'question_closed'))
      markQuestionClosed(queryClient, questionId, new Date().toISOString());
    showError(error);
  }

  function submitForm() {
    submitDraft(async draft => {
      const position = await readPosition();
      if (!position) return false;
      storeAnswer(
        queryClient,
        await sendAnswer(socket, {
          ...draft,
          ...position,
          question_id: questionId,
        })
      );
      return true;
    }).catch(handleError);
  }

  return {
    control: form.control,
    isSubmitting: form.formState.isSubmitting,
    submitForm,
  };
}
