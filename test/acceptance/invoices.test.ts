import { screen } from '@testing-library/react-native';
import { setUpApiProxy } from '../support/apiProxy';
import { renderInvoice } from '../support/invoices';
import { pressButton, pressControl, renderApp } from '../support/renderApp';
import { callApi, callFactory } from '../support/testServer';

describe('invoice list', () => {
  async function renderListOfTwoChildren() {
    const { parent } = await callFactory('createParentWithInvoice', { title: 'Spring term' });
    const leo = await callFactory('addChild', { parentId: parent.id, name: 'Leo Novak' });
    await callFactory('createInvoice', {
      billingAccountId: leo.id,
      title: 'Museum trip',
      amount: '85.00',
      dueInDays: -3,
    });
    const platform = await renderApp({ user: parent });
    await pressButton('View invoices');
    await screen.findByText('Spring term');
    return { parent, platform };
  }

  it('shows the outstanding and overdue totals', async () => {
    await renderListOfTwoChildren();

    expect(await screen.findByText('€1,335.50')).toBeOnTheScreen();
    expect(screen.getByText('€85.00 of this is overdue')).toBeOnTheScreen();
  });

  it.each(['Overdue 1', 'Leo'])('narrows the list with the %s filter', async filterName => {
    await renderListOfTwoChildren();

    await pressControl('radio', filterName);

    expect(await screen.findByText('Leo · 3 days overdue')).toBeOnTheScreen();
    expect(screen.queryByText('Spring term')).not.toBeOnTheScreen();
  });

  it('names the selected child when only that child has nothing to pay', async () => {
    const { parent } = await callFactory('createParentWithInvoice');
    await callFactory('addChild', { parentId: parent.id, name: 'Leo Novak' });
    await renderApp({ user: parent, initialUrl: 'quadra://invoices' });

    await pressControl('radio', 'Leo');

    expect(await screen.findByText('Nothing to pay for Leo')).toBeOnTheScreen();
  });

  it('explains an empty filter', async () => {
    await renderListOfTwoChildren();

    await pressControl('radio', 'Paid');

    expect(await screen.findByText('No paid invoices yet')).toBeOnTheScreen();
  });

  it('names the selected child in an empty filter', async () => {
    await renderListOfTwoChildren();

    await pressControl('radio', 'Overdue 1');
    await pressControl('radio', 'Mia');

    expect(await screen.findByText('Nothing overdue for Mia')).toBeOnTheScreen();
  });

  it('refetches when the app returns to the foreground', async () => {
    const { parent, platform } = await renderListOfTwoChildren();
    await platform.appLifecycle.emit(false);
    await callFactory('createInvoice', {
      billingAccountId: parent.billingAccountId,
      title: 'Chess club',
    });

    await platform.appLifecycle.emit(true);

    expect(await screen.findByText('Chess club')).toBeOnTheScreen();
  });
});

describe('invoice detail', () => {
  const proxy = setUpApiProxy();

  it('shows a discount as a negative line', async () => {
    const lines = [
      { title: 'Tuition', qty: 1, price: '1400.00' },
      { title: 'Sibling discount', qty: 1, price: '-149.50' },
    ];

    await renderInvoice({ lines });

    expect(await screen.findByText('€1,400.00')).toBeOnTheScreen();
    expect(screen.getByText('-€149.50')).toBeOnTheScreen();
  });

  it('names the student on a pending invoice', async () => {
    await renderInvoice({ status: 'pending' });

    expect(await screen.findByText(/^Mia Novak/)).toBeOnTheScreen();
  });

  it("offers no retry for another family's invoice", async () => {
    const { invoice } = await callFactory('createParentWithInvoice');
    const otherParent = await callFactory('createParent');

    await renderApp({ user: otherParent, initialUrl: `quadra://invoices/${invoice.id}` });

    await screen.findByText('This is no longer available to you.');
    expect(screen.queryByRole('button', { name: 'Try again' })).not.toBeOnTheScreen();
  });

  it('shows the reason in place of Pay on a void invoice', async () => {
    const { invoice } = await renderInvoice({ status: 'void' });

    expect(await screen.findByText(invoice.voidReason)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Pay / })).not.toBeOnTheScreen();
  });

  it('offers a bank transfer in place of Pay when the server has no payment provider', async () => {
    const { body: config } = await callApi({}, 'GET', '/config');
    proxy.respondOnce('/config', 200, { ...config, isOnlinePaymentEnabled: false });

    await renderInvoice({}, { apiBaseUrl: proxy.url });

    expect(await screen.findByRole('button', { name: 'Pay by bank transfer' })).toBeEnabled();
    expect(screen.queryByRole('button', { name: /^Pay €/ })).not.toBeOnTheScreen();
  });

  it('suggests no other card after a decline when the server has no payment provider', async () => {
    const { body: config } = await callApi({}, 'GET', '/config');
    proxy.respondOnce('/config', 200, { ...config, isOnlinePaymentEnabled: false });

    await renderInvoice({ status: 'failed' }, { apiBaseUrl: proxy.url });

    expect(await screen.findByText(/The invoice can be paid again/)).toBeOnTheScreen();
  });

  it.each([
    ['View receipt', 'Receipt'],
    ['Open or share the invoice', 'Invoice'],
  ])('shares the PDF behind "%s"', async (buttonName, documentName) => {
    const { invoice, platform } = await renderInvoice({ status: 'paid' });

    await pressButton(buttonName);
    await pressButton('Share');

    expect(platform.fileStore.sharedFiles).toMatchObject([
      { name: `${documentName} ${invoice.number}.pdf` },
    ]);
  });
});
