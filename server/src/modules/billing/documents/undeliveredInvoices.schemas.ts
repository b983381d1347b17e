import * as z from 'zod';
import { amountSchema, billingSectionSchema } from '../../../common/schemas.js';

export const undeliveredTotalsQuerySchema = z.object({ section: billingSectionSchema });

export const undeliveredPdfQuerySchema = undeliveredTotalsQuerySchema.extend({
  part: z.coerce.number().int().min(1).max(100_000).default(1),
});
export type UndeliveredPdfQuery = z.infer<typeof undeliveredPdfQuerySchema>;

export const undeliveredTotalsSchema = z
  .object({
    invoiceCount: z.int(),
    amountDue: amountSchema,
    partCount: z.int().meta({ description: 'The number of PDFs that hold these invoices' }),
  })
  .meta({ id: 'UndeliveredInvoiceTotals' });
export type UndeliveredTotals = z.infer<typeof undeliveredTotalsSchema>;
