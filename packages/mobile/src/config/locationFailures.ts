// Why the position could not be read, in the user's words.

import type { LocationFailure } from '../services/deviceServices';

interface LocationFailureText {
  title: string;
  /** The remedy is in the system settings, so asking again would not help. */
  needsSettings: boolean;
}

export const LOCATION_FAILURES: Record<LocationFailure, LocationFailureText> = {
  denied: { title: 'Location isn’t allowed', needsSettings: false },
  blocked: { title: 'Location is off for Hereabouts', needsSettings: true },
  unavailable: { title: 'Your location isn’t available', needsSettings: true },
  timeout: { title: 'We couldn’t find your position', needsSettings: false },
};
