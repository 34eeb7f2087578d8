// Pure functions that reconcile stored area alerts and convert them to notifications.

import {
  calculateDistanceM,
  getDisplayPosition,
  NOTIFICATION_RETENTION_MS,
  POST_KIND_DEFINITIONS,
  type AlertPost,
  type AreaQuery,
  type Category,
  type UserNotification,
} from '@hereabouts/shared';

export interface StoredAlert extends Pick<
  AlertPost,
  | 'id'
  | 'author_id'
  | 'category'
  | 'title'
  | 'display_lat'
  | 'display_lng'
  | 'ends_at'
  | 'created_at'
> {
  is_read: boolean;
}

export interface AlertList {
  postIds: string[];
  truncatedCategories: Category[];
  roomIds: string[];
}

interface AreaSnapshot {
  area: AreaQuery;
  list: AlertList;
  /** The posts of `list` that raise an alert for this user. */
  matchingPosts: AlertPost[];
  now: Date;
}

const MAX_STORED_ALERT_COUNT = 200;

export function isInArea(
  post: Pick<AlertPost, 'display_lat' | 'display_lng'>,
  area: AreaQuery
): boolean {
  return (
    calculateDistanceM(area, getDisplayPosition(post)) <= area.radius_km * 1_000
  );
}

export function compareNewestFirst(
  first: { created_at: string },
  second: { created_at: string }
): number {
  return Date.parse(second.created_at) - Date.parse(first.created_at);
}

function toStoredAlert(post: AlertPost, is_read: boolean): StoredAlert {
  return {
    id: post.id,
    author_id: post.author_id,
    category: post.category,
    title: post.title,
    display_lat: post.display_lat,
    display_lng: post.display_lng,
    ends_at: post.ends_at,
    created_at: post.created_at,
    is_read,
  };
}

/** Returns true if `list` omits a live post of its area, whose event was missed. */
function isMissingFromList(
  alert: StoredAlert,
  { area, list, now }: AreaSnapshot
): boolean {
  return (
    !list.truncatedCategories.includes(alert.category) &&
    isInArea(alert, area) &&
    new Date(alert.ends_at) > now &&
    !list.postIds.includes(alert.id)
  );
}

/** Adds the new alerts of `snapshot`, updates edited ones and drops missing ones. */
export function reconcileAlerts(
  alerts: StoredAlert[],
  snapshot: AreaSnapshot
): StoredAlert[] {
  const alertsById = new Map(alerts.map(alert => [alert.id, alert]));
  for (const post of snapshot.matchingPosts) {
    const isRead = alertsById.get(post.id)?.is_read ?? false;
    alertsById.set(post.id, toStoredAlert(post, isRead));
  }

  const minCreationTimeMs = snapshot.now.getTime() - NOTIFICATION_RETENTION_MS;
  return [...alertsById.values()]
    .filter(
      alert =>
        Date.parse(alert.created_at) >= minCreationTimeMs &&
        !isMissingFromList(alert, snapshot)
    )
    .sort(compareNewestFirst)
    .slice(0, MAX_STORED_ALERT_COUNT);
}

export function getAlertTitle({
  category,
}: Pick<AlertPost, 'category'>): string {
  if (category === 'safety') return 'Safety alert nearby';
  // An AlertPost has no `details`, so its `report_type` is unknown.
  if (category === 'lost_pet') return 'Lost or found pet nearby';
  return `New nearby in ${POST_KIND_DEFINITIONS[category].label}`;
}

export function toAlertNotification(alert: StoredAlert): UserNotification {
  return {
    id: alert.id,
    kind: alert.category === 'safety' ? 'safety_alert' : 'follow',
    title: getAlertTitle(alert),
    body: alert.title,
    target_type: 'post',
    target_id: alert.id,
    answer_id: null,
    post_location: null,
    is_read: alert.is_read,
    created_at: alert.created_at,
  };
}
