// The Map tab's camera: its target, its visible region, and whether the user has
// panned away from the search area.

import { calculateDistanceM } from '@hereabouts/shared';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import type { Region } from 'react-native-maps';
import { useSearchArea } from '../../context/SearchAreaContext';
import {
  getClusterRegion,
  getSelectionRegion,
} from '../../helpers/map/cameraRegions';
import { toPosition } from '../../helpers/map/mapRegion';
import type { PinGroup } from '../../helpers/map/pinGroups';

interface CameraState {
  /** Null after a gesture. */
  target: Region | 'default' | null;
  visibleRegion: Region;
  hasPannedAway: boolean;
}

/** A shorter pan, as a fraction of the radius, would find much the same posts. */
const MIN_PAN_FRACTION = 0.1;

/** `defaultRegion` is the target at first, in a new search area and after `resetCamera`. */
export function useMapCamera(defaultRegion: Region) {
  const { center, radiusKm, areaId, centerOnMapPosition } = useSearchArea();
  const [state, setState] = useState<CameraState>({
    target: 'default',
    visibleRegion: defaultRegion,
    hasPannedAway: false,
  });
  const { target, visibleRegion } = state;

  const measurePanM = (region: Region) =>
    center ? calculateDistanceM(center, toPosition(region)) : Infinity;
  const isAwayFromCenter = (region: Region) =>
    measurePanM(region) > radiusKm * 1_000 * MIN_PAN_FRACTION;

  function handleRegionChange(region: Region, isGesture: boolean) {
    const hasPannedAway = isAwayFromCenter(region);
    setState(current =>
      isGesture
        ? { target: null, visibleRegion: region, hasPannedAway }
        : { ...current, visibleRegion: region }
    );
  }

  function resetCamera() {
    setState(current => ({
      ...current,
      target: 'default',
      hasPannedAway: false,
    }));
  }

  function centerSearchOnCamera() {
    setState({ target: null, visibleRegion, hasPannedAway: false });
    centerOnMapPosition(toPosition(visibleRegion));
  }

  const handleRadiusChange = useEffectEvent(resetCamera);
  useEffect(() => handleRadiusChange(), [radiusKm]);

  // The zoom is kept for an area that centerSearchOnCamera has set.
  const handleAreaChange = useEffectEvent(() => {
    if (measurePanM(visibleRegion) > 1) resetCamera();
  });
  useEffect(() => handleAreaChange(), [areaId]);

  const centerOnGroup = useCallback(
    (group: PinGroup) =>
      setState(current => ({
        ...current,
        target: getSelectionRegion(group, current.visibleRegion.longitudeDelta),
      })),
    []
  );
  const zoomToGroup = useCallback(
    (group: PinGroup) =>
      setState(current => ({ ...current, target: getClusterRegion(group) })),
    []
  );

  return {
    targetRegion: target === 'default' ? defaultRegion : target,
    visibleRegion,
    hasPannedAway: state.hasPannedAway && isAwayFromCenter(visibleRegion),
    handleRegionChange,
    resetCamera,
    centerSearchOnCamera,
    centerOnGroup,
    zoomToGroup,
  };
}
