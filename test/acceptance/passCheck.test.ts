import { screen } from '@testing-library/react-native';
import { setUpApiProxy } from '../support/apiProxy';
import { setOnline } from '../support/device';
import { waitUntilPushRegistered } from '../support/push';
import { fillField, pressButton, renderApp } from '../support/renderApp';
import { renderRequest } from '../support/requests';
import { callApi, callFactory } from '../support/testServer';

const SEARCH_LABEL = 'Name, plate or code';

const proxy = setUpApiProxy();

async function openGate(user) {
  const platform = await renderApp({
    user,
    initialUrl: 'quadra://passes/check',
    apiBaseUrl: proxy.url,
  });
  await waitUntilPushRegistered(platform);
  return platform;
}

describe('a pass for tomorrow', () => {
  async function lookUpPass() {
    const { staff, request } = await callFactory('createRequest', { status: 'accepted' });
    const platform = await openGate(await callFactory('createExecutor'));
    await fillField(SEARCH_LABEL, request.pass.code.toLowerCase());
    return { staff, request, platform };
  }

  it('is found by its code in lower case', async () => {
    await lookUpPass();

    expect(await screen.findByText('Not valid yet')).toBeOnTheScreen();
  });

  it('changes its open verdict when staff revoke it', async () => {
    const { staff, request } = await lookUpPass();
    await screen.findByText('Not valid yet');

    await callApi(staff, 'POST', `/requests/${request.id}/revoke-pass`);

    expect(await screen.findByText('Revoked')).toBeOnTheScreen();
  });
});

describe('a pass that is valid now', () => {
  async function listPass() {
    const visit = await callFactory('createCurrentCarPass');
    const platform = await openGate(visit.guard);
    const { plate } = visit.request.pass;
    await screen.findByText(plate);
    return { ...visit, plate, platform };
  }

  it('is checked in from the list of expected visitors', async () => {
    const { plate } = await listPass();

    await pressButton(plate);
    await pressButton('Check in');

    expect(await screen.findByText(`${plate} is checked in.`)).toBeOnTheScreen();
  });

  it('offers no check-in once staff revoke it', async () => {
    const { staff, request, plate } = await listPass();
    await pressButton(plate);
    await screen.findByText('Valid pass');

    await callApi(staff, 'POST', `/requests/${request.id}/revoke-pass`);

    await screen.findByText('This pass was withdrawn and can’t be used.');
    expect(screen.queryByRole('button', { name: 'Check in' })).not.toBeOnTheScreen();
  });

  it('gets no verdict from the cached list while offline', async () => {
    const { plate, platform } = await listPass();
    await setOnline(platform, proxy, false);

    await pressButton(plate);

    await screen.findByText('No connection');
    expect(screen.queryByText('Valid pass')).not.toBeOnTheScreen();
  });

  it('shows the arrival on the host’s open request', async () => {
    const { author, guard, request } = await callFactory('createCurrentCarPass');
    await waitUntilPushRegistered(await renderRequest(author, request));
    await screen.findByText(request.pass.code);

    await callApi(guard, 'POST', `/passes/${request.pass.id}/check-in`);

    expect(await screen.findByText(/^Arrived at \d\d:\d\d$/)).toBeOnTheScreen();
  });
});
