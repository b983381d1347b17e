import { screen, within } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { setUpApiProxy } from '../support/apiProxy';
import { setOnline } from '../support/device';
import { pressAndLoseResponse } from '../support/lostResponse';
import { waitUntilPushRegistered } from '../support/push';
import { fillField, pressButton, pressControl, renderApp } from '../support/renderApp';
import { waitUntilQueueEmpty } from '../support/stores';
import { callApi, callFactory } from '../support/testServer';
import { postMessage } from '../support/threads';

const OWN_LISTINGS_URL = 'quadra://sections/expert/listings';
const SEARCH_LABEL = 'Subject or expert’s name';

const proxy = setUpApiProxy();

async function createUniqueListing(overrides = {}) {
  const word = randomUUID().slice(0, 8);
  const names = {
    displayName: `Amara ${word}`,
    title: `Patents ${randomUUID()}`,
    field: randomUUID(),
  };
  const records = await callFactory('createExpertWithListing', { ...names, ...overrides });
  return {
    ...records,
    reader: await callFactory('createUser'),
    listingUrl: `quadra://listings/${records.listing.id}`,
  };
}

async function createEnquiry() {
  const records = await createUniqueListing();
  const { body } = await callApi(records.reader, 'POST', `/listings/${records.listing.id}/contact`);
  const thread = { id: body.threadId };
  await postMessage(records.reader, thread, 'Are you free on Friday?');
  return { ...records, thread };
}

it("finds a listing by its expert's name", async () => {
  const { expert, listing, reader } = await createUniqueListing();
  await renderApp({ user: reader });
  await pressButton('Experts');
  await fillField(SEARCH_LABEL, 'zoology');
  await screen.findByText('Nothing found');

  await fillField(SEARCH_LABEL, expert.displayName);

  expect(await screen.findByText(listing.title)).toBeOnTheScreen();
});

it('shows only the listings of the selected field', async () => {
  const { listing, reader } = await createUniqueListing();
  const { listing: otherListing } = await createUniqueListing();
  await renderApp({ user: reader, initialUrl: 'quadra://experts' });

  await pressControl('radio', listing.field);

  expect(await screen.findByText(listing.title)).toBeOnTheScreen();
  expect(screen.queryByText(otherListing.title)).not.toBeOnTheScreen();
});

it('delivers the first message after Contact to the expert', async () => {
  const { expert, listing, reader, listingUrl } = await createUniqueListing();
  await renderApp({ user: reader, initialUrl: listingUrl });

  await pressButton('Contact');
  await fillField('Message', 'Hello');
  await pressButton('Send');
  await screen.findByText('Hello');
  await waitUntilQueueEmpty();

  const { body } = await callApi(expert, 'GET', '/threads');
  expect(body.items).toMatchObject([{ title: listing.title, lastMessage: { text: 'Hello' } }]);
});

it("reopens the same thread, and shows the expert's reply in it", async () => {
  const { expert, reader, thread, listingUrl } = await createEnquiry();
  const platform = await renderApp({ user: reader, initialUrl: listingUrl });
  await pressButton('Contact');
  await screen.findByText('Are you free on Friday?');
  await waitUntilPushRegistered(platform);

  await postMessage(expert, thread, 'Yes, at ten.');

  expect(await screen.findByText('Yes, at ten.')).toBeOnTheScreen();
});

it('counts an enquiry on the Expert tile', async () => {
  await renderApp({ user: (await createEnquiry()).expert });

  const tile = await screen.findByRole('button', { name: 'Expert' });

  expect(within(tile).getByLabelText('1 unread')).toBeOnTheScreen();
});

it('opens a hub with Documents, Listings and Chat from the Expert tile', async () => {
  await renderApp({ user: await callFactory('createMember', { section: 'expert' }) });

  await pressButton('Expert');

  expect(await screen.findByLabelText('Expert')).toHaveTextContent('DocumentsListingsChat');
});

it("explains that a thread's listing was archived", async () => {
  const { expert, listing, reader, thread } = await createEnquiry();
  await callApi(expert, 'POST', `/listings/${listing.id}/archive`);
  await renderApp({ user: reader, initialUrl: `quadra://threads/${thread.id}` });

  await pressButton('View listing');

  expect(await screen.findByText(/^This listing is no longer offered/)).toBeOnTheScreen();
});

it('disables Contact while offline', async () => {
  const { reader, listingUrl } = await createUniqueListing();
  const platform = await renderApp({ user: reader, initialUrl: listingUrl, apiBaseUrl: proxy.url });
  await screen.findByText('Contact');

  await setOnline(platform, proxy, false);

  expect(screen.getByRole('button', { name: 'Contact' })).toBeDisabled();
});

describe('an expert', () => {
  async function submitNewListing(title) {
    await renderApp({
      user: await callFactory('createMember', { section: 'expert' }),
      initialUrl: OWN_LISTINGS_URL,
    });
    await pressButton('New listing');
    await fillField('Title', title);
    await fillField('Field', 'Finance');
    await fillField('Description', 'For freelancers.');
    await pressButton('Publish');
  }

  it('publishes a listing', async () => {
    await submitNewListing('Tax returns');

    expect(await screen.findByRole('button', { name: 'Tax returns' })).toBeOnTheScreen();
  });

  it('cannot publish a title of four characters', async () => {
    await submitNewListing('Help');

    expect(await screen.findByText(/at least 5 characters/)).toBeOnTheScreen();
  });

  it('edits a listing', async () => {
    const { expert, listingUrl } = await createUniqueListing();
    await renderApp({ user: expert, initialUrl: listingUrl });
    await pressButton('Edit');

    await fillField('Title', 'Trade marks');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Trade marks' })).toBeOnTheScreen();
  });

  it.each([
    ['Archive', 'active', 'None active'],
    ['Restore', 'archived', '1 active'],
  ])('applies %s to an %s listing from its options', async (action, status, expectedTotal) => {
    const { expert, listing } = await createUniqueListing({ status });
    await renderApp({ user: expert, initialUrl: OWN_LISTINGS_URL });

    await pressButton(`Options for ${listing.title}`);
    await pressButton(action);

    expect(await screen.findByText(expectedTotal)).toBeOnTheScreen();
  });
});

describe('a listing', () => {
  it('is published once, with a title that is corrected after a lost response', async () => {
    const expert = await callFactory('createMember', { section: 'expert' });
    await renderApp({ user: expert, apiBaseUrl: proxy.url, initialUrl: 'quadra://listings/new' });
    await fillField('Title', 'Tax advise');
    await fillField('Field', 'Tax');
    await fillField('Description', 'Annual returns.');
    await pressAndLoseResponse(proxy, 'Publish', 'POST /listings');

    await fillField('Title', 'Tax advice');
    await pressButton('Publish');

    await screen.findByText('Listing published');
    const { body } = await callApi(expert, 'GET', '/listings/own');
    expect(body.items).toMatchObject([{ title: 'Tax advice' }]);
  });

  it('keeps the edits from two phones', async () => {
    const { expert, listing, listingUrl } = await createUniqueListing();
    const path = `/listings/${listing.id}`;
    await renderApp({ user: expert, initialUrl: `${listingUrl}/edit` });
    await fillField('Title', 'Trade marks');
    await callApi(expert, 'PUT', path, { ...listing, description: 'By appointment.' });
    await pressButton('Save');
    await pressButton('Check the form');

    await pressButton('Save');

    await screen.findByText('Listing saved');
    const { body } = await callApi(expert, 'GET', path);
    expect(body).toMatchObject({ title: 'Trade marks', description: 'By appointment.' });
  });

  it("counts a new enquiry on its expert's open screen", async () => {
    const { expert, listing, reader } = await createUniqueListing();
    await waitUntilPushRegistered(await renderApp({ user: expert, initialUrl: OWN_LISTINGS_URL }));
    await screen.findByText('No enquiries yet');

    const { body } = await callApi(reader, 'POST', `/listings/${listing.id}/contact`);
    await postMessage(reader, { id: body.threadId }, 'Are you free on Monday?');

    expect(await screen.findByText('1 enquiry so far')).toBeOnTheScreen();
  });
});
