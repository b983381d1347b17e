import * as z from 'zod';
import { isEmailAddress, normalizeEmailAddress } from './emailAddresses.js';
import { LIMITS } from './limits.js';

const CLIENT_ID_MAX_LENGTH = 100;

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

export const sectionSchema = z
  .enum(['school', 'apartment', 'office', 'expert', 'city'])
  .meta({ id: 'Section' });
export type Section = z.infer<typeof sectionSchema>;

export const billingSectionSchema = sectionSchema
  .extract(['school', 'apartment', 'office'])
  .meta({ id: 'BillingSection' });
export type BillingSection = z.infer<typeof billingSectionSchema>;

export const amountSchema = z
  .string()
  .regex(/^-?\d+\.\d{2}$/)
  .meta({ description: 'A decimal with two places', example: '1250.50' });

// PostgreSQL rejects year 0, which ISO 8601 allows.
function hasSupportedYear(isoDate: string): boolean {
  return isoDate >= '1970' && isoDate < '2200';
}

// ISO 8601 also allows fractions of any length and offsets up to 23:59, which PostgreSQL rejects.
function hasSupportedFractionAndOffset(timestamp: string): boolean {
  return /T[\d:]+(\.\d{1,9})?(Z|[+-](0\d|1[0-4]):\d\d)$/.test(timestamp);
}

export const dateSchema = z.iso
  .date()
  .refine(hasSupportedYear, 'Expected a year from 1970 to 2199');
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .refine(hasSupportedYear, 'Expected a year from 1970 to 2199')
  .refine(
    hasSupportedFractionAndOffset,
    'Expected at most 9 fractional digits and an offset under 15 hours',
  );

export const emailSchema = z
  .string()
  .trim()
  .max(LIMITS.emailMaxLength, { abort: true })
  .refine(isEmailAddress, {
    message: 'Expected an email address',
    params: { code: 'invalid_email' },
  })
  .overwrite(normalizeEmailAddress);

// U+2800 is the blank Braille pattern, which Unicode classes as a symbol.
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Cf}\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u;

function clearInvisibleText(text: string): string {
  return VISIBLE_CHARACTER_PATTERN.test(text) ? text : '';
}

/**
 * One trimmed line with a visible character, in which a tab becomes a space. PostgreSQL cannot
 * store NUL characters or lone surrogates.
 */
export function createLineSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .overwrite(text => clearInvisibleText(text).replaceAll('\t', ' '))
    .min(1)
    .max(maxLength)
    .refine(text => !/[\p{Cc}\p{Cs}]/u.test(text), 'Expected text without control characters');
}

/** Trimmed text with a visible character. It may have line breaks and tabs. */
export function createTextSchema(maxLength: number, minLength: number = 1): z.ZodString {
  return z
    .string()
    .trim()
    .overwrite(clearInvisibleText)
    .min(minLength)
    .max(maxLength)
    .refine(
      text => !/(?![\t\n\r])[\p{Cc}\p{Cs}]/u.test(text),
      'Expected text without control characters',
    );
}

/** An idempotency key that the client generates. */
export const clientIdSchema = createLineSchema(CLIENT_ID_MAX_LENGTH);

export const searchSchema = createLineSchema(LIMITS.searchMaxLength);

const fieldErrorSchema = z
  .object({
    code: z.string(),
    message: z.string(),
    limit: z.number().optional().meta({ description: 'The bound that the value is outside' }),
  })
  .meta({ id: 'FieldError' });
export type FieldError = z.infer<typeof fieldErrorSchema>;

export const problemSchema = z
  .object({
    type: z.string(),
    title: z.string(),
    status: z.int(),
    code: z.string(),
    detail: z.string(),
    fieldErrors: z
      .record(z.string(), fieldErrorSchema)
      .optional()
      .meta({ description: 'With status 422, by dotted field path' }),
    params: z
      .record(z.string(), z.union([z.string(), z.number()]))
      .optional()
      .meta({ description: 'Values for the translated message of the code, such as a limit' }),
    retryAfterSeconds: z.int().optional(),
    isUnlockKeySent: z.boolean().optional().meta({
      description: 'With status 429 from sign-in: the recipient has a key that lifts the limit',
    }),
    payerName: z
      .string()
      .nullable()
      .optional()
      .meta({ description: 'With code payment_in_progress' }),
  })
  .meta({ id: 'Problem' });
export type Problem = z.infer<typeof problemSchema>;
