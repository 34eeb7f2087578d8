// A socket server in memory, whose events and acknowledgments a test scripts.

import { EventEmitter } from 'node:events';
import type {
  Acknowledgement,
  ClientEventName,
  RoomRequest,
  ServerEventName,
  ServerEventPayloads,
} from '@hereabouts/shared';

type Responder = (
  request: unknown
) => Acknowledgement<unknown> | Promise<Acknowledgement<unknown>>;

class InMemorySocket extends EventEmitter {
  connected = false;
  active = false;
  readonly roomIds = new Set<string>();

  constructor(
    private readonly server: InMemorySocketServer,
    readonly token: string | null
  ) {
    super();
    this.setMaxListeners(0);
  }

  connect(): void {
    this.active = true;
    if (!this.server.isReachable) {
      this.emit('connect_error', new Error('websocket error'));
    } else if (!this.connected) {
      this.connected = true;
      this.emit('connect');
    }
  }

  disconnect(): void {
    this.active = false;
    this.dropConnection('io client disconnect');
  }

  dropConnection(reason: string): void {
    if (!this.connected) return;
    this.connected = false;
    this.roomIds.clear();
    this.emit('disconnect', reason);
  }

  async emitWithAck(
    name: ClientEventName,
    request: unknown
  ): Promise<Acknowledgement<unknown>> {
    if (!this.connected) throw new Error('operation has timed out');
    this.server.receivedEvents.push({ name, request });

    if (name === 'room:join' || name === 'room:leave') {
      this.roomIds[name === 'room:join' ? 'add' : 'delete'](
        (request as RoomRequest).room_id
      );
      return { data: request };
    }
    const respond = this.server.responders.get(name);
    if (!respond) throw new Error(`No responder is scripted for ${name}`);
    return respond(request);
  }
}

export class InMemorySocketServer {
  isReachable = true;
  readonly receivedEvents: { name: ClientEventName; request: unknown }[] = [];
  readonly responders = new Map<ClientEventName, Responder>();
  private readonly sockets: InMemorySocket[] = [];

  createSocket = (token: string | null): InMemorySocket => {
    const socket = new InMemorySocket(this, token);
    this.sockets.push(socket);
    return socket;
  };

  listConnectedSockets(): InMemorySocket[] {
    return this.sockets.filter(socket => socket.connected);
  }

  /** A null `roomId` publishes to every authenticated socket. */
  publish<Name extends ServerEventName>(
    roomId: string | null,
    name: Name,
    payload: ServerEventPayloads[Name]
  ): void {
    for (const socket of this.listConnectedSockets()) {
      if (roomId === null ? socket.token : socket.roomIds.has(roomId))
        socket.emit(name, payload);
    }
  }

  stop(): void {
    this.isReachable = false;
    for (const socket of this.sockets) socket.dropConnection('transport close');
  }

  restart(): void {
    this.isReachable = true;
    for (const socket of this.sockets) if (socket.active) socket.connect();
  }
}
