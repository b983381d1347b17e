import { Router } from 'express';
import {
  describeJsonBody,
  describeJsonResponse,
  describeOperation,
} from '../../../common/openapi.js';
import { createPageSchema, pageQuerySchema } from '../../../common/pagination.js';
import type { Middleware } from '../../../middleware/index.js';
import { PASS_CHECKS_PER_USER } from '../requests.limits.js';
import { passSchema, passVerificationSchema, verifyPassBodySchema } from './passes.schemas.js';
import type { PassService } from './passes.service.js';

export function createPassesRouter(
  { requireUser, limitPerUser }: Middleware,
  passService: PassService,
): Router {
  const router = Router();

  router.get(
    '/passes',
    describeOperation({
      operationId: 'listPasses',
      request: { query: pageQuerySchema },
      responses: {
        200: describeJsonResponse(
          "The caller's passes that are neither expired nor revoked, by their end",
          createPageSchema(passSchema),
        ),
      },
    }),
    requireUser,
    async (req, res) => {
      res.json(
        await passService.listUsablePasses(res.locals.user, pageQuerySchema.parse(req.query)),
      );
    },
  );

  // POST keeps the code and the plate out of the URL, and therefore out of access logs.
  router.post(
    '/passes/verify',
    describeOperation({
      operationId: 'verifyPass',
      description:
        "For executors and staff, within their sections. Of a plate's passes, returns the usable one that starts first, or else the one that ends last",
      request: { body: describeJsonBody(verifyPassBodySchema) },
      responses: {
        200: describeJsonResponse('The pass with this code or plate', passVerificationSchema),
      },
    }),
    requireUser,
    limitPerUser(PASS_CHECKS_PER_USER),
    async (req, res) => {
      res.json(await passService.verifyPass(res.locals.user, verifyPassBodySchema.parse(req.body)));
    },
  );

  return router;
}
