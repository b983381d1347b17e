import { Router } from 'express';
import { describeJsonBody, describeJsonResponse, describeOperation } from '../../common/openapi.js';
import type { Middleware } from '../../middleware/index.js';
import { CODE_REQUESTS_PER_IP, GUEST_TOKENS_PER_IP } from './auth.limits.js';
import { guestSessionSchema, requestCodeBodySchema } from './auth.schemas.js';
import type { GuestSessionService } from './guestSessions.service.js';
import type { SignInService } from './signIn.service.js';

export function createAuthRouter(
  { limitPerIp }: Middleware,
  guestSessionService: GuestSessionService,
  signInService: SignInService,
): Router {
  const router = Router();

  router.post(
    '/auth/code/request',
    describeOperation({
      operationId: 'requestCode',
      description:
        'Returns 503 code_delivery_failed, and leaves the earlier code valid. A 429 with isUnlockKeySent is lifted by sending unlockKey here and to verifyCode',
      security: [],
      request: { body: describeJsonBody(requestCodeBodySchema) },
      responses: { 204: { description: 'A one-time code was sent; it replaces any earlier code' } },
    }),
    limitPerIp(CODE_REQUESTS_PER_IP),
    async (req, res) => {
      const body = requestCodeBodySchema.parse(req.body);
      await signInService.requestCode(body);
      res.status(204).end();
    },
  );

  router.post(
    '/auth/guest',
    describeOperation({
      operationId: 'createGuestSession',
      security: [],
      responses: {
        201: describeJsonResponse('A token for the public endpoints only', guestSessionSchema),
      },
    }),
    limitPerIp(GUEST_TOKENS_PER_IP),
    async (_req, res) => {
      res.status(201).json(await guestSessionService.createGuestSession());
    },
  );

  return router;
}
