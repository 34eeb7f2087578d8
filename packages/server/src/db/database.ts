// The connection pool and the typed query builder over it.

import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { StartupError } from '../config/StartupError';
import type { Tables } from './tables';

/** The pool or a transaction. A pool query inside a transaction can deadlock. */
export type Database = Kysely<Tables>;

// The job runner and the socket adapter each hold one connection for LISTEN.
const MAX_CONNECTION_COUNT = 12;
const CONNECTION_TIMEOUT_MS = 10_000;
const IDLE_CONNECTION_TIMEOUT_MS = 600_000;

/** Sets no query timeout. The server uses createTimeoutPool. */
export function createPool(
  databaseUrl: string,
  onConnectionError: (error: Error) => void,
  options: pg.PoolConfig = {}
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // A new connection must load PostGIS and plan the prepared statements again.
    idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
    // PostGIS's cost estimates start the JIT compiler for millisecond queries.
    options: '-c jit=off',
    ...options,
  });
  // A lost connection emits 'error', which terminates the process if unhandled.
  pool.on('error', onConnectionError);
  pool.on('connect', client => client.on('error', onConnectionError));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}

/** Host, port and database name, without the credentials. */
export function formatDatabaseAddress(databaseUrl: string): string {
  const { host, port, database } = new pg.Client(databaseUrl);
  return `${host}:${port}/${database ?? ''}`;
}

async function assertReachable(
  database: Database,
  databaseUrl: string
): Promise<void> {
  try {
    await sql`select 1`.execute(database);
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${formatDatabaseAddress(databaseUrl)} (${message || String(code)}): start it or correct DATABASE_URL.`,
      { cause }
    );
  }
}

/** Connects for the duration of `runCommand`, without query timeouts. */
export async function withDatabase<Result>(
  databaseUrl: string,
  runCommand: (database: Database) => Promise<Result>
): Promise<Result> {
  const database = createDatabase(createPool(databaseUrl, console.error));
  try {
    await assertReachable(database, databaseUrl);
    return await runCommand(database);
  } finally {
    await database.destroy();
  }
}
