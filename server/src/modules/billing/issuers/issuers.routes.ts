import { Router } from 'express';
import {
  describeJsonBody,
  describeJsonResponse,
  describeOperation,
} from '../../../common/openapi.js';
import type { Middleware } from '../../../middleware/index.js';
import { ISSUER_EDITS_PER_USER } from '../billing.limits.js';
import { issuerParamsSchema, issuerSchema, updateIssuerBodySchema } from './issuers.schemas.js';
import type { IssuerService } from './issuers.service.js';

export function createIssuersRouter(
  { requireUser, limitPerUser }: Middleware,
  issuerService: IssuerService,
): Router {
  const router = Router();

  router.get(
    '/issuers/:section',
    describeOperation({
      operationId: 'getIssuer',
      description: 'For every role in the section. Payment instructions use its bank details.',
      request: { params: issuerParamsSchema },
      responses: { 200: describeJsonResponse("The section's current issuer", issuerSchema) },
    }),
    requireUser,
    async (req, res) => {
      const { section } = issuerParamsSchema.parse(req.params);
      res.json(await issuerService.getIssuer(res.locals.user, section));
    },
  );

  router.put(
    '/issuers/:section',
    describeOperation({
      operationId: 'updateIssuer',
      description:
        "For admins. Existing documents keep their issuer. A changed IBAN is emailed to all admins and the section's managers.",
      request: { params: issuerParamsSchema, body: describeJsonBody(updateIssuerBodySchema) },
      responses: { 200: describeJsonResponse('The new version', issuerSchema) },
    }),
    requireUser,
    limitPerUser(ISSUER_EDITS_PER_USER),
    async (req, res) => {
      const { section } = issuerParamsSchema.parse(req.params);
      const body = updateIssuerBodySchema.parse(req.body);
      res.json(await issuerService.updateIssuer(res.locals.user, section, body));
    },
  );

  return router;
}
