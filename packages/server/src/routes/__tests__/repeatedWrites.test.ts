import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@hereabouts/shared';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createPhoto,
  createPost,
  createQuestion,
  createReports,
  createUser,
  fetchFeed,
  sendAnswer,
  sendBlock,
  sendModerationAction,
  sendPersonFollow,
  sendPlaceFollow,
  sendPost,
  sendPostClose,
  sendPostDeletion,
  sendPostEdit,
  sendQuestion,
  sendQuestionClose,
  sendRepeatedly,
  sendReport,
  sendTopicFollow,
} from '../../__tests__/support/factories';
import {
  advanceClock,
  baseUrl,
  requestAs,
  selectRows,
  START_TIME,
} from '../../__tests__/support/testServer';
import { connectSocket } from '../../__tests__/support/testSocket';

describe('repeating a write', () => {
  let user;

  beforeEach(async () => {
    user = await createUser();
  });

  it('publishes post:created once', async () => {
    const listener = await connectSocket(baseUrl, {
      roomIds: (await fetchFeed()).body.room_ids,
    });
    const id = randomUUID();

    await sendRepeatedly(() => sendPost(user, { id }));

    await sendPostDeletion(user, { id });
    await listener.waitForEvent('post:removed');
    expect(listener.listPayloads('post:created')).toHaveLength(1);
  });

  it('publishes answer:created once', async () => {
    const question = await createQuestion({ author: user });
    const listener = await connectSocket(baseUrl, {
      roomIds: [question.room_id],
    });
    const id = randomUUID();

    await sendRepeatedly(() => sendAnswer(user, question, { id }));

    await sendQuestionClose(user, question);
    await listener.waitForEvent('question:closed');
    expect(listener.listPayloads('answer:created')).toHaveLength(1);
  });

  it('accepts a post whose photo the first request attached', async () => {
    const photo = await createPhoto(user);
    const fields = { id: randomUUID(), photo_ids: [photo.id] };

    await sendRepeatedly(() => sendPost(user, fields).expect(201));

    expect(await selectRows('photos')).toMatchObject([{ post_id: fields.id }]);
  });

  it('accepts the third open question', async () => {
    await createQuestion({ author: user });
    await createQuestion({ author: user });
    const id = randomUUID();

    await sendRepeatedly(() => sendQuestion(user, { id }).expect(201));

    expect(await selectRows('questions')).toHaveLength(3);
  });

  it('applies an edit once', async () => {
    const post = await createPost({ author: user });

    await sendRepeatedly(() =>
      sendPostEdit(user, post, { title: 'Tamales' }).expect(200)
    );

    expect(await selectRows('posts')).toMatchObject([
      { title: 'Tamales', revision: 1 },
    ]);
  });

  it('accepts an applied edit after the edit window', async () => {
    const post = await createPost({ author: user });
    await sendPostEdit(user, post, { title: 'Tamales' });
    advanceClock(HOUR_MS);

    expect((await sendPostEdit(user, post, { title: 'Tamales' })).status).toBe(
      200
    );
  });

  it('closes a post once', async () => {
    const post = await createPost({ author: user });

    await sendRepeatedly(() => sendPostClose(user, post).expect(200));

    expect(await selectRows('posts')).toMatchObject([
      { state: 'expired', revision: 1 },
    ]);
  });

  it('deletes a post', async () => {
    const post = await createPost({ author: user });

    await sendRepeatedly(() => sendPostDeletion(user, post).expect(204));

    expect(await selectRows('posts')).toEqual([]);
  });

  it('does not change closes_at of a closed question', async () => {
    const question = await createQuestion({ author: user });
    await sendQuestionClose(user, question);
    advanceClock(MINUTE_MS);

    await sendRepeatedly(() => sendQuestionClose(user, question).expect(200));

    expect(await selectRows('questions')).toMatchObject([
      { closes_at: START_TIME },
    ]);
  });

  it('stores one follow per target', async () => {
    const person = await createUser();

    await sendRepeatedly(() => sendTopicFollow(user).expect(201));
    await sendRepeatedly(() => sendPlaceFollow(user).expect(201));
    await sendRepeatedly(() => sendPersonFollow(user, person).expect(201));

    expect(await selectRows('follows')).toHaveLength(3);
  });

  it('deletes a follow', async () => {
    const { body: follow } = await sendTopicFollow(user);

    await sendRepeatedly(() =>
      requestAs(user).delete(`/follows/${follow.id}`).expect(204)
    );

    expect(await selectRows('follows')).toEqual([]);
  });

  it('stores one block', async () => {
    const blockedUser = await createUser();

    await sendRepeatedly(() => sendBlock(user, blockedUser).expect(204));

    expect(await selectRows('blocks')).toHaveLength(1);
  });

  it('deletes a block', async () => {
    const blockedUser = await createUser();
    await sendBlock(user, blockedUser);

    await sendRepeatedly(() =>
      requestAs(user).delete(`/me/blocks/${blockedUser.id}`).expect(204)
    );

    expect(await selectRows('blocks')).toEqual([]);
  });

  it('stores one report', async () => {
    const post = await createPost();

    await sendRepeatedly(() => sendReport(user, 'post', post).expect(204));

    expect(await selectRows('reports')).toHaveLength(1);
  });

  it('sets a handle', async () => {
    await sendRepeatedly(() =>
      requestAs(user).patch('/me').send({ handle: 'maple' }).expect(200)
    );

    expect(await selectRows('users')).toMatchObject([{ handle: 'maple' }]);
  });

  it('stores one device token', async () => {
    const device = { token: randomUUID(), platform: 'ios' };

    await sendRepeatedly(() =>
      requestAs(user).put('/me/device-token').send(device).expect(204)
    );

    expect(await selectRows('device_tokens')).toMatchObject([device]);
  });

  it.each(['hide', 'restore', 'dismiss', 'suspend_author'])(
    'records one %s action',
    async action => {
      const moderator = await createUser({ role: 'moderator' });
      const post = await createPost();
      await createReports('post', post, 3);

      await sendRepeatedly(() =>
        sendModerationAction(moderator, action, 'post', post).expect(204)
      );

      expect(await selectRows('moderation_actions')).toHaveLength(1);
    }
  );
});
