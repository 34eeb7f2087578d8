// Returns a function that offers to open the system settings for a missing permission.

import { useDeviceServices } from '../context/DeviceServicesContext';
import { useFeedback } from '../context/FeedbackContext';

export function useSettingsPrompt(message: string) {
  const { openSystemSettings } = useDeviceServices();
  const { askConfirmation } = useFeedback();

  return async function promptForSettings(title: string): Promise<void> {
    const isConfirmed = await askConfirmation({
      title,
      message,
      confirmLabel: 'Open settings',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) await openSystemSettings();
  };
}
