import type { LeadTime } from '../../types/events';
import { MINUTE_MS, type DistrictCalendar } from '../dates';

const LEAD_TIMES: LeadTime[] = ['atStart', 'quarterHour', 'hour', 'day'];
const LEAD_MINUTES: Record<LeadTime, number> = {
  atStart: 0,
  quarterHour: 15,
  hour: 60,
  day: 24 * 60,
};

export function getTriggerTimeMs(start: string, leadTime: LeadTime): number {
  return Date.parse(start) - LEAD_MINUTES[leadTime] * MINUTE_MS;
}

/** Lists the lead times whose trigger time is in the future, shortest first. */
export function listAvailableLeadTimes(start: string): LeadTime[] {
  return LEAD_TIMES.filter(leadTime => getTriggerTimeMs(start, leadTime) > Date.now());
}

export function formatTriggerTime(
  start: string,
  leadTime: LeadTime,
  calendar: DistrictCalendar,
): string {
  return calendar.formatDayAndTime(new Date(getTriggerTimeMs(start, leadTime)).toISOString());
}
