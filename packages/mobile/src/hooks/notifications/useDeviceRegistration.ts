// Registers this installation for the signed-in user's notifications.

import { useEffect } from 'react';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useSession } from '../../context/SessionContext';
import { registerDeviceToken } from '../../services/api/notifications';
import { useIsOnline } from '../../context/useAppStatus';

export function useDeviceRegistration(): void {
  const { platform } = useDeviceServices();
  const { token } = useSession();
  const isOnline = useIsOnline();

  useEffect(() => {
    // A failed request repeats on the next app start or reconnection.
    if (token && isOnline) registerDeviceToken(platform).catch(() => null);
  }, [isOnline, platform, token]);
}
