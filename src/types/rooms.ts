import type { EditableFields, QueryParams, RequestBody, Schemas } from './api';

export type Booking = Schemas['Booking'];
export type BookingFilter = NonNullable<QueryParams<'listBookings'>['filter']>;
export type BookingSeries = Schemas['BookingSeries'];
export type CancellationScope = NonNullable<QueryParams<'cancelBooking'>['scope']>;
export type FreeRoomFilter = QueryParams<'listFreeRooms'>;
export type ListedRoom = Schemas['ListedRoom'];
export type NewBooking = RequestBody<'createBooking'>;
export type NewRoom = RequestBody<'createRoom'>;
export type Room = Schemas['Room'];
export type RoomChangeOptions = QueryParams<'updateRoom'>;
export type RoomDay = Schemas['RoomDay'];
export type RoomFields = EditableFields<'updateRoom'>;
export type RoomSlot = Schemas['RoomSlot'];
export type SeriesPreview = Schemas['BookingSeriesPreview'];

/** UTC timestamps of one format, which therefore compare as strings. `end` is exclusive. */
export type TimeRange = Pick<RoomSlot, 'start' | 'end'>;

/** The first week's range. `weekCount` is 1 for a booking that does not repeat. */
export type WeeklyRange = TimeRange & { weekCount: number };

export type BookingPhase = 'upcoming' | 'inProgress' | 'ended' | 'cancelled';
