import { onlineManager } from '@tanstack/react-query';
import { setUpApiProxy } from '../../test/support/apiProxy';
import { apiClient, configureApiClient, REQUEST_TIMEOUT_MS } from './apiClient';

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

it('reports a network error at the timeout as a timeout, as Android sends it', async () => {
  const requestHeld = proxy.holdRequest('/health');
  const request = apiClient.get('/health');
  await requestHeld;
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + REQUEST_TIMEOUT_MS);

  proxy.disconnect();

  await expect(request.finally(() => clock.mockRestore())).rejects.toMatchObject({
    code: 'timeout',
  });
});

it.each([
  ['a write', { method: 'post' }, true, true],
  ['a read', { method: 'get' }, true, false],
  ['a repeatable POST', { method: 'post', isRepeatable: true }, true, false],
  ['a write that starts offline', { method: 'post' }, false, false],
])(
  'marks whether the outcome of %s is unknown',
  async (_name, config, isOnline, isOutcomeUnknown) => {
    onlineManager.setOnline(isOnline);
    proxy.isReachable = false;

    await expect(apiClient.request({ url: '/news', ...config })).rejects.toMatchObject({
      problem: { isOutcomeUnknown },
    });
  },
);

it('repeats a request that a busy server has rejected', async () => {
  proxy.respondOnce('/health', 503, { status: 503, code: 'server_busy', retryAfterSeconds: 0 });

  await expect(apiClient.get('/health')).resolves.toMatchObject({ status: 200 });
});
