import { screen } from '@testing-library/react-native';
import { storage } from '../../src/stores/storage';
import { setUpApiProxy } from '../support/apiProxy';
import { readStoredQueries, waitUntilCached } from '../support/queryCache';
import { fillField, pressButton, pressControl, renderApp } from '../support/renderApp';
import { signInByEmail, signOut } from '../support/signIn';
import { callApi, callFactory } from '../support/testServer';

it('keeps the access token out of AsyncStorage', async () => {
  const user = await callFactory('createUser');

  await renderApp({ user });
  await waitUntilCached(user, '"invoiceTotals"');

  const entries = await storage.getMany(await storage.getAllKeys());
  expect(JSON.stringify(entries)).not.toContain(user.accessToken);
});

it('signs out on a 401', async () => {
  const parent = await callFactory('createParent');
  const platform = await renderApp({ user: parent });
  await screen.findByText('My services');
  await callApi(parent, 'POST', '/auth/sign-out');

  await platform.links.emit('quadra://invoices');

  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
});

it('erases the token and the cache at sign-out', async () => {
  const { parent } = await callFactory('createParentWithInvoice');
  const platform = await renderApp({ user: parent });
  await waitUntilCached(parent, '1250.50');

  await signOut();

  expect(await platform.tokenStorage.getToken()).toBeNull();
  expect(await readStoredQueries(parent)).toBeNull();
});

it('shows a changed name in Settings', async () => {
  await renderApp({ user: await callFactory('createUser') });
  await pressControl('tab', 'Settings');
  await pressButton('Profile');

  await fillField('Full name', 'Elena Weber');
  await pressButton('Save');

  expect(await screen.findByText('Elena Weber')).toBeOnTheScreen();
});

it('replaces a pasted tab in a name with a space', async () => {
  await renderApp({ user: await callFactory('createUser'), initialUrl: 'quadra://settings/name' });

  await fillField('Full name', 'Elena\tWeber');

  expect(screen.getByLabelText('Full name')).toHaveProp('value', 'Elena Weber');
});

it('greets a user by the name after their title', async () => {
  await renderApp({ user: await callFactory('createUser', { displayName: 'Dr. Anna Schmidt' }) });

  expect(await screen.findByRole('heading', { name: 'Anna' })).toBeOnTheScreen();
});

it('shows the only admin why the account cannot be deleted', async () => {
  await renderApp({ user: await callFactory('createUser', { roles: ['admin'] }) });
  await pressControl('tab', 'Settings');
  await pressButton('Delete account');

  await pressButton('Delete my account');
  await pressButton('Yes, delete');

  expect(await screen.findByText(/You are the only admin/)).toBeOnTheScreen();
});

it('asks before discarding a changed name', async () => {
  await renderApp({ user: await callFactory('createUser'), initialUrl: 'quadra://settings/name' });
  await fillField('Full name', 'Elena Weber');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

describe("an earlier user's late response", () => {
  const proxy = setUpApiProxy();

  async function switchUserDuringRequest(firstUser) {
    const secondUser = await callFactory('createParent', { displayName: 'Daniel Weber' });
    const requestHeld = proxy.holdRequest('/home');
    await renderApp({ user: firstUser, apiBaseUrl: proxy.url });
    const sendResponse = await requestHeld;
    await signOut();
    await signInByEmail(secondUser.email);
    await screen.findByText('€0.00');
    return sendResponse;
  }

  it('shows none of its data to the next user', async () => {
    const { parent } = await callFactory('createParentWithInvoice');
    const { body: home } = await callApi(parent, 'GET', '/home');
    const sendResponse = await switchUserDuringRequest(parent);

    await sendResponse(200, home);
    await pressControl('tab', 'Home');

    expect(screen.queryByText(/Elena|1,250.50/)).not.toBeOnTheScreen();
  });

  it('does not sign the next user out when it is a 401', async () => {
    const sendResponse = await switchUserDuringRequest(await callFactory('createParent'));

    await sendResponse(401, { status: 401, code: 'unauthorized' });
    await pressButton('School');

    expect(await screen.findByText('No invoices yet')).toBeOnTheScreen();
  });
});
