import type { Booking, BookingPhase, Room, TimeRange } from '../../types/rooms';
import { DAY_MINUTES, HOUR_MINUTES, MINUTE_MS, type DistrictCalendar } from '../dates';
import { formatTimeRange } from '../timeRanges';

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
