import { randomUUID } from 'node:crypto';
import { calculateTrustState } from '@hereabouts/shared';
import { describe, expect, it } from 'vitest';
import {
  createDeployment,
  createPost,
  POSITION,
  sendPost,
  sendVote,
} from '../support/deployment';
import { connectSocket } from '../support/testSocket';

async function startTwoServers() {
  const { database, startServer } = await createDeployment();
  const servers = await Promise.all([startServer(), startServer()]);
  return { database, servers };
}

describe('two servers on one database', () => {
  it('relays a vote to a listener on the other server', async () => {
    const { database, servers } = await startTwoServers();
    const post = await createPost(servers[0], await database.createUser());
    const listener = await connectSocket(servers[1].url, {
      roomIds: [post.room_id],
    });

    await sendVote(servers[0], await database.createUser(), post);

    expect(await listener.waitForEvent('post:state')).toMatchObject({
      post_id: post.id,
      confirm_count: 1,
    });
  });

  it('relays an answer to a listener on the other server', async () => {
    const { database, servers } = await startTwoServers();
    const { body: question } = await servers[0]
      .requestAs(await database.createUser())
      .post('/questions')
      .send({
        id: randomUUID(),
        text: 'Open?',
        lifetime_hours: 1,
        ...POSITION,
      });
    const listener = await connectSocket(servers[1].url, {
      roomIds: [question.room_id],
    });
    const { socket } = await connectSocket(servers[0].url, {
      user: await database.createUser(),
    });

    await socket.emitWithAck('answer:new', {
      id: randomUUID(),
      question_id: question.id,
      text: 'Until two',
      ...POSITION,
    });

    expect(await listener.waitForEvent('answer:created')).toMatchObject({
      text: 'Until two',
    });
  });

  it('disconnects a socket on the other server at sign-out', async () => {
    const { database, servers } = await startTwoServers();
    const user = await database.createUser();
    const { socket } = await connectSocket(servers[1].url, { user });

    await servers[0].requestAs(user).delete('/auth/sessions/current');

    await expect.poll(() => socket.connected).toBe(false);
  });

  it('shares the limit of 30 posts an hour', async () => {
    const { database, servers } = await startTwoServers();
    const author = await database.createUser();

    const responses = await Promise.all(
      Array.from({ length: 40 }, (_, index) =>
        sendPost(servers[index % 2], author)
      )
    );

    expect(responses.filter(({ status }) => status === 429)).toHaveLength(10);
    expect(await database.countRows('posts')).toBe(30);
  });

  it('keeps counts exact while 200 users vote and the author edits', async () => {
    const { database, servers } = await startTwoServers();
    const [author, ...voters] = await Promise.all(
      Array.from({ length: 201 }, database.createUser)
    );
    const post = await createPost(servers[0], author);
    const path = `/posts/${post.id}`;

    await Promise.all(
      voters.map(async (voter, index) => {
        const [first, second] = index % 2 ? servers : servers.toReversed();
        const kinds =
          index % 4 ? ['dispute', 'confirm'] : ['confirm', 'dispute'];
        await sendVote(first, voter, post, kinds[0]).expect(200);
        if (index % 25 === 0) {
          const title = `Edit ${index}`;
          await first.requestAs(author).patch(path).send({ title }).expect(200);
        }
        await sendVote(second, voter, post, kinds[1]).expect(200);
      })
    );

    const counts = {
      confirm_count: await database.countRows(`votes where kind = 'confirm'`),
      dispute_count: await database.countRows(`votes where kind = 'dispute'`),
    };
    expect(counts.confirm_count + counts.dispute_count).toBeGreaterThan(0);
    expect((await servers[1].requestAs().get(path)).body).toMatchObject({
      ...counts,
      trust_score: counts.confirm_count - 1.5 * counts.dispute_count,
      state: calculateTrustState(counts),
    });
  });
});
