import * as z from 'zod';
import { pageQuerySchema } from '../../common/pagination.js';
import {
  amountSchema,
  clientIdSchema,
  createLineSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  searchSchema,
} from '../../common/schemas.js';
import { expectedVersionSchema, versionSchema } from '../../common/versions.js';
import { positiveAmountSchema } from '../billing/accounts/accounts.schemas.js';
import { BILLING_LIMITS } from '../billing/billing.limits.js';
import { exportFormatSchema } from '../billing/reports/exportFiles.js';
import { OFFER_LIMITS } from './offers.limits.js';

const offerStudentStatusSchema = z
  .enum(['unanswered', 'unpaid', 'paid', 'credited', 'declined', 'withdrawn'])
  .meta({
    id: 'OfferStudentStatus',
    description: 'unpaid, paid and credited are going. Voiding the invoice withdraws the student',
  });
export type OfferStudentStatus = z.infer<typeof offerStudentStatusSchema>;

export const GOING_STATUSES: OfferStudentStatus[] = ['unpaid', 'paid', 'credited'];

export const offerStudentSchema = z
  .object({
    id: z.string().meta({ description: 'Unique for each offer and student' }),
    billingAccountId: idSchema,
    name: z.string(),
    className: z.string().nullable(),
    hasPayer: z.boolean().meta({ description: 'A member can see the offer and respond' }),
    status: offerStudentStatusSchema,
    invoiceId: idSchema.nullable(),
    responderName: z.string().nullable(),
    respondedOn: dateSchema.nullable(),
  })
  .meta({ id: 'OfferStudent' });
export type OfferStudent = z.infer<typeof offerStudentSchema>;

export type NamedStudent = Pick<OfferStudent, 'billingAccountId' | 'name'>;

const offerTotalsSchema = z
  .object({
    goingCount: z.int(),
    paidCount: z.int(),
    unpaidCount: z.int(),
    declinedCount: z.int().meta({ description: 'Includes those withdrawn' }),
    unansweredCount: z.int(),
    amountDue: amountSchema,
  })
  .meta({ id: 'OfferTotals' });
export type OfferTotals = z.infer<typeof offerTotalsSchema>;

export const offerSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    description: z.string(),
    price: amountSchema,
    deadline: dateSchema.meta({ description: 'The last day on which a member can respond' }),
    capacity: z.int().nullable(),
    remainingCapacity: z.int().nullable(),
    classes: z.array(z.object({ id: idSchema, name: z.string() })),
    status: z.enum(['open', 'closed', 'cancelled']),
    cancellationReason: z.string().nullable(),
    lastRemindedOn: dateSchema.nullable(),
    ownStudents: z
      .array(offerStudentSchema)
      .meta({ description: 'Those that the caller pays for' }),
    totals: offerTotalsSchema.optional(),
    version: versionSchema,
  })
  .meta({ id: 'Offer', description: 'Only a manager gets totals' });
export type Offer = z.infer<typeof offerSchema>;

export const openOfferSchema = z
  .object({
    offerId: idSchema,
    title: z.string(),
    price: amountSchema,
    deadline: dateSchema,
    billingAccountId: idSchema,
    billingAccountName: z.string(),
    status: offerStudentStatusSchema,
  })
  .meta({ id: 'OpenOffer' });
export type OpenOffer = z.infer<typeof openOfferSchema>;

export type ListOffersQuery = z.infer<typeof pageQuerySchema>;

export const offerCursorSchema = z.object({ deadline: dateSchema, id: idSchema });
export type OfferCursor = z.infer<typeof offerCursorSchema>;

export const listOfferStudentsQuerySchema = pageQuerySchema.extend({
  status: z
    .enum(['going', 'paid', 'unpaid', 'declined', 'withdrawn', 'unanswered'])
    .optional()
    .meta({ description: 'declined includes withdrawn' }),
  search: searchSchema.optional(),
});
export type ListOfferStudentsQuery = z.infer<typeof listOfferStudentsQuerySchema>;

export const exportOfferQuerySchema = z.object({ format: exportFormatSchema });

const offerFieldsSchema = z.object({
  title: createLineSchema(BILLING_LIMITS.invoiceTitleMaxLength),
  description: createTextSchema(OFFER_LIMITS.offerDescriptionMaxLength),
  price: positiveAmountSchema,
  deadline: dateSchema,
  capacity: z.int().min(1).max(OFFER_LIMITS.offerStudentMaxCount).nullable().default(null),
  classIds: z.array(idSchema).min(1).max(OFFER_LIMITS.offerClassMaxCount),
});
export type OfferFields = z.infer<typeof offerFieldsSchema>;

export const createOfferBodySchema = offerFieldsSchema.extend({ clientId: clientIdSchema });
export type CreateOfferBody = z.infer<typeof createOfferBodySchema>;

export const updateOfferBodySchema = offerFieldsSchema.extend({ version: expectedVersionSchema });
export type UpdateOfferBody = z.infer<typeof updateOfferBodySchema>;

export const offerResponseBodySchema = z.object({ billingAccountId: idSchema });
export type OfferResponseBody = z.infer<typeof offerResponseBodySchema>;

export const acceptOfferBodySchema = offerResponseBodySchema.extend({
  expectedPrice: positiveAmountSchema.optional().meta({
    description: 'The price that the caller has seen. Another one returns 409 offer_price_changed',
  }),
});
export type AcceptOfferBody = z.infer<typeof acceptOfferBodySchema>;

export const cancelOfferBodySchema = z.object({
  reason: createTextSchema(BILLING_LIMITS.invoiceNoteMaxLength),
  isRefundDue: z
    .boolean()
    .default(true)
    .meta({ description: 'What was paid becomes refund due. False keeps it as credit' }),
});
export type CancelOfferBody = z.infer<typeof cancelOfferBodySchema>;

export const sentOfferRemindersSchema = z
  .object({ studentCount: z.int() })
  .meta({ id: 'SentOfferReminders' });
