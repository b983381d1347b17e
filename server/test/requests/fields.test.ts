import { describe, expect, it } from 'vitest';
import { getSubmissionResult, submitRequest } from '../support/requests.js';
import { clock } from '../support/testServer.js';

// The clock starts at 2027-01-08T09:00Z, which is 10:00 in the configured Europe/Berlin.

const NORTH_GATE = { lat: 52.434, lon: 13.53 };
const STATION = { lat: 52.426, lon: 13.535 };

describe('car pass', () => {
  it.each([
    ['ab 123', 'AB123'],
    ['AB-123', 'AB123'],
    ['м 777 ор', 'М777ОР'],
    ['o\u0308 1', 'Ö1'],
    ['7', '7'],
    ['ABCD-1234-EFGH', 'ABCD1234EFGH'],
  ])('stores plate "%s" as %s', async (plate, expectedPlate) => {
    const response = await submitRequest({ fields: { plate } });

    expect(response.body.fields.plate).toBe(expectedPlate);
  });

  it.each([' - ', '', 'ABCD1234EFGHI', 'AB#123', 'AB\u0000', `A${' '.repeat(100)}`])(
    'rejects plate %j',
    async plate => {
      expect(await getSubmissionResult({ fields: { plate } })).toBe('fields.plate invalid_plate');
    },
  );

  it.each([
    ['2027-01-09T09:00:00Z', '2027-01-10T09:00:00Z', 'created'],
    ['2027-01-09T09:00:00Z', '2027-01-10T09:00:01Z', 'fields.validTo pass_too_long'],
    ['2027-01-09T09:00:00Z', '2027-01-09T09:00:01Z', 'created'],
    ['2027-01-09T09:00:00Z', '2027-01-09T10:00:00+01:00', 'fields.validTo end_before_start'],
    ['2027-02-07T09:00:00Z', '2027-02-07T11:00:00Z', 'created'],
    ['2027-02-07T09:00:01Z', '2027-02-07T11:00:00Z', 'fields.validFrom too_far_ahead'],
    ['2027-01-08T08:00:00Z', '2027-01-08T09:00:01Z', 'created'],
    ['2027-01-08T08:00:00Z', '2027-01-08T09:00:00Z', 'fields.validTo time_in_past'],
  ])('from %s to %s: %s', async (validFrom, validTo, expectedResult) => {
    expect(await getSubmissionResult({ fields: { validFrom, validTo } })).toBe(expectedResult);
  });

  it('counts elapsed hours when the clocks go back', async () => {
    clock.setTime('2027-10-29T09:00:00Z');
    const fields = { validFrom: '2027-10-30T12:00:00+02:00', validTo: '2027-10-31T12:00:00+01:00' };

    expect(await getSubmissionResult({ fields })).toBe('fields.validTo pass_too_long');
  });
});

describe('guest pass', () => {
  it.each([
    [1, 'fields.guestName too_short'],
    [2, 'created'],
    [80, 'created'],
    [81, 'fields.guestName too_long'],
  ])('with a name of %i characters: %s', async (length, expectedResult) => {
    const fields = { guestName: 'a'.repeat(length) };

    expect(await getSubmissionResult({ type: 'guest_pass', fields })).toBe(expectedResult);
  });

  it.each([
    ['2027-01-07', 'fields.date date_in_past'],
    ['2027-01-08', 'created'],
    ['2028-01-08', 'created'],
    ['2028-01-09', 'fields.date too_far_ahead'],
    ['2027-02-31', 'fields.date invalid'],
  ])('on %s: %s', async (date, expectedResult) => {
    expect(await getSubmissionResult({ type: 'guest_pass', fields: { date } })).toBe(
      expectedResult,
    );
  });
});

describe('taxi', () => {
  it.each([
    [
      { pickup: NORTH_GATE, dropoff: STATION, pickupAddress: null, dropoffAddress: null },
      'created',
    ],
    [{ pickup: NORTH_GATE, pickupAddress: null }, 'created'],
    [{ pickup: NORTH_GATE, dropoff: NORTH_GATE }, 'fields.dropoff same_as_pickup'],
    [{ pickupAddress: 'Station', dropoffAddress: ' station' }, 'fields.dropoff same_as_pickup'],
    [{ pickupAddress: null }, 'fields.pickup location_required'],
    [{ dropoffAddress: null }, 'fields.dropoff location_required'],
    [{ pickup: { lat: 90.1, lon: 0 } }, 'fields.pickup.lat too_large'],
    [{ pickupTime: '2027-01-08T09:00:00Z' }, 'created'],
    [{ pickupTime: '2027-01-08T08:59:59Z' }, 'fields.pickupTime time_in_past'],
    [{ pickupTime: '2028-01-08T09:00:00Z' }, 'created'],
    [{ pickupTime: '2028-01-08T09:00:01Z' }, 'fields.pickupTime too_far_ahead'],
  ])('with %j: %s', async (fields, expectedResult) => {
    expect(await getSubmissionResult({ type: 'taxi', fields })).toBe(expectedResult);
  });
});

describe('cleaning', () => {
  it.each([
    ['2027-01-08T22:59:59Z', 'created'],
    ['2027-01-08T23:00:00Z', 'fields.date cleaning_too_soon'],
  ])('for 9 January, ordered at %s: %s', async (now, expectedResult) => {
    clock.setTime(now);

    const result = await getSubmissionResult({ type: 'cleaning', fields: { date: '2027-01-09' } });

    expect(result).toBe(expectedResult);
  });
});

describe.each(['problem', 'city_problem'])('%s', type => {
  it.each([
    [9, 'fields.text too_short'],
    [10, 'created'],
    [2000, 'created'],
    [2001, 'fields.text too_long'],
  ])('with a text of %i characters: %s', async (length, expectedResult) => {
    const fields = { text: 'a'.repeat(length) };

    expect(await getSubmissionResult({ type, fields })).toBe(expectedResult);
  });

  it.each([
    [{ place: null }, 'location location_required'],
    [{ category: 'unlisted' }, 'fields.category invalid'],
    [{ text: 'The tap drips\u0000' }, 'fields.text invalid'],
  ])('with %j: %s', async (fields, expectedResult) => {
    expect(await getSubmissionResult({ type, fields })).toBe(expectedResult);
  });

  it.each([
    [200, 'created'],
    [201, 'fields.place too_long'],
  ])('with a place of %i characters: %s', async (length, expectedResult) => {
    const fields = { place: 'a'.repeat(length) };

    expect(await getSubmissionResult({ type, fields })).toBe(expectedResult);
  });

  it('stores a map point without a typed place', async () => {
    const response = await submitRequest({ type, fields: { place: null }, location: STATION });

    expect(response.body.location).toEqual(STATION);
  });
});

describe.each(['certificate', 'application', 'benefit'])('%s', type => {
  it.each([
    [0, 'created'],
    [2000, 'created'],
    [2001, 'fields.comment too_long'],
  ])('with a comment of %i characters: %s', async (length, expectedResult) => {
    const fields = { comment: 'a'.repeat(length) };

    expect(await getSubmissionResult({ type, fields })).toBe(expectedResult);
  });
});
