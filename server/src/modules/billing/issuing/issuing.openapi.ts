import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { describeCreationResponse } from '../../../common/creation.js';
import { describeJsonBody } from '../../../common/openapi.js';
import { idParamsSchema } from '../../../common/schemas.js';
import {
  issueClassInvoicesBodySchema,
  issuedInvoiceSchema,
  issuedInvoicesSchema,
  issueInvoiceBodySchema,
} from './issuing.schemas.js';

export const issuingOperations: RouteConfig[] = [
  {
    operationId: 'issueInvoice',
    method: 'post',
    path: '/invoices',
    request: { body: describeJsonBody(issueInvoiceBodySchema) },
    responses: { 201: describeCreationResponse('The issued invoice', issuedInvoiceSchema) },
  },
  {
    operationId: 'issueClassInvoices',
    method: 'post',
    path: '/classes/{id}/invoices',
    request: { params: idParamsSchema, body: describeJsonBody(issueClassInvoicesBodySchema) },
    responses: {
      201: describeCreationResponse(
        'Every student of the class has an invoice',
        issuedInvoicesSchema,
      ),
    },
  },
];
