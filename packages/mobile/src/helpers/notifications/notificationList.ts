// Merges server notifications with the locally stored area alerts.

import {
  calculateDistanceM,
  type NotificationsResponse,
  type NotificationTarget,
  type Position,
  type UserNotification,
} from '@hereabouts/shared';
import {
  compareNewestFirst,
  toAlertNotification,
  type StoredAlert,
} from './areaAlerts';

// The largest search radius.
const MAX_LOCAL_DISTANCE_M = 10_000;

/** Returns true for the kinds that an area alert for the same post would duplicate. */
export function isNewPostNotification({ kind }: UserNotification): boolean {
  return kind === 'follow' || kind === 'safety_alert';
}

/** Appends the post's town to the title, unless the post is near `userPosition`. */
export function addDistantTown(
  notification: UserNotification,
  userPosition: Position | null
): UserNotification {
  const location = notification.post_location;
  if (!location) return notification;

  const isLocal =
    userPosition &&
    calculateDistanceM(userPosition, location) <= MAX_LOCAL_DISTANCE_M;
  return isLocal
    ? notification
    : { ...notification, title: `${notification.title} in ${location.town}` };
}

/** Sorts newest first. Omits alerts older than `pages` while another page exists. */
export function mergeNotifications(
  pages: NotificationsResponse[],
  alerts: StoredAlert[]
) {
  const serverItems = pages.flatMap(page => page.notifications);
  const notifiedPostIds = new Set(
    serverItems.filter(isNewPostNotification).map(item => item.target_id)
  );
  const pageBoundary = pages.at(-1)?.next_cursor && serverItems.at(-1);
  const alertItems = alerts
    .filter(
      alert =>
        !notifiedPostIds.has(alert.id) &&
        (!pageBoundary || compareNewestFirst(alert, pageBoundary) < 0)
    )
    .map(toAlertNotification);

  return {
    notifications: [...serverItems, ...alertItems].sort(compareNewestFirst),
    unreadCount:
      (pages[0]?.unread_count ?? 0) +
      alertItems.filter(item => !item.is_read).length,
  };
}

/** An empty `filter` matches every notification. */
export function matchesTarget(
  notification: NotificationTarget,
  filter: Partial<NotificationTarget>
): boolean {
  const { target_type, target_id } = { ...notification, ...filter };
  return (
    notification.target_type === target_type &&
    notification.target_id === target_id
  );
}

/** Returns false only if `pages` prove that no unread notification matches `filter`. */
export function mayHaveUnread(
  pages: NotificationsResponse[],
  filter: Partial<NotificationTarget>
): boolean {
  const otherUnreadItems = pages
    .flatMap(page => page.notifications)
    .filter(item => !item.is_read && !matchesTarget(item, filter));
  return (pages[0]?.unread_count ?? 0) > otherUnreadItems.length;
}
