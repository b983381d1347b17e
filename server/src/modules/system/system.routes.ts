import { Router } from 'express';
import type { RouterContext } from '../../routerContext.js';

export function createSystemRouter({ systemService }: RouterContext): Router {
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

  return router;
}
