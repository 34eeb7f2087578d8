// The pins of the search, with the request that loads them.

import type { MapPin } from '@hereabouts/shared';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { arePinsEqual } from '../../helpers/map/pinGroups';
import { selectPins, selectSavedAtMs } from '../../services/stores/postLists';
import { getMapQueryOptions } from '../../services/stores/postQueries';
import { usePostSearch } from '../feed/usePostSearch';
import { usePostSelector } from '../post/usePostSelector';
import { usePollingInterval, useRooms } from '../useLiveUpdates';

export function useMapPins() {
  const isFocused = useIsFocused();
  const { search, searchId, follows } = usePostSearch();
  const query = useQuery({
    ...getMapQueryOptions(search, searchId),
    enabled: isFocused && search.center !== null,
    refetchInterval: usePollingInterval(),
  });
  useRooms(isFocused ? query.data?.roomIds : [], () => void query.refetch());

  const maxDistanceM = query.data?.maxDistanceM ?? null;
  const areaPins = usePostSelector<MapPin[]>(
    (state, now) => selectPins(state, search, follows, now, maxDistanceM),
    arePinsEqual
  );
  const savedAtMs = usePostSelector(state =>
    selectSavedAtMs(
      state,
      areaPins.map(pin => pin.id)
    )
  );

  return {
    query,
    searchId,
    areaPins,
    isTruncated: maxDistanceM !== null,
    savedAtMs,
  };
}
