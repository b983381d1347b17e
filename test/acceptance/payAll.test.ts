import { screen, waitFor } from '@testing-library/react-native';
import { setUpApiProxy } from '../support/apiProxy';
import { waitUntilElementCount } from '../support/elementCount';
import { waitUntilPushRegistered } from '../support/push';
import { pressButton, pressControl, renderApp, restartApp } from '../support/renderApp';
import { callFactory, submitCheckout } from '../support/testServer';

const proxy = setUpApiProxy();

/** Opens the selection of a parent who owes 1,250.50 for Mia, and 85.00 and 0.10 for Leo. */
async function renderSelection(renderOptions = {}) {
  const { parent } = await callFactory('createParentWithInvoice');
  const { id: billingAccountId } = await callFactory('addChild', { parentId: parent.id });
  await callFactory('createInvoice', { billingAccountId, title: 'Museum trip', amount: '85.00' });
  await callFactory('createInvoice', { billingAccountId, title: 'Photocopy', amount: '0.10' });
  const platform = await renderApp({ user: parent, ...renderOptions });
  await pressButton('View invoices');
  await pressButton('Pay all');
  return platform;
}

/** Confirms the checkout that the app opened, and returns the link on its page. */
async function confirmCheckout({ links }) {
  await waitFor(() => expect(links.openedUrls).toHaveLength(1));
  await submitCheckout(links.openedUrls[0], 'confirm');
  const response = await fetch(links.openedUrls[0]);
  return (await response.text()).match(/quadra:\/\/[^"]+/)[0];
}

it('pays only the selected invoices, across children', async () => {
  const platform = await renderSelection();

  await pressControl('checkbox', 'Photocopy');
  await pressButton('Pay €1,335.50');
  await platform.links.emit(await confirmCheckout(platform));

  await waitUntilElementCount(() => screen.queryAllByText(/^(Mia|Leo) · paid /), 2);
});

it('returns to the list when the return link starts the app', async () => {
  const platform = await renderSelection();
  await pressButton('Pay €1,335.60');

  await restartApp(platform, { initialUrl: await confirmCheckout(platform) });

  expect(await screen.findByText('You are all paid up')).toBeOnTheScreen();
  expect(await screen.findByText('Past invoices')).toBeOnTheScreen();
});

it('shows the whole payment on each of its pending invoices', async () => {
  await renderSelection();
  await pressButton('Pay €1,335.60');
  await screen.findAllByText('Pending');

  await pressButton('Photocopy');

  expect(await screen.findByText(/one payment of €1,335.60 for 3 invoices/)).toBeOnTheScreen();
});

it('keeps the selection and shows the error when the checkout cannot open', async () => {
  await renderSelection({ apiBaseUrl: proxy.url });
  await pressControl('checkbox', 'Photocopy');
  proxy.respondOnce('/payments', 503, { status: 503, code: 'checkout_unavailable' });

  await pressButton('Pay €1,335.50');

  expect(await screen.findByText(/We couldn’t open the checkout/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Photocopy' })).not.toBeChecked();
});

it('names the other invoices before it cancels their payment', async () => {
  await renderSelection();
  await pressButton('Pay €1,335.60');
  await screen.findAllByText('Pending');
  await pressButton('Photocopy');

  await pressButton('Cancel payment');

  expect(
    await screen.findByText(
      /Spring term · Mia Novak · €1,250.50\s+Museum trip · Leo Novak · €85.00/,
    ),
  ).toBeOnTheScreen();
});

/** Opens the selection of a parent who owes 12.00 and 15.00. */
async function renderSmallSelection(firstInvoiceOverrides = {}) {
  const { parent } = await callFactory('createParentWithInvoice', {
    amount: '12.00',
    ...firstInvoiceOverrides,
  });
  const { billingAccountId } = parent;
  await callFactory('createInvoice', { billingAccountId, title: 'Lunches', amount: '15.00' });
  await waitUntilPushRegistered(await renderApp({ user: parent }));
  await pressButton('View invoices');
  await pressButton('Pay all');
  await screen.findByRole('button', { name: 'Pay €27.00' });
  return { billingAccountId };
}

it('does not select an invoice that arrives while the selection is open', async () => {
  const { billingAccountId } = await renderSmallSelection();

  await callFactory('createInvoice', { billingAccountId, title: 'Ski week', amount: '900.00' });

  expect(await screen.findByRole('checkbox', { name: 'Ski week' })).not.toBeChecked();
  expect(screen.getByRole('button', { name: 'Pay €27.00' })).toBeEnabled();
});

it('warns about a selected invoice whose earlier payment could not be checked', async () => {
  await renderSmallSelection({ status: 'disputed' });

  expect(screen.getByText(/may already have been charged for Spring term\./)).toBeOnTheScreen();
});
