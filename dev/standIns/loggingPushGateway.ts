// A PushGateway that logs each call and forwards it to `delegate`.

import type { PushGateway } from '@hereabouts/server/services/notifications/pushGateway';

export function createLoggingPushGateway(delegate: PushGateway): PushGateway {
  return {
    registerToken(token, platform) {
      console.log(`Push: registered an ${platform} device`);
      return delegate.registerToken(token, platform);
    },
    send(userId, payload) {
      console.log(`Push: "${payload.title}" to user ${userId}`);
      return delegate.send(userId, payload);
    },
  };
}
