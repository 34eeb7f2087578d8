// Notifications and the device token that they are addressed to.

import { z } from 'zod';
import { idSchema } from './fields';

export const deviceTokenRequestSchema = z.object({
  /** The installation's UUID. */
  token: idSchema,
  platform: z.enum(['ios', 'android']),
});
type DeviceTokenRequest = z.infer<typeof deviceTokenRequestSchema>;
export type DevicePlatform = DeviceTokenRequest['platform'];

export type NotificationKind = 'follow' | 'pulse_answer' | 'safety_alert';

/** What a tap on the notification opens. */
export interface NotificationTarget {
  target_type: 'post' | 'question';
  target_id: string;
}

export interface UserNotification extends NotificationTarget {
  id: string;
  kind: NotificationKind;
  title: string;
  body: string;
  is_read: boolean;
  created_at: string;
}

/** GET /me/notifications. POST /me/notifications/read marks all as read. */
export interface NotificationsResponse {
  notifications: UserNotification[];
  unread_count: number;
  next_cursor: string | null;
}
