import { HOUR_MS, MINUTE_MS } from '@hereabouts/shared';
import { screen } from '@testing-library/react-native';
import {
  pressNotification,
  publishAreaEvent,
} from '../../__tests__/support/alerts';
import {
  AREA_ROOM_ID,
  CHICAGO,
  CITY_CENTER,
  createErrorBody,
  getTimestamp,
  offsetNorth,
} from '../../__tests__/support/factories';
import { openProfile } from '../../__tests__/support/profile';
import {
  answer,
  openPulse,
  openThread,
  publishEvent,
  question,
  questionId,
  respondWithThread,
  submitAnswer,
  threadUrl,
  user,
} from '../../__tests__/support/pulse';
import {
  api,
  moveDevice,
  pressControl,
  renderApp,
  socketServer,
} from '../../__tests__/support/testApp';

function mockQuestions(questions) {
  api.onGet('/questions').reply(200, { questions, room_ids: [AREA_ROOM_ID] });
}

beforeEach(() => {
  mockQuestions([question]);
  respondWithThread();
});

describe('question:created', () => {
  beforeEach(() => mockQuestions([]));

  it('adds the question to the open list', async () => {
    await openPulse();

    await publishAreaEvent('question:created', question);

    expect(screen.getByText(question.text)).toBeOnTheScreen();
  });

  it('does not add a question outside the radius', async () => {
    await openPulse();

    await publishAreaEvent('question:created', {
      ...question,
      ...offsetNorth(CITY_CENTER, 3_100),
    });

    expect(screen.getByText('No open questions within 3 km')).toBeOnTheScreen();
  });

  it('is counted on the Pulse tab while the feed is open', async () => {
    await renderApp();

    await publishAreaEvent('question:created', question);

    expect(screen.getByLabelText('Pulse, 1 to answer')).toBeOnTheScreen();
  });
});

describe('the count of the Pulse tab', () => {
  it.each([
    ['the user’s own question', { author: user }],
    ['a question 1.1 km away', offsetNorth(CITY_CENTER, 1_100)],
    ['a question past closes_at', { closes_at: getTimestamp() }],
  ])('excludes %s', async (_description, fields) => {
    mockQuestions([question, { ...question, id: 'question-2', ...fields }]);

    await renderApp({ user });

    expect(screen.getByLabelText('Pulse, 1 to answer')).toBeOnTheScreen();
  });

  it.each(['question:closed', 'question:removed'])(
    'decreases on %s',
    async eventName => {
      mockQuestions([question, { ...question, id: 'question-2' }]);
      await renderApp();

      await publishAreaEvent(eventName, {
        question_id: questionId,
        closes_at: getTimestamp(),
      });

      expect(screen.getByLabelText('Pulse, 1 to answer')).toBeOnTheScreen();
    }
  );

  it('lists the counted questions on Show in a manual area', async () => {
    await openPulse({ preferences: { manualPlace: CHICAGO } });

    await pressControl('Show');

    expect(screen.getByText(question.text)).toBeOnTheScreen();
  });
});

describe('a thread of two pages', () => {
  const earlierAnswer = {
    ...answer,
    id: 'earlier-answer',
    text: 'It opens at noon.',
    created_at: getTimestamp(-MINUTE_MS),
  };

  beforeEach(() => {
    api
      .onGet(threadUrl)
      .reply(({ params }) => [
        200,
        params.cursor
          ? { ...question, answers: [earlierAnswer], next_cursor: null }
          : { ...question, answers: [answer], next_cursor: 'earlier' },
      ]);
  });

  it('lists both pages after Show earlier answers', async () => {
    await openThread();

    await pressControl('Show earlier answers');

    expect(screen.getAllByText(/noon|until two/)).toHaveLength(2);
  });

  it('counts the answers of all pages and a new one', async () => {
    await openThread();

    await publishEvent('answer:created', { ...answer, id: 'new-answer' });

    expect(
      screen.getByText('3 answers from people on the spot')
    ).toBeOnTheScreen();
  });

  it('loads the page that contains the answer_id of a notification', async () => {
    await renderApp();

    await pressNotification({
      target_type: 'question',
      target_id: questionId,
      answer_id: earlierAnswer.id,
    });

    expect(screen.getByText('It opens at noon.')).toBeOnTheScreen();
  });
});

describe('a thread whose closes_at is an hour ahead of the phone’s clock', () => {
  it('closes when an answer fails with question_closed', async () => {
    socketServer.responders.set('answer:new', () =>
      createErrorBody('question_closed')
    );
    await openThread();

    await submitAnswer();

    expect(screen.getByText('No more answers can be added.')).toBeOnTheScreen();
  });

  it('is closed when the response has is_closed', async () => {
    respondWithThread({ is_closed: true });

    await openThread();

    expect(screen.getByText('No more answers can be added.')).toBeOnTheScreen();
  });
});

describe('a thread 1,010 m from the device', () => {
  it('shows the distance as 1.1 km', async () => {
    await openThread();

    await moveDevice(offsetNorth(CITY_CENTER, 1_010));

    expect(
      screen.getByText('1.1 km away. The limit is 1 km.')
    ).toBeOnTheScreen();
  });
});

describe('the Questions tab of Profile', () => {
  async function openOwnQuestions(questions) {
    api.onGet('/me/questions').reply(200, { questions, next_cursor: null });
    await openProfile({ user });
    await pressControl('Questions', 'tab');
  }

  it('opens a question, where its asker can close it', async () => {
    respondWithThread({ author: user });
    await openOwnQuestions([question]);

    await pressControl(/Is the market open/);

    expect(screen.getByLabelText('Close your question')).toBeOnTheScreen();
  });

  it.each([
    ['Live', {}],
    ['Closed', { closes_at: getTimestamp(-HOUR_MS), is_closed: true }],
    ['Hidden', { hidden_status: { hidden_by: 'moderator', reasons: [] } }],
  ])('labels a question as %s', async (label, fields) => {
    await openOwnQuestions([{ ...question, ...fields }]);

    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  it('opens Ask from its empty state', async () => {
    await openOwnQuestions([]);

    await pressControl('Ask');

    expect(screen.getByLabelText('Your question')).toBeOnTheScreen();
  });
});
