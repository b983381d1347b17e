import { Router } from 'express';
import {
  describeFileResponse,
  describeJsonResponse,
  describeOperation,
} from '../../../common/openapi.js';
import type { Middleware } from '../../../middleware/index.js';
import { COMBINED_PDFS_PER_USER } from '../billing.limits.js';
import {
  undeliveredPdfQuerySchema,
  undeliveredTotalsQuerySchema,
  undeliveredTotalsSchema,
} from './undeliveredInvoices.schemas.js';
import type { UndeliveredInvoiceService } from './undeliveredInvoices.service.js';

export function createUndeliveredInvoicesRouter(
  { requireUser, limitPerUser }: Middleware,
  undeliveredInvoiceService: UndeliveredInvoiceService,
): Router {
  const router = Router();

  router.get(
    '/billing/undelivered-invoices/totals',
    describeOperation({
      operationId: 'getUndeliveredInvoiceTotals',
      request: { query: undeliveredTotalsQuerySchema },
      responses: {
        200: describeJsonResponse(
          'The open invoices of the accounts without a payer',
          undeliveredTotalsSchema,
        ),
      },
    }),
    requireUser,
    async (req, res) => {
      const { section } = undeliveredTotalsQuerySchema.parse(req.query);
      res.json(await undeliveredInvoiceService.getTotals(res.locals.user, section));
    },
  );

  router.get(
    '/billing/undelivered-invoices/pdf',
    describeOperation({
      operationId: 'downloadUndeliveredInvoices',
      description: 'Returns 404 when part exceeds the partCount of the totals.',
      request: { query: undeliveredPdfQuerySchema },
      responses: {
        200: describeFileResponse('The invoices by class, account and due date', 'application/pdf'),
      },
    }),
    requireUser,
    limitPerUser(COMBINED_PDFS_PER_USER),
    async (req, res) => {
      const query = undeliveredPdfQuerySchema.parse(req.query);
      const pdf = await undeliveredInvoiceService.createPdf(res.locals.user, query);
      res.attachment('Invoices to print.pdf').send(pdf);
    },
  );

  return router;
}
