// The type, defaults and storage of the per-device preferences.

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
  /** Used instead of the account's `notify_safety` while signed out. */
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
