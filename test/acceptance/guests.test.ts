import { screen } from '@testing-library/react-native';
import { addItem } from '../../src/services/queue/items';
import { storage } from '../../src/stores/storage';
import { setUpApiProxy } from '../support/apiProxy';
import { returnToForeground } from '../support/device';
import { waitUntilPushRegistered } from '../support/push';
import { pressButton, pressControl, renderApp, restartApp } from '../support/renderApp';
import { signInByEmail } from '../support/signIn';
import { readStoredQueueItems, waitUntilQueueEmpty } from '../support/stores';
import { callApi, callFactory } from '../support/testServer';

/** Stores a city report without sending it, as a form does while offline. */
async function storeReport(platform) {
  const payload = await callFactory('createRequestBody', { type: 'city_problem' });
  await addItem(platform.fileStore, { kind: 'request', payload });
}

async function sendReport(platform) {
  await storeReport(platform);
  await returnToForeground(platform);
  await waitUntilQueueEmpty();
}

async function listReports(platform) {
  const accessToken = await platform.tokenStorage.getToken();
  const { body } = await callApi({ accessToken }, 'GET', '/requests?section=city');
  return body.items;
}

describe('a guest', () => {
  it('is still a guest after a restart, with no token', async () => {
    const platform = await renderApp();
    await pressButton('Continue as guest');

    await restartApp(platform);

    expect(await screen.findByText('Open to everyone')).toBeOnTheScreen();
    expect(await platform.tokenStorage.getToken()).toBeNull();
  });

  it('sees an empty list of reports before the first write', async () => {
    await renderApp({ guest: {} });

    await pressButton('City report');

    expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
  });

  it("sees a report's status change while its list is open", async () => {
    const guest = await callFactory('createGuest');
    const report = { author: guest, type: 'city_problem' };
    const { staff, request } = await callFactory('createRequest', report);
    const platform = await renderApp({ guest, initialUrl: 'quadra://reports' });
    await screen.findByText('New');
    await waitUntilPushRegistered(platform);

    await callApi(staff, 'POST', `/requests/${request.id}/accept`, {});

    expect(await screen.findByText('Accepted')).toBeOnTheScreen();
  });

  it('gets a token on the first write', async () => {
    const platform = await renderApp({ guest: {} });
    await screen.findByText('Open to everyone');

    await sendReport(platform);

    expect(await listReports(platform)).toHaveLength(1);
  });

  it('keeps the token only in the keychain', async () => {
    const platform = await renderApp({ guest: {} });
    await screen.findByText('Open to everyone');

    await sendReport(platform);

    const entries = await storage.getMany(await storage.getAllKeys());
    expect(JSON.stringify(entries)).not.toContain(await platform.tokenStorage.getToken());
  });

  it('brings sent and unsent reports to the account at sign-in', async () => {
    const user = await callFactory('createUser');
    const platform = await renderApp({ guest: {} });
    await pressButton('Sign in');
    await sendReport(platform);
    await storeReport(platform);

    await signInByEmail(user.email);
    await screen.findByText('No services yet');
    await waitUntilQueueEmpty();

    expect(await listReports(platform)).toHaveLength(2);
  });

  it('opens a members-only link after signing in', async () => {
    const { parent, invoice } = await callFactory('createParentWithInvoice');
    const platform = await renderApp({ guest: {} });
    await screen.findByText('Open to everyone');

    await platform.links.emit(`quadra://invoices/${invoice.id}`);
    await screen.findByText('Your link opens once you have signed in.');
    await signInByEmail(parent.email);

    expect(await screen.findByRole('button', { name: 'Pay €1,250.50' })).toBeOnTheScreen();
  });

  it('can decline to sign in for a link that launched the app', async () => {
    await renderApp({ guest: {}, initialUrl: 'quadra://memberships' });

    await pressButton('Continue as guest');
    await pressButton('Sign in');

    expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
    expect(screen.queryByText('Your link opens once you have signed in.')).not.toBeOnTheScreen();
  });
});

describe('a 401', () => {
  const proxy = setUpApiProxy();

  it("replaces a guest's token without a message", async () => {
    const guest = await callFactory('createGuest');
    const platform = await renderApp({ guest, apiBaseUrl: proxy.url });
    await waitUntilPushRegistered(platform);
    proxy.respondOnce('/requests', 401, { status: 401, code: 'unauthorized' });

    await sendReport(platform);

    expect(await platform.tokenStorage.getToken()).not.toBe(guest.accessToken);
    expect(await listReports(platform)).toHaveLength(1);
    expect(screen.queryByText(/signed out/)).not.toBeOnTheScreen();
  });

  it("keeps a user's unsent report until that user signs in again", async () => {
    const user = await callFactory('createUser');
    const platform = await renderApp({ user });
    await screen.findByText('No services yet');
    await storeReport(platform);
    await callApi(user, 'POST', '/auth/sign-out');

    await restartApp(platform);
    await signInByEmail(user.email);
    await waitUntilQueueEmpty();

    expect(await listReports(platform)).toHaveLength(1);
  });
});

it('warns about an unsent item at sign-out, and then erases it', async () => {
  const platform = await renderApp({ user: await callFactory('createUser') });
  await pressControl('tab', 'Settings');
  await storeReport(platform);

  await pressButton('Sign out');
  await screen.findByText(/^1 request or message has not been sent/);
  await pressButton('Erase and sign out');

  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
  expect(await readStoredQueueItems()).toEqual([]);
});
