import { screen } from '@testing-library/react-native';
import { setUpApiProxy } from '../support/apiProxy';
import { chooseRecipient, fillInvoice, generateName, renderAsManager } from '../support/billing';
import { fillField, pressButton, pressControl } from '../support/renderApp';
import { callApi, callFactory } from '../support/testServer';

/** Creates the invoice that `fillInvoice('5')` describes. */
function createEqualInvoice({ id: billingAccountId }) {
  return callFactory('createInvoice', { billingAccountId, amount: '5.00', dueInDays: 14 });
}

async function createClassOfTwo() {
  const { id: classId, name } = await callFactory('createClass');
  const student = await callFactory('createBillingAccount', { classId, name: generateName() });
  await callFactory('createBillingAccount', { classId });
  return { classId, name, student };
}

describe('a measured line', () => {
  it('is issued with its usage once an ambiguous quantity is confirmed', async () => {
    const { student } = await createClassOfTwo();
    await renderAsManager('staff/school/billing/new');
    await chooseRecipient('Student', student.name);
    await fillInvoice('0,3142');
    await fillField('Quantity, line 1', '12,400');
    await pressButton('12400');
    await fillField('Unit (optional), line 1', 'kWh');

    await pressButton('Issue invoice');

    expect(await screen.findByText('Tuition (12,400 kWh × 0.3142)')).toBeOnTheScreen();
  });

  it('shows its amount, rounded half up', async () => {
    await renderAsManager('staff/school/billing/new');
    await fillInvoice('2.01');

    await fillField('Quantity, line 1', '0.5');

    expect(await screen.findByText(/^This comes to €1.01./)).toBeOnTheScreen();
  });

  it('keeps its amount when the line above is removed', async () => {
    await renderAsManager('staff/school/billing/new');
    await pressButton('Add item');
    await fillField('Quantity, line 2', '7.4');
    await fillField('Price (EUR), line 2', '2.10');

    await pressButton('Remove line 1');

    expect(await screen.findByText(/^This comes to €15.54./)).toBeOnTheScreen();
  });
});

describe('an invoice that was already issued', () => {
  async function submitForInvoicedStudent() {
    const { student } = await createClassOfTwo();
    const invoice = await createEqualInvoice(student);
    await renderAsManager('staff/school/billing/new');
    await chooseRecipient('Student', student.name);
    await fillInvoice('5');
    await pressButton('Issue invoice');
    await screen.findByText(new RegExp(`^Invoice ${invoice.number} has the same title`));
    return student;
  }

  it('is not issued again when the manager declines', async () => {
    const student = await submitForInvoicedStudent();
    const parent = await callFactory('createParent', { billingAccountId: student.id });

    await pressButton('Don’t issue');

    await screen.findByRole('button', { name: 'Issue invoice', busy: false });
    expect((await callApi(parent, 'GET', '/invoices')).body.items).toHaveLength(1);
  });

  it('is issued again when the manager confirms', async () => {
    await submitForInvoicedStudent();

    await pressButton('Issue it again');

    expect(await screen.findByText('Amount due')).toBeOnTheScreen();
  });

  it('can be issued to only the rest of a class', async () => {
    const { name, student } = await createClassOfTwo();
    await createEqualInvoice(student);
    await renderAsManager('staff/school/billing/new');
    await pressControl('tab', 'Whole class');
    await chooseRecipient('Class', name);
    await fillInvoice('5');
    await pressButton('Issue to the class');
    await pressButton('Issue 2 invoices');

    await pressButton('Issue only to the other student');

    expect(await screen.findByText('1 invoice was issued, for €5.00.')).toBeOnTheScreen();
  });
});

describe('a class issue', () => {
  async function createBatch() {
    const { classId } = await createClassOfTwo();
    const { body } = await callApi(
      await callFactory('createManager'),
      'POST',
      `/classes/${classId}/invoices`,
      {
        clientId: classId,
        title: 'Museum trip',
        dueDate: '2099-01-15',
        lines: [{ title: 'Coach', qty: 1, price: '20.00' }],
      },
    );
    return body.batch;
  }

  it('is voided later from Billing', async () => {
    const batch = await createBatch();
    await renderAsManager('staff/school/billing');
    await pressControl('radio', 'Unpaid');
    await pressButton('Void several at once');
    await pressButton(`Museum trip · ${batch.name}`);
    await fillField('Reason', 'Wrong class');

    await pressButton('Void 2 unpaid invoices');

    expect(
      await screen.findByText('2 invoices were voided, for €40.00 in total.'),
    ).toBeOnTheScreen();
  });

  it('is offered when one of its invoices is about to be voided', async () => {
    const batch = await createBatch();
    await renderAsManager(`invoices/${batch.firstInvoice.id}/void`);

    await pressButton(`Museum trip · ${batch.name}`);

    expect(await screen.findByText('2 of 2 invoices')).toBeOnTheScreen();
  });
});

describe('Remind all overdue', () => {
  const proxy = setUpApiProxy();

  async function openOverdueInvoices() {
    await renderAsManager('staff/school/billing', { apiBaseUrl: proxy.url });
    await pressControl('radio', 'Overdue');
  }

  it('reports the reminders that were sent at once', async () => {
    await callFactory('createParentWithInvoice', { dueInDays: -1 });
    await openOverdueInvoices();

    await pressButton('Remind all overdue');
    await pressButton('Send reminders');

    expect(await screen.findByText('A reminder was sent for 1 invoice.')).toBeOnTheScreen();
  });

  it('shows the progress of a running job', async () => {
    await callFactory('createParentWithInvoice', { dueInDays: -1, status: 'pending' });
    proxy.respondOnce('/billing/reminder-run', 200, {
      isRunning: true,
      invoiceCount: 20_000,
      sentCount: 1500,
    });

    await openOverdueInvoices();

    expect(await screen.findByText(/^1,500 of 20,000 invoices/)).toBeOnTheScreen();
  });
});
