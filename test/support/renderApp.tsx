import { fireEvent, renderAsync, screen, userEvent } from '@testing-library/react-native';
import { App } from '../../App';
import { startGuestSession, startSession } from '../../src/services/auth/session';
import { createFakePlatform } from '../fakes/platform';
import './serverHooks';
import { resetStoresInMemory } from './stores';
import { callApi } from './testServer';

/**
 * Renders the phone's App against the test server, as `user` or as `guest` when one is given.
 * `guest` is a result of the createGuest factory, or `{}` for a guest who has no token yet.
 */
export async function renderApp({
  user,
  guest,
  initialUrl,
  apiBaseUrl = process.env.TEST_API_URL,
  platform = createFakePlatform(),
} = {}) {
  if (user) {
    const { body: profile } = await callApi(user, 'GET', '/me');
    await startSession(platform, { accessToken: user.accessToken, user: profile });
  }
  if (guest) {
    startGuestSession();
    await platform.tokenStorage.setToken(guest.accessToken ?? null);
  }
  platform.links.initialUrl = initialUrl ?? null;
  await renderAsync(<App platform={platform} apiBaseUrl={apiBaseUrl} />);
  return platform;
}

/** Discards the app's memory, and starts it again from the keychain and AsyncStorage. */
export async function restartApp(platform, options = {}) {
  await screen.unmountAsync();
  await resetStoresInMemory();
  await renderApp({ ...options, platform });
}

/**
 * Waits for an enabled control, and presses it. `userEvent.press` would hold it for 130 ms, during
 * which a response from the server can replace the control.
 */
export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
