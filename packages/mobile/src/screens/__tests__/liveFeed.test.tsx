import { screen } from '@testing-library/react-native';
import {
  CITY_CENTER,
  createFeed,
  createPost,
  createStateEvent,
  offsetNorth,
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
  deferResponses,
  pressControl,
  renderApp,
  restartApp,
  setAppState,
  socketServer,
  triggerEvent,
} from '../../__tests__/support/testApp';

beforeEach(async () => {
  respondWithPosts([firstPost, secondPost]);
  await renderApp();
  api.resetHistory();
});

describe('live events', () => {
  it('changes a badge without moving its card', async () => {
    await publishEvent(
      'post:state',
      createStateEvent(secondPost, { state: 'verified' })
    );

    expect(screen.getByText('Verified')).toBeOnTheScreen();
    expect(listTitles()).toEqual(['First post', 'Second post']);
  });

  it('ignores an event that is older than the card', async () => {
    await publishEvent(
      'post:state',
      createStateEvent(firstPost, { confirm_count: 2, revision: 2 })
    );

    await publishEvent(
      'post:state',
      createStateEvent(firstPost, { confirm_count: 1, revision: 1 })
    );

    expect(
      screen.getByRole('button', { name: 'Confirm, 2' })
    ).toBeOnTheScreen();
  });

  it('shows an edit', async () => {
    await publishEvent('post:updated', {
      ...firstPost,
      title: 'Edited post',
      revision: 1,
    });

    expect(listTitles()).toEqual(['Edited post', 'Second post']);
  });

  it('drops a post that an edit has moved to another tab', async () => {
    respondWithPosts([secondPost]);

    await publishEvent('post:updated', { ...firstPost, revision: 1 });

    expect(listTitles()).toEqual(['Second post']);
  });

  it('drops a removed post', async () => {
    await publishEvent('post:removed', { post_id: firstPost.id });

    expect(listTitles()).toEqual(['Second post']);
  });

  it('holds a new post back', async () => {
    respondWithPosts([newPost, firstPost, secondPost]);

    await publishEvent('post:created', newPost);

    expect(listTitles()).toEqual(['First post', 'Second post']);
  });

  it('shows a new post when its pill is pressed', async () => {
    respondWithPosts([newPost, firstPost, secondPost]);
    await publishEvent('post:created', newPost);

    await pressControl('1 new post');

    expect(listTitles()).toContain('New post');
  });

  it('refetches twice for a burst of new posts', async () => {
    const respond = deferResponses(api.onGet('/feed'));

    for (let index = 0; index < 5; index++)
      await publishEvent('post:created', createPost());
    await respond(200, createFeed());

    expect(countFeedRequests()).toBe(2);
  });

  it('does not refetch for a new post outside the radius', async () => {
    await publishEvent(
      'post:created',
      createPost({ position: offsetNorth(CITY_CENTER, 3_100) })
    );

    expect(countFeedRequests()).toBe(0);
  });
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

  it('shows a change made between the first response and the join', async () => {
    const responses = [firstPost, { ...firstPost, state: 'verified' }];
    api
      .onGet('/feed')
      .reply(() => [200, createFeed({ posts: [responses.shift()] })]);

    await restartApp();

    expect(screen.getByText('Verified')).toBeOnTheScreen();
  });

  it('refetches after a reconnect', async () => {
    await triggerEvent(() => socketServer.stop());

    await triggerEvent(() => socketServer.restart());
    await advanceTime(10_000);

    expect(countFeedRequests()).toBe(1);
  });

  it('rejoins its rooms after a reconnect', async () => {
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
