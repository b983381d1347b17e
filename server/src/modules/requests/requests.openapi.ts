import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { describeCreationResponse } from '../../common/creation.js';
import {
  describeFileResponse,
  describeJsonBody,
  describeJsonResponse,
} from '../../common/openapi.js';
import { createPageSchema } from '../../common/pagination.js';
import { idParamsSchema } from '../../common/schemas.js';
import { storedFileQuerySchema } from '../files/files.schemas.js';
import { assigneeSchema, listAssigneesQuerySchema } from './requestActions.schemas.js';
import {
  cleaningDaySchema,
  cleaningSlotsQuerySchema,
  createRequestBodySchema,
  listRequestsQuerySchema,
  queueQuerySchema,
  queueScopeSchema,
  queueTotalsSchema,
  requestDetailSchema,
  requestFileParamsSchema,
  requestSchema,
} from './requests.schemas.js';

const requestPageSchema = createPageSchema(requestSchema);
const WORK_ORDER = 'oldest first if status selects only open ones, otherwise newest first';

export const requestOperations: RouteConfig[] = [
  {
    operationId: 'createRequest',
    method: 'post',
    path: '/requests',
    request: { body: describeJsonBody(createRequestBodySchema) },
    responses: {
      201: describeCreationResponse(
        'The new request, or the original of a replay',
        requestDetailSchema,
      ),
    },
  },
  {
    operationId: 'listRequests',
    method: 'get',
    path: '/requests',
    request: { query: listRequestsQuerySchema },
    responses: {
      200: describeJsonResponse("The caller's own requests, newest first", requestPageSchema),
    },
  },
  {
    operationId: 'listJobs',
    method: 'get',
    path: '/requests/jobs',
    request: { query: listRequestsQuerySchema },
    responses: {
      200: describeJsonResponse(`The caller's jobs: ${WORK_ORDER}`, requestPageSchema),
    },
  },
  {
    operationId: 'listRequestQueue',
    method: 'get',
    path: '/requests/queue',
    request: { query: queueQuerySchema },
    responses: {
      200: describeJsonResponse(`The section's requests: ${WORK_ORDER}`, requestPageSchema),
    },
  },
  {
    operationId: 'getRequestQueueTotals',
    method: 'get',
    path: '/requests/queue/totals',
    request: { query: queueScopeSchema },
    responses: { 200: describeJsonResponse('Counts of the open requests', queueTotalsSchema) },
  },
  {
    operationId: 'listAssignees',
    method: 'get',
    path: '/requests/assignees',
    request: { query: listAssigneesQuerySchema },
    responses: {
      200: describeJsonResponse(
        "The section's executors, staff and managers, by name",
        createPageSchema(assigneeSchema),
      ),
    },
  },
  {
    operationId: 'getCleaningDay',
    method: 'get',
    path: '/requests/cleaning-slots',
    request: { query: cleaningSlotsQuerySchema },
    responses: { 200: describeJsonResponse('The cleaning slots of one day', cleaningDaySchema) },
  },
  {
    operationId: 'getRequest',
    method: 'get',
    path: '/requests/{id}',
    request: { params: idParamsSchema },
    responses: { 200: describeJsonResponse('The request with its events', requestDetailSchema) },
  },
  {
    operationId: 'downloadRequestPhoto',
    method: 'get',
    path: '/requests/{id}/photos/{fileId}',
    request: { params: requestFileParamsSchema, query: storedFileQuerySchema },
    responses: { 200: describeFileResponse('The photo', 'image/jpeg') },
  },
  {
    operationId: 'downloadRequestAttachment',
    method: 'get',
    path: '/requests/{id}/attachments/{fileId}',
    request: { params: requestFileParamsSchema },
    responses: { 200: describeFileResponse('The attachment', 'application/pdf') },
  },
];
