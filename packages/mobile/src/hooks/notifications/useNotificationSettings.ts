// Hooks that enable notifications: the system permission, the account's `notify_*`
// fields and the device token.

import type { User } from '@hereabouts/shared';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import { useIsForeground, useIsOnline } from '../../context/useAppStatus';
import { updateUser } from '../../services/api/auth';
import { registerDeviceToken } from '../../services/api/notifications';
import { QUERY_KEYS } from '../../services/api/queryKeys';
import {
  readNotificationPermission,
  requestNotificationPermission,
  type NotificationPermission,
} from '../../services/storage/notificationPermission';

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

export type NotificationSwitchName = Extract<keyof User, `notify_${string}`>;

/** `isOn` is the pending value during the request, so an error needs no rollback. */
export function useNotificationSwitch(name: NotificationSwitchName) {
  const queryClient = useQueryClient();
  const { showError } = useFeedback();
  const { user, setUser } = useSession();

  const mutation = useMutation({
    // Serializes the mutations, because each response contains every `notify_*` field.
    scope: { id: 'notification-switch' },
    mutationFn: (isOn: boolean) => updateUser({ [name]: isOn }),
    async onSuccess(changedUser) {
      // A GET /me in flight may return the previous value.
      await queryClient.cancelQueries({ queryKey: [QUERY_KEYS.user] });
      setUser(changedUser);
    },
    onError: showError,
  });

  return {
    isOn: mutation.isPending ? mutation.variables : Boolean(user?.[name]),
    setIsOn: mutation.mutate,
  };
}

export function useDeviceRegistration(): void {
  const { platform } = useDeviceServices();
  const { token } = useSession();
  const isOnline = useIsOnline();

  useEffect(() => {
    // A failed request repeats on the next app start or reconnection.
    if (token && isOnline) registerDeviceToken(platform).catch(() => null);
  }, [isOnline, platform, token]);
}
