import { screen } from '@testing-library/react-native';
import {
  createFeed,
  createFix,
  createPost,
} from '../../__tests__/support/factories';
import {
  openThread,
  question,
  respondWithThread,
  submitAnswer,
} from '../../__tests__/support/pulse';
import {
  api,
  device,
  listRequests,
  pressControl,
  renderApp,
  socketServer,
} from '../../__tests__/support/testApp';

const WARNING = 'Your phone is using a mock location. Turn it off first.';

describe('a mocked position', () => {
  beforeEach(() =>
    device.location.requestPosition.mockResolvedValue({
      ...createFix(),
      isMocked: true,
    })
  );

  it('shows a warning and sends no vote', async () => {
    const post = createPost();
    api.onGet('/feed').reply(200, createFeed({ posts: [post] }));
    await renderApp();

    await pressControl(/^Confirm, 0,/);

    expect(screen.getByText(WARNING)).toBeOnTheScreen();
    expect(listRequests('put', `/posts/${post.id}/vote`)).toEqual([]);
  });

  it('shows a warning and sends no answer', async () => {
    api.onGet('/questions').reply(200, { questions: [question] });
    respondWithThread();
    await openThread();

    await submitAnswer();

    expect(screen.getByText(WARNING)).toBeOnTheScreen();
    expect(socketServer.receivedEvents.map(({ name }) => name)).not.toContain(
      'answer:new'
    );
  });
});
