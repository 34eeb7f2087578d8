import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createPost,
  createQuestion,
  createUser,
  fetchPost,
  fetchPostPreview,
  fetchQuestions,
  sendAnswer,
  sendPlaceFollow,
  sendPost,
  sendPostEdit,
  sendQuestion,
  sendVote,
} from '../../__tests__/support/factories';

describe('a title', () => {
  it('is accepted with 80 emoji', async () => {
    const title = '🌮'.repeat(80);

    expect((await createPost({ title })).title).toBe(title);
  });

  it('is measured and stored in NFC', async () => {
    const post = await createPost({ title: 'e\u0301'.repeat(80) });

    expect(post.title).toBe('\u00E9'.repeat(80));
  });

  it.each([
    ['81 emoji', '🌮'.repeat(81), 'Use at most 80 characters'],
    ['three spaces', '   ', 'Use at least 3 characters'],
    [
      'three zero-width spaces',
      '\u200B\u200B\u200B',
      'Use at least 3 characters',
    ],
  ])('is rejected if it is %s', async (_name, title, message) => {
    const response = await sendPost(await createUser(), { title });

    expect(response.body.error.fields).toEqual({ title: message });
  });
});

describe.each([
  ['a title', 'title', (user, title) => sendPost(user, { title })],
  ['a body', 'body', (user, body) => sendPost(user, { body })],
  [
    'a detail',
    'details.cuisine',
    (user, cuisine) => sendPost(user, { details: { cuisine } }),
  ],
  [
    'an edited detail',
    'details.cuisine',
    async (author, cuisine) =>
      sendPostEdit(author, await createPost({ author }), {
        details: { cuisine },
      }),
  ],
  ['a question', 'text', (user, text) => sendQuestion(user, { text })],
  [
    'an answer',
    'text',
    async (user, text) => sendAnswer(user, await createQuestion(), { text }),
  ],
  [
    'a place name',
    'place_name',
    (user, place_name) => sendPlaceFollow(user, { place_name }),
  ],
])('the text of %s', (_name, fieldPath, sendText) => {
  it.each([
    ['markup', '<b>Tacos</b> &amp; more'],
    ['SQL syntax', `'; -- 100% _ $1 \\ "`],
    ['right-to-left text', 'سوق الخميس \u200F(2) שלום'],
  ])('keeps %s unchanged', async (_name, text) => {
    const response = await sendText(await createUser(), text);

    expect(response.body).toHaveProperty(fieldPath, text);
  });

  it.each([
    ['a NUL character', 'Tacos\0here'],
    ['half an emoji', 'Tacos \uD83C'],
  ])('is rejected if it contains %s', async (_name, text) => {
    const response = await sendText(await createUser(), text);

    expect(response.body.error.fields).toEqual({
      [fieldPath]: 'Remove the unsupported characters',
    });
  });
});

describe('a position', () => {
  it('is accepted with latitude 0 and longitude 0', async () => {
    const position = { lat: 0, lng: 0 };

    const response = await fetchPost(
      null,
      await createPost({ position }),
      position
    );

    expect(response.body).toMatchObject({
      display_lat: 0,
      display_lng: 0,
      distance_m: 0,
    });
  });

  it.each([null, '', '41.9', 91])(
    'is rejected with lat %j in a body',
    async lat => {
      const response = await sendPost(await createUser(), { lat });

      expect(Object.keys(response.body.error.fields)).toEqual(['lat']);
    }
  );

  describe.each([
    [
      'post detail',
      position => fetchPost(null, { id: randomUUID() }, position),
    ],
    ['the post preview', position => fetchPostPreview({ position })],
    ['the Pulse list', position => fetchQuestions({ position })],
  ])('in the query of %s', (_name, fetchAt) => {
    it.each(['', 'NaN', '91'])('is rejected with lat=%s', async lat => {
      const response = await fetchAt({ lat, lng: 0 });

      expect(Object.keys(response.body.error.fields)).toEqual(['lat']);
    });
  });
});

describe('across the antimeridian', () => {
  const EAST = { lat: 0, lng: 179.999 };
  const WEST = { lat: 0, lng: -179.999 };

  it('a post is 222 m away', async () => {
    const response = await fetchPost(
      null,
      await createPost({ position: WEST }),
      EAST
    );

    expect(response.body.distance_m).toBe(222);
  });

  it.each(['food_truck', 'lost_pet'])(
    'a %s post accepts a vote',
    async category => {
      const post = await createPost({ category, position: WEST });

      const response = await sendVote(await createUser(), post, {
        position: EAST,
      });

      expect(response.body.confirm_count).toBe(1);
    }
  );

  it('a question is listed', async () => {
    await createQuestion({ position: WEST });

    expect(
      (await fetchQuestions({ position: EAST })).body.questions
    ).toHaveLength(1);
  });

  it('a question accepts an answer', async () => {
    const question = await createQuestion({ position: WEST });

    const response = await sendAnswer(await createUser(), question, {
      position: EAST,
    });

    expect(response.status).toBe(201);
  });
});
