import { focusManager, useQuery } from '@tanstack/react-query';
import { act, renderHookAsync } from '@testing-library/react-native';
import { createFakePlatform } from '../../test/fakes/platform';
import { createWrapper } from '../../test/support/providers';
import { useCalendar } from '../hooks/common/useCalendar';
import { useSelectedDate } from '../hooks/common/useSelectedDate';
import { ServerConfigContext } from '../hooks/common/useServerConfig';
import { MINUTE_MS } from '../utils/dates';
import { CalendarProvider } from './CalendarProvider';

const config = { timeZone: 'Europe/Berlin' };

function renderWithCalendar(useHook) {
  const Providers = createWrapper(createFakePlatform());
  const wrapper = ({ children }) => (
    <Providers>
      <ServerConfigContext value={config}>
        <CalendarProvider>{children}</CalendarProvider>
      </ServerConfigContext>
    </Providers>
  );
  return renderHookAsync(useHook, { wrapper });
}

function advancePastMidnight() {
  return act(() => jest.advanceTimersByTimeAsync(2 * MINUTE_MS));
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-08T23:59:00+01:00') });
});

afterEach(() => {
  jest.useRealTimers();
});

it("renders the new day after the district's midnight", async () => {
  const { result } = await renderWithCalendar(() => useCalendar().getToday());

  await advancePastMidnight();

  expect(result.current).toBe('2027-01-09');
});

it('renders the new day as soon as a suspended app returns', async () => {
  const { result } = await renderWithCalendar(() => useCalendar().getToday());
  await act(async () => focusManager.setFocused(false));
  jest.setSystemTime(new Date('2027-01-09T08:00:00+01:00'));

  await act(async () => focusManager.setFocused(true));

  expect(result.current).toBe('2027-01-09');
});

it('refetches an open query once after midnight', async () => {
  const queryFn = jest.fn().mockResolvedValue([]);
  await renderWithCalendar(() => useQuery({ queryKey: ['invoices'], queryFn }));

  await advancePastMidnight();

  expect(queryFn).toHaveBeenCalledTimes(2);
});

it.each([
  ['2027-01-05', '2027-01-05'],
  ['2027-01-08', '2027-01-09'],
  ['2027-01-12', '2027-01-12'],
])('turns the selected date %s into %s at midnight', async (selectedDate, expectedDate) => {
  const { result } = await renderWithCalendar(() => useSelectedDate());
  const [, selectDate] = result.current;
  await act(async () => selectDate(selectedDate));

  await advancePastMidnight();

  expect(result.current[0]).toBe(expectedDate);
});
