import { z } from 'zod';
import { createLineSchema } from '../../common/schemas.js';

const RETURN_URL_MAX_LENGTH = 500;

export const payInvoiceBodySchema = z.object({
  returnUrl: createLineSchema(RETURN_URL_MAX_LENGTH)
    .optional()
    .meta({ description: 'Must start with one of RETURN_URL_PREFIXES' }),
});

export const checkoutLinkSchema = z.object({ checkoutUrl: z.url() }).meta({ id: 'CheckoutLink' });
export type CheckoutLink = z.infer<typeof checkoutLinkSchema>;

export const webhookBodySchema = z.instanceof(Buffer);
