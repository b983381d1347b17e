import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { setUpApiProxy } from '../support/apiProxy';
import { setOnline } from '../support/device';
import { pressAndLoseResponse } from '../support/lostResponse';
import { waitUntilPushRegistered } from '../support/push';
import { fillField, pressButton, pressControl, renderApp } from '../support/renderApp';
import { signInByEmail } from '../support/signIn';
import { callApi, callFactory, getLatestCode } from '../support/testServer';

const PHONES_URL = 'quadra://settings/phones';

const proxy = setUpApiProxy();

async function createUserWithTablet() {
  const user = await callFactory('createUser');
  return {
    user,
    tablet: await callFactory('createSession', { userId: user.id, deviceName: 'iPad' }),
  };
}

/** Requests a change from Settings, and enters both codes. */
async function enterChangeCodes(user, email = `${randomUUID()}@example.org`) {
  await renderApp({ user, initialUrl: 'quadra://settings', apiBaseUrl: proxy.url });
  await pressButton(/^Email address/);
  await fillField('New email address', email);
  await pressButton('Send codes');
  await screen.findByText('Enter both codes');
  await fillField(`Code sent to ${user.email}`, await getLatestCode(user.email));
  await fillField(`Code sent to ${email}`, await getLatestCode(email));
  return email;
}

describe('Signed-in phones', () => {
  it('names this phone after a sign-in', async () => {
    const user = await callFactory('createUser');
    const platform = await renderApp();
    await signInByEmail(user.email);

    await pressControl('tab', 'Settings');
    await pressButton(/^Signed-in phones/);

    expect(await screen.findByText(platform.deviceName)).toBeOnTheScreen();
  });

  it.each([
    ['Sign out iPad', 'Yes, sign it out'],
    ['Sign out all other phones', 'Yes, sign them out'],
  ])('revokes the other session with "%s"', async (buttonName, confirmationName) => {
    const { user, tablet } = await createUserWithTablet();
    await renderApp({ user, initialUrl: PHONES_URL });

    await pressButton(buttonName);
    await pressButton(confirmationName);

    await screen.findByText('You are not signed in anywhere else.');
    expect((await callApi(tablet, 'GET', '/me')).status).toBe(401);
  });

  it('disables signing out while offline', async () => {
    const { user } = await createUserWithTablet();
    const platform = await renderApp({ user, initialUrl: PHONES_URL, apiBaseUrl: proxy.url });
    await screen.findByText('iPad');

    await setOnline(platform, proxy, false);

    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Sign out iPad' })).toBeDisabled(),
    );
  });

  it('returns an open app to Welcome when another phone signs it out', async () => {
    const { user, tablet } = await createUserWithTablet();
    await waitUntilPushRegistered(await renderApp({ user }));

    await callApi(tablet, 'POST', '/auth/sign-out-others');

    expect(await screen.findByRole('button', { name: 'Continue as guest' })).toBeOnTheScreen();
  });
});

describe('changing the email address', () => {
  it('returns to Settings with the new address', async () => {
    const email = await enterChangeCodes(await callFactory('createUser'));

    await pressButton('Use the new address');

    await screen.findByRole('button', { name: /^Signed-in phones/ });
    expect(await screen.findByText(email)).toBeOnTheScreen();
  });

  it('succeeds on a retry after a lost response', async () => {
    await enterChangeCodes(await callFactory('createUser'));
    await pressAndLoseResponse(proxy, 'Use the new address', 'POST /me/email');

    await pressButton('Use the new address');

    expect(await screen.findByRole('button', { name: /^Signed-in phones/ })).toBeOnTheScreen();
  });

  it('explains an address in use to the holder of both codes', async () => {
    const owner = await callFactory('createUser');
    await enterChangeCodes(await callFactory('createUser'), owner.email);

    await pressButton('Use the new address');

    expect(await screen.findByText(/^That address has its own Quadra account/)).toBeOnTheScreen();
  });
});
