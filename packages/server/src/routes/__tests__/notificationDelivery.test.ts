import { describe, expect, it, vi } from 'vitest';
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
import { INSERT_FOLLOWERS_QUERY } from '../../__tests__/support/insertFollowers';
import {
  dependencies,
  selectRows,
  waitForJobs,
} from '../../__tests__/support/testServer';
import { notifyAsker } from '../../services/notifications/notifyAsker';
import { notifyFollowers } from '../../services/notifications/notifyFollowers';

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

  it('does not notify a follower of its topic', async () => {
    const follower = await createUser();
    await sendTopicFollow(follower, 'deal');

    await createPost({ category: 'deal' });

    expect(await listKinds(follower)).toEqual([]);
  });

  it('includes post_location in the notification for a follower of its author', async () => {
    const [author, follower] = await createUsers(2);
    await sendPersonFollow(follower, author);

    await createPost({ author, position: { lat: 48.1, lng: 11.5 } });

    expect(await listNotifications(follower)).toMatchObject([
      { post_location: { town: 'Munich', lat: 48.1, lng: 11.5 } },
    ]);
  });

  it('notifies 2,500 followers with 3 broadcasts', async () => {
    const author = await createUser();
    await dependencies.pool.query(INSERT_FOLLOWERS_QUERY, [author.id, 2_500]);
    const publish = vi.spyOn(dependencies.events, 'publish');

    await createPost({ author });

    await waitForJobs();
    expect(await selectRows('notifications')).toHaveLength(2_500);
    expect(
      publish.mock.calls.filter(([, name]) => name === 'notification:created')
    ).toHaveLength(3);
  });

  it('is sent once when its job runs twice', async () => {
    await sendPlaceFollow(await createUser());
    const send = vi.spyOn(dependencies.pushGateway, 'send');
    const post = await createPost();

    await notifyFollowers(dependencies, post.id);

    await waitForJobs();
    expect(send).toHaveBeenCalledOnce();
  });

  it('does not notify a user whose follows do not match', async () => {
    const follower = await createUser();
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
    await sendPlaceFollow(follower);
    await sendPersonFollow(follower, author);
    const send = vi.spyOn(dependencies.pushGateway, 'send');

    await createPost({ author });

    await waitForJobs();
    expect(send).toHaveBeenCalledOnce();
  });

  it('does not notify a follower whose notify_follows is false', async () => {
    const follower = await createUser({ notify_follows: false });
    await sendPlaceFollow(follower);

    await createPost();

    expect(await listKinds(follower)).toEqual([]);
  });

  it('does not notify its author', async () => {
    const author = await createUser();
    await sendPlaceFollow(author);

    await createPost({ author });

    expect(await listKinds(author)).toEqual([]);
  });

  it.each(BLOCK_DIRECTIONS)(
    'does not notify a follower %s',
    async (_name, createBlock) => {
      const [author, follower] = await createUsers(2);
      await sendPlaceFollow(follower);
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
    [['person'], true, true, ['follow']],
    [['person'], true, false, []],
    [['place', 'person'], true, true, ['safety_alert']],
    [['place', 'person'], false, true, ['follow']],
  ])(
    'matched by %j with notify_safety %s and notify_follows %s sends %j',
    async (matches, notify_safety, notify_follows, expectedKinds) => {
      const author = await createUser();
      const follower = await createUser({ notify_safety, notify_follows });
      if (matches.includes('place')) await sendPlaceFollow(follower);
      if (matches.includes('person')) await sendPersonFollow(follower, author);

      await createPost({ author, category: 'safety' });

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

  it('does not notify an asker whose notify_pulse is false', async () => {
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
      // A block rejects the answer, so it is created between the answer and its
      // delivery.
      const answer = await createAnswer(question, { author });
      await waitForJobs();
      await dependencies.database.deleteFrom('notifications').execute();
      await createBlock(asker, author);

      await notifyAsker(dependencies, answer.id);

      expect(await selectRows('notifications')).toEqual([]);
    }
  );
});

describe('a failing gateway', () => {
  it('does not fail the post', async () => {
    await sendPlaceFollow(await createUser());
    const send = vi
      .spyOn(dependencies.pushGateway, 'send')
      .mockRejectedValue(new Error('Gateway failure'));

    const post = await createPost();

    await waitForJobs();
    expect(send).toHaveBeenCalled();
    expect((await fetchPost(null, post)).status).toBe(200);
  });

  it('does not prevent storing the notification', async () => {
    const follower = await createUser();
    await sendPlaceFollow(follower);
    vi.spyOn(dependencies.pushGateway, 'send').mockRejectedValue(
      new Error('Gateway failure')
    );

    await createPost();

    expect(await listKinds(follower)).toEqual(['follow']);
  });

  it('is called for all 3 recipients when it rejects the first', async () => {
    for (const follower of await createUsers(3))
      await sendPlaceFollow(follower);
    const send = vi
      .spyOn(dependencies.pushGateway, 'send')
      .mockRejectedValueOnce(new Error('Gateway failure'));

    await createPost();

    await waitForJobs();
    expect(send).toHaveBeenCalledTimes(3);
  });
});
