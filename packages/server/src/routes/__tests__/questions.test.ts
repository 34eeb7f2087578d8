import { DAY_MS, MINUTE_MS } from '@hereabouts/shared';
import { describe, expect, it, onTestFinished } from 'vitest';
import {
  CITY_CENTER,
  createAnswer,
  createQuestion,
  createUser,
  fetchQuestions,
  fetchThread,
  moderateContent,
  offsetNorth,
  sendQuestion,
  sendQuestionClose,
} from '../../__tests__/support/factories';
import {
  advanceClock,
  dependencies,
  requestAs,
  selectRows,
  setClock,
} from '../../__tests__/support/testServer';
import { findCell, getCellCenter } from '../../services/places/cells';

async function listQuestionTexts() {
  const response = await fetchQuestions().expect(200);
  return response.body.questions.map(question => question.text);
}

async function countBlockedQueries() {
  const result = await dependencies.pool.query(`
    select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'
  `);
  return result.rowCount;
}

describe('asking a question', () => {
  it.each([
    [1, '2026-06-15T18:00:00.000Z'],
    [3, '2026-06-15T20:00:00.000Z'],
    [6, '2026-06-15T23:00:00.000Z'],
  ])(
    'sets closes_at %i h ahead and radius_m to 1,000',
    async (lifetime_hours, closes_at) => {
      expect(await createQuestion({ lifetime_hours })).toMatchObject({
        closes_at,
        radius_m: 1_000,
        answer_count: 0,
      });
    }
  );

  it.each([
    ['a lifetime of 2 hours', { lifetime_hours: 2 }],
    ['4 characters', { text: 'Why?' }],
    ['141 characters', { text: 'a'.repeat(141) }],
  ])('rejects %s', async (_name, fields) => {
    const response = await sendQuestion(await createUser(), fields);

    expect(Object.keys(response.body.error.fields)).toEqual(
      Object.keys(fields)
    );
  });

  it('stores and returns the center of the resolution-9 cell, not the position', async () => {
    const cellCenter = getCellCenter(findCell(CITY_CENTER, 9));

    const question = await createQuestion({ position: CITY_CENTER });

    expect(question).toMatchObject(cellCenter);
    expect(await selectRows('questions')).toMatchObject([cellCenter]);
  });
});

describe('the limit of 3 open questions', () => {
  async function createAskerAtLimit() {
    const author = await createUser();
    await createQuestion({ author, lifetime_hours: 6 });
    await createQuestion({ author, lifetime_hours: 3 });
    return {
      author,
      question: await createQuestion({ author, lifetime_hours: 1 }),
    };
  }

  it('rejects a fourth', async () => {
    const { author } = await createAskerAtLimit();

    const response = await sendQuestion(author);

    expect(response.body.error.code).toBe('open_question_limit_exceeded');
  });

  it('stores 3 of 5 concurrent questions', async () => {
    const author = await createUser();
    // The table lock blocks the requests until their transactions overlap.
    const client = await dependencies.pool.connect();
    onTestFinished(() => client.release(true));
    await client.query('begin; lock table questions in share mode');

    const responses = Promise.all(
      Array.from({ length: 5 }, () => sendQuestion(author))
    );
    await expect.poll(countBlockedQueries).toBe(5);
    await client.query('commit');
    await responses;

    expect(await selectRows('questions')).toHaveLength(3);
  });

  it('does not count a question that the asker closed', async () => {
    const { author, question } = await createAskerAtLimit();

    await sendQuestionClose(author, question);

    expect((await sendQuestion(author)).status).toBe(201);
  });

  it('does not count a question past closes_at', async () => {
    const { author, question } = await createAskerAtLimit();

    setClock(question.closes_at);

    expect((await sendQuestion(author)).status).toBe(201);
  });

  it('applies per user', async () => {
    await createAskerAtLimit();

    expect((await sendQuestion(await createUser())).status).toBe(201);
  });
});

describe('listing questions', () => {
  it('lists those within the radius, nearest first', async () => {
    await createQuestion({
      text: 'At 2 km?',
      position: offsetNorth(CITY_CENTER, 2_000),
    });
    await createQuestion({
      text: 'At 4 km?',
      position: offsetNorth(CITY_CENTER, 4_000),
    });
    await createQuestion({ text: 'At 0 km?' });

    expect(await listQuestionTexts()).toEqual(['At 0 km?', 'At 2 km?']);
  });

  it('omits a question at closes_at', async () => {
    const question = await createQuestion();

    setClock(question.closes_at);

    expect(await listQuestionTexts()).toEqual([]);
  });

  it('returns answer_count', async () => {
    await createAnswer(await createQuestion());

    expect((await fetchQuestions()).body.questions).toMatchObject([
      { answer_count: 1 },
    ]);
  });
});

describe('reading a thread', () => {
  it('lists the answers oldest first', async () => {
    const question = await createQuestion();
    await createAnswer(question, { text: 'First' });
    advanceClock(MINUTE_MS);
    await createAnswer(question, { text: 'Second' });

    const response = await fetchThread(null, question);

    expect(response.body.answers).toMatchObject([
      { text: 'First' },
      { text: 'Second' },
    ]);
  });

  it('succeeds after closes_at', async () => {
    const question = await createQuestion();
    const answer = await createAnswer(question);

    advanceClock(DAY_MS);

    expect((await fetchThread(null, question)).body.answers).toEqual([answer]);
  });
});

describe('listing own answers', () => {
  it('returns only the answers of the user, each with question_text', async () => {
    const author = await createUser();
    const question = await createQuestion();
    await createAnswer(question, { author, text: 'Mine' });
    await createAnswer(question);

    const response = await requestAs(author).get('/me/answers');

    expect(response.body.answers).toMatchObject([
      { text: 'Mine', question_text: 'Is the market open?', is_hidden: false },
    ]);
  });

  it('sets is_hidden for a hidden answer', async () => {
    const author = await createUser();
    await moderateContent(
      'hide',
      'answer',
      await createAnswer(await createQuestion(), { author })
    );

    const response = await requestAs(author).get('/me/answers');

    expect(response.body.answers).toMatchObject([{ is_hidden: true }]);
  });
});
