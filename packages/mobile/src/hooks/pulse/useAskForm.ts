// Form state and submit handler of the Ask screen: text, lifetime and position.

import {
  calculateDistanceM,
  createQuestionRequestSchema,
  HOUR_MS,
  normalizeText,
  type CreateQuestionRequest,
  type Position,
  type PulseQuestion,
} from '@hereabouts/shared';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { useFeedback } from '../../context/FeedbackContext';
import { useMemberAction } from '../../context/MemberActionContext';
import { useSession } from '../../context/SessionContext';
import {
  createQuestion,
  fetchQuestionPreview,
  findThread,
} from '../../services/api/pulse';
import { QUERY_KEYS } from '../../services/api/queryKeys';
import { createAccountValue } from '../../services/storage/storedValue';
import { useRequestNotificationPermission } from '../notifications/useNotificationSettings';
import { useTextDraftForm } from '../useDraftForm';
import { useUnconfirmedWrite } from '../useUnconfirmedWrite';

// The server stores the center of a resolution-9 H3 cell, at most this far away.
const MAX_CELL_OFFSET_M = 250;

function getStoredSentId(userId: string | null) {
  return createAccountValue<string>(userId, 'sent-question-id');
}

/** Persists the id of the last POST /questions until its outcome is known. */
function useSentId() {
  const userId = useSession().user?.id ?? null;
  const [sentId, setSentId] = useState<string | null>(null);

  useEffect(() => {
    void getStoredSentId(userId).load().then(setSentId);
  }, [userId]);

  function saveSentId(id: string | null) {
    setSentId(id);
    return getStoredSentId(userId).save(id);
  }

  return { sentId, saveSentId };
}

/** Returns the H3 cell center that a question at `position` would be stored with. */
export function useQuestionPosition(position: Position): Position | undefined {
  return useQuery({
    queryKey: [QUERY_KEYS.questionPreview, position],
    queryFn: () => fetchQuestionPreview(position),
  }).data;
}

export function useAskForm(
  initialPosition: Position,
  onAsked: (question: PulseQuestion) => void
) {
  const { showError, showToast } = useFeedback();
  const { runAsMember } = useMemberAction();
  const requestNotificationPermission = useRequestNotificationPermission();
  const { form, submitDraft, clearDraft } = useTextDraftForm(
    'question-draft',
    createQuestionRequestSchema.shape.text
  );
  const { isSubmitting } = form.formState;
  const { sentId, saveSentId } = useSentId();
  const [lifetimeHours, setLifetimeHours] =
    useState<CreateQuestionRequest['lifetime_hours']>(1);
  const [position, setPosition] = useState(initialPosition);

  function hasFormText(question: PulseQuestion): boolean {
    return question.text === normalizeText(form.getValues('text'));
  }

  /** Returns false if `question` has closed or differs from the form values. */
  function isAskedQuestion(question: PulseQuestion): boolean {
    const closesAtMs = Date.parse(question.closes_at);
    return (
      hasFormText(question) &&
      closesAtMs > Date.now() &&
      closesAtMs ===
        Date.parse(question.created_at) + lifetimeHours * HOUR_MS &&
      calculateDistanceM(question, position) <= MAX_CELL_OFFSET_M
    );
  }

  function openQuestion(question: PulseQuestion) {
    void saveSentId(null);
    if (hasFormText(question)) void clearDraft();
    onAsked(question);
    requestNotificationPermission();
  }

  const earlierQuestion = useUnconfirmedWrite(
    isSubmitting ? null : sentId,
    findThread,
    question => {
      if (!isAskedQuestion(question)) return;
      showToast('Your question went through after all.');
      openQuestion(question);
    }
  );

  async function sendQuestion(draft: { id: string; text: string }) {
    const id = earlierQuestion ? createUuid() : (sentId ?? draft.id);
    await saveSentId(id);
    const question = await createQuestion({
      id,
      text: draft.text,
      ...position,
      lifetime_hours: lifetimeHours,
    });
    // A repeated id returns the stored question, which becomes `earlierQuestion`.
    if (id === sentId && !isAskedQuestion(question)) return false;
    openQuestion(question);
    return true;
  }

  return {
    control: form.control,
    isSubmitting,
    lifetimeHours,
    setLifetimeHours,
    position,
    setPosition,
    earlierQuestion,
    openQuestion,
    // The session can end while the form is open.
    submitForm: () =>
      runAsMember(() => void submitDraft(sendQuestion).catch(showError)),
  };
}
