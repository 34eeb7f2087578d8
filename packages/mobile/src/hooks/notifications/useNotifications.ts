// The user's stored notifications and their unread count.

import type { NotificationsResponse } from '@hereabouts/shared';
import { useIsFocused } from '@react-navigation/native';
import {
  useMutation,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useSession } from '../../context/SessionContext';
import {
  fetchNotifications,
  markNotificationsRead,
} from '../../services/api/notifications';
import { QUERY_KEYS } from '../../services/api/queryKeys';
import { usePollingInterval } from '../useLiveUpdates';
import { usePagedQuery } from '../usePagedQuery';

function useNotificationPages() {
  const userId = useSession().user?.id;

  return usePagedQuery({
    queryKey: [QUERY_KEYS.notifications, userId],
    fetchPage: fetchNotifications,
    enabled: userId !== undefined,
    refetchInterval: usePollingInterval(),
  });
}

export function useUnreadCount(): number {
  return useNotificationPages().data?.pages[0]?.unread_count ?? 0;
}

function markPageRead(page: NotificationsResponse): NotificationsResponse {
  return {
    ...page,
    unread_count: 0,
    notifications: page.notifications.map(item => ({ ...item, is_read: true })),
  };
}

function useMarkAllRead() {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: markNotificationsRead,
    onSuccess: () =>
      queryClient.setQueriesData<InfiniteData<NotificationsResponse>>(
        { queryKey: [QUERY_KEYS.notifications] },
        data => data && { ...data, pages: data.pages.map(markPageRead) }
      ),
  }).mutate;
}

/** Marks the listed notifications read. They keep `is_read: false` until unmount. */
export function useNotificationList() {
  const query = useNotificationPages();
  const markAllRead = useMarkAllRead();
  const isFocused = useIsFocused();
  const [newIds, setNewIds] = useState(new Set<string>());

  const notifications = query.data?.pages.flatMap(page => page.notifications);
  const unreadIds = (notifications ?? [])
    .filter(item => !item.is_read)
    .map(item => item.id);
  if (unreadIds.some(id => !newIds.has(id)))
    setNewIds(new Set([...newIds, ...unreadIds]));

  // Waits for a running fetch, which may hold notifications not yet shown.
  const shouldMarkRead =
    isFocused &&
    unreadIds.length > 0 &&
    query.fetchStatus === 'idle' &&
    query.isSuccess;
  useEffect(() => {
    if (shouldMarkRead) markAllRead();
  }, [markAllRead, shouldMarkRead, newIds]);

  return {
    query,
    notifications: notifications?.map(item => ({
      ...item,
      is_read: !newIds.has(item.id),
    })),
  };
}
