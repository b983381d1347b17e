import type { UseMutationResult } from '@tanstack/react-query';
import { createEvent, deleteEvent, updateEvent } from '../../services/api/eventService';
import type { CalendarEvent, EventFields, EventSection } from '../../types/events';
import { useClientId } from '../common/useClientId';
import {
  useDeleteMutation,
  useSaveMutation,
  type DeleteMutation,
} from '../common/useWriteMutations';
import { EVENTS_TOPIC, getEventQueryKey } from './useEvents';

type EventMutation = UseMutationResult<CalendarEvent, Error, EventFields>;

function useSaveEvent(mutationFn: (fields: EventFields) => Promise<CalendarEvent>): EventMutation {
  return useSaveMutation([EVENTS_TOPIC], mutationFn, {
    getResultKey: ({ id }) => getEventQueryKey(id),
  });
}

export function useCreateEvent(section: EventSection): EventMutation {
  const clientId = useClientId();
  return useSaveEvent(fields => createEvent({ ...fields, section, clientId }));
}

export function useUpdateEvent(eventId: string): EventMutation {
  return useSaveEvent(fields => updateEvent(eventId, fields));
}

export function useDeleteEvent(eventId: string): DeleteMutation {
  return useDeleteMutation([EVENTS_TOPIC], () => deleteEvent(eventId));
}
