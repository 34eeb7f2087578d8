// The Socket.IO adapter, which relays events between server processes through
// PostgreSQL's LISTEN and NOTIFY.

import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Logger } from 'pino';

/** Calls `onListening` each time the LISTEN connection has been established. */
export function createRelayAdapter(
  pool: pg.Pool,
  logger: Logger,
  onListening: () => void
) {
  let listenClient: pg.PoolClient | undefined;

  function releaseListenClient(): void {
    // The adapter's 'end' listener would start another reconnection.
    listenClient?.removeAllListeners('end').release(true);
    listenClient = undefined;
  }

  // The adapter calls connect() for its LISTEN connection only. It never
  // releases a lost one, and it reconnects twice after a loss during LISTEN.
  // That would drain the pool and deliver every event twice.
  async function connect(): Promise<pg.PoolClient> {
    const client = await pool.connect();
    releaseListenClient();
    listenClient = client;
    return client.once('drain', onListening).once('end', releaseListenClient);
  }

  // eslint-disable-next-line @typescript-eslint/no-unsafe-class-instance-assignment -- The adapter uses no other member of Pool.
  const adapterPool = { connect, query: pool.query.bind(pool) } as pg.Pool;

  return createAdapter(adapterPool, {
    errorHandler: error =>
      logger.error({ err: error }, 'Relaying a socket event failed'),
  });
}
