import { DAY_MS } from '@hereabouts/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { mockNotifications } from '../../__tests__/support/alerts';
import {
  createFeed,
  createUser,
  getTimestamp,
} from '../../__tests__/support/factories';
import {
  firstPost,
  listTitles,
  publishEvent,
  respondWithPosts,
  secondPost,
} from '../../__tests__/support/liveFeed';
import {
  createNotification,
  openSettings,
  signOut,
} from '../../__tests__/support/profile';
import {
  openThread,
  question,
  respondWithThread,
} from '../../__tests__/support/pulse';
import {
  advanceTime,
  api,
  deferResponses,
  listRequests,
  pressControl,
  pressPostCard,
  renderApp,
  restartApp,
  setAppState,
  setOnline,
  socketServer,
  triggerEvent,
  typeText,
  withholdResponse,
} from '../../__tests__/support/testApp';

describe('signing in from a tap on Confirm', () => {
  async function confirmAndSignIn() {
    await pressControl(/^Confirm, 0,/);
    await typeText('E-mail address', 'resident@example.org');
    await pressControl('Send code');
    await typeText('Code', '123456');
    await pressControl('Sign in');
  }

  beforeEach(async () => {
    const user = createUser();
    api.onPost('/auth/codes').reply(204);
    api.onPost('/auth/sessions').reply(200, { token: 'new-token', user });
    api.onGet('/me').reply(200, user);
    api.onPut(`/posts/${firstPost.id}/vote`).reply(200, {
      ...firstPost,
      confirm_count: 1,
      viewer_vote: 'confirm',
      revision: 1,
    });
    respondWithPosts([firstPost]);
    await renderApp({ user: null });
  });

  it('keeps the vote when an older /feed response arrives after it', async () => {
    const respond = deferResponses(api.onGet('/feed'));
    await confirmAndSignIn();

    await respond(200, createFeed({ posts: [firstPost] }));

    expect(
      screen.getByRole('button', { name: /^Confirmed, 1,/ })
    ).toBeSelected();
  });

  it('does not remount the feed list', async () => {
    const list = screen.getByTestId('feed-list');

    await confirmAndSignIn();

    expect(screen.getByTestId('feed-list') === list).toBe(true);
  });

  it('removes stored posts by an author whom the account blocks', async () => {
    await publishEvent('post:created', {
      ...secondPost,
      starts_at: getTimestamp(DAY_MS),
      ends_at: getTimestamp(2 * DAY_MS),
    });
    api.onGet('/me/blocks').reply(200, { users: [secondPost.author] });
    await confirmAndSignIn();
    await setOnline(false);

    await pressControl('Tomorrow', 'tab');

    expect(listTitles()).toEqual([]);
  });
});

it('shows no viewer_vote after sign-out while no response arrives', async () => {
  respondWithPosts([{ ...firstPost, viewer_vote: 'confirm' }]);
  await openSettings();
  api.onGet('/feed').reply(withholdResponse);

  await signOut();
  await pressControl(/^Feed/);

  expect(screen.queryByRole('button', { name: /^Confirmed/ })).toBeNull();
});

it('does not send a queued vote after sign-out', async () => {
  respondWithPosts([firstPost]);
  const voteUrl = `/posts/${firstPost.id}/vote`;
  const respond = deferResponses(api.onPut(voteUrl));
  await renderApp();
  await pressControl(/^Confirm, 0,/);
  await pressControl(/^Dispute, 0,/);
  await pressControl(/^Profile/);
  await pressControl(/^Settings/);

  await signOut();
  await respond(200, firstPost);

  expect(listRequests('put', voteUrl)).toHaveLength(1);
});

describe('blocking an author while no response arrives', () => {
  beforeEach(async () => {
    respondWithPosts([firstPost, secondPost]);
    api.onPut(`/me/blocks/${firstPost.author.id}`).reply(204);
    mockNotifications([createNotification({ body: 'Quoted text' })]);
    await renderApp();
    await advanceTime(5_000);
    api.onGet('/me/notifications').reply(withholdResponse);
    api.onGet('/feed').reply(withholdResponse);
    api.onGet('/map').reply(withholdResponse);
    await pressPostCard('First post');
    await pressControl('Report or block');
    await pressControl('Block @north_ave');
    await pressControl('Block');
  });

  it('removes their cards', () => {
    expect(listTitles()).toEqual(['Second post']);
  });

  it('removes their pins', async () => {
    await pressControl(/^Map/);

    expect(
      screen.getAllByTestId(/^map-pin/).map(pin => pin.props.testID)
    ).toEqual([`map-pin-${secondPost.id}`]);
  });

  it('removes the notifications that quote them', async () => {
    await pressControl(/^Profile/);

    await pressControl(/^Notifications/);

    expect(screen.queryByText('Quoted text')).toBeNull();
  });

  it('removes their saved cards', async () => {
    await restartApp();

    expect(listTitles()).toEqual(['Second post']);
  });

  it('removes their posts from storage before the next periodic save', async () => {
    const storedValues = await AsyncStorage.getMany(
      await AsyncStorage.getAllKeys()
    );

    expect(Object.values(storedValues).join()).not.toContain('First post');
  });
});

describe('a block on another device', () => {
  beforeEach(async () => {
    respondWithPosts([firstPost, secondPost]);
    await renderApp();
    api.onGet('/feed').reply(withholdResponse);
    api.onGet('/me/blocks').reply(200, { users: [firstPost.author] });
  });

  const publishBlocksChanged = () =>
    triggerEvent(() => socketServer.publish(null, 'blocks:changed', {}));

  it('removes the author’s cards on blocks:changed', async () => {
    await publishBlocksChanged();

    expect(listTitles()).toEqual(['Second post']);
  });

  it('removes the author’s saved cards after a restart', async () => {
    await restartApp();

    expect(listTitles()).toEqual(['Second post']);
  });

  it('removes the author’s cards after a return to the foreground', async () => {
    await setAppState('background');

    await setAppState('active');

    expect(listTitles()).toEqual(['Second post']);
  });

  it('is reverted on blocks:changed for the unblock', async () => {
    await publishBlocksChanged();
    respondWithPosts([firstPost, secondPost]);
    api.onGet('/me/blocks').reply(200, { users: [] });

    await publishBlocksChanged();

    expect(listTitles()).toEqual(['First post', 'Second post']);
  });
});

it('removes a blocked author’s question from the list while no response arrives', async () => {
  api.onGet('/questions').reply(200, { questions: [question] });
  api.onPut(`/me/blocks/${question.author.id}`).reply(204);
  respondWithThread();
  await openThread();
  api.onGet('/questions').reply(withholdResponse);

  await pressControl('Report or block');
  await pressControl('Block @north_ave');
  await pressControl('Block');

  expect(screen.queryByText(question.text)).toBeNull();
});
