import type { TokenStorage } from '../../src/platform/types';

export class FakeTokenStorage implements TokenStorage {
  private accessToken: string | null = null;
  private signedOutTokens: string[] = [];

  async getToken() {
    return this.accessToken;
  }

  async setToken(accessToken: string) {
    this.accessToken = accessToken;
  }

  async clearToken() {
    this.accessToken = null;
  }

  async getSignedOutTokens() {
    return this.signedOutTokens;
  }

  async setSignedOutTokens(accessTokens: string[]) {
    this.signedOutTokens = accessTokens;
  }
}
