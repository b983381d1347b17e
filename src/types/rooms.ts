import type { EditableFields, QueryParams, RequestBody, Schemas } from './api';

export type Booking = Schemas['Booking'];
export type BookingFilter = NonNullable<QueryParams<'listBookings'>['filter']>;
export type NewBooking = RequestBody<'createBooking'>;
export type NewRoom = RequestBody<'createRoom'>;
export type Room = Schemas['Room'];
export type RoomChangeOptions = QueryParams<'updateRoom'>;
export type RoomDay = Schemas['RoomDay'];
export type RoomFields = EditableFields<'updateRoom'>;
export type RoomSlot = Schemas['RoomSlot'];

/** UTC timestamps of one format, which therefore compare as strings. `end` is exclusive. */
export type TimeRange = Pick<RoomSlot, 'start' | 'end'>;

export type BookingPhase = 'upcoming' | 'inProgress' | 'ended' | 'cancelled';
