import { Router } from 'express';
import type { RouterContext } from '../../routerContext.js';
import { errorReportSchema } from './system.schemas.js';

export function createSystemRouter({ errorReportService, systemService }: RouterContext): Router {
  const router = Router();

  router.get('/config', (_req, res) => {
    res.json(systemService.getPublicConfig());
  });

  router.get('/health', (_req, res) => {
    res.json({ status: 'ok' });
  });

  router.get('/health/ready', async (_req, res) => {
    await systemService.checkDatabase();
    res.json({ status: 'ok' });
  });

  router.post('/error-reports', async (req, res) => {
    await errorReportService.logReport(errorReportSchema.parse(req.body), String(req.ip));
    res.status(204).end();
  });

  return router;
}
