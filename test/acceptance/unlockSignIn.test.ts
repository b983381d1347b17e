import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { fillField, pressButton, renderApp } from '../support/renderApp';
import { enterCode, requestEmailCode } from '../support/signIn';
import { callApi, callFactory, getLatestCode, lockSignIn } from '../support/testServer';

async function createLockedUser() {
  const email = `ben&jo+${randomUUID()}@bäckerei.example`;
  await callFactory('createUser', { email });
  return { email, ...(await lockSignIn(email)) };
}

async function openUnlockScreen(email) {
  await fillField('Email address', email);
  await pressButton('Send code');
  await screen.findByRole('heading', { name: 'Too many attempts' });
}

async function finishSignIn(email) {
  await screen.findByLabelText('Unlock key');
  await pressButton('Send code');
  await screen.findByLabelText('6-digit code');
  await enterCode(await getLatestCode(email));
}

it('signs a locked user in with a typed key', async () => {
  const { email, unlockKey } = await createLockedUser();
  await renderApp();
  await openUnlockScreen(email);

  await fillField('Unlock key', unlockKey);
  await finishSignIn(email);

  expect(await screen.findByRole('heading', { name: 'Elena' })).toBeOnTheScreen();
});

it('fills the key in when the link opens over the unlock screen', async () => {
  const { email, unlockUrl, unlockKey } = await createLockedUser();
  const platform = await renderApp();
  await openUnlockScreen(email);

  await platform.links.emit(unlockUrl);

  expect(await screen.findByDisplayValue(unlockKey)).toBeOnTheScreen();
});

it.each([
  ['on a blank install', {}],
  ['in guest mode', { guest: {} }],
])('signs in with a link that launches the app %s', async (_description, options) => {
  const { email, unlockUrl } = await createLockedUser();
  await renderApp({ ...options, initialUrl: unlockUrl });

  await finishSignIn(email);

  expect(await screen.findByRole('heading', { name: 'Elena' })).toBeOnTheScreen();
});

it("offers the unlock when someone else used up the code's attempts", async () => {
  const { email } = await callFactory('createUser');
  await renderApp();
  const code = await requestEmailCode(email);
  const invalidBody = { email, code: `${(Number(code[0]) + 1) % 10}${code.slice(1)}` };
  await Promise.all(
    Array.from({ length: 5 }, () => callApi({}, 'POST', '/auth/code/verify', invalidBody)),
  );

  await enterCode(code);

  expect(await screen.findByRole('heading', { name: 'Too many attempts' })).toBeOnTheScreen();
});

it('shows the error of a wrong key at its field', async () => {
  await renderApp({ initialUrl: 'quadra://unlock?recipient=mira%40example.org&unlockKey=AAAA' });
  await screen.findByLabelText('Unlock key');

  await pressButton('Send code');

  expect(await screen.findByText(/This key is mistyped, used or expired/)).toBeOnTheScreen();
});

it('ignores an unlock link without parameters', async () => {
  await renderApp({ initialUrl: 'quadra://unlock' });

  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
});
