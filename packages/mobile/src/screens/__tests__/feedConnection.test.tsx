import { screen } from '@testing-library/react-native';
import {
  createFeed,
  createStateEvent,
} from '../../__tests__/support/factories';
import {
  countFeedRequests,
  firstPost,
  listTitles,
  newPost,
  publishEvent,
  respondWithPosts,
  secondPost,
} from '../../__tests__/support/liveFeed';
import {
  advanceTime,
  api,
  pressControl,
  renderApp,
  restartApp,
  setAppState,
  setOnline,
  socketServer,
  triggerEvent,
} from '../../__tests__/support/testApp';
import { servePosts } from '../../__tests__/support/testMap';

beforeEach(async () => {
  respondWithPosts([firstPost, secondPost]);
  await renderApp();
  api.resetHistory();
});

describe('the connection', () => {
  it('does not poll while the socket is connected', async () => {
    await advanceTime(30_000);

    expect(countFeedRequests()).toBe(0);
  });

  it('polls every 10 s while the socket is down', async () => {
    await triggerEvent(() => socketServer.stop());

    await advanceTime(20_500);

    expect(countFeedRequests()).toBe(2);
  });

  it('keeps the order of the cards when a poll changes it', async () => {
    await triggerEvent(() => socketServer.stop());
    respondWithPosts([{ ...secondPost, state: 'verified' }, firstPost]);

    await advanceTime(10_000);

    expect(screen.getByText('Verified')).toBeOnTheScreen();
    expect(listTitles()).toEqual(['First post', 'Second post']);
  });

  it('shows a change made between the first response and room:join', async () => {
    const responses = [firstPost, { ...firstPost, state: 'verified' }];
    api
      .onGet('/feed')
      .reply(() => [200, createFeed({ posts: [responses.shift()] })]);

    await restartApp();

    expect(screen.getByText('Verified')).toBeOnTheScreen();
  });

  it('refetches /feed but not /me within 10 s of a reconnection', async () => {
    await triggerEvent(() => socketServer.stop());
    await triggerEvent(() => socketServer.restart());

    await advanceTime(10_000);

    const urls = api.history.get.map(request => request.url);
    expect(urls).toContain('/feed');
    expect(urls).not.toContain('/me');
  });

  it('refetches /feed once after being offline', async () => {
    await setOnline(false);

    await setOnline(true);
    await advanceTime(10_000);

    expect(countFeedRequests()).toBe(1);
  });

  it('omits a post that was removed while the socket was disconnected', async () => {
    await triggerEvent(() => socketServer.stop());
    respondWithPosts([secondPost]);
    await triggerEvent(() => socketServer.restart());

    await advanceTime(10_000);

    expect(listTitles()).toEqual(['Second post']);
  });

  it('rejoins the feed’s rooms after a reconnection', async () => {
    await triggerEvent(() => socketServer.stop());
    await triggerEvent(() => socketServer.restart());

    await publishEvent(
      'post:state',
      createStateEvent(firstPost, { state: 'verified' })
    );

    expect(screen.getByText('Verified')).toBeOnTheScreen();
  });

  it('closes the socket in the background', async () => {
    await setAppState('background');

    expect(socketServer.listConnectedSockets()).toEqual([]);
  });

  it('does not poll in the background', async () => {
    await setAppState('background');

    await advanceTime(30_000);

    expect(countFeedRequests()).toBe(0);
  });

  it('shows new posts on the return to the foreground', async () => {
    await setAppState('background');
    respondWithPosts([newPost, firstPost]);

    await setAppState('active');

    expect(listTitles()).toContain('New post');
  });
});

describe('the map’s list, opened after the feed has loaded', () => {
  beforeEach(async () => {
    servePosts([firstPost, secondPost]);
    await pressControl(/^Map/);
    await pressControl(/^2 posts within/);
  });

  it('does not refetch /feed', () => {
    expect(countFeedRequests()).toBe(0);
  });

  it('inserts a post on post:created', async () => {
    await publishEvent('post:created', newPost);

    expect(listTitles()).toContain('New post');
  });
});
