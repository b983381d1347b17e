import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { describeJsonBody, describeJsonResponse } from '../../../common/openapi.js';
import { idParamsSchema } from '../../../common/schemas.js';
import {
  markRefundedBodySchema,
  recordPaymentBodySchema,
  reminderRunSchema,
  reminderScopeSchema,
  reversePaymentBodySchema,
  sentRemindersSchema,
  voidInvoiceBodySchema,
} from './collection.schemas.js';

export const collectionOperations: RouteConfig[] = [
  {
    operationId: 'voidInvoice',
    method: 'post',
    path: '/invoices/{id}/void',
    request: { params: idParamsSchema, body: describeJsonBody(voidInvoiceBodySchema) },
    responses: { 204: { description: 'The invoice is void, and its open payment is cancelled' } },
  },
  {
    operationId: 'recordPayment',
    method: 'post',
    path: '/invoices/{id}/record-payment',
    request: { params: idParamsSchema, body: describeJsonBody(recordPaymentBodySchema) },
    responses: { 204: { description: 'The invoice is paid, and its open payment is cancelled' } },
  },
  {
    operationId: 'reversePayment',
    method: 'post',
    path: '/invoices/{id}/reverse-payment',
    request: { params: idParamsSchema, body: describeJsonBody(reversePaymentBodySchema) },
    responses: {
      204: {
        description: 'The invoice is open again, unless a payment with a refund due now pays it',
      },
    },
  },
  {
    operationId: 'markRefunded',
    method: 'post',
    path: '/invoices/{id}/mark-refunded',
    request: { params: idParamsSchema, body: describeJsonBody(markRefundedBodySchema) },
    responses: { 204: { description: 'The refund is recorded. This call moves no money' } },
  },
  {
    operationId: 'sendInvoiceReminder',
    method: 'post',
    path: '/invoices/{id}/remind',
    request: { params: idParamsSchema },
    responses: { 204: { description: "The account's members were reminded" } },
  },
  {
    operationId: 'sendOverdueReminders',
    method: 'post',
    path: '/billing/remind-overdue',
    description:
      'Skips invoices that are pending, were reminded today or have no active member. More than 500 are sent by a job, and a request during that job starts no other.',
    request: { body: describeJsonBody(reminderScopeSchema) },
    responses: {
      200: describeJsonResponse('The number of invoices with a new reminder', sentRemindersSchema),
    },
  },
  {
    operationId: 'getReminderRun',
    method: 'get',
    path: '/billing/reminder-run',
    request: { query: reminderScopeSchema },
    responses: {
      200: describeJsonResponse(
        "The section's latest job, or zeros if it had none",
        reminderRunSchema,
      ),
    },
  },
];
