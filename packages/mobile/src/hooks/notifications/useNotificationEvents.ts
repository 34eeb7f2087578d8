// Presents server notifications and area alerts, opens the target of a pressed
// one, and marks the open target read. Mounted once, for all screens.

import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import { addDistantTown } from '../../helpers/notifications/notificationList';
import { QUERY_KEYS } from '../../services/api/queryKeys';
import { createNotificationPresenter } from '../../services/notifications/notificationPresenter';
import { useSocketEvent } from '../useLiveUpdates';
import { useAlertCenter, useAreaAlerts } from './useAreaAlerts';
import { useMarkOpenTargetRead } from './useNotifications';
import { useNotificationTarget } from './useNotificationTarget';

export function useNotificationEvents(): void {
  const { notifications } = useDeviceServices();
  const { showWarning } = useFeedback();
  const queryClient = useQueryClient();
  const alertCenter = useAlertCenter();
  const { isTargetOpen, openTarget } = useNotificationTarget();
  const userId = useSession().user?.id ?? null;
  const presenter = useMemo(
    () =>
      createNotificationPresenter({
        userId,
        notifications,
        isTargetOpen,
        showWarning,
      }),
    [isTargetOpen, notifications, showWarning, userId]
  );

  useAreaAlerts(presenter);
  useMarkOpenTargetRead();

  useSocketEvent('notification:created', notification => {
    void queryClient.invalidateQueries({
      queryKey: [QUERY_KEYS.notifications],
    });
    void presenter.presentNotification(
      addDistantTown(notification, alertCenter)
    );
  });

  useEffect(
    () => notifications.subscribeToPresses(openTarget),
    [notifications, openTarget]
  );
}
