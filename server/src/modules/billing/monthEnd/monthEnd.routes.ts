import { Router } from 'express';
import {
  describeJsonBody,
  describeJsonResponse,
  describeOperation,
} from '../../../common/openapi.js';
import { createPageSchema } from '../../../common/pagination.js';
import type { Middleware } from '../../../middleware/index.js';
import { BILLING_ACTIONS_PER_USER, EXPORTS_PER_USER } from '../billing.limits.js';
import { describeExportResponse, sendExportFile } from '../reports/exportFiles.js';
import {
  debtorSchema,
  exportEntriesQuerySchema,
  listDebtorsQuerySchema,
  monthReportSchema,
  sectionMonthSchema,
} from './monthEnd.schemas.js';
import type { MonthEndService } from './monthEnd.service.js';

export function createMonthEndRouter(
  { requireUser, limitPerUser }: Middleware,
  monthEndService: MonthEndService,
): Router {
  const router = Router();
  const limitActions = limitPerUser(BILLING_ACTIONS_PER_USER);

  router.get(
    '/billing/report',
    describeOperation({
      operationId: 'getMonthReport',
      request: { query: sectionMonthSchema },
      responses: { 200: describeJsonResponse('The report', monthReportSchema) },
    }),
    requireUser,
    async (req, res) => {
      const query = sectionMonthSchema.parse(req.query);
      res.json(await monthEndService.getReport(res.locals.user, query));
    },
  );

  router.get(
    '/billing/report/debtors',
    describeOperation({
      operationId: 'listDebtors',
      request: { query: listDebtorsQuerySchema },
      responses: {
        200: describeJsonResponse(
          'The accounts with a debt at the end of the month, largest first',
          createPageSchema(debtorSchema),
        ),
      },
    }),
    requireUser,
    async (req, res) => {
      const query = listDebtorsQuerySchema.parse(req.query);
      res.json(await monthEndService.listDebtors(res.locals.user, query));
    },
  );

  router.get(
    '/billing/report/export',
    describeOperation({
      operationId: 'exportEntries',
      request: { query: exportEntriesQuerySchema },
      responses: {
        200: describeExportResponse('One row for each entry of the month, oldest first'),
      },
    }),
    requireUser,
    limitPerUser(EXPORTS_PER_USER),
    async (req, res) => {
      const query = exportEntriesQuerySchema.parse(req.query);
      await sendExportFile(res, await monthEndService.exportEntries(res.locals.user, query));
    },
  );

  router.post(
    '/billing/close-month',
    describeOperation({
      operationId: 'closeMonth',
      description: 'Returns 409 month_not_finished before the month has ended.',
      request: { body: describeJsonBody(sectionMonthSchema) },
      responses: { 204: { description: 'The month and all earlier ones are closed' } },
    }),
    requireUser,
    limitActions,
    async (req, res) => {
      await monthEndService.closeMonth(res.locals.user, sectionMonthSchema.parse(req.body));
      res.status(204).end();
    },
  );

  router.post(
    '/billing/reopen-month',
    describeOperation({
      operationId: 'reopenMonth',
      description: 'Only an admin can reopen a month.',
      request: { body: describeJsonBody(sectionMonthSchema) },
      responses: { 204: { description: 'The month and all later ones are open' } },
    }),
    requireUser,
    limitActions,
    async (req, res) => {
      await monthEndService.reopenMonth(res.locals.user, sectionMonthSchema.parse(req.body));
      res.status(204).end();
    },
  );

  return router;
}
