import { Router } from 'express';
import { describeJsonBody, describeJsonResponse, describeOperation } from '../../common/openapi.js';
import type { Middleware } from '../../middleware/index.js';
import { CODE_REQUESTS_PER_IP, CODE_VERIFICATIONS_PER_IP } from '../auth/auth.limits.js';
import { changeEmailBodySchema, requestEmailChangeBodySchema } from '../auth/auth.schemas.js';
import { userSchema } from '../users/users.schemas.js';
import type { EmailChangeService } from './emailChange.service.js';

export function createEmailChangeRouter(
  { requireUser, limitPerIp }: Middleware,
  emailChangeService: EmailChangeService,
): Router {
  const router = Router();

  router.post(
    '/me/email/code',
    describeOperation({
      operationId: 'requestEmailChange',
      description:
        'The response is the same for an address in use. Returns 422 email_unchanged and 503 code_delivery_failed',
      request: { body: describeJsonBody(requestEmailChangeBodySchema) },
      responses: {
        204: {
          description:
            'One code was sent to the new address, and one to the current address or, without one, the phone number',
        },
      },
    }),
    requireUser,
    limitPerIp(CODE_REQUESTS_PER_IP),
    async (req, res) => {
      const { email } = requestEmailChangeBodySchema.parse(req.body);
      await emailChangeService.requestCodes(res.locals.user.id, email);
      res.status(204).end();
    },
  );

  router.post(
    '/me/email',
    describeOperation({
      operationId: 'changeEmail',
      description:
        "Returns verifyCode's errors for each code. Only when both are correct, returns 409 email_in_use",
      request: { body: describeJsonBody(changeEmailBodySchema) },
      responses: { 200: describeJsonResponse('The updated user', userSchema) },
    }),
    requireUser,
    limitPerIp(CODE_VERIFICATIONS_PER_IP),
    async (req, res) => {
      const body = changeEmailBodySchema.parse(req.body);
      res.json(await emailChangeService.changeEmail(res.locals.user.id, body));
    },
  );

  return router;
}
