import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { describeFileResponse, describeJsonResponse } from '../../../common/openapi.js';
import { createPageSchema } from '../../../common/pagination.js';
import { idParamsSchema } from '../../../common/schemas.js';
import {
  invoiceDetailSchema,
  invoiceSchema,
  invoiceScopeSchema,
  invoiceTotalsSchema,
  listInvoicesQuerySchema,
} from './invoices.schemas.js';

export const invoiceOperations: RouteConfig[] = [
  {
    operationId: 'listInvoices',
    method: 'get',
    path: '/invoices',
    request: { query: listInvoicesQuerySchema },
    responses: {
      200: describeJsonResponse(
        "The caller's open invoices by due date, then paid and void ones, newest first",
        createPageSchema(invoiceSchema),
      ),
    },
  },
  {
    operationId: 'getInvoiceTotals',
    method: 'get',
    path: '/invoices/totals',
    request: { query: invoiceScopeSchema },
    responses: {
      200: describeJsonResponse("Totals of the caller's open invoices", invoiceTotalsSchema),
    },
  },
  {
    operationId: 'getInvoice',
    method: 'get',
    path: '/invoices/{id}',
    request: { params: idParamsSchema },
    responses: { 200: describeJsonResponse('The invoice with its history', invoiceDetailSchema) },
  },
  {
    operationId: 'downloadInvoice',
    method: 'get',
    path: '/invoices/{id}/pdf',
    request: { params: idParamsSchema },
    responses: { 200: describeFileResponse('The invoice', 'application/pdf') },
  },
  {
    operationId: 'downloadReceipt',
    method: 'get',
    path: '/invoices/{id}/receipt',
    request: { params: idParamsSchema },
    responses: { 200: describeFileResponse('The receipt of a paid invoice', 'application/pdf') },
  },
];
