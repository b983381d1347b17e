import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { createEvent, deleteEvent, updateEvent } from '../../services/api/eventService';
import type { CalendarEvent, EventFields, EventSection } from '../../types/events';
import { createClientId } from '../../utils/clientId';
import { getEventQueryKey, useRefreshEvents } from './useEvents';

type SaveMutation = UseMutationResult<CalendarEvent, Error, EventFields>;

function useSaveEvent(mutationFn: (fields: EventFields) => Promise<CalendarEvent>): SaveMutation {
  const queryClient = useQueryClient();
  const refreshEvents = useRefreshEvents();
  return useMutation({
    mutationFn,
    onSuccess: event => {
      queryClient.setQueryData(getEventQueryKey(event.id), event);
      void refreshEvents();
    },
  });
}

/** Every attempt has the same client id, so a retry after a lost response creates no second event. */
export function useCreateEvent(section: EventSection): SaveMutation {
  const [clientId] = useState(createClientId);
  return useSaveEvent(fields => createEvent({ ...fields, section, clientId }));
}

export function useUpdateEvent(eventId: string): SaveMutation {
  return useSaveEvent(fields => updateEvent(eventId, fields));
}

export function useDeleteEvent(eventId: string): UseMutationResult<void, Error, void> {
  const refreshEvents = useRefreshEvents();
  return useMutation({
    mutationFn: () => deleteEvent(eventId),
    onSettled: () => void refreshEvents(),
  });
}
