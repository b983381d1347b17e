import '../../config/i18n';
import { DistrictCalendar } from '../dates';
import {
  formatEventDuration,
  formatEventPeriod,
  formatRelativeStart,
  getDefaultPeriod,
  groupEventsByDate,
  validateEventEnd,
} from './events';
import { listAvailableLeadTimes } from './reminders';

const calendar = new DistrictCalendar('Europe/Berlin');

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-08T09:00:00Z'));
});

afterEach(() => Date.now.mockRestore());

function createPeriod(utcStart, utcEnd) {
  return { start: `${utcStart}:00.000Z`, end: `${utcEnd}:00.000Z` };
}

it.each([
  ['2027-01-30T10:00', '2027-02-02T10:00', '2027-01', ['2027-01-30', '2027-01-31']],
  ['2027-01-30T10:00', '2027-02-02T10:00', '2027-02', ['2027-02-01', '2027-02-02']],
  ['2027-01-15T20:00', '2027-01-15T23:00', '2027-01', ['2027-01-15']],
  ['2027-01-15T23:00', '2027-01-16T01:00', '2027-01', ['2027-01-16']],
  ['2027-10-31T22:15', '2027-10-31T22:45', '2027-10', ['2027-10-31']],
])('groups %s to %s UTC in %s under %j', (start, end, month, expectedDates) => {
  const eventsByDate = groupEventsByDate([createPeriod(start, end)], month, calendar);

  expect([...eventsByDate.keys()]).toEqual(expectedDates);
});

it.each([
  ['2027-01-15T17:00', '2027-01-15T23:00', 'Fri, 18:00–00:00'],
  ['2027-01-15T09:00', '2027-01-17T17:00', '15 Jan, 10:00 – 17 Jan, 18:00'],
  ['2027-01-14T23:00', '2027-01-15T23:00', 'Fri, all day'],
  ['2027-01-14T23:00', '2027-01-17T23:00', '15 Jan – 17 Jan, all day'],
])('formats the period %s to %s UTC as "%s"', (start, end, expectedText) => {
  expect(formatEventPeriod(createPeriod(start, end), calendar)).toBe(expectedText);
});

it.each([
  ['2027-01-15T09:45', '45 min'],
  ['2027-01-15T11:00', '2 h'],
  ['2027-01-15T10:30', '1 h 30 min'],
  ['2027-01-17T08:00', '3 days'],
])('formats the duration from 2027-01-15T09:00 to %s as "%s"', (end, expectedText) => {
  expect(formatEventDuration(createPeriod('2027-01-15T09:00', end), calendar)).toBe(expectedText);
});

it('formats the duration of a whole day of 23 hours as one day', () => {
  expect(formatEventDuration(createPeriod('2027-03-27T23:00', '2027-03-28T22:00'), calendar)).toBe(
    '1 day',
  );
});

it.each([
  ['2027-01-08T08:00', '2027-01-08T09:00', 'Ended'],
  ['2027-01-08T09:00', '2027-01-08T10:00', 'Happening now'],
  ['2027-01-08T22:59', '2027-01-09T01:00', 'Today'],
  ['2027-01-08T23:00', '2027-01-09T01:00', 'Tomorrow'],
  ['2027-01-13T09:00', '2027-01-13T10:00', 'In 5 days'],
])('describes %s to %s UTC as "%s"', (start, end, expectedText) => {
  expect(formatRelativeStart(createPeriod(start, end), calendar)).toBe(expectedText);
});

it.each([
  ['2027-01-15T09:00', 'The event must end after it starts.'],
  ['2027-01-17T09:00', undefined],
  ['2027-01-17T09:01', 'An event can last up to 2 days.'],
])('validates the end %s against a limit of 2 days', (end, expectedMessage) => {
  expect(validateEventEnd(createPeriod('2027-01-15T09:00', end), 2)).toBe(expectedMessage);
});

it.each([
  ['2027-01-20', '2027-01-20T17:00:00.000Z'],
  ['2027-01-02', '2027-01-08T10:00:00.000Z'],
  ['2027-02-31', '2027-01-08T10:00:00.000Z'],
])('starts a new event for %s at %s', (date, expectedStart) => {
  expect(getDefaultPeriod(date, calendar).start).toBe(expectedStart);
});

it('offers only the lead times that have not passed', () => {
  expect(listAvailableLeadTimes('2027-01-08T10:00:00.000Z')).toEqual(['atStart', 'quarterHour']);
});
