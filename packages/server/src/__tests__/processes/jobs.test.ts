import { MINUTE_MS } from '@hereabouts/shared';
import { describe, expect, it } from 'vitest';
import {
  createDeployment,
  createPost,
  followPlace,
} from '../support/deployment';
import { getPreloadOption, runCommand } from '../support/serverProcess';

// Longer than a minute, in case the server starts after a scheduled run.
const SCHEDULE_POLL_OPTIONS = { timeout: 1.5 * MINUTE_MS };

/** Returns variables that shift a server's clock to `delayMs` before a full minute. */
function createClockVariables(delayMs) {
  return {
    NODE_OPTIONS: getPreloadOption('shiftClock.js'),
    CLOCK_LAG_MS: (Date.now() + delayMs) % MINUTE_MS,
  };
}

function countCompletedJobs(servers, taskName) {
  const log = servers.map(server => server.output.stdout).join('');
  const pattern = new RegExp(`Completed task \\d+ \\(${taskName}`, 'g');
  return [...log.matchAll(pattern)].length;
}

/** Blocks a job on a table lock, and resolves with the function that releases the lock. */
async function startStalledJob(database, server) {
  await followPlace(server, await database.createUser());
  const unlockTable = await database.lockTable('notifications');
  await createPost(server, await database.createUser());
  await database.waitForStalledWrite();
  return unlockTable;
}

function backdateJobLocks(database) {
  return database.runQuery(`
    update graphile_worker._private_jobs
    set locked_at = locked_at - interval '1 minute'
  `);
}

describe('queued jobs', () => {
  it('run once each on two servers', async () => {
    const { database, startServer } = await createDeployment();
    const servers = await Promise.all([startServer(), startServer()]);
    const author = await database.createUser();

    await Promise.all(
      Array.from({ length: 20 }, (_, index) =>
        createPost(servers[index % 2], author)
      )
    );
    await expect.poll(() => database.countRows('graphile_worker.jobs')).toBe(0);
    await Promise.all(servers.map(server => server.sendSignal('SIGTERM')));

    expect(countCompletedJobs(servers, 'notify_followers')).toBe(20);
  });

  it('remain locked by their server when a second server starts', async () => {
    const { database, startServer } = await createDeployment();
    await startStalledJob(database, await startServer());

    await startServer();

    expect(
      await database.runQuery(`
        select attempts, locked_at is not null as is_locked
        from graphile_worker.jobs where task_identifier = 'deliver_notification'
      `)
    ).toEqual([{ attempts: 1, is_locked: true }]);
  });

  it('run again a minute after their server was killed', async () => {
    const { database, startServer } = await createDeployment();
    const server = await startServer();
    const unlockTable = await startStalledJob(database, server);

    await server.sendSignal('SIGKILL');
    await database.terminateConnections();
    await unlockTable();
    await backdateJobLocks(database);
    await startServer();

    await expect.poll(() => database.countRows('graphile_worker.jobs')).toBe(0);
    expect(await database.countRows('notifications')).toBe(1);
  });
});

describe('a server that cannot read the job queue at start', () => {
  it('exits with code 1', async () => {
    const { database, environment } = await createDeployment();
    await database.lockTable('graphile_worker._private_tasks');

    const [result] = await Promise.all([
      runCommand('main.js', environment),
      database.waitForStalledWrite().then(database.terminateConnections),
    ]);

    expect(result.exitCode).toBe(1);
    expect(result.stderr).toContain('Reading the job queue failed');
  });
});

describe('scheduled jobs', { timeout: 3 * MINUTE_MS }, () => {
  it('run once on two servers', async () => {
    const { database, startServer } = await createDeployment();
    const variables = createClockVariables(6_000);
    const servers = await Promise.all([
      startServer(variables),
      startServer(variables),
    ]);
    const countRuns = () => countCompletedJobs(servers, 'expire_posts');

    await expect.poll(countRuns, SCHEDULE_POLL_OPTIONS).toBeGreaterThan(0);
    await expect.poll(() => database.countRows('graphile_worker.jobs')).toBe(0);
    await Promise.all(servers.map(server => server.sendSignal('SIGTERM')));

    expect(countRuns()).toBe(1);
  });

  it('requeue a job that a database outage interrupted', async () => {
    const { database, startServer } = await createDeployment();
    const proxy = await database.startProxy();
    const server = await startServer({
      DATABASE_URL: proxy.url,
      ...createClockVariables(8_000),
    });
    const unlockTable = await startStalledJob(database, server);

    proxy.startOutage();
    await server.waitForLog('A background query failed');
    await database.terminateConnections();
    await unlockTable();
    await backdateJobLocks(database);
    proxy.endOutage();

    await expect
      .poll(
        () => countCompletedJobs([server], 'deliver_notification'),
        SCHEDULE_POLL_OPTIONS
      )
      .toBe(1);
  });
});
