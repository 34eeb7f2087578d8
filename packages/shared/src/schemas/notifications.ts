// Notifications and the device token that they are addressed to.

import { z } from 'zod';
import { DAY_MS } from '../limits';
import { idSchema } from './fields';
import type { Position } from './position';

export const NOTIFICATION_RETENTION_MS = 90 * DAY_MS;

export const deviceTokenRequestSchema = z.object({
  /** The installation's UUID. */
  token: idSchema,
  platform: z.enum(['ios', 'android']),
});
export type DeviceTokenRequest = z.infer<typeof deviceTokenRequestSchema>;
export type DevicePlatform = DeviceTokenRequest['platform'];

export type NotificationKind =
  | 'follow'
  | 'pulse_answer'
  | 'safety_alert'
  | 'post_update'
  | 'post_verified'
  | 'post_disputed'
  | 'post_closed'
  | 'still_missing'
  | 'content_hidden';

/** What a tap on the notification opens. */
export const notificationTargetSchema = z.object({
  target_type: z.enum(['post', 'question', 'moderation_queue']),
  target_id: idSchema,
});
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

/** POST /me/notifications/read. An empty request marks all notifications. */
export const markNotificationsReadRequestSchema = notificationTargetSchema
  .partial()
  .default({});
export type MarkNotificationsReadRequest = z.infer<
  typeof markNotificationsReadRequestSchema
>;

export interface UserNotification extends NotificationTarget {
  id: string;
  kind: NotificationKind;
  title: string;
  body: string;
  /** The answer to scroll to in the target's thread. */
  answer_id: string | null;
  /** The town and display position of a followed person's post. */
  post_location: (Position & { town: string }) | null;
  is_read: boolean;
  created_at: string;
}

/** GET /me/notifications */
export interface NotificationsResponse {
  notifications: UserNotification[];
  unread_count: number;
  next_cursor: string | null;
}
