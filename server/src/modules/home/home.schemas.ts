import { z } from 'zod';
import { invoiceTotalsSchema } from '../billing/invoices.schemas.js';
import { unreadCountSchema } from '../notifications/notifications.schemas.js';
import { userSchema } from '../users/users.schemas.js';

export const homeSchema = z
  .object({
    user: userSchema,
    invoiceTotals: invoiceTotalsSchema,
    unreadCounts: z.array(unreadCountSchema),
  })
  .meta({ id: 'Home' });
export type Home = z.infer<typeof homeSchema>;
