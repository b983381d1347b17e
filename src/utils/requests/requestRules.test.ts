// eslint-disable-next-line @typescript-eslint/no-restricted-imports -- Test data, not server code.
import cases from '../../../server/test/requests/requestRuleCases.json';
import '../../config/i18n';
import { DistrictCalendar } from '../dates';
import { validateText } from '../validation';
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

const { limits } = cases;
const calendar = new DistrictCalendar(cases.timeZone);
const textRules = getTextRules(limits);

const MESSAGE_BY_SERVER_RESULT = {
  created: null,
  'fields.comment too_long': 'Use at most 2,000 characters.',
  'fields.date cleaning_too_soon': 'Choose tomorrow or a later day.',
  'fields.date date_in_past': 'Choose today or a later day.',
  'fields.dropoff same_as_pickup': 'The drop-off must be different from the pickup.',
  'fields.guestName too_long': 'Use at most 80 characters.',
  'fields.guestName too_short': 'Use at least 2 characters.',
  'fields.pickupTime time_in_past': 'This time has already passed.',
  'fields.pickupTime too_far_ahead': 'Choose a time within the next 365 days.',
  'fields.plate invalid_plate': 'Use 1 to 12 letters or digits.',
  'fields.text too_long': 'Use at most 2,000 characters.',
  'fields.text too_short': 'Use at least 10 characters.',
  'fields.validFrom too_far_ahead': 'Choose a time within the next 30 days.',
  'fields.validTo end_before_start': 'The end must be after the start.',
  'fields.validTo pass_too_long': 'A car pass can last at most 24 hours.',
  'fields.validTo time_in_past': 'This time has already passed.',
};

function expectResult(errorMessage, expectedResult) {
  expect(errorMessage ?? null).toBe(MESSAGE_BY_SERVER_RESULT[expectedResult]);
}

afterEach(() => jest.useRealTimers());

describe('the cases shared with the server', () => {
  // In the phone's zone, Asia/Tokyo, it is already the next day.
  beforeEach(() => jest.useFakeTimers({ now: new Date(cases.now) }));

  it.each(cases.plates)('validates the plate %j', (plate, expectedResult) => {
    expectResult(validateText(plate, textRules.plate), expectedResult);
  });

  it.each(cases.guestNameLengths)('validates a name of %i characters', (length, expectedResult) => {
    expectResult(validateText('a'.repeat(length), textRules.guestName), expectedResult);
  });

  it.each(cases.problemTextLengths)('validates a text of length %i', (length, expectedResult) => {
    expectResult(validateText('a'.repeat(length), textRules.problemText), expectedResult);
  });

  it.each(cases.commentLengths)('validates a comment of length %i', (length, expectedResult) => {
    expectResult(validateText('a'.repeat(length), textRules.comment), expectedResult);
  });

  it.each(cases.carPassPeriods)(
    'validates a car pass from %s to %s',
    (validFrom, validTo, expectedResult) => {
      const errorMessage =
        validateCarPassStart(validFrom, limits) ??
        validateCarPassEnd({ validFrom, validTo }, limits);

      expectResult(errorMessage, expectedResult);
    },
  );

  it.each(cases.pickupTimes)('validates a taxi pickup at %s', (pickupTime, expectedResult) => {
    expectResult(validatePickupTime(pickupTime, limits), expectedResult);
  });

  it.each(cases.dropoffs)('validates the drop-off %j', (dropoff, expectedResult) => {
    expectResult(validateDropoff(dropoff, cases.pickup), expectedResult);
  });

  it.each(cases.guestPassDates)('validates a guest pass on %s', (date, expectedResult) => {
    const { guestPass } = getDateRanges(limits, calendar);

    expectResult(validateMinDate(date, guestPass, 'date_in_past'), expectedResult);
  });

  it.each(cases.cleaningDates)('validates a cleaning on %s', (date, expectedResult) => {
    const { cleaning } = getDateRanges(limits, calendar);

    expectResult(validateMinDate(date, cleaning, 'cleaning_too_soon'), expectedResult);
  });
});

describe('the form', () => {
  // In the phone's zone, Asia/Tokyo, it is already 11 October.
  beforeEach(() => jest.useFakeTimers({ now: new Date('2027-10-10T20:00:00Z') }));

  it.each(['ab 123', 'AB-123'])('normalizes the plate "%s"', plate => {
    expect(normalizePlate(plate)).toBe('AB123');
  });

  it('counts elapsed hours when the clocks go back', () => {
    const period = { validFrom: '2027-10-30T10:00+02:00', validTo: '2027-10-31T10:00+01:00' };

    expectResult(validateCarPassEnd(period, limits), 'fields.validTo pass_too_long');
  });

  it('rejects a drop-off a few metres from the pickup', () => {
    const dropoff = { point: { lat: 52.43004, lon: 13.53004 }, text: '' };

    expectResult(validateDropoff(dropoff, cases.pickup), 'fields.dropoff same_as_pickup');
  });

  // 30 × 24 hours ahead it is 21:00, because the clocks go back in between.
  it.each([
    ['2027-10-11T21:00+02:00', '2027-11-09'],
    ['2027-10-11T21:15+02:00', '2027-11-08'],
  ])('offers a car pass that starts at %s the days up to %s', (validFrom, expectedDate) => {
    expect(getLastSelectableDate(validFrom, limits.carPassMaxDaysAhead, calendar)).toBe(
      expectedDate,
    );
  });

  it.each([
    ['cleaning', '2027-10-11', '2028-10-09'],
    ['guestPass', '2027-10-10', '2028-10-09'],
  ])('offers %s dates from %s to %s', (form, minDate, maxDate) => {
    expect(getDateRanges(limits, calendar)[form]).toEqual({ minDate, maxDate });
  });
});
