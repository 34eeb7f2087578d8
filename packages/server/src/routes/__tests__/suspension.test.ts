import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@hereabouts/shared';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  CITY_CENTER,
  createPost,
  createQuestion,
  createReports,
  createUser,
  fetchFeed,
  listQueueItems,
  moderateContent,
  sendAccountDeletion,
  sendBlock,
  sendPost,
  sendPostClose,
  sendPostDeletion,
} from '../../__tests__/support/factories';
import {
  advanceClock,
  baseUrl,
  requestAs,
} from '../../__tests__/support/testServer';
import { connectSocket } from '../../__tests__/support/testSocket';

describe('a suspension', () => {
  let author;
  let post;

  beforeEach(async () => {
    author = await createUser();
    post = await createPost({ author });
  });

  const suspendAuthor = () => moderateContent('suspend_author', 'post', post);

  it('rejects writes for 30 days', async () => {
    await suspendAuthor();
    advanceClock(30 * DAY_MS - 1);

    expect((await sendPost(author)).body.error.code).toBe('account_suspended');
  });

  it('ends after 30 days', async () => {
    await suspendAuthor();
    advanceClock(30 * DAY_MS);

    expect((await sendPost(author)).status).toBe(201);
  });

  it('is not extended by a second one', async () => {
    await suspendAuthor();
    advanceClock(DAY_MS);

    await suspendAuthor();

    expect((await requestAs(author).get('/me')).body.suspended_until).toBe(
      '2026-07-15T17:00:00.000Z'
    );
  });

  it('applies again after an earlier one has ended', async () => {
    await suspendAuthor();
    advanceClock(30 * DAY_MS);

    await suspendAuthor();

    expect((await sendPost(author)).body.error.code).toBe('account_suspended');
  });

  it('applies to a socket that is already open', async () => {
    const question = await createQuestion({ author });
    const { socket } = await connectSocket(baseUrl, { user: author });
    await suspendAuthor();

    const { error } = await socket.emitWithAck('answer:new', {
      id: randomUUID(),
      question_id: question.id,
      text: 'Yes',
      ...CITY_CENTER,
    });

    expect(error.code).toBe('account_suspended');
  });

  it('allows question:close on a socket', async () => {
    const question = await createQuestion({ author });
    const { socket } = await connectSocket(baseUrl, { user: author });
    await suspendAuthor();

    const { data } = await socket.emitWithAck('question:close', {
      question_id: question.id,
    });

    expect(data.closes_at).toBe('2026-06-15T17:00:00.000Z');
  });

  it('allows the first handle', async () => {
    const user = await createUser({
      handle: null,
      suspended_until: '2026-07-01T00:00:00Z',
    });

    expect(
      (await requestAs(user).patch('/me').send({ handle: 'maple' })).status
    ).toBe(200);
  });

  it('rejects a change of handle', async () => {
    await suspendAuthor();

    const response = await requestAs(author)
      .patch('/me')
      .send({ handle: 'maple' });

    expect(response.body.error.code).toBe('account_suspended');
  });

  it.each([
    ['reading the feed', () => fetchFeed({ viewer: author })],
    [
      'changing a setting',
      () => requestAs(author).patch('/me').send({ notify_pulse: false }),
    ],
    ['closing a post', () => sendPostClose(author, post)],
    ['deleting a post', () => sendPostDeletion(author, post)],
    ['blocking a user', async () => sendBlock(author, await createUser())],
    ['deleting the account', () => sendAccountDeletion(author)],
  ])('still allows %s', async (_name, sendRequest) => {
    await suspendAuthor();

    expect((await sendRequest()).ok).toBe(true);
  });

  it('sets is_author_suspended in the moderation queue', async () => {
    await createReports('post', post, 1);

    await suspendAuthor();

    expect(await listQueueItems()).toMatchObject([
      { is_author_suspended: true },
    ]);
  });
});
