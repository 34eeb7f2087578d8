import { screen } from '@testing-library/react-native';
import { Appearance } from 'react-native';
import {
  createAuthor,
  createErrorBody,
  createUser,
} from '../../__tests__/support/factories';
import { openSettings, signOut } from '../../__tests__/support/profile';
import {
  api,
  device,
  listRequests,
  pressControl,
  restartApp,
  setAppState,
  withholdResponse,
} from '../../__tests__/support/testApp';
import { createAccountValue } from '../../services/storage/storedValue';
import { DARK_THEME } from '../../theme/colors';

const user = createUser({ notify_pulse: false });
const accountValue = createAccountValue(user.id, 'example');

describe('a notification switch', () => {
  it.each([
    ['Follows', { notify_follows: false }],
    ['Pulse answers', { notify_pulse: true }],
    ['Safety alerts nearby', { notify_safety: false }],
  ])('named %s sends %j', async (name, body) => {
    await openSettings({ user });

    await pressControl(name, 'switch');

    expect(listRequests('patch', '/me')[0].body).toEqual(body);
  });

  it('changes before the response arrives', async () => {
    api.onPatch('/me').reply(withholdResponse);
    await openSettings({ user });

    await pressControl('Follows', 'switch');

    expect(screen.getByRole('switch', { name: 'Follows' })).not.toBeChecked();
  });

  it('keeps the value that the server has stored', async () => {
    api.onPatch('/me').reply(200, { ...user, notify_follows: false });
    await openSettings({ user });

    await pressControl('Follows', 'switch');

    expect(screen.getByRole('switch', { name: 'Follows' })).not.toBeChecked();
  });

  it('is rolled back after a 500', async () => {
    api.onPatch('/me').reply(500, createErrorBody('internal_error'));
    await openSettings({ user });

    await pressControl('Follows', 'switch');

    expect(screen.getByRole('switch', { name: 'Follows' })).toBeChecked();
  });
});

describe('the notification permission', () => {
  beforeEach(async () => {
    device.notifications.hasPermission.mockResolvedValue(false);
    await openSettings({ user });
  });

  it('is not requested when Settings opens', () => {
    expect(device.notifications.requestPermission).not.toHaveBeenCalled();
  });

  it('is requested when a switch is turned on', async () => {
    await pressControl('Pulse answers', 'switch');

    expect(device.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('is not requested again after a denial', async () => {
    await pressControl('Allow');

    await pressControl('Pulse answers', 'switch');

    expect(device.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('calls openSystemSettings on "Open settings" after a denial', async () => {
    await pressControl('Allow');

    await pressControl('Open settings');

    expect(device.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('is read again on the return to the foreground', async () => {
    await pressControl('Allow');
    await setAppState('background');
    device.notifications.hasPermission.mockResolvedValue(true);

    await setAppState('active');

    expect(screen.queryByText('Open settings')).toBeNull();
  });
});

describe('the theme', () => {
  it('changes to dark when a signed-out user chooses Dark', async () => {
    await openSettings({ user: null });

    await pressControl('Dark', 'tab');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
      color: DARK_THEME.colors.text,
    });
  });

  it('is still dark after a restart', async () => {
    await openSettings({ user });
    await pressControl('Dark', 'tab');

    await restartApp();

    expect(screen.getByText('Chicago')).toHaveStyle({
      color: DARK_THEME.colors.text,
    });
  });

  it.each([
    ['Dark', 'dark'],
    ['System', 'unspecified'],
  ])('named %s sets the native scheme to %s', async (name, nativeScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    await openSettings({ preferences: { theme: 'light' } });

    await pressControl(name, 'tab');

    expect(setColorScheme).toHaveBeenLastCalledWith(nativeScheme);
  });
});

describe('blocked users', () => {
  it('are removed from the list when unblocked', async () => {
    const author = createAuthor();
    api.onGet('/me/blocks').reply(200, { users: [author] });
    api.onDelete(`/me/blocks/${author.id}`).reply(204);
    await openSettings({ user });
    await pressControl('Blocked users');
    api.onGet('/me/blocks').reply(withholdResponse);

    await pressControl('Unblock @north_ave');

    expect(screen.getByText('You haven’t blocked anyone')).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  it('returns to the signed-out profile', async () => {
    await openSettings({ user });

    await signOut();

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('removes the account’s stored values', async () => {
    await accountValue.save('draft');
    await openSettings({ user });

    await signOut();

    expect(await accountValue.load()).toBeNull();
  });
});
