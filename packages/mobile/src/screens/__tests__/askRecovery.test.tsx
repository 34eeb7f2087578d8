// Tests Ask after the response to a stored one-hour question was lost.

import { screen } from '@testing-library/react-native';
import { openPulse, question } from '../../__tests__/support/pulse';
import {
  api,
  listRequests,
  pressControl,
  setOnline,
  typeText,
} from '../../__tests__/support/testApp';

const EARLIER_QUESTION_NOTICE =
  'An earlier version of this question went through.';

function listQuestionRequests() {
  return listRequests('post', '/questions').map(request => request.body);
}

beforeEach(async () => {
  api.onGet('/questions').reply(200, { questions: [question], room_ids: [] });
  api.onPost('/questions').reply(504);
  await openPulse();
  await pressControl('Ask');
  await typeText('Your question', question.text);
  await setOnline(false);
  await pressControl('Ask people nearby');

  const [{ id }] = listQuestionRequests();
  api.onPost('/questions').reply(201, { ...question, id });
  api
    .onGet(`/questions/${id}`)
    .reply(200, { ...question, id, answers: [], next_cursor: null });
});

it('opens the thread without a second POST when the network returns', async () => {
  await setOnline(true);

  expect(screen.getByText('Closes in 1 hour')).toBeOnTheScreen();
  expect(listQuestionRequests()).toHaveLength(1);
});

it('shows a notice instead of the one-hour thread when a retry has a lifetime of 6 hours', async () => {
  await pressControl('6 hours', 'tab');

  await pressControl('Ask people nearby');
  await setOnline(true);

  expect(screen.getByText(EARLIER_QUESTION_NOTICE)).toBeOnTheScreen();
});

it('sends the same id after the text changes', async () => {
  await typeText('Your question', 'Is the market still open?');

  await pressControl('Ask people nearby');

  const [firstRequest, secondRequest] = listQuestionRequests();
  expect(secondRequest.id).toBe(firstRequest.id);
});

it('sends a new id with "Ask as a new question"', async () => {
  await pressControl('6 hours', 'tab');
  await setOnline(true);

  await pressControl('Ask as a new question');

  const [firstRequest, secondRequest] = listQuestionRequests();
  expect(secondRequest.id).not.toBe(firstRequest.id);
});
