import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { TokenStorage } from '../types';

const TOKEN_SERVICE = 'app.quadra.mobile.access-token';
const SIGNED_OUT_TOKENS_SERVICE = 'app.quadra.mobile.signed-out-tokens';

async function readEntry(service: string): Promise<string | null> {
  const credentials = await getGenericPassword({ service });
  return credentials ? credentials.password : null;
}

async function writeEntry(service: string, value: string): Promise<void> {
  await setGenericPassword('accessToken', value, {
    service,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
}

export const tokenStorage: TokenStorage = {
  getToken: () => readEntry(TOKEN_SERVICE),
  setToken: accessToken => writeEntry(TOKEN_SERVICE, accessToken),

  async clearToken() {
    await resetGenericPassword({ service: TOKEN_SERVICE });
  },

  async getSignedOutTokens() {
    return JSON.parse((await readEntry(SIGNED_OUT_TOKENS_SERVICE)) ?? '[]') as string[];
  },

  setSignedOutTokens: accessTokens =>
    writeEntry(SIGNED_OUT_TOKENS_SERVICE, JSON.stringify(accessTokens)),
};
