// Creates a database for one test, with functions that block and disconnect its
// clients.

import { randomBytes } from 'node:crypto';
import {
  createThrowawayDatabase,
  dropDatabase,
} from '@hereabouts/dev/standIns/databases';
import pg from 'pg';
import { expect, onTestFinished } from 'vitest';
import { createDatabase } from '../../db/database';
import { issueSessionToken } from '../../services/auth/sessions';
import { startTcpProxy } from './loopback';

const SERVER_CONNECTIONS = `
  pg_stat_activity
  where datname = current_database()
    and backend_type = 'client backend'
    and application_name <> 'test'
`;

async function insertUser(database) {
  const handle = `user_${randomBytes(6).toString('hex')}`;
  const now = new Date();
  const { id } = await database
    .insertInto('users')
    .values({ handle, email: `${handle}@example.org`, created_at: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  const clock = { getNow: () => now };
  const token = await issueSessionToken({ clock, database }, id);
  return { id, handle, token };
}

/** Without `templateUrl`, the database is empty. */
export async function createTestDatabase(templateUrl = undefined) {
  const url = await createThrowawayDatabase(templateUrl);
  const { host, port, database: name } = new pg.Client(url);
  const options = { connectionString: url, application_name: 'test' };
  const pool = new pg.Pool({ ...options, max: 2 });
  // pool.end() resolves before its connections close, and the drop ends them.
  pool.on('error', () => undefined);
  onTestFinished(async () => {
    await pool.end();
    await dropDatabase(url);
  });

  const runQuery = async (text, values = []) =>
    (await pool.query(text, values)).rows;
  const countRows = async source =>
    (await runQuery(`select from ${source}`)).length;

  async function holdLocks(statement) {
    const client = new pg.Client(options);
    onTestFinished(() => client.end());
    await client.connect();
    await client.query(`begin; ${statement}`);
    return () => client.query('rollback');
  }

  return {
    url,
    name,
    address: `${host}:${port}/${name}`,
    runQuery,
    countRows,
    createUser: () => insertUser(createDatabase(pool)),

    /** Blocks writes to `table`. Resolves with the function that releases the lock. */
    lockTable: (table, mode = 'share') =>
      holdLocks(`lock table ${table} in ${mode} mode`),

    /** Locks the existing rows of `table`. Resolves with the function that releases them. */
    lockRows: table => holdLocks(`select from ${table} for update`),

    waitForStalledWrite: () =>
      expect
        .poll(() =>
          countRows(`${SERVER_CONNECTIONS} and wait_event_type = 'Lock'`)
        )
        .toBeGreaterThan(0),

    terminateConnections: () =>
      runQuery(`select pg_terminate_backend(pid) from ${SERVER_CONNECTIONS}`),

    /** Makes a new non-superuser role the owner, and resolves with its database URL. */
    async createOwnerRole() {
      await runQuery(`
        create role ${name} login password '${name}';
        alter database ${name} owner to ${name}
      `);
      onTestFinished(() =>
        runQuery(`reassign owned by ${name} to current_user; drop role ${name}`)
      );
      return Object.assign(new URL(url), { username: name, password: name })
        .href;
    },

    async startProxy() {
      const proxy = await startTcpProxy(host, port);
      const proxyUrl = new URL(url);
      proxyUrl.host = `127.0.0.1:${proxy.port}`;
      return { ...proxy, url: proxyUrl.href };
    },
  };
}
