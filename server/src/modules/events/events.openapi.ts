import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { describeCreationResponse } from '../../common/creation.js';
import { describeJsonBody, describeJsonResponse, OPTIONAL_SECURITY } from '../../common/openapi.js';
import { createPageSchema } from '../../common/pagination.js';
import { idParamsSchema } from '../../common/schemas.js';
import {
  calendarEventSchema,
  createEventBodySchema,
  eventBatchQuerySchema,
  eventBatchSchema,
  listEventsQuerySchema,
  updateEventBodySchema,
} from './events.schemas.js';

const eventResponse = describeJsonResponse('The event', calendarEventSchema);

export const eventOperations: RouteConfig[] = [
  {
    operationId: 'listEvents',
    method: 'get',
    path: '/events',
    security: OPTIONAL_SECURITY,
    request: { query: listEventsQuerySchema },
    responses: {
      200: describeJsonResponse(
        'The readable events that overlap the range, by start',
        createPageSchema(calendarEventSchema),
      ),
    },
  },
  {
    operationId: 'createEvent',
    method: 'post',
    path: '/events',
    request: { body: describeJsonBody(createEventBodySchema) },
    responses: { 201: describeCreationResponse('The event', calendarEventSchema) },
  },
  {
    operationId: 'getEventBatch',
    method: 'get',
    path: '/events/batch',
    security: OPTIONAL_SECURITY,
    request: { query: eventBatchQuerySchema },
    responses: {
      200: describeJsonResponse(
        'Those of the events that exist and are readable',
        eventBatchSchema,
      ),
    },
  },
  {
    operationId: 'getEvent',
    method: 'get',
    path: '/events/{id}',
    security: OPTIONAL_SECURITY,
    request: { params: idParamsSchema },
    responses: { 200: eventResponse },
  },
  {
    operationId: 'updateEvent',
    method: 'put',
    path: '/events/{id}',
    request: { params: idParamsSchema, body: describeJsonBody(updateEventBodySchema) },
    responses: { 200: eventResponse },
  },
  {
    operationId: 'deleteEvent',
    method: 'delete',
    path: '/events/{id}',
    request: { params: idParamsSchema },
    responses: { 204: { description: 'The event is deleted' } },
  },
];
