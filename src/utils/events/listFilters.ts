import type { ListFilter } from '../../types/cache';
import type { CalendarEvent, EventFilter } from '../../types/events';
import { compareDates, matchesValue } from '../listFilters/conditions';

/** Without `from`, it lists the events that have not ended. */
export function createEventFilter({ section, from, to }: EventFilter): ListFilter<CalendarEvent> {
  return {
    isListed: event =>
      matchesValue(event.section, section) &&
      Date.parse(event.end) > (from ? Date.parse(from) : Date.now()) &&
      (to === undefined || Date.parse(event.start) < Date.parse(to)),
    compareItems: (left, right) => compareDates(left.start, right.start),
  };
}
