import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { describeJsonBody, describeJsonResponse } from '../../common/openapi.js';
import { updateProfileBodySchema, userSchema } from './users.schemas.js';

export const userOperations: RouteConfig[] = [
  {
    operationId: 'getProfile',
    method: 'get',
    path: '/me',
    responses: { 200: describeJsonResponse('The caller', userSchema) },
  },
  {
    operationId: 'updateProfile',
    method: 'patch',
    path: '/me',
    request: { body: describeJsonBody(updateProfileBodySchema) },
    responses: { 200: describeJsonResponse('The updated user', userSchema) },
  },
];
