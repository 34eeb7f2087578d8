import { screen } from '@testing-library/react-native';
import { Appearance } from 'react-native';
import {
  createAuthor,
  createErrorBody,
  createUser,
} from '../../__tests__/support/factories';
import { confirmSheet, openProfile } from '../../__tests__/support/profile';
import {
  api,
  deferResponses,
  device,
  listRequests,
  pressControl,
  restartApp,
  setAppState,
  socketServer,
  triggerEvent,
  typeText,
  withholdResponse,
} from '../../__tests__/support/testApp';
import { createAccountValue } from '../../services/storage/storedValue';
import { DARK_THEME } from '../../theme/colors';

const user = createUser({ notify_pulse: false });
const accountValue = createAccountValue(user.id, 'example');

async function openSettings(appOptions = { user }) {
  await openProfile(appOptions);
  await pressControl('Settings');
}

async function signOut() {
  await pressControl('Sign out');
  await confirmSheet('Sign out?', 'Sign out');
}

describe('a notification switch', () => {
  it.each([
    ['Follows', { notify_follows: false }],
    ['Pulse answers', { notify_pulse: true }],
    ['Safety alerts nearby', { notify_safety: false }],
  ])('named %s sends %j', async (name, body) => {
    await openSettings();

    await pressControl(name, 'switch');

    expect(listRequests('patch', '/me')[0].body).toEqual(body);
  });

  it('changes before the response arrives', async () => {
    api.onPatch('/me').reply(withholdResponse);
    await openSettings();

    await pressControl('Follows', 'switch');

    expect(screen.getByRole('switch', { name: 'Follows' })).not.toBeChecked();
  });

  it('keeps the value that the server has stored', async () => {
    api.onPatch('/me').reply(200, { ...user, notify_follows: false });
    await openSettings();

    await pressControl('Follows', 'switch');

    expect(screen.getByRole('switch', { name: 'Follows' })).not.toBeChecked();
  });

  it('is rolled back after a 500', async () => {
    api.onPatch('/me').reply(500, createErrorBody('internal_error'));
    await openSettings();

    await pressControl('Follows', 'switch');

    expect(screen.getByRole('switch', { name: 'Follows' })).toBeChecked();
  });
});

describe('the notification permission', () => {
  beforeEach(async () => {
    device.notifications.hasPermission.mockResolvedValue(false);
    await openSettings();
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
    await openSettings();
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
    api.onGet('/me/blocks').replyOnce(200, { users: [author] });
    api.onGet('/me/blocks').reply(withholdResponse);
    api.onDelete(`/me/blocks/${author.id}`).reply(204);
    await openSettings();
    await pressControl('Blocked users');

    await pressControl('Unblock @north_ave');

    expect(screen.getByText('You haven’t blocked anyone')).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  it('returns to the signed-out profile', async () => {
    await openSettings();

    await signOut();

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('removes the account’s stored values', async () => {
    await accountValue.save('draft');
    await openSettings();

    await signOut();

    expect(await accountValue.load()).toBeNull();
  });
});

describe('deleting the account', () => {
  const statusUrl = `/auth/accounts/${user.id}`;
  const unauthenticatedReply = [401, createErrorBody('unauthenticated')];

  beforeEach(async () => {
    api.onGet(statusUrl).reply(200, { is_deleted: true });
    await accountValue.save('draft');
    await openSettings();
    await pressControl('Delete my data');
  });

  async function requestDeletion() {
    await typeText('Type DELETE to confirm', 'DELETE');
    await pressControl('Request deletion');
  }

  function refuseSocket() {
    const [socket] = socketServer.listConnectedSockets();
    return triggerEvent(() =>
      socket.emit('connect_error', new Error('unauthenticated'))
    );
  }

  async function expectFinishedDeletion() {
    expect(
      screen.getByText('You’re signed out, and your data is being deleted.')
    ).toBeOnTheScreen();
    expect(screen.queryByText('Request deletion')).toBeNull();
    expect(await device.tokenStorage.loadToken()).toBeNull();
    expect(await accountValue.load()).toBeNull();
  }

  it.each(['', 'DELET', 'delete'])(
    'is disabled with "%s" typed',
    async text => {
      await typeText('Type DELETE to confirm', text);

      expect(
        screen.getByRole('button', { name: 'Request deletion' })
      ).toBeDisabled();
    }
  );

  it('finishes when the server accepts it', async () => {
    api.onPost('/me/deletion', { confirmation: 'DELETE' }).reply(202);

    await requestDeletion();

    await expectFinishedDeletion();
  });

  it('finishes when the retry after a lost response gets a 401', async () => {
    api.onPost('/me/deletion').networkErrorOnce();
    api.onPost('/me/deletion').reply(...unauthenticatedReply);

    await requestDeletion();

    await expectFinishedDeletion();
  });

  it('finishes when the socket handshake is rejected before any response', async () => {
    api.onPost('/me/deletion').reply(withholdResponse);
    await requestDeletion();

    await refuseSocket();

    await expectFinishedDeletion();
  });

  it('shows no error for a request that fails after the session has ended', async () => {
    const sendResponse = deferResponses(api.onPost('/me/deletion'));
    await requestDeletion();
    await refuseSocket();

    await sendResponse(...unauthenticatedReply);

    await expectFinishedDeletion();
  });

  it('finishes on the next start when the app is killed before the response', async () => {
    api.onPost('/me/deletion').reply(withholdResponse);
    await requestDeletion();
    api.onGet('/me').reply(...unauthenticatedReply);

    await restartApp();

    await expectFinishedDeletion();
  });

  it('keeps the session when the server is unreachable', async () => {
    api.onPost('/me/deletion').networkError();

    await requestDeletion();

    expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
    expect(await device.tokenStorage.loadToken()).toBe('stored-token');
  });

  it('is not reported when the request gets a 401 for an expired session', async () => {
    api.onGet(statusUrl).reply(200, { is_deleted: false });
    api.onPost('/me/deletion').reply(...unauthenticatedReply);

    await requestDeletion();

    expect(screen.getByText(/Sign in again to continue/)).toBeOnTheScreen();
    expect(await accountValue.load()).toBe('draft');
  });

  it('is not reported by a sign-out after a failed request', async () => {
    api.onGet(statusUrl).reply(200, { is_deleted: false });
    api.onPost('/me/deletion').networkError();
    await requestDeletion();
    await pressControl('Back');

    await signOut();

    expect(screen.queryByText(/being deleted/)).toBeNull();
  });
});
