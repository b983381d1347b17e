import * as z from 'zod';
import {
  amountSchema,
  clientIdSchema,
  createLineSchema,
  dateSchema,
  idSchema,
} from '../../../common/schemas.js';
import { invoiceBatchSchema } from '../batches/batches.schemas.js';
import { BILLING_LIMITS } from '../billing.limits.js';
import { invoiceDetailSchema } from '../invoices/invoices.schemas.js';
import { monthSchema } from '../reports/reports.schemas.js';
import { taxRateSchema } from '../taxes/taxes.schemas.js';
import { measuredLineSchema } from './measuredLines.js';

const titleSchema = createLineSchema(BILLING_LIMITS.invoiceTitleMaxLength);

const ordinaryLineSchema = z.object({
  title: titleSchema,
  qty: z.int().min(1).max(BILLING_LIMITS.invoiceLineMaxQuantity),
  price: z
    .string()
    .regex(/^-?(0|[1-9]\d{0,9})\.\d{2}$/)
    .meta({ description: 'A decimal with two places; negative for a discount', example: '4.30' }),
  taxRate: taxRateSchema.optional(),
});

export const inputLinesSchema = z
  .array(z.union([ordinaryLineSchema, measuredLineSchema]))
  .min(1)
  .max(BILLING_LIMITS.invoiceLineMaxCount);

const duplicatePolicySchema = z.enum(['issue', 'reject', 'skip']).meta({
  id: 'DuplicatePolicy',
  description:
    'For an account that has an invoice with the same title, dueDate and amount that is not void. issue, the default, invoices it again. reject returns 409 with code invoice_duplicate, and so does skip when no other account is left',
});
export type DuplicatePolicy = z.infer<typeof duplicatePolicySchema>;

const invoiceContentSchema = z.object({
  clientId: clientIdSchema.meta({
    description: 'A repeated request with this value issues nothing, and returns the first result',
  }),
  title: titleSchema,
  dueDate: dateSchema,
  lines: inputLinesSchema,
  duplicatePolicy: duplicatePolicySchema.optional(),
});

export const issueInvoiceBodySchema = z.object({
  ...invoiceContentSchema.shape,
  billingAccountId: idSchema,
});
export type IssueInvoiceBody = z.infer<typeof issueInvoiceBodySchema>;

export const issueClassInvoicesBodySchema = z.object({
  ...invoiceContentSchema.shape,
  expectedCount: z.int().min(0).optional().meta({
    description: 'The number of students that the manager confirmed; any other answers 409',
  }),
});
export type IssueClassInvoicesBody = z.infer<typeof issueClassInvoicesBodySchema>;

export const issuedInvoiceSchema = z
  .object({ ...invoiceDetailSchema.shape, batch: invoiceBatchSchema })
  .meta({ id: 'IssuedInvoice' });

export const issuedInvoicesSchema = z
  .object({ invoiceCount: z.int(), totalAmount: amountSchema, batch: invoiceBatchSchema })
  .meta({ id: 'IssuedInvoices' });

export const savePreviewSchema = z
  .object({
    immediateIssues: z.array(
      z.object({ dueDate: dateSchema, invoiceCount: z.int(), totalAmount: amountSchema }),
    ),
    underbilledMonths: z
      .array(z.object({ month: monthSchema, amount: amountSchema }))
      .optional()
      .meta({
        description: 'The rent that saving adds to months that have an invoice. It is never issued',
      }),
  })
  .meta({ id: 'SavePreview', description: 'The invoices that saving would issue at once' });
export type SavePreview = z.infer<typeof savePreviewSchema>;
