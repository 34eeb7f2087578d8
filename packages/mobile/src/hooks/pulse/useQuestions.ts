// Queries for the open questions around a position, and their socket event handlers.

import { calculateDistanceM, type Position } from '@hereabouts/shared';
import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  skipToken,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useLocation } from '../../context/LocationContext';
import { useSearchArea } from '../../context/SearchAreaContext';
import { useSession } from '../../context/SessionContext';
import {
  getRemainingMs,
  measureAnswerRange,
} from '../../helpers/pulse/questionStatus';
import { fetchQuestions } from '../../services/api/pulse';
import { QUERY_KEYS } from '../../services/api/queryKeys';
import {
  addListedQuestion,
  markQuestionClosed,
  removeListedQuestion,
} from '../../services/stores/pulseCache';
import { useClock } from '../useClock';
import {
  usePollingInterval,
  useRooms,
  useSocketEvent,
} from '../useLiveUpdates';

// Area rooms carry no answers, so a visible list polls for `answer_count`.
const ANSWER_COUNT_POLLING_INTERVAL_MS = 20_000;

/** `questions` is sorted by distance, and undefined until the area has loaded. */
function useOpenQuestions(
  center: Position | null,
  options: { subscribed?: boolean; refetchInterval: number | false }
) {
  const { radiusKm } = useSearchArea();
  const { now } = useClock();
  const area = center && { ...center, radius_km: radiusKm };
  const query = useQuery({
    ...options,
    queryKey: [QUERY_KEYS.questions, area],
    queryFn: area ? () => fetchQuestions(area) : skipToken,
    placeholderData: keepPreviousData,
  });
  useRooms(area ? query.data?.room_ids : [], () => void query.refetch());
  if (!area || !query.data) return { query, questions: undefined };

  const questions = query.data.questions
    .filter(
      question =>
        getRemainingMs(question, now) > 0 &&
        calculateDistanceM(area, question) <= radiusKm * 1_000
    )
    .sort(
      (first, second) =>
        calculateDistanceM(area, first) - calculateDistanceM(area, second)
    );
  const isLoadingArea = query.isPlaceholderData && questions.length === 0;
  return { query, questions: isLoadingArea ? undefined : questions };
}

export function useSearchAreaQuestions() {
  return useOpenQuestions(useSearchArea().center, {
    subscribed: useIsFocused(),
    refetchInterval: ANSWER_COUNT_POLLING_INTERVAL_MS,
  });
}

/** Returns other users' questions in range of the device. Ignores the search area. */
export function useAnswerableQuestions() {
  const { center, fix } = useLocation();
  const { user } = useSession();
  const { questions = [] } = useOpenQuestions(fix && center, {
    refetchInterval: usePollingInterval(),
  });

  return questions.filter(
    question =>
      question.author.id !== user?.id &&
      fix &&
      measureAnswerRange(question, fix.position).isInRange
  );
}

/** Applies the question:* events to the query cache. Mount it once. */
export function useQuestionEvents(): void {
  const queryClient = useQueryClient();

  useSocketEvent('question:created', question =>
    addListedQuestion(queryClient, question)
  );
  useSocketEvent('question:closed', event =>
    markQuestionClosed(queryClient, event.question_id, event.closes_at)
  );
  useSocketEvent('question:removed', event =>
    removeListedQuestion(queryClient, event.question_id)
  );
}
