import { screen } from '@testing-library/react-native';
import { setUpApiProxy } from '../support/apiProxy';
import { getCalendar } from '../support/calendar';
import { returnToForeground, setOnline } from '../support/device';
import { waitUntilPushRegistered } from '../support/push';
import { fillField, pressButton, pressControl, renderApp } from '../support/renderApp';
import { selectTomorrow } from '../support/rooms';
import { callApi, callFactory } from '../support/testServer';

const proxy = setUpApiProxy();

async function renderPath(user, path) {
  const platform = await renderApp({ user, apiBaseUrl: proxy.url, initialUrl: `quadra://${path}` });
  await waitUntilPushRegistered(platform);
  return platform;
}

async function openGrid() {
  const room = await callFactory('createRoom', { openFrom: '09:00', openTo: '24:00' });
  const tenant = await callFactory('createOfficeTenant');
  return { room, tenant, platform: await renderPath(tenant, `rooms/${room.id}`) };
}

/** Books 14:00–14:30 tomorrow through the API, which publishes the change. */
async function bookAsOtherTenant(room) {
  const owner = await callFactory('createOfficeTenant');
  const calendar = await getCalendar();
  const date = calendar.addDays(calendar.getToday(), 1);
  const { body: booking } = await callApi(owner, 'POST', '/bookings', {
    roomId: room.id,
    start: calendar.toTimestamp(date, '14:00'),
    end: calendar.toTimestamp(date, '14:30'),
  });
  return { owner, booking };
}

describe('an open grid', () => {
  afterEach(() => jest.spyOn(Date, 'now').mockRestore());

  it('frees a slot whose booking is cancelled', async () => {
    const { room } = await openGrid();
    const { owner, booking } = await bookAsOtherTenant(room);
    await selectTomorrow();
    await screen.findByLabelText('14:00 · Booked');

    await callApi(owner, 'POST', `/bookings/${booking.id}/cancel`);

    expect(await screen.findByLabelText('14:00')).toBeOnTheScreen();
  });

  it('shows why a selection that someone else books is dropped', async () => {
    const { room } = await openGrid();
    await selectTomorrow();
    await pressControl('checkbox', '14:00');

    await bookAsOtherTenant(room);

    expect(await screen.findByText(/^Someone else has just booked/)).toBeOnTheScreen();
  });

  it('selects the new Today after midnight', async () => {
    const calendar = await getCalendar();
    const tomorrow = calendar.addDays(calendar.getToday(), 1);
    const { platform } = await openGrid();
    await screen.findByText('Today');

    jest.spyOn(Date, 'now').mockReturnValue(Date.parse(calendar.toTimestamp(tomorrow, '00:01')));
    await returnToForeground(platform);

    const label = `Today ${calendar.formatShortDate(tomorrow)}`;
    expect(await screen.findByLabelText(label)).toBeChecked();
  });
});

it("adds a booking to staff's open day", async () => {
  const room = await callFactory('createRoom');
  const staff = await callFactory('createMember', { section: 'office', role: 'staff' });
  await renderPath(staff, `rooms/${room.id}/bookings`);
  await selectTomorrow();
  await screen.findByText('No bookings on this day');

  await bookAsOtherTenant(room);

  expect(await screen.findByText('14:00–14:30')).toBeOnTheScreen();
});

describe('a booking whose response is lost', () => {
  async function bookWithoutResponse() {
    const scenario = await openGrid();
    await selectTomorrow();
    await pressControl('checkbox', '09:00');
    proxy.disconnectBeforeResponse('POST /bookings');
    await pressButton('Confirm booking');
    // A push message can report the booking before the connection drops.
    await screen.findByText(/^We have no confirmation|went through/);
    proxy.isReachable = true;
    return scenario;
  }

  async function confirmOtherTime() {
    await pressControl('checkbox', '16:00');
    await pressButton('Confirm booking');
    await screen.findByText('Your earlier booking went through');
  }

  it('is reported as saved after reconnecting', async () => {
    const { platform } = await bookWithoutResponse();

    await setOnline(platform, proxy, true);

    expect(await screen.findByText(/09:00–09:30 went through/)).toBeOnTheScreen();
  });

  it('stays the only one when another time is confirmed', async () => {
    const { tenant } = await bookWithoutResponse();

    await confirmOtherTime();

    expect((await callApi(tenant, 'GET', '/bookings')).body.items).toHaveLength(1);
  });

  it('allows the other time after the explanation', async () => {
    const { tenant } = await bookWithoutResponse();
    await confirmOtherTime();
    await pressButton('Back to the times');

    await pressButton('Confirm booking');

    await screen.findByText('Room booked');
    expect((await callApi(tenant, 'GET', '/bookings')).body.items).toHaveLength(2);
  });
});

it("keeps two managers' changes to a room", async () => {
  const room = await callFactory('createRoom');
  const path = `/rooms/${room.id}`;
  const otherManager = await callFactory('createManager', { section: 'office' });
  await renderPath(
    await callFactory('createManager', { section: 'office' }),
    `rooms/${room.id}/edit`,
  );
  await fillField('Seats', '12');
  await callApi(otherManager, 'PUT', path, { ...room, openTo: '20:00' });
  await pressButton('Save');
  await pressButton('Check the form');

  await pressButton('Save');

  await screen.findByText('Room saved');
  expect((await callApi(otherManager, 'GET', path)).body).toMatchObject({
    capacity: 12,
    openTo: '20:00',
  });
});
