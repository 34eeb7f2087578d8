// The open questions in the search area. No room announces them, so they are
// polled while the list is on screen.

import { useIsFocused } from '@react-navigation/native';
import { hashKey, skipToken, useQuery } from '@tanstack/react-query';
import { useSearchArea } from '../../context/SearchAreaContext';
import { fetchQuestions } from '../../services/api/pulse';
import { QUERY_KEYS } from '../../services/api/queryKeys';
import { useClock } from '../useClock';

const POLLING_INTERVAL_MS = 20_000;

export function useQuestions() {
  const { center, isManual, radiusKm } = useSearchArea();
  const { now } = useClock();
  // Identifies the list as the user sees it: walking on does not make a new one.
  const searchId = hashKey([isManual && center, radiusKm]);
  const query = useQuery({
    queryKey: [QUERY_KEYS.questions, searchId, center, radiusKm],
    queryFn: center
      ? () => fetchQuestions({ ...center, radius_km: radiusKm })
      : skipToken,
    enabled: useIsFocused() && center !== null,
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.queryKey[1] === searchId ? previousData : undefined,
    refetchInterval: POLLING_INTERVAL_MS,
  });

  return {
    query,
    questions: query.data?.filter(
      question => new Date(question.closes_at) > now
    ),
  };
}
