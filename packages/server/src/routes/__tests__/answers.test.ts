import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  CITY_CENTER,
  createAnswer,
  createQuestion,
  createUser,
  createUsers,
  offsetNorth,
  sendAnswer,
  sendQuestionClose,
} from '../../__tests__/support/factories';
import {
  baseUrl,
  logLines,
  selectRows,
  setClock,
} from '../../__tests__/support/testServer';
import { connectSocket } from '../../__tests__/support/testSocket';

async function emitAs(user, name, payload) {
  const { socket } = await connectSocket(baseUrl, { user });
  return socket.emitWithAck(name, payload);
}

function toAcknowledgement(response) {
  return response.ok ? { data: response.body } : response.body;
}

// Both transports resolve with `{ data }` or `{ error }`.
const TRANSPORTS = [
  {
    name: 'HTTP',
    answerQuestion: (user, question, fields) =>
      sendAnswer(user, question, fields).then(toAcknowledgement),
    closeQuestion: (user, question) =>
      sendQuestionClose(user, question).then(toAcknowledgement),
  },
  {
    name: 'a socket',
    answerQuestion: (
      user,
      question,
      { position = CITY_CENTER, ...fields } = {}
    ) =>
      emitAs(user, 'answer:new', {
        id: randomUUID(),
        question_id: question.id,
        text: 'Yes, until two.',
        ...position,
        ...fields,
      }),
    closeQuestion: (user, question) =>
      emitAs(user, 'question:close', { question_id: question.id }),
  },
];

let asker;
let answerer;
let question;

beforeEach(async () => {
  [asker, answerer] = await createUsers(2);
  question = await createQuestion({ author: asker });
});

describe.each(TRANSPORTS)('answering over $name', ({ answerQuestion }) => {
  it('publishes answer:created without a position or distance', async () => {
    const listener = await connectSocket(baseUrl, {
      roomIds: [question.room_id],
    });

    const { data } = await answerQuestion(answerer, question);

    expect(await listener.waitForEvent('answer:created')).toEqual(data);
    expect(data).toEqual({
      id: expect.any(String),
      question_id: question.id,
      author: { id: answerer.id, handle: answerer.handle },
      text: 'Yes, until two.',
      created_at: '2026-06-15T17:00:00.000Z',
    });
  });

  it('stores only the distance, rounded up to 100 m', async () => {
    const position = offsetNorth(question, 412);

    await answerQuestion(answerer, question, { position });

    const rows = await selectRows('answers');
    expect(rows).toMatchObject([{ distance_m: 500 }]);
    expect(JSON.stringify([rows, logLines])).not.toContain(
      String(position.lat)
    );
  });

  it('accepts an answer from 999 m away', async () => {
    const { data } = await answerQuestion(answerer, question, {
      position: offsetNorth(question, 999),
    });

    expect(data.question_id).toBe(question.id);
  });

  it('rejects an answer from 1,001 m away', async () => {
    const { error } = await answerQuestion(answerer, question, {
      position: offsetNorth(question, 1_001),
    });

    expect(error.code).toBe('answer_distance_exceeded');
  });

  it('rejects an answer at closes_at', async () => {
    setClock(question.closes_at);

    const { error } = await answerQuestion(answerer, question);

    expect(error.code).toBe('question_closed');
  });

  it.each([
    ['a blank answer', ' ', 'This can’t be empty'],
    ['281 characters', 'a'.repeat(281), 'Use at most 280 characters'],
  ])('rejects %s', async (_name, text, message) => {
    const { error } = await answerQuestion(answerer, question, { text });

    expect(error.fields).toEqual({ text: message });
  });

  it('rejects an unknown question', async () => {
    const { error } = await answerQuestion(answerer, { id: randomUUID() });

    expect(error.code).toBe('not_found');
  });

  it('rejects a signed-out user', async () => {
    const { error } = await answerQuestion(null, question);

    expect(error.code).toBe('unauthenticated');
  });

  it('rejects a user without a handle', async () => {
    const { error } = await answerQuestion(
      await createUser({ handle: null }),
      question
    );

    expect(error.code).toBe('handle_required');
  });

  it('returns the answer that an HTTP request stored under the same id', async () => {
    const answer = await createAnswer(question, {
      author: answerer,
      text: 'First',
    });

    const { data } = await answerQuestion(answerer, question, {
      id: answer.id,
    });

    expect(data).toEqual(answer);
  });
});

describe.each(TRANSPORTS)('closing over $name', ({ closeQuestion }) => {
  it('makes the thread read-only', async () => {
    await closeQuestion(asker, question);

    expect((await sendAnswer(answerer, question)).body.error.code).toBe(
      'question_closed'
    );
  });

  it('publishes question:closed with the new closes_at', async () => {
    const listener = await connectSocket(baseUrl, {
      roomIds: [question.room_id],
    });

    await closeQuestion(asker, question);

    expect(await listener.waitForEvent('question:closed')).toEqual({
      question_id: question.id,
      closes_at: '2026-06-15T17:00:00.000Z',
    });
  });

  it('rejects a user other than the asker', async () => {
    const { error } = await closeQuestion(answerer, question);

    expect(error.code).toBe('forbidden');
  });
});
