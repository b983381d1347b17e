import { screen } from '@testing-library/react-native';
import { setUpApiProxy } from '../support/apiProxy';
import { setOnline } from '../support/device';
import { renderInvoice } from '../support/invoices';
import { waitUntilCached } from '../support/queryCache';
import { pressButton, renderApp, restartApp } from '../support/renderApp';
import { callFactory } from '../support/testServer';

const proxy = setUpApiProxy();

async function renderInvoiceOffline() {
  const { platform } = await renderInvoice({}, { apiBaseUrl: proxy.url });
  await screen.findByText('Unpaid');
  await screen.findByText('My services', { includeHiddenElements: true });
  await setOnline(platform, proxy, false);
}

async function renderInvoiceListOffline() {
  const { parent } = await callFactory('createParentWithInvoice');
  await callFactory('createInvoice', { billingAccountId: parent.billingAccountId, title: 'Trip' });
  const platform = await renderApp({ user: parent, apiBaseUrl: proxy.url });
  await pressButton('View invoices');
  await screen.findByText('Spring term');
  await screen.findByText('Pay all');
  await setOnline(platform, proxy, false);
}

it('disables the online payment of Pay all while offline', async () => {
  await renderInvoiceListOffline();

  await pressButton('Pay all');

  expect(await screen.findByRole('button', { name: 'Pay €2,501.00' })).toBeDisabled();
});

it('opens an invoice from the cached list while offline', async () => {
  await renderInvoiceListOffline();

  await pressButton('Spring term');

  expect(await screen.findByText('Tuition')).toBeOnTheScreen();
});

it('disables Pay while offline', async () => {
  await renderInvoiceOffline();

  expect(screen.getByRole('button', { name: 'Pay €1,250.50' })).toBeDisabled();
});

it('enables Pay when the server is reachable again', async () => {
  await renderInvoiceOffline();

  proxy.isReachable = true;

  expect(
    await screen.findByRole('button', { name: 'Pay €1,250.50', disabled: false }),
  ).toBeOnTheScreen();
});

it('keeps the list and the detail readable after an offline restart', async () => {
  const { parent } = await callFactory('createParentWithInvoice');
  const platform = await renderApp({ user: parent, apiBaseUrl: proxy.url });
  await pressButton('School');
  await pressButton('Spring term');
  await waitUntilCached(parent, '"history"');
  proxy.isReachable = false;

  await restartApp(platform, { apiBaseUrl: proxy.url });
  await pressButton('School');
  await pressButton('Spring term');

  expect(await screen.findByText('Tuition')).toBeOnTheScreen();
  expect(await screen.findByText(/^Offline · last updated/)).toBeOnTheScreen();
});

it('shows a skeleton while the response is slow', async () => {
  const { parent } = await callFactory('createParentWithInvoice');
  const requestHeld = proxy.holdRequest('/invoices');

  await renderApp({ user: parent, apiBaseUrl: proxy.url, initialUrl: 'quadra://invoices' });
  await requestHeld;

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('loads the list on retry after a server error', async () => {
  const { parent } = await callFactory('createParentWithInvoice');
  proxy.respondOnce('/invoices', 500, { status: 500, code: 'internal_error' });
  // Home's response would start the prefetch, which also reloads this list.
  void proxy.holdRequest('/home');
  await renderApp({ user: parent, apiBaseUrl: proxy.url, initialUrl: 'quadra://invoices' });

  await pressButton('Try again');

  expect(await screen.findByText('Spring term')).toBeOnTheScreen();
});

it('erases a cached invoice once the server rejects it', async () => {
  const { parent, platform, invoiceUrl } = await renderInvoice();
  await screen.findByText('Tuition');
  await callFactory('setMembershipStatus', {
    membershipId: parent.membershipId,
    status: 'revoked',
  });

  await platform.links.emit(invoiceUrl);

  expect(await screen.findByText('This is no longer available to you.')).toBeOnTheScreen();
});
