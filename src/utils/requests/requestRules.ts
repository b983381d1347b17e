import type { ServerConfig } from '../../types/api';
import type { LocationValue, MapPoint } from '../../types/map';
import type { QueueItem } from '../../types/queue';
import { MINUTE_MS, type DistrictCalendar } from '../dates';
import { getFieldErrorMessage } from '../errorMessages';
import type { TextRules } from '../validation';

// The server enforces these rules. Forms check them too, because offline a rejection comes much later.
// Each validate function returns an error message or undefined.

type Limits = ServerConfig['limits'];

/** Both YYYY-MM-DD dates are included. */
type DateRange = { minDate: string; maxDate: string };

const HOUR_MS = 60 * 60 * 1000;
const DAY_MS = 24 * HOUR_MS;

const IMMEDIATE_TAXI_MAX_AGE_MS = 10 * MINUTE_MS;

// About 10 metres. Two taps or two GPS readings of one spot do not give equal coordinates.
const SAME_POINT_TOLERANCE_DEGREES = 0.0001;

const PLATE_PATTERN = /^[\p{L}\p{Nd}][\p{L}\p{M}\p{Nd}]*$/u;

export function normalizePlate(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\s\p{Pd}]/gu, '')
    .toUpperCase();
}

function validatePlate(text: string, { plateMaxLength: limit }: Limits): string | undefined {
  const plate = normalizePlate(text);
  const isValid = Array.from(plate).length <= limit && PLATE_PATTERN.test(plate);
  return isValid ? undefined : getFieldErrorMessage({ code: 'invalid_plate', limit });
}

export function getTextRules(
  limits: Limits,
): Record<'plate' | 'guestName' | 'problemText' | 'comment', TextRules> {
  return {
    plate: { isRequired: true, validate: text => validatePlate(text, limits) },
    guestName: {
      isRequired: true,
      minLength: limits.guestNameMinLength,
      maxLength: limits.guestNameMaxLength,
    },
    problemText: {
      isRequired: true,
      minLength: limits.problemTextMinLength,
      maxLength: limits.problemTextMaxLength,
    },
    comment: { maxLength: limits.requestCommentMaxLength },
  };
}

export function getDateRanges(
  limits: Limits,
  calendar: DistrictCalendar,
): Record<'cleaning' | 'guestPass', DateRange> {
  const today = calendar.getToday();
  const maxDate = calendar.addDays(today, limits.requestMaxDaysAhead);
  return {
    cleaning: { minDate: calendar.addDays(today, limits.cleaningMinDaysAhead), maxDate },
    guestPass: { minDate: today, maxDate },
  };
}

/** The calendar offers no earlier date, but an edited request can still hold one. */
export function validateMinDate(
  date: string,
  { minDate }: DateRange,
  code: 'date_in_past' | 'cleaning_too_soon',
): string | undefined {
  return date < minDate ? getFieldErrorMessage({ code }) : undefined;
}

function validateNotPast(timestamp: string): string | undefined {
  const isPast = Date.parse(timestamp) <= Date.now();
  return isPast ? getFieldErrorMessage({ code: 'time_in_past' }) : undefined;
}

function validateDaysAhead(timestamp: string, limit: number): string | undefined {
  const isTooFarAhead = Date.parse(timestamp) > Date.now() + limit * DAY_MS;
  return isTooFarAhead ? getFieldErrorMessage({ code: 'too_far_ahead', limit }) : undefined;
}

/** Returns the last date on which the time of day of `timestamp` is at most `dayCount` days ahead. */
export function getLastSelectableDate(
  timestamp: string,
  dayCount: number,
  calendar: DistrictCalendar,
): string {
  const latestTimestamp = new Date(Date.now() + dayCount * DAY_MS).toISOString();
  const isWithinLimit = calendar.formatTime(timestamp) <= calendar.formatTime(latestTimestamp);
  return calendar.addDays(latestTimestamp, isWithinLimit ? 0 : -1);
}

export function validateCarPassStart(validFrom: string, limits: Limits): string | undefined {
  return validateDaysAhead(validFrom, limits.carPassMaxDaysAhead);
}

export function validateCarPassEnd(
  { validFrom, validTo }: { validFrom: string; validTo: string },
  { carPassMaxHours }: Limits,
): string | undefined {
  const durationMs = Date.parse(validTo) - Date.parse(validFrom);
  if (durationMs <= 0) {
    return getFieldErrorMessage({ code: 'end_before_start' });
  }
  if (durationMs > carPassMaxHours * HOUR_MS) {
    return getFieldErrorMessage({ code: 'pass_too_long', limit: carPassMaxHours });
  }
  return validateNotPast(validTo);
}

export function validatePickupTime(pickupTime: string, limits: Limits): string | undefined {
  return validateNotPast(pickupTime) ?? validateDaysAhead(pickupTime, limits.requestMaxDaysAhead);
}

/** Returns the time after which a queued taxi order for "Now" fails. Other requests have none. */
export function getSendDeadline({ payload, createdAt }: QueueItem<'request'>): Date | null {
  const isImmediateOrder = payload.type === 'taxi' && !payload.fields.pickupTime;
  return isImmediateOrder ? new Date(Date.parse(createdAt) + IMMEDIATE_TAXI_MAX_AGE_MS) : null;
}

function isSamePoint(first: MapPoint, second: MapPoint): boolean {
  return Math.hypot(first.lat - second.lat, first.lon - second.lon) < SAME_POINT_TOLERANCE_DEGREES;
}

export function validateDropoff(dropoff: LocationValue, pickup: LocationValue): string | undefined {
  const isSameStop =
    dropoff.point && pickup.point
      ? isSamePoint(dropoff.point, pickup.point)
      : dropoff.text.trim().toLowerCase() === pickup.text.trim().toLowerCase();
  return isSameStop ? getFieldErrorMessage({ code: 'same_as_pickup' }) : undefined;
}
