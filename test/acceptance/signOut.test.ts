import { screen, waitFor } from '@testing-library/react-native';
import { storage } from '../../src/stores/storage';
import { createFakePlatform } from '../fakes/platform';
import { setUpApiProxy } from '../support/apiProxy';
import { returnToForeground, setOnline } from '../support/device';
import { waitUntilCached } from '../support/queryCache';
import { pressButton, pressControl, renderApp, restartApp } from '../support/renderApp';
import { signOut } from '../support/signIn';
import { callApi, callFactory } from '../support/testServer';

const proxy = setUpApiProxy();

async function renderSignedInApp() {
  const user = await callFactory('createParent');
  const platform = await renderApp({ user, apiBaseUrl: proxy.url });
  await screen.findByText('My services');
  return { user, platform };
}

async function signOutOffline() {
  const { user, platform } = await renderSignedInApp();
  await pressControl('tab', 'Settings');
  await setOnline(platform, proxy, false);
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await screen.findByLabelText('Email address');
  return { user, platform };
}

function waitUntilNoTokenIsStored({ tokenStorage }) {
  return waitFor(async () => expect(await tokenStorage.getSignedOutTokens()).toEqual([]));
}

async function getProfileStatus(user) {
  return (await callApi(user, 'GET', '/me')).status;
}

it('revokes the token at once while online', async () => {
  const { user, platform } = await renderSignedInApp();

  await signOut();
  await waitUntilNoTokenIsStored(platform);

  expect(await getProfileStatus(user)).toBe(401);
});

it('revokes the token on reconnect after an offline sign-out', async () => {
  const { user, platform } = await signOutOffline();

  await setOnline(platform, proxy, true);
  await waitUntilNoTokenIsStored(platform);

  expect(await getProfileStatus(user)).toBe(401);
});

it('revokes the token after an offline sign-out and a restart', async () => {
  const { user, platform } = await signOutOffline();
  await restartApp(platform, { apiBaseUrl: proxy.url });

  await setOnline(platform, proxy, true);
  await waitUntilNoTokenIsStored(platform);

  expect(await getProfileStatus(user)).toBe(401);
});

it('shows Welcome after an offline sign-out and a restart', async () => {
  const { platform } = await signOutOffline();
  await waitUntilCached({ id: 'anonymous' }, '"timeZone"');

  await restartApp(platform, { apiBaseUrl: proxy.url });

  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
});

it('keeps an unrevoked token out of AsyncStorage', async () => {
  const { user } = await signOutOffline();

  const entries = await storage.getMany(await storage.getAllKeys());

  expect(JSON.stringify(entries)).not.toContain(user.accessToken);
});

it('repeats the revocation after a server error', async () => {
  const { user, platform } = await renderSignedInApp();
  proxy.respondOnce('/auth/sign-out', 500, { status: 500, code: 'internal_error' });
  await signOut();

  await returnToForeground(platform);
  await waitUntilNoTokenIsStored(platform);

  expect(await getProfileStatus(user)).toBe(401);
});

it("revokes earlier users' tokens and keeps the current user's", async () => {
  const earlierUser = await callFactory('createUser');
  const user = await callFactory('createUser');
  const platform = createFakePlatform();
  await platform.tokenStorage.setSignedOutTokens(['expired-token', earlierUser.accessToken]);

  await renderApp({ user, platform });
  await waitUntilNoTokenIsStored(platform);

  expect(await getProfileStatus(earlierUser)).toBe(401);
  expect(await getProfileStatus(user)).toBe(200);
  expect(await platform.tokenStorage.getToken()).toBe(user.accessToken);
});
