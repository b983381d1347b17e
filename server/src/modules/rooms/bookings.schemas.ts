import * as z from 'zod';
import { pageQuerySchema } from '../../common/pagination.js';
import { clientIdSchema, dateSchema, idSchema, timestampSchema } from '../../common/schemas.js';
import { ROOM_LIMITS } from './rooms.limits.js';

const cancellationReasonSchema = z.enum([
  'owner',
  'staff',
  'hours_changed',
  'room_removed',
  'membership_revoked',
]);
export type CancellationReason = z.infer<typeof cancellationReasonSchema>;

export const bookingSchema = z
  .object({
    id: idSchema,
    roomId: idSchema,
    roomName: z.string(),
    roomCapacity: z.int(),
    userId: idSchema,
    userName: z.string().nullable(),
    companyName: z.string().nullable(),
    start: timestampSchema,
    end: timestampSchema.meta({ description: 'Exclusive' }),
    status: z.enum(['active', 'cancelled']),
    cancellationReason: cancellationReasonSchema.nullable(),
    seriesId: idSchema.nullable().meta({ description: 'Shared by the weeks of a weekly booking' }),
  })
  .meta({ id: 'Booking' });
export type Booking = z.infer<typeof bookingSchema>;

export const listBookingsQuerySchema = pageQuerySchema.extend({
  filter: z
    .enum(['upcoming', 'past', 'cancelled'])
    .default('upcoming')
    .meta({ description: '"upcoming" includes a booking in progress' }),
});
export type ListBookingsQuery = z.infer<typeof listBookingsQuerySchema>;

export const listRoomBookingsQuerySchema = pageQuerySchema.extend({ date: dateSchema });
export type ListRoomBookingsQuery = z.infer<typeof listRoomBookingsQuerySchema>;

export const bookingCursorSchema = z.object({ start: timestampSchema, id: idSchema });
export type BookingCursor = z.infer<typeof bookingCursorSchema>;

export const createBookingBodySchema = z.object({
  roomId: idSchema,
  start: timestampSchema,
  end: timestampSchema,
  weekCount: z.int().min(1).max(ROOM_LIMITS.bookingMaxWeekCount).optional().meta({
    description:
      'Books the same local time in this many consecutive weeks, except the occupied ones. The default is 1',
  }),
  clientId: clientIdSchema.optional(),
});
export type CreateBookingBody = z.infer<typeof createBookingBodySchema>;

export const cancelBookingQuerySchema = z.object({
  scope: z
    .enum(['single', 'following'])
    .default('single')
    .meta({ description: '"following" also cancels the later bookings of its series' }),
});
export type CancelBookingQuery = z.infer<typeof cancelBookingQuerySchema>;

export const seriesPreviewQuerySchema = z.object({
  start: timestampSchema,
  end: timestampSchema,
  weekCount: z.coerce.number().int().min(1).max(ROOM_LIMITS.bookingMaxWeekCount),
});
export type SeriesPreviewQuery = z.infer<typeof seriesPreviewQuerySchema>;

export const seriesPreviewSchema = z
  .object({ freeDates: z.array(dateSchema), conflictingDates: z.array(dateSchema) })
  .meta({ id: 'BookingSeriesPreview' });
export type SeriesPreview = z.infer<typeof seriesPreviewSchema>;

export const bookingSeriesSchema = z
  .object({
    weeks: z.array(
      z.object({
        date: dateSchema,
        status: z
          .enum(['active', 'cancelled', 'skipped'])
          .meta({ description: '"skipped" was not free when the series was booked' }),
      }),
    ),
  })
  .meta({ id: 'BookingSeries' });
export type BookingSeries = z.infer<typeof bookingSeriesSchema>;
