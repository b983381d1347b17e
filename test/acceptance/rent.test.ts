import { screen, within } from '@testing-library/react-native';
import { startCheckout } from '../support/invoices';
import { pressButton, renderApp } from '../support/renderApp';
import { callFactory, submitCheckout } from '../support/testServer';

it.each([
  ['apartment', 'Apartment'],
  ['office', 'Office'],
])('lets an %s tenant pay the rent from the %s tile', async (section, tileName) => {
  const tenant = await callFactory('createTenant', { section });
  const { billingAccountId } = tenant;
  const invoice = await callFactory('createInvoice', {
    section,
    billingAccountId,
    title: 'May rent',
  });
  const platform = await renderApp({ user: tenant });
  await pressButton(tileName);
  await pressButton('May rent');

  await submitCheckout(await startCheckout(platform), 'confirm');
  await platform.links.emit(`quadra://invoices/${invoice.id}`);

  expect(await screen.findByRole('button', { name: 'View receipt' })).toBeOnTheScreen();
});

it("omits a tenant's only account from the invoice rows", async () => {
  const tenant = await callFactory('createTenant');
  const { billingAccountId } = tenant;
  await callFactory('createInvoice', { section: 'apartment', billingAccountId, status: 'void' });

  await renderApp({ user: tenant, initialUrl: 'quadra://sections/apartment' });

  const row = await screen.findByRole('button', { name: 'Void' });
  expect(within(row).getByText('Nothing to pay')).toBeOnTheScreen();
});

it.each([
  ['school', 'Row 2 has the same ID with another name or class.'],
  ['apartment', 'Row 2 has the same ID with another name.'],
])('words a conflicting import row for the %s section', async (section, expectedMessage) => {
  const user = await callFactory('createManager', { section });
  const { documentPicker, fileStore } = await renderApp({
    user,
    initialUrl: `quadra://staff/${section}/import/accounts`,
  });
  documentPicker.nextFile = fileStore.createFile(
    'list.csv',
    'text/csv',
    'ID,Name\nX-1,North\nX-1,South',
  );

  await pressButton('Choose a file');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
