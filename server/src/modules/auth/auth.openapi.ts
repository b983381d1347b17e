import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { describeJsonBody, describeJsonResponse } from '../../common/openapi.js';
import {
  guestSessionSchema,
  requestCodeBodySchema,
  sessionSchema,
  verifyCodeBodySchema,
} from './auth.schemas.js';

export const authOperations: RouteConfig[] = [
  {
    operationId: 'requestCode',
    method: 'post',
    path: '/auth/code/request',
    security: [],
    request: { body: describeJsonBody(requestCodeBodySchema) },
    responses: { 204: { description: 'A one-time code was sent; it replaces any earlier code' } },
  },
  {
    operationId: 'verifyCode',
    method: 'post',
    path: '/auth/code/verify',
    security: [],
    request: { body: describeJsonBody(verifyCodeBodySchema) },
    responses: {
      200: describeJsonResponse('A session; the first one creates the user', sessionSchema),
    },
  },
  {
    operationId: 'createGuestSession',
    method: 'post',
    path: '/auth/guest',
    security: [],
    responses: {
      201: describeJsonResponse('A token for the public endpoints only', guestSessionSchema),
    },
  },
  {
    operationId: 'signOut',
    method: 'post',
    path: '/auth/sign-out',
    responses: { 204: { description: 'The access token was revoked' } },
  },
];
