// Runs the steps of services/endedSessions after each change of the session, and
// whenever the app is online in the foreground again. Mounted once.

import { useEffect, useEffectEvent } from 'react';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import { useIsForeground, useIsOnline } from '../../context/useAppStatus';
import {
  clearDeletedAccounts,
  sendQueuedSignOuts,
} from '../../services/endedSessions';
import { DELETION_MESSAGE } from './useAccountDeletion';

export function useSessionCleanup(): void {
  const { notifications, signOutQueueStorage } = useDeviceServices();
  const { showToast } = useFeedback();
  const userId = useSession().user?.id;
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  const finishDeletions = useEffectEvent(async () => {
    if (!(await clearDeletedAccounts(userId)) || userId) return;
    // Replaces the `unauthenticated` error toast.
    showToast(DELETION_MESSAGE);
    await notifications.clearNotifications();
  });

  useEffect(() => {
    if (!isOnline || !isForeground) return;
    // A rejected step repeats the next time this effect runs.
    void Promise.allSettled([
      sendQueuedSignOuts(signOutQueueStorage),
      finishDeletions(),
    ]);
  }, [isForeground, isOnline, signOutQueueStorage, userId]);
}
