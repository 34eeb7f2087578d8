// Reads the fresh, precise device position that a vote or an answer needs.

import { MAX_POSITION_ACCURACY_M, type Position } from '@hereabouts/shared';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useRequestLocation } from '../../context/LocationContext';

/** The returned function resolves with null after telling the user why. */
export function useOnSitePosition(): () => Promise<Position | null> {
  const { openSystemSettings } = useDeviceServices();
  const { askConfirmation, showWarning } = useFeedback();
  const requestLocation = useRequestLocation();

  async function offerSettings(title: string) {
    const isConfirmed = await askConfirmation({
      title,
      message:
        'Only people on the spot can vote and answer. Your position is checked once and never stored.',
      confirmLabel: 'Open settings',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) await openSystemSettings();
  }

  return async () => {
    const { fix, failure } = await requestLocation();
    if (fix && fix.accuracyM <= MAX_POSITION_ACCURACY_M) return fix.position;

    if (failure === 'timeout')
      showWarning('We couldn’t find your position. Try again.');
    else
      void offerSettings(fix ? 'Turn on precise location' : 'Turn on location');
    return null;
  };
}
