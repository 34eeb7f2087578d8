// The interface through which services emit to the sockets of all server processes.

import type { ServerEventName, ServerEventPayloads } from '@hereabouts/shared';

export interface Audience {
  roomId: string | string[];
  excludedUserIds?: string[];
}

export interface EventPublisher {
  publish<Name extends ServerEventName>(
    audience: Audience,
    name: Name,
    payload: ServerEventPayloads[Name]
  ): void;
  disconnectRoom(roomId: string): void;
}
