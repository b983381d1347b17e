import { Router } from 'express';
import { describeJsonBody, describeJsonResponse, describeOperation } from '../../common/openapi.js';
import type { Middleware } from '../../middleware/index.js';
import type { ErrorReportService } from './errorReports.service.js';
import { ERROR_REPORTS_PER_IP } from './system.limits.js';
import { errorReportSchema, healthSchema, publicConfigSchema } from './system.schemas.js';
import type { SystemService } from './system.service.js';

export function createSystemRouter(
  { limitPerIp }: Middleware,
  errorReportService: ErrorReportService,
  systemService: SystemService,
): Router {
  const router = Router();

  router.get(
    '/config',
    describeOperation({
      operationId: 'getConfig',
      security: [],
      responses: {
        200: describeJsonResponse('Settings and limits that the app needs', publicConfigSchema),
      },
    }),
    (_req, res) => {
      res.json(systemService.getPublicConfig());
    },
  );

  router.get(
    '/health',
    describeOperation({
      operationId: 'checkLiveness',
      security: [],
      responses: { 200: describeJsonResponse('The process is running', healthSchema) },
    }),
    (_req, res) => {
      res.json({ status: 'ok' });
    },
  );

  router.get(
    '/health/ready',
    describeOperation({
      operationId: 'checkReadiness',
      security: [],
      responses: { 200: describeJsonResponse('PostgreSQL is reachable', healthSchema) },
    }),
    async (_req, res) => {
      await systemService.checkDatabase();
      res.json({ status: 'ok' });
    },
  );

  router.post(
    '/error-reports',
    describeOperation({
      operationId: 'reportError',
      security: [],
      request: { body: describeJsonBody(errorReportSchema) },
      responses: { 204: { description: "The app's error was written to the server's log" } },
    }),
    limitPerIp(ERROR_REPORTS_PER_IP),
    async (req, res) => {
      await errorReportService.logReport(errorReportSchema.parse(req.body));
      res.status(204).end();
    },
  );

  return router;
}
