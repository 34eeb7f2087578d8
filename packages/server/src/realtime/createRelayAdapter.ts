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
  // The adapter calls connect() for its LISTEN connection only.
  async function connect(): Promise<pg.PoolClient> {
    const client = await pool.connect();
    client.once('drain', onListening);
    // The adapter replaces a lost connection but never releases it, so each
    // loss would shrink the pool by one.
    client.once('end', () => client.release(true));
    return client;
  }

  // eslint-disable-next-line @typescript-eslint/no-unsafe-class-instance-assignment -- The adapter uses no other member of Pool.
  const adapterPool = { connect, query: pool.query.bind(pool) } as pg.Pool;

  return createAdapter(adapterPool, {
    errorHandler: error =>
      logger.error({ err: error }, 'Relaying a socket event failed'),
  });
}
