// Runs the commands of the Backups section of docs/operations.md.

import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { describe, expect, it } from 'vitest';
import { migrateDatabase } from '../../db/migrate';
import {
  createDeployment,
  createPost,
  createTemporaryDirectory,
  sendPhoto,
  sendVote,
} from '../support/deployment';
import { createTestDatabase } from '../support/testDatabase';

const MANUAL = await readFile(
  new URL('../../../../../docs/operations.md', import.meta.url),
  'utf8'
);
const [BACKUP_SCRIPT, RESTORE_SCRIPT] = MANUAL.split('## Backups')[1].match(
  /(?<=```sh\n).*?(?=```)/gs
);

/** Creates a database owned by a non-superuser role, and a photo directory. */
async function createInstallation() {
  const database = await createTestDatabase();
  await database.runQuery('create extension postgis');
  const variables = {
    DATABASE_URL: await database.createOwnerRole(),
    PHOTO_DIRECTORY: await createTemporaryDirectory(),
  };
  return { database, variables };
}

async function startOriginalServer() {
  const { startServer } = await createDeployment();
  const { database, variables } = await createInstallation();
  await migrateDatabase(variables.DATABASE_URL);
  const server = await startServer(variables);

  /** Backs up this installation and restores it into `target`. */
  async function copyTo(target) {
    const cwd = await createTemporaryDirectory();
    const runScript = (script, environment) =>
      promisify(execFile)('sh', ['-e', '-c', script], {
        cwd,
        env: { PATH: process.env.PATH, ...environment },
      });
    await runScript(BACKUP_SCRIPT, variables);
    await runScript(RESTORE_SCRIPT, target.variables);
  }

  async function startRestoredServer() {
    const target = await createInstallation();
    await copyTo(target);
    return startServer(target.variables);
  }

  return { database, server, copyTo, startRestoredServer };
}

describe('a restore by the database owner', { timeout: 180_000 }, () => {
  it('accepts a vote on a restored post', async () => {
    const { database, server, startRestoredServer } =
      await startOriginalServer();
    const post = await createPost(server, await database.createUser());
    const voter = await database.createUser();

    const response = await sendVote(await startRestoredServer(), voter, post);

    expect(response.body).toMatchObject({
      title: 'Free coffee',
      confirm_count: 1,
    });
  });

  it('serves the same bytes for a restored photo', async () => {
    const { database, server, startRestoredServer } =
      await startOriginalServer();
    const { url } = (await sendPhoto(server, await database.createUser())).body;
    const original = await server.requestAs().get(url).expect(200);

    const restored = await (await startRestoredServer()).requestAs().get(url);

    expect(restored.body).toEqual(original.body);
  });

  it('fails and creates no table if PostGIS is not enabled', async () => {
    const { copyTo } = await startOriginalServer();
    const target = await createInstallation();
    await target.database.runQuery('drop extension postgis');

    await expect(copyTo(target)).rejects.toThrow('pg_restore: error');

    expect(await target.database.countRows('pg_stat_user_tables')).toBe(0);
  });
});
