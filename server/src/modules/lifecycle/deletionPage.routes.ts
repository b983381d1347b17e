import express, { Router, type NextFunction, type Request, type Response } from 'express';
import * as z from 'zod';
import { HttpError, ValidationError } from '../../common/errors.js';
import { toFieldErrors } from '../../common/fieldErrors.js';
import { describeOperation } from '../../common/openapi.js';
import type { Config } from '../../config.js';
import type { Middleware } from '../../middleware/index.js';
import { CODE_REQUESTS_PER_IP } from '../auth/auth.limits.js';
import { deletionFormSchema, enteredEmailSchema } from './deletionPage.schemas.js';
import type { DeletionPageService } from './deletionPage.service.js';
import { describeDeletionError } from './deletionPageErrors.js';
import { renderDeletionPage } from './deletionPageHtml.js';

const PAGE_PATH = '/delete-account';
const FORM_MAX_BYTES = 4096;
const HTML_CONTENT = { 'text/html': { schema: z.string() } };

export function createDeletionPageRouter(
  { limitPerIp }: Middleware,
  config: Config,
  deletionPageService: DeletionPageService,
): Router {
  const router = Router();

  router.get(
    PAGE_PATH,
    describeOperation({
      operationId: 'getDeletionPage',
      security: [],
      responses: {
        200: {
          description: 'A page that deletes an account without the app',
          content: HTML_CONTENT,
        },
      },
    }),
    (_req, res) => {
      res.send(renderDeletionPage({ step: 'email', email: '' }, config));
    },
  );

  router.post(
    PAGE_PATH,
    describeOperation({
      operationId: 'submitDeletionPage',
      description:
        'Until the code is correct, the response is the same for an address without an account. A rejected form is returned as HTML, with the status of its error',
      security: [],
      request: {
        body: {
          required: true,
          content: { 'application/x-www-form-urlencoded': { schema: deletionFormSchema } },
        },
      },
      responses: {
        200: { description: 'The form for the code, or the result', content: HTML_CONTENT },
      },
    }),
    express.urlencoded({ limit: FORM_MAX_BYTES }),
    limitPerIp(CODE_REQUESTS_PER_IP),
    async (req, res) => {
      const form = deletionFormSchema.parse(req.body);
      res.send(renderDeletionPage(await deletionPageService.submitForm(form), config));
    },
  );

  // A browser shows the response, so an expected error is the form with a message.
  router.use(PAGE_PATH, (cause: unknown, req: Request, res: Response, next: NextFunction) => {
    const error = cause instanceof z.ZodError ? new ValidationError(toFieldErrors(cause)) : cause;
    if (!(error instanceof HttpError)) {
      next(error);
      return;
    }
    const { email } = enteredEmailSchema.parse(req.body);
    const page = { ...describeDeletionError(error), email };
    res.status(error.status).send(renderDeletionPage(page, config));
  });

  return router;
}
