import {
  skipToken,
  useQuery,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  cancelBooking,
  createBooking,
  getBooking,
  getBookingSeries,
  listOwnBookings,
  listRoomBookings,
  previewSeries,
} from '../../services/rooms/bookingService';
import type {
  Booking,
  BookingFilter,
  BookingSeries,
  CancellationScope,
  SeriesPreview,
  TimeRange,
  WeeklyRange,
} from '../../types/rooms';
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

export function useBookingSeries(bookingId: string): UseQueryResult<BookingSeries> {
  return useQuery({
    queryKey: [ROOMS_TOPIC, 'series', bookingId],
    queryFn: () => getBookingSeries(bookingId),
  });
}

/** Sends no request without a range, or for a single week. */
export function useSeriesPreview(
  roomId: string,
  range: TimeRange | null,
  weekCount: number,
): UseQueryResult<SeriesPreview> {
  return useQuery({
    queryKey: [ROOMS_TOPIC, 'series-preview', roomId, { ...range, weekCount }],
    queryFn:
      range && weekCount > 1 ? () => previewSeries(roomId, { ...range, weekCount }) : skipToken,
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

function getResultKey({ id }: Booking): QueryKey {
  return getBookingQueryKey(id);
}

export function useCreateBooking(roomId: string): UseMutationResult<Booking, Error, WeeklyRange> {
  const { t } = useTranslation();
  const calendar = useCalendar();
  return useCreateMutation([ROOMS_TOPIC], body => createBooking({ ...body, roomId }), {
    getResultKey,
    describeSaved: booking => ({
      summary: joinDetails(
        booking.roomName,
        formatBookingTime(booking, calendar),
        booking.seriesId ? t('bookings.series.weekly') : null,
      ),
      path: `bookings/${booking.id}`,
    }),
  });
}

export function useCancelBooking(
  bookingId: string,
): UseMutationResult<Booking, Error, CancellationScope> {
  return useSaveMutation(
    [ROOMS_TOPIC],
    (scope: CancellationScope) => cancelBooking(bookingId, scope),
    { getResultKey },
  );
}
