import { t } from 'i18next';
import type { Booking, BookingPhase, Room, TimeRange } from '../../types/rooms';
import { MINUTE_MS, type DistrictCalendar } from '../dates';

const HOUR_MINUTES = 60;
const DAY_MINUTES = 24 * HOUR_MINUTES;

export function getDurationMinutes({ start, end }: TimeRange): number {
  return (Date.parse(end) - Date.parse(start)) / MINUTE_MS;
}

/** "30 min", "4 h" or "1 h 30 min" */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / HOUR_MINUTES);
  const minutes = totalMinutes % HOUR_MINUTES;
  if (hours === 0) {
    return t('bookings.duration.minutes', { minutes });
  }
  return minutes === 0
    ? t('bookings.duration.hours', { hours })
    : t('bookings.duration.hoursAndMinutes', { hours, minutes });
}

/** "11:00–12:30" */
export function formatTimeRange({ start, end }: TimeRange, calendar: DistrictCalendar): string {
  return `${calendar.formatTime(start)}–${calendar.formatTime(end)}`;
}

export function getBookingPhase({ status, start, end }: Booking, nowMs: number): BookingPhase {
  if (status === 'cancelled') {
    return 'cancelled';
  }
  if (nowMs < Date.parse(start)) {
    return 'upcoming';
  }
  return nowMs < Date.parse(end) ? 'inProgress' : 'ended';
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
