import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { getCalendar } from '../support/calendar';
import { fillField, pressButton, pressControl, renderApp } from '../support/renderApp';
import { selectTomorrow } from '../support/rooms';
import { callApi, callFactory } from '../support/testServer';

async function openSeries() {
  const user = await callFactory('createOfficeTenant');
  const room = await callFactory('createRoom');
  const calendar = await getCalendar();
  const date = calendar.addDays(calendar.getToday(), 2);
  const { body: booking } = await callApi(user, 'POST', '/bookings', {
    roomId: room.id,
    start: calendar.toTimestamp(date, '14:00'),
    end: calendar.toTimestamp(date, '15:00'),
    weekCount: 3,
  });
  return renderApp({ user, initialUrl: `quadra://bookings/${booking.id}` });
}

async function readSharedFile({ fileStore }) {
  await waitFor(() => expect(fileStore.sharedFiles).toHaveLength(1));
  return fileStore.downloads.get(fileStore.sharedFiles[0].uri).toString();
}

it('books a room that Find a room returns', async () => {
  const room = await callFactory('createRoom', { capacity: 987 });
  await renderApp({ user: await callFactory('createOfficeTenant'), initialUrl: 'quadra://rooms' });
  await pressButton(/^Find a room/);
  await selectTomorrow();
  await pressButton(/^From/);
  await pressControl('radio', '11:00');
  await fillField('People', '987');

  await pressButton(new RegExp(`^${room.name}`));
  await pressButton('Confirm booking');

  await screen.findByText('Room booked');
  expect(screen.getByText('11:00–12:00')).toBeOnTheScreen();
});

describe('a weekly booking with an occupied week', () => {
  let conflictingDateText;

  beforeEach(async () => {
    const { roomId, start } = await callFactory('createBooking', { dayCount: 8 });
    conflictingDateText = (await getCalendar()).formatShortDate(start);
    await renderApp({
      user: await callFactory('createOfficeTenant'),
      initialUrl: `quadra://rooms/${roomId}`,
    });
    await selectTomorrow();
    await pressControl('checkbox', '14:00');
    await fireEventAsync(
      screen.getByRole('switch', { name: 'Repeat every week' }),
      'valueChange',
      true,
    );
  });

  it('shows the conflicting date before the confirmation', async () => {
    expect(await screen.findByText(`Not free on ${conflictingDateText}`)).toBeOnTheScreen();
  });

  it('books the other weeks', async () => {
    await pressButton('Confirm booking');

    expect(await screen.findByText('3 of 4 weeks')).toBeOnTheScreen();
  });
});

it.each([
  ['Only this week', '2 of 3 weeks'],
  ['This and all later weeks', '0 of 3 weeks'],
])('cancels "%s" of a series', async (scope, expectedText) => {
  await openSeries();

  await pressButton('Cancel booking');
  await pressControl('radio', scope);
  await pressButton(/^Yes, cancel/);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('shares every week of a series as a calendar file', async () => {
  const platform = await openSeries();

  await pressButton('Share calendar file');

  expect((await readSharedFile(platform)).match(/BEGIN:VEVENT/g)).toHaveLength(3);
});

it('lets a guest share a public event as a calendar file', async () => {
  const event = await callFactory('createEvent', { section: 'all', title: 'Night run' });
  const platform = await renderApp({ guest: {}, initialUrl: `quadra://events/${event.id}` });

  await pressButton('Share calendar file');

  expect(await readSharedFile(platform)).toContain('SUMMARY:Night run');
});
