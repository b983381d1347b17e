import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { setUpApiProxy } from '../support/apiProxy';
import { setOnline } from '../support/device';
import { emitPosition } from '../support/map';
import { pressButton, pressControl, renderApp, restartApp } from '../support/renderApp';
import { getRequest } from '../support/requests';
import { callFactory } from '../support/testServer';

const POSITION = { lat: 52.431, lon: 13.532 };

const proxy = setUpApiProxy();

async function setSharing(isOn) {
  await fireEventAsync(await screen.findByLabelText('Share my position'), 'valueChange', isOn);
}

async function startSharing() {
  const job = await callFactory('createJob');
  const platform = await renderApp({
    user: job.executor,
    initialUrl: 'quadra://jobs',
    apiBaseUrl: proxy.url,
  });
  await pressButton('Taxi');
  await pressButton('Start work');
  await pressButton('Yes, start');
  await setSharing(true);
  await waitFor(() => expect(platform.geolocation.watchCount).toBe(1));
  return { ...job, platform };
}

async function getSharedPosition({ author, request }) {
  return (await getRequest(author, request)).assigneePosition;
}

async function sharePosition() {
  const job = await startSharing();
  await emitPosition(job.platform, POSITION);
  await screen.findByText('Position updated just now');
  return job;
}

it('keeps sharing the position on another screen', async () => {
  const job = await startSharing();
  await pressButton('Back');

  await emitPosition(job.platform, POSITION);

  await waitFor(async () => expect(await getSharedPosition(job)).toMatchObject(POSITION));
});

it('stops reading the location when the job is done', async () => {
  const { platform } = await startSharing();

  await pressButton('Mark as done');
  await pressButton('Yes, it’s done');

  await waitFor(() => expect(platform.geolocation.watchCount).toBe(0));
});

it('shows that the position stays visible when sharing is turned off offline', async () => {
  const { platform } = await sharePosition();
  await setOnline(platform, proxy, false);

  await setSharing(false);

  expect(await screen.findByText(/^Your last position stays visible/)).toBeOnTheScreen();
});

it('deletes the position on reconnect when sharing was turned off offline', async () => {
  const job = await sharePosition();
  await setOnline(job.platform, proxy, false);
  await setSharing(false);
  await screen.findByText(/^Your last position stays visible/);

  await setOnline(job.platform, proxy, true);

  await waitFor(async () => expect(await getSharedPosition(job)).toBeNull());
});

it('deletes the position after a restart, which turns sharing off', async () => {
  const job = await sharePosition();

  await restartApp(job.platform);

  await waitFor(async () => expect(await getSharedPosition(job)).toBeNull());
});

it('deletes the position on reconnect after an offline sign-out', async () => {
  const job = await sharePosition();
  await setOnline(job.platform, proxy, false);
  await pressButton('Back');
  await pressButton('Back');
  await pressControl('tab', 'Settings');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await waitFor(async () => expect(await job.platform.tokenStorage.getToken()).toBeNull());

  await setOnline(job.platform, proxy, true);

  await waitFor(async () => expect(await getSharedPosition(job)).toBeNull());
});
