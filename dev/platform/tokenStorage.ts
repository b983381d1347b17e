import type { TokenStorage } from '../../src/platform/types';

const STORAGE_KEY = 'quadra.accessToken';

export const tokenStorage: TokenStorage = {
  getToken: async () => localStorage.getItem(STORAGE_KEY),
  setToken: async accessToken => localStorage.setItem(STORAGE_KEY, accessToken),

  async clearToken() {
    localStorage.removeItem(STORAGE_KEY);
    // The address bar would otherwise act as a deep link for the next user.
    window.history.replaceState(null, '', '/');
  },
};
