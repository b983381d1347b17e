import { DistrictCalendar } from './dates';

// The tests run in Asia/Tokyo.
const calendar = new DistrictCalendar('America/Chicago');

afterEach(() => jest.useRealTimers());

it("shows a due date as the same day in any phone's zone", () => {
  expect(calendar.formatDate('2027-02-15')).toBe('15 Feb 2027');
});

it("shows a timestamp in the district's zone", () => {
  jest.useFakeTimers({ now: new Date('2027-03-01') });

  expect(calendar.formatDateTime('2027-02-16T05:59:00Z')).toBe('15 Feb, 23:59');
});

it.each([
  ['2027-02-16T05:59:00Z', '2027-02-15', 0],
  ['2027-02-16T06:00:00Z', '2027-02-15', -1],
  ['2027-03-13T18:00:00Z', '2027-03-15', 2],
])('at %s, counts the days until %s as %i', (now, date, expectedDayCount) => {
  jest.useFakeTimers({ now: new Date(now) });

  expect(calendar.countDaysUntil(date)).toBe(expectedDayCount);
});

it.each([
  ['2027-03-13', '2027-03-13T16:00:00.000Z'],
  ['2027-03-14', '2027-03-14T15:00:00.000Z'],
])("converts 10:00 on %s with that day's UTC offset", (date, expectedTimestamp) => {
  expect(calendar.toTimestamp(date, '10:00')).toBe(expectedTimestamp);
});
