// The type, defaults and storage of the per-device preferences.

import {
  DEFAULT_RADIUS_KM,
  type Position,
  type RadiusKm,
} from '@hereabouts/shared';
import type { DistanceUnit } from '../../helpers/format/distanceFormat';
import { createStoredValue } from './storedValue';

type ThemePreference = 'system' | 'light' | 'dark';

/** A town, or a point on the map, whose `name` is null. */
export interface ManualPlace extends Position {
  name: string | null;
}

export interface Preferences {
  theme: ThemePreference;
  distanceUnit: DistanceUnit;
  radiusKm: RadiusKm;
  /** Chosen in place search, or on the map and rounded to about 100 m. */
  manualPlace: ManualPlace | null;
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
