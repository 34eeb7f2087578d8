import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createPost,
  createUser,
  fetchPost,
  sendBlock,
  sendPersonFollow,
  sendVote,
} from '../../__tests__/support/factories';
import {
  baseUrl,
  requestAs,
  selectRows,
} from '../../__tests__/support/testServer';
import { connectSocket } from '../../__tests__/support/testSocket';

let blocker;
let blockedUser;

beforeEach(async () => {
  blocker = await createUser();
  blockedUser = await createUser({ handle: 'maple' });
});

async function listBlockedUsers(user) {
  const response = await requestAs(user).get('/me/blocks').expect(200);
  return response.body.users;
}

describe('blocking a user', () => {
  it('lists them for the blocker only', async () => {
    await sendBlock(blocker, blockedUser);

    expect(await listBlockedUsers(blocker)).toEqual([
      { id: blockedUser.id, handle: 'maple' },
    ]);
    expect(await listBlockedUsers(blockedUser)).toEqual([]);
  });

  it('unfollows them', async () => {
    await sendPersonFollow(blocker, blockedUser).expect(201);

    await sendBlock(blocker, blockedUser);

    expect(await selectRows('follows')).toEqual([]);
  });

  it('does not hide their posts from other users', async () => {
    const post = await createPost({ author: blockedUser });

    await sendBlock(blocker, blockedUser).expect(204);

    expect((await fetchPost(await createUser(), post)).status).toBe(200);
  });

  it("does not hide the blocker's posts from them", async () => {
    const post = await createPost({ author: blocker });

    await sendBlock(blocker, blockedUser).expect(204);

    expect((await fetchPost(blockedUser, post)).status).toBe(200);
  });

  it('still counts their dispute on a post of the blocker', async () => {
    const post = await createPost({ author: blocker });
    await sendBlock(blocker, blockedUser).expect(204);

    const response = await sendVote(blockedUser, post, { kind: 'dispute' });

    expect(response.body.dispute_count).toBe(1);
  });

  it("rejects the caller's own id", async () => {
    const response = await sendBlock(blocker, blocker);

    expect(response.body.error.fields).toEqual({
      userId: 'You can’t block yourself',
    });
  });

  it('rejects an unknown id', async () => {
    const response = await sendBlock(blocker, { id: randomUUID() });

    expect(response.body.error.code).toBe('not_found');
  });
});

describe('unblocking a user', () => {
  it('shows their posts again', async () => {
    const post = await createPost({ author: blockedUser });
    await sendBlock(blocker, blockedUser).expect(204);

    await requestAs(blocker).delete(`/me/blocks/${blockedUser.id}`);

    expect((await fetchPost(blocker, post)).status).toBe(200);
  });
});

describe('blocks:changed', () => {
  it.each(['put', 'delete'])(
    'is sent to the blocker after %s',
    async method => {
      const listener = await connectSocket(baseUrl, { user: blocker });

      await requestAs(blocker)[method](`/me/blocks/${blockedUser.id}`);

      expect(await listener.waitForEvent('blocks:changed')).toEqual({});
    }
  );

  it('is not sent to the blocked user', async () => {
    const blockedListener = await connectSocket(baseUrl, { user: blockedUser });
    const blockerListener = await connectSocket(baseUrl, { user: blocker });

    await sendBlock(blocker, blockedUser);
    await blockerListener.waitForEvent('blocks:changed');

    expect(blockedListener.listPayloads('blocks:changed')).toEqual([]);
  });
});
