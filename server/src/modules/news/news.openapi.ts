import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { describeCreationResponse } from '../../common/creation.js';
import { describeJsonBody, describeJsonResponse, OPTIONAL_SECURITY } from '../../common/openapi.js';
import { createPageSchema } from '../../common/pagination.js';
import { idParamsSchema } from '../../common/schemas.js';
import {
  createNewsBodySchema,
  listNewsQuerySchema,
  newsItemSchema,
  updateNewsBodySchema,
} from './news.schemas.js';

const itemResponse = describeJsonResponse('The news item or announcement', newsItemSchema);

export const newsOperations: RouteConfig[] = [
  {
    operationId: 'listNews',
    method: 'get',
    path: '/news',
    security: OPTIONAL_SECURITY,
    request: { query: listNewsQuerySchema },
    responses: {
      200: describeJsonResponse('Items, newest first', createPageSchema(newsItemSchema)),
    },
  },
  {
    operationId: 'publishNewsItem',
    method: 'post',
    path: '/news',
    request: { body: describeJsonBody(createNewsBodySchema) },
    responses: { 201: describeCreationResponse('The published item', newsItemSchema) },
  },
  {
    operationId: 'getNewsItem',
    method: 'get',
    path: '/news/{id}',
    security: OPTIONAL_SECURITY,
    request: { params: idParamsSchema },
    responses: { 200: itemResponse },
  },
  {
    operationId: 'updateNewsItem',
    method: 'put',
    path: '/news/{id}',
    request: { params: idParamsSchema, body: describeJsonBody(updateNewsBodySchema) },
    responses: { 200: itemResponse },
  },
  {
    operationId: 'deleteNewsItem',
    method: 'delete',
    path: '/news/{id}',
    request: { params: idParamsSchema },
    responses: { 204: { description: 'The item and its notifications are deleted' } },
  },
];
