import { Router } from 'express';
import { describeJsonResponse, describeOperation } from '../../../common/openapi.js';
import { createPageSchema } from '../../../common/pagination.js';
import type { Middleware } from '../../../middleware/index.js';
import { EXPORTS_PER_USER } from '../billing.limits.js';
import { invoiceSchema } from '../invoices/invoices.schemas.js';
import { describeExportResponse, sendExportFile } from './exportFiles.js';
import {
  billingPeriodSchema,
  billingTotalsSchema,
  exportInvoicesQuerySchema,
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
        200: describeJsonResponse("The section's totals", billingTotalsSchema),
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
      request: { query: exportInvoicesQuerySchema },
      responses: {
        200: describeExportResponse('One row for each invoice, in issue order'),
      },
    }),
    requireUser,
    limitPerUser(EXPORTS_PER_USER),
    async (req, res) => {
      const filter = exportInvoicesQuerySchema.parse(req.query);
      await sendExportFile(res, await billingReportService.exportInvoices(res.locals.user, filter));
    },
  );

  return router;
}
