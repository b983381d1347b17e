import { randomUUID } from 'node:crypto';
import { screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { fillField, pressButton, pressControl, renderApp } from '../support/renderApp';
import { callApi, callFactory } from '../support/testServer';

const REVIEW_URL = 'quadra://staff/expert/reported-listings';

async function createScenario() {
  return {
    ...(await callFactory('createExpertWithListing', { title: `Advice ${randomUUID()}` })),
    manager: await callFactory('createManager', { section: 'expert' }),
    reporter: await callFactory('createUser'),
  };
}

async function pressCardButton(listing, name) {
  const card = await screen.findByLabelText(listing.title);
  await userEvent.press(within(card).getByRole('button', { name }));
}

function waitUntilCardRemoved(listing) {
  return waitFor(() => expect(screen.queryByLabelText(listing.title)).not.toBeOnTheScreen());
}

it('reports a listing with a reason', async () => {
  const { listing, manager, reporter } = await createScenario();
  await renderApp({ user: reporter, initialUrl: `quadra://listings/${listing.id}` });

  await pressButton('Report listing');
  await pressControl('radio', 'Spam');
  await pressButton('Send report');

  await screen.findByText('Thank you. The listing is reported.');
  const { body } = await callApi(manager, 'GET', '/reported-listings');
  expect(body.items).toContainEqual(
    expect.objectContaining({ id: listing.id, reportReasons: ['spam'] }),
  );
});

it('keeps a reported listing', async () => {
  const { listing, manager, reporter } = await createScenario();
  await callApi(reporter, 'POST', `/listings/${listing.id}/report`);
  await renderApp({ user: manager, initialUrl: REVIEW_URL });

  await pressCardButton(listing, 'Keep');
  await pressButton('Yes, keep it');

  await waitUntilCardRemoved(listing);
  expect((await callApi(reporter, 'GET', `/listings/${listing.id}`)).status).toBe(200);
});

it('takes a reported listing down with a reason', async () => {
  const { expert, listing, manager, reporter } = await createScenario();
  await callApi(reporter, 'POST', `/listings/${listing.id}/report`);
  await renderApp({ user: manager, initialUrl: REVIEW_URL });

  await pressCardButton(listing, 'Take down');
  await fillField('Reason', 'It is an advert.');
  await pressButton('Yes, take it down');

  await waitUntilCardRemoved(listing);
  const { body } = await callApi(expert, 'GET', `/listings/${listing.id}`);
  expect(body.takedownReason).toBe('It is an advert.');
});

it('allows a listing again that was taken down', async () => {
  const { expert, listing, manager } = await createScenario();
  await callApi(manager, 'POST', `/listings/${listing.id}/take-down`);
  await renderApp({ user: manager, initialUrl: REVIEW_URL });

  await pressControl('radio', 'Taken down');
  await pressCardButton(listing, 'Allow again');
  await pressButton('Yes, allow it');

  await waitUntilCardRemoved(listing);
  expect((await callApi(expert, 'POST', `/listings/${listing.id}/restore`)).status).toBe(200);
});

it('shows the expert the reason instead of Restore', async () => {
  const { expert, listing, manager } = await createScenario();
  await callApi(manager, 'POST', `/listings/${listing.id}/take-down`, {
    reason: 'It is an advert.',
  });

  await renderApp({ user: expert, initialUrl: `quadra://listings/${listing.id}` });

  await screen.findByText('It is an advert.');
  expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
});
