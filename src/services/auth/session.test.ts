import { createFakePlatform } from '../../../test/fakes/platform';
import { setUpApiProxy } from '../../../test/support/apiProxy';
import { configureApiClient } from '../apiClient';
import { discardGuestToken, ensureAccessToken, signIn, startGuestSession } from './session';

const proxy = setUpApiProxy();

beforeEach(() => {
  configureApiClient(proxy.url, jest.fn());
  startGuestSession();
});

it.each([
  ['discarded', discardGuestToken],
  ['requested', ensureAccessToken],
])(
  "keeps the user's token when a guest token is %s during sign-in",
  async (_action, changeToken) => {
    const platform = createFakePlatform();
    const requestHeld = proxy.holdRequest('/auth/code/verify');
    const signedIn = signIn(platform, { email: 'mira@example.org', code: '004271' });
    const sendResponse = await requestHeld;

    const tokenChanged = changeToken(platform);
    await sendResponse(200, { accessToken: 'user-token', user: { id: 'user-id' } });
    await Promise.all([signedIn, tokenChanged]);

    expect(await platform.tokenStorage.getToken()).toBe('user-token');
  },
);
