import * as z from 'zod';
import {
  amountSchema,
  billingSectionSchema,
  dateSchema,
  idSchema,
} from '../../../common/schemas.js';
import { recordedPaymentSchema } from './accounts.schemas.js';

const accountNameSchema = z.object({
  id: idSchema,
  name: z.string(),
  className: z.string().nullable(),
});
export type AccountName = z.infer<typeof accountNameSchema>;

const openInvoiceSchema = z
  .object({
    id: idSchema,
    billingAccountId: idSchema,
    number: z.string(),
    title: z.string(),
    amountDue: amountSchema,
    issueDate: dateSchema,
    dueDate: dateSchema,
    hasOpenCheckout: z.boolean(),
  })
  .meta({ id: 'OpenInvoice' });
export type OpenInvoice = z.infer<typeof openInvoiceSchema>;

export const receivablesSchema = z
  .object({
    section: billingSectionSchema,
    account: accountNameSchema,
    siblings: z.array(accountNameSchema).meta({
      description: 'The accounts of the section that share an active parent or a contact address',
    }),
    invoices: z.array(openInvoiceSchema).meta({
      description:
        'The open invoices of the account and its siblings, in the order that credit pays them',
    }),
    creditAmount: amountSchema,
    refundDueAmount: amountSchema,
    firstOpenDate: dateSchema
      .nullable()
      .meta({ description: "The day after the section's latest closed month" }),
  })
  .meta({ id: 'Receivables' });
export type Receivables = z.infer<typeof receivablesSchema>;

export const paymentDetailSchema = z
  .object({
    ...recordedPaymentSchema.shape,
    shares: z
      .array(
        z.object({
          billingAccountId: idSchema,
          billingAccountName: z.string(),
          amount: amountSchema,
        }),
      )
      .meta({ description: 'What each account received of the payment' }),
  })
  .meta({ id: 'PaymentDetail' });
export type PaymentDetail = z.infer<typeof paymentDetailSchema>;

export const paymentSettingsSchema = z
  .object({
    allowsPartPayments: z
      .boolean()
      .meta({ description: 'Members can pay a part of an invoice online' }),
  })
  .meta({ id: 'PaymentSettings' });
export type PaymentSettings = z.infer<typeof paymentSettingsSchema>;

export const accountPaymentParamsSchema = z.object({ id: idSchema, paymentId: idSchema });
export const accountRefundParamsSchema = z.object({ id: idSchema, refundId: idSchema });
