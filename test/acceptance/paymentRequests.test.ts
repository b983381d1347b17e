import { screen, waitFor } from '@testing-library/react-native';
import { FakeEventSource } from '../fakes/FakeEventSource';
import { createFakePlatform } from '../fakes/platform';
import { setUpApiProxy } from '../support/apiProxy';
import { pressButton, renderApp } from '../support/renderApp';
import { callApi, callFactory, submitCheckout } from '../support/testServer';

// server/bench/feeDay/ sends the requests that these tests expect. Change both together.

const proxy = setUpApiProxy();

/** The test emits the push messages, so that the result does not depend on a poll's latency. */
async function openInvoice() {
  const { parent, invoice } = await callFactory('createParentWithInvoice');
  await callApi(parent, 'POST', '/notifications/read', {});
  const pushMessages = new FakeEventSource();
  const pushService = {
    register: () => () => undefined,
    onMessage: listener => pushMessages.subscribe(listener),
  };
  const platform = { ...createFakePlatform(), pushService };
  await renderApp({ user: parent, apiBaseUrl: proxy.url, platform });
  await pressButton('School');
  await pressButton('Spring term');
  await screen.findByRole('button', { name: 'Pay €1,250.50' });
  await waitFor(() => expect(proxy.receivedRequests).toContain('GET /issuers/school'));
  return { platform, invoice, pushMessages };
}

/** As on a phone, the app is in the background while the browser shows the checkout. */
async function payInBrowser({ links, appLifecycle }) {
  const openUrl = jest.spyOn(links, 'openUrl').mockImplementation(() => appLifecycle.emit(false));
  await pressButton('Pay €1,250.50');
  await waitFor(() => expect(openUrl).toHaveBeenCalled());
  await submitCheckout(openUrl.mock.lastCall[0], 'confirm');
}

it('sends eight requests from the start to an invoice', async () => {
  const { invoice } = await openInvoice();

  expect(proxy.receivedRequests.toSorted()).toEqual([
    'GET /config',
    'GET /home',
    'GET /invoices',
    'GET /invoices',
    `GET /invoices/${invoice.id}`,
    'GET /invoices/totals',
    'GET /issuers/school',
    'GET /passes',
  ]);
});

it('refetches once for a payment, the return to the foreground, the link and the push message', async () => {
  const { platform, invoice, pushMessages } = await openInvoice();
  proxy.receivedRequests = [];

  await payInBrowser(platform);
  await platform.links.emit(`quadra://invoices/${invoice.id}`);
  await platform.appLifecycle.emit(true);
  await pushMessages.emit({ topics: ['invoices', 'notifications'], alerts: [] });

  await screen.findByText('Paid');
  await waitFor(() => expect(proxy.receivedRequests).toContain('POST /notifications/read'));
  expect(proxy.receivedRequests.toSorted()).toEqual([
    'GET /home',
    'GET /invoices',
    `GET /invoices/${invoice.id}`,
    `POST /invoices/${invoice.id}/pay`,
    'POST /notifications/read',
  ]);
});
