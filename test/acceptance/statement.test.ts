import { screen } from '@testing-library/react-native';
import { setUpApiProxy } from '../support/apiProxy';
import { setOnline } from '../support/device';
import { waitUntilPushRegistered } from '../support/push';
import { waitUntilCached } from '../support/queryCache';
import { pressButton, pressControl, renderApp, restartApp } from '../support/renderApp';
import { issueCreditNote, recordCashPayment } from '../support/statements';
import { callFactory } from '../support/testServer';

const proxy = setUpApiProxy();

function getRenderOptions(parent) {
  return { initialUrl: `quadra://statements/${parent.billingAccountId}`, apiBaseUrl: proxy.url };
}

function renderStatement(parent) {
  return renderApp({ user: parent, ...getRenderOptions(parent) });
}

/** An account with an invoice of this year, and a payment on the last day of the year before. */
async function renderStatementOfTwoYears() {
  const { parent, invoice } = await callFactory('createParentWithInvoice');
  const previousYear = String(Number(invoice.issueDate.slice(0, 4)) - 1);
  await recordCashPayment(invoice, '50.00', { paidOn: `${previousYear}-12-31` });
  return { platform: await renderStatement(parent), previousYear };
}

it('asks a parent of two whose statement to open', async () => {
  const { parent } = await callFactory('createParentWithInvoice');
  await callFactory('addChild', { parentId: parent.id });
  await renderApp({ user: parent, initialUrl: 'quadra://invoices' });

  await pressButton('Statement');
  await pressButton('Leo');

  expect(await screen.findByText('Leo Novak')).toBeOnTheScreen();
});

it('shows an overpayment as credit', async () => {
  const { parent, invoice } = await callFactory('createParentWithInvoice', { amount: '85.00' });
  await recordCashPayment(invoice, '100.00');

  await renderStatement(parent);

  expect(await screen.findByRole('heading', { name: 'Credit' })).toBeOnTheScreen();
  expect(screen.getByText('€15.00')).toBeOnTheScreen();
});

it('shows a refund due beside what is still to pay', async () => {
  const { parent, invoice } = await callFactory('createParentWithInvoice', { status: 'paid' });
  await callFactory('createInvoice', { billingAccountId: parent.billingAccountId });
  await issueCreditNote(invoice, '300.00', { isRefundDue: true });

  await renderStatement(parent);

  expect(await screen.findByText('€300.00 will be refunded separately')).toBeOnTheScreen();
});

it('follows a payment that is recorded while it is open', async () => {
  const { parent, invoice } = await callFactory('createParentWithInvoice');
  await waitUntilPushRegistered(await renderStatement(parent));
  await screen.findByText('Spring term');

  await recordCashPayment(invoice, '250.50');

  expect(await screen.findByText('-€250.50')).toBeOnTheScreen();
  expect(await screen.findByText('€1,000.00')).toBeOnTheScreen();
});

it('shows only the entries of the selected year', async () => {
  const { previousYear } = await renderStatementOfTwoYears();

  await pressControl('radio', previousYear);

  expect(await screen.findByText('31 Dec · cash')).toBeOnTheScreen();
  expect(screen.queryByText('Spring term')).not.toBeOnTheScreen();
});

it('shares the PDF of the chosen year', async () => {
  const { platform, previousYear } = await renderStatementOfTwoYears();

  await pressButton('Download the statement of a year');
  await pressButton(previousYear);
  await pressButton('Share');

  expect(platform.fileStore.sharedFiles).toMatchObject([
    { name: `Statement Mia Novak ${previousYear}.pdf` },
  ]);
});

it('stays readable after an offline restart', async () => {
  const { parent, invoice } = await callFactory('createParentWithInvoice');
  const payment = await recordCashPayment(invoice, '250.50');
  const platform = await renderStatement(parent);
  await waitUntilCached(parent, payment.id);
  await waitUntilCached(parent, '"years"');
  await setOnline(platform, proxy, false);

  await restartApp(platform, getRenderOptions(parent));

  expect(await screen.findByText('-€250.50')).toBeOnTheScreen();
  expect(screen.getByText('€1,000.00')).toBeOnTheScreen();
});
