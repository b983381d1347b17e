import { screen, within } from '@testing-library/react-native';
import { renderInvoice } from '../support/invoices';
import { fillField, pressButton, renderApp } from '../support/renderApp';
import { createSeparatedParents, issueCreditNote, recordCashPayment } from '../support/statements';
import { callFactory, submitCheckout } from '../support/testServer';

function openInvoice(parent, invoice) {
  return renderApp({ user: parent, initialUrl: `quadra://invoices/${invoice.id}` });
}

describe('paying a part', () => {
  async function renderPartPaymentSheet() {
    const { parent, invoice } = await createSeparatedParents();
    const platform = await openInvoice(parent, invoice);
    await pressButton('Other ways to pay');
    return platform;
  }

  it('is not offered unless the account allows it', async () => {
    await renderInvoice();

    await screen.findByRole('button', { name: 'Pay €1,250.50' });
    expect(screen.queryByText('Other ways to pay')).not.toBeOnTheScreen();
  });

  it('leaves the rest payable', async () => {
    const platform = await renderPartPaymentSheet();

    await fillField('Amount (EUR)', '250,5');
    await pressButton('Pay €250.50');
    await screen.findByText('Payment pending');
    await submitCheckout(platform.links.openedUrls[0], 'confirm');

    expect(await screen.findByText('€250.50 of €1,250.50 paid')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Pay €1,000.00' })).toBeEnabled();
  });

  it.each([
    ['0', 'Pay €0.00', 'Enter more than zero.'],
    ['-5', 'Pay €0.00', 'Write it like 625.25 or 625,25.'],
    ['5.001', 'Pay €0.00', 'Write it like 625.25 or 625,25.'],
    ['1250.51', 'Pay €1,250.51', 'Only €1,250.50 is due.'],
  ])('rejects the amount %s', async (text, buttonName, expectedError) => {
    const platform = await renderPartPaymentSheet();

    await fillField('Amount (EUR)', text);
    await pressButton(buttonName);

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    expect(platform.links.openedUrls).toEqual([]);
  });
});

it('lists a part-paid overdue invoice with both labels and what is still due', async () => {
  const { parent, invoice } = await callFactory('createParentWithInvoice', { dueInDays: -1 });
  await recordCashPayment(invoice, '250.50');

  await renderApp({ user: parent, initialUrl: 'quadra://invoices' });

  const card = within(await screen.findByRole('button', { name: 'Spring term' }));
  expect(card.getByText('€1,000.00')).toBeOnTheScreen();
  expect(card.getByText('Overdue')).toBeOnTheScreen();
  expect(card.getByText('Part paid')).toBeOnTheScreen();
});

it("shares each payment's own receipt", async () => {
  const { parent, invoice } = await callFactory('createParentWithInvoice');
  const payment = await recordCashPayment(invoice, '625.25', { payerName: 'Daniel Weber' });
  await recordCashPayment(invoice, '625.25', { payerName: 'Elena Novak' });
  const platform = await openInvoice(parent, invoice);

  await pressButton('Daniel Weber');
  await pressButton('Share');

  expect(platform.fileStore.sharedFiles).toMatchObject([
    { name: `Receipt ${payment.reference}.pdf` },
  ]);
});

describe('a credit note', () => {
  it('for the whole invoice makes it Credited, with no receipt', async () => {
    const { parent, invoice } = await callFactory('createParentWithInvoice');
    await issueCreditNote(invoice, '1250.50');

    await openInvoice(parent, invoice);

    expect(await screen.findByText('Credited')).toBeOnTheScreen();
    expect(screen.queryByText('View receipt')).not.toBeOnTheScreen();
  });

  it('for a part does not count as a payment', async () => {
    const { parent, invoice } = await callFactory('createParentWithInvoice');
    await issueCreditNote(invoice, '250.50');

    await openInvoice(parent, invoice);

    expect(await screen.findByText('€250.50 of €1,250.50 credited')).toBeOnTheScreen();
    expect(screen.queryByText('Part paid')).not.toBeOnTheScreen();
  });

  it('on a paid invoice announces a refund of its own amount', async () => {
    const { parent, invoice } = await callFactory('createParentWithInvoice', { status: 'paid' });
    await issueCreditNote(invoice, '300.00', { isRefundDue: true });

    await openInvoice(parent, invoice);

    expect(await screen.findByText('€300.00 will be refunded.')).toBeOnTheScreen();
  });
});
