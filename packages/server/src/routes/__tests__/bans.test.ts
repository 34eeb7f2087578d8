import { DAY_MS } from '@hereabouts/shared';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import {
  createAnswer,
  createPost,
  createQuestion,
  createReports,
  createUser,
  createVotes,
  fetchPost,
  listFeedTitles,
  listQueueItems,
  moderateContent,
  sendModerationAction,
  sendPost,
  sendRepeatedly,
  sendReport,
  sendVote,
} from '../../__tests__/support/factories';
import {
  advanceClock,
  baseUrl,
  dependencies,
  selectRows,
} from '../../__tests__/support/testServer';
import { connectSocket } from '../../__tests__/support/testSocket';
import { createUpdate } from '../../__tests__/support/updateFactories';

let user;

beforeEach(async () => {
  user = await createUser();
});

const banUser = () => moderateContent('ban', 'account', user);
const reinstateUser = () => moderateContent('reinstate', 'account', user);

/** Hides `content` with reports from `user` and 2 new users. */
async function hideWithReports(type, content) {
  await sendReport(user, type, content).expect(204);
  await createReports(type, content, 2);
}

/** Creates a post with confirmations from `user` and 2 new users. */
async function createVerifiedPost() {
  const post = await createPost();
  await sendVote(user, post).expect(200);
  await createVotes(post, 'confirm', 2);
  return post;
}

/** Resolves when the ban waits for the row lock of `post`. The test's end releases it. */
async function startStalledBan(post) {
  const { pool } = dependencies;
  const client = await pool.connect();
  await client.query('begin');
  await client.query('select from posts where id = $1 for update', [post.id]);
  const ban = banUser();
  onTestFinished(async () => {
    client.release(true);
    await ban;
  });
  await expect
    .poll(() =>
      pool.query(
        'select from pg_stat_activity where $1 = any(pg_blocking_pids(pid))',
        [client.processID]
      )
    )
    .toMatchObject({ rowCount: 1 });
}

describe('ban', () => {
  it('does not block a vote on a new post while it recounts an older one', async () => {
    const oldPost = await createPost({
      id: 'ffffffff-0000-4000-8000-000000000000',
    });
    await sendVote(user, oldPost);
    advanceClock(DAY_MS);
    const newPost = await createPost({
      id: '00000000-0000-4000-8000-000000000000',
    });
    await sendVote(user, newPost);
    await startStalledBan(oldPost);

    const response = await sendVote(await createUser(), newPost);

    expect(response.status).toBe(200);
  });

  it('removes all 12 identical posts of a spammer from the feed and the queue', async () => {
    for (let index = 0; index < 12; index++) await createPost({ author: user });

    await banUser();

    expect(await listFeedTitles()).toEqual([]);
    expect(await listQueueItems()).toEqual([]);
  });

  it('still refuses a post after 100 days', async () => {
    await banUser();
    advanceClock(100 * DAY_MS);

    expect((await sendPost(user)).body.error.code).toBe('account_banned');
  });

  it('publishes user:updated to the banned user', async () => {
    const listener = await connectSocket(baseUrl, { user });

    await banUser();

    expect(await listener.waitForEvent('user:updated')).toMatchObject({
      is_banned: true,
    });
  });

  it('publishes post:state without the vote of the account', async () => {
    const post = await createVerifiedPost();
    const listener = await connectSocket(baseUrl, { roomIds: [post.room_id] });

    await banUser();

    expect(await listener.waitForEvent('post:state')).toMatchObject({
      state: 'unverified',
      confirm_count: 2,
    });
  });

  it('excludes the updates of the account from update_count', async () => {
    const post = await createPost();
    await createUpdate(post, { writer: user });

    await banUser();

    expect((await fetchPost(null, post)).body.update_count).toBe(0);
  });

  it.each([
    ['post', () => createPost()],
    ['question', () => createQuestion()],
    ['answer', async () => createAnswer(await createQuestion())],
    ['update', async () => createUpdate(await createPost())],
  ])(
    'clears hidden_by of a %s if the account filed 1 of its 3 reports',
    async (type, createContent) => {
      await hideWithReports(type, await createContent());

      await banUser();

      expect(await listQueueItems()).toMatchObject([
        { hidden_by: null, reasons: [{ report_count: 2 }] },
      ]);
    }
  );

  it('publishes post:created for a verified safety alert if the account filed 1 of its 3 reports', async () => {
    const post = await createPost({ category: 'safety' });
    await createVotes(post, 'confirm', 50);
    await hideWithReports('post', post);
    const listener = await connectSocket(baseUrl, { roomIds: [post.room_id] });

    await banUser();

    expect(await listener.waitForEvent('post:created')).toMatchObject({
      id: post.id,
      state: 'verified',
      confirm_count: 50,
    });
  });

  it('does not restore a post that a moderator hid', async () => {
    const post = await createPost();
    await hideWithReports('post', post);
    await moderateContent('hide', 'post', post);

    await banUser();

    expect((await fetchPost(null, post)).status).toBe(404);
  });

  it('removes an item that only the account reported from the queue', async () => {
    await sendReport(user, 'post', await createPost());

    await banUser();

    expect(await listQueueItems()).toEqual([]);
  });

  it('is recorded once when the request is repeated', async () => {
    const moderator = await createUser({ role: 'moderator' });

    await sendRepeatedly(() =>
      sendModerationAction(moderator, 'ban', 'account', user).expect(204)
    );

    expect(await selectRows('moderation_actions')).toMatchObject([
      {
        action: 'ban',
        target_type: 'account',
        author_id: user.id,
        moderator_id: moderator.id,
      },
    ]);
  });

  it.each([
    ['ban', 'post'],
    ['hide', 'account'],
  ])('rejects action %s with target_type %s', async (action, type) => {
    const moderator = await createUser({ role: 'moderator' });

    const response = await sendModerationAction(moderator, action, type, user);

    expect(response.body.error.code).toBe('validation_failed');
  });
});

describe('reinstate', () => {
  it.each([
    ['a ban', banUser],
    [
      'a suspension',
      async () =>
        moderateContent(
          'suspend_author',
          'post',
          await createPost({ author: user })
        ),
    ],
  ])('allows posting after %s', async (_name, restrictUser) => {
    await restrictUser();

    await reinstateUser();

    expect((await sendPost(user)).status).toBe(201);
  });

  it('publishes post:created with a higher revision than the removal', async () => {
    const post = await createPost({ author: user });
    const listener = await connectSocket(baseUrl, { roomIds: [post.room_id] });
    await banUser();

    await reinstateUser();

    expect(await listener.waitForEvent('post:removed')).toMatchObject({
      revision: 1,
    });
    expect(await listener.waitForEvent('post:created')).toMatchObject({
      revision: 2,
    });
  });

  it('counts the votes of the account again', async () => {
    const post = await createVerifiedPost();
    await banUser();

    await reinstateUser();

    expect((await fetchPost(null, post)).body.state).toBe('verified');
  });

  it('counts the open reports of the account again', async () => {
    const post = await createPost();
    await hideWithReports('post', post);
    await banUser();

    await reinstateUser();

    expect((await fetchPost(null, post)).status).toBe(404);
  });

  it('does not hide a post whose reports were dismissed during the ban', async () => {
    const post = await createPost();
    await hideWithReports('post', post);
    await banUser();
    await moderateContent('dismiss', 'post', post);

    await reinstateUser();

    expect((await fetchPost(null, post)).status).toBe(200);
  });
});
