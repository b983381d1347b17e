import { screen, waitFor, within } from '@testing-library/react-native';
import { setUpApiProxy } from '../support/apiProxy';
import { setOnline } from '../support/device';
import { choosePhotos, createJpeg } from '../support/photos';
import { fillField, pressButton, renderApp, restartApp } from '../support/renderApp';
import { failQueueItems } from '../support/stores';
import { callFactory } from '../support/testServer';
import { listSentTexts } from '../support/threads';
import { findMessage, renderOfflineThread, renderThread, sendText } from '../support/threadScreen';

const UNCONFIRMED_NOTE = /^This may already have been delivered/;

const proxy = setUpApiProxy();

describe('a message whose response was lost', () => {
  async function renderUnconfirmedMessage() {
    const context = await renderOfflineThread(proxy);
    await sendText('Thank you');
    const disconnected = proxy.disconnectBeforeResponse(context.sendRoute);
    await setOnline(context.platform, proxy, true);
    await disconnected;
    await setOnline(context.platform, proxy, false);
    await screen.findByText(UNCONFIRMED_NOTE);
    return context;
  }

  it('shows after a restart that it may have been delivered', async () => {
    const { platform, options } = await renderUnconfirmedMessage();

    await restartApp(platform, options);

    expect(await screen.findByText(UNCONFIRMED_NOTE)).toBeOnTheScreen();
  });

  it('warns before Discard that it may stay in the chat', async () => {
    await renderUnconfirmedMessage();

    await pressButton('Discard');

    expect(await screen.findByText(/and then it stays in the chat/)).toBeOnTheScreen();
  });

  it('is reported as delivered after Discard and a reconnect', async () => {
    const { platform } = await renderUnconfirmedMessage();
    await pressButton('Discard');
    await pressButton('Yes, discard');
    await screen.findByText('Discarding');

    await setOnline(platform, proxy, true);

    expect(await screen.findByText(/you discarded had already been delivered/)).toBeOnTheScreen();
  });

  it('is not followed by its edit, which shows the reason', async () => {
    const { parent, thread, platform } = await renderUnconfirmedMessage();
    await failQueueItems();
    await pressButton('Edit');
    await screen.findByDisplayValue('Thank you');
    await sendText('Thanks');

    await setOnline(platform, proxy, true);

    await screen.findByText(/^Your earlier version had already arrived/);
    expect(await listSentTexts(parent, thread)).toEqual(['Welcome back', 'Thank you']);
  });
});

describe('a photo', () => {
  async function renderPickedPhoto() {
    const context = await renderThread(proxy);
    await pressButton('Add a photo');
    await choosePhotos(context.platform, [await createJpeg()]);
    await screen.findByLabelText('Remove photo 1');
    return context;
  }

  async function renderFailedUpload() {
    await renderPickedPhoto();
    const problem = { status: 429, code: 'rate_limited', retryAfterSeconds: 600 };
    proxy.respondOnce('POST /uploads', 429, problem);
    await pressButton('Send');
  }

  it('is still in the composer after Back and a restart', async () => {
    const { platform, options } = await renderPickedPhoto();
    await pressButton('Back');
    platform.fileStore.localFiles.clear();
    await restartApp(platform, options);

    await pressButton('Send');

    expect(await findMessage(/^You, Photo, .* Sent$/)).toBeOnTheScreen();
  });

  it('leaves no copy on the phone once it is sent', async () => {
    const { platform } = await renderPickedPhoto();

    await pressButton('Send');

    await waitFor(() => expect(platform.fileStore.persistedFiles.size).toBe(0));
  });

  it('shows why its upload failed', async () => {
    await renderFailedUpload();

    expect(
      await screen.findByText(/couldn’t be uploaded yet\. Too many attempts/),
    ).toBeOnTheScreen();
  });

  it('is sent on Retry after its upload failed', async () => {
    await renderFailedUpload();

    await pressButton('Retry');

    expect(await findMessage(/^You, Photo, .* Sent$/)).toBeOnTheScreen();
  });
});

it.each([
  ['a listed thread', /^Class /],
  ['a new contact', 'School office'],
])('shows a message that is queued for %s in Chats', async (_description, name) => {
  const { parent } = await callFactory('createClassThread', { mentorId: null });
  const platform = await renderApp({
    user: parent,
    apiBaseUrl: proxy.url,
    initialUrl: 'quadra://chats',
  });
  await screen.findByText('No messages yet');
  await screen.findByText('School office');
  await setOnline(platform, proxy, false);
  await pressButton(name);
  await fillField('Message', 'Mia is ill today');
  await pressButton('Send');

  await pressButton('Back');

  const card = await screen.findByRole('button', { name: 'You: Mia is ill today' });
  expect(within(card).getByText('Queued')).toBeOnTheScreen();
});
