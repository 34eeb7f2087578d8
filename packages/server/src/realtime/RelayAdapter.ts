// The Socket.IO adapter, which relays events between server processes through
// PostgreSQL's LISTEN and NOTIFY. @socket.io/postgres-adapter 0.5 is not used,
// because it leaks each lost LISTEN connection, can reconnect twice, and does
// not report a reconnection.

import { on } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { Namespace } from 'socket.io';
import {
  ClusterAdapterWithHeartbeat,
  type ClusterMessage,
  type ClusterResponse,
} from 'socket.io-adapter';

const CHANNEL = 'socket_events';
const RECONNECTION_DELAY_MS = 1_000;

// A NOTIFY payload must be under 8,000 bytes, and a code point has up to 4.
const CHUNK_PATTERN = /.{1,1990}/gsu;
const LAST_CHUNK_PREFIX = '0 ';

/** Prefixes each chunk of the JSON with the number of chunks that follow it. */
function encodePayloads(message: ClusterMessage | ClusterResponse): string[] {
  const chunks = JSON.stringify(message).match(CHUNK_PATTERN) ?? [];
  return chunks.map((chunk, index) => `${chunks.length - index - 1} ${chunk}`);
}

/** PostgreSQL delivers the payloads of one statement together and in order. */
async function* decodeMessages(
  events: AsyncIterable<pg.Notification[]>
): AsyncGenerator<ClusterMessage> {
  let json = '';
  for await (const [notification] of events) {
    const payload = notification?.payload ?? '';
    json += payload.slice(payload.indexOf(' ') + 1);
    if (payload.startsWith(LAST_CHUNK_PREFIX)) {
      yield JSON.parse(json) as ClusterMessage;
      json = '';
    }
  }
}

export class RelayAdapter extends ClusterAdapterWithHeartbeat {
  private readonly closeController = new AbortController();

  /** Calls `onListening` each time the LISTEN connection is established. */
  constructor(
    namespace: Namespace,
    private readonly pool: pg.Pool,
    private readonly logger: Logger,
    private readonly onListening: () => void
  ) {
    super(namespace, {});
    void this.listenUntilClosed();
  }

  override close(): void {
    super.close();
    this.closeController.abort();
  }

  protected async doPublish(message: ClusterMessage): Promise<string> {
    await this.sendMessage(message);
    // The offset, which only connection state recovery uses.
    return '';
  }

  protected doPublishResponse(
    _requesterId: string,
    response: ClusterResponse
  ): Promise<void> {
    return this.sendMessage(response);
  }

  private async sendMessage(
    message: ClusterMessage | ClusterResponse
  ): Promise<void> {
    try {
      await this.pool.query('select pg_notify($1, unnest($2::text[]))', [
        CHANNEL,
        encodePayloads(message),
      ]);
    } catch (error) {
      this.logger.error({ err: error }, 'Relaying a socket event failed');
    }
  }

  private async listenUntilClosed(): Promise<void> {
    const { signal } = this.closeController;
    while (!signal.aborted) {
      await this.receiveMessages(signal).catch(async (error: unknown) => {
        if (signal.aborted) return;
        this.logger.error({ err: error }, 'The event relay is disconnected');
        await setTimeout(RECONNECTION_DELAY_MS);
      });
    }
  }

  /** Rejects when the connection fails or `signal` aborts. */
  private async receiveMessages(signal: AbortSignal): Promise<void> {
    const client = await this.pool.connect();
    try {
      const messages = decodeMessages(on(client, 'notification', { signal }));
      await client.query(`listen ${CHANNEL}`);
      this.onListening();
      this.logger.info('The event relay is listening');
      for await (const message of messages) this.onMessage(message);
    } finally {
      client.release(true);
    }
  }
}
