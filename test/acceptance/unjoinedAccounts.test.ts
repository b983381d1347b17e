import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { pressButton, renderApp } from '../support/renderApp';
import { callApi, callFactory } from '../support/testServer';

// Inviting again affects a whole section, and most other tests use the school.
const section = 'office';

async function createUnjoinedAccount() {
  const email = `${randomUUID()}@example.org`;
  const { id } = await callFactory('createBillingAccount', { section, contactEmails: [email] });
  await callFactory('createInvoice', { section, billingAccountId: id });
  return { id, email, manager: await callFactory('createManager', { section }) };
}

it('invites the accounts that have not joined again, from Billing', async () => {
  const { id, email, manager } = await createUnjoinedAccount();
  await renderApp({ user: manager, initialUrl: 'quadra://staff/office/billing' });

  await pressButton(/^Not joined: /);
  await pressButton('Invite again');
  await pressButton('Send');

  await screen.findByText(/on (its|their) way\.$/);
  const { body } = await callApi(
    manager,
    'GET',
    `/invitations?section=office&billingAccountId=${id}`,
  );
  expect(body.items).toMatchObject([{ email }]);
});

it('shares their open invoices as one PDF', async () => {
  const { manager } = await createUnjoinedAccount();
  const platform = await renderApp({
    user: manager,
    initialUrl: 'quadra://staff/office/billing/not-joined',
  });

  await pressButton('Get one PDF to print');

  await waitFor(() =>
    expect(platform.fileStore.sharedFiles).toMatchObject([{ name: 'Invoices to print.pdf' }]),
  );
});

it("leads from the staff tools to a rejected address's account", async () => {
  const { email } = await createUnjoinedAccount();
  await callFactory('createEmailRejection', { email });
  await renderApp({
    user: await callFactory('createStaff', { section }),
    initialUrl: 'quadra://staff/office',
  });

  await pressButton('Rejected addresses');
  await pressButton(email);

  expect(
    await screen.findByText(new RegExp(`^The mail server rejects ${email}`)),
  ).toBeOnTheScreen();
});
