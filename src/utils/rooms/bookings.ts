import type { ServerConfig } from '../../types/api';
import type { Booking, BookingPhase, Room, TimeRange } from '../../types/rooms';
import {
  DAY_MINUTES,
  DAYS_PER_WEEK,
  HOUR_MINUTES,
  MINUTE_MS,
  type DistrictCalendar,
} from '../dates';
import { joinNames } from '../text';
import { formatTimeRange } from '../timeRanges';

const WORKING_HOURS = { from: '09:00', to: '18:00' };

export function getBookingPhase({ status, start, end }: Booking, nowMs: number): BookingPhase {
  if (status === 'cancelled') {
    return 'cancelled';
  }
  if (nowMs < Date.parse(start)) {
    return 'upcoming';
  }
  return nowMs < Date.parse(end) ? 'inProgress' : 'ended';
}

/** "Fri 15 Jan, 11:00–12:30" */
export function formatBookingTime(range: TimeRange, calendar: DistrictCalendar): string {
  return `${calendar.formatDay(range.start)}, ${formatTimeRange(range, calendar)}`;
}

/** Returns today, or tomorrow once the room's last slot has started. */
export function getFirstBookableDate(
  room: Room,
  stepMinutes: number,
  calendar: DistrictCalendar,
): string {
  const today = calendar.getToday();
  const lastStartMs =
    Date.parse(calendar.toTimestamp(today, room.openTo)) - stepMinutes * MINUTE_MS;
  return Date.now() < lastStartMs ? today : calendar.addDays(today, 1);
}

/** Lists every step from "00:00" to "24:00". */
export function listTimesOfDay(stepMinutes: number): string[] {
  return Array.from({ length: DAY_MINUTES / stepMinutes + 1 }, (_, index) => {
    const totalMinutes = index * stepMinutes;
    return [Math.floor(totalMinutes / HOUR_MINUTES), totalMinutes % HOUR_MINUTES]
      .map(value => String(value).padStart(2, '0'))
      .join(':');
  });
}

/** Returns the next step in working hours, from which a search for a room starts. */
export function getDefaultSearchStart(
  stepMinutes: number,
  calendar: DistrictCalendar,
): { date: string; time: string } {
  const today = calendar.getToday();
  const currentTime = calendar.getNow().format('HH:mm');
  const time = listTimesOfDay(stepMinutes).find(
    candidate =>
      candidate > currentTime && candidate >= WORKING_HOURS.from && candidate < WORKING_HOURS.to,
  );
  return time
    ? { date: today, time }
    : { date: calendar.addDays(today, 1), time: WORKING_HOURS.from };
}

/** Returns the length of the longest series from `firstDate`. */
export function getMaxWeekCount(
  firstDate: string,
  limits: ServerConfig['limits'],
  calendar: DistrictCalendar,
): number {
  const remainingDayCount = limits.bookingMaxDaysAhead - calendar.countDaysUntil(firstDate);
  return Math.min(Math.floor(remainingDayCount / DAYS_PER_WEEK) + 1, limits.bookingMaxWeekCount);
}

function groupConsecutiveWeeks(dates: string[], calendar: DistrictCalendar): string[][] {
  const groups: string[][] = [];
  for (const date of dates) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.at(-1) === calendar.addDays(date, -DAYS_PER_WEEK)) {
      lastGroup.push(date);
    } else {
      groups.push([date]);
    }
  }
  return groups;
}

/** "19 Jan and 2 Feb–13 Apr". Three or more consecutive weeks become a range. */
export function formatDateList(dates: string[], calendar: DistrictCalendar): string {
  return joinNames(
    groupConsecutiveWeeks(dates, calendar).flatMap(group => {
      const labels = group.map(date => calendar.formatShortDate(date));
      return labels.length > 2 ? `${labels[0]}–${labels.at(-1)}` : labels;
    }),
  );
}
