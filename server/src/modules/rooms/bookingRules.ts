import { DateTime } from 'luxon';
import {
  addDays,
  addMilliseconds,
  getLocalDate,
  getLocalInstant,
  MINUTE_MS,
  type TimeRange,
} from '../../common/dates.js';
import { ValidationError } from '../../common/errors.js';
import type { FieldError } from '../../common/schemas.js';
import { ROOM_LIMITS } from './rooms.limits.js';
import type { OpeningHours, RoomSlot } from './rooms.schemas.js';

const { bookingMaxDaysAhead, bookingMaxMinutes, bookingStepMinutes } = ROOM_LIMITS;
const STEP_MS = bookingStepMinutes * MINUTE_MS;
const DAYS_PER_WEEK = 7;

export type OccupiedRange = TimeRange & { isOwn: boolean };

/** The first week's range. `weekCount` is 1 for a booking that does not repeat. */
export type WeeklyRange = TimeRange & { weekCount: number };

export function parseTimeRange({ start, end }: { start: string; end: string }): TimeRange {
  return { start: new Date(start), end: new Date(end) };
}

/** Adds `weekCount` weeks to a YYYY-MM-DD date. */
function addWeeks(date: string, weekCount: number): string {
  return addDays(date, weekCount * DAYS_PER_WEEK);
}

export function getOpeningRange(hours: OpeningHours, date: string, timeZone: string): TimeRange {
  return {
    start: getLocalInstant(date, hours.openFrom, timeZone),
    end: getLocalInstant(date, hours.openTo, timeZone),
  };
}

export function isWithinOpeningHours(
  range: TimeRange,
  hours: OpeningHours,
  timeZone: string,
): boolean {
  const opening = getOpeningRange(hours, getLocalDate(range.start, timeZone), timeZone);
  return range.start >= opening.start && range.end <= opening.end;
}

function getSlotStatus(startMs: number, occupiedRanges: OccupiedRange[]): RoomSlot['status'] {
  const range = occupiedRanges.find(
    ({ start, end }) => start.getTime() < startMs + STEP_MS && end.getTime() > startMs,
  );
  if (!range) {
    return 'free';
  }
  return range.isOwn ? 'own' : 'occupied';
}

/** Steps are elapsed time, so a daylight-saving change within `opening` adds or removes slots. */
export function listSlots(opening: TimeRange, occupiedRanges: OccupiedRange[]): RoomSlot[] {
  const slots: RoomSlot[] = [];
  for (let startMs = opening.start.getTime(); startMs < opening.end.getTime(); startMs += STEP_MS) {
    slots.push({
      start: new Date(startMs).toISOString(),
      end: new Date(startMs + STEP_MS).toISOString(),
      status: getSlotStatus(startMs, occupiedRanges),
    });
  }
  return slots;
}

export function listWeeklyDates(firstDate: string, weekCount: number): string[] {
  return Array.from({ length: weekCount }, (_, weekIndex) => addWeeks(firstDate, weekIndex));
}

/**
 * Every week has the local start time and the duration of `range`, also after a clock change.
 * A week that a clock change moves outside the opening hours is omitted.
 */
export function listWeeklyRanges(
  range: WeeklyRange,
  hours: OpeningHours,
  timeZone: string,
): TimeRange[] {
  const firstStart = DateTime.fromJSDate(range.start, { zone: timeZone });
  const durationMs = range.end.getTime() - range.start.getTime();
  return Array.from({ length: range.weekCount }, (_, weeks) =>
    firstStart.plus({ weeks }).toJSDate(),
  )
    .map(start => ({ start, end: addMilliseconds(start, durationMs) }))
    .filter(weekRange => isWithinOpeningHours(weekRange, hours, timeZone));
}

function findDateError(date: string, today: string): FieldError | undefined {
  const lastDate = addDays(today, bookingMaxDaysAhead);
  if (date <= lastDate) {
    return undefined;
  }
  return {
    code: 'booking_too_far_ahead',
    message: `Expected ${lastDate} or earlier, received ${date}`,
    limit: bookingMaxDaysAhead,
  };
}

function createStepError(instant: Date): FieldError {
  return {
    code: 'booking_off_step',
    message: `Expected a ${bookingStepMinutes}-minute step, received ${instant.toISOString()}`,
    limit: bookingStepMinutes,
  };
}

function findStartError(start: Date, now: Date, timeZone: string): FieldError | undefined {
  if (start < now) {
    return { code: 'booking_in_past', message: `Expected ${now.toISOString()} or later` };
  }
  const date = getLocalDate(start, timeZone);
  const dateError = findDateError(date, getLocalDate(now, timeZone));
  if (dateError) {
    return dateError;
  }
  // Steps count from local midnight, because a zone's offset need not be a multiple of the step.
  const elapsedMs = start.getTime() - getLocalInstant(date, '00:00', timeZone).getTime();
  return elapsedMs % STEP_MS === 0 ? undefined : createStepError(start);
}

function findEndError({ start, end }: TimeRange): FieldError | undefined {
  const durationMs = end.getTime() - start.getTime();
  if (durationMs < STEP_MS) {
    return {
      code: 'booking_too_short',
      message: `Expected at least ${bookingStepMinutes} minutes after ${start.toISOString()}`,
      limit: bookingStepMinutes,
    };
  }
  if (durationMs > bookingMaxMinutes * MINUTE_MS) {
    return {
      code: 'booking_too_long',
      message: `Expected at most ${bookingMaxMinutes} minutes after ${start.toISOString()}`,
      limit: bookingMaxMinutes,
    };
  }
  return durationMs % STEP_MS === 0 ? undefined : createStepError(end);
}

/** Checks the rules that apply to every room. */
export function assertValidRange(range: TimeRange, now: Date, timeZone: string): void {
  const startError = findStartError(range.start, now, timeZone);
  if (startError) {
    throw new ValidationError({ start: startError });
  }
  const endError = findEndError(range);
  if (endError) {
    throw new ValidationError({ end: endError });
  }
}

/** Checks every rule except overlap, which the database enforces. */
export function assertBookableRange(
  range: WeeklyRange,
  hours: OpeningHours,
  now: Date,
  timeZone: string,
): void {
  assertValidRange(range, now, timeZone);
  const lastDate = addWeeks(getLocalDate(range.start, timeZone), range.weekCount - 1);
  const lastDateError = findDateError(lastDate, getLocalDate(now, timeZone));
  if (lastDateError) {
    throw new ValidationError({ weekCount: lastDateError });
  }
  if (!isWithinOpeningHours(range, hours, timeZone)) {
    throw new ValidationError({
      start: {
        code: 'booking_outside_hours',
        message: `Expected a range from ${hours.openFrom} to ${hours.openTo} in ${timeZone}`,
      },
    });
  }
}
