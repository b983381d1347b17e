import type { ListFilter } from '../../types/cache';
import type { Booking, BookingFilter } from '../../types/rooms';
import { compareDates } from '../listFilters/conditions';

function getBookingGroup({ status, end }: Booking): BookingFilter {
  if (status === 'cancelled') {
    return 'cancelled';
  }
  return Date.parse(end) > Date.now() ? 'upcoming' : 'past';
}

export function createOwnBookingFilter(
  filter: BookingFilter,
  userId: string | undefined,
): ListFilter<Booking> {
  const direction = filter === 'upcoming' ? 1 : -1;
  return {
    isListed: booking => booking.userId === userId && getBookingGroup(booking) === filter,
    compareItems: (left, right) => direction * compareDates(left.start, right.start),
  };
}
