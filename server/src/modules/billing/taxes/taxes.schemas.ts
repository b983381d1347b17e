import * as z from 'zod';
import { amountSchema } from '../../../common/schemas.js';

export const taxRateSchema = z
  .string()
  .regex(/^\d{1,2}(\.\d{1,3})?$/)
  .overwrite(rate => String(Number(rate)))
  .meta({
    description: 'A percentage below 100 that the price includes. Trailing zeros are dropped',
    example: '19',
  });

export const taxSchema = z
  .object({ rate: z.string(), netAmount: amountSchema, taxAmount: amountSchema })
  .meta({ id: 'Tax' });
export type Tax = z.infer<typeof taxSchema>;
