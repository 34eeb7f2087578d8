// The device's position, read only in the foreground and never stored.

import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { createRequiredContext } from '../helpers/createRequiredContext';
import { useIsForeground } from '../hooks/useAppStatus';
import {
  LocationError,
  type LocationFailure,
  type PositionFix,
} from '../services/deviceServices';
import { useDeviceServices } from './DeviceServicesContext';
import { usePreferences } from './PreferencesContext';

export type LocationResult =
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
  // After these failures the permission is granted, so a fix can still arrive.
  const isWatching =
    isActive &&
    (state.fix !== null ||
      state.failure === 'timeout' ||
      state.failure === 'unavailable');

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
        // A lost signal leaves the last fix in use; a lost permission does not.
        if (failure === 'denied' || failure === 'blocked')
          storeResult({ fix: null, failure });
      }
    );
  }, [isWatching, location, storeResult]);

  const requestLocation = useCallback(async () => {
    const result = await settleRead(location.requestPosition());
    setState(({ initialFix }) => ({
      ...result,
      initialFix: result.fix && (initialFix ?? result.fix),
    }));
    updatePreferences({ hasRequestedLocation: true });
    return result;
  }, [location, updatePreferences]);

  return (
    <RequestLocationContext value={requestLocation}>
      <LocationStateContext value={state}>{children}</LocationStateContext>
    </RequestLocationContext>
  );
}
