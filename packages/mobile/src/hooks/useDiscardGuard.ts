// Asks before a form's screen closes with unsaved changes, and closes it once
// the form is saved.

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useFeedback } from '../context/FeedbackContext';

interface DiscardGuardOptions {
  isDirty: boolean;
  isSaved: boolean;
  /** Tells the user what discarding means. */
  message: string;
}

export function useDiscardGuard({
  isDirty,
  isSaved,
  message,
}: DiscardGuardOptions): void {
  const navigation = useNavigation();
  const { askConfirmation } = useFeedback();

  usePreventRemove(isDirty && !isSaved, ({ data }) => {
    void askConfirmation({
      title: 'Discard your changes?',
      message,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    }).then(isConfirmed => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  // In an effect, so that usePreventRemove is off before the screen closes.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);
}
