import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { describeJsonBody, describeJsonResponse } from '../../common/openapi.js';
import { errorReportSchema, healthSchema, publicConfigSchema } from './system.schemas.js';

export const systemOperations: RouteConfig[] = [
  {
    operationId: 'getConfig',
    method: 'get',
    path: '/config',
    security: [],
    responses: {
      200: describeJsonResponse('Settings and limits that the app needs', publicConfigSchema),
    },
  },
  {
    operationId: 'checkLiveness',
    method: 'get',
    path: '/health',
    security: [],
    responses: { 200: describeJsonResponse('The process is running', healthSchema) },
  },
  {
    operationId: 'checkReadiness',
    method: 'get',
    path: '/health/ready',
    security: [],
    responses: { 200: describeJsonResponse('PostgreSQL is reachable', healthSchema) },
  },
  {
    operationId: 'reportError',
    method: 'post',
    path: '/error-reports',
    security: [],
    request: { body: describeJsonBody(errorReportSchema) },
    responses: { 204: { description: "The app's error was written to the server's log" } },
  },
];
