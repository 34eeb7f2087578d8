import { HOUR_MS, MINUTE_MS } from '@hereabouts/shared';
import { describe, expect, it } from 'vitest';
import {
  CITY_CENTER,
  createAnswer,
  createQuestion,
  createUser,
  fetchThread,
  moderateContent,
} from '../../__tests__/support/factories';
import { advanceClock, requestAs } from '../../__tests__/support/testServer';

describe('a thread of 32 answers', () => {
  async function createThread() {
    const question = await createQuestion();
    const author = await createUser();
    for (let number = 1; number <= 32; number++) {
      advanceClock(1);
      await createAnswer(question, { author, text: `Answer ${number}` });
    }
    return (await fetchThread(null, question)).body;
  }

  it('returns the latest 30, oldest first, with answer_count 32', async () => {
    const thread = await createThread();

    expect(thread.answer_count).toBe(32);
    expect(thread.answers).toHaveLength(30);
    expect(thread.answers[0].text).toBe('Answer 3');
    expect(thread.answers[29].text).toBe('Answer 32');
  });

  it('returns the 2 earlier answers for next_cursor', async () => {
    const thread = await createThread();

    const response = await fetchThread(null, thread).query({
      cursor: thread.next_cursor,
    });

    expect(response.body).toMatchObject({
      answers: [{ text: 'Answer 1' }, { text: 'Answer 2' }],
      next_cursor: null,
    });
  });
});

describe('a question with a lifetime of 1 hour', () => {
  it.each([
    [HOUR_MS - 1, false],
    [HOUR_MS, true],
  ])('after %i ms has is_closed %s', async (ageMs, isClosed) => {
    const question = await createQuestion();

    advanceClock(ageMs);

    expect((await fetchThread(null, question)).body.is_closed).toBe(isClosed);
  });
});

describe('GET /me/questions', () => {
  it('lists closed, hidden and distant questions, newest first', async () => {
    const author = await createUser();
    await createQuestion({ author, text: 'Closed' });
    advanceClock(HOUR_MS);
    const hiddenQuestion = await createQuestion({ author, text: 'Hidden' });
    await moderateContent('hide', 'question', hiddenQuestion);
    advanceClock(MINUTE_MS);
    await createQuestion({
      author,
      text: 'Distant',
      position: { lat: 0, lng: 0 },
    });

    const response = await requestAs(author).get('/me/questions');

    expect(response.body.questions).toMatchObject([
      { text: 'Distant', is_closed: false },
      { text: 'Hidden', hidden_status: { hidden_by: 'moderator' } },
      { text: 'Closed', is_closed: true },
    ]);
  });

  it('omits the questions of other users', async () => {
    await createQuestion();

    const response = await requestAs(await createUser()).get('/me/questions');

    expect(response.body).toEqual({ questions: [], next_cursor: null });
  });
});

describe('GET /question-preview', () => {
  it('returns the same lat and lng as POST /questions for a position', async () => {
    const { lat, lng } = await createQuestion({ position: CITY_CENTER });

    const response = await requestAs()
      .get('/question-preview')
      .query(CITY_CENTER);

    expect(response.body).toEqual({ lat, lng });
  });
});
