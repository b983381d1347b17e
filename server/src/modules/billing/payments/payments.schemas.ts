import * as z from 'zod';
import { amountSchema, createLineSchema, idSchema } from '../../../common/schemas.js';
import { positiveAmountSchema } from '../accounts/accounts.schemas.js';
import { BILLING_LIMITS } from '../billing.limits.js';

const RETURN_URL_MAX_LENGTH = 500;

const checkoutFieldsSchema = z.object({
  returnUrl: createLineSchema(RETURN_URL_MAX_LENGTH)
    .optional()
    .meta({ description: 'Must start with one of RETURN_URL_PREFIXES' }),
});

export const payInvoiceBodySchema = checkoutFieldsSchema.extend({
  amount: positiveAmountSchema
    .optional()
    .meta({ description: 'Less than amountDue only where the account allows part payments' }),
});

export const payInvoicesBodySchema = checkoutFieldsSchema.extend({
  invoiceIds: z
    .array(idSchema)
    .min(1)
    .max(BILLING_LIMITS.paymentMaxInvoiceCount)
    .refine(ids => new Set(ids).size === ids.length, 'Expected each id once')
    .meta({ description: 'Invoices of one section' }),
});

export const checkoutLinkSchema = z.object({ checkoutUrl: z.url() }).meta({ id: 'CheckoutLink' });
export type CheckoutLink = z.infer<typeof checkoutLinkSchema>;

export const paymentReviewSchema = z
  .object({
    paymentId: idSchema.meta({ description: 'Also identifies the checkout at the provider' }),
    amount: amountSchema.meta({ description: 'The total of the payment, for all its invoices' }),
    payerName: z.string().nullable(),
    reason: z.enum(['amount_mismatch', 'unknown_checkout', 'no_result']),
    reportedAmount: amountSchema.nullable(),
    reportedCurrency: z.string().nullable(),
  })
  .meta({ id: 'PaymentReview' });
export type PaymentReview = z.infer<typeof paymentReviewSchema>;

export const webhookBodySchema = z.instanceof(Buffer);
