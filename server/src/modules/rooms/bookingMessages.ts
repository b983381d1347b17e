import { formatDate, formatLocalTime, getLocalDate } from '../../common/dates.js';
import type { NotificationDraft } from '../notifications/notifications.schemas.js';
import { parseTimeRange } from './bookingRules.js';
import type { Booking, CancellationReason } from './bookings.schemas.js';

/** The other reasons need no message: a revocation has its own notification. */
const EXPLANATIONS: Partial<Record<CancellationReason, string>> = {
  staff: 'The office team cancelled your booking.',
  hours_changed: 'Your booking was cancelled because the room’s opening hours changed.',
  room_removed: 'Your booking was cancelled because the room is no longer available.',
};

/** "Kepler · 12 January 2027, 11:00–12:30" */
function describeBooking(booking: Booking, timeZone: string): string {
  const { start, end } = parseTimeRange(booking);
  const date = formatDate(getLocalDate(start, timeZone));
  const times = `${formatLocalTime(start, timeZone)}–${formatLocalTime(end, timeZone)}`;
  return `${booking.roomName} · ${date}, ${times}`;
}

export function composeCancellationNotifications(
  bookings: Booking[],
  reason: CancellationReason,
  timeZone: string,
): NotificationDraft[] {
  const explanation = EXPLANATIONS[reason];
  if (!explanation) {
    return [];
  }
  return bookings.map(booking => {
    const subject = describeBooking(booking, timeZone);
    return {
      userId: booking.userId,
      kind: 'booking_cancelled',
      category: 'bookings',
      topic: 'rooms',
      section: 'office',
      refId: booking.id,
      subject,
      email: {
        subject: `Booking cancelled: ${subject}`,
        text: `${explanation}\n\n${subject}\n\nOpen the Quadra app to book another time or room.`,
      },
    };
  });
}
