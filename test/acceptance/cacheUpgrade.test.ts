import { screen } from '@testing-library/react-native';
import { storage } from '../../src/stores/storage';
import { createFakePlatform } from '../fakes/platform';
import parentFixture from '../fixtures/parentCache.v1.json';
import tenantFixture from '../fixtures/tenantCache.v1.json';
import { setUpApiProxy } from '../support/apiProxy';
import { mockEarlierClock } from '../support/clock';
import { renderApp } from '../support/renderApp';

const proxy = setUpApiProxy();

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

/** Stores what version 0.1.0 wrote, and sets the clock back to that time, because records expire. */
async function storeFixture({ session, cache }) {
  mockEarlierClock(Date.now() - cache.timestamp);
  await storage.setMany({
    session: JSON.stringify(session),
    [`queries:${session.state.user.id}`]: JSON.stringify(cache),
  });
}

it.each([
  ['Home', parentFixture, '', '€1,431.50'],
  ['an invoice', parentFixture, 'invoices/d8c17a78-3d94-4de1-a4be-7ab7e9b2f3bb', 'Total'],
  ['a thread', parentFixture, 'threads/58c8c93f-af65-4d01-b3a0-9dd6c6968b56', /The bus leaves/],
  ['a pass', tenantFixture, 'requests/25e121d2-55c6-4313-bfff-442f4cc7f769', /^[A-Z2-9]{6}$/],
  ['the contracts', tenantFixture, 'sections/apartment/contracts', 'Parking space P-22'],
])('shows %s offline from the cache of version 0.1.0', async (_name, fixture, path, text) => {
  const platform = createFakePlatform();
  await platform.tokenStorage.setToken('stored-token');
  await storeFixture(fixture);
  proxy.isReachable = false;

  await renderApp({ platform, apiBaseUrl: proxy.url, initialUrl: `quadra://${path}` });

  expect(await screen.findByText(text)).toBeOnTheScreen();
});
