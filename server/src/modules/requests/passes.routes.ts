import { Router } from 'express';
import { pageQuerySchema } from '../../common/pagination.js';
import type { RouterContext } from '../../routerContext.js';
import { verifyPassBodySchema } from './passes.schemas.js';

export function createPassesRouter({ requireUser, passService }: RouterContext): Router {
  const router = Router();

  router.get('/passes', requireUser, async (req, res) => {
    res.json(await passService.listUsablePasses(res.locals.user, pageQuerySchema.parse(req.query)));
  });

  // POST keeps the code and the plate out of the URL, and therefore out of access logs.
  router.post('/passes/verify', requireUser, async (req, res) => {
    res.json(await passService.verifyPass(res.locals.user, verifyPassBodySchema.parse(req.body)));
  });

  return router;
}
