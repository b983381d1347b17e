import { Router } from 'express';
import {
  describeJsonBody,
  describeJsonResponse,
  describeOperation,
} from '../../../common/openapi.js';
import { createPageSchema } from '../../../common/pagination.js';
import type { Middleware } from '../../../middleware/index.js';
import { REINVITATIONS_PER_USER } from './unjoined.limits.js';
import {
  listUnjoinedQuerySchema,
  reinvitationSchema,
  unjoinedAccountSchema,
  unjoinedScopeSchema,
  unjoinedTotalsSchema,
} from './unjoined.schemas.js';
import type { UnjoinedAccountService } from './unjoined.service.js';

export function createUnjoinedAccountsRouter(
  { requireUser, limitPerUser }: Middleware,
  unjoinedAccountService: UnjoinedAccountService,
): Router {
  const router = Router();

  router.get(
    '/unjoined-accounts',
    describeOperation({
      operationId: 'listUnjoinedAccounts',
      request: { query: listUnjoinedQuerySchema },
      responses: {
        200: describeJsonResponse(
          'The accounts without a payer, by name',
          createPageSchema(unjoinedAccountSchema),
        ),
      },
    }),
    requireUser,
    async (req, res) => {
      const query = listUnjoinedQuerySchema.parse(req.query);
      res.json(await unjoinedAccountService.listAccounts(res.locals.user, query));
    },
  );

  router.get(
    '/unjoined-accounts/totals',
    describeOperation({
      operationId: 'getUnjoinedTotals',
      request: { query: unjoinedScopeSchema },
      responses: { 200: describeJsonResponse('The counts', unjoinedTotalsSchema) },
    }),
    requireUser,
    async (req, res) => {
      const { section } = unjoinedScopeSchema.parse(req.query);
      res.json(await unjoinedAccountService.getTotals(res.locals.user, section));
    },
  );

  router.post(
    '/unjoined-accounts/invite',
    describeOperation({
      operationId: 'inviteUnjoinedAccounts',
      description:
        'Emails each contact a code, at most once in 24 hours. Skips excluded contacts, archived accounts and those awaiting approval.',
      request: { body: describeJsonBody(unjoinedScopeSchema) },
      responses: { 200: describeJsonResponse('The number of queued emails', reinvitationSchema) },
    }),
    requireUser,
    limitPerUser(REINVITATIONS_PER_USER),
    async (req, res) => {
      const { section } = unjoinedScopeSchema.parse(req.body);
      res.json(await unjoinedAccountService.inviteAgain(res.locals.user, section));
    },
  );

  return router;
}
