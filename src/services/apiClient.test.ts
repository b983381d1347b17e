import { setUpApiProxy } from '../../test/support/apiProxy';
import { apiClient, configureApiClient } from './apiClient';

const proxy = setUpApiProxy();

beforeEach(() => configureApiClient(proxy.url, jest.fn()));

it('reports a request that exceeds its timeout', async () => {
  proxy.holdRequest('/health');

  await expect(apiClient.get('/health', { timeout: 50 })).rejects.toMatchObject({
    code: 'timeout',
  });
});

it("reports a gateway's error page as an unreachable server", async () => {
  proxy.respondOnce('/health', 502, 'Bad Gateway');

  await expect(apiClient.get('/health')).rejects.toMatchObject({ code: 'unreachable' });
});
