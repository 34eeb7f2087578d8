import { setGenericPassword } from 'react-native-keychain';
import { signOutQueueStorage, tokenStorage } from '../tokenStorage';

jest.mock('react-native-keychain', () => {
  const items = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'noAuthentication' },
    setGenericPassword: jest.fn(async (username, password, { service }) =>
      items.set(service, { username, password })
    ),
    getGenericPassword: async ({ service }) => items.get(service) ?? false,
    resetGenericPassword: async ({ service }) => items.delete(service),
  };
});

it('loads the saved token', async () => {
  await tokenStorage.saveToken('token');

  expect(await tokenStorage.loadToken()).toBe('token');
});

it('loads null once the token is cleared', async () => {
  await tokenStorage.saveToken('token');

  await tokenStorage.clearToken();

  expect(await tokenStorage.loadToken()).toBeNull();
});

it('saves the token as device-only, without biometric authentication', async () => {
  await tokenStorage.saveToken('token');

  expect(setGenericPassword.mock.lastCall[2]).toMatchObject({
    accessible: 'thisDeviceOnly',
    storage: 'noAuthentication',
  });
});

it('keeps the sign-out queue when the session token is cleared', async () => {
  await signOutQueueStorage.saveToken('token');

  await tokenStorage.clearToken();

  expect(await signOutQueueStorage.loadToken()).toBe('token');
});
