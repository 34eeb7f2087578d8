import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@hereabouts/shared';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import {
  createPost,
  createUser,
  createUsers,
  listNotifications,
  sendPersonFollow,
  sendPlaceFollow,
  sendPostEdit,
} from '../../__tests__/support/factories';
import {
  advanceClock,
  baseUrl,
  dependencies,
  requestAs,
  selectRows,
  waitForJobs,
} from '../../__tests__/support/testServer';
import { connectSocket } from '../../__tests__/support/testSocket';
import { deleteExpiredNotifications } from '../../services/notifications/notifications';

let follower;

beforeEach(async () => {
  follower = await createUser();
  await sendPlaceFollow(follower);
});

async function getUnreadCount(user) {
  await waitForJobs();
  const response = await requestAs(user).get('/me/notifications');
  return response.body.unread_count;
}

async function markAllRead(user) {
  await waitForJobs();
  await requestAs(user).post('/me/notifications/read').expect(204);
}

describe('a notification', () => {
  it('is published to the socket of its recipient', async () => {
    const listener = await connectSocket(baseUrl, { user: follower });

    await createPost();

    expect([await listener.waitForEvent('notification:created')]).toEqual(
      await listNotifications(follower)
    );
  });

  it('is not published to the socket of another user', async () => {
    const [author, otherUser] = await createUsers(2);
    await sendPersonFollow(otherUser, author);
    const listener = await connectSocket(baseUrl, { user: otherUser });

    await createPost();
    await waitForJobs();
    const followedPost = await createPost({ author });

    expect(await listener.waitForEvent('notification:created')).toMatchObject({
      target_id: followedPost.id,
    });
  });

  it('has the edited title of its post as body', async () => {
    const author = await createUser();
    const post = await createPost({ author, title: 'Call 555 0100' });
    await waitForJobs();

    await sendPostEdit(author, post, { title: 'Tamales' });

    expect(await listNotifications(follower)).toMatchObject([
      { body: 'Tamales' },
    ]);
  });

  it('has the changed handle of the author in its title', async () => {
    const author = await createUser({ handle: 'maple' });
    await sendPersonFollow(follower, author);
    await createPost({ author });
    await waitForJobs();

    await dependencies.pool.query(
      "update users set handle = 'birch' where handle = 'maple'"
    );

    expect(await listNotifications(follower)).toMatchObject([
      { title: 'New post from @birch' },
    ]);
  });

  it.each([
    [90 * DAY_MS, 1],
    [90 * DAY_MS + 1, 0],
  ])(
    'aged %i ms has %i rows after deleteExpiredNotifications',
    async (ageMs, expectedRowCount) => {
      await createPost();
      await waitForJobs();
      advanceClock(ageMs);

      await deleteExpiredNotifications(dependencies);

      expect(await selectRows('notifications')).toHaveLength(expectedRowCount);
    }
  );
});

describe('the notification list', () => {
  it('is newest first', async () => {
    await createPost({ title: 'First' });
    await waitForJobs();
    advanceClock(MINUTE_MS);
    await createPost({ title: 'Second' });

    expect(await listNotifications(follower)).toMatchObject([
      { body: 'Second' },
      { body: 'First' },
    ]);
  });

  it('has unread_count 1 for a notification created after markAllRead', async () => {
    await createPost();
    await markAllRead(follower);
    await createPost();

    expect(await getUnreadCount(follower)).toBe(1);
  });

  it('marks only the notifications of target_id as read', async () => {
    await createPost({ title: 'Not opened' });
    await waitForJobs();
    advanceClock(MINUTE_MS);
    const post = await createPost({ title: 'Opened' });
    await waitForJobs();

    await requestAs(follower)
      .post('/me/notifications/read')
      .send({ target_type: 'post', target_id: post.id });

    expect(await listNotifications(follower)).toMatchObject([
      { body: 'Opened', is_read: true },
      { body: 'Not opened', is_read: false },
    ]);
  });

  it('is not marked read by another user', async () => {
    await createPost();

    await markAllRead(await createUser());

    expect(await getUnreadCount(follower)).toBe(1);
  });
});

describe('a device token', () => {
  it('is passed to the gateway with its platform', async () => {
    const token = randomUUID();
    const registerToken = vi.spyOn(dependencies.pushGateway, 'registerToken');

    await requestAs(follower)
      .put('/me/device-token')
      .send({ token, platform: 'ios' });

    expect(registerToken.mock.calls).toEqual([[token, 'ios']]);
  });

  it('is deleted when its user has registered 10 newer ones', async () => {
    const tokens = Array.from({ length: 11 }, () => randomUUID());

    for (const token of tokens) {
      advanceClock(MINUTE_MS);
      await requestAs(follower)
        .put('/me/device-token')
        .send({ token, platform: 'ios' });
    }

    const rows = await selectRows('device_tokens');
    expect(new Set(rows.map(row => row.token))).toEqual(
      new Set(tokens.slice(1))
    );
  });

  it('belongs to the user who registered it last', async () => {
    const device = { token: randomUUID(), platform: 'android' };
    const nextUser = await createUser();
    await requestAs(follower).put('/me/device-token').send(device).expect(204);

    await requestAs(nextUser).put('/me/device-token').send(device);

    expect(await selectRows('device_tokens')).toMatchObject([
      { ...device, user_id: nextUser.id },
    ]);
  });
});
