import { screen } from '@testing-library/react-native';
import { createErrorBody, createUser } from '../../__tests__/support/factories';
import {
  confirmSheet,
  openSettings,
  signOut,
} from '../../__tests__/support/profile';
import {
  api,
  device,
  expireSession,
  listRequests,
  pressControl,
  renderApp,
  restartApp,
  setOnline,
} from '../../__tests__/support/testApp';
import { createAccountValue } from '../../services/storage/storedValue';

const user = createUser();
const accountValue = createAccountValue(user.id, 'example');
const statusUrl = `/auth/accounts/${user.id}`;

describe('a sign-out while offline', () => {
  beforeEach(async () => {
    await openSettings({ user });
    await setOnline(false);
    await signOut();
  });

  it('is sent with its token after reconnecting', async () => {
    await setOnline(true);

    expect(listRequests('delete', '/auth/sessions/current')).toMatchObject([
      { headers: { Authorization: 'Bearer stored-token' } },
    ]);
  });

  it.each([
    [204, 1, undefined],
    [401, 1, createErrorBody('unauthenticated')],
    [503, 2, undefined],
  ])(
    'with the response status %i has sent %i requests after a restart',
    async (status, requestCount, body) => {
      api.onDelete('/auth/sessions/current').reply(status, body);
      await setOnline(true);

      await restartApp();

      expect(listRequests('delete', '/auth/sessions/current')).toHaveLength(
        requestCount
      );
    }
  );
});

describe('Sign out everywhere', () => {
  async function signOutEverywhere() {
    await openSettings({ user });
    await pressControl('Sign out everywhere');
    await confirmSheet('Sign out on every phone?', 'Sign out');
  }

  it('removes the token once the server has ended all sessions', async () => {
    api.onDelete('/auth/sessions').reply(204);

    await signOutEverywhere();

    expect(screen.getByText(/signed out on every phone/)).toBeOnTheScreen();
    expect(await device.tokenStorage.loadToken()).toBeNull();
  });

  it('keeps the session and shows the error when the request fails', async () => {
    api.onDelete('/auth/sessions').networkError();

    await signOutEverywhere();

    expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
    expect(await device.tokenStorage.loadToken()).toBe('stored-token');
  });
});

describe('the stored values of an account', () => {
  beforeEach(() => accountValue.save('draft'));

  it.each([
    [false, 'draft'],
    [true, null],
  ])(
    'after a 401 with is_deleted: %s are %j',
    async (is_deleted, expectedValue) => {
      api.onGet(statusUrl).reply(200, { is_deleted });
      await renderApp({ user });

      await expireSession();

      expect(await device.tokenStorage.loadToken()).toBeNull();
      expect(await accountValue.load()).toBe(expectedValue);
    }
  );

  it('are retained when the status request fails', async () => {
    api.onGet(statusUrl).reply(404);
    await renderApp({ user });

    await expireSession();

    expect(await accountValue.load()).toBe('draft');
  });

  it('are removed on a later start if the deletion follows the expiry', async () => {
    api.onGet(statusUrl).reply(200, { is_deleted: false });
    await renderApp({ user });

    await expireSession();
    api.onGet(statusUrl).reply(200, { is_deleted: true });

    await restartApp();

    expect(await accountValue.load()).toBeNull();
  });

  it('are removed without a toast while another account is signed in', async () => {
    api.onGet(statusUrl).reply(200, { is_deleted: true });

    await renderApp({ user: createUser() });

    expect(await accountValue.load()).toBeNull();
    expect(screen.queryByText(/being deleted/)).toBeNull();
  });
});
