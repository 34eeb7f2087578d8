// A safety post, and the mocks and events for tests of alerts and notifications.

import { AREA_ROOM_ID, createPost } from './factories';
import { convertToPin } from './mapFactories';
import { api, device, socketServer, triggerEvent } from './testApp';

export function createSafetyPost(fields = {}) {
  return createPost({
    category: 'safety',
    title: 'Underpass is flooded',
    body: 'Use Armitage instead',
    ...fields,
  });
}

export function mockAlerts(posts, truncated_categories = []) {
  api.onGet('/alerts').reply(200, {
    posts: posts.map(post => ({
      ...convertToPin(post),
      title: post.title,
      created_at: post.created_at,
    })),
    truncated_categories,
    room_ids: [AREA_ROOM_ID],
  });
}

/** Serves `notifications` in pages of `pageSize`, and marks them read as the server does. */
export function mockNotifications(notifications, pageSize = 30) {
  let items = notifications;
  api.onGet('/me/notifications').reply(({ params }) => {
    const start = Number(params.cursor ?? 0);
    const end = start + pageSize;
    return [
      200,
      {
        notifications: items.slice(start, end),
        unread_count: items.filter(item => !item.is_read).length,
        next_cursor: end < items.length ? String(end) : null,
      },
    ];
  });
  api.onPost('/me/notifications/read').reply(({ data }) => {
    const { target_id } = JSON.parse(data);
    items = items.map(item =>
      !target_id || item.target_id === target_id
        ? { ...item, is_read: true }
        : item
    );
    return [204];
  });
}

export function publishAreaEvent(name, payload) {
  return triggerEvent(() => socketServer.publish(AREA_ROOM_ID, name, payload));
}

export function publishNotification(notification) {
  return triggerEvent(() =>
    socketServer.publish(null, 'notification:created', notification)
  );
}

export function listShownNotifications() {
  return device.notifications.showNotification.mock.calls.map(
    ([notification]) => notification
  );
}

export function listShownTitles() {
  return listShownNotifications().map(({ title }) => title);
}

export function pressNotification(target) {
  return triggerEvent(() =>
    device.notifications.subscribeToPresses.mock.lastCall[0](target)
  );
}
