// The settings that belong to the phone and not to an account.

import {
  DEFAULT_RADIUS_KM,
  type Place,
  type RadiusKm,
} from '@hereabouts/shared';
import type { DistanceUnit } from '../../helpers/format/distanceFormat';
import { createStoredValue } from './storedValue';

type ThemePreference = 'system' | 'light' | 'dark';

export interface Preferences {
  theme: ThemePreference;
  distanceUnit: DistanceUnit;
  radiusKm: RadiusKm;
  /** The town chosen in place search. Never a device position. */
  manualPlace: Place | null;
  hasRequestedLocation: boolean;
  hasPassedLocationGate: boolean;
  /** Takes the place of the account's `notify_safety` while signed out. */
  hasSignedOutSafetyAlerts: boolean;
}

export const DEFAULT_PREFERENCES: Preferences = {
  theme: 'system',
  distanceUnit: 'km',
  radiusKm: DEFAULT_RADIUS_KM,
  manualPlace: null,
  hasRequestedLocation: false,
  hasPassedLocationGate: false,
  hasSignedOutSafetyAlerts: true,
};

export const storedPreferences =
  createStoredValue<Partial<Preferences>>('preferences');
