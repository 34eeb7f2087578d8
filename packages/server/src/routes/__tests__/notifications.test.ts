import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@hereabouts/shared';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createPost,
  createUser,
  listNotifications,
  sendPostEdit,
  sendTopicFollow,
} from '../../__tests__/support/factories';
import {
  advanceClock,
  baseUrl,
  requestAs,
  selectRows,
  waitForJobs,
} from '../../__tests__/support/testServer';
import { connectSocket } from '../../__tests__/support/testSocket';

let follower;

beforeEach(async () => {
  follower = await createUser();
  await sendTopicFollow(follower);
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
  it('reaches the open socket of its recipient', async () => {
    const listener = await connectSocket(baseUrl, { user: follower });

    await createPost();

    expect([await listener.waitForEvent('notification:created')]).toEqual(
      await listNotifications(follower)
    );
  });

  it('does not reach the socket of another user', async () => {
    const dealFollower = await createUser();
    await sendTopicFollow(dealFollower, 'deal');
    const listener = await connectSocket(baseUrl, { user: dealFollower });

    await createPost({ category: 'food_truck' });
    await waitForJobs();
    const deal = await createPost({ category: 'deal' });

    expect(await listener.waitForEvent('notification:created')).toMatchObject({
      target_id: deal.id,
    });
  });

  it('quotes the current title after an edit', async () => {
    const author = await createUser();
    const post = await createPost({ author, title: 'Call 555 0100' });
    await waitForJobs();

    await sendPostEdit(author, post, { title: 'Tamales' });

    expect(await listNotifications(follower)).toMatchObject([
      { body: 'Tamales' },
    ]);
  });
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

  it('counts as unread what arrived since it was marked read', async () => {
    await createPost();
    await markAllRead(follower);
    await createPost();

    expect(await getUnreadCount(follower)).toBe(1);
  });

  it('is not marked read by another user', async () => {
    await createPost();

    await markAllRead(await createUser());

    expect(await getUnreadCount(follower)).toBe(1);
  });
});

describe('a device token', () => {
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
