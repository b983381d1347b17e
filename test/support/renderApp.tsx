import { renderAsync, screen, userEvent } from '@testing-library/react-native';
import { App } from '../../App';
import { startSession } from '../../src/services/session';
import { useSessionStore } from '../../src/stores/sessionStore';
import { createFakePlatform } from '../fakes/platform';
import { callApi } from './testServer';

/** Renders the phone's App against the test server, signed in as `user` when one is given. */
export async function renderApp({
  user,
  initialUrl,
  apiBaseUrl = process.env.TEST_API_URL,
  platform = createFakePlatform(),
} = {}) {
  if (user) {
    const { body: profile } = await callApi(user, 'GET', '/me');
    await startSession(platform, { accessToken: user.accessToken, user: profile });
  }
  platform.links.initialUrl = initialUrl ?? null;
  await renderAsync(<App platform={platform} apiBaseUrl={apiBaseUrl} />);
  return platform;
}

/** Discards the app's memory, and starts it again from the keychain and AsyncStorage. */
export async function restartApp(platform, options = {}) {
  await screen.unmountAsync();
  useSessionStore.setState({ accessToken: null });
  await renderApp({ ...options, platform });
}

/** Waits for an enabled control, and presses it. */
export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
