import { screen } from '@testing-library/react-native';
import {
  CHICAGO,
  CITY_CENTER,
  createErrorBody,
  getTimestamp,
  offsetNorth,
} from '../../__tests__/support/factories';
import {
  answer,
  openPulse,
  openThread,
  question,
  respondWithThread,
  submitAnswer,
  threadUrl,
  user,
} from '../../__tests__/support/pulse';
import {
  api,
  device,
  listRequests,
  moveDevice,
  pressControl,
  restartApp,
  socketServer,
  triggerEvent,
  typeText,
} from '../../__tests__/support/testApp';
import { LocationError } from '../../services/deviceServices';

beforeEach(() => {
  api.onGet('/questions').reply(200, { questions: [question] });
  respondWithThread();
});

describe('answering', () => {
  it('sends the answer over the socket with the device position', async () => {
    socketServer.responders.set('answer:new', () => ({ data: answer }));
    const manualPlace = { ...CHICAGO, ...offsetNorth(CITY_CENTER, 2_000) };
    await openThread({ preferences: { manualPlace } });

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

  it('preserves the input after rate_limited', async () => {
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

    await pressControl('Send answer');

    const ids = listRequests('post', `${threadUrl}/answers`).map(
      request => request.body.id
    );
    expect(ids).toEqual([ids[0], ids[0], ids[0], ids[0]]);
  });

  it('shows "Get closer to answer" 3 km from the question', async () => {
    await openThread();

    await moveDevice(offsetNorth(CITY_CENTER, 3_000));

    expect(screen.getByText('Get closer to answer')).toBeOnTheScreen();
  });

  it('opens sign-in for a signed-out user', async () => {
    await openThread({ user: null });

    await pressControl('Sign in to answer');

    expect(screen.getByLabelText('E-mail address')).toBeOnTheScreen();
  });
});

describe('asking', () => {
  async function typeQuestion(text = question.text, options = {}) {
    await openPulse(options);
    await pressControl('Ask');
    await typeText('Your question', text);
  }

  it('sends the chosen lifetime', async () => {
    await typeQuestion();

    await pressControl('6 hours', 'tab');
    await pressControl('Ask people nearby');

    expect(listRequests('post', '/questions')[0].body.lifetime_hours).toBe(6);
  });

  it('centers the circle on the position from GET /question-preview', async () => {
    api.onGet('/question-preview').reply(200, { lat: 41.909, lng: -87.678 });

    await typeQuestion();

    expect(
      screen.getByTestId('shaded-circle', { includeHiddenElements: true }).props
        .center
    ).toEqual({ latitude: 41.909, longitude: -87.678 });
  });

  it('opens the new thread', async () => {
    api.onPost('/questions').reply(201, question);
    await typeQuestion();

    await pressControl('Ask people nearby');

    expect(screen.getByText('Closes in 1 hour')).toBeOnTheScreen();
  });

  it('requests the notification permission after the question is created', async () => {
    device.notifications.hasPermission.mockResolvedValue(false);
    api.onPost('/questions').reply(201, question);
    await typeQuestion();

    await pressControl('Ask people nearby');

    expect(device.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('shows the length error for a question of 3 characters', async () => {
    await typeQuestion('Eh?');

    await pressControl('Ask people nearby');

    expect(screen.getByText('Use at least 5 characters')).toBeOnTheScreen();
  });

  it('sends the position of the manual area without a device position', async () => {
    device.location.getPosition.mockRejectedValue(new LocationError('blocked'));
    await typeQuestion(question.text, {
      preferences: { manualPlace: CHICAGO },
    });

    await pressControl('Ask people nearby');

    expect(listRequests('post', '/questions')[0].body).toMatchObject({
      lat: 41.85,
      lng: -87.65,
    });
  });

  it('opens sign-in on the next submit after a 401', async () => {
    api.onPost('/questions').reply(401, createErrorBody('unauthenticated'));
    await typeQuestion();
    await pressControl('Ask people nearby');

    await pressControl('Ask people nearby');

    expect(screen.getByLabelText('E-mail address')).toBeOnTheScreen();
  });

  it('keeps the draft across a restart', async () => {
    await typeQuestion();

    await restartApp();
    await pressControl(/Pulse/);
    await pressControl('Ask');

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

    await pressControl('Close your question');
    await pressControl('Close question');

    expect(screen.getByText('This question has closed')).toBeOnTheScreen();
  });
});
