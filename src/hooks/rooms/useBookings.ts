import {
  useMutation,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import {
  cancelBooking,
  createBooking,
  getBooking,
  listOwnBookings,
  listRoomBookings,
} from '../../services/api/bookingService';
import type { Booking, BookingFilter, TimeRange } from '../../types/rooms';
import { createClientId } from '../../utils/clientId';
import { useListedRecord, type ListedRecordQuery } from '../common/useListedRecord';
import { usePagedQuery, type PagedQuery } from '../common/usePagedQuery';
import { ROOMS_QUERY_KEY, useRefreshRooms } from './useRooms';

const LIST_QUERY_KEY = [ROOMS_QUERY_KEY, 'bookings'];

function getBookingQueryKey(bookingId: string): QueryKey {
  return [ROOMS_QUERY_KEY, 'booking', bookingId];
}

export function useOwnBookings(filter: BookingFilter): PagedQuery<Booking> {
  return usePagedQuery({
    queryKey: [...LIST_QUERY_KEY, { filter }],
    fetchPage: cursor => listOwnBookings({ filter, cursor }),
  });
}

export function useRoomBookings(roomId: string, date: string): PagedQuery<Booking> {
  return usePagedQuery({
    queryKey: [...LIST_QUERY_KEY, { roomId, date }],
    fetchPage: cursor => listRoomBookings(roomId, { date, cursor }),
    isPersisted: false,
  });
}

export function useBooking(bookingId: string): ListedRecordQuery<Booking> {
  return useListedRecord({
    id: bookingId,
    queryKey: getBookingQueryKey(bookingId),
    fetchRecord: getBooking,
    listQueryKey: LIST_QUERY_KEY,
  });
}

/** Refetches after a failure too, because a refusal means that the screen is out of date. */
function useBookingMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<Booking>,
): UseMutationResult<Booking, Error, Variables> {
  const queryClient = useQueryClient();
  const refreshRooms = useRefreshRooms();
  return useMutation({
    mutationFn,
    onSuccess: booking => queryClient.setQueryData(getBookingQueryKey(booking.id), booking),
    onSettled: () => void refreshRooms(),
  });
}

/** Attempts at one range share a client id, so a retry after a lost response is not a conflict. */
export function useCreateBooking(roomId: string): UseMutationResult<Booking, Error, TimeRange> {
  const [clientIdPrefix] = useState(createClientId);
  return useBookingMutation(({ start, end }: TimeRange) =>
    createBooking({ roomId, start, end, clientId: `${clientIdPrefix}/${start}/${end}` }),
  );
}

export function useCancelBooking(): UseMutationResult<Booking, Error, string> {
  return useBookingMutation(cancelBooking);
}
