jest.mock('@notifee/react-native', () => ({
  AndroidImportance: { HIGH: 4 },
  AuthorizationStatus: {
    NOT_DETERMINED: -1,
    DENIED: 0,
    AUTHORIZED: 1,
    PROVISIONAL: 2,
  },
  EventType: { DISMISSED: 0, PRESS: 1 },
  cancelDisplayedNotifications: jest.fn(),
  createChannel: async channel => channel.id,
  displayNotification: jest.fn(),
  getInitialNotification: jest.fn(async () => null),
  getNotificationSettings: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
  requestPermission: jest.fn(),
}));

const TARGET = { target_type: 'post', target_id: 'post-id' };
const NOTIFICATION = { id: 'alert-id', title: 'Alert', body: 'Ice', ...TARGET };
const DETAIL = { notification: { id: 'alert-id', data: TARGET } };

let notifee;
let notifications;
let Platform;

function emitEvent(registrationName, typeName = 'PRESS') {
  const [handler] = notifee[registrationName].mock.lastCall;
  handler({ type: notifee.EventType[typeName], detail: DETAIL });
}

async function subscribeListener() {
  const listener = jest.fn();
  notifications.subscribeToPresses(listener);
  await notifee.getInitialNotification.mock.results.at(-1).value;
  return listener;
}

function createSettings(statusName) {
  return { authorizationStatus: notifee.AuthorizationStatus[statusName] };
}

// The adapter stores presses in module state, so each test reloads it.
beforeEach(() => {
  jest.resetModules();
  ({ Platform } = require('react-native'));
  notifee = require('@notifee/react-native');
  const adapter = require('../notifications');
  adapter.registerNotificationHandlers();
  ({ notifications } = adapter);
});

describe('permission', () => {
  it.each([
    ['NOT_DETERMINED', false],
    ['DENIED', false],
    ['AUTHORIZED', true],
    ['PROVISIONAL', true],
  ])('maps the status %s to hasPermission %s', async (statusName, expected) => {
    notifee.getNotificationSettings.mockResolvedValue(
      createSettings(statusName)
    );

    expect(await notifications.hasPermission()).toBe(expected);
  });

  it('is requested although a fresh Android 13 install reports it as denied', async () => {
    notifee.getNotificationSettings.mockResolvedValue(createSettings('DENIED'));
    notifee.requestPermission.mockResolvedValue(createSettings('AUTHORIZED'));

    expect(await notifications.requestPermission()).toBe(true);
  });
});

describe('display', () => {
  it('shows a notification that opens the app with its target', async () => {
    await notifications.showNotification(NOTIFICATION);

    expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
      id: 'alert-id',
      data: TARGET,
      android: { channelId: 'updates', pressAction: { id: 'default' } },
    });
  });

  it.each([
    ['android', '&lt;b>Fish &amp; chips'],
    ['ios', '<b>Fish & chips'],
  ])(
    'on %s passes the text "<b>Fish & chips" as %j',
    async (platform, expected) => {
      Platform.OS = platform;
      const text = '<b>Fish & chips';

      await notifications.showNotification({
        ...NOTIFICATION,
        title: text,
        body: text,
      });

      expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
        title: expected,
        body: expected,
      });
    }
  );

  it.each([
    [null, TARGET],
    ['answer-id', { ...TARGET, answer_id: 'answer-id' }],
  ])('passes answer_id %s as the data %j', async (answer_id, expected) => {
    await notifications.showNotification({ ...NOTIFICATION, answer_id });

    expect(notifee.displayNotification.mock.lastCall[0].data).toStrictEqual(
      expected
    );
  });

  it('requests no sound with isSilent', async () => {
    await notifications.showNotification({ ...NOTIFICATION, isSilent: true });

    const { android, ios } = notifee.displayNotification.mock.lastCall[0];
    expect([android.onlyAlertOnce, ios.sound]).toEqual([true, undefined]);
  });

  it('clears the displayed notifications', async () => {
    await notifications.clearNotifications();

    expect(notifee.cancelDisplayedNotifications).toHaveBeenCalledWith();
  });
});

describe('presses', () => {
  it.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'reports a press from %s',
    async registrationName => {
      const listener = await subscribeListener();

      emitEvent(registrationName);

      expect(listener.mock.calls).toEqual([[TARGET]]);
    }
  );

  it('reports a press that arrived before the subscription', async () => {
    emitEvent('onForegroundEvent');

    expect((await subscribeListener()).mock.calls).toEqual([[TARGET]]);
  });

  it('reports the press that launched the app', async () => {
    notifee.getInitialNotification.mockResolvedValue(DETAIL);

    expect((await subscribeListener()).mock.calls).toEqual([[TARGET]]);
  });

  it('reports a launching press once if it also arrives as an event', async () => {
    notifee.getInitialNotification.mockResolvedValue(DETAIL);
    const listener = await subscribeListener();

    emitEvent('onForegroundEvent');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports a press on a notification that was shown again', async () => {
    const listener = await subscribeListener();
    emitEvent('onForegroundEvent');

    await notifications.showNotification(NOTIFICATION);
    emitEvent('onForegroundEvent');

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('ignores a dismissal', async () => {
    const listener = await subscribeListener();

    emitEvent('onForegroundEvent', 'DISMISSED');

    expect(listener).not.toHaveBeenCalled();
  });

  it('stops reporting to an unsubscribed listener', () => {
    const listener = jest.fn();
    notifications.subscribeToPresses(listener)();

    emitEvent('onForegroundEvent');

    expect(listener).not.toHaveBeenCalled();
  });
});
