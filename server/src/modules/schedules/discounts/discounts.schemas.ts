import * as z from 'zod';
import {
  amountSchema,
  billingSectionSchema,
  clientIdSchema,
  createLineSchema,
  dateSchema,
  idSchema,
} from '../../../common/schemas.js';
import { expectedVersionSchema, versionSchema } from '../../../common/versions.js';
import { positiveAmountSchema } from '../../billing/accounts/accounts.schemas.js';
import { BILLING_LIMITS } from '../../billing/billing.limits.js';

const percentSchema = z
  .string()
  .refine(text => /^\d{1,3}(\.\d{1,2})?$/.test(text) && Number(text) > 0 && Number(text) <= 100, {
    message: 'Expected more than 0 and at most 100, with up to two decimal places',
    params: { code: 'invalid_percent' },
  })
  .meta({
    description: 'Of the undiscounted total: up to 100, with two decimal places',
    example: '10',
  });

const discountFieldsSchema = z.object({
  title: createLineSchema(BILLING_LIMITS.invoiceTitleMaxLength),
  percent: percentSchema.nullable().default(null),
  amount: positiveAmountSchema.nullable().default(null),
  startDate: dateSchema.nullable().default(null),
  endDate: dateSchema.nullable().default(null),
});
export type DiscountFields = z.infer<typeof discountFieldsSchema>;

export const createDiscountBodySchema = discountFieldsSchema.extend({ clientId: clientIdSchema });
export type CreateDiscountBody = z.infer<typeof createDiscountBodySchema>;

export const updateDiscountBodySchema = discountFieldsSchema.extend({
  version: expectedVersionSchema,
});
export type UpdateDiscountBody = z.infer<typeof updateDiscountBodySchema>;

export const discountSchema = z
  .object({
    id: idSchema,
    section: billingSectionSchema,
    billingAccountId: idSchema,
    title: z.string(),
    percent: z.string().nullable(),
    amount: amountSchema.nullable(),
    startDate: dateSchema
      .nullable()
      .meta({ description: 'The first due date to which it applies' }),
    endDate: dateSchema.nullable().meta({ description: 'The last due date to which it applies' }),
    version: versionSchema,
  })
  .meta({ id: 'Discount', description: 'It has either a percent or an amount' });
export type Discount = z.infer<typeof discountSchema>;
