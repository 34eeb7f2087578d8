// The keychain stand-in.

import type { TokenStorage } from '@hereabouts/mobile/src/services/deviceServices';
import { TOKEN_STORAGE_KEY } from '../../previewContract';

export function readToken(): string | null {
  return localStorage.getItem(TOKEN_STORAGE_KEY);
}

export const tokenStorage: TokenStorage = {
  loadToken: () => Promise.resolve(readToken()),
  saveToken(token) {
    localStorage.setItem(TOKEN_STORAGE_KEY, token);
    return Promise.resolve();
  },
  clearToken() {
    localStorage.removeItem(TOKEN_STORAGE_KEY);
    return Promise.resolve();
  },
};
