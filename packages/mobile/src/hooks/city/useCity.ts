// City pulse around the search area, kept current by city:cell events.

import {
  calculateDistanceM,
  CITY_RADIUS_M,
  MINUTE_MS,
  type CityCell,
  type CityResponse,
} from '@hereabouts/shared';
import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  skipToken,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useState } from 'react';
import { useSearchArea } from '../../context/SearchAreaContext';
import { calculateCellCenter } from '../../helpers/map/cityCells';
import { fetchCity } from '../../services/api/city';
import { QUERY_KEYS } from '../../services/api/queryKeys';
import {
  usePollingInterval,
  useRooms,
  useSocketEvent,
} from '../useLiveUpdates';

// No event tells when a post becomes older than 24 hours.
const DECAY_REFETCH_INTERVAL_MS = 5 * MINUTE_MS;

export function useCity() {
  const queryClient = useQueryClient();
  const { center } = useSearchArea();
  const isFocused = useIsFocused();
  const queryKey = [QUERY_KEYS.city, center];
  const query = useQuery({
    queryKey,
    queryFn: center ? () => fetchCity(center) : skipToken,
    enabled: isFocused && center !== null,
    placeholderData: keepPreviousData,
    // Sharing by index would give every cell after a changed one a new identity.
    structuralSharing: false,
    refetchInterval: usePollingInterval() || DECAY_REFETCH_INTERVAL_MS,
  });
  const [lastGrownCell, setLastGrownCell] = useState<CityCell | null>(null);

  useRooms(isFocused ? query.data?.room_ids : [], () => void query.refetch());
  useSocketEvent('city:cell', cell => {
    const city = queryClient.getQueryData<CityResponse>(queryKey);
    // The rooms cover more than the city.
    if (
      !city ||
      !center ||
      calculateDistanceM(center, calculateCellCenter(cell)) > CITY_RADIUS_M
    )
      return;

    const previousCell = city.cells.find(
      ({ h3_cell }) => h3_cell === cell.h3_cell
    );
    const otherCells = city.cells.filter(
      otherCell => otherCell !== previousCell
    );
    queryClient.setQueryData(queryKey, {
      ...city,
      cells: cell.post_count > 0 ? [...otherCells, cell] : otherCells,
    });
    if (cell.post_count > (previousCell?.post_count ?? 0))
      setLastGrownCell(cell);
  });

  return { query, lastGrownCell };
}
