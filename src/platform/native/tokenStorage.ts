import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { TokenStorage } from '../types';

const service = 'app.quadra.mobile.access-token';

export const tokenStorage: TokenStorage = {
  async getToken() {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },

  async setToken(accessToken) {
    await setGenericPassword('accessToken', accessToken, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },

  async clearToken() {
    await resetGenericPassword({ service });
  },
};
