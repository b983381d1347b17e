import * as z from 'zod';
import { idSchema } from '../../../common/schemas.js';

export const paymentReceiptParamsSchema = z.object({ id: idSchema, paymentId: idSchema });

export const statementQuerySchema = z.object({
  year: z.coerce.number().int().min(1970).max(2199).meta({ example: 2027 }),
});
