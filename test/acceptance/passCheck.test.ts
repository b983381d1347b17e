import { screen } from '@testing-library/react-native';
import { setUpApiProxy } from '../support/apiProxy';
import { setOnline } from '../support/device';
import { waitUntilPushRegistered } from '../support/push';
import { fillField, pressButton, renderApp } from '../support/renderApp';
import { callApi, callFactory } from '../support/testServer';

const FIELD_LABEL = 'Pass code or number plate';

const proxy = setUpApiProxy();

/** Checks a pass for tomorrow as an executor who is not its assignee. */
async function checkPass() {
  const { staff, request } = await callFactory('createRequest', { status: 'accepted' });
  const user = await callFactory('createExecutor');
  const platform = await renderApp({
    user,
    initialUrl: 'quadra://passes/check',
    apiBaseUrl: proxy.url,
  });
  await waitUntilPushRegistered(platform);
  await fillField(FIELD_LABEL, request.pass.code.toLowerCase());
  await pressButton('Check pass');
  return { staff, request, platform };
}

it('finds a pass by its code in lower case', async () => {
  await checkPass();

  expect(await screen.findByText('Not valid yet')).toBeOnTheScreen();
});

it('shows no earlier verdict for a code that is typed again', async () => {
  const { request } = await checkPass();
  await screen.findByText('Not valid yet');

  await fillField(FIELD_LABEL, '');
  await fillField(FIELD_LABEL, request.pass.code.toLowerCase());

  expect(screen.queryByText('Not valid yet')).not.toBeOnTheScreen();
});

it('shows no earlier verdict for a code that is checked again offline', async () => {
  const { request, platform } = await checkPass();
  await pressButton('Check another');
  await setOnline(platform, proxy, false);

  await fillField(FIELD_LABEL, request.pass.code.toLowerCase());
  await pressButton('Check pass');

  await screen.findByText(/^We can’t reach Quadra/);
  expect(screen.queryByText('Not valid yet')).not.toBeOnTheScreen();
});

it('changes the open verdict when staff revoke the pass', async () => {
  const { staff, request } = await checkPass();
  await screen.findByText('Not valid yet');

  await callApi(staff, 'POST', `/requests/${request.id}/revoke-pass`);

  expect(await screen.findByText('Revoked')).toBeOnTheScreen();
});
