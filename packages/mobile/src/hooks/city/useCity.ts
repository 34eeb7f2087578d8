// City pulse around the search area: its live query, and opening a cell's feed.

import { MINUTE_MS, type CityCell, type Position } from '@hereabouts/shared';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useFeedFilters } from '../../context/FeedFilterContext';
import { useSearchArea } from '../../context/SearchAreaContext';
import { findFirstTab } from '../../helpers/map/cityCells';
import {
  getCellPinsQueryOptions,
  getCityQueryOptions,
  storeCityCell,
} from '../../services/stores/cityQueries';
import { getNow } from '../../services/stores/clock';
import {
  usePollingInterval,
  useRooms,
  useSocketEvent,
} from '../useLiveUpdates';

// No event is published when a post becomes older than 24 hours.
const DECAY_REFETCH_INTERVAL_MS = 5 * MINUTE_MS;

export function useCity() {
  const queryClient = useQueryClient();
  const { center } = useSearchArea();
  const isFocused = useIsFocused();
  const query = useQuery({
    ...getCityQueryOptions(center),
    enabled: isFocused && center !== null,
    refetchInterval: usePollingInterval() || DECAY_REFETCH_INTERVAL_MS,
  });

  useRooms(isFocused ? query.data?.room_ids : [], () => void query.refetch());
  useSocketEvent('city:cell', cell => {
    if (center) storeCityCell(queryClient, center, cell);
  });

  return query;
}

/** Opens the cell's feed on Now at once, then selects the first tab that has posts. */
export function useOpenCellFeed(): (cell: CityCell) => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { center } = useSearchArea();
  const { filters, updateFilters } = useFeedFilters();

  return useMutation({
    onMutate({ h3_cell }: CityCell) {
      updateFilters({
        cell: h3_cell,
        tab: 'now',
        category: null,
        isFollowedOnly: false,
      });
      navigation.navigate('Tabs', { screen: 'Feed' });
    },
    mutationFn: async ({ h3_cell }: CityCell) =>
      center ? queryClient.query(getCellPinsQueryOptions(h3_cell, center)) : [],
    onSuccess(pins, { h3_cell }) {
      const tab = findFirstTab(pins, getNow());
      // The user may have changed the filters during the request.
      if (tab && filters.cell === h3_cell && filters.tab === 'now')
        updateFilters({ tab });
    },
  }).mutate;
}

/** The running and upcoming pins of `h3Cell`, and the city that holds its count. */
export function useCellQueries(h3Cell: string, center: Position) {
  const pinsQuery = useQuery(getCellPinsQueryOptions(h3Cell, center));
  const cityQuery = useQuery({
    ...getCityQueryOptions(center),
    staleTime: Infinity,
  });
  return { pinsQuery, cityQuery };
}
