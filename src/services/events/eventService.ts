import type { Creation, Page, Versioned } from '../../types/api';
import type {
  CalendarEvent,
  EventBatch,
  EventFields,
  EventFilter,
  NewEvent,
} from '../../types/events';
import { apiClient, postCreation } from '../apiClient';
import { listAllItems } from '../pagination';

export async function listEvents(params: EventFilter): Promise<Page<CalendarEvent>> {
  const { data } = await apiClient.get<Page<CalendarEvent>>('/events', { params });
  return data;
}

export function listAllEvents(filter: EventFilter): Promise<CalendarEvent[]> {
  return listAllItems(cursor => listEvents({ ...filter, cursor }));
}

/** Omits the events that were removed or that the caller can no longer read. */
export async function findEvents(eventIds: string[]): Promise<CalendarEvent[]> {
  const params = { ids: eventIds.join(',') };
  const { data } = await apiClient.get<EventBatch>('/events/batch', { params });
  return data.items;
}

export async function getEvent(eventId: string): Promise<CalendarEvent> {
  // eventId can come from a deep link.
  const { data } = await apiClient.get<CalendarEvent>(`/events/${encodeURIComponent(eventId)}`);
  return data;
}

export function createEvent(event: NewEvent): Promise<Creation<CalendarEvent>> {
  return postCreation('/events', event);
}

export async function updateEvent(
  eventId: string,
  fields: Versioned<EventFields>,
): Promise<CalendarEvent> {
  const { data } = await apiClient.put<CalendarEvent>(`/events/${eventId}`, fields);
  return data;
}

export async function deleteEvent(eventId: string): Promise<void> {
  await apiClient.delete(`/events/${eventId}`);
}
