import { z } from 'zod';
import { invoiceTotalsSchema } from '../billing/invoices.schemas.js';
import { userSchema } from '../users/users.schemas.js';

export const homeSchema = z
  .object({
    user: userSchema,
    invoiceTotals: invoiceTotalsSchema,
  })
  .meta({ id: 'Home' });
export type Home = z.infer<typeof homeSchema>;
