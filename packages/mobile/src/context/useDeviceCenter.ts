// The device's position without GPS jitter: it moves on a return to the
// foreground, after 250 m, or when asked to.

import { calculateDistanceM, type Position } from '@hereabouts/shared';
import { useCallback, useState } from 'react';
import { useLocation } from './LocationContext';
import type { PositionFix } from '../services/deviceServices';

const RECENTER_DISTANCE_M = 250;

export function useDeviceCenter() {
  const { fix, initialFix } = useLocation();
  const [center, setCenter] = useState<Position | null>(null);
  const [centeredInitialFix, setCenteredInitialFix] =
    useState<PositionFix | null>(null);

  if (
    fix &&
    (!center ||
      centeredInitialFix !== initialFix ||
      calculateDistanceM(center, fix.position) >= RECENTER_DISTANCE_M)
  ) {
    setCenter(fix.position);
    setCenteredInitialFix(initialFix);
  }

  const updateCenter = useCallback(() => setCenteredInitialFix(null), []);

  return { center, hasFix: fix !== null, updateCenter };
}
