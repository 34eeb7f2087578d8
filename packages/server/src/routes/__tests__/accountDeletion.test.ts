import { beforeEach, describe, expect, it } from 'vitest';
import {
  createPost,
  createUser,
  createVotes,
  fetchPost,
  sendAccountDeletion,
  sendVote,
} from '../../__tests__/support/factories';
import {
  baseUrl,
  dependencies,
  requestAs,
  selectRows,
} from '../../__tests__/support/testServer';
import { connectSocket } from '../../__tests__/support/testSocket';
import { issueSessionToken } from '../../services/auth/sessions';

describe('requesting deletion', () => {
  let user;

  beforeEach(async () => {
    user = await createUser();
  });

  it('rejects a confirmation other than DELETE', async () => {
    await sendAccountDeletion(user, 'yes').expect(400);

    expect((await requestAs(user).get('/me')).status).toBe(200);
  });

  it('ends the sessions on every device', async () => {
    const otherDevice = {
      token: await issueSessionToken(dependencies, user.id),
    };

    await sendAccountDeletion(user).expect(202);

    expect((await requestAs(otherDevice).get('/me')).status).toBe(401);
  });

  it('disconnects the sockets of the user', async () => {
    const { socket } = await connectSocket(baseUrl, { user });

    await sendAccountDeletion(user);

    await expect.poll(() => socket.connected).toBe(false);
  });

  it('recalculates the trust of posts that the user voted on', async () => {
    const post = await createPost();
    await createVotes(post, 'confirm', 2);
    await sendVote(user, post).expect(200);

    await sendAccountDeletion(user);

    expect((await fetchPost(null, post)).body).toMatchObject({
      confirm_count: 2,
      state: 'unverified',
    });
  });

  it('publishes post:state with the recalculated confirm_count', async () => {
    const post = await createPost();
    await sendVote(user, post);
    const listener = await connectSocket(baseUrl, { roomIds: [post.room_id] });

    await sendAccountDeletion(user);

    expect(await listener.waitForEvent('post:state')).toMatchObject({
      post_id: post.id,
      confirm_count: 0,
    });
  });

  it('deletes or rejects every concurrent vote', async () => {
    const posts = await Promise.all(
      Array.from({ length: 6 }, () => createPost())
    );

    await Promise.all([
      sendAccountDeletion(user).expect(202),
      ...posts.map(post => sendVote(user, post)),
    ]);

    expect(await selectRows('votes')).toEqual([]);
    expect(await selectRows('posts')).toMatchObject(
      Array(6).fill({ confirm_count: 0 })
    );
  });
});
