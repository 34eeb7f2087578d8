import { DAY_MS, HOUR_MS, MINUTE_MS } from '@hereabouts/shared';
import { screen } from '@testing-library/react-native';
import {
  createSafetyPost,
  mockAlerts,
  mockNotifications,
  pressNotification,
  publishAreaEvent,
} from '../../__tests__/support/alerts';
import { getTimestamp } from '../../__tests__/support/factories';
import { createNotification } from '../../__tests__/support/profile';
import {
  api,
  listRequests,
  pressControl,
  renderApp,
  restartApp,
} from '../../__tests__/support/testApp';

const post = createSafetyPost();

async function openNotifications() {
  await pressControl(/^Profile/);
  await pressControl(/^Notifications/);
}

function listCardLabels() {
  return screen
    .queryAllByLabelText(/^Unread, /)
    .map(card => card.props.accessibilityLabel);
}

beforeEach(() => mockAlerts([post]));

describe('an area alert in Notifications', () => {
  it('is listed for a signed-out user', async () => {
    await renderApp({ user: null });

    await openNotifications();

    expect(listCardLabels()).toEqual([
      'Unread, Safety alert nearby, Underpass is flooded, just now',
    ]);
  });

  it('is listed after a restart without a server', async () => {
    await renderApp();
    api.onGet('/alerts').networkError();
    api.onGet('/me/notifications').networkError();

    await restartApp();
    await openNotifications();

    expect(listCardLabels()).toHaveLength(1);
  });

  it('is ordered by time among the server’s notifications', async () => {
    mockAlerts([{ ...post, created_at: getTimestamp(-MINUTE_MS) }]);
    mockNotifications([
      createNotification({ title: 'Newer' }),
      createNotification({
        title: 'Older',
        created_at: getTimestamp(-HOUR_MS),
      }),
    ]);
    await renderApp();

    await openNotifications();

    expect(listCardLabels().map(label => label.split(', ')[1])).toEqual([
      'Newer',
      'Safety alert nearby',
      'Older',
    ]);
  });

  it('is omitted when the server has a notification for its post', async () => {
    mockNotifications([createNotification({ target_id: post.id })]);
    await renderApp();

    await openNotifications();

    expect(listCardLabels()).toEqual([
      'Unread, New post from @north_ave, Tacos on Damen, just now',
    ]);
  });

  it('shows the edited title after post:updated', async () => {
    await renderApp();
    await openNotifications();

    await publishAreaEvent('post:updated', {
      ...post,
      title: 'Wire down',
      revision: 1,
    });

    expect(listCardLabels()).toEqual([
      'Unread, Safety alert nearby, Wire down, just now',
    ]);
  });

  it('is deleted after post:removed', async () => {
    await renderApp();
    await openNotifications();

    await publishAreaEvent('post:removed', { post_id: post.id, revision: 1 });

    expect(screen.getByText('No notifications yet')).toBeOnTheScreen();
  });

  it('is deleted when the author of its ended post is blocked', async () => {
    mockAlerts([post, createSafetyPost({ title: 'Wire down' })]);
    api.onGet(`/posts/${post.id}`).reply(200, post);
    api.onPut(`/me/blocks/${post.author.id}`).reply(204);
    await renderApp();
    jest.setSystemTime(Date.now() + 3 * HOUR_MS);
    await openNotifications();
    await pressControl(/Underpass is flooded/);

    await pressControl('Report or block');
    await pressControl('Block @north_ave');
    await pressControl('Block');

    expect(screen.queryByText('Underpass is flooded')).toBeNull();
    expect(screen.getByText('Wire down')).toBeOnTheScreen();
  });

  it('keeps the title of revision 2 when post:updated with revision 1 arrives later', async () => {
    mockAlerts([{ ...post, title: 'Wire down', revision: 2 }]);
    await renderApp();
    await openNotifications();

    await publishAreaEvent('post:updated', { ...post, revision: 1 });

    expect(listCardLabels()).toEqual([
      'Unread, Safety alert nearby, Wire down, just now',
    ]);
  });

  it('is deleted after post:removed when the response is truncated', async () => {
    mockAlerts([post], ['safety']);
    await renderApp();
    await openNotifications();

    await publishAreaEvent('post:removed', { post_id: post.id, revision: 1 });

    expect(screen.getByText('No notifications yet')).toBeOnTheScreen();
  });

  it('is deleted when GET /posts/:id returns 404', async () => {
    api.onGet(`/posts/${post.id}`).reply(404, { error: { code: 'not_found' } });
    await renderApp();
    await openNotifications();

    await pressControl(/Underpass is flooded/);
    await pressControl('Back');

    expect(screen.getByText('No notifications yet')).toBeOnTheScreen();
  });

  it('is deleted after a block of its author while GET /alerts is pending', async () => {
    mockAlerts([
      post,
      createSafetyPost({ title: 'Wire down', author: post.author }),
    ]);
    api.onGet(`/posts/${post.id}`).reply(200, post);
    api.onPut(`/me/blocks/${post.author.id}`).reply(204);
    await renderApp();
    api.onGet('/alerts').reply(() => new Promise(() => {}));
    await restartApp();
    await openNotifications();
    await pressControl(/Underpass is flooded/);

    await pressControl('Report or block');
    await pressControl('Block @north_ave');
    await pressControl('Block');

    expect(screen.getByText('No notifications yet')).toBeOnTheScreen();
  });

  it('stays when a truncated response omits its post', async () => {
    await renderApp();
    mockAlerts([], ['safety']);

    await restartApp();
    await openNotifications();

    expect(listCardLabels()).toHaveLength(1);
  });

  it.each([
    ['is deleted if its post disappeared before ends_at', HOUR_MS, 0],
    ['stays after the ends_at of its post', 3 * HOUR_MS, 1],
    ['is deleted after 90 days', 91 * DAY_MS, 0],
  ])('%s', async (_title, elapsedMs, expectedCount) => {
    await renderApp();
    mockAlerts([]);
    jest.setSystemTime(Date.now() + elapsedMs);

    await restartApp();
    await openNotifications();

    expect(listCardLabels()).toHaveLength(expectedCount);
  });
});

describe('the unread count of the Profile tab', () => {
  it('includes an area alert', async () => {
    await renderApp();

    expect(screen.getByLabelText('Profile, 1 unread')).toBeOnTheScreen();
  });

  it('excludes an alert whose post was opened', async () => {
    mockAlerts([post, createSafetyPost()]);
    api.onGet(`/posts/${post.id}`).reply(200, post);
    await renderApp();

    await pressNotification({ target_type: 'post', target_id: post.id });
    await pressControl('Back');

    expect(screen.getByLabelText('Profile, 1 unread')).toBeOnTheScreen();
  });
});

describe('the safety row of the feed', () => {
  it('counts the safety posts of the selected tab', async () => {
    mockAlerts([
      post,
      createSafetyPost(),
      createSafetyPost({ starts_at: getTimestamp(HOUR_MS) }),
      createSafetyPost({ category: 'deal' }),
    ]);

    await renderApp();

    expect(screen.getByText('2 safety alerts nearby')).toBeOnTheScreen();
  });

  it('shows the count of a truncated response as a minimum', async () => {
    mockAlerts([post, createSafetyPost()], ['safety']);

    await renderApp();

    expect(screen.getByText('2+ safety alerts nearby')).toBeOnTheScreen();
  });

  it('counts a post from post:created', async () => {
    await renderApp();

    await publishAreaEvent('post:created', createSafetyPost());

    expect(screen.getByText('2 safety alerts nearby')).toBeOnTheScreen();
  });

  it('applies the safety filter and disappears when pressed', async () => {
    await renderApp();

    await pressControl('1 safety alert nearby');

    expect(listRequests('get', '/feed').at(-1).params.category).toBe('safety');
    expect(screen.queryByText('1 safety alert nearby')).toBeNull();
  });
});
