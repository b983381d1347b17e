import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { fillField, pressButton, pressControl, renderApp } from '../support/renderApp';
import { callApi, callFactory } from '../support/testServer';

async function createScenario(status) {
  const manager = await callFactory('createManager');
  const { parent, invoice } = await callFactory('createParentWithInvoice', {
    status,
    dueInDays: 0,
  });
  return { manager, invoice, accountId: parent.billingAccountId };
}

async function createRefundDueScenario() {
  const scenario = await createScenario('recorded');
  const creditNote = {
    clientId: randomUUID(),
    amount: '300.00',
    reason: 'Left early',
    isRefundDue: true,
  };
  await callApi(
    scenario.manager,
    'POST',
    `/invoices/${scenario.invoice.id}/credit-notes`,
    creditNote,
  );
  return scenario;
}

function renderPath({ manager }, path) {
  return renderApp({ user: manager, initialUrl: `quadra://${path}` });
}

function renderAccountPage(scenario) {
  return renderPath(scenario, `staff/school/accounts/${scenario.accountId}`);
}

async function chooseInvoiceAction(scenario, actionName) {
  await renderPath(scenario, `invoices/${scenario.invoice.id}`);
  await pressButton('More actions');
  await pressButton(actionName);
}

async function getBalance({ manager, accountId }) {
  return (await callApi(manager, 'GET', `/billing-accounts/${accountId}/balance`)).body;
}

async function getInvoice({ manager, invoice }) {
  return (await callApi(manager, 'GET', `/invoices/${invoice.id}`)).body;
}

describe('an invoice', () => {
  it('has a refund due after a credit note that is to be paid back', async () => {
    await chooseInvoiceAction(await createScenario('recorded'), 'Issue credit note');
    await fillField('Amount (EUR)', '300');
    await pressControl('tab', 'Pay it back');
    await fillField('Reason', 'Left early');

    await pressButton('Credit €300.00');

    expect(await screen.findByText('€300.00 to refund')).toBeOnTheScreen();
  });

  it('rejects a credit note above its amount', async () => {
    await chooseInvoiceAction(await createScenario('unpaid'), 'Issue credit note');
    await fillField('Amount (EUR)', '2000');
    await fillField('Reason', 'Left early');

    await pressButton('Credit €2,000.00');

    expect(await screen.findByText('You can credit up to 1,250.50.')).toBeOnTheScreen();
  });

  it('is due again after its online payment is reversed', async () => {
    await chooseInvoiceAction(await createScenario('paid'), 'Reverse payment');
    await fillField('Reason', 'Charged back');

    await pressButton('Reverse €1,250.50');

    expect(await screen.findByText('Amount due')).toBeOnTheScreen();
  });

  it('gets more time with a note', async () => {
    const scenario = await createScenario('unpaid');
    await chooseInvoiceAction(scenario, 'Give more time');
    await pressButton('New due date: Choose');
    await pressButton('Next month');
    await userEvent.press(screen.getByLabelText(/^15 \w+ \d{4}/));
    await fillField('Note', 'As agreed by phone');

    await pressButton('Move the due date');

    await screen.findByText('The due date was moved.');
    expect((await getInvoice(scenario)).extensions).toMatchObject([
      { dueDate: expect.stringMatching(/-15$/), note: 'As agreed by phone' },
    ]);
  });
});

describe("an account's page", () => {
  it('shows an open invoice with its number', async () => {
    const scenario = await createScenario('unpaid');

    await renderAccountPage(scenario);

    expect(await screen.findByText(scenario.invoice.number)).toBeOnTheScreen();
  });

  it('allows part payments', async () => {
    const scenario = await createScenario('unpaid');
    await renderAccountPage(scenario);

    await userEvent.press(await screen.findByText('Allow part payments'));

    await waitFor(async () => expect((await getInvoice(scenario)).allowsPartPayments).toBe(true));
  });

  it('records a refund of the refund due', async () => {
    const scenario = await createRefundDueScenario();
    await renderAccountPage(scenario);
    await pressButton('Record refund');

    await pressButton('Record a refund of €300.00');

    await screen.findByText('The refund was recorded.');
    expect((await getBalance(scenario)).balance).toBe('0.00');
  });

  it('keeps the refund due as credit', async () => {
    const scenario = await createRefundDueScenario();
    await renderAccountPage(scenario);
    await pressButton('Keep as credit');

    await pressButton('Yes, keep it');

    await waitFor(() => expect(screen.queryByText('€300.00 to refund')).not.toBeOnTheScreen());
    expect((await getBalance(scenario)).creditAmount).toBe('300.00');
  });
});

it('reverses a refund from the statement', async () => {
  const scenario = await createRefundDueScenario();
  const refund = { clientId: randomUUID(), amount: '300.00', method: 'cash' };
  await callApi(
    scenario.manager,
    'POST',
    `/billing-accounts/${scenario.accountId}/refunds`,
    refund,
  );
  await renderPath(scenario, `statements/${scenario.accountId}`);
  await pressButton('Refund');
  await pressButton('Reverse refund');
  await fillField('Reason', 'Wrong student');

  await pressButton('Reverse €300.00');

  await screen.findByText('The refund was reversed.');
  expect((await getBalance(scenario)).refundDueAmount).toBe('300.00');
});
