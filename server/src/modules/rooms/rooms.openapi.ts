import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { describeJsonBody, describeJsonResponse } from '../../common/openapi.js';
import { createPageSchema, pageQuerySchema } from '../../common/pagination.js';
import { idParamsSchema } from '../../common/schemas.js';
import {
  createRoomBodySchema,
  roomChangeQuerySchema,
  roomDayQuerySchema,
  roomDaySchema,
  roomFieldsSchema,
  roomSchema,
} from './rooms.schemas.js';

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
    method: 'post',
    path: '/rooms',
    request: { body: describeJsonBody(createRoomBodySchema) },
    responses: { 201: roomResponse },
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
    method: 'put',
    path: '/rooms/{id}',
    request: {
      params: idParamsSchema,
      query: roomChangeQuerySchema,
      body: describeJsonBody(roomFieldsSchema),
    },
    responses: { 200: roomResponse },
  },
  {
    operationId: 'removeRoom',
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
