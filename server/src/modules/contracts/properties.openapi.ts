import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { describeJsonBody, describeJsonResponse } from '../../common/openapi.js';
import { createPageSchema } from '../../common/pagination.js';
import { idParamsSchema } from '../../common/schemas.js';
import {
  createPropertyBodySchema,
  propertyFieldsSchema,
  propertySchema,
  listPropertiesQuerySchema,
} from './properties.schemas.js';

const propertyResponse = describeJsonResponse('The property', propertySchema);

export const propertyOperations: RouteConfig[] = [
  {
    operationId: 'listProperties',
    method: 'get',
    path: '/properties',
    request: { query: listPropertiesQuerySchema },
    responses: {
      200: describeJsonResponse(
        'The properties of a section, by label',
        createPageSchema(propertySchema),
      ),
    },
  },
  {
    operationId: 'createProperty',
    method: 'post',
    path: '/properties',
    request: { body: describeJsonBody(createPropertyBodySchema) },
    responses: { 201: propertyResponse },
  },
  {
    operationId: 'getProperty',
    method: 'get',
    path: '/properties/{id}',
    request: { params: idParamsSchema },
    responses: { 200: propertyResponse },
  },
  {
    operationId: 'updateProperty',
    method: 'put',
    path: '/properties/{id}',
    request: { params: idParamsSchema, body: describeJsonBody(propertyFieldsSchema) },
    responses: { 200: propertyResponse },
  },
  {
    operationId: 'deleteProperty',
    method: 'delete',
    path: '/properties/{id}',
    request: { params: idParamsSchema },
    responses: { 204: { description: 'The property is deleted. One that is in use answers 409' } },
  },
];
