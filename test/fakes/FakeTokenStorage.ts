import type { TokenStorage } from '../../src/platform/types';

export class FakeTokenStorage implements TokenStorage {
  private accessToken: string | null = null;

  async getToken() {
    return this.accessToken;
  }

  async setToken(accessToken: string) {
    this.accessToken = accessToken;
  }

  async clearToken() {
    this.accessToken = null;
  }
}
