import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { describeJsonResponse } from '../../common/openapi.js';
import { homeSchema } from './home.schemas.js';

export const homeOperations: RouteConfig[] = [
  {
    operationId: 'getHome',
    method: 'get',
    path: '/home',
    responses: { 200: describeJsonResponse('Everything that the Home screen shows', homeSchema) },
  },
];
