import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { describeJsonBody, describeJsonResponse } from '../../../common/openapi.js';
import { createPageSchema } from '../../../common/pagination.js';
import { idParamsSchema } from '../../../common/schemas.js';
import { voidedInvoicesSchema, voidInvoiceBodySchema } from '../collection/collection.schemas.js';
import { invoiceBatchSchema, listInvoiceBatchesQuerySchema } from './batches.schemas.js';

export const batchOperations: RouteConfig[] = [
  {
    operationId: 'listInvoiceBatches',
    method: 'get',
    path: '/invoice-batches',
    request: { query: listInvoiceBatchesQuerySchema },
    responses: {
      200: describeJsonResponse(
        'The batches of classes and imports, newest first',
        createPageSchema(invoiceBatchSchema),
      ),
    },
  },
  {
    operationId: 'getInvoiceBatch',
    method: 'get',
    path: '/invoice-batches/{id}',
    request: { params: idParamsSchema },
    responses: { 200: describeJsonResponse('The batch', invoiceBatchSchema) },
  },
  {
    operationId: 'voidInvoiceBatch',
    method: 'post',
    path: '/invoice-batches/{id}/void',
    description:
      'Voids the unpaid invoices and cancels their open payments. Each member gets one message. After an interruption, a repeat voids the rest.',
    request: { params: idParamsSchema, body: describeJsonBody(voidInvoiceBodySchema) },
    responses: { 200: describeJsonResponse('What this request voided', voidedInvoicesSchema) },
  },
];
