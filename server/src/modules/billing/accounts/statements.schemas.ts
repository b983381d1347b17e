import * as z from 'zod';
import { billingSectionSchema } from '../../../common/schemas.js';
import { invoiceTotalsSchema } from '../invoices/invoices.schemas.js';
import { balanceSchema } from './accounts.schemas.js';

export const statementSummarySchema = z
  .object({
    ...balanceSchema.shape,
    section: billingSectionSchema,
    billingAccountName: z.string(),
    className: z.string().nullable(),
    invoiceTotals: invoiceTotalsSchema,
    years: z.array(z.int()).meta({
      description:
        'From the year of the latest entry back to that of the first. Empty without entries',
    }),
  })
  .meta({ id: 'StatementSummary' });
export type StatementSummary = z.infer<typeof statementSummarySchema>;
