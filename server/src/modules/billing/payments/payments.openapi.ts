import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { describeJsonBody, describeJsonResponse } from '../../../common/openapi.js';
import { idParamsSchema } from '../../../common/schemas.js';
import {
  checkoutLinkSchema,
  payInvoiceBodySchema,
  payInvoicesBodySchema,
} from './payments.schemas.js';

export const paymentOperations: RouteConfig[] = [
  {
    operationId: 'payInvoice',
    method: 'post',
    path: '/invoices/{id}/pay',
    request: {
      params: idParamsSchema,
      body: { ...describeJsonBody(payInvoiceBodySchema), required: false },
    },
    responses: {
      200: describeJsonResponse(
        'The invoice is pending; a repeated call returns the same URL',
        checkoutLinkSchema,
      ),
    },
  },
  {
    operationId: 'payInvoices',
    method: 'post',
    path: '/payments',
    request: { body: describeJsonBody(payInvoicesBodySchema) },
    responses: {
      200: describeJsonResponse(
        'One checkout for all the invoices, which are pending',
        checkoutLinkSchema,
      ),
    },
  },
  {
    operationId: 'continuePayment',
    method: 'post',
    path: '/payments/{id}/continue',
    request: { params: idParamsSchema },
    responses: {
      200: describeJsonResponse("The URL of the caller's open payment", checkoutLinkSchema),
    },
  },
  {
    operationId: 'cancelPayment',
    method: 'post',
    path: '/payments/{id}/cancel',
    request: { params: idParamsSchema },
    responses: {
      204: {
        description:
          'The payment has ended; it succeeded if the provider had already charged it. If the provider could not be queried, its invoices have hasUnconfirmedPayment',
      },
    },
  },
  {
    operationId: 'markPaymentChecked',
    method: 'post',
    path: '/payments/{id}/mark-checked',
    description: 'A manager has looked the payment up at the provider. Its status does not change.',
    request: { params: idParamsSchema },
    responses: { 204: { description: 'The payment has no open review' } },
  },
  {
    operationId: 'receivePaymentWebhook',
    method: 'post',
    path: '/webhooks/payments',
    description: 'Called by the payment provider. The adapter defines the body and its signature.',
    security: [],
    responses: { 204: { description: 'The result was applied' } },
  },
];
