// Hooks that load, answer and close one question.

import {
  createAnswerRequestSchema,
  type PulseQuestion,
} from '@hereabouts/shared';
import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { useFeedback } from '../../context/FeedbackContext';
import { useRealtime } from '../../context/RealtimeContext';
import { hasErrorCode } from '../../helpers/errors/RequestError';
import { getRemainingMs } from '../../helpers/pulse/questionStatus';
import {
  closeQuestion,
  fetchThread,
  sendAnswer,
} from '../../services/api/pulse';
import { QUERY_KEYS } from '../../services/api/queryKeys';
import {
  markQuestionClosed,
  mergeThreadPages,
  removeAnswer,
  storeAnswer,
} from '../../services/stores/pulseCache';
import { usePrecisePosition } from '../area/usePrecisePosition';
import { useClock } from '../useClock';
import { useTextDraftForm } from '../useDraftForm';
import {
  usePollingInterval,
  useRooms,
  useSocketEvent,
} from '../useLiveUpdates';

/** The first page contains the latest answers; `fetchNextPage` loads earlier ones. */
export function useThread(questionId: string) {
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({
    queryKey: [QUERY_KEYS.thread, questionId],
    queryFn: ({ pageParam }) => fetchThread(questionId, { cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.next_cursor,
    select: mergeThreadPages,
    refetchInterval: usePollingInterval(),
  });

  useRooms(query.data && [query.data.room_id], () => void query.refetch());
  useSocketEvent('answer:created', answer => storeAnswer(queryClient, answer));
  useSocketEvent('answer:removed', event =>
    removeAnswer(queryClient, event.question_id, event.answer_id)
  );
  useSocketEvent('question:removed', event => {
    if (event.question_id === questionId) void query.refetch();
  });

  return query;
}

/** Updates every second. Returns 0 once `question` has closed. */
export function useRemainingMs(question: PulseQuestion): number {
  const { now } = useClock(1_000);
  return getRemainingMs(question, now);
}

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
