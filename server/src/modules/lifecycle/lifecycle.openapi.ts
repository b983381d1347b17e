import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { idParamsSchema } from '../../common/schemas.js';

export const lifecycleOperations: RouteConfig[] = [
  {
    operationId: 'revokeMembership',
    method: 'post',
    path: '/memberships/{id}/revoke',
    request: { params: idParamsSchema },
    responses: { 204: { description: "The membership is revoked from its user's next request" } },
  },
  {
    operationId: 'deleteAccount',
    description: 'Returns 409 "last_admin" to the only admin',
    method: 'delete',
    path: '/me',
    responses: {
      204: { description: 'Every session and membership has ended; payment records are retained' },
    },
  },
];
