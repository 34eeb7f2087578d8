// The Map tab's camera. It keeps a target region inside the map's padding, also
// when the sheet changes height, until the user moves the map.

import { calculateDistanceM } from '@hereabouts/shared';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { Details, EdgePadding, Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { useSearchArea } from '../../context/SearchAreaContext';
import {
  getClusterRegion,
  getSelectionRegion,
} from '../../helpers/map/cameraRegions';
import { normalizeRegion, toPosition } from '../../helpers/map/mapRegion';
import type { PinGroup } from '../../helpers/map/pinGroups';
import type { MapHandle } from '../../services/deviceServices';

interface CameraOptions {
  /** The target at first and after resetCamera. */
  defaultRegion: Region;
  mapPadding: EdgePadding;
  /** While true, moves wait. */
  isPaused: boolean;
}

interface CameraState {
  /** Null after a gesture. */
  target: Region | 'default' | null;
  visibleRegion: Region;
  hasPannedAway: boolean;
}

const MOVE_DURATION_MS = 350;
// On Android a new mapPadding cancels a running move, so it must arrive first.
const MOVE_DELAY_MS = 60;
/** A shorter pan, as a fraction of the radius, would find much the same posts. */
const MIN_PAN_FRACTION = 0.1;

export function useMapCamera({
  defaultRegion,
  mapPadding,
  isPaused,
}: CameraOptions) {
  const { center, radiusKm } = useSearchArea();
  const durationMs = useReducedMotion() ? 0 : MOVE_DURATION_MS;
  const mapRef = useRef<MapHandle>(null);
  const isMovePendingRef = useRef(false);
  const [isReady, setIsReady] = useState(false);
  const [state, setState] = useState<CameraState>({
    target: 'default',
    visibleRegion: defaultRegion,
    hasPannedAway: false,
  });
  const targetRegion =
    state.target === 'default' ? defaultRegion : state.target;
  // A map that is not ready, or is in a hidden tab, drops camera commands.
  const canMove = useIsFocused() && isReady && !isPaused;

  // This also corrects initialRegion, which Android fits before the padding.
  useEffect(() => {
    isMovePendingRef.current = canMove && targetRegion !== null;
    if (!canMove || !targetRegion) return undefined;
    const timer = setTimeout(() => {
      isMovePendingRef.current = false;
      mapRef.current?.animateToRegion(targetRegion, durationMs);
    }, MOVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [canMove, durationMs, mapPadding, targetRegion]);

  function isAwayFromCenter(region: Region): boolean {
    return (
      !center ||
      calculateDistanceM(center, toPosition(region)) >
        radiusKm * 1_000 * MIN_PAN_FRACTION
    );
  }

  function handleRegionChange(region: Region, details: Details) {
    // iOS repeats the last move's isGesture, which must not cancel a newer move.
    const isGesture = details.isGesture && !isMovePendingRef.current;
    const visibleRegion = normalizeRegion(region);
    const hasPannedAway = isAwayFromCenter(visibleRegion);
    setState(current =>
      isGesture
        ? { target: null, visibleRegion, hasPannedAway }
        : { ...current, visibleRegion }
    );
  }

  function resetCamera() {
    setState(current => ({
      ...current,
      target: 'default',
      hasPannedAway: false,
    }));
  }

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
    mapProps: {
      ref: mapRef,
      initialRegion: defaultRegion,
      mapPadding,
      onMapReady: () => setIsReady(true),
      onRegionChangeComplete: handleRegionChange,
    },
    visibleRegion: state.visibleRegion,
    hasPannedAway: state.hasPannedAway && isAwayFromCenter(state.visibleRegion),
    resetCamera,
    centerOnGroup,
    zoomToGroup,
  };
}
