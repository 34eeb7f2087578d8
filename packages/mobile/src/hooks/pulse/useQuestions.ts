// The open questions in the search area. No room announces them, so they are
// polled while the list is on screen.

import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useSearchArea } from '../../context/SearchAreaContext';
import { fetchQuestions } from '../../services/pulse';
import { QUERY_KEYS } from '../../services/queryKeys';
import { useClock } from '../useClock';

const POLLING_INTERVAL_MS = 20_000;

export function useQuestions() {
  const { center, radiusKm } = useSearchArea();
  const { now } = useClock();
  const query = useQuery({
    queryKey: [QUERY_KEYS.questions, center, radiusKm],
    queryFn: center
      ? () => fetchQuestions({ ...center, radius_km: radiusKm })
      : skipToken,
    enabled: useIsFocused() && center !== null,
    refetchInterval: POLLING_INTERVAL_MS,
  });

  return {
    query,
    questions: query.data?.filter(
      question => new Date(question.closes_at) > now
    ),
  };
}
