import { readdir, readFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { createDeployment } from '../support/deployment';
import { reserveClosedPort, startTcpServer } from '../support/loopback';
import { runCommand } from '../support/serverProcess';
import { createTestDatabase } from '../support/testDatabase';

function toFailure(sentence) {
  return { exitCode: 1, stderr: `${sentence}\n` };
}

describe('starting the server', () => {
  it('fails with a list of all missing variables', async () => {
    const result = await runCommand('main.js', {});

    expect(result).toMatchObject(
      toFailure(
        'Invalid environment: DATABASE_URL is missing; SMTP_URL is missing; MAIL_FROM is missing; AUTH_SECRET is missing; PHOTO_DIRECTORY is missing.'
      )
    );
  });

  it('fails with "npm run migrate" if migrations are pending', async () => {
    const { database, environment } = await createDeployment();
    await database.runQuery('drop table kysely_migration');

    const result = await runCommand('main.js', environment);

    expect(result).toMatchObject(
      toFailure(
        `The database at ${database.address} has pending migrations: run "npm run migrate".`
      )
    );
  });

  it('fails with the name of a missing table', async () => {
    const { database, environment } = await createDeployment();
    await database.runQuery('alter table posts rename to other');

    const result = await runCommand('main.js', environment);

    expect(result).toMatchObject(
      toFailure(
        `The database at ${database.address} lacks tables (posts): restore a backup as docs/operations.md describes.`
      )
    );
  });

  it('fails with EADDRINUSE if PORT is in use', async () => {
    const { environment } = await createDeployment();
    const port = await startTcpServer();

    const result = await runCommand('main.js', { ...environment, PORT: port });

    expect(result).toMatchObject(
      toFailure(
        `Cannot listen on 127.0.0.1:${port} (EADDRINUSE): free the port, or change PORT or LISTEN_HOST.`
      )
    );
  });
});

describe('an unreachable database', () => {
  it.each(['main.js', 'scripts/migrate.js'])(
    'makes %s fail with the address but not the password',
    async fileName => {
      const { environment } = await createDeployment();
      const address = `127.0.0.1:${await reserveClosedPort()}`;

      const result = await runCommand(fileName, {
        ...environment,
        DATABASE_URL: `postgres://app:s3cret@${address}/hereabouts`,
      });

      expect(result).toEqual({
        stdout: '',
        ...toFailure(
          `Cannot connect to PostgreSQL at ${address}/hereabouts (connect ECONNREFUSED ${address}): start it or correct DATABASE_URL.`
        ),
      });
    }
  );
});

describe('migrate', () => {
  it('fails with "CREATE EXTENSION postgis" if the role cannot enable PostGIS', async () => {
    const database = await createTestDatabase();
    // A built-in role that may not create extensions.
    await database.runQuery(
      `alter database ${database.name} set role pg_monitor`
    );

    const result = await runCommand('scripts/migrate.js', {
      DATABASE_URL: database.url,
    });

    expect(result).toMatchObject(
      toFailure(
        `PostGIS is not enabled at ${database.address}: install it and run "CREATE EXTENSION postgis" there as a superuser.`
      )
    );
  });
});

describe('set-role', () => {
  const setRole = (database, ...args) =>
    runCommand('scripts/setRole.js', { DATABASE_URL: database.url }, args);

  it('grants an existing session access to GET /moderation/queue', async () => {
    const { database, startServer } = await createDeployment();
    const server = await startServer();
    const user = await database.createUser();

    const result = await setRole(database, `@${user.handle}`, 'moderator');

    expect(result.stdout).toBe(`${user.handle} is now a moderator.\n`);
    await server.requestAs(user).get('/moderation/queue').expect(200);
  });

  it('fails for an unknown handle', async () => {
    const { database } = await createDeployment();

    const result = await setRole(database, 'nobody', 'moderator');

    expect(result).toMatchObject(toFailure('No user has the handle nobody.'));
  });

  it('prints its usage for an unknown role', async () => {
    const result = await runCommand('scripts/setRole.js', {}, ['ann', 'admin']);

    expect(result).toMatchObject(
      toFailure('Usage: npm run set-role -- HANDLE moderator|member')
    );
  });
});

describe('the build', () => {
  async function readBundles() {
    const distUrl = new URL('../../../dist/', import.meta.url);
    const fileNames = await readdir(distUrl, { recursive: true });
    const bundles = fileNames
      .filter(fileName => fileName.endsWith('.js'))
      .map(fileName => readFile(new URL(fileName, distUrl), 'utf8'));
    return (await Promise.all(bundles)).join('\n');
  }

  it('contains no module from dev/ or __tests__', async () => {
    const code = await readBundles();

    // esbuild precedes each module with a comment that contains its path.
    expect(code).toContain('// src/main.ts');
    expect(
      code.match(/\.\.\/dev\/|@hereabouts\/dev|__tests__|"tsx\b/g)
    ).toBeNull();
  });
});
