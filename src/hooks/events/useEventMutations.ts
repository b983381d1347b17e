import type { QueryKey, UseMutationResult } from '@tanstack/react-query';
import { t } from 'i18next';
import {
  createEvent,
  deleteEvent,
  getEvent,
  updateEvent,
} from '../../services/events/eventService';
import type { CalendarEvent, EventFields, EventSection } from '../../types/events';
import { joinDetails } from '../../utils/text';
import { useCalendar } from '../common/useCalendar';
import { useCreateMutation } from '../common/useCreateMutation';
import { useRecordEditor, type RecordEditor } from '../common/useRecordEditor';
import { useDeleteMutation, type DeleteMutation } from '../common/useWriteMutations';
import { EVENTS_TOPIC, getEventQueryKey } from './useEvents';

function getResultKey({ id }: CalendarEvent): QueryKey {
  return getEventQueryKey(id);
}

export function useCreateEvent(
  section: EventSection,
): UseMutationResult<CalendarEvent, Error, EventFields> {
  const calendar = useCalendar();
  return useCreateMutation([EVENTS_TOPIC], draft => createEvent({ ...draft, section }), {
    getResultKey,
    describeSaved: ({ id, title, start, place }) => ({
      summary: joinDetails(title, calendar.formatDayAndTime(start), place),
      path: `events/${id}`,
    }),
  });
}

export function useEventEditor(eventId: string): RecordEditor<CalendarEvent, EventFields> {
  const calendar = useCalendar();
  return useRecordEditor<CalendarEvent, EventFields>({
    id: eventId,
    topics: [EVENTS_TOPIC],
    fetchRecord: getEvent,
    updateRecord: updateEvent,
    getResultKey,
    getFields: event => event,
    describeFields: ({ title, place, start, end, description }) => [
      { label: t('events.fields.title'), value: title },
      { label: t('events.fields.place'), value: place },
      { label: t('events.fields.start'), value: calendar.formatDayAndTime(start) },
      { label: t('events.fields.end'), value: calendar.formatDayAndTime(end) },
      { label: t('events.about'), value: description ?? '' },
    ],
  });
}

export function useDeleteEvent(eventId: string): DeleteMutation {
  return useDeleteMutation([EVENTS_TOPIC], () => deleteEvent(eventId));
}
