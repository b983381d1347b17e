import { screen } from '@testing-library/react-native';
import { setUpApiProxy } from '../support/apiProxy';
import { setOnline } from '../support/device';
import { waitUntilCached } from '../support/queryCache';
import { fillField, pressButton, pressControl, renderApp, restartApp } from '../support/renderApp';
import { listOwnRequests } from '../support/requestForms';
import { failQueueItems, setQueueAge, waitUntilQueueEmpty } from '../support/stores';
import { callApi, callFactory } from '../support/testServer';

const UNCONFIRMED_NOTE = /^This may already have reached us\./;

const proxy = setUpApiProxy();

/** The server saves a taxi to "Technopark", and the app goes offline without the response. */
async function renderUnconfirmedTaxi() {
  const user = await callFactory('createTenant');
  const options = { initialUrl: 'quadra://sections/apartment/services', apiBaseUrl: proxy.url };
  const platform = await renderApp({ user, ...options });
  await screen.findByText('No requests yet');
  await waitUntilCached(user, '"timeZone"');
  await pressButton('Taxi');
  await fillField('Pickup', 'Linden Court');
  await fillField('Drop-off', 'Technopark');
  const disconnected = proxy.disconnectBeforeResponse('POST /requests');
  await pressButton('Order taxi');
  await disconnected;
  await setOnline(platform, proxy, false);
  await screen.findByText(UNCONFIRMED_NOTE);
  return { user, platform, options };
}

it('shows that it may have arrived, also after its deadline and a restart', async () => {
  const { platform, options } = await renderUnconfirmedTaxi();
  await setQueueAge(15);

  await restartApp(platform, options);

  expect(await screen.findByText(UNCONFIRMED_NOTE)).toBeOnTheScreen();
  expect(screen.queryByText(/^Expires at|no taxi is coming/)).not.toBeOnTheScreen();
});

it('warns at sign-out that it is not cancelled', async () => {
  await renderUnconfirmedTaxi();
  await pressButton('Back');
  await pressControl('tab', 'Settings');

  await pressButton('Sign out');

  expect(
    await screen.findByText(/^1 request or message may already have reached us/),
  ).toBeOnTheScreen();
});

describe('Discard', () => {
  async function renderDiscardedTaxi() {
    const context = await renderUnconfirmedTaxi();
    await pressButton('Discard');
    await pressButton('Yes, discard');
    await screen.findByText(/isn’t cancelled yet/);
    return context;
  }

  it('cancels the order on reconnect', async () => {
    const { user, platform } = await renderDiscardedTaxi();

    await setOnline(platform, proxy, true);

    await screen.findByText(/^The request you discarded had reached us/);
    expect(await listOwnRequests(user)).toMatchObject([{ status: 'cancelled' }]);
  });

  it('shows that an accepted order was not cancelled, and opens it', async () => {
    const { user, platform } = await renderDiscardedTaxi();
    const [order] = await listOwnRequests(user);
    await callApi(await callFactory('createStaff'), 'POST', `/requests/${order.id}/accept`);

    await setOnline(platform, proxy, true);
    await screen.findByText('Not cancelled');
    await pressButton('Open request');

    expect(await screen.findByText(`Apartment · request ${order.number}`)).toBeOnTheScreen();
  });
});

describe('Edit', () => {
  async function submitEditedTaxi() {
    const { user, platform } = await renderUnconfirmedTaxi();
    await failQueueItems();
    await setOnline(platform, proxy, true);
    await pressButton('Edit');
    await fillField('Drop-off', 'Station');
    await pressButton('Order taxi');
    await screen.findByText('Your earlier version went through');
    return user;
  }

  it('names the saved version, and makes no second order', async () => {
    const user = await submitEditedTaxi();

    expect(screen.getByText(/^Taxi, request \d+ .*Technopark/)).toBeOnTheScreen();
    expect(await listOwnRequests(user)).toHaveLength(1);
  });

  it('leaves nothing in the queue once the saved version is opened', async () => {
    await submitEditedTaxi();

    await pressButton('See what was saved');

    await waitUntilQueueEmpty();
    expect(await screen.findByText(/^Apartment · request/)).toBeOnTheScreen();
  });
});
