import type { TokenStorage } from '../../src/platform/types';

const STORAGE_KEY = 'quadra.accessToken';
const SIGNED_OUT_STORAGE_KEY = 'quadra.signedOutTokens';

export const tokenStorage: TokenStorage = {
  getToken: async () => localStorage.getItem(STORAGE_KEY),
  setToken: async accessToken => localStorage.setItem(STORAGE_KEY, accessToken),
  getSignedOutTokens: async () =>
    JSON.parse(localStorage.getItem(SIGNED_OUT_STORAGE_KEY) ?? '[]') as string[],
  setSignedOutTokens: async accessTokens =>
    localStorage.setItem(SIGNED_OUT_STORAGE_KEY, JSON.stringify(accessTokens)),

  async clearToken() {
    localStorage.removeItem(STORAGE_KEY);
    // The address bar would otherwise act as a deep link for the next user.
    window.history.replaceState(null, '', '/');
  },
};
