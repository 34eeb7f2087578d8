// The rules of area alerts: which posts raise one, how long it is listed, and its text.

import {
  calculateDistanceM,
  getDisplayPosition,
  NOTIFICATION_RETENTION_MS,
  POST_KIND_DEFINITIONS,
  type AlertPost,
  type AlertsResponse,
  type AreaQuery,
  type UserNotification,
} from '@hereabouts/shared';

export interface StoredAlert extends Pick<
  AlertPost,
  | 'id'
  | 'category'
  | 'title'
  | 'display_lat'
  | 'display_lng'
  | 'ends_at'
  | 'created_at'
> {
  author_id: string;
  is_read: boolean;
}

export interface AreaSnapshot {
  area: AreaQuery;
  response: AlertsResponse;
  /** The posts of `response` that raise an alert for this user. */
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
  const { id, category, title, display_lat, display_lng, ends_at, created_at } =
    post;
  return {
    id,
    category,
    title,
    display_lat,
    display_lng,
    ends_at,
    created_at,
    author_id: post.author.id,
    is_read,
  };
}

/** True if the post was deleted, hidden, closed or blocked before its `ends_at`. */
function isWithdrawn(
  alert: StoredAlert,
  { area, response, now }: AreaSnapshot
): boolean {
  return (
    !response.truncated_categories.includes(alert.category) &&
    isInArea(alert, area) &&
    new Date(alert.ends_at) > now &&
    !response.posts.some(post => post.id === alert.id)
  );
}

/** Adds the new alerts of `snapshot`, updates edited ones and drops withdrawn ones. */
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
        !isWithdrawn(alert, snapshot)
    )
    .sort(compareNewestFirst)
    .slice(0, MAX_STORED_ALERT_COUNT);
}

export function getAlertTitle({
  category,
}: Pick<AlertPost, 'category'>): string {
  return category === 'safety'
    ? 'Safety alert nearby'
    : `New nearby in ${POST_KIND_DEFINITIONS[category].label}`;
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
