import * as z from 'zod';
import { pageQuerySchema } from '../../common/pagination.js';
import {
  clientIdSchema,
  createLineSchema,
  dateSchema,
  idSchema,
  timestampSchema,
} from '../../common/schemas.js';
import { expectedVersionSchema, versionSchema } from '../../common/versions.js';
import { ROOM_LIMITS } from './rooms.limits.js';

const roomNameSchema = createLineSchema(ROOM_LIMITS.roomNameMaxLength);
const capacitySchema = z.int().min(1).max(ROOM_LIMITS.roomMaxCapacity);

const openingTimeSchema = z
  .string()
  .regex(/^(([01]\d|2[0-3]):[03]0|24:00)$/, 'Expected HH:00 or HH:30, from 00:00 to 24:00')
  .meta({ description: 'A wall-clock time in the configured time zone', example: '09:00' });

export const roomSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    capacity: z.int(),
    openFrom: openingTimeSchema,
    openTo: openingTimeSchema,
    version: versionSchema,
  })
  .meta({ id: 'Room' });
export type Room = z.infer<typeof roomSchema>;
export type OpeningHours = Pick<Room, 'openFrom' | 'openTo'>;

export const listedRoomSchema = z
  .object({
    ...roomSchema.shape,
    nextFreeRange: z
      .object({ start: timestampSchema, end: timestampSchema })
      .nullable()
      .meta({ description: 'Null when no slot is free in limits.freeTimeSearchDayCount days' }),
  })
  .meta({ id: 'ListedRoom' });
export type ListedRoom = z.infer<typeof listedRoomSchema>;

export const listFreeRoomsQuerySchema = pageQuerySchema.extend({
  start: timestampSchema,
  end: timestampSchema,
  minCapacity: z.coerce.number().int().min(1).max(ROOM_LIMITS.roomMaxCapacity).default(1),
});
export type ListFreeRoomsQuery = z.infer<typeof listFreeRoomsQuerySchema>;

export const freeRoomCursorSchema = z.object({ capacity: capacitySchema, name: roomNameSchema });
export type FreeRoomCursor = z.infer<typeof freeRoomCursorSchema>;

export type ListRoomsQuery = z.infer<typeof pageQuerySchema>;

export const roomCursorSchema = z.object({ name: roomNameSchema });
export type RoomCursor = z.infer<typeof roomCursorSchema>;

const roomFieldsSchema = z
  .object({
    name: roomNameSchema,
    capacity: capacitySchema,
    openFrom: openingTimeSchema,
    openTo: openingTimeSchema,
  })
  .refine(({ openFrom, openTo }) => openTo > openFrom, {
    path: ['openTo'],
    message: 'Expected a time after "openFrom"',
    params: { code: 'room_closes_before_opening' },
  });
export type RoomFields = z.infer<typeof roomFieldsSchema>;

export const updateRoomBodySchema = roomFieldsSchema.safeExtend({ version: expectedVersionSchema });
export type UpdateRoomBody = z.infer<typeof updateRoomBodySchema>;

export const createRoomBodySchema = roomFieldsSchema.safeExtend({
  clientId: clientIdSchema.optional(),
});
export type CreateRoomBody = z.infer<typeof createRoomBodySchema>;

export const roomChangeQuerySchema = z.object({
  onConflict: z
    .enum(['refuse', 'cancel_bookings'])
    .default('refuse')
    .meta({ description: 'Applies when the change conflicts with future bookings' }),
});
export type RoomChangeQuery = z.infer<typeof roomChangeQuerySchema>;

export const roomDayQuerySchema = z.object({ date: dateSchema });

const roomSlotSchema = z
  .object({
    start: timestampSchema,
    end: timestampSchema,
    status: z
      .enum(['free', 'occupied', 'own'])
      .meta({ description: '"own" is occupied by a booking of the caller' }),
  })
  .meta({ id: 'RoomSlot' });
export type RoomSlot = z.infer<typeof roomSlotSchema>;

export const roomDaySchema = z
  .object({ date: dateSchema, slots: z.array(roomSlotSchema) })
  .meta({ id: 'RoomDay' });
export type RoomDay = z.infer<typeof roomDaySchema>;
