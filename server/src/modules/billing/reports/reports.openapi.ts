import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { describeFileResponse, describeJsonResponse } from '../../../common/openapi.js';
import { createPageSchema } from '../../../common/pagination.js';
import { invoiceSchema } from '../invoices/invoices.schemas.js';
import {
  billingFilterSchema,
  billingPeriodSchema,
  billingTotalsSchema,
  listSectionInvoicesQuerySchema,
} from './reports.schemas.js';

export const reportOperations: RouteConfig[] = [
  {
    operationId: 'getBillingTotals',
    method: 'get',
    path: '/billing/totals',
    request: { query: billingPeriodSchema },
    responses: {
      200: describeJsonResponse("The section's totals, without void invoices", billingTotalsSchema),
    },
  },
  {
    operationId: 'listSectionInvoices',
    method: 'get',
    path: '/billing/invoices',
    request: { query: listSectionInvoicesQuerySchema },
    responses: {
      200: describeJsonResponse(
        "The section's open invoices by due date, then paid and void ones, newest first",
        createPageSchema(invoiceSchema),
      ),
    },
  },
  {
    operationId: 'exportInvoices',
    method: 'get',
    path: '/billing/export',
    request: { query: billingFilterSchema },
    responses: {
      200: describeFileResponse('One row for each invoice, in issue order', 'text/csv'),
    },
  },
];
