// The Map tab's camera: its target, its visible region, and whether the user has
// panned away from the search area.

import { calculateDistanceM } from '@hereabouts/shared';
import { useCallback, useEffect, useEffectEvent, useReducer } from 'react';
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

type CameraAction =
  | { type: 'reset' }
  | { type: 'pan'; region: Region; hasPannedAway: boolean }
  | { type: 'endAnimation'; region: Region }
  | { type: 'centerOnGroup' | 'zoomToGroup'; group: PinGroup };

/** A shorter pan, as a fraction of the radius, would find much the same posts. */
const MIN_PAN_FRACTION = 0.1;

function reduceCamera(state: CameraState, action: CameraAction): CameraState {
  switch (action.type) {
    case 'reset':
      return { ...state, target: 'default', hasPannedAway: false };
    case 'pan':
      return {
        target: null,
        visibleRegion: action.region,
        hasPannedAway: action.hasPannedAway,
      };
    case 'endAnimation':
      return { ...state, visibleRegion: action.region };
    case 'centerOnGroup':
      return {
        ...state,
        target: getSelectionRegion(
          action.group,
          state.visibleRegion.longitudeDelta
        ),
      };
    case 'zoomToGroup':
      return { ...state, target: getClusterRegion(action.group) };
  }
}

/** `defaultRegion` is the target at first, in a new search area and after `resetCamera`. */
export function useMapCamera(defaultRegion: Region) {
  const { center, radiusKm, areaId, centerOnMapPosition } = useSearchArea();
  const [state, dispatch] = useReducer(reduceCamera, {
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
    dispatch(
      isGesture
        ? { type: 'pan', region, hasPannedAway }
        : { type: 'endAnimation', region }
    );
  }

  function centerSearchOnCamera() {
    dispatch({ type: 'pan', region: visibleRegion, hasPannedAway: false });
    centerOnMapPosition(toPosition(visibleRegion));
  }

  useEffect(() => dispatch({ type: 'reset' }), [radiusKm]);

  // The zoom is kept for an area that centerSearchOnCamera has set.
  const handleAreaChange = useEffectEvent(() => {
    if (measurePanM(visibleRegion) > 1) dispatch({ type: 'reset' });
  });
  useEffect(() => handleAreaChange(), [areaId]);

  const centerOnGroup = useCallback(
    (group: PinGroup) => dispatch({ type: 'centerOnGroup', group }),
    []
  );
  const zoomToGroup = useCallback(
    (group: PinGroup) => dispatch({ type: 'zoomToGroup', group }),
    []
  );

  return {
    targetRegion: target === 'default' ? defaultRegion : target,
    visibleRegion,
    hasPannedAway: state.hasPannedAway && isAwayFromCenter(visibleRegion),
    handleRegionChange,
    resetCamera: () => dispatch({ type: 'reset' }),
    centerSearchOnCamera,
    centerOnGroup,
    zoomToGroup,
  };
}
