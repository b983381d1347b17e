import { Router } from 'express';
import { describeJsonResponse, describeOperation } from '../../common/openapi.js';
import type { Middleware } from '../../middleware/index.js';
import { homeSchema } from './home.schemas.js';
import type { HomeService } from './home.service.js';

export function createHomeRouter({ requireUser }: Middleware, homeService: HomeService): Router {
  const router = Router();

  router.get(
    '/home',
    describeOperation({
      operationId: 'getHome',
      responses: { 200: describeJsonResponse('Everything that the Home screen shows', homeSchema) },
    }),
    requireUser,
    async (_req, res) => {
      res.json(await homeService.getHome(res.locals.user));
    },
  );

  return router;
}
