import type { QueryKey, UseMutationResult } from '@tanstack/react-query';
import {
  cancelBooking,
  createBooking,
  getBooking,
  listOwnBookings,
  listRoomBookings,
} from '../../services/rooms/bookingService';
import type { Booking, BookingFilter, TimeRange } from '../../types/rooms';
import { formatBookingTime } from '../../utils/rooms/bookings';
import { createOwnBookingFilter } from '../../utils/rooms/listFilters';
import { joinDetails } from '../../utils/text';
import { useSessionUser } from '../auth/useSessionUser';
import { useCalendar } from '../common/useCalendar';
import { useCreateMutation } from '../common/useCreateMutation';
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

function getResultKey({ id }: Booking): QueryKey {
  return getBookingQueryKey(id);
}

export function useCreateBooking(roomId: string): UseMutationResult<Booking, Error, TimeRange> {
  const calendar = useCalendar();
  return useCreateMutation([ROOMS_TOPIC], body => createBooking({ ...body, roomId }), {
    getResultKey,
    describeSaved: booking => ({
      summary: joinDetails(booking.roomName, formatBookingTime(booking, calendar)),
      path: `bookings/${booking.id}`,
    }),
  });
}

export function useCancelBooking(): UseMutationResult<Booking, Error, string> {
  return useSaveMutation([ROOMS_TOPIC], cancelBooking, { getResultKey });
}
