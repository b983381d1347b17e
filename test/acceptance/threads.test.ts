import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { setUpApiProxy } from '../support/apiProxy';
import { setOnline } from '../support/device';
import { choosePhotos, createJpeg } from '../support/photos';
import { waitUntilPushRegistered } from '../support/push';
import { waitUntilCached } from '../support/queryCache';
import { fillField, pressButton, pressControl, renderApp, restartApp } from '../support/renderApp';
import { signInByEmail } from '../support/signIn';
import { setQueueAge, waitUntilQueueEmpty } from '../support/stores';
import { callApi, callFactory } from '../support/testServer';
import { createOfficeThread, getUnreadCount, listSentTexts, postMessage } from '../support/threads';
import { findMessage, renderOfflineThread, renderThread, sendText } from '../support/threadScreen';

const WEEK_MINUTES = 7 * 24 * 60;

const proxy = setUpApiProxy();

describe('offline', () => {
  it('shows a message once when it is resent a week after a lost response', async () => {
    const { platform, options, sendRoute } = await renderOfflineThread(proxy);
    await sendText('Thank you');
    const disconnected = proxy.disconnectBeforeResponse(sendRoute);
    await setOnline(platform, proxy, true);
    await disconnected;
    await setQueueAge(WEEK_MINUTES);
    await restartApp(platform, options);

    await setOnline(platform, proxy, true);

    await waitUntilQueueEmpty();
    expect(await screen.findAllByText('Thank you')).toHaveLength(1);
  });

  it('delivers three messages once each and in order, across a restart and a disconnection', async () => {
    const { parent, thread, platform, options, sendRoute } = await renderOfflineThread(proxy);
    await sendText('One');
    await sendText('Two');
    await sendText('Three');
    await restartApp(platform, options);

    const disconnected = proxy.disconnectBeforeResponse(sendRoute);
    await setOnline(platform, proxy, true);
    await disconnected;
    await setOnline(platform, proxy, false);
    await setOnline(platform, proxy, true);

    await waitUntilQueueEmpty();
    expect(await listSentTexts(parent, thread)).toEqual(['Welcome back', 'One', 'Two', 'Three']);
  });

  it('keeps a thread readable after a restart, also by its target, and marks it', async () => {
    const { platform, options } = await renderOfflineThread(proxy);

    await restartApp(platform, { ...options, initialUrl: 'quadra://threads?kind=admin' });

    expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
    expect(await screen.findByText(/^Offline · messages will send/)).toBeOnTheScreen();
  });
});

describe('a failed message', () => {
  async function renderFailedMessage() {
    const context = await renderThread(proxy);
    proxy.respondOnce(context.sendRoute, 409, { status: 409, code: 'thread_closed' });
    await sendText('Thank you');
    await screen.findByText('Not sent');
    return context;
  }

  async function editMessage() {
    await pressButton('Edit');
    await screen.findByDisplayValue('Thank you');
    await sendText('Thanks');
  }

  async function discardMessage() {
    await pressButton('Discard');
    await pressButton('Yes, discard');
  }

  it.each([
    ['retried', () => pressButton('Retry'), ['Welcome back', 'Thank you']],
    ['edited', editMessage, ['Welcome back', 'Thanks']],
    ['discarded', discardMessage, ['Welcome back']],
  ])('can be %s', async (_description, resolveFailure, expectedTexts) => {
    const { parent, thread } = await renderFailedMessage();

    await resolveFailure();

    await waitUntilQueueEmpty();
    expect(await listSentTexts(parent, thread)).toEqual(expectedTexts);
  });

  it('is announced when the user has left its screen', async () => {
    const { platform, sendRoute } = await renderOfflineThread(proxy);
    await sendText('Thank you');
    await pressButton('Back');
    proxy.respondOnce(sendRoute, 409, { status: 409, code: 'thread_closed' });

    await setOnline(platform, proxy, true);

    expect(await screen.findByText(/^A message wasn’t sent/)).toBeOnTheScreen();
  });

  it('opens from Chats after a revocation has removed its thread from the list', async () => {
    const { parent, platform } = await renderOfflineThread(proxy);
    await sendText('Thank you');
    await pressButton('Back');
    const { membershipId } = parent;
    await callFactory('setMembershipStatus', { membershipId, status: 'revoked' });
    await setOnline(platform, proxy, true);

    await pressControl('tab', 'Chats');
    await pressButton(/^1 message wasn’t sent/);

    expect(await findMessage(/^You, Thank you, .* Not sent$/)).toBeOnTheScreen();
  });
});

describe('the composer', () => {
  it('rejects 4,001 characters and keeps the text', async () => {
    await renderThread(proxy);

    await fillField('Message', 'a'.repeat(4001));

    expect(await screen.findByText(/up to 4,000 characters/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('a'.repeat(4001));
  });

  it('sends a photo, which opens in the viewer', async () => {
    const { platform } = await renderThread(proxy);
    await pressButton('Add a photo');
    await choosePhotos(platform, [await createJpeg()]);

    await pressButton('Send');
    await pressButton(/^You, Photo, .* Sent$/);

    expect(await screen.findByLabelText('Photo 1 of 1')).toBeOnTheScreen();
  });

  it('adds an invoice number to a draft from before a restart', async () => {
    const { parent, platform } = await renderThread(proxy);
    const { billingAccountId } = parent;
    const invoice = await callFactory('createInvoice', { billingAccountId });
    await fillField('Message', 'Hello,');
    await restartApp(platform, { initialUrl: `quadra://invoices/${invoice.id}` });

    await pressButton('Ask about this invoice');

    const input = await screen.findByLabelText('Message');
    expect(input).toHaveProp('value', `Hello,\nAbout invoice ${invoice.number}: `);
  });
});

describe('reading', () => {
  async function receiveMessageInOpenThread() {
    const { parent, manager, thread } = await createOfficeThread();
    const platform = await renderApp({ user: parent, initialUrl: 'quadra://threads?kind=admin' });
    await screen.findByText('No messages yet');
    await waitUntilPushRegistered(platform);

    await postMessage(manager, thread, 'The trip is on Friday');

    await screen.findByText('The trip is on Friday');
    return { parent, thread, platform };
  }

  it('marks a new message in the open thread as read', async () => {
    const { parent, thread } = await receiveMessageInOpenThread();

    await waitFor(async () => expect(await getUnreadCount(parent, thread)).toBe(0));
  });

  it('shows no alert for a new message in the open thread', async () => {
    const { platform } = await receiveMessageInOpenThread();

    expect(platform.localNotifications.shownNotifications).toEqual([]);
  });

  it('leaves a message unread while another screen covers the thread', async () => {
    const { parent, manager, thread, platform } = await renderThread(proxy);
    await waitFor(async () => expect(await getUnreadCount(parent, thread)).toBe(0));
    await platform.links.emit('quadra://support');
    await screen.findByText('How can we help?');

    await postMessage(manager, thread, 'The trip is on Friday');

    await waitUntilCached(parent, 'The trip is on Friday');
    expect(await getUnreadCount(parent, thread)).toBe(1);
  });

  it('shows when the other person has read a message', async () => {
    const { manager, thread } = await renderThread(proxy);
    await sendText('Thank you');
    await waitUntilQueueEmpty();

    await callApi(manager, 'POST', `/threads/${thread.id}/read`, {});

    expect(await findMessage(/^You, Thank you, .* Read$/)).toBeOnTheScreen();
  });

  it('hides cached messages from a revoked member', async () => {
    const { parent, platform } = await renderOfflineThread(proxy);
    const { membershipId } = parent;
    await callFactory('setMembershipStatus', { membershipId, status: 'revoked' });

    await setOnline(platform, proxy, true);

    await screen.findByText('This is no longer available to you.');
    expect(screen.queryByText('Welcome back')).not.toBeOnTheScreen();
  });
});

describe('message options', () => {
  it('report a message, from the accessibility action', async () => {
    const { manager } = await renderThread(proxy);
    const event = { nativeEvent: { actionName: 'longpress' } };
    fireEvent(await findMessage(/Welcome back/), 'accessibilityAction', event);

    await pressButton('Report message');
    await pressButton('Yes, report');

    await screen.findByText(/^Reported\./);
    const { body } = await callApi(manager, 'GET', '/messages/reported?section=school&limit=100');
    expect(body.items).toContainEqual(expect.objectContaining({ senderId: manager.id }));
  });

  it('let a manager remove a reported message, from a long press', async () => {
    const { parent, manager, thread } = await createOfficeThread();
    const message = await postMessage(parent, thread, 'Welcome back');
    await callFactory('reportMessage', { messageId: message.id, userId: manager.id });
    await renderApp({ user: manager, initialUrl: `quadra://threads/${thread.id}` });
    await userEvent.longPress(await findMessage(/Welcome back/), { duration: 700 });

    await pressButton('Remove message');
    await pressButton('Yes, remove');

    await screen.findByText('This message was removed');
    expect(screen.queryByText('Welcome back')).not.toBeOnTheScreen();
  });
});

it("moves a guest's support conversation to the account at sign-in", async () => {
  const user = await callFactory('createUser');
  await renderApp({ guest: {} });
  await pressButton('Support');
  await sendText('Is the pool open?');
  await findMessage(/Is the pool open\?, .* Sent$/);
  await pressButton('Back');

  await pressButton('Sign in');
  await signInByEmail(user.email);
  await screen.findByText('No services yet');
  await pressButton('Support');

  expect(await findMessage(/^You, Is the pool open\?, .* Sent$/)).toBeOnTheScreen();
});
