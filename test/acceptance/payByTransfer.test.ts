import { screen, waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { setUpApiProxy } from '../support/apiProxy';
import { waitUntilPushRegistered } from '../support/push';
import { waitUntilCached } from '../support/queryCache';
import { pressButton, renderApp, restartApp } from '../support/renderApp';
import { createSeparatedParents, recordCashPayment } from '../support/statements';
import { callApi, callFactory } from '../support/testServer';

// The QR code is exported through the real library.
jest.unmock('react-native-svg');

const IBAN = 'DE36 0000 0000 0000 0000 00';
const CACHED_ISSUER_KEY = '"queryKey":["issuers","school"]';

const proxy = setUpApiProxy();

async function getInvoice(user, { id }) {
  return (await callApi(user, 'GET', `/invoices/${id}`)).body;
}

async function renderTransfer() {
  const { parent, invoice } = await callFactory('createParentWithInvoice');
  const platform = await renderApp({ user: parent, initialUrl: `quadra://invoices/${invoice.id}` });
  await pressButton('Pay by bank transfer');
  await screen.findByText(IBAN);
  return { platform, invoice: await getInvoice(parent, invoice) };
}

/** A parent who owes 1,250.50 for Mia, and later 85.00 for Leo. */
async function createFamily() {
  const { parent, invoice } = await callFactory('createParentWithInvoice');
  const { id: billingAccountId } = await callFactory('addChild', { parentId: parent.id });
  const leoInvoice = await callFactory('createInvoice', {
    billingAccountId,
    amount: '85.00',
    dueInDays: 9,
  });
  return {
    parent,
    miaInvoice: await getInvoice(parent, invoice),
    leoInvoice: await getInvoice(parent, leoInvoice),
  };
}

async function renderFamilyTransfer() {
  const family = await createFamily();
  const platform = await renderApp({ user: family.parent, initialUrl: 'quadra://invoices' });
  await pressButton('Pay all');
  await pressButton('Pay by bank transfer');
  await screen.findByText(IBAN);
  return { ...family, platform };
}

describe('one invoice', () => {
  it('copies its reference without spaces', async () => {
    const { platform, invoice } = await renderTransfer();

    await pressButton('Copy: Reference');

    expect(platform.clipboard.text).toBe(invoice.transferReference);
    expect(screen.getByText('Reference · Copied')).toBeOnTheScreen();
  });

  it('shares the details as text', async () => {
    const { platform } = await renderTransfer();

    await pressButton('Share these details');

    await waitFor(() =>
      expect(platform.textSharing.sharedTexts).toEqual([
        expect.stringMatching(/^Spring term · Mia\nAmount: €1,250.50\nReference: RF.+\nIBAN: DE36/),
      ]),
    );
  });

  it('shares the QR code as an image', async () => {
    NativeModules.RNSVGSvgViewModule = {
      toDataURL: (_tag, _options, callback) => callback('UE5H'),
    };
    const { platform } = await renderTransfer();

    await pressButton('Show QR code');
    await pressButton('Share QR code');

    await waitFor(() =>
      expect(platform.fileStore.sharedFiles).toMatchObject([
        { name: 'Bank transfer.png', mimeType: 'image/png' },
      ]),
    );
  });

  it("gives the account's reference for a standing order", async () => {
    const { platform, invoice } = await renderTransfer();

    await pressButton('Pay by standing order');
    await pressButton('Copy: Reference for Mia Novak');

    expect(platform.clipboard.text).toBe(invoice.accountTransferReference);
  });

  it('removes the details when someone else pays', async () => {
    const { platform, invoice } = await renderTransfer();
    await waitUntilPushRegistered(platform);

    await recordCashPayment(invoice, '1250.50');

    expect(await screen.findByText('Nothing to transfer')).toBeOnTheScreen();
  });

  it('is among the other ways to pay where part payments are allowed', async () => {
    const { parent, invoice } = await createSeparatedParents();
    await renderApp({ user: parent, initialUrl: `quadra://invoices/${invoice.id}` });

    await pressButton('Other ways to pay');
    await pressButton('Pay by bank transfer');

    expect(await screen.findByText(IBAN)).toBeOnTheScreen();
  });

  it('shows no cached IBAN online until the server confirms it', async () => {
    const { parent, invoice } = await callFactory('createParentWithInvoice');
    const initialUrl = `quadra://invoices/${invoice.id}`;
    await renderApp({ user: parent, initialUrl, apiBaseUrl: proxy.url });
    await waitUntilCached(parent, CACHED_ISSUER_KEY);
    proxy.respondOnce('/issuers/school', 500, { status: 500, code: 'internal_error' });

    await pressButton('Pay by bank transfer');

    await screen.findByRole('button', { name: 'Try again' });
    expect(screen.queryByText(IBAN)).not.toBeOnTheScreen();
  });

  it('is not offered when the issuer has no IBAN', async () => {
    const { parent, invoice } = await callFactory('createParentWithInvoice');
    const { body: issuer } = await callApi(parent, 'GET', '/issuers/school');
    proxy.respondOnce('/issuers/school', 200, { ...issuer, iban: null });

    await renderApp({
      user: parent,
      initialUrl: `quadra://invoices/${invoice.id}`,
      apiBaseUrl: proxy.url,
    });

    await screen.findByText('Checkout opens in your browser');
    expect(screen.queryByText('Pay by bank transfer')).not.toBeOnTheScreen();
  });
});

describe('Pay all', () => {
  it("makes one transfer with each sibling's account reference", async () => {
    const { platform, miaInvoice, leoInvoice } = await renderFamilyTransfer();

    await pressButton('Copy: References');

    expect(platform.clipboard.text).toBe(
      `${miaInvoice.accountTransferReference} ${leoInvoice.accountTransferReference}`,
    );
  });

  it('omits an invoice that is paid meanwhile', async () => {
    const { platform, miaInvoice } = await renderFamilyTransfer();
    await waitUntilPushRegistered(platform);

    await recordCashPayment(miaInvoice, '1250.50');

    await screen.findByText(/^1 invoice has changed/);
    await pressButton('Copy: Amount');
    expect(platform.clipboard.text).toBe('85.00');
  });

  it('works after an offline restart, although only Home was opened before', async () => {
    const { parent } = await createFamily();
    const platform = await renderApp({ user: parent, apiBaseUrl: proxy.url });
    await waitUntilCached(parent, CACHED_ISSUER_KEY);
    await waitUntilCached(parent, '"queryKey":["invoices","list",{}]');
    proxy.disconnect();
    await restartApp(platform, { apiBaseUrl: proxy.url, initialUrl: 'quadra://invoices' });

    await pressButton('Pay all');
    await pressButton('Pay by bank transfer');
    await pressButton('Copy: IBAN');

    expect(platform.clipboard.text).toBe('DE36000000000000000000');
  });
});
