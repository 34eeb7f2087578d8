import { fireEvent, screen } from '@testing-library/react-native';
import {
  createSafetyPost,
  listShownNotifications,
  listShownTitles,
  mockAlerts,
  pressNotification,
  publishAreaEvent,
  publishNotification,
} from '../../__tests__/support/alerts';
import {
  createCell,
  openCity,
  OTHER_CELL_ID,
} from '../../__tests__/support/city';
import {
  CHICAGO,
  CITY_CENTER,
  createFeed,
  createPost,
  createUser,
  offsetNorth,
} from '../../__tests__/support/factories';
import {
  createNotification,
  openSettings,
} from '../../__tests__/support/profile';
import {
  advanceTime,
  api,
  device,
  pressControl,
  renderApp,
  triggerEvent,
} from '../../__tests__/support/testApp';
import { LocationError } from '../../services/deviceServices';

const post = createSafetyPost();

function publishPost(fields = {}) {
  return publishAreaEvent('post:created', { ...post, ...fields });
}

beforeEach(() => mockAlerts([]));

describe('a new safety post', () => {
  it('raises an alert that opens the post', async () => {
    await renderApp();

    await publishPost();

    expect(listShownNotifications()).toMatchObject([
      {
        title: 'Safety alert nearby',
        body: 'Underpass is flooded',
        target_type: 'post',
        target_id: post.id,
      },
    ]);
  });

  it('raises no alert outside the radius', async () => {
    await renderApp();

    await publishPost({ display_lat: offsetNorth(CITY_CENTER, 3_100).lat });

    expect(listShownTitles()).toEqual([]);
  });

  it.each([
    ['with notify_safety off', createUser({ notify_safety: false })],
    ['for its author', createUser(post.author)],
  ])('raises no alert %s', async (_description, user) => {
    await renderApp({ user });

    await publishPost();

    expect(listShownTitles()).toEqual([]);
  });

  it('raises an alert for a signed-out user', async () => {
    await renderApp({ user: null });

    await publishPost();

    expect(listShownTitles()).toEqual(['Safety alert nearby']);
  });

  it('raises no alert after a signed-out user turns the switch off', async () => {
    await openSettings({ user: null });
    await pressControl(/^Safety alerts nearby/, 'switch');

    await publishPost();

    expect(listShownTitles()).toEqual([]);
  });

  it('raises an alert when the feed is in other rooms', async () => {
    api.onGet('/feed').reply(200, createFeed({ room_ids: ['area:other'] }));
    await renderApp();

    await publishPost();

    expect(listShownTitles()).toEqual(['Safety alert nearby']);
  });

  it('raises an alert outside the cell of a City pulse filter', async () => {
    api.onGet('/feed').reply(200, createFeed({ room_ids: ['area:other'] }));
    await openCity([createCell(1)]);
    await triggerEvent(() => fireEvent.press(screen.getByTestId('city-cell')));

    await publishPost({ h3_cell: OTHER_CELL_ID });

    expect(screen.getByText('Area from City pulse')).toBeOnTheScreen();
    expect(listShownTitles()).toEqual(['Safety alert nearby']);
  });

  it('raises one alert when the server also notifies about it', async () => {
    await renderApp();

    await publishPost();
    await publishNotification(
      createNotification({ kind: 'safety_alert', target_id: post.id })
    );

    expect(listShownTitles()).toEqual(['Safety alert nearby']);
  });

  it('shows a toast without the notification permission', async () => {
    device.notifications.hasPermission.mockResolvedValue(false);
    await renderApp();

    await publishPost();

    expect(
      screen.getByText('Safety alert nearby: Underpass is flooded')
    ).toBeOnTheScreen();
  });
});

describe('a user who follows the topic deal', () => {
  beforeEach(() => {
    api.onGet('/follows').reply(200, {
      follows: [{ id: 'follow-1', target_type: 'topic', topic: 'deal' }],
    });
  });

  it('gets an alert for a deal in the area', async () => {
    await renderApp();

    await publishPost({ category: 'deal' });

    expect(listShownTitles()).toEqual(['New nearby in Deal']);
  });

  it.each([
    [
      'a deal in Tokyo',
      { category: 'deal', position: { lat: 35.7, lng: 139.7 } },
    ],
    ['an event in the area', { category: 'event' }],
  ])('gets no alert for %s', async (_description, fields) => {
    await renderApp();

    await publishPost(createPost(fields));

    expect(listShownTitles()).toEqual([]);
  });

  it('gets no alert with notify_follows off', async () => {
    await renderApp({ user: createUser({ notify_follows: false }) });

    await publishPost({ category: 'deal' });

    expect(listShownTitles()).toEqual([]);
  });
});

describe('a user who follows the topic lost_pet', () => {
  it('gets the alert "Lost or found pet nearby" for a found pet', async () => {
    api.onGet('/follows').reply(200, {
      follows: [{ id: 'follow-1', target_type: 'topic', topic: 'lost_pet' }],
    });
    await renderApp();

    await publishPost({
      category: 'lost_pet',
      details: { report_type: 'found' },
    });

    expect(listShownTitles()).toEqual(['Lost or found pet nearby']);
  });
});

describe('a burst of safety posts', () => {
  it('is one notification for 3 posts at start', async () => {
    mockAlerts([post, createSafetyPost(), createSafetyPost()]);

    await renderApp();

    expect(listShownTitles()).toEqual(['3 new safety alerts nearby']);
  });

  it('silently replaces the first notification within 30 s', async () => {
    await renderApp();
    await publishPost();
    await advanceTime(29_000);

    await publishPost(createSafetyPost({ title: 'Wire down' }));

    expect(listShownNotifications()).toMatchObject([
      { id: post.id, isSilent: false },
      { id: post.id, isSilent: true, body: 'Wire down · Underpass is flooded' },
    ]);
  });

  it('ends after 30 s', async () => {
    await renderApp();
    await publishPost();
    await advanceTime(30_000);

    await publishPost(createSafetyPost());

    expect(listShownTitles()).toEqual([
      'Safety alert nearby',
      'Safety alert nearby',
    ]);
  });

  it('opens the Notifications screen when pressed', async () => {
    mockAlerts([post, createSafetyPost()]);
    await renderApp();

    await pressNotification(listShownNotifications()[0]);

    expect(screen.getAllByLabelText(/^Unread, Safety alert/)).toHaveLength(2);
  });
});

describe('the alert area with a manual area 7 km from the device', () => {
  const appOptions = { preferences: { manualPlace: CHICAGO } };
  const manualAreaPost = createSafetyPost({
    title: 'Manual area',
    position: CHICAGO,
  });

  beforeEach(() => mockAlerts([post, manualAreaPost]));

  it('is around the device', async () => {
    await renderApp(appOptions);

    expect(listShownNotifications()).toMatchObject([
      { body: 'Underpass is flooded' },
    ]);
  });

  it('is the manual area without a device position', async () => {
    device.location.getPosition.mockRejectedValue(new LocationError('blocked'));

    await renderApp(appOptions);

    expect(listShownNotifications()).toMatchObject([{ body: 'Manual area' }]);
  });
});
