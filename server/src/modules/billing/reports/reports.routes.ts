import { Router } from 'express';
import { streamCsvFile } from '../../../common/csv.js';
import {
  describeFileResponse,
  describeJsonResponse,
  describeOperation,
} from '../../../common/openapi.js';
import { createPageSchema } from '../../../common/pagination.js';
import type { Middleware } from '../../../middleware/index.js';
import { EXPORTS_PER_USER } from '../billing.limits.js';
import { invoiceSchema } from '../invoices/invoices.schemas.js';
import {
  billingFilterSchema,
  billingPeriodSchema,
  billingTotalsSchema,
  listSectionInvoicesQuerySchema,
} from './reports.schemas.js';
import type { BillingReportService } from './reports.service.js';

export function createReportsRouter(
  { requireUser, limitPerUser }: Middleware,
  billingReportService: BillingReportService,
): Router {
  const router = Router();

  router.get(
    '/billing/totals',
    describeOperation({
      operationId: 'getBillingTotals',
      request: { query: billingPeriodSchema },
      responses: {
        200: describeJsonResponse(
          "The section's totals, without void invoices",
          billingTotalsSchema,
        ),
      },
    }),
    requireUser,
    async (req, res) => {
      const period = billingPeriodSchema.parse(req.query);
      res.json(await billingReportService.getTotals(res.locals.user, period));
    },
  );

  router.get(
    '/billing/invoices',
    describeOperation({
      operationId: 'listSectionInvoices',
      request: { query: listSectionInvoicesQuerySchema },
      responses: {
        200: describeJsonResponse(
          "The section's open invoices by due date, then paid and void ones, newest first",
          createPageSchema(invoiceSchema),
        ),
      },
    }),
    requireUser,
    async (req, res) => {
      const query = listSectionInvoicesQuerySchema.parse(req.query);
      res.json(await billingReportService.listInvoices(res.locals.user, query));
    },
  );

  router.get(
    '/billing/export',
    describeOperation({
      operationId: 'exportInvoices',
      request: { query: billingFilterSchema },
      responses: {
        200: describeFileResponse('One row for each invoice, in issue order', 'text/csv'),
      },
    }),
    requireUser,
    limitPerUser(EXPORTS_PER_USER),
    async (req, res) => {
      const filter = billingFilterSchema.parse(req.query);
      await streamCsvFile(res, await billingReportService.exportInvoices(res.locals.user, filter));
    },
  );

  return router;
}
