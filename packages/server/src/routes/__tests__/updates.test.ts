import { HOUR_MS, MINUTE_MS } from '@hereabouts/shared';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  CITY_CENTER,
  createPost,
  createReports,
  createUser,
  createUsers,
  createVotes,
  fetchFeed,
  fetchPost,
  listFeedTitles,
  listQueueItems,
  moderateContent,
  offsetNorth,
  sendAccountDeletion,
  sendBlock,
  sendPostClose,
  sendPostDeletion,
} from '../../__tests__/support/factories';
import {
  advanceClock,
  baseUrl,
  selectRows,
} from '../../__tests__/support/testServer';
import { connectSocket } from '../../__tests__/support/testSocket';
import {
  createUpdate,
  fetchUpdates,
  listUpdates,
  sendUpdate,
  sendUpdateDeletion,
} from '../../__tests__/support/updateFactories';

let author;
let writer;
let post;

beforeEach(async () => {
  [author, writer] = await createUsers(2);
  post = await createPost({ author });
});

describe('POST /posts/:id/updates', () => {
  it('returns the update of a writer 1.9 km away, without a position', async () => {
    const response = await sendUpdate(writer, post, {
      position: offsetNorth(CITY_CENTER, 1_900),
    }).expect(201);

    expect(response.body).toEqual({
      id: expect.any(String),
      post_id: post.id,
      type: 'text',
      author: { id: writer.id, handle: writer.handle },
      text: 'Long line',
      created_at: '2026-06-15T17:00:00.000Z',
    });
  });

  it('rejects a writer 2.1 km away', async () => {
    const response = await sendUpdate(writer, post, {
      position: offsetNorth(CITY_CENTER, 2_100),
    }).expect(403);

    expect(response.body.error.code).toBe('update_distance_exceeded');
  });

  it('requires lat and lng from another user', async () => {
    const response = await sendUpdate(writer, post, { position: null });

    expect(Object.keys(response.body.error.fields).sort()).toEqual([
      'lat',
      'lng',
    ]);
  });

  it('accepts the author without a position after the edit window', async () => {
    advanceClock(HOUR_MS);

    const response = await sendUpdate(author, post, { position: null });

    expect(response.status).toBe(201);
  });

  it.each([
    ['a missing', undefined, 'This can’t be empty'],
    ['a blank', '  ', 'This can’t be empty'],
    ['a 281-character', 'a'.repeat(281), 'Use at most 280 characters'],
  ])('rejects %s text', async (_description, text, message) => {
    const response = await sendUpdate(writer, post, { text });

    expect(response.body.error.fields).toEqual({ text: message });
  });

  it.each([
    ['an expired', () => advanceClock(3 * HOUR_MS), 'post_expired'],
    ['a closed', () => sendPostClose(author, post), 'post_expired'],
    ['a hidden', () => moderateContent('hide', 'post', post), 'not_found'],
  ])('rejects an update on %s post', async (_description, changePost, code) => {
    await changePost();

    const response = await sendUpdate(writer, post);

    expect(response.body.error.code).toBe(code);
  });

  it('sets update_count and last_update_at, and no trust field', async () => {
    await createVotes(post, 'confirm', 3);
    await createUpdate(post);
    advanceClock(MINUTE_MS);

    await createUpdate(post, { writer: author });

    expect((await fetchFeed()).body.posts).toMatchObject([
      {
        update_count: 2,
        last_update_at: '2026-06-15T17:01:00.000Z',
        state: 'verified',
        trust_score: 3,
      },
    ]);
  });

  it('does not change the order of the feed', async () => {
    const position = offsetNorth(CITY_CENTER, 500);

    await createUpdate(await createPost({ title: 'Farther', position }));

    expect(await listFeedTitles()).toEqual(['Tacos on Damen', 'Farther']);
  });

  it('counts 5 concurrent updates', async () => {
    const writers = await createUsers(5);

    await Promise.all(writers.map(user => sendUpdate(user, post)));

    expect((await fetchPost(null, post)).body.update_count).toBe(5);
  });

  it('publishes update:created and the new update_count', async () => {
    const listener = await connectSocket(baseUrl, { roomIds: [post.room_id] });

    const update = await createUpdate(post);

    expect(await listener.waitForEvent('update:created')).toEqual(update);
    expect(await listener.waitForEvent('post:state')).toMatchObject({
      update_count: 1,
    });
  });

  it('auto-flags an abusive text', async () => {
    await createUpdate(post, { text: 'Fuck this line' });

    expect(await listQueueItems()).toMatchObject([
      {
        target_type: 'update',
        title: 'Tacos on Damen',
        text: 'Fuck this line',
        reasons: [{ reason: 'abusive_language' }],
      },
    ]);
  });
});

describe('GET /posts/:id/updates', () => {
  it('returns 31 updates newest first, in two pages', async () => {
    for (let number = 1; number <= 31; number++) {
      await createUpdate(post, { writer, text: `Update ${number}` });
      advanceClock(1);
    }

    const firstPage = (await fetchUpdates(null, post)).body;
    const secondPage = (
      await fetchUpdates(null, post, { cursor: firstPage.next_cursor })
    ).body;

    expect(firstPage.updates[0].text).toBe('Update 31');
    expect(secondPage).toMatchObject({
      updates: [{ text: 'Update 1' }],
      next_cursor: null,
    });
  });

  it('returns not_found for a hidden post', async () => {
    await moderateContent('hide', 'post', post);

    expect((await fetchUpdates(writer, post)).status).toBe(404);
  });
});

describe('a viewer who blocks the writer', () => {
  let viewer;

  beforeEach(async () => {
    viewer = await createUser();
    await sendBlock(viewer, writer);
  });

  it('does not list the update', async () => {
    await createUpdate(post, { writer });

    expect(await listUpdates(viewer, post)).toEqual([]);
  });

  it('does not receive its update:created', async () => {
    const listener = await connectSocket(baseUrl, {
      user: viewer,
      roomIds: [post.room_id],
    });

    await createUpdate(post, { writer });
    await createUpdate(post, { text: 'From another user' });

    expect((await listener.waitForEvent('update:created')).text).toBe(
      'From another user'
    );
  });
});

describe.each([
  ['is deleted by its writer', update => sendUpdateDeletion(writer, update)],
  ['has 3 reports', update => createReports('update', update, 3)],
  [
    'is hidden by a moderator',
    update => moderateContent('hide', 'update', update),
  ],
  ['belongs to a deleted account', () => sendAccountDeletion(writer)],
])('an update that %s', (_description, removeUpdate) => {
  it('is neither listed nor counted', async () => {
    await removeUpdate(await createUpdate(post, { writer }));

    expect(await listUpdates(null, post)).toEqual([]);
    expect((await fetchPost(null, post)).body).toMatchObject({
      update_count: 0,
      last_update_at: null,
    });
  });

  it('publishes update:removed', async () => {
    const update = await createUpdate(post, { writer });
    const listener = await connectSocket(baseUrl, { roomIds: [post.room_id] });

    await removeUpdate(update);

    expect(await listener.waitForEvent('update:removed')).toEqual({
      update_id: update.id,
      post_id: post.id,
    });
  });
});

it('counts a restored update again', async () => {
  const update = await createUpdate(post);
  await moderateContent('hide', 'update', update);

  await moderateContent('restore', 'update', update);

  expect((await fetchPost(null, post)).body.update_count).toBe(1);
});

it('deletes the updates of a deleted post', async () => {
  await createUpdate(post);

  await sendPostDeletion(author, post).expect(204);

  expect(await selectRows('updates')).toEqual([]);
});

describe('DELETE /updates/:id', () => {
  it('rejects the author of the post', async () => {
    const response = await sendUpdateDeletion(author, await createUpdate(post));

    expect(response.body.error.code).toBe('forbidden');
  });

  it('succeeds when repeated', async () => {
    const update = await createUpdate(post, { writer });
    await sendUpdateDeletion(writer, update);

    expect((await sendUpdateDeletion(writer, update)).status).toBe(204);
  });
});
