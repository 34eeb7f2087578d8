// The validation message beside a field.

import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText } from './AppText';

export function FieldError({ message }: { message: string | undefined }) {
  // VoiceOver reads out neither an alert role nor a live region.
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
