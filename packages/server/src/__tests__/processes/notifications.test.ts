import { describe, expect, it } from 'vitest';
import {
  createDeployment,
  createPost,
  followPlace,
} from '../support/deployment';
import { INSERT_FOLLOWERS_QUERY } from '../support/insertFollowers';
import { connectSocket } from '../support/testSocket';

const FOLLOWER_COUNT = 20_000;
const UNFOLLOWED_POSITION = { lat: 0, lng: 0 };

function sendPersonFollow(server, follower, person) {
  return server
    .requestAs(follower)
    .post('/follows')
    .send({ target_type: 'person', person_id: person.id });
}

/** Stalls every worker on a post's 20 delivery jobs until `unlockTable` is called. */
async function createBacklog(database, server) {
  const author = await database.createUser();
  await database.runQuery(INSERT_FOLLOWERS_QUERY, [author.id, FOLLOWER_COUNT]);
  const unlockTable = await database.lockTable('notifications');
  await createPost(server, author, UNFOLLOWED_POSITION);
  await expect
    .poll(() =>
      database.countRows(
        "graphile_worker.jobs where task_identifier = 'deliver_notification'"
      )
    )
    .toBe(20);
  return { unlockTable };
}

function waitForBacklog(database) {
  return expect
    .poll(() => database.countRows("notifications where kind = 'follow'"), {
      interval: 500,
      timeout: 45_000,
    })
    .toBe(FOLLOWER_COUNT);
}

describe('a backlog of 20,000 follower notifications', () => {
  it('is delivered after a safety alert that was posted later', async () => {
    const { database, startServer } = await createDeployment();
    const server = await startServer();
    await followPlace(server, await database.createUser());
    const { unlockTable } = await createBacklog(database, server);

    await createPost(server, await database.createUser(), {
      category: 'safety',
    });
    await unlockTable();

    await waitForBacklog(database);
    expect(
      await database.runQuery(
        'select kind from notifications group by kind order by max(created_at)'
      )
    ).toEqual([{ kind: 'safety_alert' }, { kind: 'follow' }]);
  });

  it('completes after an expire_posts job that was queued later', async () => {
    const { database, startServer } = await createDeployment();
    const server = await startServer();
    const { unlockTable } = await createBacklog(database, server);

    const [job] = await database.runQuery(
      "select id from graphile_worker.add_job('expire_posts')"
    );
    await unlockTable();

    await waitForBacklog(database);
    const [, laterLog] = server.output.stdout.split(
      `Completed task ${job.id} `
    );
    expect(laterLog).toContain('(deliver_notification');
  });
});

describe('a batch of 1,000 notifications', () => {
  it('reaches sockets on both of two servers', async () => {
    const { database, startServer } = await createDeployment();
    const servers = await Promise.all([startServer(), startServer()]);
    const author = await database.createUser();
    const user = await database.createUser();
    await database.runQuery(INSERT_FOLLOWERS_QUERY, [author.id, 999]);
    await sendPersonFollow(servers[0], user, author).expect(201);
    const listeners = await Promise.all(
      servers.map(server => connectSocket(server.url, { user }))
    );

    const post = await createPost(servers[0], author);

    for (const listener of listeners) {
      expect(await listener.waitForEvent('notification:created')).toMatchObject(
        { target_id: post.id }
      );
    }
  });
});

describe('POST /follows', () => {
  it('returns 404 when the person requests deletion during the insert', async () => {
    const { database, startServer } = await createDeployment();
    const server = await startServer();
    const follower = await database.createUser();
    const person = await database.createUser();
    const unlockTable = await database.lockTable('follows');

    const [response] = await Promise.all([
      sendPersonFollow(server, follower, person),
      database
        .waitForStalledWrite()
        .then(() =>
          database.runQuery(
            'update users set deletion_requested_at = now() where id = $1',
            [person.id]
          )
        )
        .then(unlockTable),
    ]);

    expect(response.status).toBe(404);
  });
});
