import type { QueryKey } from '@tanstack/react-query';
import { getEvent, listAllEvents, listEvents } from '../../services/events/eventService';
import type { CalendarEvent, EventSection } from '../../types/events';
import { createEventFilter } from '../../utils/events/listFilters';
import { useCalendar } from '../common/useCalendar';
import { useListedRecord, type ListedRecordQuery } from '../common/useListedRecord';
import { usePagedQuery, type PagedQuery } from '../common/usePagedQuery';
import { useRefresh } from '../common/useRefresh';
import { useServerConfig } from '../common/useServerConfig';

export const EVENTS_TOPIC = 'events';
const EVENTS_QUERY_KEY = [EVENTS_TOPIC];
const LIST_QUERY_KEY = [EVENTS_TOPIC, 'list'];

export function getEventQueryKey(eventId: string): QueryKey {
  return [EVENTS_TOPIC, 'detail', eventId];
}

/** Caches the whole month as one page, so that selecting a day or a section needs no request. */
export function useMonthEvents(month: string): PagedQuery<CalendarEvent> {
  const range = useCalendar().getMonthRange(month);
  const limit = useServerConfig().limits.pageMaxSize;
  return usePagedQuery({
    queryKey: [...LIST_QUERY_KEY, 'month', { month }],
    fetchPage: async () => ({
      items: await listAllEvents({ ...range, limit }),
      nextCursor: null,
    }),
    offlineList: { ...createEventFilter(range), sourceKeys: [EVENTS_QUERY_KEY] },
  });
}

export function useUpcomingEvents(section: EventSection | undefined): PagedQuery<CalendarEvent> {
  return usePagedQuery({
    queryKey: [...LIST_QUERY_KEY, 'upcoming', { section }],
    fetchPage: cursor => listEvents({ section, cursor }),
    offlineList: { ...createEventFilter({ section }), sourceKeys: [EVENTS_QUERY_KEY] },
  });
}

export function useEvent(eventId: string): ListedRecordQuery<CalendarEvent> {
  return useListedRecord({
    id: eventId,
    queryKey: getEventQueryKey(eventId),
    fetchRecord: getEvent,
  });
}

/** Returns a function that refetches the events on screen and synchronizes the reminders. */
export function useRefreshEvents(): () => Promise<unknown> {
  return useRefresh([EVENTS_TOPIC]);
}
