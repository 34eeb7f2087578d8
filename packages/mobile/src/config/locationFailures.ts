// The user-facing title of each LocationFailure.

import type { LocationFailure } from '../services/deviceServices';

interface LocationFailureText {
  title: string;
  /** True if only the system settings can resolve the failure. */
  needsSettings: boolean;
}

export const LOCATION_FAILURES: Record<LocationFailure, LocationFailureText> = {
  denied: { title: 'Location isn’t allowed', needsSettings: false },
  blocked: { title: 'Location is off for Hereabouts', needsSettings: true },
  unavailable: { title: 'Your location isn’t available', needsSettings: true },
  timeout: { title: 'We couldn’t find your position', needsSettings: false },
};
