import { addDays, DAY_MS, getLocalDate, HOUR_MS } from '../../../common/dates.js';
import { ValidationError } from '../../../common/errors.js';
import type { RequestRow } from '../records/requests.repository.js';
import { OPEN_STATUSES, type CreateRequestBody } from '../records/requests.schemas.js';
import { REQUEST_LIMITS } from '../requests.limits.js';
import { REQUEST_CATALOG } from './requestCatalog.js';
import type { CarPassFields, TaxiFields } from './requestFields.schemas.js';

function throwFieldError(path: string, code: string, message: string, limit?: number): never {
  throw new ValidationError({ [path]: { code, message, limit } });
}

function assertTimeWithinDays(path: string, time: string, now: Date, dayCount: number): void {
  if (Date.parse(time) > now.getTime() + dayCount * DAY_MS) {
    throwFieldError(path, 'too_far_ahead', `${time} is more than ${dayCount} days ahead`, dayCount);
  }
}

function assertBookableDate(date: string, today: string): void {
  const { requestMaxDaysAhead: dayCount } = REQUEST_LIMITS;
  if (date < today) {
    throwFieldError('fields.date', 'date_in_past', `Date ${date} is before ${today}`);
  }
  if (date > addDays(today, dayCount)) {
    const message = `Date ${date} is more than ${dayCount} days after ${today}`;
    throwFieldError('fields.date', 'too_far_ahead', message, dayCount);
  }
}

function assertCleaningDate(date: string, today: string): void {
  const earliestDate = addDays(today, REQUEST_LIMITS.cleaningMinDaysAhead);
  if (date < earliestDate) {
    throwFieldError('fields.date', 'cleaning_too_soon', `Date ${date} is before ${earliestDate}`);
  }
  assertBookableDate(date, today);
}

function assertCarPassWindow({ validFrom, validTo }: CarPassFields, now: Date): void {
  const { carPassMaxDaysAhead, carPassMaxHours } = REQUEST_LIMITS;
  const durationMs = Date.parse(validTo) - Date.parse(validFrom);
  if (durationMs <= 0) {
    throwFieldError('fields.validTo', 'end_before_start', `${validTo} is not after ${validFrom}`);
  }
  if (durationMs > carPassMaxHours * HOUR_MS) {
    const message = `${validTo} is more than ${carPassMaxHours} hours after ${validFrom}`;
    throwFieldError('fields.validTo', 'pass_too_long', message, carPassMaxHours);
  }
  if (new Date(validTo) <= now) {
    throwFieldError('fields.validTo', 'time_in_past', `${validTo} has passed`);
  }
  assertTimeWithinDays('fields.validFrom', validFrom, now, carPassMaxDaysAhead);
}

function hasIdenticalStops({
  pickup,
  dropoff,
  pickupAddress,
  dropoffAddress,
}: TaxiFields): boolean {
  if (pickup && dropoff) {
    return pickup.lat === dropoff.lat && pickup.lon === dropoff.lon;
  }
  return pickupAddress?.toLowerCase() === dropoffAddress?.toLowerCase();
}

function assertTaxiOrder(fields: TaxiFields, now: Date): void {
  for (const stop of ['pickup', 'dropoff'] as const) {
    if (!fields[stop] && !fields[`${stop}Address`]) {
      throwFieldError(`fields.${stop}`, 'location_required', `Expected ${stop} or ${stop}Address`);
    }
  }
  if (hasIdenticalStops(fields)) {
    throwFieldError('fields.dropoff', 'same_as_pickup', 'Expected dropoff to differ from pickup');
  }

  const { pickupTime } = fields;
  if (!pickupTime) {
    return;
  }
  if (new Date(pickupTime) < now) {
    throwFieldError('fields.pickupTime', 'time_in_past', `${pickupTime} has passed`);
  }
  assertTimeWithinDays('fields.pickupTime', pickupTime, now, REQUEST_LIMITS.requestMaxDaysAhead);
}

export function assertTypeOffered({
  section,
  type,
}: Pick<CreateRequestBody, 'section' | 'type'>): void {
  if (!REQUEST_CATALOG.typesBySection[section].includes(type)) {
    throwFieldError('type', 'type_not_offered', `Section "${section}" has no type "${type}"`);
  }
}

/** Checks the rules that involve several fields or the current time. The schemas check the rest. */
export function assertRequestRules(body: CreateRequestBody, now: Date, timeZone: string): void {
  assertTypeOffered(body);

  const today = getLocalDate(now, timeZone);
  switch (body.type) {
    case 'car_pass':
      return assertCarPassWindow(body.fields, now);
    case 'guest_pass':
      return assertBookableDate(body.fields.date, today);
    case 'taxi':
      return assertTaxiOrder(body.fields, now);
    case 'cleaning':
      return assertCleaningDate(body.fields.date, today);
    case 'problem':
    case 'city_problem':
      if (!body.location && !body.fields.place) {
        throwFieldError('location', 'location_required', 'Expected location or fields.place');
      }
  }
}

/** True for an open request, unless its pass has ended: the next run of a job completes that one. */
export function isPending({ status, pass }: RequestRow, now: Date): boolean {
  return OPEN_STATUSES.includes(status) && (!pass || now < new Date(pass.validTo));
}
