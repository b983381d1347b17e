import { Router } from 'express';
import {
  describeJsonBody,
  describeJsonResponse,
  describeOperation,
} from '../../../common/openapi.js';
import type { Middleware } from '../../../middleware/index.js';
import { REQUEST_ACTIONS_PER_USER } from '../requests.limits.js';
import {
  setTargetBodySchema,
  statisticsQuerySchema,
  statisticsSchema,
  targetListSchema,
  targetsQuerySchema,
} from './targets.schemas.js';
import type { TargetService } from './targets.service.js';

const targetsResponse = describeJsonResponse("The section's targets", targetListSchema);

export function createTargetsRouter(
  { requireUser, limitPerUser }: Middleware,
  targetService: TargetService,
): Router {
  const router = Router();

  router.get(
    '/request-targets',
    describeOperation({
      operationId: 'listRequestTargets',
      description: 'For managers',
      request: { query: targetsQuerySchema },
      responses: { 200: targetsResponse },
    }),
    requireUser,
    async (req, res) => {
      const { section } = targetsQuerySchema.parse(req.query);
      res.json({ targets: await targetService.listTargets(res.locals.user, section) });
    },
  );

  router.put(
    '/request-targets',
    describeOperation({
      operationId: 'setRequestTarget',
      description:
        "For managers. Also moves dueAt of the type's open, unfulfilled requests that have no date of their own",
      request: { body: describeJsonBody(setTargetBodySchema) },
      responses: { 200: targetsResponse },
    }),
    requireUser,
    limitPerUser(REQUEST_ACTIONS_PER_USER),
    async (req, res) => {
      const target = setTargetBodySchema.parse(req.body);
      await targetService.setTarget(res.locals.user, target);
      res.json({ targets: await targetService.listTargets(res.locals.user, target.section) });
    },
  );

  router.get(
    '/request-statistics',
    describeOperation({
      operationId: 'getRequestStatistics',
      description: 'For managers',
      request: { query: statisticsQuerySchema },
      responses: { 200: describeJsonResponse("Counts of one month's requests", statisticsSchema) },
    }),
    requireUser,
    async (req, res) => {
      const query = statisticsQuerySchema.parse(req.query);
      res.json(await targetService.getStatistics(res.locals.user, query));
    },
  );

  return router;
}
