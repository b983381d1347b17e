import { screen, waitFor } from '@testing-library/react-native';
import { setUpApiProxy } from '../support/apiProxy';
import { setOnline } from '../support/device';
import { pressAndLoseResponse } from '../support/lostResponse';
import { waitUntilPushRegistered } from '../support/push';
import { fillField, pressButton, pressControl, renderApp } from '../support/renderApp';
import { callApi, callFactory, submitCheckout } from '../support/testServer';

const proxy = setUpApiProxy();

async function renderPath(user, path) {
  const platform = await renderApp({ user, apiBaseUrl: proxy.url, initialUrl: `quadra://${path}` });
  await waitUntilPushRegistered(platform);
  return platform;
}

describe('a parent', () => {
  it('signs up from Home and pays', async () => {
    const { parent } = await callFactory('createOffer');
    const platform = await renderPath(parent, '');
    await pressButton(/^Science museum/);

    await pressButton('Sign up and pay €18.00');
    await waitFor(() => expect(platform.links.openedUrls).toHaveLength(1));
    await submitCheckout(platform.links.openedUrls[0], 'confirm');

    expect(await screen.findByText('Paid')).toBeOnTheScreen();
  });

  it('gets the bank details after signing up without a payment provider', async () => {
    const { parent, offer } = await callFactory('createOffer');
    const { body: config } = await callApi(parent, 'GET', '/config');
    proxy.respondOnce('/config', 200, { ...config, isOnlinePaymentEnabled: false });
    await renderPath(parent, `offers/${offer.id}`);

    await pressButton('Sign up and pay €18.00');

    expect(await screen.findByText(/^RF\d\d SCH/)).toBeOnTheScreen();
  });

  it('stays with the sibling for whom they declined', async () => {
    const { classId, parent, offer } = await callFactory('createOffer');
    const sibling = await callFactory('createBillingAccount', { classId, name: 'Mia Novak' });
    await callFactory('createMembership', { userId: parent.id, billingAccountId: sibling.id });
    await renderPath(parent, `offers/${offer.id}`);

    await pressButton('Not this time');

    expect(await screen.findByText(/^Leo is not going/)).toBeOnTheScreen();
  });

  it('sees a declined offer in the hub as not going', async () => {
    const { parent } = await callFactory('createOffer');
    await renderPath(parent, 'sections/school');
    await pressButton(/^Science museum/);

    await pressButton('Not this time');
    await pressButton('Back');
    await pressButton('Show 1 answered offer');

    expect(await screen.findByText('Not going')).toBeOnTheScreen();
  });

  it('withdraws a sign-up', async () => {
    const { parent, offer } = await callFactory('createOffer');
    await callFactory('acceptOffer', { offerId: offer.id, parent });
    await renderPath(parent, `offers/${offer.id}`);

    await pressButton('Withdraw sign-up');
    await pressButton('Yes, withdraw');

    expect(await screen.findByText(/^Leo is not going/)).toBeOnTheScreen();
  });

  it('sees another family take the last place', async () => {
    const { classId, parent, offer } = await callFactory('createOffer', { capacity: 1 });
    const otherParent = await callFactory('createClassParent', { classId });
    await renderPath(parent, `offers/${offer.id}`);
    await screen.findByText('1 place left');

    await callFactory('acceptOffer', { offerId: offer.id, parent: otherParent });

    expect(
      await screen.findByRole('button', { name: /^Sign up and pay/, disabled: true }),
    ).toBeOnTheScreen();
  });

  it('sees the sign-up after its response was lost', async () => {
    const { parent, offer } = await callFactory('createOffer');
    const platform = await renderPath(parent, `offers/${offer.id}`);

    await pressAndLoseResponse(proxy, 'Sign up and pay €18.00', `POST /offers/${offer.id}/accept`);
    await setOnline(platform, proxy, true);

    expect(await screen.findByText('Leo is signed up.')).toBeOnTheScreen();
  });
});

describe('a manager', () => {
  async function openOffer({ manager, offer }, suffix = 'students') {
    return renderPath(manager, `offers/${offer.id}/${suffix}`);
  }

  it('publishes an offer for a class', async () => {
    const schoolClass = await callFactory('createClass', { name: '2A' });
    await callFactory('createClassParent', { classId: schoolClass.id, childName: 'Iris de Wit' });
    await renderPath(await callFactory('createManager'), 'offers/new');
    await fillField('Title', 'Zoo');
    await fillField('Description', 'Bring a raincoat.');
    await fillField('Price (EUR)', '12,5');
    await pressButton(/^Classes/);
    await pressControl('checkbox', /^2A/);
    await pressButton('Done · 1 chosen');
    await pressButton(/^Answer by/);
    await pressButton('Next month');
    await pressControl('radio', /^15 /);

    await pressButton('Publish offer');

    expect(await screen.findByText('Iris de Wit')).toBeOnTheScreen();
  });

  it('sees a rejected price at its field', async () => {
    const records = await callFactory('createOffer');
    await callFactory('acceptOffer', { offerId: records.offer.id, parent: records.parent });
    await openOffer(records, 'edit');
    await fillField('Price (EUR)', '20');

    await pressButton('Save');

    expect(await screen.findByText(/^The price can’t change/)).toBeOnTheScreen();
  });

  it("enters a family's response", async () => {
    await openOffer(await callFactory('createOffer'));

    await pressButton(/^Leo Novak/);
    await pressButton('Sign up');
    await pressButton('Yes, sign up');

    expect(await screen.findByText('0 paid · €18.00 still to pay')).toBeOnTheScreen();
  });

  it('reminds the families that have not responded', async () => {
    await openOffer(await callFactory('createOffer'));

    await pressButton('Send a reminder');
    await pressButton('Yes, remind them');

    expect(await screen.findByText('Reminder sent for 1 student')).toBeOnTheScreen();
  });

  it('exports the list', async () => {
    const { fileStore } = await openOffer(await callFactory('createOffer'));

    await pressButton('More options');
    await pressButton('Export the list');
    await pressButton(/^Excel/);

    await waitFor(() =>
      expect(fileStore.sharedFiles).toMatchObject([{ name: 'Science museum.xlsx' }]),
    );
  });

  it('cancels an offer', async () => {
    await openOffer(await callFactory('createOffer'));
    await pressButton('More options');
    await pressButton('Cancel offer');
    await fillField('Reason', 'The museum is closed.');

    await pressButton('Cancel this offer');

    expect(await screen.findByText('This offer was cancelled')).toBeOnTheScreen();
  });
});
