import { HOUR_MS } from '@hereabouts/shared';
import { screen } from '@testing-library/react-native';
import { v4 as createUuid } from 'uuid';
import {
  CHICAGO,
  CITY_CENTER,
  createAuthor,
  createErrorBody,
  createUser,
  getTimestamp,
  offsetNorth,
} from '../../__tests__/support/factories';
import {
  advanceTime,
  api,
  device,
  listRequests,
  moveDevice,
  press,
  renderApp,
  restartApp,
  setOnline,
  socketServer,
  triggerEvent,
  typeText,
} from '../../__tests__/support/testApp';
import { LocationError } from '../../services/deviceServices';

const user = createUser();
const questionId = createUuid();
const threadUrl = `/questions/${questionId}`;
const question = {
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
const answer = {
  id: createUuid(),
  question_id: questionId,
  author: createAuthor(),
  text: 'Yes, until two.',
  created_at: getTimestamp(),
};

function respondWithThread(fields = {}) {
  api.onGet(threadUrl).reply(200, { ...question, answers: [], ...fields });
}

function publishEvent(name, payload) {
  return triggerEvent(() =>
    socketServer.publish(question.room_id, name, payload)
  );
}

async function openPulse(options = {}) {
  await renderApp({ user, ...options });
  await press(/Pulse/);
}

async function openThread(options = {}) {
  await openPulse(options);
  await press(/Is the market open/);
}

async function submitAnswer() {
  await typeText('Your answer', answer.text);
  await press('Send answer');
}

beforeEach(() => {
  api.onGet('/questions').reply(200, { questions: [question] });
  respondWithThread();
});

describe('the list', () => {
  it('marks a question that is in range', async () => {
    await openPulse();

    expect(screen.getByText('You can answer')).toBeOnTheScreen();
  });

  it('marks a question that is out of range', async () => {
    await openPulse();

    await moveDevice(offsetNorth(CITY_CENTER, 1_100));

    expect(screen.getByText('Get closer to answer')).toBeOnTheScreen();
  });

  it('keeps its questions while the user walks on offline', async () => {
    await openPulse();
    await setOnline(false);

    await moveDevice(offsetNorth(CITY_CENTER, 300));

    expect(screen.getByText(question.text)).toBeOnTheScreen();
  });
});

describe('reading a thread', () => {
  it('shows an answer that arrives twice once', async () => {
    await openThread();

    await publishEvent('answer:created', answer);
    await publishEvent('answer:created', answer);

    expect(screen.getAllByText(answer.text)).toHaveLength(1);
  });

  it('shows an answer made between the first response and the join', async () => {
    const threads = [
      { ...question, answers: [] },
      { ...question, answers: [answer] },
    ];
    api.onGet(threadUrl).reply(() => [200, threads.shift()]);

    await openThread();

    expect(screen.getByText(answer.text)).toBeOnTheScreen();
  });

  it('drops a removed answer', async () => {
    respondWithThread({ answers: [answer] });
    await openThread();

    await publishEvent('answer:removed', {
      answer_id: answer.id,
      question_id: questionId,
    });

    expect(screen.queryByText(answer.text)).toBeNull();
  });

  it('polls for answers while the socket is down', async () => {
    await openThread();
    await triggerEvent(() => socketServer.stop());
    respondWithThread({ answers: [answer] });

    await advanceTime(10_000);

    expect(screen.getByText(answer.text)).toBeOnTheScreen();
  });

  it('shows a missed answer after a reconnect', async () => {
    await openThread();
    await triggerEvent(() => socketServer.stop());
    respondWithThread({ answers: [answer] });

    await triggerEvent(() => socketServer.restart());

    expect(screen.getAllByText(answer.text)).toHaveLength(1);
  });

  it('turns read-only at closes_at', async () => {
    respondWithThread({ closes_at: getTimestamp(5_000) });
    await openThread();

    await advanceTime(6_000);

    expect(screen.getByText('This question has closed')).toBeOnTheScreen();
  });

  it('promises no answers once it has closed', async () => {
    respondWithThread({ closes_at: getTimestamp(-HOUR_MS) });

    await openThread();

    expect(screen.getByText(/Nobody answered/)).toBeOnTheScreen();
  });

  it('turns read-only when the asker closes it', async () => {
    await openThread();

    await publishEvent('question:closed', {
      question_id: questionId,
      closes_at: getTimestamp(),
    });

    expect(screen.queryByLabelText('Your answer')).toBeNull();
  });

  it('turns read-only on a phone whose clock is a minute behind', async () => {
    await openThread();

    await publishEvent('question:closed', {
      question_id: questionId,
      closes_at: getTimestamp(60_000),
    });
    await advanceTime(1_000);

    expect(screen.queryByLabelText('Your answer')).toBeNull();
  });
});

describe('answering', () => {
  it('sends the answer over the socket with the device position', async () => {
    socketServer.responders.set('answer:new', () => ({ data: answer }));
    await openThread({ preferences: { manualPlace: CHICAGO } });

    await submitAnswer();

    expect(socketServer.receivedEvents.at(-1)).toMatchObject({
      name: 'answer:new',
      request: { text: answer.text, ...CITY_CENTER },
    });
  });

  it('clears the input once the answer is stored', async () => {
    socketServer.responders.set('answer:new', () => ({ data: answer }));
    await openThread();

    await submitAnswer();

    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('');
  });

  it('sends the answer over HTTP while the socket is down', async () => {
    api.onPost(`${threadUrl}/answers`).reply(201, answer);
    await openThread();
    await triggerEvent(() => socketServer.stop());

    await submitAnswer();

    expect(screen.getByText(answer.text)).toBeOnTheScreen();
  });

  it('keeps the text of a refused answer', async () => {
    socketServer.responders.set('answer:new', () =>
      createErrorBody('rate_limited')
    );
    await openThread();

    await submitAnswer();

    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue(
      answer.text
    );
  });

  it('repeats a failed answer under the same id', async () => {
    api.onPost(`${threadUrl}/answers`).timeout();
    await openThread();
    await submitAnswer();

    await press('Send answer');

    const ids = listRequests('post', `${threadUrl}/answers`).map(
      request => request.body.id
    );
    expect(ids).toEqual([ids[0], ids[0], ids[0], ids[0]]);
  });

  it('tells a user 3 km away to get closer', async () => {
    await openThread();

    await moveDevice(offsetNorth(CITY_CENTER, 3_000));

    expect(screen.getByText('Get closer to answer')).toBeOnTheScreen();
  });

  it('asks a signed-out user to sign in', async () => {
    await openThread({ user: null });

    await press('Sign in to answer');

    expect(screen.getByLabelText('E-mail address')).toBeOnTheScreen();
  });
});

describe('asking', () => {
  async function typeQuestion(text = question.text, options = {}) {
    await openPulse(options);
    await press('Ask');
    await typeText('Your question', text);
  }

  it('sends the chosen lifetime', async () => {
    await typeQuestion();

    await press('6 hours', 'tab');
    await press('Ask people nearby');

    expect(listRequests('post', '/questions')[0].body.lifetime_hours).toBe(6);
  });

  it('opens the new thread', async () => {
    api.onPost('/questions').reply(201, question);
    await typeQuestion();

    await press('Ask people nearby');

    expect(screen.getByText('Closes in 1 hour')).toBeOnTheScreen();
  });

  it('requests the notification permission for its answers', async () => {
    device.notifications.hasPermission.mockResolvedValue(false);
    api.onPost('/questions').reply(201, question);
    await typeQuestion();

    await press('Ask people nearby');

    expect(device.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('names a question that is too short', async () => {
    await typeQuestion('Eh?');

    await press('Ask people nearby');

    expect(screen.getByText('Use at least 5 characters')).toBeOnTheScreen();
  });

  it('asks at the manual area without a device position', async () => {
    device.location.getPosition.mockRejectedValue(new LocationError('blocked'));
    await typeQuestion(question.text, {
      preferences: { manualPlace: CHICAGO },
    });

    await press('Ask people nearby');

    expect(listRequests('post', '/questions')[0].body).toMatchObject({
      lat: 41.85,
      lng: -87.65,
    });
  });

  it('offers sign-in when the session has ended meanwhile', async () => {
    api.onPost('/questions').reply(401, createErrorBody('unauthenticated'));
    await typeQuestion();
    await press('Ask people nearby');

    await press('Ask people nearby');

    expect(screen.getByLabelText('E-mail address')).toBeOnTheScreen();
  });

  it('keeps the draft across a restart', async () => {
    await typeQuestion();

    await restartApp();
    await press(/Pulse/);
    await press('Ask');

    expect(screen.getByLabelText('Your question')).toHaveDisplayValue(
      question.text
    );
  });

  it('closes the user’s own question after a confirmation', async () => {
    socketServer.responders.set('question:close', () => ({
      data: { ...question, closes_at: getTimestamp() },
    }));
    respondWithThread({ author: user });
    await openThread();

    await press('Close your question');
    await press('Close question');

    expect(screen.getByText('This question has closed')).toBeOnTheScreen();
  });
});
