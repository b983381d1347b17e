import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { describeCreationResponse } from '../../common/creation.js';
import { describeJsonBody, describeJsonResponse } from '../../common/openapi.js';
import { createPageSchema, pageQuerySchema } from '../../common/pagination.js';
import { idParamsSchema } from '../../common/schemas.js';
import {
  createRoomBodySchema,
  roomChangeQuerySchema,
  roomDayQuerySchema,
  roomDaySchema,
  roomSchema,
  updateRoomBodySchema,
} from './rooms.schemas.js';

const BOOKING_CONFLICT_DESCRIPTION =
  'Returns 409 room_has_bookings with params.bookingCount when it would cancel bookings, unless onConflict allows that';

const roomResponse = describeJsonResponse('The room', roomSchema);

export const roomOperations: RouteConfig[] = [
  {
    operationId: 'listRooms',
    method: 'get',
    path: '/rooms',
    request: { query: pageQuerySchema },
    responses: { 200: describeJsonResponse('The rooms, by name', createPageSchema(roomSchema)) },
  },
  {
    operationId: 'createRoom',
    description:
      'A repeated clientId updates its room while that has version 1. Names are unique, ignoring case',
    method: 'post',
    path: '/rooms',
    request: { body: describeJsonBody(createRoomBodySchema) },
    responses: { 201: describeCreationResponse('The room', roomSchema) },
  },
  {
    operationId: 'getRoom',
    method: 'get',
    path: '/rooms/{id}',
    request: { params: idParamsSchema },
    responses: { 200: roomResponse },
  },
  {
    operationId: 'updateRoom',
    description: BOOKING_CONFLICT_DESCRIPTION,
    method: 'put',
    path: '/rooms/{id}',
    request: {
      params: idParamsSchema,
      query: roomChangeQuerySchema,
      body: describeJsonBody(updateRoomBodySchema),
    },
    responses: { 200: roomResponse },
  },
  {
    operationId: 'removeRoom',
    description: BOOKING_CONFLICT_DESCRIPTION,
    method: 'delete',
    path: '/rooms/{id}',
    request: { params: idParamsSchema, query: roomChangeQuerySchema },
    responses: { 204: { description: 'The room is removed' } },
  },
  {
    operationId: 'getRoomDay',
    method: 'get',
    path: '/rooms/{id}/slots',
    request: { params: idParamsSchema, query: roomDayQuerySchema },
    responses: { 200: describeJsonResponse('Every slot of the opening hours', roomDaySchema) },
  },
];
