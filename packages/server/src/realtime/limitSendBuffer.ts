// Closes a WebSocket connection whose client does not read what it is sent.
// Engine.IO queues packets without a limit while a TCP write is pending.

import type { Logger } from 'pino';
import type { Socket } from 'socket.io';

const MAX_QUEUED_LENGTH = 256 * 1_024;

export function limitSendBuffer(
  connection: Socket['conn'],
  logger: Logger
): void {
  const tcpSocket = connection.request.socket;
  let queuedLength = 0;

  connection.on('drain', () => (queuedLength = 0));
  connection.on('packetCreate', ({ data = '' }: { data?: string }) => {
    queuedLength += data.length;
    if (queuedLength <= MAX_QUEUED_LENGTH || tcpSocket.destroyed) return;
    logger.info('Closing a socket that does not read');
    // connection.close() would wait for the queue to drain.
    tcpSocket.destroy();
  });
}
