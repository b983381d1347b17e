import '../../config/i18n';
import { DistrictCalendar } from '../dates';
import {
  getDateRanges,
  getLastSelectableDate,
  getTextRules,
  normalizePlate,
  validateCarPassEnd,
  validateCarPassStart,
  validateDropoff,
  validateMinDate,
  validatePickupTime,
} from './requestRules';
import { validateText } from '../validation';

const limits = {
  carPassMaxDaysAhead: 30,
  carPassMaxHours: 24,
  cleaningMinDaysAhead: 1,
  guestNameMaxLength: 80,
  guestNameMinLength: 2,
  plateMaxLength: 12,
  problemTextMaxLength: 2000,
  problemTextMinLength: 10,
  requestCommentMaxLength: 2000,
  requestMaxDaysAhead: 365,
};
const calendar = new DistrictCalendar('Europe/Berlin');

const INVALID_PLATE = 'Use 1 to 12 letters or digits.';
const TOO_LONG = 'A car pass can last at most 24 hours.';
const IN_PAST = 'This time has already passed.';
const SAME_STOP = 'The drop-off must be different from the pickup.';

// In the phone's zone, Asia/Tokyo, it is already 11 October.
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-10-10T20:00:00Z') }));
afterEach(() => jest.useRealTimers());

it.each(['ab 123', 'AB-123'])('normalizes the plate "%s"', plate => {
  expect(normalizePlate(plate)).toBe('AB123');
});

it.each([
  [' - ', INVALID_PLATE],
  ['A', undefined],
  ['ABCD-EFGH 1234', undefined],
  ['ABCDEFGH12345', INVALID_PLATE],
  ['м123ок', undefined],
  ['AB#123', INVALID_PLATE],
])('validates the plate "%s"', (plate, expectedMessage) => {
  expect(validateText(plate, getTextRules(limits).plate)).toBe(expectedMessage);
});

it.each([
  ['guestName', 1, 'Use at least 2 characters.'],
  ['guestName', 2, undefined],
  ['guestName', 80, undefined],
  ['guestName', 81, 'Use at most 80 characters.'],
  ['problemText', 9, 'Use at least 10 characters.'],
  ['problemText', 10, undefined],
  ['problemText', 2000, undefined],
  ['problemText', 2001, 'Use at most 2,000 characters.'],
  ['comment', 0, undefined],
  ['comment', 2000, undefined],
  ['comment', 2001, 'Use at most 2,000 characters.'],
])('validates a %s of %i characters', (field, length, expectedMessage) => {
  expect(validateText('a'.repeat(length), getTextRules(limits)[field])).toBe(expectedMessage);
});

it.each([
  ['2027-11-09T20:00:00Z', undefined],
  ['2027-11-09T20:01:00Z', 'Choose a time within the next 30 days.'],
])('validates a car pass that starts at %s', (validFrom, expectedMessage) => {
  expect(validateCarPassStart(validFrom, limits)).toBe(expectedMessage);
});

it.each([
  ['2027-10-12T10:00+02:00', '2027-10-12T10:00+02:00', 'The end must be after the start.'],
  ['2027-10-12T10:00+02:00', '2027-10-12T10:01+02:00', undefined],
  ['2027-10-12T10:00+02:00', '2027-10-13T10:00+02:00', undefined],
  ['2027-10-12T10:00+02:00', '2027-10-13T10:01+02:00', TOO_LONG],
  ['2027-10-30T10:00+02:00', '2027-10-31T10:00+01:00', TOO_LONG],
  ['2027-10-10T20:00+02:00', '2027-10-10T22:00+02:00', IN_PAST],
  ['2027-10-10T20:00+02:00', '2027-10-10T22:01+02:00', undefined],
])('validates a car pass from %s to %s', (validFrom, validTo, expectedMessage) => {
  expect(validateCarPassEnd({ validFrom, validTo }, limits)).toBe(expectedMessage);
});

it.each([
  ['2027-10-10T19:59:00Z', IN_PAST],
  ['2027-10-10T20:01:00Z', undefined],
  ['2028-10-09T20:00:00Z', undefined],
  ['2028-10-09T20:01:00Z', 'Choose a time within the next 365 days.'],
])('validates a taxi pickup at %s', (pickupTime, expectedMessage) => {
  expect(validatePickupTime(pickupTime, limits)).toBe(expectedMessage);
});

it.each([
  [{ point: { lat: 52.43, lon: 13.53 }, text: 'Gate B' }, SAME_STOP],
  [{ point: { lat: 52.43004, lon: 13.53004 }, text: '' }, SAME_STOP],
  [{ point: { lat: 52.43, lon: 13.5302 }, text: 'Gate A' }, undefined],
  [{ point: null, text: ' gate a' }, SAME_STOP],
  [{ point: null, text: 'Gate B' }, undefined],
])('validates the drop-off %j', (dropoff, expectedMessage) => {
  const pickup = { point: { lat: 52.43, lon: 13.53 }, text: 'Gate A' };

  expect(validateDropoff(dropoff, pickup)).toBe(expectedMessage);
});

// 30 × 24 hours ahead it is 21:00, because the clocks go back in between.
it.each([
  ['2027-10-11T21:00+02:00', '2027-11-09'],
  ['2027-10-11T21:15+02:00', '2027-11-08'],
])('offers a car pass that starts at %s the days up to %s', (validFrom, expectedDate) => {
  expect(getLastSelectableDate(validFrom, limits.carPassMaxDaysAhead, calendar)).toBe(expectedDate);
});

it.each([
  ['cleaning', '2027-10-11', '2028-10-09'],
  ['guestPass', '2027-10-10', '2028-10-09'],
])('offers %s dates from %s to %s', (form, minDate, maxDate) => {
  expect(getDateRanges(limits, calendar)[form]).toEqual({ minDate, maxDate });
});

it.each([
  ['2027-10-10', 'Choose tomorrow or a later day.'],
  ['2027-10-11', undefined],
])('validates a cleaning on %s', (date, expectedMessage) => {
  const { cleaning } = getDateRanges(limits, calendar);

  expect(validateMinDate(date, cleaning, 'cleaning_too_soon')).toBe(expectedMessage);
});
