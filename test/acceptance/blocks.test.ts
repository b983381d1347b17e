import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setUpApiProxy } from '../support/apiProxy';
import { waitUntilElementCount } from '../support/elementCount';
import { pressButton, renderApp } from '../support/renderApp';
import { callFactory } from '../support/testServer';
import { findMessage } from '../support/threadScreen';

const LONG_PRESS_EVENT = { nativeEvent: { actionName: 'longpress' } };

const proxy = setUpApiProxy();

async function createBlockedMentorThread() {
  const { threadId, parent, mentor } = await callFactory('createMentorThread');
  await callFactory('blockUser', { blockerId: parent.id, blockedId: mentor.id });
  await callFactory('createMessage', { threadId, senderId: mentor.id, text: 'Please call me' });
  return { threadId, parent };
}

async function openBlockConfirmation() {
  const { threadId, parent } = await callFactory('createMentorThread');
  const initialUrl = `quadra://threads/${threadId}`;
  await renderApp({ user: parent, apiBaseUrl: proxy.url, initialUrl });
  await pressButton('Chat options');
  await pressButton('Block Ingrid Larsen');
}

it("hides a sender's messages in a class thread", async () => {
  const { threadId, parent, otherParent } = await callFactory('createClassThread');
  await callFactory('createMessage', { threadId, senderId: otherParent.id, text: 'Buy now' });
  await renderApp({ user: parent, initialUrl: `quadra://threads/${threadId}` });
  fireEvent(await findMessage(/Buy now/), 'accessibilityAction', LONG_PRESS_EVENT);

  await pressButton('Block Nadia Sharma');
  await pressButton('Yes, block');

  await waitUntilElementCount(() => screen.queryAllByText('Buy now'), 0);
});

it('continues at the first unread message when a block hides every visible one', async () => {
  const { threadId, parent, otherParent, mentor } = await callFactory('createClassThread');
  await callFactory('createMessageHistory', { threadId, senderId: mentor.id, messageCount: 100 });
  await callFactory('markThreadRead', { threadId, userId: parent.id });
  await callFactory('createMessageHistory', {
    threadId,
    senderId: otherParent.id,
    messageCount: 100,
  });
  await callFactory('createMessage', { threadId, senderId: mentor.id, text: 'Trip on Friday' });
  await renderApp({ user: parent, initialUrl: `quadra://threads/${threadId}` });
  fireEvent(
    await findMessage(/^Nadia Sharma, Message 1,/),
    'accessibilityAction',
    LONG_PRESS_EVENT,
  );

  await pressButton('Block Nadia Sharma');
  await pressButton('Yes, block');

  await waitFor(() => expect(screen.getByText('Trip on Friday')).toBeOnTheScreen());
});

it('replaces a private thread when its other person is blocked', async () => {
  await openBlockConfirmation();

  await pressButton('Yes, block');

  expect(await screen.findByText('You blocked Ingrid Larsen')).toBeOnTheScreen();
});

it('shows a failed block in its sheet', async () => {
  await openBlockConfirmation();
  proxy.respondOnce('POST /blocked-users', 404, { status: 404, code: 'not_found' });

  await pressButton('Yes, block');

  expect(await screen.findByText('This is no longer available to you.')).toBeOnTheScreen();
});

it('shows after an unblock what was sent meanwhile', async () => {
  const { threadId, parent } = await createBlockedMentorThread();
  await renderApp({ user: parent, initialUrl: `quadra://threads/${threadId}` });

  await pressButton('Unblock');

  expect(await screen.findByText('Please call me')).toBeOnTheScreen();
});

it('unblocks in Settings', async () => {
  const { parent } = await createBlockedMentorThread();
  await renderApp({ user: parent, initialUrl: 'quadra://settings' });
  await pressButton('Blocked people');

  await pressButton('Unblock');

  expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
});
