import { createHourlyLimit } from '../../common/rateLimiter.js';

export const ROOM_LIMITS = {
  bookingMaxDaysAhead: 365,
  // Lists search back this far for bookings in progress, so a lower value hides longer stored ones.
  bookingMaxMinutes: 240,
  bookingMaxWeekCount: 52,
  bookingStepMinutes: 30,
  /** A room's next free time is searched for in this many days, from today. */
  freeTimeSearchDayCount: 14,
  roomMaxCapacity: 1000,
  roomNameMaxLength: 60,
  upcomingBookingMaxCount: 100,
} as const;

export const BOOKING_WRITES_PER_USER = createHourlyLimit('bookingWritesPerUser', 300);

export const ROOM_WRITES_PER_USER = createHourlyLimit('roomWritesPerUser', 300);
