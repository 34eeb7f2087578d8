// The keychain stand-in.

import type { TokenStorage } from '@hereabouts/mobile/src/services/deviceServices';
import { TOKEN_STORAGE_KEY } from '../../previewContract';

export function readToken(): string | null {
  return localStorage.getItem(TOKEN_STORAGE_KEY);
}

function createTokenStorage(key: string): TokenStorage {
  return {
    loadToken: () => Promise.resolve(localStorage.getItem(key)),
    saveToken(token) {
      localStorage.setItem(key, token);
      return Promise.resolve();
    },
    clearToken() {
      localStorage.removeItem(key);
      return Promise.resolve();
    },
  };
}

export const tokenStorage = createTokenStorage(TOKEN_STORAGE_KEY);
export const signOutQueueStorage = createTokenStorage('preview.signOutQueue');
