import { screen } from '@testing-library/react-native';
import { waitUntilPushRegistered } from '../support/push';
import { pressControl, renderApp } from '../support/renderApp';
import { callApi, callFactory } from '../support/testServer';

it('names the section in a list that its filter leaves empty', async () => {
  const { author } = await callFactory('createRequest');
  await renderApp({ user: author, initialUrl: 'quadra://requests' });

  await pressControl('radio', 'City');

  expect(await screen.findByText('No City requests')).toBeOnTheScreen();
});

it('offers no cleaning to a cleaner who has no home', async () => {
  await renderApp({
    user: await callFactory('createExecutor'),
    initialUrl: 'quadra://requests/new',
  });

  await screen.findByText('Problem report');

  expect(screen.queryByText('Cleaning')).not.toBeOnTheScreen();
});

it('offers a cleaning slot that another tenant frees while the form is open', async () => {
  const { author, request } = await callFactory('createRequest', { type: 'cleaning' });
  const user = await callFactory('createTenant');
  const platform = await renderApp({
    user,
    initialUrl: 'quadra://requests/new/apartment/cleaning',
  });
  await screen.findByLabelText('10:00–12:00 · Booked');
  await waitUntilPushRegistered(platform);

  await callApi(author, 'POST', `/requests/${request.id}/cancel`);

  expect(await screen.findByLabelText('10:00–12:00')).toBeOnTheScreen();
});
