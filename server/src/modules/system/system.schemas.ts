import * as z from 'zod';
import { requestCatalogSchema } from '../requests/requestCatalog.js';
import { PUBLIC_LIMITS } from './publicLimits.js';

const limitsSchema = z.object(
  Object.fromEntries(Object.keys(PUBLIC_LIMITS).map(name => [name, z.int()])),
);

const bankAccountSchema = z.object({
  holder: z.string(),
  iban: z.string(),
  bic: z.string().nullable(),
});

export const publicConfigSchema = z
  .object({
    timeZone: z.string(),
    currency: z.string(),
    isPhoneSignInEnabled: z.boolean(),
    isOnlinePaymentEnabled: z.boolean(),
    bankAccount: bankAccountSchema.nullable(),
    limits: limitsSchema,
    requests: requestCatalogSchema,
  })
  .meta({ id: 'Config' });
export type PublicConfig = z.infer<typeof publicConfigSchema>;

export const healthSchema = z.object({ status: z.literal('ok') });
