import { screen, waitFor } from '@testing-library/react-native';
import { setUpApiProxy } from '../support/apiProxy';
import { chooseRecipient, fillInvoice, generateName, renderAsManager } from '../support/billing';
import { fillField, pressButton, pressControl, renderApp } from '../support/renderApp';
import { callApi, callFactory } from '../support/testServer';

describe('issuing', () => {
  const proxy = setUpApiProxy();

  it('issues an invoice with a discount typed with a decimal comma', async () => {
    const childName = generateName();
    const parent = await callFactory('createParent', { childName });
    await renderAsManager('staff/school/billing/new');
    await chooseRecipient('Student', childName);
    await fillInvoice('1400');
    await pressButton('Add discount');
    await fillField('Description, line 2', 'Sibling discount');
    await fillField('Amount off (EUR), line 2', '149,5');

    await pressButton('Issue invoice');

    await screen.findByText('Amount due');
    const { body } = await callApi(parent, 'GET', '/invoices');
    expect(body.items).toMatchObject([{ amount: '1250.50' }]);
  });

  it('issues an invoice to the student whose invoices are open', async () => {
    const parent = await callFactory('createParent');
    await renderAsManager(`staff/school/accounts/${parent.billingAccountId}/invoices`);
    await pressButton('New invoice');
    await fillInvoice('25');

    await pressButton('Issue invoice');

    await screen.findByText('Amount due');
    const { body } = await callApi(parent, 'GET', '/invoices');
    expect(body.items).toMatchObject([{ amount: '25.00' }]);
  });

  it('rejects an amount whose separator is ambiguous', async () => {
    await renderAsManager('staff/school/billing/new');
    await fillInvoice('1.250');

    await pressButton('Issue invoice');

    expect(await screen.findByText('Write it like 1250.50 or 1250,50.')).toBeOnTheScreen();
  });

  it('shows an error for a total above the maximum amount', async () => {
    await renderAsManager('staff/school/billing/new');
    await fillInvoice('9999999999.99');

    await fillField('Quantity, line 1', '2');

    expect(await screen.findByText('The total is too large.')).toBeOnTheScreen();
  });

  it('issues the invoice after a rejected total is corrected', async () => {
    const account = await callFactory('createBillingAccount', { name: generateName() });
    await renderAsManager('staff/school/billing/new');
    await chooseRecipient('Student', account.name);
    await fillInvoice('9999999999.99');
    await fillField('Quantity, line 1', '2');
    await pressButton('Issue invoice');

    await fillField('Price (EUR), line 1', '10');
    await pressButton('Issue invoice');

    expect(await screen.findByText('Amount due')).toBeOnTheScreen();
  });

  it('warns that a change after a lost response is not on the invoice', async () => {
    const account = await callFactory('createBillingAccount', { name: generateName() });
    await renderAsManager('staff/school/billing/new', { apiBaseUrl: proxy.url });
    await chooseRecipient('Student', account.name);
    await fillInvoice('5');
    proxy.disconnectBeforeResponse('/invoices');
    await pressButton('Issue invoice');
    await screen.findByText(/^The connection dropped/);
    proxy.isReachable = true;

    await fillField('Price (EUR), line 1', '6');
    await pressButton('Issue invoice');

    expect(await screen.findByText(/1 invoice · €5.00\s+This was saved before/)).toBeOnTheScreen();
  });

  it('invoices a class after confirming the count and the total', async () => {
    const schoolClass = await callFactory('createClass');
    await callFactory('createBillingAccount', { classId: schoolClass.id });
    await callFactory('createBillingAccount', { classId: schoolClass.id });
    await renderAsManager('staff/school/billing/new');
    await pressControl('tab', 'Whole class');
    await chooseRecipient('Class', schoolClass.name);
    await fillInvoice('19.99');

    await pressButton('Issue to the class');
    await screen.findByText(/which makes €39.98 in total/);
    await pressButton('Issue 2 invoices');

    expect(
      await screen.findByText('2 invoices were issued, for €39.98 in total.'),
    ).toBeOnTheScreen();
  });

  describe('after a lost response for a class', () => {
    let savedSummary;

    beforeEach(async () => {
      const schoolClass = await callFactory('createClass');
      await callFactory('createBillingAccount', { classId: schoolClass.id });
      savedSummary = new RegExp(`${schoolClass.name} · 1 invoice · €5.00\\s+This was saved before`);
      await renderAsManager('staff/school/billing/new', { apiBaseUrl: proxy.url });
      await pressControl('tab', 'Whole class');
      await chooseRecipient('Class', schoolClass.name);
      await fillInvoice('5');
      proxy.disconnectBeforeResponse(`/classes/${schoolClass.id}/invoices`);
      await issueToClass();
      await screen.findByText(/^The connection dropped/);
      proxy.isReachable = true;
    });

    async function issueToClass() {
      await pressButton('Issue to the class');
      await pressButton('Issue 1 invoice');
    }

    it('reports success for the unchanged form', async () => {
      await issueToClass();

      expect(await screen.findByText('1 invoice was issued, for €5.00.')).toBeOnTheScreen();
    });

    it('names the saved price after the price is changed', async () => {
      await fillField('Price (EUR), line 1', '6');

      await issueToClass();

      expect(await screen.findByText(savedSummary)).toBeOnTheScreen();
    });

    it('names the invoiced class after another class is chosen', async () => {
      const otherClass = await callFactory('createClass');
      await callFactory('createBillingAccount', { classId: otherClass.id });
      await chooseRecipient('Class', otherClass.name);

      await issueToClass();

      expect(await screen.findByText(savedSummary)).toBeOnTheScreen();
    });

    it('names the invoiced class after one student is chosen', async () => {
      const account = await callFactory('createBillingAccount', { name: generateName() });
      await pressControl('tab', 'One student');
      await chooseRecipient('Student', account.name);

      await pressButton('Issue invoice');

      expect(await screen.findByText(savedSummary)).toBeOnTheScreen();
    });
  });
});

describe('collecting', () => {
  async function renderManagedInvoice(status) {
    const { invoice } = await callFactory('createParentWithInvoice', { status });
    await renderAsManager(`invoices/${invoice.id}`);
  }

  it('records a cash payment', async () => {
    await renderManagedInvoice('unpaid');

    await pressButton('Record payment');
    await pressControl('tab', 'Cash');
    await pressButton('Record €1,250.50');

    expect(await screen.findByText('Cash payment recorded')).toBeOnTheScreen();
  });

  it.each([
    ['unpaid', 'Void invoice', 'Void this invoice'],
    ['recorded', 'Reverse payment', 'Reverse €1,250.50'],
  ])('on a %s invoice, shows who chose "%s" and why', async (status, actionName, submitName) => {
    await renderManagedInvoice(status);

    await pressButton('More actions');
    await pressButton(actionName);
    await fillField('Reason', 'Wrong student');
    await pressButton(submitName);

    expect(await screen.findByText(/Hanna Berg · Wrong student$/)).toBeOnTheScreen();
  });

  it('marks a second payment as refunded', async () => {
    await renderManagedInvoice('refund_due');

    await pressButton('Mark as refunded');
    await pressButton('Yes, it is refunded');

    expect(await screen.findByText('Payment refunded')).toBeOnTheScreen();
  });

  it('exports the invoices that a search finds', async () => {
    const account = await callFactory('createBillingAccount', { name: generateName() });
    const invoice = await callFactory('createInvoice', { billingAccountId: account.id });
    const { fileStore } = await renderAsManager('staff/school/billing');
    await fillField('Student, class or invoice', account.name);
    await screen.findByText('All time');

    await pressButton('More options');
    await pressButton('Export this list as a spreadsheet');
    await pressButton('CSV with commas');

    await waitFor(() => expect(fileStore.sharedFiles).toHaveLength(1));
    const csv = fileStore.downloads.get(fileStore.sharedFiles[0].uri).toString();
    expect(csv.match(/SCH-[\d-]+/g)).toEqual([invoice.number]);
  });
});

describe('access', () => {
  it.each([
    ['billing', 'New invoice'],
    ['billing/new', 'Issue invoice'],
    ['import/invoices', 'Choose a file'],
  ])('rejects staff who open a link to %s', async (path, actionName) => {
    const user = await callFactory('createStaff', { section: 'school' });

    await renderApp({ user, initialUrl: `quadra://staff/school/${path}` });

    expect(await screen.findByText('This isn’t available to you')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: actionName })).not.toBeOnTheScreen();
  });

  it('rejects a parent who opens a link to void their own invoice', async () => {
    const { parent, invoice } = await callFactory('createParentWithInvoice');

    await renderApp({ user: parent, initialUrl: `quadra://invoices/${invoice.id}/void` });

    expect(await screen.findByText('This isn’t available to you')).toBeOnTheScreen();
  });
});
