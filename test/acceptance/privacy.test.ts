import { screen } from '@testing-library/react-native';
import { setUpApiProxy } from '../support/apiProxy';
import { pressAndLoseResponse } from '../support/lostResponse';
import { pressButton, pressControl, renderApp } from '../support/renderApp';
import { callApi, callFactory } from '../support/testServer';

const MESSAGE_TEXT = 'Where can I park?';

const proxy = setUpApiProxy();

async function createGuestWithMessage() {
  const guest = await callFactory('createGuest');
  const thread = await callFactory('createThread', { userId: guest.id, kind: 'support' });
  await callFactory('createMessage', {
    threadId: thread.id,
    senderId: guest.id,
    text: MESSAGE_TEXT,
  });
  return guest;
}

function renderSupport(guest) {
  return renderApp({ guest, initialUrl: 'quadra://support', apiBaseUrl: proxy.url });
}

async function openDeletionDialog() {
  await pressButton('Privacy and terms');
  await pressButton('Delete my data');
  await pressButton('Delete everything');
}

describe("the operator's pages", () => {
  it('opens the terms from Welcome', async () => {
    const { links } = await renderApp();

    await pressControl('link', 'Terms of use');

    expect(links.openedUrls).toEqual([expect.stringMatching(/\/terms$/)]);
  });

  it('opens the privacy policy from Settings', async () => {
    const user = await callFactory('createUser');
    const { links } = await renderApp({ user, initialUrl: 'quadra://settings' });

    await pressButton('Privacy policy');

    expect(links.openedUrls).toEqual([expect.stringMatching(/\/privacy-policy$/)]);
  });

  it('opens the privacy policy from Support', async () => {
    const { links } = await renderSupport({});

    await pressButton('Privacy and terms');
    await pressButton('Privacy policy');

    expect(links.openedUrls).toEqual([expect.stringMatching(/\/privacy-policy$/)]);
  });

  it('shows no notice on Welcome when none is configured', async () => {
    const { body: config } = await callApi({}, 'GET', '/config');
    proxy.respondOnce('/config', 200, { ...config, privacyPolicyUrl: null, termsUrl: null });

    await renderApp({ apiBaseUrl: proxy.url });

    await screen.findByText('Continue as guest');
    expect(screen.queryByText(/^By continuing/)).toBeNull();
  });
});

describe("deleting a guest's data", () => {
  it('ends the guest on the server, and returns to Welcome', async () => {
    const guest = await createGuestWithMessage();
    await renderSupport(guest);
    await openDeletionDialog();

    await pressButton('Yes, delete');

    await screen.findByText('Continue as guest');
    expect((await callApi(guest, 'GET', '/notifications')).status).toBe(401);
  });

  it('leaves no message for the next guest on the phone', async () => {
    await renderSupport(await createGuestWithMessage());
    await screen.findByText(MESSAGE_TEXT);
    await openDeletionDialog();
    await pressButton('Yes, delete');

    await pressButton('Continue as guest');
    await pressButton(/^Support/);

    expect(await screen.findByText('How can we help?')).toBeOnTheScreen();
  });

  it('finishes on a retry after a lost response', async () => {
    await renderSupport(await createGuestWithMessage());
    await openDeletionDialog();
    await pressAndLoseResponse(proxy, 'Yes, delete', 'DELETE /me');

    await pressButton('Delete everything');
    await pressButton('Yes, delete');

    expect(await screen.findByText('Continue as guest')).toBeOnTheScreen();
  });
});
