import { screen } from '@testing-library/react-native';
import { setUpApiProxy } from '../support/apiProxy';
import { renderInvoice } from '../support/invoices';
import { pressButton, renderApp } from '../support/renderApp';
import { callFactory } from '../support/testServer';

const proxy = setUpApiProxy();

describe('a screen that fails to render', () => {
  async function renderCrash() {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const { parent, invoice } = await callFactory('createParentWithInvoice');
    // The database row has no `history`, which the screen reads.
    proxy.respondOnce(`/invoices/${invoice.id}`, 200, invoice);
    const platform = await renderApp({
      user: parent,
      initialUrl: `quadra://invoices/${invoice.id}`,
      apiBaseUrl: proxy.url,
    });
    await screen.findByText('Something went wrong');
    return platform;
  }

  it('is reported', async () => {
    const { errorReporter } = await renderCrash();

    expect(errorReporter.reports).toContainEqual({
      error: expect.any(TypeError),
      source: 'render',
    });
  });

  it('loads again without the cached response after Try again', async () => {
    await renderCrash();

    await pressButton('Try again');
    await pressButton('View invoices');
    await pressButton('Spring term');

    expect(await screen.findByText('Amount due')).toBeOnTheScreen();
  });
});

it("reports a mutation's unexpected error", async () => {
  const { platform } = await renderInvoice();
  const error = new Error('No browser is installed');
  jest.spyOn(platform.links, 'openUrl').mockRejectedValue(error);

  await pressButton('Pay €1,250.50');
  await screen.findByText('Payment pending');

  expect(platform.errorReporter.reports).toContainEqual({ error, source: 'action' });
});

it("reports a query's unexpected error", async () => {
  const { platform } = await renderInvoice({ status: 'paid' });
  const error = new Error('The file is missing');
  jest.spyOn(platform.fileStore, 'resolveUri').mockRejectedValue(error);

  await pressButton('View receipt');
  await screen.findByRole('button', { name: 'Try again' });

  expect(platform.errorReporter.reports).toContainEqual({ error, source: 'query' });
});

it('does not report a failed request', async () => {
  const { platform, invoice } = await renderInvoice({}, { apiBaseUrl: proxy.url });
  proxy.respondOnce(`/invoices/${invoice.id}/pay`, 503, {
    status: 503,
    code: 'checkout_unavailable',
  });

  await pressButton('Pay €1,250.50');
  await screen.findByText(/We couldn’t open the checkout/);

  expect(platform.errorReporter.reports).toEqual([]);
});
