// Shows a confirmation dialog before a dirty form's screen closes, and closes
// the screen when `isSaved` becomes true.

import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { useFeedback } from '../context/FeedbackContext';

interface DiscardGuardOptions {
  isDirty: boolean;
  isSaved: boolean;
  /** The body of the confirmation dialog. */
  message: string;
}

export function useDiscardGuard({
  isDirty,
  isSaved,
  message,
}: DiscardGuardOptions): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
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
  // goBack() pops the top screen, which is another one unless `isFocused`.
  useEffect(() => {
    if (isSaved && isFocused) navigation.goBack();
  }, [isFocused, isSaved, navigation]);
}
