import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../support/renderApp';
import { postAsManager } from '../support/statements';
import { callFactory } from '../support/testServer';

/** Starts the app as a parent who owes 85.00 in 30 days and 96.00 in 31. */
async function renderHome() {
  const { parent } = await callFactory('createParentWithInvoice', {
    amount: '85.00',
    dueInDays: 30,
  });
  await callFactory('createInvoice', {
    billingAccountId: parent.billingAccountId,
    title: 'Summer term',
    amount: '96.00',
    dueInDays: 31,
  });
  await renderApp({ user: parent });
}

async function renderPayAll() {
  await renderHome();
  await pressButton('View invoices');
  await pressButton('Pay all');
}

it('asks on Home only for what is due within 30 days', async () => {
  await renderHome();

  expect(await screen.findByText('€85.00')).toBeOnTheScreen();
  expect(screen.getByText('€96.00 is due later · 1 invoice')).toBeOnTheScreen();
});

it('says on Home that nothing is due yet when every invoice is due later', async () => {
  const { parent } = await callFactory('createParentWithInvoice', { dueInDays: 31 });

  await renderApp({ user: parent });

  expect(await screen.findByText('Nothing due within 30 days')).toBeOnTheScreen();
});

it('leaves later invoices unselected in Pay all', async () => {
  await renderPayAll();

  expect(await screen.findByRole('checkbox', { name: 'Summer term' })).not.toBeChecked();
  expect(screen.getByRole('button', { name: 'Pay €85.00' })).toBeEnabled();
});

it('adds the later invoices to Pay all in one tap', async () => {
  await renderPayAll();

  await pressButton('Select all');

  expect(screen.getByRole('button', { name: 'Pay €181.00' })).toBeEnabled();
});

it("shows the family an extended due date with the manager's note", async () => {
  const { parent, invoice } = await callFactory('createParentWithInvoice', { dueInDays: -3 });
  await postAsManager(`/invoices/${invoice.id}/extensions`, {
    dueDate: invoice.issueDate,
    note: 'Agreed by phone',
  });

  await renderApp({ user: parent, initialUrl: `quadra://invoices/${invoice.id}` });

  expect(await screen.findByText('Extended from')).toBeOnTheScreen();
  expect(screen.getByText(/ · Hanna Berg · Agreed by phone$/)).toBeOnTheScreen();
});
