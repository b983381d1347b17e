import * as z from 'zod';
import {
  amountSchema,
  billingSectionSchema,
  clientIdSchema,
  idSchema,
} from '../../../common/schemas.js';
import {
  noteSchema,
  paymentFieldsSchema,
  positiveAmountSchema,
} from '../accounts/accounts.schemas.js';

export const voidInvoiceBodySchema = z.object({ reason: noteSchema });

export const voidedInvoicesSchema = z
  .object({ invoiceCount: z.int(), totalAmount: amountSchema })
  .meta({ id: 'VoidedInvoices' });
export type VoidedInvoices = z.infer<typeof voidedInvoicesSchema>;

export const recordPaymentBodySchema = paymentFieldsSchema.extend({
  clientId: clientIdSchema.optional(),
  amount: positiveAmountSchema
    .optional()
    .meta({ description: "The amount due by default. A surplus becomes the account's credit" }),
});
export type RecordPaymentBody = z.infer<typeof recordPaymentBodySchema>;

export const markRefundedBodySchema = z.object({ paymentId: idSchema });

export const reminderScopeSchema = z.object({ section: billingSectionSchema });

export const sentRemindersSchema = z
  .object({
    invoiceCount: z.int(),
    isQueued: z.boolean().meta({
      description: 'A job is sending them. GET /billing/reminder-run has its progress',
    }),
  })
  .meta({ id: 'SentReminders' });
export type SentReminders = z.infer<typeof sentRemindersSchema>;

export const reminderRunSchema = z
  .object({
    isRunning: z.boolean(),
    invoiceCount: z.int().meta({ description: 'The invoices to remind when the job started' }),
    sentCount: z.int(),
  })
  .meta({ id: 'ReminderRun' });
export type ReminderRun = z.infer<typeof reminderRunSchema>;
