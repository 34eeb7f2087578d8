// Socket.IO client options. The library reconnects with exponential backoff.

import type { ManagerOptions, SocketOptions } from 'socket.io-client';

export const SOCKET_OPTIONS: Partial<ManagerOptions & SocketOptions> = {
  transports: ['websocket'],
  autoConnect: false,
  // A cached manager would keep the previous session's handshake header.
  forceNew: true,
  reconnectionDelay: 1_000,
  reconnectionDelayMax: 30_000,
  ackTimeout: 5_000,
};
