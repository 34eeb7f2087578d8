// The Ask form: a question's text, lifetime and position.

import {
  createQuestionRequestSchema,
  type CreateQuestionRequest,
  type Position,
  type PulseQuestion,
} from '@hereabouts/shared';
import { useState } from 'react';
import { useFeedback } from '../../context/FeedbackContext';
import { useMemberAction } from '../../context/MemberActionContext';
import { createQuestion } from '../../services/api/pulse';
import { useRequestNotificationPermission } from '../notifications/useNotificationPermission';
import { useTextDraftForm } from './useTextDraftForm';

export function useAskForm(
  initialPosition: Position,
  onAsked: (question: PulseQuestion) => void
) {
  const { showError } = useFeedback();
  const { runAsMember } = useMemberAction();
  const requestNotificationPermission = useRequestNotificationPermission();
  const { form, submitDraft } = useTextDraftForm(
    'question-draft',
    createQuestionRequestSchema.shape.text
  );
  const [lifetimeHours, setLifetimeHours] =
    useState<CreateQuestionRequest['lifetime_hours']>(1);
  const [position, setPosition] = useState(initialPosition);

  function submitForm() {
    submitDraft(async draft => {
      onAsked(
        await createQuestion({
          ...draft,
          ...position,
          lifetime_hours: lifetimeHours,
        })
      );
      requestNotificationPermission();
      return true;
    }).catch(showError);
  }

  return {
    control: form.control,
    isSubmitting: form.formState.isSubmitting,
    lifetimeHours,
    setLifetimeHours,
    position,
    setPosition,
    // The session can end while the form is open.
    submitForm: () => runAsMember(submitForm),
  };
}
