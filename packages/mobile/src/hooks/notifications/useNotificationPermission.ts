// The system's notification permission, and the one-time prompt for it.

import { useEffect, useState } from 'react';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import {
  readNotificationPermission,
  requestNotificationPermission,
  type NotificationPermission,
} from '../../services/storage/notificationPermission';
import { useIsForeground } from '../../context/useAppStatus';

/** Call the returned function after an action that subscribes to notifications. */
export function useRequestNotificationPermission(): () => void {
  const { notifications } = useDeviceServices();
  return () => void requestNotificationPermission(notifications);
}

/** `permission` is null until it has been read. */
export function useNotificationPermission() {
  const { notifications } = useDeviceServices();
  const isForeground = useIsForeground();
  const [permission, setPermission] = useState<NotificationPermission | null>(
    null
  );

  // `isForeground` rereads the permission after a visit to the system settings.
  useEffect(() => {
    if (isForeground)
      void readNotificationPermission(notifications).then(setPermission);
  }, [isForeground, notifications]);

  async function requestPermission() {
    await requestNotificationPermission(notifications);
    setPermission(await readNotificationPermission(notifications));
  }

  return { permission, requestPermission: () => void requestPermission() };
}
