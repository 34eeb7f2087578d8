// Shows local notifications with notifee and reports presses on them.

import { notificationTargetSchema } from '@hereabouts/shared';
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { z } from 'zod';
import type {
  NotificationService,
  PressTarget,
} from '../services/deviceServices';

const pressedNotificationSchema = z.object({
  id: z.string(),
  data: z.object({
    target_type: notificationTargetSchema.shape.target_type.or(
      z.literal('notification_list')
    ),
    target_id: z.string(),
    answer_id: z.string().optional(),
  }),
});

const listeners = new Set<(target: PressTarget) => void>();
/**
 * Deduplicates a launch press, which can arrive as an event and as the initial
 * notification.
 */
const pressedIds = new Set<string>();
/** A press that arrived before the app subscribed. */
let pendingTarget: PressTarget | null = null;

function flushPendingTarget() {
  const target = pendingTarget;
  if (!target || listeners.size === 0) return;
  pendingTarget = null;
  listeners.forEach(listener => listener(target));
}

function reportPress(notification: Notification | undefined) {
  const pressed = pressedNotificationSchema.safeParse(notification).data;
  if (!pressed || pressedIds.has(pressed.id)) return;
  pressedIds.add(pressed.id);
  pendingTarget = pressed.data;
  flushPendingTarget();
}

function handleEvent({ type, detail }: Event) {
  if (type === EventType.PRESS) reportPress(detail.notification);
}

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** On Android, notifee parses the title and the body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

/** Call it from the entry point: notifee can start the app without any UI. */
export function registerNotificationHandlers(): void {
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => {
    handleEvent(event);
    return Promise.resolve();
  });
}

export const notifications: NotificationService = {
  hasPermission: async () =>
    isAuthorized(await notifee.getNotificationSettings()),

  // Unconditional: a fresh Android 13 install already reports `denied`.
  requestPermission: async () =>
    isAuthorized(await notifee.requestPermission()),

  showNotification: async ({
    id,
    title,
    body,
    target_type,
    target_id,
    answer_id,
    isSilent = false,
  }) => {
    const channelId = await notifee.createChannel({
      id: 'updates',
      name: 'Updates and alerts',
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    pressedIds.delete(id);
    await notifee.displayNotification({
      id,
      title: escapeText(title),
      body: escapeText(body),
      // notifee rejects a null value in `data`.
      data: { target_type, target_id, ...(answer_id && { answer_id }) },
      android: {
        channelId,
        onlyAlertOnce: isSilent,
        smallIcon: 'ic_notification',
        // Without it, a press does not open the app.
        pressAction: { id: 'default' },
      },
      ios: isSilent ? {} : { sound: 'default' },
    });
  },

  clearNotifications: () => notifee.cancelDisplayedNotifications(),

  subscribeToPresses: listener => {
    listeners.add(listener);
    flushPendingTarget();
    void notifee
      .getInitialNotification()
      .then(initial => reportPress(initial?.notification));
    return () => {
      listeners.delete(listener);
    };
  },
};
