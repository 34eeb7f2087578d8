import { screen } from '@testing-library/react-native';
import { createErrorBody, createUser } from '../../__tests__/support/factories';
import { openSettings, signOut } from '../../__tests__/support/profile';
import {
  api,
  deferResponses,
  device,
  pressControl,
  restartApp,
  socketServer,
  triggerEvent,
  typeText,
  withholdResponse,
} from '../../__tests__/support/testApp';
import { createAccountValue } from '../../services/storage/storedValue';

const user = createUser();
const accountValue = createAccountValue(user.id, 'example');

describe('deleting the account', () => {
  const statusUrl = `/auth/accounts/${user.id}`;
  const unauthenticatedReply = [401, createErrorBody('unauthenticated')];

  beforeEach(async () => {
    api.onGet(statusUrl).reply(200, { is_deleted: true });
    await accountValue.save('draft');
    await openSettings({ user });
    await pressControl('Delete my data');
  });

  async function requestDeletion() {
    await typeText('Type DELETE to confirm', 'DELETE');
    await pressControl('Request deletion');
  }

  function rejectHandshake() {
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

  it('completes when the server accepts the request', async () => {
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

    await rejectHandshake();

    await expectFinishedDeletion();
  });

  it('shows no error for a request that fails after the session has ended', async () => {
    const sendResponse = deferResponses(api.onPost('/me/deletion'));
    await requestDeletion();
    await rejectHandshake();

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
