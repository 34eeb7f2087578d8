// The PushGateway interface, and its implementation without a push vendor, which
// sends to the user's open sockets.

import { setImmediate } from 'node:timers/promises';
import type { DevicePlatform, UserNotification } from '@hereabouts/shared';
import type { EventPublisher } from '../events/eventPublisher';
import { getUserRoomId } from '../events/rooms';

/** Delivers only: the token and the notification are stored before each call. */
export interface PushGateway {
  registerToken(token: string, platform: DevicePlatform): Promise<void>;
  send(userId: string, payload: UserNotification): Promise<void>;
}

export function createSocketPushGateway(events: EventPublisher): PushGateway {
  const pendingRoomIds = new Map<UserNotification, string[]>();

  return {
    // Sockets are addressed by user, not by token.
    registerToken: () => Promise.resolve(),

    // Each broadcast costs a query, so the calls of one event loop turn that
    // share a `payload` become one broadcast.
    async send(userId, payload) {
      const roomIds = pendingRoomIds.get(payload) ?? [];
      roomIds.push(getUserRoomId(userId));
      if (roomIds.length > 1) return;

      pendingRoomIds.set(payload, roomIds);
      await setImmediate();
      pendingRoomIds.delete(payload);
      events.publish({ roomId: roomIds }, 'notification:created', payload);
    },
  };
}
