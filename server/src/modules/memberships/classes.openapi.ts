import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { describeCreationResponse } from '../../common/creation.js';
import { describeJsonBody, describeJsonResponse } from '../../common/openapi.js';
import { createPageSchema } from '../../common/pagination.js';
import { idParamsSchema } from '../../common/schemas.js';
import {
  createClassBodySchema,
  listClassesQuerySchema,
  schoolClassSchema,
  updateClassBodySchema,
} from './classes.schemas.js';

const classResponse = describeJsonResponse('The class', schoolClassSchema);

export const classOperations: RouteConfig[] = [
  {
    operationId: 'listClasses',
    method: 'get',
    path: '/classes',
    request: { query: listClassesQuerySchema },
    responses: {
      200: describeJsonResponse('Classes by name', createPageSchema(schoolClassSchema)),
    },
  },
  {
    operationId: 'createClass',
    method: 'post',
    path: '/classes',
    request: { body: describeJsonBody(createClassBodySchema) },
    responses: { 201: describeCreationResponse('The class', schoolClassSchema) },
  },
  {
    operationId: 'getClass',
    method: 'get',
    path: '/classes/{id}',
    request: { params: idParamsSchema },
    responses: { 200: classResponse },
  },
  {
    operationId: 'updateClass',
    method: 'put',
    path: '/classes/{id}',
    request: { params: idParamsSchema, body: describeJsonBody(updateClassBodySchema) },
    responses: { 200: classResponse },
  },
  {
    operationId: 'deleteClass',
    method: 'delete',
    path: '/classes/{id}',
    request: { params: idParamsSchema },
    responses: { 204: { description: 'The class had no students and is deleted' } },
  },
];
