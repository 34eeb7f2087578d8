// Opens directions in the phone's maps app. These links open in the browser
// when that app is not installed.

import type { Position } from '@hereabouts/shared';
import { Linking, Platform } from 'react-native';

export async function openDirections({ lat, lng }: Position): Promise<void> {
  const destination = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  await Linking.openURL(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${destination}`
      : `https://www.google.com/maps/dir/?api=1&destination=${destination}`
  );
}
