import { screen, waitFor } from '@testing-library/react-native';
import { setUpApiProxy } from '../support/apiProxy';
import { pressAndLoseResponse } from '../support/lostResponse';
import { fillField, pressButton, pressControl, renderApp } from '../support/renderApp';
import { CONFLICT_MESSAGE, openTomorrowGrid, selectSlots, selectTomorrow } from '../support/rooms';
import { callApi, callFactory } from '../support/testServer';

const proxy = setUpApiProxy();

async function renderAsManager(path) {
  const user = await callFactory('createManager', { section: 'office' });
  await renderApp({ user, apiBaseUrl: proxy.url, initialUrl: `quadra://${path}` });
  return user;
}

async function fetchCancellationReason(user, booking) {
  const { body } = await callApi(user, 'GET', `/bookings/${booking.id}`);
  return body.cancellationReason;
}

describe('an office tenant', () => {
  it('books a range from the Office hub', async () => {
    const room = await callFactory('createRoom');
    const user = await callFactory('createOfficeTenant');
    await renderApp({ user, initialUrl: 'quadra://sections/office/services' });
    await pressButton('Meeting rooms');
    await pressButton(room.name);
    await selectTomorrow();
    await selectSlots('11:00', '12:00');

    await pressButton('Confirm booking');

    expect(await screen.findByText('Room booked')).toBeOnTheScreen();
    expect(screen.getByText('11:00–12:30')).toBeOnTheScreen();
  });

  it('no longer sees the error after selecting a free slot', async () => {
    const { roomId } = await callFactory('createBooking');
    await openTomorrowGrid(proxy, roomId);
    await pressControl('checkbox', '14:30 · Booked');
    await screen.findByText(CONFLICT_MESSAGE);

    await pressControl('checkbox', '15:00');

    // The timeout is shorter than the toast's own duration.
    await waitFor(() => expect(screen.queryByText(CONFLICT_MESSAGE)).not.toBeOnTheScreen(), {
      timeout: 3000,
    });
  });

  it('is told why a range over 4 hours restarts', async () => {
    const room = await callFactory('createRoom');
    await openTomorrowGrid(proxy, room.id);

    await selectSlots('10:00', '14:00');

    expect(await screen.findByText(/^A booking lasts up to 4 h/)).toBeOnTheScreen();
  });

  it('finds the booking in the grid after a lost response', async () => {
    const room = await callFactory('createRoom');
    await openTomorrowGrid(proxy, room.id);
    await selectSlots('11:00', '11:30');
    const disconnection = proxy.disconnectBeforeResponse('POST /bookings');
    await pressButton('Confirm booking');
    await disconnection;
    await screen.findByText(/^Offline/);
    proxy.isReachable = true;

    await pressButton('Later days');
    await pressButton('Earlier days');
    await selectTomorrow();

    expect(await screen.findByRole('checkbox', { name: '11:00 · Your booking' })).toBeOnTheScreen();
  });

  it('cannot confirm while offline', async () => {
    const { roomId } = await callFactory('createBooking');
    await openTomorrowGrid(proxy, roomId);
    await selectSlots('11:00', '12:00');
    proxy.isReachable = false;

    await pressControl('checkbox', '14:30 · Booked');

    expect(await screen.findByText('You need a connection to book a room.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Confirm booking' })).toBeDisabled();
  });

  it('cancels a booking from My bookings', async () => {
    const user = await callFactory('createOfficeTenant');
    const booking = await callFactory('createBooking', { tenant: user });
    await renderApp({ user, initialUrl: 'quadra://bookings' });
    await pressButton(booking.roomName);

    await pressButton('Cancel booking');
    await pressButton('Yes, cancel it');
    await screen.findByText('Booking cancelled');
    await pressButton('Back');

    expect(await screen.findByText('No upcoming bookings')).toBeOnTheScreen();
  });

  it('cannot cancel a past booking', async () => {
    const user = await callFactory('createOfficeTenant');
    const booking = await callFactory('createBooking', { tenant: user, dayCount: -1 });
    await renderApp({ user, initialUrl: 'quadra://bookings' });

    await pressControl('tab', 'Past');
    await pressButton(booking.roomName);

    expect(await screen.findByText('Booking ended')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Cancel booking' })).toBeNull();
  });

  it('opens a booking that staff cancelled from its notification', async () => {
    const user = await callFactory('createOfficeTenant');
    const booking = await callFactory('createBooking', { tenant: user });
    const staff = await callFactory('createMember', { section: 'office', role: 'staff' });
    await callApi(staff, 'POST', `/bookings/${booking.id}/cancel`);
    await renderApp({ user, initialUrl: 'quadra://notifications' });

    await pressButton(/Your booking was cancelled/);

    expect(await screen.findByText('Cancelled by the office team.')).toBeOnTheScreen();
  });
});

describe('an office manager', () => {
  it('adds a room', async () => {
    const name = 'Annex';
    await renderAsManager('staff/office/rooms');
    await pressButton('New room');
    await fillField('Name', name);
    await fillField('Seats', '12');

    await pressButton('Add room');

    expect(await screen.findByRole('button', { name })).toHaveTextContent(/12 seats/);
  });

  it('clears the closing time error by correcting the opening time', async () => {
    await renderAsManager('rooms/new');
    await pressButton(/Opens at/);
    await pressControl('radio', '19:00');
    await pressButton('Add room');
    await screen.findByText('Choose a time after the room opens.');

    await pressButton(/Opens at/);
    await pressControl('radio', '08:00');

    expect(
      await screen.findByText('These hours apply to every day of the week.'),
    ).toBeOnTheScreen();
  });

  it('is not offered the booking grid', async () => {
    const room = await callFactory('createRoom');

    await renderAsManager(`rooms/${room.id}`);

    expect(await screen.findByText('This isn’t available to you')).toBeOnTheScreen();
  });

  it('saves a correction that is made after a lost response', async () => {
    await renderAsManager('staff/office/rooms');
    await pressButton('New room');
    await fillField('Name', 'Loft');
    await fillField('Seats', '12');
    await pressAndLoseResponse(proxy, 'Add room', 'POST /rooms');

    await fillField('Seats', '14');
    await pressButton('Add room');

    expect(await screen.findByRole('button', { name: 'Loft' })).toHaveTextContent(/14 seats/);
  });

  it('confirms the cancellation that shorter hours cause', async () => {
    const booking = await callFactory('createBooking');
    const manager = await renderAsManager(`rooms/${booking.roomId}/edit`);
    await pressButton(/Closes at/);
    await pressControl('radio', '14:00');

    await pressButton('Save');
    await pressButton('Save and cancel it');

    await screen.findByText('Room saved');
    expect(await fetchCancellationReason(manager, booking)).toBe('hours_changed');
  });

  it('confirms twice to remove a room that has a booking', async () => {
    const booking = await callFactory('createBooking');
    const manager = await renderAsManager(`rooms/${booking.roomId}/bookings`);

    await pressButton('Remove room');
    await pressButton('Yes, remove');
    await pressButton('Remove anyway');

    await screen.findByText('Room removed');
    expect(await fetchCancellationReason(manager, booking)).toBe('room_removed');
  });
});
