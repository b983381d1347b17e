import { screen, waitFor } from '@testing-library/react-native';
import { setUpApiProxy } from '../support/apiProxy';
import { mockEarlierClock } from '../support/clock';
import { waitUntilPushRegistered } from '../support/push';
import { waitUntilCached } from '../support/queryCache';
import { renderApp, restartApp } from '../support/renderApp';
import { callApi, callFactory } from '../support/testServer';

const HOUR_MS = 60 * 60 * 1000;

const proxy = setUpApiProxy();

/** Starts the app of a parent who used it an hour ago, and holds its request for Home. */
async function startWithCachedHome() {
  const { parent } = await callFactory('createParentWithInvoice');
  const { body: home } = await callApi(parent, 'GET', '/home');
  const clock = mockEarlierClock(HOUR_MS);
  const platform = await renderApp({ user: parent });
  await waitUntilCached(parent, '"queryKey":["issuers","school"]');
  clock.mockRestore();

  const homeRequest = proxy.holdRequest('/home');
  await restartApp(platform, { apiBaseUrl: proxy.url });
  return { platform, home, sendHomeResponse: await homeRequest };
}

function listRequestsExceptLongPoll() {
  return proxy.receivedRequests.filter(request => request !== 'GET /push').sort();
}

it('shows the cached Home before the server responds', async () => {
  await startWithCachedHome();

  expect(await screen.findByText('€1,250.50')).toBeOnTheScreen();
});

it('sends one request for Home, and defers the others', async () => {
  const { platform } = await startWithCachedHome();

  await waitUntilPushRegistered(platform);

  expect(listRequestsExceptLongPoll()).toEqual(['GET /home']);
});

it('refreshes the settings, the invoices and the passes after Home has loaded', async () => {
  const { home, sendHomeResponse } = await startWithCachedHome();

  await sendHomeResponse(200, home);

  await waitFor(() =>
    expect(listRequestsExceptLongPoll()).toEqual([
      'GET /config',
      'GET /home',
      'GET /invoices',
      'GET /passes',
    ]),
  );
});

it('refreshes the passes after Home has failed', async () => {
  const { sendHomeResponse } = await startWithCachedHome();

  await sendHomeResponse(500, { status: 500, code: 'internal_error' });

  await waitFor(() => expect(proxy.receivedRequests).toContain('GET /passes'));
});
