import '../../config/i18n';
import { DistrictCalendar } from '../dates';
import {
  formatDateList,
  getBookingPhase,
  getDefaultSearchStart,
  getFirstBookableDate,
  getMaxWeekCount,
} from './bookings';

afterEach(() => jest.useRealTimers());

it.each([
  ['17:00', '2027-01-08T16:29+01:00', '2027-01-08'],
  ['17:00', '2027-01-08T16:30+01:00', '2027-01-09'],
  ['24:00', '2027-01-08T23:29+01:00', '2027-01-08'],
])('a room that closes at %s can at %s first be booked on %s', (openTo, time, expectedDate) => {
  jest.useFakeTimers({ now: new Date(time) });

  expect(getFirstBookableDate({ openTo }, 30, new DistrictCalendar('Europe/Berlin'))).toBe(
    expectedDate,
  );
});

it.each([
  ['active', '2027-01-08T12:59Z', 'upcoming'],
  ['active', '2027-01-08T13:00Z', 'inProgress'],
  ['active', '2027-01-08T14:00Z', 'ended'],
  ['cancelled', '2027-01-08T12:59Z', 'cancelled'],
])('a booking from 13:00Z to 14:00Z with status %s is at %s %s', (status, time, expectedPhase) => {
  const booking = { status, start: '2027-01-08T13:00Z', end: '2027-01-08T14:00Z' };

  expect(getBookingPhase(booking, Date.parse(time))).toBe(expectedPhase);
});

it.each([
  ['2027-01-08T06:10+01:00', '2027-01-08', '09:00'],
  ['2027-01-08T10:00+01:00', '2027-01-08', '10:30'],
  ['2027-01-08T17:30+01:00', '2027-01-09', '09:00'],
])('at %s, a search for a room starts on %s at %s', (now, date, time) => {
  jest.useFakeTimers({ now: new Date(now) });

  expect(getDefaultSearchStart(30, new DistrictCalendar('Europe/Berlin'))).toEqual({ date, time });
});

it.each([
  ['2027-01-08', 52],
  ['2028-01-01', 2],
  ['2028-01-02', 1],
])('on 2027-01-08, a series from %s can have %i weeks', (firstDate, expectedCount) => {
  jest.useFakeTimers({ now: new Date('2027-01-08T10:00+01:00') });
  const limits = { bookingMaxDaysAhead: 365, bookingMaxWeekCount: 52 };

  expect(getMaxWeekCount(firstDate, limits, new DistrictCalendar('Europe/Berlin'))).toBe(
    expectedCount,
  );
});

it.each([
  [['2027-01-12'], '12 Jan'],
  [['2027-01-12', '2027-01-19'], '12 Jan and 19 Jan'],
  [['2027-01-12', '2027-01-26', '2027-02-02', '2027-02-09'], '12 Jan and 26 Jan–9 Feb'],
])('formats the dates %j as "%s"', (dates, expectedText) => {
  jest.useFakeTimers({ now: new Date('2027-01-08T10:00+01:00') });

  expect(formatDateList(dates, new DistrictCalendar('Europe/Berlin'))).toBe(expectedText);
});
