import { Router } from 'express';
import type { RouterContext } from '../../routerContext.js';
import { updateProfileBodySchema } from './users.schemas.js';

export function createUsersRouter({ requireUser, userService }: RouterContext): Router {
  const router = Router();

  router.get('/me', requireUser, async (_req, res) => {
    res.json(await userService.getUser(res.locals.user.id));
  });

  router.patch('/me', requireUser, async (req, res) => {
    const body = updateProfileBodySchema.parse(req.body);
    res.json(await userService.updateProfile(res.locals.user.id, body));
  });

  return router;
}
