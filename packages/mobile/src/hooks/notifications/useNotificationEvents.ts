// Shows server notifications and nearby safety posts as system notifications,
// and opens the target of a pressed one. Mounted once, for all screens.

import {
  calculateDistanceM,
  getDisplayPosition,
  type NotificationKind,
} from '@hereabouts/shared';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useSearchArea } from '../../context/SearchAreaContext';
import { useSession } from '../../context/SessionContext';
import { createAlertedPosts } from '../../services/storage/alertedPosts';
import type { LocalNotification } from '../../services/deviceServices';
import { QUERY_KEYS } from '../../services/api/queryKeys';
import { useSocketEvent } from '../useLiveUpdates';
import { useNotificationTarget } from './useNotificationTarget';

export function useNotificationEvents(): void {
  const { notifications } = useDeviceServices();
  const { showWarning } = useFeedback();
  const { user } = useSession();
  const queryClient = useQueryClient();
  const { center, radiusKm } = useSearchArea();
  const { isTargetOpen, openTarget } = useNotificationTarget();
  const userId = user?.id ?? null;
  const alertedPosts = useMemo(() => createAlertedPosts(userId), [userId]);

  async function raiseAlert(kind: NotificationKind, alert: LocalNotification) {
    const isRepeat =
      alert.target_type === 'post' &&
      !(await alertedPosts.recordPost(alert.target_id));
    if (isRepeat || isTargetOpen(alert)) return;

    if (await notifications.hasPermission())
      await notifications.showNotification(alert);
    // notify_safety is on from the start, before any permission prompt.
    else if (kind === 'safety_alert')
      showWarning(`${alert.title}: ${alert.body}`);
  }

  useSocketEvent('notification:created', notification => {
    void queryClient.invalidateQueries({
      queryKey: [QUERY_KEYS.notifications],
    });
    void raiseAlert(notification.kind, notification);
  });

  // The server does not know the feed's area, so it cannot send this alert.
  useSocketEvent('post:created', post => {
    const isNearbySafetyPost =
      post.category === 'safety' &&
      center &&
      calculateDistanceM(center, getDisplayPosition(post)) <= radiusKm * 1_000;
    if (isNearbySafetyPost && user?.notify_safety && post.author.id !== user.id)
      void raiseAlert('safety_alert', {
        id: post.id,
        title: 'Safety alert nearby',
        body: post.title,
        target_type: 'post',
        target_id: post.id,
      });
  });

  const handlePress = useEffectEvent(openTarget);
  useEffect(
    () => notifications.subscribeToPresses(target => handlePress(target)),
    [notifications]
  );
}
