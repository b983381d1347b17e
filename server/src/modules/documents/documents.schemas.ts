import * as z from 'zod';
import { LIMITS } from '../../common/limits.js';
import { pageQuerySchema } from '../../common/pagination.js';
import {
  clientIdSchema,
  createLineSchema,
  createTextSchema,
  idSchema,
  searchSchema,
  timestampSchema,
} from '../../common/schemas.js';
import { oneTimeCodeSchema } from '../auth/auth.schemas.js';
import { uploadUrlSchema } from '../files/files.schemas.js';
import { DOCUMENT_LIMITS } from './documents.limits.js';

export const SIGNATURE_MEDIA_TYPE = 'application/pkcs7-signature';

const documentStatusSchema = z
  .enum(['awaiting', 'signed', 'declined', 'withdrawn'])
  .meta({ id: 'DocumentStatus', description: 'Only staff see a withdrawn document' });

export const signDocumentSchema = z
  .object({
    id: idSchema,
    expertId: idSchema,
    expertName: z.string().meta({ description: 'Once signed, the name inside the signature' }),
    senderName: z.string().nullable(),
    title: z.string(),
    status: documentStatusSchema,
    pdfUrl: z.string().meta({ description: 'Relative to the API' }),
    signatureUrl: z.string().nullable().meta({ description: 'Relative to the API' }),
    signedPdfUrl: z.string().nullable().meta({
      description:
        'Relative to the API. Null while there is no such copy, as for a PDF that is encrypted or certified against changes',
    }),
    createdAt: timestampSchema,
    signedAt: timestampSchema.nullable(),
    closedAt: timestampSchema
      .nullable()
      .meta({ description: 'When it was signed, declined or withdrawn' }),
    declineReason: z.string().nullable(),
    withdrawalReason: z.enum(['membership_revoked', 'account_deleted']).nullable().meta({
      description:
        'Set when the expert left before signing. After account_deleted, pdfUrl returns 404',
    }),
  })
  .meta({ id: 'SignDocument' });
export type SignDocument = z.infer<typeof signDocumentSchema>;

export const listDocumentsQuerySchema = z.object({
  ...pageQuerySchema.shape,
  scope: z
    .enum(['own', 'all'])
    .default('own')
    .meta({ description: 'own: sent to the caller. all: sent to any expert, for staff' }),
  status: documentStatusSchema.optional(),
});
export type ListDocumentsQuery = z.infer<typeof listDocumentsQuerySchema>;

export const documentCursorSchema = z.object({
  isAwaiting: z.boolean(),
  createdAt: timestampSchema,
  id: idSchema,
});
export type DocumentCursor = z.infer<typeof documentCursorSchema>;

export const createDocumentBodySchema = z.object({
  clientId: clientIdSchema,
  expertId: idSchema,
  title: createLineSchema(DOCUMENT_LIMITS.documentTitleMaxLength),
  pdfUrl: uploadUrlSchema,
});
export type CreateDocumentBody = z.infer<typeof createDocumentBodySchema>;

export const declineDocumentBodySchema = z.object({
  reason: createTextSchema(DOCUMENT_LIMITS.documentDeclineReasonMaxLength),
});

export const signDocumentBodySchema = z.object({ code: oneTimeCodeSchema });

export const requestCodeQuerySchema = z.object({
  onValidCode: z
    .enum(['replace', 'keep'])
    .default('replace')
    .meta({ description: 'With "keep", nothing is sent while a delivered code is still valid' }),
});
export type RequestCodeQuery = z.infer<typeof requestCodeQuerySchema>;

export const codeDeliverySchema = z
  .object({
    kind: z.enum(['email', 'phone']),
    recipient: z.string(),
    isNew: z.boolean().meta({ description: 'False when an earlier code was kept' }),
    remainingSeconds: z.int().meta({ description: 'Until the code expires' }),
  })
  .meta({ id: 'CodeDelivery' });
export type CodeDelivery = z.infer<typeof codeDeliverySchema>;

export const signingStateSchema = z
  .object({
    isAvailable: z
      .boolean()
      .meta({ description: 'False when the operator has no key with a valid certificate' }),
    certificateExpiresAt: timestampSchema.nullable().meta({ description: 'Null without a key' }),
    remainingAttemptCount: z.int(),
    remainingLockSeconds: z.int().meta({ description: 'Zero when signing is not locked' }),
  })
  .meta({ id: 'SigningState' });
export type SigningState = z.infer<typeof signingStateSchema>;

export const recipientSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    email: z.string().nullable(),
    phone: z.string().nullable(),
  })
  .meta({ id: 'DocumentRecipient', description: 'An active expert' });
export type Recipient = z.infer<typeof recipientSchema>;

export const listRecipientsQuerySchema = z.object({
  ...pageQuerySchema.shape,
  search: searchSchema.optional(),
});
export type ListRecipientsQuery = z.infer<typeof listRecipientsQuerySchema>;

// An expert without a display name is listed under an email address, which can be longer.
export const recipientCursorSchema = z.object({
  name: createLineSchema(LIMITS.emailMaxLength),
  id: idSchema,
});
export type RecipientCursor = z.infer<typeof recipientCursorSchema>;
