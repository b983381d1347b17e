import * as z from 'zod';
import { amountSchema, dateSchema, idSchema } from '../../../common/schemas.js';
import { expectedVersionSchema } from '../../../common/versions.js';
import { positiveAmountSchema } from '../../billing/accounts/accounts.schemas.js';
import { monthSchema } from '../../billing/reports/reports.schemas.js';
import { taxRateSchema } from '../../billing/taxes/taxes.schemas.js';
import { CONTRACT_LIMITS } from '../contracts.limits.js';

const dueDaySchema = z.int().min(1).max(31).meta({
  description:
    'A day past the end of a month is its last day. Rent is never due before the contract starts',
});

const rentChangeSchema = z
  .object({ month: monthSchema, amount: positiveAmountSchema })
  .meta({ id: 'RentChange', description: 'The monthly amount from this month on' });

export const rentSchema = z
  .object({
    amount: amountSchema.meta({ description: 'For a whole month, until the first change' }),
    dueDay: dueDaySchema,
    firstMonth: monthSchema,
    taxRate: z.string().optional(),
    changes: z.array(rentChangeSchema).meta({ description: 'Earliest first' }),
  })
  .meta({ id: 'Rent' });
export type Rent = z.infer<typeof rentSchema>;

export const rentFieldsSchema = z.object({
  amount: positiveAmountSchema,
  dueDay: dueDaySchema,
  firstMonth: monthSchema.optional().meta({
    description:
      "The first month to invoice. By default the stored one, or else next month or the contract's later first month",
  }),
  taxRate: taxRateSchema.optional(),
  changes: z.array(rentChangeSchema).max(CONTRACT_LIMITS.rentChangeMaxCount).default([]),
});
export type RentFields = z.infer<typeof rentFieldsSchema>;

export const setRentBodySchema = rentFieldsSchema.extend({ version: expectedVersionSchema });
export type SetRentBody = z.infer<typeof setRentBodySchema>;

export const previewTermBodySchema = z.object({
  billingAccountId: idSchema,
  startDate: dateSchema,
  endDate: dateSchema,
  isReopened: z.boolean().optional().meta({ description: 'Ignores an early end' }),
});
export type PreviewTermBody = z.infer<typeof previewTermBodySchema>;

export const previewLeavingBodySchema = z.object({
  leavingOn: dateSchema.nullable().meta({ description: 'Null for restoring the account' }),
});

export const rentPeriodSchema = z
  .object({ month: monthSchema, dueDate: dateSchema, amount: amountSchema })
  .meta({ id: 'RentPeriod' });
export type RentPeriod = z.infer<typeof rentPeriodSchema>;

export const rentPeriodCursorSchema = z.object({ month: monthSchema });

export const rentStatusSchema = z
  .object({
    nextPayment: z
      .object({ ...rentPeriodSchema.shape, invoiceId: idSchema.nullable() })
      .nullable()
      .meta({
        description:
          'What is still due on the earliest open rent invoice, or else the next month to be issued',
      }),
    overbilledMonths: z
      .array(z.object({ month: monthSchema, invoiceId: idSchema, amount: amountSchema }))
      .meta({
        description:
          'For managers: rent that was invoiced for days outside the term, less its credit notes',
      }),
  })
  .meta({ id: 'RentStatus' });
export type RentStatus = z.infer<typeof rentStatusSchema>;
