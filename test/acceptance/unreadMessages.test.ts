import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton, pressControl, renderApp } from '../support/renderApp';
import { callFactory } from '../support/testServer';
import { createOfficeThread, getUnreadCount, postMessage } from '../support/threads';

describe('a thread with 90 unread messages', () => {
  async function renderUnreadThread() {
    const { parent, manager, thread } = await createOfficeThread();
    const history = { threadId: thread.id, senderId: manager.id, messageCount: 90 };
    await callFactory('createMessageHistory', history);
    await renderApp({ user: parent, initialUrl: `quadra://threads/${thread.id}` });
    return { parent, thread };
  }

  it('opens at the first of them', async () => {
    await renderUnreadThread();

    await screen.findByRole('heading', { name: 'New messages' });

    expect(screen.getByText('Message 1')).toBeOnTheScreen();
  });

  // FlashList's Jest setup shows eight whole rows below the anchor.
  it('marks only the visible ones as read', async () => {
    const { parent, thread } = await renderUnreadThread();

    await waitFor(async () => expect(await getUnreadCount(parent, thread)).toBe(82));
  });

  it('is read after a jump to its end', async () => {
    const { parent, thread } = await renderUnreadThread();

    await pressButton('Go to 82 new messages');

    await waitFor(async () => expect(await getUnreadCount(parent, thread)).toBe(0));
  });
});

describe('a link in a message', () => {
  async function renderMessage(text) {
    const { parent, manager, thread } = await createOfficeThread();
    await postMessage(manager, thread, text);
    return renderApp({ user: parent, initialUrl: `quadra://threads/${thread.id}` });
  }

  it('opens with a tap', async () => {
    const { links } = await renderMessage('Please call +49 30 23125 140.');

    await pressControl('link', /23125/);

    expect(links.openedUrls).toEqual(['tel:+493023125140']);
  });

  it('opens with an accessibility action of its message', async () => {
    const { links } = await renderMessage('See www.example.org');
    const bubble = await screen.findByLabelText(/See www/);
    const { name: actionName } = bubble.props.accessibilityActions.at(-1);

    fireEvent(bubble, 'accessibilityAction', { nativeEvent: { actionName } });

    expect(links.openedUrls).toEqual(['https://www.example.org']);
  });
});
