import { screen, waitFor } from '@testing-library/react-native';
import { renderInvoice, startCheckout } from '../support/invoices';
import { pressButton, renderApp, restartApp } from '../support/renderApp';
import { callApi, callFactory, submitCheckout } from '../support/testServer';

it('polls a pending invoice until it is paid', async () => {
  const { platform } = await renderInvoice();

  await submitCheckout(await startCheckout(platform), 'confirm');

  expect(await screen.findByText('Paid')).toBeOnTheScreen();
});

it('opens the paid invoice when the return link starts the app', async () => {
  const { platform, invoiceUrl } = await renderInvoice();
  await submitCheckout(await startCheckout(platform), 'confirm');

  await restartApp(platform, { initialUrl: invoiceUrl });

  expect(await screen.findByText('Paid')).toBeOnTheScreen();
});

it("updates Home's total after a payment", async () => {
  const { platform } = await renderInvoice();
  await submitCheckout(await startCheckout(platform), 'confirm');
  await screen.findByText('Paid');

  await pressButton('Back');

  expect(await screen.findByText('€0.00')).toBeOnTheScreen();
});

it('reopens the same checkout after the payer closed its page', async () => {
  const { platform, invoiceUrl } = await renderInvoice();
  const checkoutUrl = await startCheckout(platform);
  await platform.links.emit(invoiceUrl);

  await pressButton('Continue payment');

  await waitFor(() => expect(platform.links.openedUrls).toEqual([checkoutUrl, checkoutUrl]));
});

it('offers Pay again after the payer cancels', async () => {
  await renderInvoice({ status: 'pending' });

  await pressButton('Cancel payment');
  await pressButton('Yes, cancel it');

  expect(await screen.findByRole('button', { name: 'Pay €1,250.50' })).toBeEnabled();
});

it('does not attribute a cancellation to the payer when a manager voids the invoice', async () => {
  const { parent, invoice } = await callFactory('createParentWithInvoice', { status: 'pending' });
  const manager = await callFactory('createManager');
  await callApi(manager, 'POST', `/invoices/${invoice.id}/void`, { reason: 'Wrong student' });

  await renderApp({ user: parent, initialUrl: `quadra://invoices/${invoice.id}` });

  expect(await screen.findByText(/ · started by Elena Novak$/)).toBeOnTheScreen();
});

it('shows the second parent who is paying', async () => {
  const { invoice } = await renderInvoice();
  await screen.findByText('Unpaid');
  const otherParent = await callFactory('createParent', {
    billingAccountId: invoice.billingAccountId,
    displayName: 'Daniel Weber',
  });
  await callApi(otherParent, 'POST', `/invoices/${invoice.id}/pay`);

  await pressButton('Pay €1,250.50');

  expect(await screen.findByText(/Daniel Weber started paying €1,250.50/)).toBeOnTheScreen();
});

it('shows the payer until when an abandoned checkout can be continued', async () => {
  await renderInvoice({ status: 'pending' });

  expect(
    await screen.findByText(/^We have not received €1,250.50 yet\..* before \d\d:\d\d\.$/),
  ).toBeOnTheScreen();
});

it.each([
  ['expired', 'The checkout expired before we received a payment.'],
  ['disputed', 'We couldn’t check an earlier payment.'],
  ['refund_due', '€1,250.50 will be refunded.'],
])('explains a payment that is %s to the payer', async (status, expectedText) => {
  await renderInvoice({ status });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe('a payment for which the provider reported another amount', () => {
  async function renderReview() {
    const { invoice } = await callFactory('createParentWithInvoice', { status: 'disputed' });
    const manager = await callFactory('createManager');
    await renderApp({ user: manager, initialUrl: `quadra://invoices/${invoice.id}` });
  }

  it('shows the manager that amount', async () => {
    await renderReview();

    expect(await screen.findByText(/provider reported 12.50 EUR instead/)).toBeOnTheScreen();
  });

  it('can be marked as checked', async () => {
    await renderReview();

    await pressButton('Mark as checked');
    await pressButton('Yes, it is checked');

    await waitFor(() => expect(screen.queryByText(/^Check a payment/)).not.toBeOnTheScreen());
  });
});
