import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { setUpApiProxy } from '../support/apiProxy';
import { returnToForeground } from '../support/device';
import { waitUntilElementCount } from '../support/elementCount';
import { waitUntilPushRegistered } from '../support/push';
import { waitUntilCached } from '../support/queryCache';
import { fillField, pressButton, pressControl, renderApp, restartApp } from '../support/renderApp';
import { callApi, callFactory } from '../support/testServer';

const section = 'office';
const FEED_URL = 'quadra://sections/office/news';

const proxy = setUpApiProxy();

function generateTitle() {
  return `Power test ${randomUUID().slice(0, 8)}`;
}

function createItem(overrides = {}) {
  return callFactory('createNewsItem', { section, title: generateTitle(), ...overrides });
}

async function renderAsStaff(path) {
  const staff = await callFactory('createMember', { section, role: 'staff' });
  const platform = await renderApp({
    user: staff,
    apiBaseUrl: proxy.url,
    initialUrl: `quadra://${path}`,
  });
  return { staff, platform };
}

async function fillNewPost(title) {
  await pressButton('New post');
  await fillField('Headline', title);
  await fillField('Text', 'Lifts will not run.');
}

it('opens an unopened item of a cached feed after an offline restart', async () => {
  const tenant = await callFactory('createTenant', { section });
  const item = await createItem({ body: 'Power drops twice.\n\nLifts will not run.' });
  const options = { apiBaseUrl: proxy.url, initialUrl: FEED_URL };
  const platform = await renderApp({ user: tenant, ...options });
  await waitUntilCached(tenant, '["news","list"');
  proxy.isReachable = false;

  await restartApp(platform, options);
  await pressButton(item.title);

  expect(await screen.findByText('Lifts will not run.')).toBeOnTheScreen();
  expect(await screen.findByText(/^Offline · last updated/)).toBeOnTheScreen();
});

it('opens an announcement from its notification', async () => {
  const staff = await callFactory('createMember', { section, role: 'staff' });
  const tenant = await callFactory('createTenant', { section });
  const draft = { section, kind: 'announcement', title: generateTitle(), body: 'Save your work.' };
  await waitUntilPushRegistered(
    await renderApp({ user: tenant, initialUrl: 'quadra://notifications' }),
  );

  await callApi(staff, 'POST', '/news', { ...draft, clientId: randomUUID() });
  await pressButton(draft.title);

  expect(await screen.findByText('Save your work.')).toBeOnTheScreen();
});

it.each([
  ['city', 'Open to all.'],
  ['office', 'No longer available'],
])('opens a guest\'s link to a %s item and shows "%s"', async (itemSection, expectedText) => {
  const item = await createItem({ section: itemSection, body: 'Open to all.' });

  await renderApp({ guest: {}, initialUrl: `quadra://news/${item.id}` });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('lists an announcement that staff publish', async () => {
  const title = generateTitle();
  await renderAsStaff('staff/office/news');
  await fillNewPost(title);

  await pressControl('radio', 'Announcement');
  await pressButton('Publish and notify');

  expect(await screen.findByRole('button', { name: title })).toHaveTextContent(/Announcement/);
});

it('publishes one item, with the corrected text, on a retry after a lost response', async () => {
  const [firstTitle, correctedTitle] = [generateTitle(), generateTitle()];
  await renderAsStaff('staff/office/news');
  await fillNewPost(firstTitle);
  proxy.disconnectBeforeResponse('POST /news');
  await pressButton('Publish');
  await screen.findByText(/^The connection dropped/);
  proxy.isReachable = true;

  await fillField('Headline', correctedTitle);
  await pressButton('Publish');

  expect(await screen.findByRole('button', { name: correctedTitle })).toBeOnTheScreen();
  expect(screen.queryByText(firstTitle)).not.toBeOnTheScreen();
});

describe('after a lost response and a change to Announcement', () => {
  async function resubmitAsAnnouncement() {
    const title = generateTitle();
    await renderAsStaff('staff/office/news');
    await fillNewPost(title);
    proxy.disconnectBeforeResponse('POST /news');
    await pressButton('Publish');
    await screen.findByText(/^The connection dropped/);
    proxy.isReachable = true;
    await pressControl('radio', 'Announcement');
    await pressButton('Publish and notify');
    return title;
  }

  it('shows that nobody was notified', async () => {
    await resubmitAsAnnouncement();

    expect(await screen.findByText(/published as news, so nobody was notified/)).toBeOnTheScreen();
  });

  it('opens the saved post', async () => {
    await resubmitAsAnnouncement();

    await pressButton('See what was saved');

    expect(await screen.findByRole('button', { name: 'Edit post' })).toBeOnTheScreen();
  });

  it('publishes the announcement when the form is submitted once more', async () => {
    const title = await resubmitAsAnnouncement();
    await pressButton('Back to the form');

    await pressButton('Publish and notify');

    await waitUntilElementCount(() => screen.queryAllByRole('button', { name: title }), 2);
  });
});

describe('when a colleague has saved a new headline meanwhile', () => {
  async function saveAfterConcurrentEdit() {
    const item = await createItem();
    const path = `/news/${item.id}`;
    const { staff } = await renderAsStaff(`news/${item.id}/edit`);
    await fillField('Text', 'The test is postponed.');
    await callApi(staff, 'PUT', path, { title: 'Lift repairs', body: item.body });
    await pressButton('Save');
    await screen.findByText('Changed while you were editing');
    return { getSavedItem: async () => (await callApi(staff, 'GET', path)).body, item };
  }

  it('saves nothing yet', async () => {
    const { getSavedItem, item } = await saveAfterConcurrentEdit();

    expect(await getSavedItem()).toMatchObject({ title: 'Lift repairs', body: item.body });
  });

  it('keeps the typed text beside the new headline', async () => {
    await saveAfterConcurrentEdit();

    await pressButton('Check the form');

    expect(screen.getByLabelText('Headline')).toHaveDisplayValue('Lift repairs');
    expect(screen.getByLabelText('Text')).toHaveDisplayValue('The test is postponed.');
  });

  it('keeps both changes on the next save', async () => {
    const { getSavedItem } = await saveAfterConcurrentEdit();
    await pressButton('Check the form');

    await pressButton('Save');
    await screen.findByText('Post saved');

    expect(await getSavedItem()).toMatchObject({
      title: 'Lift repairs',
      body: 'The test is postponed.',
    });
  });
});

it('does not report its own unconfirmed save as a conflict', async () => {
  const item = await createItem();
  await renderAsStaff(`news/${item.id}/edit`);
  await fillField('Text', 'The test is postponed.');
  proxy.disconnectBeforeResponse(`PUT /news/${item.id}`);
  await pressButton('Save');
  await screen.findByText(/^The connection dropped/);
  proxy.isReachable = true;

  await fillField('Text', 'The test is cancelled.');
  await pressButton('Save');

  expect(await screen.findByText('Post saved')).toBeOnTheScreen();
});

it('shows the new text after an edit', async () => {
  const item = await createItem();
  await renderAsStaff(`news/${item.id}`);
  await pressButton('Edit post');

  await fillField('Text', 'The test is postponed.');
  await pressButton('Save');

  expect(await screen.findByText('The test is postponed.')).toBeOnTheScreen();
});

it('shows a member no edit form', async () => {
  const item = await createItem();
  const tenant = await callFactory('createTenant', { section });

  await renderApp({ user: tenant, initialUrl: `quadra://news/${item.id}/edit` });

  expect(await screen.findByText('This isn’t available to you')).toBeOnTheScreen();
});

it('keeps the typed text when a colleague removes the item', async () => {
  const item = await createItem();
  const { staff, platform } = await renderAsStaff(`news/${item.id}/edit`);
  await fillField('Text', 'The test is postponed.');
  await callApi(staff, 'DELETE', `/news/${item.id}`);
  await returnToForeground(platform);

  await pressButton('Save');
  await screen.findByText('This is no longer available to you.');

  expect(screen.getByLabelText('Text')).toHaveDisplayValue('The test is postponed.');
});

it('removes an item after a confirmation', async () => {
  const item = await createItem();
  const { staff } = await renderAsStaff(`news/${item.id}`);

  await pressButton('Remove post');
  await pressButton('Yes, remove');
  await screen.findByText('Post removed');

  expect((await callApi(staff, 'GET', `/news/${item.id}`)).status).toBe(404);
});

it('keeps the post open when a save finishes after the user has gone back to it', async () => {
  const item = await createItem();
  await renderAsStaff(`news/${item.id}`);
  await pressButton('Edit post');
  const requestHeld = proxy.holdRequest(`PUT /news/${item.id}`);
  await pressButton('Save');
  const sendResponse = await requestHeld;
  await pressButton('Back');

  await sendResponse(200, item);

  await screen.findByText('Post saved');
  expect(screen.getByRole('button', { name: 'Edit post' })).toBeOnTheScreen();
});
