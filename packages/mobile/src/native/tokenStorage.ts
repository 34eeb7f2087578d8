// Keeps the session token in the iOS keychain or the Android keystore.

import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenStorage } from '../services/deviceServices';

const SERVICE = 'app.hereabouts.session';

export const tokenStorage: TokenStorage = {
  loadToken: async () => {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },

  saveToken: async token => {
    await setGenericPassword('session', token, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  clearToken: async () => {
    await resetGenericPassword({ service: SERVICE });
  },
};
