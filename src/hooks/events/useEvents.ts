import { useNavigation } from '@react-navigation/native';
import {
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getEvent, listAllEvents, listEvents } from '../../services/eventService';
import type { CalendarEvent, EventSection } from '../../types/events';
import { useCalendar } from '../common/useCalendar';
import { usePagedQuery, type PagedQuery } from '../common/usePagedQuery';
import { useServerConfig } from '../common/useServerConfig';

export const EVENTS_QUERY_KEY = 'events';

export function getEventQueryKey(eventId: string): QueryKey {
  return [EVENTS_QUERY_KEY, 'detail', eventId];
}

/** Loads the whole month, so that selecting a day needs no request and works offline. */
export function useMonthEvents(
  month: string,
  section: EventSection | undefined,
): UseQueryResult<CalendarEvent[]> {
  const calendar = useCalendar();
  const { limits } = useServerConfig();
  return useQuery({
    queryKey: [EVENTS_QUERY_KEY, 'month', { month, section }],
    queryFn: () =>
      listAllEvents({ ...calendar.getMonthRange(month), section, limit: limits.pageMaxSize }),
  });
}

export function useUpcomingEvents(section: EventSection | undefined): PagedQuery<CalendarEvent> {
  return usePagedQuery({
    queryKey: [EVENTS_QUERY_KEY, 'upcoming', { section }],
    fetchPage: cursor => listEvents({ section, cursor }),
  });
}

export function useEvent(eventId: string): UseQueryResult<CalendarEvent> {
  return useQuery({ queryKey: getEventQueryKey(eventId), queryFn: () => getEvent(eventId) });
}

/** Returns a function that opens a list's event. The list's copy makes the detail readable offline. */
export function useOpenEvent(listUpdatedAt: number): (event: CalendarEvent) => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return event => {
    const queryKey = getEventQueryKey(event.id);
    if (listUpdatedAt > (queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0)) {
      queryClient.setQueryData(queryKey, event, { updatedAt: listUpdatedAt });
    }
    navigation.navigate('EventDetail', { eventId: event.id });
  };
}

/** Returns a function that refetches the events on screen and synchronizes the reminders. */
export function useRefreshEvents(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [EVENTS_QUERY_KEY] });
}
