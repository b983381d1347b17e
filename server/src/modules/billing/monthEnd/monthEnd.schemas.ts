import * as z from 'zod';
import { pageQuerySchema } from '../../../common/pagination.js';
import {
  amountSchema,
  billingSectionSchema,
  dateSchema,
  idSchema,
  type BillingSection,
} from '../../../common/schemas.js';
import { exportFormatSchema } from '../reports/exportFiles.js';
import { monthSchema } from '../reports/reports.schemas.js';

/** Both dates are included. */
export type ReportPeriod = { section: BillingSection; firstDate: string; lastDate: string };

export const sectionMonthSchema = z.object({ section: billingSectionSchema, month: monthSchema });
export type SectionMonth = z.infer<typeof sectionMonthSchema>;

export const exportEntriesQuerySchema = sectionMonthSchema.extend({ format: exportFormatSchema });
export type ExportEntriesQuery = z.infer<typeof exportEntriesQuerySchema>;

const debtsSchema = z
  .object({
    notYetDue: amountSchema,
    upTo30DaysLate: amountSchema,
    upTo60DaysLate: amountSchema,
    over60DaysLate: amountSchema,
  })
  .meta({ id: 'DebtsByAge' });
export type Debts = z.infer<typeof debtsSchema>;

export const monthReportSchema = z
  .object({
    asOfDate: dateSchema.meta({
      description: 'The last day of the month, or today in the current one',
    }),
    status: z.enum(['running', 'finished', 'closed']),
    openingBalance: amountSchema,
    invoicedAmount: amountSchema,
    creditedAmount: amountSchema.meta({ description: 'Credit notes and voids' }),
    receivedAmount: amountSchema.meta({ description: 'Less reversed payments' }),
    refundedAmount: amountSchema.meta({ description: 'Less reversed refunds' }),
    closingBalance: amountSchema.meta({
      description: 'Also the debts, less creditAmount and refundDueAmount',
    }),
    debts: debtsSchema,
    creditAmount: amountSchema,
    refundDueAmount: amountSchema,
    receivedByMethod: z.array(
      z.object({ method: z.enum(['online', 'cash', 'bank_transfer']), amount: amountSchema }),
    ),
    taxes: z
      .array(z.object({ rate: z.string(), netAmount: amountSchema, taxAmount: amountSchema }))
      .meta({ description: 'Of the invoices, less credit notes and voids' }),
  })
  .meta({ id: 'MonthReport' });
export type MonthReport = z.infer<typeof monthReportSchema>;

export const debtorSchema = z
  .object({
    id: idSchema.meta({ description: 'The billing account' }),
    name: z.string(),
    className: z.string().nullable(),
    payerNames: z.array(z.string()),
    amount: amountSchema,
    debts: debtsSchema,
  })
  .meta({ id: 'Debtor' });
export type Debtor = z.infer<typeof debtorSchema>;

export const listDebtorsQuerySchema = pageQuerySchema.extend(sectionMonthSchema.shape);
export type ListDebtorsQuery = z.infer<typeof listDebtorsQuerySchema>;

export const debtorCursorSchema = z.object({ amount: amountSchema.max(20), id: idSchema });
export type DebtorCursor = z.infer<typeof debtorCursorSchema>;
