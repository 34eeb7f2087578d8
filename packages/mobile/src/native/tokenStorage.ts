// Stores session tokens in the iOS keychain or the Android keystore.

import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenStorage } from '../services/deviceServices';

function createTokenStorage(service: string): TokenStorage {
  return {
    loadToken: async () => {
      const credentials = await getGenericPassword({ service });
      return credentials ? credentials.password : null;
    },

    saveToken: async token => {
      await setGenericPassword('session', token, {
        service,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
    },

    clearToken: async () => {
      await resetGenericPassword({ service });
    },
  };
}

export const tokenStorage = createTokenStorage('app.hereabouts.session');
export const signOutQueueStorage = createTokenStorage(
  'app.hereabouts.sign-out-queue'
);
