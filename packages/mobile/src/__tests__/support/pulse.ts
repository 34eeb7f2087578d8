// A question and an answer, with helpers that open Pulse and the thread.

import { HOUR_MS } from '@hereabouts/shared';
import { v4 as createUuid } from 'uuid';
import {
  CITY_CENTER,
  createAuthor,
  createUser,
  getTimestamp,
} from './factories';
import {
  api,
  pressControl,
  renderApp,
  socketServer,
  triggerEvent,
  typeText,
} from './testApp';

export const user = createUser();
export const questionId = createUuid();
export const threadUrl = `/questions/${questionId}`;
export const question = {
  ...CITY_CENTER,
  id: questionId,
  author: createAuthor(),
  text: 'Is the market open?',
  radius_m: 1_000,
  closes_at: getTimestamp(HOUR_MS),
  answer_count: 2,
  room_id: `question:${questionId}`,
  created_at: getTimestamp(),
};
export const answer = {
  id: createUuid(),
  question_id: questionId,
  author: createAuthor(),
  text: 'Yes, until two.',
  created_at: getTimestamp(),
};

export function respondWithThread(fields = {}) {
  api.onGet(threadUrl).reply(200, { ...question, answers: [], ...fields });
}

export function publishEvent(name, payload) {
  return triggerEvent(() =>
    socketServer.publish(question.room_id, name, payload)
  );
}

export async function openPulse(options = {}) {
  await renderApp({ user, ...options });
  await pressControl(/Pulse/);
}

export async function openThread(options = {}) {
  await openPulse(options);
  await pressControl(/Is the market open/);
}

export async function submitAnswer() {
  await typeText('Your answer', answer.text);
  await pressControl('Send answer');
}
