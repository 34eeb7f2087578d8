// Contexts for the device position. It is read only in the foreground and never
// persisted.

import { calculateDistanceM, type Position } from '@hereabouts/shared';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { createRequiredContext } from './createRequiredContext';
import { useIsForeground } from './useAppStatus';
import {
  LocationError,
  type LocationFailure,
  type PositionFix,
} from '../services/deviceServices';
import { useDeviceServices } from './DeviceServicesContext';
import { usePreferences } from './PreferencesContext';

type LocationResult =
  { fix: PositionFix; failure: null } | { fix: null; failure: LocationFailure };

interface LocationState {
  /** `fix` and `failure` are both null until the first read settles. */
  fix: PositionFix | null;
  failure: LocationFailure | null;
  /**
   * The last position, filtered for GPS jitter. Updates on a return to the
   * foreground and when `fix` is RECENTER_DISTANCE_M away.
   */
  center: Position | null;
  /** True if `center` last followed the user by under MAX_STEP_DISTANCE_M, in the foreground. */
  isMoving: boolean;
}

interface LocationValue extends LocationState {
  /** Moves `center` to the latest fix. */
  updateCenter: (options?: { isMoving: boolean }) => void;
}

export const RECENTER_DISTANCE_M = 250;
const MAX_STEP_DISTANCE_M = 1_000;

// Separate contexts, so that a new fix does not re-render every VoteButtons.
const [LocationStateContext, useLocation] =
  createRequiredContext<LocationValue>('LocationStateContext');
const [RequestLocationContext, useRequestLocation] = createRequiredContext<
  () => Promise<LocationResult>
>('RequestLocationContext');
export { useLocation, useRequestLocation };
const DeviceCenterContext = createContext<Position | null>(null);

/** The device's position to within RECENTER_DISTANCE_M. Null without a fix. */
export function useDeviceCenter(): Position | null {
  return useContext(DeviceCenterContext);
}

/** Returns true for failures that occur with the permission granted. */
function isSignalFailure(failure: LocationFailure | null): boolean {
  return failure === 'timeout' || failure === 'unavailable';
}

async function settleRead(read: Promise<PositionFix>): Promise<LocationResult> {
  try {
    return { fix: await read, failure: null };
  } catch (error) {
    return {
      fix: null,
      failure: error instanceof LocationError ? error.failure : 'unavailable',
    };
  }
}

/** `isArrival` marks the first read after a start or a return to the foreground. */
function applyResult(
  state: LocationState,
  result: LocationResult,
  { isArrival = false } = {}
): LocationState {
  if (!result.fix) return { ...state, ...result };
  const { position } = result.fix;
  const distanceM =
    state.center && !isArrival
      ? calculateDistanceM(state.center, position)
      : Infinity;
  return distanceM < RECENTER_DISTANCE_M
    ? { ...state, ...result }
    : {
        ...result,
        center: position,
        isMoving: distanceM < MAX_STEP_DISTANCE_M,
      };
}

export function LocationProvider({ children }: { children: ReactNode }) {
  const { location } = useDeviceServices();
  const { preferences, updatePreferences } = usePreferences();
  const [state, setState] = useState<LocationState>({
    fix: null,
    failure: null,
    center: null,
    isMoving: false,
  });
  const isActive = useIsForeground() && preferences.hasRequestedLocation;
  const isWatching =
    isActive && (state.fix !== null || isSignalFailure(state.failure));

  const storeResult = useCallback(
    (result: LocationResult) =>
      setState(current => applyResult(current, result, { isArrival: true })),
    []
  );

  useEffect(() => {
    if (isActive) void settleRead(location.getPosition()).then(storeResult);
  }, [isActive, location, storeResult]);

  useEffect(() => {
    if (!isWatching) return undefined;
    return location.watchPosition(
      fix => setState(current => applyResult(current, { fix, failure: null })),
      ({ failure }) => {
        if (!isSignalFailure(failure)) storeResult({ fix: null, failure });
      }
    );
  }, [isWatching, location, storeResult]);

  const requestLocation = useCallback(async () => {
    const result = await settleRead(location.requestPosition());
    setState(current =>
      current.fix && isSignalFailure(result.failure)
        ? current
        : applyResult(current, result)
    );
    updatePreferences({ hasRequestedLocation: true });
    return result;
  }, [location, updatePreferences]);

  const updateCenter = useCallback(
    ({ isMoving } = { isMoving: false }) =>
      setState(current => ({
        ...current,
        isMoving,
        center: current.fix?.position ?? current.center,
      })),
    []
  );
  const value = useMemo(
    () => ({ ...state, updateCenter }),
    [state, updateCenter]
  );

  return (
    <RequestLocationContext value={requestLocation}>
      <LocationStateContext value={value}>
        <DeviceCenterContext value={state.fix && state.center}>
          {children}
        </DeviceCenterContext>
      </LocationStateContext>
    </RequestLocationContext>
  );
}
