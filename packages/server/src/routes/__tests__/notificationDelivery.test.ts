import { beforeEach, describe, expect, it, vi } from 'vitest';
import {
  CITY_CENTER,
  createAnswer,
  createPost,
  createQuestion,
  createUser,
  createUsers,
  fetchPost,
  listNotifications,
  offsetNorth,
  sendBlock,
  sendPersonFollow,
  sendPlaceFollow,
  sendTopicFollow,
} from '../../__tests__/support/factories';
import {
  dependencies,
  selectRows,
  waitForJobs,
} from '../../__tests__/support/testServer';
import {
  notifyAsker,
  notifyFollowers,
} from '../../services/notifications/delivery';

async function listKinds(user) {
  return (await listNotifications(user)).map(notification => notification.kind);
}

const BLOCK_DIRECTIONS = [
  [
    'who blocks the author',
    (recipient, author) => sendBlock(recipient, author),
  ],
  [
    'whom the author blocks',
    (recipient, author) => sendBlock(author, recipient),
  ],
];

describe('a new post', () => {
  it.each([
    [
      'topic',
      follower => sendTopicFollow(follower),
      'New post in a topic you follow',
    ],
    [
      'place',
      follower => sendPlaceFollow(follower),
      'New post in a place you follow',
    ],
    ['author', sendPersonFollow, 'New post from @maple'],
  ])('notifies a follower of its %s', async (_name, sendFollow, title) => {
    const author = await createUser({ handle: 'maple' });
    const follower = await createUser();
    await sendFollow(follower, author);

    const post = await createPost({ author });

    expect(await listNotifications(follower)).toMatchObject([
      {
        kind: 'follow',
        title,
        body: 'Tacos on Damen',
        target_type: 'post',
        target_id: post.id,
      },
    ]);
  });

  it('does not notify a user whose follows do not match', async () => {
    const follower = await createUser();
    await sendTopicFollow(follower, 'deal');
    await sendPersonFollow(follower, await createUser());
    await sendPlaceFollow(follower, {
      position: offsetNorth(CITY_CENTER, 1_001),
      place_radius_m: 1_000,
    });

    await createPost();

    expect(await listKinds(follower)).toEqual([]);
  });

  it('notifies a user once when several follows match', async () => {
    const [author, follower] = await createUsers(2);
    await sendTopicFollow(follower);
    await sendPlaceFollow(follower);
    await sendPersonFollow(follower, author);
    const send = vi.spyOn(dependencies.pushGateway, 'send');

    await createPost({ author });

    await waitForJobs();
    expect(send).toHaveBeenCalledOnce();
  });

  it('obeys notify_follows', async () => {
    const follower = await createUser({ notify_follows: false });
    await sendTopicFollow(follower);

    await createPost();

    expect(await listKinds(follower)).toEqual([]);
  });

  it('does not notify its author', async () => {
    const author = await createUser();
    await sendTopicFollow(author);

    await createPost({ author });

    expect(await listKinds(author)).toEqual([]);
  });

  it.each(BLOCK_DIRECTIONS)(
    'does not notify a follower %s',
    async (_name, createBlock) => {
      const [author, follower] = await createUsers(2);
      await sendTopicFollow(follower);
      await createBlock(follower, author);

      await createPost({ author });

      await waitForJobs();
      expect(await selectRows('notifications')).toEqual([]);
    }
  );
});

describe('a safety post', () => {
  it.each([
    [['place'], true, false, ['safety_alert']],
    [['place'], false, true, []],
    [['topic'], true, true, ['follow']],
    [['topic'], true, false, []],
    [['place', 'topic'], true, true, ['safety_alert']],
    [['place', 'topic'], false, true, ['follow']],
  ])(
    'matched by %j with notify_safety %s and notify_follows %s gives %j',
    async (matches, notify_safety, notify_follows, expectedKinds) => {
      const follower = await createUser({ notify_safety, notify_follows });
      if (matches.includes('place')) await sendPlaceFollow(follower);
      if (matches.includes('topic')) await sendTopicFollow(follower, 'safety');

      await createPost({ category: 'safety' });

      expect(await listKinds(follower)).toEqual(expectedKinds);
    }
  );
});

describe('a new answer', () => {
  it('notifies the asker', async () => {
    const asker = await createUser();
    const question = await createQuestion({ author: asker });

    await createAnswer(question, {
      author: await createUser({ handle: 'maple' }),
    });

    expect(await listNotifications(asker)).toMatchObject([
      {
        kind: 'pulse_answer',
        title: '@maple answered your question',
        body: 'Yes, until two.',
        target_type: 'question',
        target_id: question.id,
      },
    ]);
  });

  it('obeys notify_pulse', async () => {
    const asker = await createUser({ notify_pulse: false });

    await createAnswer(await createQuestion({ author: asker }));

    expect(await listKinds(asker)).toEqual([]);
  });

  it('does not notify an asker who wrote it', async () => {
    const author = await createUser();

    await createAnswer(await createQuestion({ author }), { author });

    expect(await listKinds(author)).toEqual([]);
  });

  it.each(BLOCK_DIRECTIONS)(
    'does not notify an asker %s',
    async (_name, createBlock) => {
      const [author, asker] = await createUsers(2);
      const question = await createQuestion({ author: asker });
      // A blocker cannot answer, so the block falls between answer and delivery.
      const send = vi
        .spyOn(dependencies.pushGateway, 'send')
        .mockResolvedValue();
      const answer = await createAnswer(question, { author });
      await waitForJobs();
      send.mockClear();
      await createBlock(asker, author);

      await notifyAsker(dependencies, answer.id);

      expect(send).not.toHaveBeenCalled();
    }
  );
});

describe('a failing gateway', () => {
  it('does not fail the post', async () => {
    await sendTopicFollow(await createUser());
    const send = vi
      .spyOn(dependencies.pushGateway, 'send')
      .mockRejectedValue(new Error('Gateway failure'));

    const post = await createPost();

    await waitForJobs();
    expect(send).toHaveBeenCalled();
    expect((await fetchPost(null, post)).status).toBe(200);
  });

  describe('for the first of 3 recipients', () => {
    let post;

    beforeEach(async () => {
      post = await createPost();
      await waitForJobs();
      for (const follower of await createUsers(3))
        await sendTopicFollow(follower);
      vi.spyOn(dependencies.pushGateway, 'send').mockRejectedValueOnce(
        new Error('Gateway failure')
      );
    });

    it('fails the job after notifying the other 2', async () => {
      await expect(notifyFollowers(dependencies, post.id)).rejects.toThrow(
        'Gateway failure'
      );

      expect(await selectRows('notifications')).toHaveLength(2);
    });

    it('notifies only that recipient when the job is retried', async () => {
      await expect(notifyFollowers(dependencies, post.id)).rejects.toThrow();
      const publish = vi.spyOn(dependencies.events, 'publish');

      await notifyFollowers(dependencies, post.id);

      expect(publish).toHaveBeenCalledOnce();
      expect(await selectRows('notifications')).toHaveLength(3);
    });
  });
});
