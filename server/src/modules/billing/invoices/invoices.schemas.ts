import * as z from 'zod';
import { pageQuerySchema } from '../../../common/pagination.js';
import {
  amountSchema,
  dateSchema,
  idSchema,
  sectionSchema,
  timestampSchema,
} from '../../../common/schemas.js';
import { dueDateExtensionSchema } from '../collection/extensions.schemas.js';
import { paymentReviewSchema } from '../payments/payments.schemas.js';
import { taxRateSchema, taxSchema } from '../taxes/taxes.schemas.js';

const invoiceLineSchema = z
  .object({
    title: z.string(),
    qty: z.int(),
    price: amountSchema,
    total: amountSchema,
    taxRate: taxRateSchema.optional(),
  })
  .meta({ id: 'InvoiceLine' });
export type InvoiceLine = z.infer<typeof invoiceLineSchema>;

const invoiceStatusSchema = z
  .enum(['unpaid', 'overdue', 'pending', 'failed', 'paid', 'void'])
  .meta({ id: 'InvoiceStatus' });

export const invoiceSchema = z
  .object({
    id: idSchema,
    membershipId: idSchema
      .nullable()
      .meta({ description: "The caller's own membership; null for staff" }),
    billingAccountId: idSchema,
    billingAccountName: z.string(),
    className: z.string().nullable(),
    section: sectionSchema,
    number: z.string(),
    transferReference: z.string().meta({
      description: 'The ISO 11649 reference for a bank transfer that pays this invoice',
      example: 'RF89SCH20270142',
    }),
    accountTransferReference: z.string().meta({ description: "Its account's transferReference" }),
    title: z.string(),
    lines: z.array(invoiceLineSchema),
    taxes: z
      .array(taxSchema)
      .optional()
      .meta({ description: 'The tax that amount includes, by rate. Absent without tax' }),
    amount: amountSchema,
    amountDue: amountSchema.meta({ description: 'Zero when the invoice is paid or void' }),
    creditedAmount: amountSchema.meta({
      description: 'The part of amount that credit notes have settled',
    }),
    currency: z.string(),
    issueDate: dateSchema,
    dueDate: dateSchema,
    status: invoiceStatusSchema,
    paidAt: timestampSchema.nullable(),
    paymentRef: z.string().nullable(),
    voidReason: z.string().nullable(),
    hasUnconfirmedPayment: z.boolean().optional().meta({
      description:
        'The invoice is open, and an earlier payment that ended without a result from the provider may have been charged. Present in the detail and in the list with status=open',
    }),
  })
  .meta({ id: 'Invoice' });
export type Invoice = z.infer<typeof invoiceSchema>;

const invoiceEventSchema = z
  .object({
    id: z.string(),
    kind: z.enum([
      'issued',
      'voided',
      'reminder_sent',
      'refunded',
      'payment_succeeded',
      'payment_declined',
      'payment_cancelled',
      'payment_expired',
      'payment_recorded',
      'payment_reversed',
    ]),
    actorName: z.string().nullable(),
    note: z.string().nullable(),
    paymentId: idSchema.nullable(),
    paymentRef: z.string().nullable(),
    paymentMethod: z.enum(['online', 'cash', 'bank_transfer']).nullable(),
    refundDue: z.boolean().meta({
      description: 'Some of this payment exceeded the amount due, and has not been returned',
    }),
    createdAt: timestampSchema,
  })
  .meta({ id: 'InvoiceEvent' });
export type InvoiceEvent = z.infer<typeof invoiceEventSchema>;

const invoicePaymentSchema = z
  .object({
    id: idSchema,
    amount: amountSchema.meta({ description: "This invoice's share of the payment" }),
    method: z.enum(['online', 'cash', 'bank_transfer']),
    paidOn: dateSchema,
    payerName: z.string().nullable(),
    reference: z.string(),
  })
  .meta({ id: 'InvoicePayment' });

const invoiceCreditNoteSchema = z
  .object({
    id: idSchema,
    number: z.string(),
    invoiceId: idSchema.meta({ description: 'The invoice that it was issued for' }),
    amount: amountSchema,
    appliedAmount: amountSchema.meta({
      description: 'The part of amount that reduced this invoice',
    }),
    reason: z.string(),
    issueDate: dateSchema,
  })
  .meta({ id: 'InvoiceCreditNote' });

const openPaymentSchema = z.object({
  id: idSchema,
  amount: amountSchema.meta({ description: "This invoice's share of the payment" }),
  payerName: z.string().nullable(),
  isOwn: z.boolean().meta({ description: 'The caller is the payer, and can continue or cancel' }),
  total: z.object({ amount: amountSchema, invoiceCount: z.int() }).nullable().meta({
    description: 'Null unless the caller is the payer, because a payment can cover other accounts',
  }),
  otherInvoices: z
    .array(invoiceSchema.pick({ id: true, title: true, billingAccountName: true, amount: true }))
    .meta({
      description: 'The rest of what the payment covers. Empty unless the caller is the payer',
    }),
  expiresAt: timestampSchema,
});

export const invoiceDetailSchema = z
  .object({
    ...invoiceSchema.shape,
    openPayment: openPaymentSchema.nullable(),
    paidBy: z.string().nullable().meta({ description: 'The name of the user who paid online' }),
    payments: z
      .array(invoicePaymentSchema)
      .meta({ description: 'The payments that currently pay this invoice, oldest first' }),
    creditNotes: z.array(invoiceCreditNoteSchema).meta({
      description:
        'Those issued for this invoice, and others whose credit reduced it. Oldest first',
    }),
    extensions: z.array(dueDateExtensionSchema).meta({ description: 'Newest first' }),
    isVoidable: z.boolean().meta({
      description: 'It has no credit note, and is open or paid only by credit applied at issue',
    }),
    refundDueAmount: amountSchema,
    allowsPartPayments: z.boolean(),
    paymentReviews: z
      .array(paymentReviewSchema)
      .optional()
      .meta({ description: 'The payments to look up at the provider. Present only for a manager' }),
    history: z.array(invoiceEventSchema).meta({ description: 'Newest first' }),
  })
  .meta({ id: 'InvoiceDetail' });
export type InvoiceDetail = z.infer<typeof invoiceDetailSchema>;

export const invoiceTotalsSchema = z
  .object({
    outstandingAmount: amountSchema,
    outstandingCount: z.int(),
    overdueAmount: amountSchema,
    overdueCount: z.int(),
    dueSoonAmount: amountSchema.meta({
      description: 'Overdue, or due within limits.paymentHorizonDayCount days',
    }),
    dueSoonCount: z.int(),
    dueLaterAmount: amountSchema.meta({ description: 'outstandingAmount less dueSoonAmount' }),
    dueLaterCount: z.int(),
    pendingCount: z.int(),
    nextDueDate: dateSchema
      .nullable()
      .meta({ description: 'The earliest due date that has not passed' }),
  })
  .meta({ id: 'InvoiceTotals' });
export type InvoiceTotals = z.infer<typeof invoiceTotalsSchema>;

export const invoiceScopeSchema = z.object({
  section: sectionSchema.optional(),
  billingAccountId: idSchema.optional(),
});
export type InvoiceScope = z.infer<typeof invoiceScopeSchema>;

export const listInvoicesQuerySchema = z.object({
  ...pageQuerySchema.shape,
  ...invoiceScopeSchema.shape,
  status: z.enum(['open', 'unpaid', 'overdue', 'paid']).optional().meta({
    description: 'open is unpaid, pending or failed; unpaid and overdue divide those by due date',
  }),
});
export type ListInvoicesQuery = z.infer<typeof listInvoicesQuerySchema>;

export const invoiceCursorSchema = z.discriminatedUnion('group', [
  z.object({ group: z.literal('open'), dueDate: dateSchema, id: idSchema }),
  z.object({ group: z.literal('closed'), closedAt: timestampSchema, id: idSchema }),
]);
export type InvoiceCursor = z.infer<typeof invoiceCursorSchema>;
