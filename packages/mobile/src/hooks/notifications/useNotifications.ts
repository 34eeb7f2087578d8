// Hooks that list server notifications with area alerts, and mark them read.

import { useNavigationState } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useSession } from '../../context/SessionContext';
import {
  addDistantTown,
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

  /** Without `targetId`, marks every notification read. */
  function markRead(targetId?: string): void {
    if (mayHaveUnread(pages, targetId))
      markServerItemsRead({ target_id: targetId });
    void updateStoredAlerts(queryClient, userId, alerts =>
      alerts.map(alert =>
        !targetId || alert.id === targetId ? { ...alert, is_read: true } : alert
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

/** Marks the open post's or thread's notifications read, including later ones. */
export function useMarkOpenTargetRead(): void {
  const { notifications, markRead } = useNotifications();
  const targetId = useNavigationState(getOpenTargetId);
  const latestUnreadId = notifications.find(
    item => !item.is_read && item.target_id === targetId
  )?.id;

  const markTargetRead = useEffectEvent(markRead);
  useEffect(() => {
    if (targetId) markTargetRead(targetId);
  }, [targetId, latestUnreadId]);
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
