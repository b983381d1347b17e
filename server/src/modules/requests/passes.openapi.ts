import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { describeJsonBody, describeJsonResponse } from '../../common/openapi.js';
import { createPageSchema, pageQuerySchema } from '../../common/pagination.js';
import { passSchema, passVerificationSchema, verifyPassBodySchema } from './passes.schemas.js';

export const passOperations: RouteConfig[] = [
  {
    operationId: 'listPasses',
    method: 'get',
    path: '/passes',
    request: { query: pageQuerySchema },
    responses: {
      200: describeJsonResponse(
        "The caller's passes that are neither expired nor revoked, by their end",
        createPageSchema(passSchema),
      ),
    },
  },
  {
    operationId: 'verifyPass',
    method: 'post',
    path: '/passes/verify',
    request: { body: describeJsonBody(verifyPassBodySchema) },
    responses: {
      200: describeJsonResponse('The pass with this code or plate', passVerificationSchema),
    },
  },
];
