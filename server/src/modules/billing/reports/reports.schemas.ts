import * as z from 'zod';
import { pageQuerySchema } from '../../../common/pagination.js';
import {
  amountSchema,
  billingSectionSchema,
  idSchema,
  searchSchema,
} from '../../../common/schemas.js';
import { exportFormatSchema } from './exportFiles.js';

export const monthSchema = z
  .string()
  .regex(/^2[01]\d{2}-(0[1-9]|1[0-2])$/)
  .meta({ example: '2027-01' });

export const billingPeriodSchema = z.object({
  section: billingSectionSchema,
  month: monthSchema.optional().meta({
    description:
      'Selects the invoices that became paid or void in this month, and the open ones issued by its end',
  }),
});
export type BillingPeriod = z.infer<typeof billingPeriodSchema>;

const billingFilterSchema = z.object({
  ...billingPeriodSchema.shape,
  billingAccountId: idSchema.optional(),
  batchId: idSchema.optional(),
  status: z.enum(['overdue', 'unpaid', 'paid', 'refund_due', 'void']).optional(),
  search: searchSchema.optional().meta({
    description:
      "Words of the title, the account's name or its class; a whole externalId; or an invoice number",
  }),
});
export type BillingFilter = z.infer<typeof billingFilterSchema>;

export const exportInvoicesQuerySchema = billingFilterSchema.extend({ format: exportFormatSchema });

export const listSectionInvoicesQuerySchema = z.object({
  ...pageQuerySchema.shape,
  ...billingFilterSchema.shape,
});
export type ListSectionInvoicesQuery = z.infer<typeof listSectionInvoicesQuerySchema>;

export const billingTotalsSchema = z
  .object({
    invoicedAmount: amountSchema.meta({
      description: 'The month report’s invoicedAmount',
    }),
    creditedAmount: amountSchema.meta({ description: 'The month report’s creditedAmount' }),
    collectedAmount: amountSchema.meta({ description: 'The month report’s receivedAmount' }),
    unpaidAmount: amountSchema,
    unpaidCount: z.int(),
    overdueAmount: amountSchema,
    overdueCount: z.int(),
    refundDueCount: z.int().meta({ description: 'Invoices with a refund due, in any month' }),
  })
  .meta({ id: 'BillingTotals' });
export type BillingTotals = z.infer<typeof billingTotalsSchema>;
