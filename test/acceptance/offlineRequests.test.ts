import { screen } from '@testing-library/react-native';
import { setUpApiProxy } from '../support/apiProxy';
import { setOnline } from '../support/device';
import { choosePhotos, createJpeg } from '../support/photos';
import { waitUntilCached } from '../support/queryCache';
import { fillField, pressButton, pressControl, renderApp, restartApp } from '../support/renderApp';
import { fillCityReport, listOwnRequests, sendForm } from '../support/requestForms';
import { signInByEmail } from '../support/signIn';
import { failQueueItems, setQueueAge, waitUntilQueueEmpty } from '../support/stores';
import { callFactory } from '../support/testServer';

const REPORTS_URL = 'quadra://reports';
const SERVICES_URL = 'quadra://sections/apartment/services';
const WEEK_MINUTES = 7 * 24 * 60;

const proxy = setUpApiProxy();

async function renderOffline(initialUrl) {
  const user = await callFactory('createTenant');
  const platform = await renderApp({ user, initialUrl, apiBaseUrl: proxy.url });
  await screen.findByText(/^No (reports|requests) yet$/);
  await waitUntilCached(user, '"timeZone"');
  await setOnline(platform, proxy, false);
  return { user, platform };
}

async function queueForm(submitLabel) {
  await pressButton(submitLabel);
  await screen.findByText('Not sent yet');
}

async function queueReport(platform, { text, photos = [] } = {}) {
  await pressButton('Report a problem');
  await fillCityReport(text);
  await choosePhotos(platform, photos);
  await queueForm('Send report');
}

async function queueTaxi() {
  await pressButton('Taxi');
  await fillField('Pickup', 'Linden Court');
  await fillField('Drop-off', 'Technopark');
  await queueForm('Order taxi');
}

async function queueCarPass() {
  await pressButton('Car pass');
  await fillField('Number plate', 'AB123');
  await queueForm('Request pass');
}

it('delivers a report with photos once, after an offline restart', async () => {
  const { user, platform } = await renderOffline(REPORTS_URL);
  await queueReport(platform, { photos: [await createJpeg(), await createJpeg()] });
  platform.fileStore.localFiles.clear();
  await restartApp(platform, { initialUrl: REPORTS_URL, apiBaseUrl: proxy.url });
  await screen.findByText('Queued');

  await setOnline(platform, proxy, true);

  await screen.findByText('New');
  expect(await listOwnRequests(user)).toMatchObject([
    { photos: [expect.any(String), expect.any(String)] },
  ]);
});

it.each([
  ['a car pass', queueCarPass, /^AB123 · /],
  ['a taxi for now', queueTaxi, /Technopark$/],
])(
  'shows %s once when it is resent a week after a lost response',
  async (_description, queueRequest, summary) => {
    const { platform } = await renderOffline(SERVICES_URL);
    await queueRequest();
    const disconnected = proxy.disconnectBeforeResponse('POST /requests');
    await setOnline(platform, proxy, true);
    await disconnected;
    await setQueueAge(WEEK_MINUTES);
    await restartApp(platform, { initialUrl: SERVICES_URL, apiBaseUrl: proxy.url });

    await setOnline(platform, proxy, true);

    await waitUntilQueueEmpty();
    expect(await screen.findAllByText(summary)).toHaveLength(1);
  },
);

it('delivers three reports once each and in order, across a restart and a disconnection', async () => {
  const { user, platform } = await renderOffline(REPORTS_URL);
  await queueReport(platform, { text: 'First report' });
  await queueReport(platform, { text: 'Second report' });
  await queueReport(platform, { text: 'Third report' });
  await restartApp(platform, { apiBaseUrl: proxy.url });

  const disconnected = proxy.disconnectBeforeResponse('POST /requests');
  await setOnline(platform, proxy, true);
  await disconnected;
  await setOnline(platform, proxy, false);
  await setOnline(platform, proxy, true);

  await waitUntilQueueEmpty();
  const texts = (await listOwnRequests(user)).map(request => request.fields.text);
  expect(texts).toEqual(['Third report', 'Second report', 'First report']);
});

it('sends a request on Retry after server errors have failed it', async () => {
  const { platform } = await renderOffline(SERVICES_URL);
  await queueCarPass();
  await failQueueItems();
  await setOnline(platform, proxy, true);

  await pressButton('Retry');

  expect(await screen.findByText('New')).toBeOnTheScreen();
});

it('reports a rejection while another screen is open', async () => {
  const { platform } = await renderOffline(SERVICES_URL);
  await queueCarPass();
  await pressButton('Back');
  proxy.respondOnce('POST /requests', 403, { status: 403, code: 'forbidden' });

  await setOnline(platform, proxy, true);

  expect(await screen.findByText(/^A request wasn’t sent/)).toBeOnTheScreen();
});

describe('a queued taxi for now', () => {
  it('shows when it expires', async () => {
    await renderOffline(SERVICES_URL);

    await queueTaxi();

    expect(await screen.findByText(/^Expires at \d\d:\d\d if not sent$/)).toBeOnTheScreen();
  });

  it('shows that no taxi is coming when its time passes offline', async () => {
    await renderOffline(SERVICES_URL);
    await queueTaxi();

    await setQueueAge(9.99);

    expect(await screen.findByText(/so no taxi is coming/)).toBeOnTheScreen();
  });

  it('is sent when it is under 10 minutes old', async () => {
    const { platform } = await renderOffline(SERVICES_URL);
    await queueTaxi();
    await setQueueAge(9.5);

    await setOnline(platform, proxy, true);

    expect(await screen.findByText('New')).toBeOnTheScreen();
  });

  it('fails unsent when it is over 10 minutes old', async () => {
    const { user, platform } = await renderOffline(SERVICES_URL);
    await queueTaxi();
    await setQueueAge(10.01);

    await setOnline(platform, proxy, true);

    expect(await screen.findByText(/so no taxi is coming/)).toBeOnTheScreen();
    expect(await listOwnRequests(user)).toEqual([]);
  });
});

describe('a rejected report', () => {
  async function renderRejectedReport() {
    const { user, platform } = await renderOffline(REPORTS_URL);
    await queueReport(platform, {
      text: 'The lamp flickers.',
      photos: [await createJpeg(), 'text'],
    });
    await setOnline(platform, proxy, true);
    await screen.findByText(/isn’t a photo that Quadra can read/);
    return { user, platform };
  }

  it('reopens with its values and photos, and is replaced by the edit', async () => {
    const { user } = await renderRejectedReport();

    await pressButton('Edit');
    await pressButton('Remove photo 2');
    await sendForm('Send report');

    await waitUntilQueueEmpty();
    expect(await listOwnRequests(user)).toMatchObject([
      { fields: { text: 'The lamp flickers.', place: 'Mill Lane' }, photos: [expect.any(String)] },
    ]);
  });

  it('leaves the list when it is discarded', async () => {
    await renderRejectedReport();

    await pressButton('Discard');
    await pressButton('Yes, discard');

    expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
  });

  it('is listed as failed when its form was closed during the submission', async () => {
    const user = await callFactory('createUser');
    await renderApp({ user, initialUrl: REPORTS_URL, apiBaseUrl: proxy.url });
    await pressButton('Report a problem');
    await fillCityReport();
    const requestHeld = proxy.holdRequest('POST /requests');
    await pressButton('Send report');
    const sendResponse = await requestHeld;
    await pressButton('Back');

    proxy.respondOnce('POST /requests', 403, { status: 403, code: 'forbidden' });
    await sendResponse(403, { status: 403, code: 'forbidden' });

    expect(await screen.findByText('Failed')).toBeOnTheScreen();
  });
});

describe("a guest's report", () => {
  async function fillGuestReport() {
    await renderApp({ guest: {}, apiBaseUrl: proxy.url });
    await pressButton('City report');
    await pressButton('Report a problem');
    await fillCityReport();
  }

  async function signInFromReports(user) {
    await pressButton('Back');
    await pressButton('Sign in');
    await signInByEmail(user.email);
    await pressControl('tab', 'Requests');
  }

  it('belongs to the account when it was sent before the sign-in', async () => {
    const user = await callFactory('createUser');
    await fillGuestReport();
    await sendForm('Send report');
    await pressButton('Back');

    await signInFromReports(user);

    expect(await listOwnRequests(user)).toMatchObject([{ userId: user.id, type: 'city_problem' }]);
  });

  it('belongs to the account when it was still queued at the sign-in', async () => {
    const user = await callFactory('createUser');
    await fillGuestReport();
    proxy.respondOnce('POST /requests', 429, {
      status: 429,
      code: 'rate_limited',
      retryAfterSeconds: 3600,
    });
    await queueForm('Send report');

    await signInFromReports(user);

    await waitUntilQueueEmpty();
    expect(await listOwnRequests(user)).toMatchObject([{ userId: user.id, type: 'city_problem' }]);
  });
});
