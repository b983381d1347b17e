import { DistrictCalendar } from './dates';
import { getMovedEnd } from './timeRanges';

const calendar = new DistrictCalendar('Europe/Berlin');

// The clocks go forward on 28 March 2027, and back on 31 October.
it.each([
  [
    '2027-03-20T22:00+01:00',
    '2027-03-21T08:00+01:00',
    '2027-03-27T22:00+01:00',
    '2027-03-28T08:00+02:00',
  ],
  [
    '2027-03-27T22:00+01:00',
    '2027-03-28T08:00+02:00',
    '2027-04-03T22:00+02:00',
    '2027-04-04T08:00+02:00',
  ],
  [
    '2027-10-24T00:00+02:00',
    '2027-10-25T00:00+02:00',
    '2027-10-31T00:00+02:00',
    '2027-11-01T00:00+01:00',
  ],
  [
    '2027-01-15T18:00+01:00',
    '2027-01-15T20:00+01:00',
    '2027-01-15T23:30+01:00',
    '2027-01-16T01:30+01:00',
  ],
])('moves the period %s to %s, from %s to %s', (start, end, newStart, expectedEnd) => {
  expect(getMovedEnd({ start, end }, newStart, calendar)).toBe(new Date(expectedEnd).toISOString());
});
