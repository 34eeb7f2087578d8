import { MINUTE_MS } from '@hereabouts/shared';
import { screen } from '@testing-library/react-native';
import {
  createPost,
  createStateEvent,
  getTimestamp,
} from '../../__tests__/support/factories';
import {
  firstPost,
  listTitles,
  publishEvent,
  secondPost,
} from '../../__tests__/support/liveFeed';
import {
  advanceTime,
  pressControl,
  renderApp,
  restartApp,
  setOnline,
} from '../../__tests__/support/testApp';
import { servePosts } from '../../__tests__/support/testMap';

beforeEach(async () => {
  servePosts([firstPost, secondPost]);
  await renderApp();
});

describe('a saved post that starts after the list’s response', () => {
  const scheduledPost = createPost({ starts_at: getTimestamp(MINUTE_MS) });

  beforeEach(async () => {
    await publishEvent('post:created', scheduledPost);
    await restartApp();
  });

  it('does not enter the feed without post:started', async () => {
    await advanceTime(MINUTE_MS);

    expect(screen.queryByText('1 new post')).toBeNull();
  });

  it('does not enter the map without post:started', async () => {
    await pressControl(/^Map/);

    await advanceTime(MINUTE_MS);

    expect(screen.getByText(/^2 posts within/)).toBeOnTheScreen();
  });

  it('enters the feed on post:started', async () => {
    await advanceTime(MINUTE_MS);

    await publishEvent('post:started', scheduledPost);

    expect(screen.getByText('1 new post')).toBeOnTheScreen();
  });

  it('enters the feed at starts_at while offline', async () => {
    await setOnline(false);

    await advanceTime(MINUTE_MS);

    expect(screen.getByText('1 new post')).toBeOnTheScreen();
  });
});

it('does not list a post that the last response omitted after a post:state with counts only', async () => {
  await setOnline(false);
  servePosts([secondPost]);
  await setOnline(true);

  await publishEvent(
    'post:state',
    createStateEvent(firstPost, { confirm_count: 1, revision: 2 })
  );

  expect(listTitles()).toEqual(['Second post']);
});
