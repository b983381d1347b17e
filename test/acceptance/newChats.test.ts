import { screen } from '@testing-library/react-native';
import { setUpApiProxy } from '../support/apiProxy';
import { setOnline } from '../support/device';
import { readStoredQueries, waitUntilCached } from '../support/queryCache';
import { fillField, pressButton, renderApp } from '../support/renderApp';
import { callApi, callFactory } from '../support/testServer';
import { postMessage } from '../support/threads';
import { findMessage, sendText } from '../support/threadScreen';

const proxy = setUpApiProxy();

it('lets a mentor write first to a parent of the class', async () => {
  const { mentor, otherParent } = await callFactory('createClassThread');
  await renderApp({ user: mentor, initialUrl: 'quadra://chats' });

  await pressButton('New chat');
  await pressButton('Nadia Sharma');
  await sendText('Anika is unwell');

  await findMessage(/^You, Anika is unwell, .* Sent$/);
  const { body } = await callApi(otherParent, 'GET', '/threads');
  expect(body.items[0]).toMatchObject({ contactName: 'Ingrid Larsen', unreadCount: 1 });
});

it("lets staff choose a parent on a student's page", async () => {
  const { billingAccountId } = await callFactory('createParent');
  await callFactory('createParent', { billingAccountId, displayName: 'Jonas Weber' });
  const staff = await callFactory('createStaff', { section: 'school' });
  await renderApp({
    user: staff,
    initialUrl: `quadra://staff/school/accounts/${billingAccountId}`,
  });

  await pressButton('Send a message');
  await pressButton('Write to Jonas Weber');

  expect(await screen.findByRole('heading', { name: 'Jonas Weber' })).toBeOnTheScreen();
});

describe("on a request's page", () => {
  async function renderRequest() {
    const { author, staff, request } = await callFactory('createRequest');
    await renderApp({ user: staff, initialUrl: `quadra://requests/${request.id}` });
    return { author, request };
  }

  it("staff open the author's thread with the request's number as a draft", async () => {
    const { request } = await renderRequest();

    await pressButton('Send a message');

    const input = await screen.findByLabelText('Message');
    expect(input).toHaveProp('value', `About request ${request.number}: `);
  });

  it('staff learn that a revoked author cannot be reached', async () => {
    const { author } = await renderRequest();
    const { membershipId } = author;
    await callFactory('setMembershipStatus', { membershipId, status: 'revoked' });

    await pressButton('Send a message');

    expect(await screen.findByText(/can no longer be reached/)).toBeOnTheScreen();
  });
});

describe('a search in the inbox', () => {
  async function createInboxThread(childName) {
    const parent = await callFactory('createParent', { childName });
    await postMessage(parent, await callFactory('createThread', { userId: parent.id }), 'Hello');
  }

  async function renderInbox(childName) {
    await createInboxThread('Anika Sharma');
    await createInboxThread(childName);
    const staff = await callFactory('createStaff', { section: 'school' });
    const initialUrl = 'quadra://staff/school/inbox';
    const platform = await renderApp({ user: staff, apiBaseUrl: proxy.url, initialUrl });
    await screen.findByText(`Parent of ${childName}`);
    return { staff, platform };
  }

  async function searchForOneResult(childName) {
    await fillField('Search name or class', childName);
    return screen.findByText(/^Parent of/);
  }

  it("finds a student's family", async () => {
    await renderInbox('Leo Adler');

    expect(await searchForOneResult('Leo Adler')).toHaveTextContent('Parent of Leo Adler');
  });

  it('filters the cached threads offline', async () => {
    const { platform } = await renderInbox('Leo Brandt');
    await setOnline(platform, proxy, false);

    expect(await searchForOneResult('Leo Brandt')).toHaveTextContent('Parent of Leo Brandt');
  });

  it('is not stored in the offline cache', async () => {
    const { staff } = await renderInbox('Leo Conrad');
    await searchForOneResult('Leo Conrad');

    await pressButton('Elena Novak');
    await waitUntilCached(staff, '"latestMessages"');

    expect(await readStoredQueries(staff)).not.toContain('"search"');
  });
});
