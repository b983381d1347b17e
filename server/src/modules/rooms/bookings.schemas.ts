import * as z from 'zod';
import { pageQuerySchema } from '../../common/pagination.js';
import { clientIdSchema, dateSchema, idSchema, timestampSchema } from '../../common/schemas.js';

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
  clientId: clientIdSchema.optional(),
});
export type CreateBookingBody = z.infer<typeof createBookingBodySchema>;
