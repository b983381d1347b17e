import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton, renderApp } from '../support/renderApp';
import { callApi, callFactory } from '../support/testServer';
import { postMessage } from '../support/threads';
import { findMessage, sendText } from '../support/threadScreen';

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

it("narrows the inbox to a student's family", async () => {
  const childName = `Leo ${randomUUID()}`;
  const parent = await callFactory('createParent', { childName });
  await postMessage(parent, await callFactory('createThread', { userId: parent.id }), 'Hello');
  const otherParent = await callFactory('createParent');
  const otherText = randomUUID();
  await postMessage(
    otherParent,
    await callFactory('createThread', { userId: otherParent.id }),
    otherText,
  );
  const staff = await callFactory('createStaff', { section: 'school' });
  await renderApp({ user: staff, initialUrl: 'quadra://staff/school/inbox' });

  await fillField('Search name or class', childName);

  await waitFor(() => {
    expect(screen.getByText(`Parent of ${childName}`)).toBeOnTheScreen();
    expect(screen.queryByText(otherText)).not.toBeOnTheScreen();
  });
});
