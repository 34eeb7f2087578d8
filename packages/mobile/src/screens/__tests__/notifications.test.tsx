import { MINUTE_MS } from '@hereabouts/shared';
import { screen } from '@testing-library/react-native';
import {
  createSafetyPost,
  listShownTitles,
  mockNotifications,
  pressNotification,
  publishNotification,
} from '../../__tests__/support/alerts';
import { CITY_CENTER, getTimestamp } from '../../__tests__/support/factories';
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
} from '../../__tests__/support/testApp';

const post = createSafetyPost();
const notification = createNotification({ target_id: post.id });
const olderNotification = createNotification({
  title: 'Older',
  created_at: getTimestamp(-MINUTE_MS),
});
const answerNotification = createNotification({
  kind: 'pulse_answer',
  target_type: 'question',
  target_id: 'question-1',
});

function listReadRequestBodies() {
  return listRequests('post', '/me/notifications/read').map(({ body }) => body);
}

async function openNotifications(notifications, pageSize) {
  mockNotifications(notifications, pageSize);
  await openProfile();
  await pressControl(/^Notifications/);
}

beforeEach(() => {
  api.onGet(`/posts/${post.id}`).reply(200, post);
});

describe('the notification list', () => {
  it('marks all notifications read with one request when it closes', async () => {
    await openNotifications([notification]);

    await pressControl('Back');

    expect(listReadRequestBodies()).toEqual([{}]);
  });

  it('keeps the unread marks of the first and second page', async () => {
    await openNotifications([notification, olderNotification], 1);

    expect(screen.getAllByLabelText(/^Unread, /)).toHaveLength(2);
  });

  it('has no unread mark on the next visit', async () => {
    await openNotifications([notification]);
    await pressControl('Back');

    await pressControl(/^Notifications/);

    expect(screen.getByLabelText(/^New post/)).toBeOnTheScreen();
  });

  it('opens the post of a notification', async () => {
    await openNotifications([notification]);

    await pressControl(/New post/);

    expect(screen.getByText('Use Armitage instead')).toBeOnTheScreen();
  });
});

describe.each([
  [
    { town: 'Tokyo', lat: 35.7, lng: 139.7 },
    'New post from @north_ave in Tokyo',
  ],
  [{ town: 'Chicago', ...CITY_CENTER }, 'New post from @north_ave'],
])('a followed person’s post at %j', (post_location, title) => {
  it(`is listed as "${title}"`, async () => {
    await openNotifications([{ ...notification, post_location }]);

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  it(`is shown by the device as "${title}"`, async () => {
    await renderApp();

    await publishNotification({ ...notification, post_location });

    expect(listShownTitles()).toEqual([title]);
  });
});

describe('a notification from the server', () => {
  it('is counted on the Profile tab', async () => {
    await renderApp();
    mockNotifications([notification]);

    await publishNotification(notification);

    expect(screen.getByLabelText('Profile, 1 unread')).toBeOnTheScreen();
  });

  it('is shown for each answer to one question', async () => {
    await renderApp();

    await publishNotification({ ...answerNotification, title: 'First' });
    await publishNotification({ ...answerNotification, title: 'Second' });

    expect(listShownTitles()).toEqual(['First', 'Second']);
  });

  it('is shown for an update on a post that has raised an alert', async () => {
    await renderApp();
    await publishNotification({ ...notification, title: 'Post' });

    await publishNotification({
      ...notification,
      kind: 'post_update',
      title: 'Update',
    });

    expect(listShownTitles()).toEqual(['Post', 'Update']);
  });
});

describe('opening a post', () => {
  it.each([
    ['the first page', [notification, olderNotification]],
    ['a page that is not loaded', [createNotification(), notification]],
  ])(
    'marks only its notification on %s read',
    async (_description, notifications) => {
      mockNotifications(notifications, 1);
      await renderApp();

      await pressNotification(notification);
      await pressControl('Back');

      expect(screen.getByLabelText('Profile, 1 unread')).toBeOnTheScreen();
    }
  );

  it('sends no request if only other targets are unread', async () => {
    mockNotifications([olderNotification]);
    await renderApp();

    await pressNotification(notification);

    expect(listReadRequestBodies()).toEqual([]);
  });
});

describe('a notification about the open thread', () => {
  beforeEach(async () => {
    await renderApp();
    await pressNotification(answerNotification);
    mockNotifications([answerNotification]);
    await publishNotification(answerNotification);
  });

  it('is not shown by the device', () => {
    expect(listShownTitles()).toEqual([]);
  });

  it('is marked read', () => {
    expect(listReadRequestBodies()).toEqual([{ target_id: 'question-1' }]);
  });
});

describe('a pressed system notification', () => {
  it('opens the target thread', async () => {
    await renderApp();

    await pressNotification(answerNotification);

    expect(listRequests('get', '/questions/question-1')).toHaveLength(1);
  });

  it('opens the target post at app launch', async () => {
    device.notifications.subscribeToPresses.mockImplementation(listener => {
      listener(notification);
      return jest.fn();
    });

    await renderApp();

    expect(screen.getByText('Use Armitage instead')).toBeOnTheScreen();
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
