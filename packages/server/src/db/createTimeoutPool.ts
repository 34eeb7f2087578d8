// A connection pool on which every wait has a timeout, so that neither a lock
// nor a stalled connection can occupy it indefinitely.

import assert from 'node:assert';
import { Socket } from 'node:net';
import type pg from 'pg';
import type { Logger } from 'pino';
import { createPool } from './database';

/**
 * Destroys the connection if a query gets no reply for `timeoutMs`, and sends a
 * query after it has been idle for as long, which covers LISTEN connections.
 * pg's query_timeout would return the stalled connection to the pool, and a
 * proxy answers TCP keep-alive probes itself.
 */
function closeWhenStalled(client: pg.PoolClient, timeoutMs: number): void {
  const socket = client.connection.stream;
  assert(socket instanceof Socket);
  let answeredByteCount = socket.bytesWritten;
  client.on('drain', () => (answeredByteCount = socket.bytesWritten));

  socket.setTimeout(timeoutMs).on('timeout', () => {
    const isAwaitingReply = socket.bytesWritten > answeredByteCount;
    if (isAwaitingReply) {
      socket.destroy(
        new Error(`Connection terminated after ${timeoutMs} ms without a reply`)
      );
    } else {
      // The client's 'error' event reports a failure.
      client.query('select 1').catch(() => undefined);
    }
  });
}

export function createTimeoutPool(
  databaseUrl: string,
  statementTimeoutMs: number,
  logger: Logger
): pg.Pool {
  // PostgreSQL replies within statementTimeoutMs, if only with an error.
  const replyTimeoutMs = statementTimeoutMs * 1.25;

  const pool = createPool(
    databaseUrl,
    error => logger.warn({ err: error }, 'A database connection failed'),
    {
      statement_timeout: statementTimeoutMs,
      // Short, because a write that waits for a lock occupies a connection.
      lock_timeout: statementTimeoutMs / 4,
      // Releases the locks of a connection that stalled inside a transaction.
      idle_in_transaction_session_timeout: statementTimeoutMs * 2,
    }
  );
  return pool.on('connect', client => closeWhenStalled(client, replyTimeoutMs));
}
