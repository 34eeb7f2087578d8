// The device's position, read only in the foreground and never stored.

import { useCallback, useEffect, useState, type ReactNode } from 'react';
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
  /** Both are null before the first read has ended. */
  fix: PositionFix | null;
  failure: LocationFailure | null;
  /** The first fix since the app last came to the foreground. */
  initialFix: PositionFix | null;
}

// Two contexts, so that a new fix does not re-render every card that can vote.
const [LocationStateContext, useLocation] =
  createRequiredContext<LocationState>('LocationStateContext');
const [RequestLocationContext, useRequestLocation] = createRequiredContext<
  () => Promise<LocationResult>
>('RequestLocationContext');
export { useLocation, useRequestLocation };

/** The permission is granted, so the last fix stays in use and another can arrive. */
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

export function LocationProvider({ children }: { children: ReactNode }) {
  const { location } = useDeviceServices();
  const { preferences, updatePreferences } = usePreferences();
  const [state, setState] = useState<LocationState>({
    fix: null,
    failure: null,
    initialFix: null,
  });
  const isActive = useIsForeground() && preferences.hasRequestedLocation;
  const isWatching =
    isActive && (state.fix !== null || isSignalFailure(state.failure));

  const storeResult = useCallback(
    (result: LocationResult) => setState({ ...result, initialFix: result.fix }),
    []
  );

  useEffect(() => {
    if (isActive) void settleRead(location.getPosition()).then(storeResult);
  }, [isActive, location, storeResult]);

  useEffect(() => {
    if (!isWatching) return undefined;
    return location.watchPosition(
      fix =>
        setState(({ initialFix }) => ({
          fix,
          failure: null,
          initialFix: initialFix ?? fix,
        })),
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
        : {
            ...result,
            initialFix: result.fix && (current.initialFix ?? result.fix),
          }
    );
    updatePreferences({ hasRequestedLocation: true });
    return result;
  }, [location, updatePreferences]);

  return (
    <RequestLocationContext value={requestLocation}>
      <LocationStateContext value={state}>{children}</LocationStateContext>
    </RequestLocationContext>
  );
}
