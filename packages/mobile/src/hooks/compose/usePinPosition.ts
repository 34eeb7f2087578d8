// Where the post goes: the moved pin, else the device, else the manual area.

import {
  calculateDistanceM,
  MAX_POSITION_AGE_MS,
  type Position,
} from '@hereabouts/shared';
import { useState } from 'react';
import { useLocation, useRequestLocation } from '../../context/LocationContext';
import { useSearchArea } from '../../context/SearchAreaContext';

// A smaller move is GPS jitter, which must not move the map or refetch the preview.
const MIN_MOVE_DISTANCE_M = 25;

export function usePinPosition(movedPosition: Position | null) {
  const { fix } = useLocation();
  const { center } = useSearchArea();
  const requestLocation = useRequestLocation();
  const [devicePosition, setDevicePosition] = useState(fix?.position);
  if (
    fix &&
    (!devicePosition ||
      calculateDistanceM(devicePosition, fix.position) >= MIN_MOVE_DISTANCE_M)
  )
    setDevicePosition(fix.position);
  const position = movedPosition ?? (fix && devicePosition) ?? center;

  /** Renews an old fix, which can date from before the app was suspended. */
  async function readPosition(): Promise<Position | null> {
    const isFixStale =
      fix !== null && Date.now() - fix.timestampMs > MAX_POSITION_AGE_MS;
    if (movedPosition || !isFixStale) return position;
    return (await requestLocation()).fix?.position ?? null;
  }

  return { position, readPosition };
}
