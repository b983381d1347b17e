import { t } from 'i18next';
import type { CalendarEvent, EventPeriod, EventStatus } from '../../types/events';
import { DAY_MINUTES, type DistrictCalendar } from '../dates';
import { getFieldErrorMessage } from '../errorMessages';
import { formatDuration, formatTimeRange, getDurationMinutes } from '../timeRanges';

/** `end` is exclusive, so an event that ends at midnight is not on the following date. */
function getLastDate({ end }: EventPeriod, calendar: DistrictCalendar): string {
  return calendar.getDate(new Date(Date.parse(end) - 1).toISOString());
}

export function isMultiDay(event: EventPeriod, calendar: DistrictCalendar): boolean {
  return calendar.getDate(event.start) !== getLastDate(event, calendar);
}

export function isAllDay({ start, end }: EventPeriod, calendar: DistrictCalendar): boolean {
  return calendar.formatTime(start) === '00:00' && calendar.formatTime(end) === '00:00';
}

export function getEventStatus({ start, end }: EventPeriod): EventStatus {
  if (Date.now() < Date.parse(start)) {
    return 'upcoming';
  }
  return Date.now() < Date.parse(end) ? 'inProgress' : 'ended';
}

/** Maps each date of `month` that has events to those events. The keys are in ascending order. */
export function groupEventsByDate(
  events: CalendarEvent[],
  month: string,
  calendar: DistrictCalendar,
): Map<string, CalendarEvent[]> {
  const { from, to } = calendar.getMonthRange(month);
  const eventsByDate = new Map<string, CalendarEvent[]>();
  for (let date = from; date <= to; date = calendar.addDays(date, 1)) {
    // All of these timestamps are in UTC and have one format, so they compare as text.
    const dayStart = calendar.toTimestamp(date, '00:00');
    const dayEnd = calendar.toTimestamp(date, '24:00');
    const dayEvents = events.filter(({ start, end }) => start < dayEnd && end > dayStart);
    if (dayEvents.length > 0) {
      eventsByDate.set(date, dayEvents);
    }
  }
  return eventsByDate;
}

/** "Fri 15 Jan, 18:00", or "Fri 15 Jan" for an event of whole days. */
export function formatEventStart(event: EventPeriod, calendar: DistrictCalendar): string {
  return isAllDay(event, calendar)
    ? calendar.formatDay(event.start)
    : calendar.formatDayAndTime(event.start);
}

/** As `formatEventStart`. An event of whole days ends on its last date, not on the following one. */
export function formatEventEnd(event: EventPeriod, calendar: DistrictCalendar): string {
  return isAllDay(event, calendar)
    ? calendar.formatDay(getLastDate(event, calendar))
    : calendar.formatDayAndTime(event.end);
}

/** "Fri, all day", or "15 Jan – 17 Jan, all day" */
function formatWholeDays(event: EventPeriod, calendar: DistrictCalendar): string {
  const lastDay = calendar.formatShortDate(getLastDate(event, calendar));
  const days = isMultiDay(event, calendar)
    ? `${calendar.formatShortDate(event.start)} – ${lastDay}`
    : calendar.formatWeekday(event.start);
  return t('events.allDayOn', { days });
}

/** "Fri, 18:00–20:00", or "15 Jan, 10:00 – 17 Jan, 18:00" */
export function formatEventPeriod(event: EventPeriod, calendar: DistrictCalendar): string {
  if (isAllDay(event, calendar)) {
    return formatWholeDays(event, calendar);
  }
  return isMultiDay(event, calendar)
    ? `${calendar.formatDateTime(event.start)} – ${calendar.formatDateTime(event.end)}`
    : `${calendar.formatWeekday(event.start)}, ${formatTimeRange(event, calendar)}`;
}

/** "1 h 30 min". From 24 hours on, it counts the dates that the event is on: "3 days". */
export function formatEventDuration(event: EventPeriod, calendar: DistrictCalendar): string {
  const totalMinutes = getDurationMinutes(event);
  if (totalMinutes >= DAY_MINUTES || isAllDay(event, calendar)) {
    const lastDayOffset = calendar.countDaysUntil(getLastDate(event, calendar));
    return t('events.duration.days', {
      count: lastDayOffset - calendar.countDaysUntil(event.start) + 1,
    });
  }
  return formatDuration(totalMinutes);
}

/** "Happening now", "Tomorrow", "In 5 days" */
export function formatRelativeStart(event: EventPeriod, calendar: DistrictCalendar): string {
  const status = getEventStatus(event);
  if (status !== 'upcoming') {
    return t(`events.statuses.${status}`);
  }
  const dayCount = calendar.countDaysUntil(event.start);
  if (dayCount > 1) {
    return t('events.inDays', { dayCount });
  }
  return t(dayCount === 0 ? 'events.today' : 'events.tomorrow');
}

export function getUpcomingGroupTitle(event: EventPeriod, calendar: DistrictCalendar): string {
  return calendar.countDaysUntil(event.start) > 1
    ? calendar.formatMonth(event.start)
    : formatRelativeStart(event, calendar);
}

export function validateEventEnd(period: EventPeriod, maxDays: number): string | undefined {
  const durationMinutes = getDurationMinutes(period);
  if (durationMinutes <= 0) {
    return getFieldErrorMessage({ code: 'event_end_not_after_start' });
  }
  if (durationMinutes > maxDays * DAY_MINUTES) {
    return getFieldErrorMessage({ code: 'event_too_long', limit: maxDays });
  }
  return undefined;
}

/** Returns an evening hour on a future `date`, and otherwise the next full hour. */
export function getDefaultPeriod(
  date: string | undefined,
  calendar: DistrictCalendar,
): EventPeriod {
  // `date` can come from a deep link. An invalid one has a day count of NaN.
  if (date && calendar.countDaysUntil(date) > 0) {
    const localDate = calendar.getDate(date);
    return {
      start: calendar.toTimestamp(localDate, '18:00'),
      end: calendar.toTimestamp(localDate, '19:00'),
    };
  }
  return { start: calendar.getFullHour(1), end: calendar.getFullHour(2) };
}
