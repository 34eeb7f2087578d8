import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import {
  createSafetyPost,
  listShownTitles,
  mockAlerts,
} from '../../__tests__/support/alerts';
import { createUser } from '../../__tests__/support/factories';
import {
  openProfile,
  openSettings,
  signInAs,
  signOut,
} from '../../__tests__/support/profile';
import {
  advanceTime,
  pressControl,
  renderApp,
  restartApp,
  socketServer,
  triggerEvent,
} from '../../__tests__/support/testApp';

const post = createSafetyPost();

beforeEach(() => mockAlerts([]));

describe('a safety post whose event was missed', () => {
  it('raises an alert at start', async () => {
    mockAlerts([post]);

    await renderApp();

    expect(listShownTitles()).toEqual(['Safety alert nearby']);
  });

  it('raises an alert within 10 s after a disconnection of 2 s', async () => {
    await renderApp();
    await triggerEvent(() => socketServer.stop());
    await advanceTime(2_000);
    mockAlerts([post]);

    await triggerEvent(() => socketServer.restart());
    await advanceTime(10_000);

    expect(listShownTitles()).toEqual(['Safety alert nearby']);
  });

  it('raises an alert by polling while Settings is open', async () => {
    await openSettings();
    await triggerEvent(() => socketServer.stop());
    await advanceTime(15_000);
    mockAlerts([post]);

    await advanceTime(10_000);

    expect(listShownTitles()).toEqual(['Safety alert nearby']);
  });

  it('raises no alert if it is disputed', async () => {
    mockAlerts([{ ...post, state: 'disputed' }]);

    await renderApp();

    expect(listShownTitles()).toEqual([]);
  });
});

describe('a post that has raised an alert', () => {
  it('raises no second alert after a restart', async () => {
    mockAlerts([post]);
    await renderApp();

    await restartApp();

    expect(listShownTitles()).toEqual(['Safety alert nearby']);
  });

  it('raises no second alert after sign-out', async () => {
    mockAlerts([post]);
    await openSettings();

    await signOut();

    expect(listShownTitles()).toEqual(['Safety alert nearby']);
  });

  it('raises no second alert after sign-in', async () => {
    mockAlerts([post]);
    await openProfile({ user: null });
    await pressControl('Sign in');

    await signInAs(createUser());

    expect(listShownTitles()).toEqual(['Safety alert nearby']);
  });

  it('stays read after sign-in', async () => {
    mockAlerts([post]);
    await openProfile({ user: null });
    await pressControl(/^Notifications/);
    await pressControl('Back');
    await pressControl('Sign in');

    await signInAs(createUser());
    await pressControl(/^Notifications/);

    expect(
      screen.getByLabelText(/^Safety alert nearby, Underpass/)
    ).toBeOnTheScreen();
  });

  it('raises no alert before or after sign-out if version 1.0 stored its id', async () => {
    await AsyncStorage.setItem(
      'account/user-1/alerted-post-ids',
      JSON.stringify([post.id])
    );
    mockAlerts([post]);
    await openSettings({ user: createUser({ id: 'user-1' }) });

    await signOut();

    expect(listShownTitles()).toEqual([]);
  });
});
