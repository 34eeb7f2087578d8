// Hooks that list server notifications with area alerts, and mark them read.

import type { NotificationTarget } from '@hereabouts/shared';
import { useNavigationState } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useSession } from '../../context/SessionContext';
import {
  addDistantTown,
  matchesTarget,
  mayHaveUnread,
  mergeNotifications,
} from '../../helpers/notifications/notificationList';
import {
  fetchNotifications,
  markNotificationsRead,
} from '../../services/api/notifications';
import { QUERY_KEYS } from '../../services/api/queryKeys';
import {
  createStoredAlertsOptions,
  updateStoredAlerts,
} from '../../services/storage/storedAlerts';
import { usePollingInterval } from '../useLiveUpdates';
import { usePagedQuery } from '../usePagedQuery';
import { useAlertCenter } from './useAreaAlerts';
import { getOpenTargetId } from './useNotificationTarget';

function useNotifications() {
  const queryClient = useQueryClient();
  const userId = useSession().user?.id ?? null;
  const alertsQuery = useQuery(createStoredAlertsOptions(userId));
  const serverQuery = usePagedQuery({
    queryKey: [QUERY_KEYS.notifications, userId],
    fetchPage: fetchNotifications,
    enabled: userId !== null,
    refetchInterval: usePollingInterval(),
  });
  const { mutate: markServerItemsRead } = useMutation({
    mutationFn: markNotificationsRead,
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: [QUERY_KEYS.notifications] }),
  });
  const pages = serverQuery.data?.pages ?? [];

  /** Without `filter`, marks every notification read. */
  function markRead(filter: Partial<NotificationTarget> = {}): void {
    if (mayHaveUnread(pages, filter)) markServerItemsRead(filter);
    void updateStoredAlerts(queryClient, userId, alerts =>
      alerts.map(alert =>
        matchesTarget({ target_type: 'post', target_id: alert.id }, filter)
          ? { ...alert, is_read: true }
          : alert
      )
    );
  }

  return {
    ...mergeNotifications(pages, alertsQuery.data ?? []),
    query: userId === null ? alertsQuery : serverQuery,
    paging: serverQuery,
    markRead,
  };
}

export function useUnreadCount(): number {
  return useNotifications().unreadCount;
}

/** Marks the notifications of the open post, thread or queue read, including later ones. */
export function useMarkOpenTargetRead(): void {
  const { notifications, markRead } = useNotifications();
  const targetId = useNavigationState(getOpenTargetId);
  const isQueueOpen = useNavigationState(
    ({ routes, index }) => routes[index]?.name === 'ModerationQueue'
  );
  const filter = isQueueOpen
    ? { target_type: 'moderation_queue' as const }
    : targetId && { target_id: targetId };
  const latestUnreadId = notifications.find(
    item => filter && !item.is_read && matchesTarget(item, filter)
  )?.id;

  const markTargetRead = useEffectEvent(() => {
    if (filter) markRead(filter);
  });
  useEffect(() => markTargetRead(), [targetId, isQueueOpen, latestUnreadId]);
}

/** Marks all read on unmount, so that later pages still load with `is_read` false. */
export function useNotificationList() {
  const { notifications, query, paging, markRead } = useNotifications();
  const alertCenter = useAlertCenter();

  const markAllRead = useEffectEvent(() => markRead());
  useEffect(() => () => markAllRead(), []);

  const isLoaded = query.data !== undefined || notifications.length > 0;
  return {
    query,
    paging,
    notifications: isLoaded
      ? notifications.map(item => addDistantTown(item, alertCenter))
      : undefined,
  };
}
