import { beforeEach, describe, expect, it } from 'vitest';
import { getSubmissionResult } from '../support/requests.js';
import { api, clock } from '../support/testServer.js';
import cases from './requestRuleCases.json' with { type: 'json' };

// The app's src/utils/requests/requestRules.test.ts runs the same cases against the forms' rules.

beforeEach(() => {
  clock.setTime(cases.now);
});

it('returns the limits and the time zone that the cases assume', async () => {
  const response = await api.get('/config');

  expect(response.body).toMatchObject({ limits: cases.limits, timeZone: cases.timeZone });
});

it.each(cases.plates)('validates the plate %j', async (plate, expectedResult) => {
  expect(await getSubmissionResult({ fields: { plate } })).toBe(expectedResult);
});

it.each(cases.carPassPeriods)(
  'validates a car pass from %s to %s',
  async (validFrom, validTo, expectedResult) => {
    expect(await getSubmissionResult({ fields: { validFrom, validTo } })).toBe(expectedResult);
  },
);

it.each(cases.guestNameLengths)(
  'validates a guest name of %i characters',
  async (length, expectedResult) => {
    const fields = { guestName: 'a'.repeat(length) };

    expect(await getSubmissionResult({ type: 'guest_pass', fields })).toBe(expectedResult);
  },
);

it.each(cases.guestPassDates)('validates a guest pass on %s', async (date, expectedResult) => {
  expect(await getSubmissionResult({ type: 'guest_pass', fields: { date } })).toBe(expectedResult);
});

it.each(cases.cleaningDates)('validates a cleaning on %s', async (date, expectedResult) => {
  expect(await getSubmissionResult({ type: 'cleaning', fields: { date } })).toBe(expectedResult);
});

it.each(cases.pickupTimes)('validates a taxi pickup at %s', async (pickupTime, expectedResult) => {
  expect(await getSubmissionResult({ type: 'taxi', fields: { pickupTime } })).toBe(expectedResult);
});

it.each(cases.dropoffs)('validates the drop-off %j', async (dropoff, expectedResult) => {
  const fields = {
    pickup: cases.pickup.point,
    pickupAddress: cases.pickup.text,
    dropoff: dropoff.point,
    dropoffAddress: dropoff.text,
  };

  expect(await getSubmissionResult({ type: 'taxi', fields })).toBe(expectedResult);
});

describe.each(['problem', 'city_problem'])('%s', type => {
  it.each(cases.problemTextLengths)(
    'validates a text of %i characters',
    async (length, expectedResult) => {
      const fields = { text: 'a'.repeat(length) };

      expect(await getSubmissionResult({ type, fields })).toBe(expectedResult);
    },
  );
});

describe.each(['certificate', 'application', 'benefit'])('%s', type => {
  it.each(cases.commentLengths)(
    'validates a comment of %i characters',
    async (length, expectedResult) => {
      const fields = { comment: 'a'.repeat(length) };

      expect(await getSubmissionResult({ type, fields })).toBe(expectedResult);
    },
  );
});
