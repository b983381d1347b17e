import { screen } from '@testing-library/react-native';
import { setUpApiProxy } from '../support/apiProxy';
import { setOnline } from '../support/device';
import { waitUntilPushRegistered } from '../support/push';
import { fillField, pressButton, renderApp } from '../support/renderApp';
import { waitUntilQueueEmpty } from '../support/stores';
import { callApi, callFactory, getLatestCode } from '../support/testServer';
import { listSentTexts, postMessage } from '../support/threads';
import { findMessage, sendText } from '../support/threadScreen';

const NEW_MENTOR_LINK = 'Write to Samuel Okafor, mentor of Mia';

const proxy = setUpApiProxy();

describe('when a class gets a new mentor', () => {
  async function renderMentorThread() {
    const { parent, mentor, schoolClass } = await callFactory('createClassThread');
    const target = { kind: 'mentor', mentorId: mentor.id };
    const thread = await callFactory('createThread', { userId: parent.id, ...target });
    await postMessage(mentor, thread, 'Welcome back');
    const initialUrl = `quadra://threads/${thread.id}`;
    const platform = await renderApp({ user: parent, apiBaseUrl: proxy.url, initialUrl });
    await screen.findByText('Welcome back');
    await screen.findByText('Class mentor');
    await waitUntilPushRegistered(platform);
    return { platform, schoolClass };
  }

  async function renderOfflineMentorThread() {
    const context = await renderMentorThread();
    await setOnline(context.platform, proxy, false);
    return context;
  }

  async function renderOfflineMentorContact() {
    const { parent, schoolClass } = await callFactory('createClassThread');
    const platform = await renderApp({
      user: parent,
      apiBaseUrl: proxy.url,
      initialUrl: 'quadra://chats',
    });
    await screen.findByText('Ingrid Larsen');
    await setOnline(platform, proxy, false);
    await pressButton('Ingrid Larsen');
    return { platform, schoolClass };
  }

  it('the open thread is marked as former and loses its composer', async () => {
    const { schoolClass } = await renderMentorThread();

    await callFactory('replaceMentor', schoolClass);

    expect(await screen.findByText('Former class mentor')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
  });

  it("its link opens the new mentor's thread with the draft", async () => {
    const { schoolClass } = await renderMentorThread();
    await fillField('Message', 'Mia is ill today');
    await callFactory('replaceMentor', schoolClass);

    await pressButton(NEW_MENTOR_LINK);

    await screen.findByRole('heading', { name: 'Samuel Okafor' });
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Mia is ill today');
  });

  it.each([
    ['a later', renderOfflineMentorThread],
    ['the first', renderOfflineMentorContact],
  ])(
    "%s message that was queued moves to the new mentor's composer",
    async (_description, renderScreen) => {
      const { platform, schoolClass } = await renderScreen();
      await sendText('Mia is ill today');
      await callFactory('replaceMentor', schoolClass);
      await setOnline(platform, proxy, true);
      await screen.findByText('Not sent');

      await pressButton(NEW_MENTOR_LINK);

      await waitUntilQueueEmpty();
      expect(await screen.findByDisplayValue('Mia is ill today')).toBeOnTheScreen();
    },
  );
});

it("delivers a reply that staff were typing while the guest's thread was merged", async () => {
  const [guest, user] = [await callFactory('createGuest'), await callFactory('createUser')];
  const guestThread = await callFactory('createThread', { userId: guest.id, kind: 'support' });
  const userThread = await callFactory('createThread', { userId: user.id, kind: 'support' });
  await postMessage(guest, guestThread, 'Is the pool open?');
  const staff = await callFactory('createMember', {
    section: 'city',
    role: 'staff',
    displayName: 'Hanna Berg',
  });
  await waitUntilPushRegistered(
    await renderApp({ user: staff, initialUrl: `quadra://threads/${guestThread.id}` }),
  );
  await fillField('Message', 'Until nine');
  await callApi(guest, 'POST', '/auth/code/request', { email: user.email });
  const code = await getLatestCode(user.email);
  await callApi(guest, 'POST', '/auth/code/verify', {
    email: user.email,
    code,
    guestToken: guest.accessToken,
  });
  await screen.findByRole('heading', { name: user.displayName });

  await pressButton('Send');

  await findMessage(/^You, Until nine, .* Sent$/);
  expect(await listSentTexts(user, userThread)).toEqual(['Is the pool open?', 'Until nine']);
});
