import { createCalendarFile, type CalendarFile } from '../../common/calendarFiles.js';
import { groupBy } from '../../common/collections.js';
import { formatDate, formatLocalTime, getLocalDate } from '../../common/dates.js';
import type { NotificationDraft } from '../notifications/notifications.schemas.js';
import { parseTimeRange } from './bookingRules.js';
import type { Booking, CancellationReason } from './bookings.schemas.js';

/** `bookings` are ordered by start. A requested date without one was occupied. */
export type Reservation = { bookings: [Booking, ...Booking[]]; requestedDates: string[] };

/** The other reasons need no message: a revocation has its own notification. */
const EXPLANATIONS: Partial<Record<CancellationReason, string>> = {
  staff: 'The office team cancelled your booking.',
  hours_changed: 'Your booking was cancelled because the room’s opening hours changed.',
  room_removed: 'Your booking was cancelled because the room is no longer available.',
};

/** "Kepler · 12 January 2027, 11:00–12:30, and 3 later weeks" */
function describeBookings(
  [firstBooking, ...laterBookings]: Reservation['bookings'],
  timeZone: string,
): string {
  const { start, end } = parseTimeRange(firstBooking);
  const date = formatDate(getLocalDate(start, timeZone));
  const times = `${formatLocalTime(start, timeZone)}–${formatLocalTime(end, timeZone)}`;
  const description = `${firstBooking.roomName} · ${date}, ${times}`;
  const laterCount = laterBookings.length;
  return laterCount === 0
    ? description
    : `${description}, and ${laterCount} later ${laterCount === 1 ? 'week' : 'weeks'}`;
}

export function createBookingCalendar(bookings: Booking[], now: Date): CalendarFile {
  const entries = bookings.map(booking => ({
    ...parseTimeRange(booking),
    id: booking.id,
    revision: booking.status === 'cancelled' ? 1 : 0,
    title: `Meeting in ${booking.roomName}`,
    location: booking.roomName,
    isCancelled: booking.status === 'cancelled',
  }));
  return createCalendarFile('booking', entries, now);
}

export function composeConfirmationEmail(
  { bookings, requestedDates }: Reservation,
  now: Date,
  timeZone: string,
): NotificationDraft['email'] {
  const description = describeBookings(bookings, timeZone);
  const bookedDates = bookings.map(({ start }) => getLocalDate(new Date(start), timeZone));
  const skippedDates = requestedDates.filter(date => !bookedDates.includes(date));
  const paragraphs = [
    'Your room is booked.',
    description,
    skippedDates.length > 0 &&
      `Not booked, because the room was not free:\n${skippedDates.map(formatDate).join('\n')}`,
    'Open the attached file to add it to your calendar. You can cancel a booking in the Quadra app until it starts.',
  ];
  return {
    subject: `Room booked: ${description}`,
    text: paragraphs.filter(Boolean).join('\n\n'),
    attachments: [createBookingCalendar(bookings, now)],
  };
}

/** The bookings of one series share a notification. */
export function composeCancellationNotifications(
  bookings: Booking[],
  reason: CancellationReason,
  timeZone: string,
): NotificationDraft[] {
  const explanation = EXPLANATIONS[reason];
  if (!explanation) {
    return [];
  }
  const sortedBookings = bookings.toSorted((left, right) => left.start.localeCompare(right.start));
  const groups = groupBy(sortedBookings, booking => booking.seriesId ?? booking.id);
  return [...groups.values()].map(group => {
    const subject = describeBookings(group, timeZone);
    return {
      userId: group[0].userId,
      kind: 'booking_cancelled',
      category: 'bookings',
      topic: 'rooms',
      section: 'office',
      refId: group[0].id,
      subject,
      email: {
        subject: `Booking cancelled: ${subject}`,
        text: `${explanation}\n\n${subject}\n\nOpen the Quadra app to book another time or room.`,
      },
    };
  });
}
