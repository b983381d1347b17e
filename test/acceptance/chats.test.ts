import { randomUUID } from 'node:crypto';
import { screen, userEvent, within } from '@testing-library/react-native';
import { setUpApiProxy } from '../support/apiProxy';
import { waitUntilPushRegistered } from '../support/push';
import { waitUntilCached } from '../support/queryCache';
import { fillField, pressButton, pressControl, renderApp, restartApp } from '../support/renderApp';
import { callApi, callFactory } from '../support/testServer';

const proxy = setUpApiProxy();

async function createClassMessage(text = 'The bus leaves at nine') {
  const classThread = await callFactory('createClassThread');
  const { threadId, mentor } = classThread;
  const message = await callFactory('createMessage', { threadId, senderId: mentor.id, text });
  return { ...classThread, message };
}

it("lists a thread with its last message and unread count in the hub's Chat tab", async () => {
  const { parent } = await createClassMessage();
  await renderApp({ user: parent, initialUrl: 'quadra://sections/school' });

  await pressControl('tab', 'Chat');

  const card = await screen.findByRole('button', { name: 'Ingrid: The bus leaves at nine' });
  expect(within(card).getByLabelText('1 unread')).toBeOnTheScreen();
});

it.each([
  ['Invoices', '1 unread'],
  ['Chat', '2 unread'],
])("marks the hub's %s tab with %s", async (name, expectedLabel) => {
  const { threadId, parent, mentor } = await createClassMessage();
  await callFactory('createMessage', { threadId, senderId: mentor.id });
  await callFactory('createInvoice', { billingAccountId: parent.billingAccountId });

  await renderApp({ user: parent, initialUrl: 'quadra://sections/school/news' });

  const tab = await screen.findByRole('tab', { name });
  expect(await within(tab).findByLabelText(expectedLabel)).toBeOnTheScreen();
});

it('counts a new message on the Chats tab without a refresh', async () => {
  const { threadId, parent, mentor } = await callFactory('createClassThread');
  await waitUntilPushRegistered(await renderApp({ user: parent }));

  await callFactory('createMessage', { threadId, senderId: mentor.id });

  const tab = await screen.findByRole('tab', { name: 'Chats' });
  expect(await within(tab).findByLabelText('1 unread')).toBeOnTheScreen();
});

it("counts a reply on a guest's Support tile without a refresh", async () => {
  const guest = await callFactory('createGuest');
  const staff = await callFactory('createMember', { section: 'city', role: 'staff' });
  const thread = await callFactory('createThread', { userId: guest.id, kind: 'support' });
  await waitUntilPushRegistered(await renderApp({ guest }));

  await callFactory('createMessage', { threadId: thread.id, senderId: staff.id });

  const tile = await screen.findByRole('button', { name: 'Support' });
  expect(await within(tile).findByLabelText('1 unread')).toBeOnTheScreen();
});

it('lists a contact as a thread after the first message', async () => {
  const { parent } = await callFactory('createClassThread');
  await renderApp({ user: parent, initialUrl: 'quadra://chats' });

  await pressButton('Ingrid Larsen');
  await fillField('Message', 'Mia is ill today');
  await pressButton('Send');
  await pressButton('Back');

  expect(await screen.findByText('You: Mia is ill today')).toBeOnTheScreen();
});

it('names the mentor in a thread that is first opened offline', async () => {
  const { parent } = await callFactory('createClassThread');
  await renderApp({ user: parent, apiBaseUrl: proxy.url, initialUrl: 'quadra://chats' });
  await screen.findByText('Ingrid Larsen');
  proxy.isReachable = false;

  await pressButton('Ingrid Larsen');

  expect(await screen.findByRole('heading', { name: 'Ingrid Larsen' })).toBeOnTheScreen();
});

it('keeps the list readable after an offline restart', async () => {
  const { parent } = await createClassMessage();
  const options = { apiBaseUrl: proxy.url, initialUrl: 'quadra://chats' };
  const platform = await renderApp({ ...options, user: parent });
  await waitUntilCached(parent, '"lastMessage"');
  proxy.isReachable = false;

  await restartApp(platform, options);

  expect(await screen.findByText('Ingrid: The bus leaves at nine')).toBeOnTheScreen();
  expect(await screen.findByText(/^Offline · last updated/)).toBeOnTheScreen();
});

it("names the sender's household in the staff inbox", async () => {
  const accountName = `Flat ${randomUUID()}`;
  const tenant = await callFactory('createTenant', { accountName });
  const thread = await callFactory('createThread', {
    userId: tenant.id,
    kind: 'manager',
    section: 'apartment',
  });
  await callFactory('createMessage', { threadId: thread.id, senderId: tenant.id });
  const staff = await callFactory('createMember', { section: 'apartment', role: 'staff' });
  await renderApp({ user: staff, initialUrl: 'quadra://chats' });

  await pressButton('Apartment inbox');

  expect(await screen.findByText(`Tenant · ${accountName}`)).toBeOnTheScreen();
});

it('lets a manager remove a reported message', async () => {
  // Every manager of a section sees its reports, so the text identifies this test's message.
  const text = `Buy now ${randomUUID()}`;
  const { threadId, parent, message } = await createClassMessage(text);
  await callFactory('reportMessage', { messageId: message.id, userId: parent.id });
  await renderApp({
    user: await callFactory('createManager'),
    initialUrl: 'quadra://staff/school',
  });
  await pressButton('Reported messages');
  await screen.findByText(text);
  const card = screen
    .getAllByLabelText('Message from Ingrid Larsen')
    .find(element => within(element).queryByText(text));

  await userEvent.press(within(card).getByRole('button', { name: 'Remove' }));
  await pressButton('Yes, remove');

  expect(await screen.findByText('Message removed')).toBeOnTheScreen();
  const { body } = await callApi(parent, 'GET', `/threads/${threadId}/messages`);
  expect(body.items).toMatchObject([{ isRemoved: true }]);
});
