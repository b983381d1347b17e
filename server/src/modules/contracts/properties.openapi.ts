import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { describeCreationResponse } from '../../common/creation.js';
import { describeJsonBody, describeJsonResponse } from '../../common/openapi.js';
import { createPageSchema } from '../../common/pagination.js';
import { idParamsSchema } from '../../common/schemas.js';
import {
  createPropertyBodySchema,
  propertySchema,
  listPropertiesQuerySchema,
  updatePropertyBodySchema,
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
    description:
      'A repeated clientId updates its property while that has version 1. Returns 422 with property_label_taken or invalid_area',
    method: 'post',
    path: '/properties',
    request: { body: describeJsonBody(createPropertyBodySchema) },
    responses: { 201: describeCreationResponse('The property', propertySchema) },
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
    request: { params: idParamsSchema, body: describeJsonBody(updatePropertyBodySchema) },
    responses: { 200: propertyResponse },
  },
  {
    operationId: 'deleteProperty',
    description: 'Returns 409 property_has_account or property_has_contract while it is in use',
    method: 'delete',
    path: '/properties/{id}',
    request: { params: idParamsSchema },
    responses: { 204: { description: 'The property is deleted' } },
  },
];
