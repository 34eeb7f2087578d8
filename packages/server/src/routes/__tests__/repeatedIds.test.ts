import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@hereabouts/shared';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createPost,
  createQuestion,
  createUser,
  createUsers,
  moderateContent,
  sendAnswer,
  sendPost,
  sendQuestion,
  sendRepeatedly,
} from '../../__tests__/support/factories';
import {
  advanceClock,
  getTimestamp,
  selectRows,
} from '../../__tests__/support/testServer';
import { sendUpdate } from '../../__tests__/support/updateFactories';

// `prepare` returns a function that sends the write and takes `(author, fields)`.
const WRITES_WITH_ID = [
  { type: 'post', table: 'posts', prepare: () => sendPost },
  { type: 'question', table: 'questions', prepare: () => sendQuestion },
  {
    type: 'answer',
    table: 'answers',
    async prepare() {
      const question = await createQuestion();
      return (author, fields) => sendAnswer(author, question, fields);
    },
  },
  {
    type: 'update',
    table: 'updates',
    async prepare() {
      const post = await createPost();
      return (author, fields) => sendUpdate(author, post, fields);
    },
  },
];

describe.each(WRITES_WITH_ID)(
  'repeating the id of a $type',
  ({ type, table, prepare }) => {
    const id = randomUUID();
    let author;
    let sendWrite;

    beforeEach(async () => {
      author = await createUser();
      sendWrite = await prepare();
    });

    it('stores one row and returns it each time', async () => {
      const [first, ...repeats] = await sendRepeatedly(() =>
        sendWrite(author, { id }).expect(201)
      );

      expect(repeats.map(response => response.body)).toEqual([
        first.body,
        first.body,
        first.body,
      ]);
      expect(await selectRows(table)).toHaveLength(1);
    });

    it('keeps the stored content when the repeat differs', async () => {
      const first = await sendWrite(author, { id }).expect(201);

      const repeat = await sendWrite(author, {
        id,
        title: 'Other title',
        text: 'Other text',
      });

      expect(repeat.body).toEqual(first.body);
    });

    it('succeeds after the post has ended or the question has closed', async () => {
      const fields = { id, ends_at: getTimestamp(HOUR_MS) };
      await sendWrite(author, fields);
      advanceClock(DAY_MS);

      expect((await sendWrite(author, fields)).status).toBe(201);
    });

    it('succeeds after a moderator has hidden the content', async () => {
      await sendWrite(author, { id });
      await moderateContent('hide', type, { id });

      expect((await sendWrite(author, { id })).status).toBe(201);
    });

    it('does not count against the hourly limit', async () => {
      await sendWrite(author, { id });

      await sendWrite(author, { id });

      expect(await selectRows('rate_limits')).toContainEqual(
        expect.objectContaining({ key: `${type}:${author.id}`, points: 1 })
      );
    });

    it('returns id_conflict to another user', async () => {
      await sendWrite(author, { id });

      const response = await sendWrite(await createUser(), { id });

      expect(response.body.error.code).toBe('id_conflict');
    });

    it('returns id_conflict to another user when the content is hidden', async () => {
      await sendWrite(author, { id });
      await moderateContent('hide', type, { id });

      const response = await sendWrite(await createUser(), { id });

      expect(response.body.error.code).toBe('id_conflict');
    });

    it('responds with 201 and 409 to two concurrent users', async () => {
      const users = await createUsers(2);

      const responses = await Promise.all(
        users.map(user => sendWrite(user, { id }))
      );

      expect(responses.map(response => response.status).sort()).toEqual([
        201, 409,
      ]);
    });
  }
);
