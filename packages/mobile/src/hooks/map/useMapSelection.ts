// The posts that the map's sheet shows: those of a tapped marker, or the one that
// the map was opened on.

import type { MapPin } from '@hereabouts/shared';
import { useCallback, useMemo, useState } from 'react';
import { useFeedFilters } from '../../context/FeedFilterContext';
import type { PinGroup } from '../../helpers/map/pinGroups';
import { useAreaChange } from './useAreaChange';
import { useLinkedPin } from './useLinkedPin';

const NO_IDS: ReadonlySet<string> = new Set();

export function useMapSelection(areaPins: MapPin[] | undefined) {
  const [requestedIds, setRequestedIds] = useState(NO_IDS);
  const [linkedPostId, setLinkedPostId] = useState<string | null>(null);
  if (linkedPostId && !requestedIds.has(linkedPostId)) setLinkedPostId(null);
  const linkedPin = useLinkedPin(linkedPostId);

  const pins = useMemo(() => {
    const loadedPins = areaPins ?? [];
    return linkedPin && !loadedPins.some(pin => pin.id === linkedPin.id)
      ? [...loadedPins, linkedPin]
      : loadedPins;
  }, [areaPins, linkedPin]);

  // A post that leaves the map leaves the selection. The linked post stays, so
  // that its card can show that it is loading or gone.
  const selectedIds = useMemo(() => {
    const pinIds = new Set(pins.map(pin => pin.id));
    return new Set(
      [...requestedIds].filter(id => id === linkedPostId || pinIds.has(id))
    );
  }, [linkedPostId, pins, requestedIds]);

  const selectGroup = useCallback(
    (group: PinGroup) =>
      setRequestedIds(new Set(group.pins.map(pin => pin.id))),
    []
  );
  const clearSelection = useCallback(() => setRequestedIds(NO_IDS), []);

  function selectLinkedPost(postId: string) {
    setRequestedIds(new Set([postId]));
    setLinkedPostId(postId);
  }

  useAreaChange(clearSelection);
  const { filters } = useFeedFilters();
  const [previousFilters, setPreviousFilters] = useState(filters);
  if (filters !== previousFilters) {
    setPreviousFilters(filters);
    clearSelection();
  }

  return {
    /** `areaPins` and the linked pin. */
    pins,
    linkedPin,
    selectedIds,
    selectGroup,
    selectLinkedPost,
    clearSelection,
  };
}
