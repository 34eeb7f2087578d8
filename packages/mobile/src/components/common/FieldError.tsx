// Renders a field's validation error and announces it to screen readers.

import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText } from './AppText';

export function FieldError({ message }: { message: string | undefined }) {
  // VoiceOver announces neither role="alert" nor a live region.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <AppText role="alert" variant="meta" color="disputed">
      {message}
    </AppText>
  );
}
