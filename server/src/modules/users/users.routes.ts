import { Router } from 'express';
import { describeJsonBody, describeJsonResponse, describeOperation } from '../../common/openapi.js';
import type { Middleware } from '../../middleware/index.js';
import { PROFILE_UPDATES_PER_USER } from './users.limits.js';
import { updateProfileBodySchema, userSchema } from './users.schemas.js';
import type { UserService } from './users.service.js';

export function createUsersRouter(
  { requireUser, limitPerUser }: Middleware,
  userService: UserService,
): Router {
  const router = Router();

  router.get(
    '/me',
    describeOperation({
      operationId: 'getProfile',
      responses: { 200: describeJsonResponse('The caller', userSchema) },
    }),
    requireUser,
    async (_req, res) => {
      res.json(await userService.getUser(res.locals.user.id));
    },
  );

  router.patch(
    '/me',
    describeOperation({
      operationId: 'updateProfile',
      request: { body: describeJsonBody(updateProfileBodySchema) },
      responses: { 200: describeJsonResponse('The updated user', userSchema) },
    }),
    requireUser,
    limitPerUser(PROFILE_UPDATES_PER_USER),
    async (req, res) => {
      const body = updateProfileBodySchema.parse(req.body);
      res.json(await userService.updateProfile(res.locals.user.id, body));
    },
  );

  return router;
}
