import { Router } from 'express';
import { getBearerToken } from '../../middleware/authentication.js';
import type { RouterContext } from '../../routerContext.js';
import { requestCodeBodySchema, verifyCodeBodySchema } from './auth.schemas.js';

export function createAuthRouter({
  requireUser,
  guestLifecycleService,
  guestSessionService,
  lifecycleService,
  signInService,
}: RouterContext): Router {
  const router = Router();

  router.post('/auth/code/request', async (req, res) => {
    const body = requestCodeBodySchema.parse(req.body);
    await signInService.requestCode(body, String(req.ip));
    res.status(204).end();
  });

  router.post('/auth/code/verify', async (req, res) => {
    const body = verifyCodeBodySchema.parse(req.body);
    res.json(await signInService.verifyCode(body, String(req.ip), guestLifecycleService));
  });

  router.post('/auth/guest', async (req, res) => {
    res.status(201).json(await guestSessionService.createGuestSession(String(req.ip)));
  });

  router.post('/auth/sign-out', requireUser, async (req, res) => {
    await lifecycleService.signOut(res.locals.user.id, getBearerToken(req));
    res.status(204).end();
  });

  return router;
}
