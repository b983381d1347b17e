import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderAsManager } from '../support/billing';
import { getCalendar } from '../support/calendar';
import { startCheckout } from '../support/invoices';
import { waitUntilPushRegistered } from '../support/push';
import { waitUntilCached, waitUntilErased } from '../support/queryCache';
import { pressButton, renderApp } from '../support/renderApp';
import { pressDay } from '../support/requestForms';
import { callApi, callFactory, submitCheckout } from '../support/testServer';

async function callAsManager(method, path, body = {}) {
  return callApi(await callFactory('createManager'), method, path, body);
}

function renderAccount(accountId) {
  return renderAsManager(`staff/school/accounts/${accountId}`);
}

async function chooseOption(name) {
  await pressButton('More options');
  await pressButton(name);
}

it('names the open amount, and archives a student', async () => {
  const { parent } = await callFactory('createParentWithInvoice');
  await renderAccount(parent.billingAccountId);
  await chooseOption(/^Archive/);
  await screen.findByText('€1,250.50 is still to pay');

  await pressButton('Archive now');

  expect(await screen.findByText(/^Left on /)).toBeOnTheScreen();
});

it('saves a future last day', async () => {
  const account = await callFactory('createBillingAccount');
  await renderAccount(account.id);
  await chooseOption(/^Archive/);
  await pressButton(/^Last day: /);
  await pressDay(await getCalendar(), 5);

  await pressButton('Save last day');

  expect(await screen.findByText(/^Leaves on /)).toBeOnTheScreen();
});

it('restores an archived student', async () => {
  const account = await callFactory('createBillingAccount');
  await callAsManager('POST', `/billing-accounts/${account.id}/archive`);
  await renderAccount(account.id);

  await pressButton('Restore');
  await pressButton('Yes, restore');

  expect(await screen.findByRole('button', { name: 'Invite' })).toBeOnTheScreen();
});

it.each([
  ['createInvitation', 'Mia Novak was deleted'],
  ['createParent', /so they can only be archived/],
])('reports the deletion of the student of %s as "%s"', async (factoryName, expectedText) => {
  const { billingAccountId } = await callFactory(factoryName);
  await renderAccount(billingAccountId);
  await chooseOption(/^Delete/);

  await pressButton('Yes, delete');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("lets a leaver's parent pay from Home", async () => {
  const { parent } = await callFactory('createParentWithInvoice');
  await callAsManager('POST', `/billing-accounts/${parent.billingAccountId}/archive`);
  const platform = await renderApp({ user: parent });
  await waitUntilPushRegistered(platform);
  await pressButton('View invoices');
  await pressButton('Spring term');

  await submitCheckout(await startCheckout(platform), 'confirm');

  await waitUntilCached(parent, '"invoiceTotals":{"outstandingAmount":"0.00"');
  await waitFor(() =>
    expect(screen.queryByRole('button', { name: /^Pay €/ })).not.toBeOnTheScreen(),
  );
});

describe('billing access', () => {
  it('is switched off in an invitation', async () => {
    const account = await callFactory('createBillingAccount');
    await renderAccount(account.id);
    await pressButton('Invite');

    await userEvent.press(await screen.findByText('Sees billing'));
    await pressButton('Create invitation');

    expect(await screen.findByText('No')).toBeOnTheScreen();
  });

  it("is switched off in a member's sheet", async () => {
    const parent = await callFactory('createParent');
    await renderAccount(parent.billingAccountId);
    await pressButton('Elena Novak');

    await userEvent.press(await screen.findByText('Sees billing'));

    expect(
      await screen.findByText('No billing', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it('takes the invoices off the screen and the phone when it is switched off', async () => {
    const { parent } = await callFactory('createParentWithInvoice');
    await waitUntilPushRegistered(
      await renderApp({ user: parent, initialUrl: 'quadra://sections/school' }),
    );
    await waitUntilCached(parent, 'Spring term');

    await callAsManager('PUT', `/memberships/${parent.membershipId}/billing-access`, {
      canViewBilling: false,
    });

    await waitUntilErased(parent, '1250.50');
    await waitFor(() =>
      expect(screen.queryByRole('tab', { name: /Invoices/ })).not.toBeOnTheScreen(),
    );
  });
});
