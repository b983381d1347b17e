import { Router } from 'express';
import type { RouterContext } from '../../routerContext.js';

export function createHomeRouter({ requireUser, homeService }: RouterContext): Router {
  const router = Router();

  router.get('/home', requireUser, async (_req, res) => {
    res.json(await homeService.getHome(res.locals.user));
  });

  return router;
}
