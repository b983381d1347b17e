import { act, screen, waitFor } from '@testing-library/react-native';
import { pressButton, pressControl, renderApp } from '../support/renderApp';
import { callApi, callFactory } from '../support/testServer';

beforeEach(() => jest.spyOn(globalThis, 'setInterval'));
afterEach(() => setInterval.mockRestore());

/** Fake timers would also stop the requests to the test server. */
function runMinuteIntervals() {
  const intervals = setInterval.mock.calls.filter(([, delayMs]) => delayMs === 60_000);
  return act(async () => intervals.forEach(([callback]) => callback()));
}

it('removes the reminder of a cancelled event within a minute for a guest with no token', async () => {
  const event = await callFactory('createEvent');
  const platform = await renderApp({ guest: {}, initialUrl: `quadra://events/${event.id}` });
  await pressButton('Add reminder');
  await pressControl('radio', '1 hour before');
  await screen.findByText('Reminder set');
  await callApi(
    await callFactory('createStaff', { section: 'city' }),
    'DELETE',
    `/events/${event.id}`,
  );

  await runMinuteIntervals();

  await waitFor(() => expect(platform.reminderScheduler.reminders).toEqual([]));
});
