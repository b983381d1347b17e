import * as z from 'zod';
import { MAX_AMOUNT, toCents } from '../../../common/money.js';
import { pageQuerySchema } from '../../../common/pagination.js';
import { LIMITS } from '../../../common/limits.js';
import {
  amountSchema,
  clientIdSchema,
  createLineSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  timestampSchema,
} from '../../../common/schemas.js';
import { BILLING_LIMITS } from '../billing.limits.js';

export const positiveAmountSchema = z
  .string()
  .regex(/^\d{1,20}\.\d{2}$/, { abort: true })
  .refine(amount => toCents(amount) > 0n, {
    message: 'Expected more than 0.00',
    params: { code: 'amount_not_positive' },
  })
  .refine(amount => toCents(amount) <= toCents(MAX_AMOUNT), {
    message: `Expected at most ${MAX_AMOUNT}`,
    params: { code: 'total_too_large' },
  })
  .meta({ description: 'A positive decimal with two places', example: '625.25' });

export const noteSchema = createTextSchema(BILLING_LIMITS.invoiceNoteMaxLength).meta({
  description: "Also shown to the account's members, unless the payment covers several accounts",
});

const methodSchema = z.enum(['online', 'cash', 'bank_transfer']).meta({ id: 'PaymentMethod' });

export const paymentFieldsSchema = z.object({
  method: z.enum(['cash', 'bank_transfer']),
  paidOn: dateSchema.optional().meta({ description: 'When the money arrived; today by default' }),
  payerName: createLineSchema(LIMITS.displayNameMaxLength).optional(),
  note: noteSchema.optional(),
});

export const recordAccountPaymentBodySchema = paymentFieldsSchema.extend({
  clientId: clientIdSchema,
  amount: positiveAmountSchema,
  allocations: z
    .array(z.object({ invoiceId: idSchema, amount: positiveAmountSchema }))
    .max(BILLING_LIMITS.paymentMaxInvoiceCount)
    .refine(
      items => new Set(items.map(item => item.invoiceId)).size === items.length,
      'Expected each invoice once',
    )
    .optional()
    .meta({
      description:
        "Can name a sibling's invoices. The rest pays this account's invoices, earliest due first, and then becomes its credit",
    }),
});
export type RecordAccountPaymentBody = z.infer<typeof recordAccountPaymentBodySchema>;

export const recordedPaymentSchema = z
  .object({
    id: idSchema,
    reference: z.string(),
    method: methodSchema,
    amount: amountSchema,
    paidOn: dateSchema,
    payerName: z.string().nullable(),
    note: z.string().nullable(),
  })
  .meta({ id: 'RecordedPayment' });
export type RecordedPayment = z.infer<typeof recordedPaymentSchema>;

export const reversePaymentBodySchema = z.object({ paymentId: idSchema, reason: noteSchema });
export type ReversePaymentBody = z.infer<typeof reversePaymentBodySchema>;

export const issueCreditNoteBodySchema = z.object({
  clientId: clientIdSchema,
  amount: positiveAmountSchema,
  reason: noteSchema,
  isRefundDue: z
    .boolean()
    .default(false)
    .meta({ description: 'What the invoice does not need becomes refund due, not credit' }),
});
export type IssueCreditNoteBody = z.infer<typeof issueCreditNoteBodySchema>;

export const creditNoteSchema = z
  .object({
    id: idSchema,
    number: z.string(),
    invoiceId: idSchema,
    amount: amountSchema,
    reason: z.string(),
    isRefundDue: z.boolean(),
    issueDate: dateSchema,
  })
  .meta({ id: 'CreditNote' });
export type CreditNote = z.infer<typeof creditNoteSchema>;

export const recordRefundBodySchema = z.object({
  clientId: clientIdSchema,
  amount: positiveAmountSchema,
  method: methodSchema,
  note: noteSchema.optional(),
});
export type RecordRefundBody = z.infer<typeof recordRefundBodySchema>;

export const refundSchema = z
  .object({ id: idSchema, amount: amountSchema, method: methodSchema, note: z.string().nullable() })
  .meta({ id: 'Refund' });
export type Refund = z.infer<typeof refundSchema>;

export const reverseRefundBodySchema = z.object({ refundId: idSchema, reason: noteSchema });
export type ReverseRefundBody = z.infer<typeof reverseRefundBodySchema>;

export const keepAsCreditBodySchema = z.object({
  invoiceId: idSchema
    .optional()
    .meta({ description: "Without it, all of the account's refund due is kept" }),
});

export const balanceSchema = z
  .object({
    balance: amountSchema.meta({ description: 'amountDue less creditAmount and refundDueAmount' }),
    amountDue: amountSchema,
    creditAmount: amountSchema,
    refundDueAmount: amountSchema,
  })
  .meta({ id: 'AccountBalance' });

export const accountEntrySchema = z
  .object({
    id: z.string(),
    kind: z.enum([
      'invoice',
      'void',
      'credit_note',
      'payment',
      'payment_reversal',
      'refund',
      'refund_reversal',
    ]),
    amount: amountSchema.meta({
      description: "Positive means owed. For a payment, only this account's share",
    }),
    effectiveOn: dateSchema,
    createdAt: timestampSchema,
    actorName: z.string().nullable(),
    invoiceId: idSchema.nullable(),
    invoiceNumber: z.string().nullable(),
    invoiceTitle: z.string().nullable(),
    paymentId: idSchema.nullable(),
    paymentRef: z.string().nullable(),
    payerName: z.string().nullable(),
    creditNoteId: idSchema.nullable(),
    creditNoteNumber: z.string().nullable(),
    refundId: idSchema.nullable(),
    method: z.enum(methodSchema.options).nullable(),
    note: z.string().nullable().meta({
      description: 'A note or a reason. Only managers see that of a payment for several accounts',
    }),
    isReversed: z.boolean().meta({ description: 'A later entry reverses this payment or refund' }),
  })
  .meta({ id: 'AccountEntry' });
export type AccountEntry = z.infer<typeof accountEntrySchema>;

export const listEntriesQuerySchema = pageQuerySchema.extend({
  from: dateSchema.optional(),
  to: dateSchema.optional().meta({ description: 'The last day to include' }),
});
export type ListEntriesQuery = z.infer<typeof listEntriesQuerySchema>;

export const entryCursorSchema = z.object({
  effectiveOn: dateSchema,
  id: z.string().regex(/^\d{1,18}$/),
});
export type EntryCursor = z.infer<typeof entryCursorSchema>;
