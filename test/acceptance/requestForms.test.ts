import { screen, waitFor } from '@testing-library/react-native';
import { setUpApiProxy } from '../support/apiProxy';
import { pickPoint } from '../support/map';
import { choosePhotos, createJpeg } from '../support/photos';
import { fillField, pressButton, pressControl, renderApp } from '../support/renderApp';
import {
  fillCityReport,
  listOwnRequests,
  pressDay,
  renderForm,
  sendForm,
} from '../support/requestForms';
import { callFactory } from '../support/testServer';

const PARK = { lat: 52.4312, lon: 13.5274 };
const STATION = { lat: 52.4281, lon: 13.5342 };

const proxy = setUpApiProxy();

describe('navigation', () => {
  it('shows a mentor the school services without an Invoices tab', async () => {
    const mentor = await callFactory('createMember');

    await renderApp({ user: mentor, initialUrl: 'quadra://sections/school' });

    expect(await screen.findByText('Guest pass')).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Invoices' })).not.toBeOnTheScreen();
  });

  it('switches from Services to Invoices on the return from checkout', async () => {
    const { parent } = await callFactory('createParentWithInvoice');
    const { links } = await renderApp({
      user: parent,
      initialUrl: 'quadra://sections/school/services',
    });
    await screen.findByText('Certificate');

    await links.emit('quadra://sections/school');

    expect(await screen.findByText('Spring term')).toBeOnTheScreen();
  });

  it('rejects a link to a type that the section does not offer', async () => {
    await renderForm(proxy, 'office', 'taxi');

    expect(await screen.findByText('This isn’t available to you')).toBeOnTheScreen();
  });
});

it("shows a 422 in place of its field's hint", async () => {
  await renderForm(proxy, 'office', 'guest_pass');
  await fillField('Guest’s name', 'Priya Nair');
  proxy.respondOnce('POST /requests', 422, {
    status: 422,
    code: 'validation_failed',
    fieldErrors: { 'fields.date': { code: 'date_in_past' } },
  });

  await pressButton('Request pass');

  expect(await screen.findByText('Choose today or a later day.')).toBeOnTheScreen();
  expect(screen.queryByText('The pass is valid for the whole day.')).not.toBeOnTheScreen();
});

it('requests a certificate for the child that the parent picks', async () => {
  const parent = await callFactory('createParent');
  const secondChild = await callFactory('addChild', { parentId: parent.id });
  await renderApp({ user: parent });
  await pressButton('New request');
  await pressButton('Certificate');
  await pressControl('radio', 'Leo');
  await pressControl('radio', 'Transcript');

  await sendForm('Request certificate');

  expect(await listOwnRequests(parent)).toMatchObject([
    { billingAccountId: secondChild.id, fields: { kind: 'transcript' } },
  ]);
});

it('requires a comment for "Something else"', async () => {
  await renderForm(proxy, 'school', 'application');
  await pressControl('radio', 'Something else');

  await pressButton('Send application');

  expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
});

it("clears the drop-off's error when the pickup changes", async () => {
  await renderForm(proxy, 'apartment', 'taxi');
  await fillField('Pickup', 'Technopark');
  await fillField('Drop-off', 'Technopark');
  await pressButton('Order taxi');
  await screen.findByText(/must be different/);

  await fillField('Pickup', 'Linden Court');

  await waitFor(() => expect(screen.queryByText(/must be different/)).not.toBeOnTheScreen());
});

it('orders a taxi for now between two map points', async () => {
  const { user } = await renderForm(proxy, 'apartment', 'taxi');
  await pickPoint('Pickup', PARK);
  await pickPoint('Drop-off', STATION);

  await sendForm('Order taxi');

  expect(await listOwnRequests(user)).toMatchObject([
    { fields: { pickup: PARK, dropoff: STATION, pickupTime: null } },
  ]);
});

it('marks a cleaning slot as booked when someone else was faster', async () => {
  const dayCount = 17;
  const { calendar } = await renderForm(proxy, 'apartment', 'cleaning');
  await pressDay(calendar, dayCount);
  await pressControl('radio', '14:00–16:00');
  await callFactory('createRequest', {
    type: 'cleaning',
    fields: { date: calendar.addDays(calendar.getToday(), dayCount), slot: '14:00-16:00' },
  });

  await pressButton('Book cleaning');

  expect(await screen.findByLabelText('14:00–16:00 · Booked')).toBeOnTheScreen();
});

describe('problem report', () => {
  it.each([
    ['a truncated image', async () => (await createJpeg()).subarray(0, 4000), /is damaged/],
    ['a non-image', async () => 'name,amount', /isn’t a photo that Quadra can read/],
  ])('rejects %s and keeps the content', async (_description, createContent, expectedMessage) => {
    const { platform } = await renderForm(proxy, 'city', 'city_problem');
    await fillCityReport('The street lamp is out.');

    await choosePhotos(platform, [await createContent()]);
    await pressButton('Send report');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('The street lamp is out.');
  });

  it('rejects an 11 MB file when it is picked, and keeps the content', async () => {
    const { platform } = await renderForm(proxy, 'city', 'city_problem');
    await fillCityReport('The street lamp is out.');

    await choosePhotos(platform, [Buffer.alloc(11 * 1024 * 1024)]);

    expect(await screen.findByText(/10 MB/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('The street lamp is out.');
  });
});
