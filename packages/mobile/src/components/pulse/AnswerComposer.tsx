// The input for an answer, with its Send button.

import { ANSWER_LENGTH } from '@hereabouts/shared';
import { useAnswerForm } from '../../hooks/pulse/useThread';
import { MessageComposer } from '../common/MessageComposer';

export function AnswerComposer({ questionId }: { questionId: string }) {
  const { control, isSubmitting, submitForm } = useAnswerForm(questionId);

  return (
    <MessageComposer
      control={control}
      noun="answer"
      placeholder="Share what you see"
      maxLength={ANSWER_LENGTH.max}
      isSubmitting={isSubmitting}
      onSubmit={submitForm}
    />
  );
}
