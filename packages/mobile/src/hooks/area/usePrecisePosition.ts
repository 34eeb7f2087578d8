// Reads the fresh, precise device position that a vote, an answer or an update needs.

import { MAX_POSITION_ACCURACY_M, type Position } from '@hereabouts/shared';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useRequestLocation } from '../../context/LocationContext';

/** `readPosition` shows the cause and resolves with null if the fix is missing, approximate or mocked. */
export function usePrecisePosition(): () => Promise<Position | null> {
  const { openSystemSettings } = useDeviceServices();
  const { askConfirmation, showWarning } = useFeedback();
  const requestLocation = useRequestLocation();

  async function offerSettings(title: string) {
    const isConfirmed = await askConfirmation({
      title,
      message:
        'Only people on the spot can vote, answer and add updates. Your position is checked once and never stored.',
      confirmLabel: 'Open settings',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) await openSystemSettings();
  }

  return async function readPosition() {
    const { fix, failure } = await requestLocation();

    if (failure === 'timeout' || fix?.isSignalWeak)
      showWarning('We couldn’t find your position. Try again.');
    else if (!fix) void offerSettings('Turn on location');
    else if (fix.isMocked)
      showWarning('Your phone is using a mock location. Turn it off first.');
    else if (fix.accuracyM > MAX_POSITION_ACCURACY_M)
      void offerSettings('Turn on precise location');
    else return fix.position;
    return null;
  };
}
