import { Router } from 'express';
import { streamCsvFile } from '../../../common/csv.js';
import type { RouterContext } from '../../../routerContext.js';
import {
  billingFilterSchema,
  billingPeriodSchema,
  listSectionInvoicesQuerySchema,
} from './reports.schemas.js';

export function createReportsRouter({ requireUser, billingReportService }: RouterContext): Router {
  const router = Router();

  router.get('/billing/totals', requireUser, async (req, res) => {
    const period = billingPeriodSchema.parse(req.query);
    res.json(await billingReportService.getTotals(res.locals.user, period));
  });

  router.get('/billing/invoices', requireUser, async (req, res) => {
    const query = listSectionInvoicesQuerySchema.parse(req.query);
    res.json(await billingReportService.listInvoices(res.locals.user, query));
  });

  router.get('/billing/export', requireUser, async (req, res) => {
    const filter = billingFilterSchema.parse(req.query);
    await streamCsvFile(res, await billingReportService.exportInvoices(res.locals.user, filter));
  });

  return router;
}
