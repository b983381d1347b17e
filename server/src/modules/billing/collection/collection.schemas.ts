import * as z from 'zod';
import {
  amountSchema,
  billingSectionSchema,
  createTextSchema,
  dateSchema,
  idSchema,
} from '../../../common/schemas.js';
import { BILLING_LIMITS } from '../billing.limits.js';

const noteSchema = createTextSchema(BILLING_LIMITS.invoiceNoteMaxLength).meta({
  description: "Shown in the invoice's history, also to the account's members",
});

export const voidInvoiceBodySchema = z.object({ reason: noteSchema });

export const voidedInvoicesSchema = z
  .object({ invoiceCount: z.int(), totalAmount: amountSchema })
  .meta({ id: 'VoidedInvoices' });
export type VoidedInvoices = z.infer<typeof voidedInvoicesSchema>;

export const recordPaymentBodySchema = z.object({
  method: z.enum(['cash', 'bank_transfer']),
  paidOn: dateSchema.optional().meta({ description: 'When the money arrived; today by default' }),
  note: noteSchema.optional(),
});
export type RecordPaymentBody = z.infer<typeof recordPaymentBodySchema>;

export const reversePaymentBodySchema = z.object({ paymentId: idSchema, reason: noteSchema });
export type ReversePaymentBody = z.infer<typeof reversePaymentBodySchema>;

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
