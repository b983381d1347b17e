import * as z from 'zod';
import { pageQuerySchema } from '../../../common/pagination.js';
import {
  amountSchema,
  dateSchema,
  idSchema,
  sectionSchema,
  timestampSchema,
} from '../../../common/schemas.js';

export const invoiceBatchSchema = z
  .object({
    id: idSchema.meta({
      description: "The batch of an import, or of a schedule's period, has the id of that record",
    }),
    section: sectionSchema,
    kind: z.enum(['account', 'class', 'import', 'schedule']),
    name: z.string().nullable().meta({
      description: 'The name of the account, the class or the file at the time of issue, if known',
    }),
    issuerName: z.string().nullable(),
    createdAt: timestampSchema,
    firstInvoice: z.object({
      id: idSchema,
      number: z.string(),
      title: z.string(),
      dueDate: dateSchema,
    }),
    invoiceCount: z.int(),
    totalAmount: amountSchema.meta({
      description: 'The sum of the unpaid, paid, credited and void amounts',
    }),
    unpaidCount: z
      .int()
      .meta({ description: 'Includes part-paid, overdue, pending and failed invoices' }),
    unpaidAmount: amountSchema.meta({ description: 'What is still due' }),
    partPaidCount: z.int(),
    pendingCount: z.int(),
    paidCount: z.int(),
    paidAmount: amountSchema.meta({ description: 'Includes part payments' }),
    creditedCount: z.int().meta({ description: 'Invoices settled only by credit notes' }),
    creditedAmount: amountSchema.meta({ description: 'Includes partly credited invoices' }),
    voidableCount: z.int().meta({
      description:
        'Invoices without a credit note that are open, or paid only by credit applied at issue',
    }),
    voidCount: z.int(),
    voidAmount: amountSchema,
  })
  .meta({
    id: 'InvoiceBatch',
    description: 'The invoices that one request, one import or one period of a schedule issued',
  });
export type InvoiceBatch = z.infer<typeof invoiceBatchSchema>;

export const listInvoiceBatchesQuerySchema = z.object({
  ...pageQuerySchema.shape,
  section: sectionSchema,
  invoiceId: idSchema.optional().meta({ description: 'Selects the batch of this invoice' }),
});
export type ListInvoiceBatchesQuery = z.infer<typeof listInvoiceBatchesQuerySchema>;

export const batchCursorSchema = z.object({ createdAt: timestampSchema, id: idSchema });
export type BatchCursor = z.infer<typeof batchCursorSchema>;
