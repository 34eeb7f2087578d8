// The location stand-in: reports the position and permission of the device state.

import {
  LocationError,
  POSITION_TIMEOUT_MS,
  type LocationService,
  type PositionFix,
} from '@hereabouts/mobile/src/services/deviceServices';
import { loadDeviceState, subscribeToDeviceState } from './deviceState';

async function getPosition(): Promise<PositionFix> {
  const { permission, position, accuracyM } = loadDeviceState();
  switch (permission) {
    case 'granted':
      return { position, accuracyM, timestampMs: Date.now(), isMocked: false };
    case 'no_answer':
      await new Promise(resolve =>
        window.setTimeout(resolve, POSITION_TIMEOUT_MS)
      );
      throw new LocationError('timeout');
    default:
      throw new LocationError(permission);
  }
}

export const locationService: LocationService = {
  requestPosition: getPosition,
  getPosition,
  watchPosition: (onFix, onError) =>
    subscribeToDeviceState(({ permission }) => {
      if (permission !== 'no_answer') void getPosition().then(onFix, onError);
    }),
};
