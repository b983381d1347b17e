import type { Creation, Page, QueryParams } from '../../types/api';
import type {
  Booking,
  BookingSeries,
  CancellationScope,
  NewBooking,
  SeriesPreview,
  WeeklyRange,
} from '../../types/rooms';
import { apiClient, postCreation } from '../apiClient';
import { getRoomPath } from './roomService';

export async function listOwnBookings(params: QueryParams<'listBookings'>): Promise<Page<Booking>> {
  const { data } = await apiClient.get<Page<Booking>>('/bookings', { params });
  return data;
}

export async function listRoomBookings(
  roomId: string,
  params: QueryParams<'listRoomBookings'>,
): Promise<Page<Booking>> {
  const { data } = await apiClient.get<Page<Booking>>(`${getRoomPath(roomId)}/bookings`, {
    params,
  });
  return data;
}

export async function getBooking(bookingId: string): Promise<Booking> {
  // bookingId can come from a deep link.
  const { data } = await apiClient.get<Booking>(`/bookings/${encodeURIComponent(bookingId)}`);
  return data;
}

export function createBooking(booking: NewBooking): Promise<Creation<Booking>> {
  return postCreation('/bookings', booking);
}

export async function previewSeries(roomId: string, params: WeeklyRange): Promise<SeriesPreview> {
  const { data } = await apiClient.get<SeriesPreview>(`${getRoomPath(roomId)}/series-preview`, {
    params,
  });
  return data;
}

export async function getBookingSeries(bookingId: string): Promise<BookingSeries> {
  const { data } = await apiClient.get<BookingSeries>(`/bookings/${bookingId}/series`);
  return data;
}

export async function cancelBooking(bookingId: string, scope: CancellationScope): Promise<Booking> {
  const { data } = await apiClient.post<Booking>(`/bookings/${bookingId}/cancel`, undefined, {
    params: { scope },
  });
  return data;
}
