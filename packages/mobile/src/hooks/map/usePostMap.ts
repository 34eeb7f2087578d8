// What the Map tab shows and does: it ties pins, selection, sheet and camera together.

import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import type { EdgePadding } from 'react-native-maps';
import { useSearchArea } from '../../context/SearchAreaContext';
import {
  getPostRegion,
  getSearchRegion,
} from '../../helpers/map/cameraRegions';
import { toPosition } from '../../helpers/map/mapRegion';
import { isSingleSpot, type PinGroup } from '../../helpers/map/pinGroups';
import { useLocateUser } from '../area/useLocateUser';
import { useBackButton } from '../useBackButton';
import { useMapCamera } from './useMapCamera';
import { useMapQuery } from './useMapQuery';
import { useMapSelection } from './useMapSelection';
import { usePostIdParam } from './usePostIdParam';
import { usePredictedPins } from './usePredictedPins';

export function usePostMap(mapPadding: EdgePadding) {
  const { center, radiusKm, centerOnMapPosition } = useSearchArea();
  const [isSheetExpanded, setIsSheetExpanded] = useState(false);
  const [hasTriedLocating, setHasTriedLocating] = useState(false);

  const query = useMapQuery();
  const selection = useMapSelection(query.data?.pins);
  const { linkedPin, selectedIds, selectGroup, clearSelection } = selection;
  const pins = usePredictedPins(selection.pins);

  const hasNoList = selectedIds.size === 1 || query.data?.pins.length === 0;
  if (isSheetExpanded && hasNoList) setIsSheetExpanded(false);

  const defaultRegion = useMemo(
    () =>
      linkedPin ? getPostRegion(linkedPin) : getSearchRegion(center, radiusKm),
    [center, linkedPin, radiusKm]
  );
  const { resetCamera, centerOnGroup, zoomToGroup, ...camera } = useMapCamera({
    defaultRegion,
    mapPadding,
    isPaused: isSheetExpanded,
  });
  const { locateUser, isLocating } = useLocateUser(resetCamera);

  // Stable, so that the memoised markers do not re-render.
  const openGroup = useCallback(
    (group: PinGroup) => {
      setIsSheetExpanded(false);
      if (isSingleSpot(group)) {
        selectGroup(group);
        centerOnGroup(group);
      } else {
        clearSelection();
        zoomToGroup(group);
      }
    },
    [centerOnGroup, clearSelection, selectGroup, zoomToGroup]
  );

  function showSummary() {
    setIsSheetExpanded(false);
    clearSelection();
  }

  function returnToUser() {
    showSummary();
    setHasTriedLocating(true);
    locateUser();
  }

  usePostIdParam(postId => {
    setIsSheetExpanded(false);
    selection.selectLinkedPost(postId);
    resetCamera();
  });

  const isFocused = useIsFocused();
  useBackButton(
    showSummary,
    isFocused && (isSheetExpanded || selectedIds.size > 0)
  );

  return {
    ...camera,
    query,
    pins,
    selectedIds,
    isSheetExpanded,
    isLocating,
    hasTriedLocating,
    setIsSheetExpanded,
    openGroup,
    showSummary,
    returnToUser,
    searchVisibleArea: () =>
      centerOnMapPosition(toPosition(camera.visibleRegion)),
  };
}

export type PostMap = ReturnType<typeof usePostMap>;
