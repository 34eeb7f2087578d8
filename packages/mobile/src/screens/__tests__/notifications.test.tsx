import { screen } from '@testing-library/react-native';
import {
  AREA_ROOM_ID,
  CITY_CENTER,
  createPost,
  createUser,
  offsetNorth,
} from '../../__tests__/support/factories';
import {
  createNotification,
  openProfile,
} from '../../__tests__/support/profile';
import {
  api,
  device,
  listRequests,
  pressControl,
  renderApp,
  restartApp,
  socketServer,
  triggerEvent,
} from '../../__tests__/support/testApp';

const post = createPost({
  category: 'safety',
  title: 'Underpass is flooded',
  body: 'Use Armitage instead',
});
const notification = createNotification({ target_id: post.id });

beforeEach(() => {
  api.onGet(`/posts/${post.id}`).reply(200, post);
  api.onPost('/me/notifications/read').reply(() => {
    mockNotifications([{ ...notification, is_read: true }]);
    return [204];
  });
});

function mockNotifications(notifications) {
  api.onGet('/me/notifications').reply(200, {
    notifications,
    unread_count: notifications.filter(item => !item.is_read).length,
    next_cursor: null,
  });
}

function publishPost(fields) {
  socketServer.publish(AREA_ROOM_ID, 'post:created', { ...post, ...fields });
}

function publishNotification(fields) {
  socketServer.publish(null, 'notification:created', {
    ...notification,
    ...fields,
  });
}

function listShownTitles() {
  return device.notifications.showNotification.mock.calls.map(
    ([{ title }]) => title
  );
}

describe('the notification list', () => {
  beforeEach(async () => {
    mockNotifications([notification]);
    await openProfile();
    await pressControl(/^Notifications/);
  });

  it('marks the notifications read with one request', () => {
    expect(listRequests('post', '/me/notifications/read')).toHaveLength(1);
  });

  it('keeps the unread mark while it is open', () => {
    expect(screen.getByLabelText(/^Unread, New post/)).toBeOnTheScreen();
  });

  it('has no unread mark on the next visit', async () => {
    await pressControl('Back');

    await pressControl(/^Notifications/);

    expect(screen.getByLabelText(/^New post/)).toBeOnTheScreen();
  });

  it('opens the post of a notification', async () => {
    await pressControl(/New post/);

    expect(screen.getByText('Use Armitage instead')).toBeOnTheScreen();
  });
});

describe('a notification from the server', () => {
  it('is shown by the device', async () => {
    await renderApp();

    await triggerEvent(publishNotification);

    expect(listShownTitles()).toEqual(['New post from @north_ave']);
  });

  it('is counted on the Profile tab', async () => {
    await renderApp();
    mockNotifications([notification]);

    await triggerEvent(publishNotification);

    expect(screen.getByLabelText('Profile, 1 unread')).toBeOnTheScreen();
  });

  it('is shown for each answer to one question', async () => {
    await renderApp();

    await triggerEvent(() => {
      publishNotification({ target_type: 'question', title: 'First' });
      publishNotification({ target_type: 'question', title: 'Second' });
    });

    expect(listShownTitles()).toEqual(['First', 'Second']);
  });
});

describe('a pressed system notification', () => {
  function pressNotification(target) {
    return triggerEvent(() =>
      device.notifications.subscribeToPresses.mock.lastCall[0](target)
    );
  }

  it('opens its thread', async () => {
    await renderApp();

    await pressNotification({
      target_type: 'question',
      target_id: 'question-1',
    });

    expect(listRequests('get', '/questions/question-1')).toHaveLength(1);
  });

  it('opens its post when it launched the app', async () => {
    device.notifications.subscribeToPresses.mockImplementation(listener => {
      listener(notification);
      return jest.fn();
    });

    await renderApp();

    expect(screen.getByText('Use Armitage instead')).toBeOnTheScreen();
  });

  it('is not followed by more about the thread that it opened', async () => {
    const target = { target_type: 'question', target_id: 'question-1' };
    await renderApp();
    await pressNotification(target);

    await triggerEvent(() => publishNotification(target));

    expect(listShownTitles()).toEqual([]);
  });
});

describe('the safety alert', () => {
  it('is raised for a safety post in the feed’s area', async () => {
    await renderApp();

    await triggerEvent(publishPost);

    expect(device.notifications.showNotification).toHaveBeenCalledWith({
      id: post.id,
      title: 'Safety alert nearby',
      body: 'Underpass is flooded',
      target_type: 'post',
      target_id: post.id,
    });
  });

  it.each([
    ['of another category', { category: 'deal' }],
    [
      'outside the radius',
      { display_lat: offsetNorth(CITY_CENTER, 3_100).lat },
    ],
  ])('is not raised for a post %s', async (_description, fields) => {
    await renderApp();

    await triggerEvent(() => publishPost(fields));

    expect(listShownTitles()).toEqual([]);
  });

  it.each([
    ['with the switch off', createUser({ notify_safety: false })],
    ['for the author', createUser(post.author)],
    ['signed out', null],
  ])('is not raised %s', async (_description, user) => {
    await renderApp({ user });

    await triggerEvent(publishPost);

    expect(listShownTitles()).toEqual([]);
  });

  it('is raised once when the server notifies about the same post', async () => {
    await renderApp();

    await triggerEvent(() => {
      publishPost();
      publishNotification({ kind: 'safety_alert' });
    });

    expect(listShownTitles()).toEqual(['Safety alert nearby']);
  });

  it('is not raised again when the post is restored after a restart', async () => {
    await renderApp();
    await triggerEvent(publishPost);
    await restartApp();

    await triggerEvent(publishPost);

    expect(listShownTitles()).toEqual(['Safety alert nearby']);
  });

  it('is a toast without the notification permission', async () => {
    device.notifications.hasPermission.mockResolvedValue(false);
    await renderApp();

    await triggerEvent(publishPost);

    expect(
      screen.getByText('Safety alert nearby: Underpass is flooded')
    ).toBeOnTheScreen();
  });
});

describe('the device token', () => {
  it('is the same UUID after a restart', async () => {
    await renderApp();

    await restartApp();

    const [first, second] = listRequests('put', '/me/device-token');
    expect(first.body).toEqual({
      token: expect.stringMatching(/^[0-9a-f-]{36}$/),
      platform: 'ios',
    });
    expect(second.body).toEqual(first.body);
  });

  it('is not registered signed out', async () => {
    await renderApp({ user: null });

    expect(listRequests('put', '/me/device-token')).toEqual([]);
  });
});
