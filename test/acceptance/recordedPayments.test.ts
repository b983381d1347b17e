import { screen, waitFor } from '@testing-library/react-native';
import { createFakePlatform } from '../fakes/platform';
import { setUpApiProxy } from '../support/apiProxy';
import { generateName, renderAsManager } from '../support/billing';
import { setOnline } from '../support/device';
import { fillField, pressButton, pressControl, renderApp } from '../support/renderApp';
import { callApi, callFactory } from '../support/testServer';

async function renderPaymentForm(renderOptions = {}) {
  const { parent, invoice } = await callFactory('createParentWithInvoice', { amount: '85.00' });
  await renderAsManager(`invoices/${invoice.id}/record-payment`, renderOptions);
  return { parent, invoice };
}

async function listPayments(parent) {
  const { body } = await callApi(
    parent,
    'GET',
    `/billing-accounts/${parent.billingAccountId}/entries`,
  );
  return body.items.filter(entry => entry.kind === 'payment');
}

describe('one invoice', () => {
  const proxy = setUpApiProxy();

  it("records a part with the payer's name", async () => {
    const { parent } = await renderPaymentForm();
    await fillField('Amount (EUR)', '40,5');
    await fillField('Paid by (optional)', 'Greta Novak');

    await pressButton('Record €40.50');

    await screen.findByText('€40.50 was recorded.');
    expect(await listPayments(parent)).toMatchObject([
      { amount: '-40.50', payerName: 'Greta Novak' },
    ]);
  });

  it('previews a surplus as credit', async () => {
    await renderPaymentForm();

    await fillField('Amount (EUR)', '100');

    expect(screen.getByText('Mia · for the next invoices')).toBeOnTheScreen();
    expect(screen.getByText('€15.00')).toBeOnTheScreen();
  });

  it.each([
    ['0', 'Enter more than zero.'],
    ['-5', 'Write it like 1250.50 or 1250,50.'],
    ['1.005', 'Write it like 1250.50 or 1250,50.'],
  ])('rejects the amount %s', async (text, expectedMessage) => {
    await renderPaymentForm();
    await fillField('Amount (EUR)', text);

    await pressButton('Record payment');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('rejects a typed allocation above the amount due', async () => {
    await renderPaymentForm();
    await fillField('Amount (EUR)', '100');
    await pressButton('Change');
    await fillField(/^Amount for Spring term/, '90');

    await pressButton('Record €100.00');

    expect(
      await screen.findByRole('alert', { name: 'Only 85.00 is still due on the invoice.' }),
    ).toBeOnTheScreen();
  });

  describe('after a lost response', () => {
    async function loseResponse(platform = createFakePlatform()) {
      const { parent } = await renderPaymentForm({ apiBaseUrl: proxy.url, platform });
      proxy.disconnectBeforeResponse(`/billing-accounts/${parent.billingAccountId}/record-payment`);
      await pressButton('Record €85.00');
      await screen.findByText(/^The connection dropped/);
      proxy.isReachable = true;
      return parent;
    }

    it('records the unchanged form once', async () => {
      const parent = await loseResponse();

      await pressButton('Record €85.00');

      await screen.findByText('€85.00 was recorded.');
      expect(await listPayments(parent)).toHaveLength(1);
    });

    it('repeats the same allocations after the paid invoice has been refetched', async () => {
      const platform = createFakePlatform();
      const { billingAccountId } = await loseResponse(platform);
      await setOnline(platform, proxy, false);
      proxy.receivedRequests = [];
      await setOnline(platform, proxy, true);
      await waitFor(() =>
        expect(proxy.receivedRequests).toContain(
          `GET /billing-accounts/${billingAccountId}/receivables`,
        ),
      );

      await pressButton('Record €85.00');

      expect(await screen.findByText('€85.00 was recorded.')).toBeOnTheScreen();
    });

    it('names the saved payment after the amount is changed', async () => {
      await loseResponse();
      await fillField('Amount (EUR)', '80');

      await pressButton('Record €80.00');

      expect(
        await screen.findByText(/^€85.00 · Bank transfer.*This was saved before/s),
      ).toBeOnTheScreen();
    });
  });
});

describe('siblings', () => {
  async function renderFormWithSibling() {
    const { parent, invoice } = await callFactory('createParentWithInvoice', { amount: '625.25' });
    const { id: billingAccountId, name } = await callFactory('addChild', { parentId: parent.id });
    await callFactory('createInvoice', {
      billingAccountId,
      title: 'Museum trip',
      amount: '85.00',
      dueInDays: 2,
    });
    await callFactory('createInvoice', {
      billingAccountId,
      title: 'Swimming',
      amount: '96.00',
      dueInDays: 20,
    });
    await renderAsManager(`invoices/${invoice.id}/record-payment`);
    await fillField('Amount (EUR)', '750');
    await pressButton('Add a brother or sister');
    await pressControl('checkbox', name);
    return parent;
  }

  async function listOpenInvoices(parent) {
    const { body } = await callApi(parent, 'GET', '/invoices?status=open');
    return body.items;
  }

  it("pays a sibling's invoices, earliest due first", async () => {
    const parent = await renderFormWithSibling();

    await pressButton('Record €750.00');

    await screen.findByText('€750.00 was recorded.');
    expect(await listOpenInvoices(parent)).toMatchObject([
      { title: 'Swimming', amountDue: '56.25' },
    ]);
  });

  it('follows changed allocations', async () => {
    const parent = await renderFormWithSibling();
    await pressButton('Change');
    await fillField(/^Amount for Museum trip/, '28.75');
    await fillField(/^Amount for Swimming/, '96');

    await pressButton('Record €750.00');

    await screen.findByText('€750.00 was recorded.');
    expect(await listOpenInvoices(parent)).toMatchObject([
      { title: 'Museum trip', amountDue: '56.25' },
    ]);
  });
});

describe('a date long before the invoice', () => {
  async function submitOldPayment() {
    const { parent } = await callFactory('createParentWithInvoice');
    await renderAsManager(`accounts/${parent.billingAccountId}/record-payment?paidOn=2026-11-03`);
    await pressControl('tab', 'Cash');
    await fillField('Amount (EUR)', '10');
    await pressButton('Record €10.00');
    await screen.findByText('Received on 3 Nov 2026?');
    return parent;
  }

  it('records nothing unless it is confirmed', async () => {
    const parent = await submitOldPayment();

    await pressButton('Change the date');

    expect(await listPayments(parent)).toEqual([]);
  });

  it('is kept for the next payment, with the method', async () => {
    const childName = generateName();
    await callFactory('createParent', { childName });
    await submitOldPayment();
    await pressButton('Yes, record it');

    await fillField(/^Search|^Name/, 'no such name');
    await screen.findByText('Nothing found');
    await fillField(/^Search|^Name/, childName);
    await pressButton(childName);

    expect(
      await screen.findByRole('button', { name: /^Received on: Tue 3 Nov/ }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Cash' })).toBeSelected();
  });
});

it('asks for the next account after "Record and add another"', async () => {
  await renderPaymentForm();

  await pressButton('Record and add another');

  expect(await screen.findByText('Who is the next payment for?')).toBeOnTheScreen();
});

it.each(['apartment', 'office'])('records a part of the rent in the section %s', async section => {
  const tenant = await callFactory('createTenant', { section });
  const { billingAccountId } = tenant;
  await callFactory('createInvoice', { section, billingAccountId, title: 'March rent' });
  const user = await callFactory('createManager', { section });
  await renderApp({ user, initialUrl: `quadra://staff/${section}/accounts/${billingAccountId}` });
  await pressButton('Record payment');
  await fillField('Amount (EUR)', '500');

  await pressButton('Record €500.00');

  await screen.findByText('€500.00 was recorded.');
  expect(await screen.findByText('Part paid')).toBeOnTheScreen();
});

it('rejects a parent who opens a link to record their own payment', async () => {
  const { parent, invoice } = await callFactory('createParentWithInvoice');

  await renderApp({ user: parent, initialUrl: `quadra://invoices/${invoice.id}/record-payment` });

  expect(await screen.findByText('This isn’t available to you')).toBeOnTheScreen();
});
