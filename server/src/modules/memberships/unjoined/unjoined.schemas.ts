import * as z from 'zod';
import { pageQuerySchema } from '../../../common/pagination.js';
import { billingSectionSchema, idSchema, timestampSchema } from '../../../common/schemas.js';

const unjoinedContactSchema = z
  .object({
    email: z.string(),
    status: z.enum(['invited', 'expired', 'not_invited', 'excluded']).meta({
      description:
        'excluded: withdrawn, rejected, revoked or without access to invoices. It is not invited again',
    }),
    invitedAt: timestampSchema.nullable(),
    isRejected: z.boolean().meta({ description: 'The mail server rejects the address' }),
  })
  .meta({ id: 'UnjoinedContact' });
export type UnjoinedContact = z.infer<typeof unjoinedContactSchema>;

export const unjoinedAccountSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    className: z.string().nullable(),
    isArchived: z.boolean().meta({ description: 'It is listed only for its open invoices' }),
    isAwaitingApproval: z.boolean().meta({ description: "A payer's membership is pending" }),
    contacts: z.array(unjoinedContactSchema),
  })
  .meta({ id: 'UnjoinedAccount', description: 'A billing account that has no payer' });
export type UnjoinedAccount = z.infer<typeof unjoinedAccountSchema>;

export const unjoinedTotalsSchema = z
  .object({
    accountCount: z.int(),
    invitableCount: z
      .int()
      .meta({ description: 'The invitations that inviting again would send now' }),
  })
  .meta({ id: 'UnjoinedTotals' });
export type UnjoinedTotals = z.infer<typeof unjoinedTotalsSchema>;

export const reinvitationSchema = z
  .object({ invitationCount: z.int() })
  .meta({ id: 'Reinvitation' });
export type Reinvitation = z.infer<typeof reinvitationSchema>;

export const unjoinedScopeSchema = z.object({ section: billingSectionSchema });

export const listUnjoinedQuerySchema = pageQuerySchema.extend(unjoinedScopeSchema.shape);
export type ListUnjoinedQuery = z.infer<typeof listUnjoinedQuerySchema>;
