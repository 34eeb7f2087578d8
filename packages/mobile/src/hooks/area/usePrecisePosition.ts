// Reads the fresh, precise device position that a vote, an answer or an update needs.

import { MAX_POSITION_ACCURACY_M, type Position } from '@hereabouts/shared';
import { useFeedback } from '../../context/FeedbackContext';
import { useRequestLocation } from '../../context/LocationContext';
import { useSettingsPrompt } from '../useSettingsPrompt';

/** `readPosition` shows the cause and resolves with null if the fix is missing, approximate or mocked. */
export function usePrecisePosition(): () => Promise<Position | null> {
  const { showWarning } = useFeedback();
  const requestLocation = useRequestLocation();
  const promptForSettings = useSettingsPrompt(
    'Only people on the spot can vote, answer and add updates. Your position is checked once and never stored.'
  );

  return async function readPosition() {
    const { fix, failure } = await requestLocation();

    if (failure === 'timeout' || fix?.isSignalWeak)
      showWarning('We couldn’t find your position. Try again.');
    else if (!fix) void promptForSettings('Turn on location');
    else if (fix.isMocked)
      showWarning('Your phone is using a mock location. Turn it off first.');
    else if (fix.accuracyM > MAX_POSITION_ACCURACY_M)
      void promptForSettings('Turn on precise location');
    else return fix.position;
    return null;
  };
}
