import type { QueryKey, UseMutationResult } from '@tanstack/react-query';
import {
  cancelBooking,
  createBooking,
  getBooking,
  listOwnBookings,
  listRoomBookings,
} from '../../services/api/bookingService';
import type { Booking, BookingFilter, TimeRange } from '../../types/rooms';
import { createOwnBookingFilter } from '../../utils/listFilters/bookings';
import { useSessionUser } from '../auth/useSessionUser';
import { useClientId } from '../common/useClientId';
import { useListedRecord, type ListedRecordQuery } from '../common/useListedRecord';
import { usePagedQuery, type PagedQuery } from '../common/usePagedQuery';
import { useSaveMutation } from '../common/useWriteMutations';
import { ROOMS_TOPIC } from './useRooms';

const LIST_QUERY_KEY = [ROOMS_TOPIC, 'bookings'];

function getBookingQueryKey(bookingId: string): QueryKey {
  return [ROOMS_TOPIC, 'booking', bookingId];
}

export function useOwnBookings(filter: BookingFilter): PagedQuery<Booking> {
  const user = useSessionUser();
  return usePagedQuery({
    queryKey: [...LIST_QUERY_KEY, { filter }],
    fetchPage: cursor => listOwnBookings({ filter, cursor }),
    offlineList: createOwnBookingFilter(filter, user?.id),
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
  });
}

function useSaveBooking<Variables>(
  mutationFn: (variables: Variables) => Promise<Booking>,
): UseMutationResult<Booking, Error, Variables> {
  return useSaveMutation([ROOMS_TOPIC], mutationFn, {
    getResultKey: ({ id }) => getBookingQueryKey(id),
  });
}

/** Attempts at one range share a client id, so a retry after a lost response is not a conflict. */
export function useCreateBooking(roomId: string): UseMutationResult<Booking, Error, TimeRange> {
  const clientIdPrefix = useClientId();
  return useSaveBooking(({ start, end }: TimeRange) =>
    createBooking({ roomId, start, end, clientId: `${clientIdPrefix}/${start}/${end}` }),
  );
}

export function useCancelBooking(): UseMutationResult<Booking, Error, string> {
  return useSaveBooking(cancelBooking);
}
