import { HOUR_MS } from '@hereabouts/shared';
import { screen } from '@testing-library/react-native';
import {
  CITY_CENTER,
  getTimestamp,
  offsetNorth,
} from '../../__tests__/support/factories';
import {
  answer,
  openPulse,
  openThread,
  publishEvent,
  question,
  questionId,
  respondWithThread,
  threadUrl,
} from '../../__tests__/support/pulse';
import {
  advanceTime,
  api,
  moveDevice,
  setOnline,
  socketServer,
  triggerEvent,
} from '../../__tests__/support/testApp';

beforeEach(() => {
  api.onGet('/questions').reply(200, { questions: [question] });
  respondWithThread();
});

describe('the list', () => {
  it('shows "You can answer" for a question within 1 km', async () => {
    await openPulse();

    expect(screen.getByText('You can answer')).toBeOnTheScreen();
  });

  it('shows "Get closer to answer" for a question 1.1 km away', async () => {
    await openPulse();

    await moveDevice(offsetNorth(CITY_CENTER, 1_100));

    expect(screen.getByText('Get closer to answer')).toBeOnTheScreen();
  });

  it('shows the cached questions after a 300 m move while offline', async () => {
    await openPulse();
    await setOnline(false);

    await moveDevice(offsetNorth(CITY_CENTER, 300));

    expect(screen.getByText(question.text)).toBeOnTheScreen();
  });
});

describe('reading a thread', () => {
  it('shows an answer once after two identical answer:created events', async () => {
    await openThread();

    await publishEvent('answer:created', answer);
    await publishEvent('answer:created', answer);

    expect(screen.getAllByText(answer.text)).toHaveLength(1);
  });

  it('shows an answer created between the first response and room:join', async () => {
    const threads = [
      { ...question, answers: [] },
      { ...question, answers: [answer] },
    ];
    api.onGet(threadUrl).reply(() => [200, threads.shift()]);

    await openThread();

    expect(screen.getByText(answer.text)).toBeOnTheScreen();
  });

  it('removes an answer on answer:removed', async () => {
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
    await advanceTime(10_000);

    expect(screen.getAllByText(answer.text)).toHaveLength(1);
  });

  it('becomes read-only at closes_at', async () => {
    respondWithThread({ closes_at: getTimestamp(5_000) });
    await openThread();

    await advanceTime(6_000);

    expect(screen.getByText('This question has closed')).toBeOnTheScreen();
  });

  it('shows "Nobody answered" for a closed question without answers', async () => {
    respondWithThread({ closes_at: getTimestamp(-HOUR_MS) });

    await openThread();

    expect(screen.getByText(/Nobody answered/)).toBeOnTheScreen();
  });

  it('removes the answer input on question:closed', async () => {
    await openThread();

    await publishEvent('question:closed', {
      question_id: questionId,
      closes_at: getTimestamp(),
    });

    expect(screen.queryByLabelText('Your answer')).toBeNull();
  });

  it('removes the answer input on question:closed when the device clock is 1 minute behind', async () => {
    await openThread();

    await publishEvent('question:closed', {
      question_id: questionId,
      closes_at: getTimestamp(60_000),
    });
    await advanceTime(1_000);

    expect(screen.queryByLabelText('Your answer')).toBeNull();
  });
});
