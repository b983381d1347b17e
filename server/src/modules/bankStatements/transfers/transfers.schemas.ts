import * as z from 'zod';
import { pageQuerySchema } from '../../../common/pagination.js';
import {
  amountSchema,
  billingSectionSchema,
  dateSchema,
  idSchema,
} from '../../../common/schemas.js';
import { positiveAmountSchema } from '../../billing/accounts/accounts.schemas.js';
import { BILLING_LIMITS } from '../../billing/billing.limits.js';

const transferStatusSchema = z.enum(['review', 'matched', 'recorded', 'skipped']).meta({
  id: 'BankTransferStatus',
  description: 'Committing a statement records its matched transfers',
});
export type TransferStatus = z.infer<typeof transferStatusSchema>;

const transferFlagSchema = z.enum([
  'batch',
  'other_section',
  'payment_reversed',
  'reversal',
  'similar_payment',
  'similar_transfer',
]);
export type TransferFlag = z.infer<typeof transferFlagSchema>;

const suggestionReasonSchema = z.enum([
  'reference',
  'partial_reference',
  'known_iban',
  'name_and_amount',
  'similar_number',
]);
export type SuggestionReason = z.infer<typeof suggestionReasonSchema>;

export const bankTransferSchema = z
  .object({
    id: idSchema,
    section: billingSectionSchema,
    status: transferStatusSchema,
    bookedOn: dateSchema,
    amount: amountSchema.meta({
      description: 'Negative when the bank has reversed an incoming transfer',
    }),
    payerName: z.string().nullable(),
    payerIban: z.string().nullable(),
    text: z.string(),
    flag: transferFlagSchema
      .nullable()
      .meta({ description: 'Why the transfer is not matched, whatever its text names' }),
    similarOn: dateSchema
      .nullable()
      .meta({ description: 'The date of the similar payment or transfer' }),
    targets: z
      .array(
        z.object({
          billingAccountId: idSchema,
          billingAccountName: z.string(),
          invoiceId: idSchema.optional(),
          invoiceTitle: z.string().optional(),
        }),
      )
      .meta({ description: 'What the transfer matches or was recorded for, or else a suggestion' }),
    suggestionReason: suggestionReasonSchema.nullable(),
    paymentId: idSchema.nullable(),
  })
  .meta({ id: 'BankTransfer' });
export type BankTransfer = z.infer<typeof bankTransferSchema>;

export const listTransfersQuerySchema = pageQuerySchema.extend({
  section: billingSectionSchema,
  status: transferStatusSchema.optional(),
  statementId: idSchema.optional(),
});
export type ListTransfersQuery = z.infer<typeof listTransfersQuerySchema>;

export const transferCursorSchema = z.object({ bookedOn: dateSchema, id: idSchema });
export type TransferCursor = z.infer<typeof transferCursorSchema>;

export const recordTransferBodySchema = z.object({
  billingAccountId: idSchema.meta({ description: 'Receives what `targets` do not take' }),
  targets: z
    .array(
      z.object({
        billingAccountId: idSchema,
        invoiceId: idSchema.optional(),
        amount: positiveAmountSchema.optional(),
      }),
    )
    .max(BILLING_LIMITS.paymentMaxInvoiceCount)
    .default([])
    .meta({
      description:
        'Any accounts of the section. Each takes `amount`, or else what is due on its invoice or account',
    }),
});
export type RecordTransferBody = z.infer<typeof recordTransferBodySchema>;
