import * as z from 'zod';
import { LIMITS } from '../../common/limits.js';
import { createLineSchema, emailSchema, idSchema } from '../../common/schemas.js';
import { userSchema } from '../users/users.schemas.js';

const PHONE_MAX_LENGTH = 40;
const TOKEN_MAX_LENGTH = 100;

export const requestCodeBodySchema = z
  .object({
    email: emailSchema.optional(),
    phone: createLineSchema(PHONE_MAX_LENGTH).optional(),
    unlockKey: createLineSchema(TOKEN_MAX_LENGTH).optional().meta({
      description:
        'Sent to the recipient with a 429. Its holder has a separate code and separate limits, until one sign-in succeeds',
    }),
  })
  .meta({ description: 'Exactly one of email and phone' });
export type RequestCodeBody = z.infer<typeof requestCodeBodySchema>;

export const oneTimeCodeSchema = z.string().trim().length(LIMITS.codeLength).regex(/^\d+$/);

export const verifyCodeBodySchema = requestCodeBodySchema.extend({
  code: oneTimeCodeSchema,
  guestToken: z
    .string()
    .max(TOKEN_MAX_LENGTH)
    .optional()
    .meta({ description: "Moves this guest's records to the user, and revokes the token" }),
});
export type VerifyCodeBody = z.infer<typeof verifyCodeBodySchema>;

export const sessionSchema = z
  .object({ accessToken: z.string(), user: userSchema })
  .meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;

export const guestSessionSchema = z
  .object({ accessToken: z.string(), guestId: idSchema })
  .meta({ id: 'GuestSession' });
export type GuestSession = z.infer<typeof guestSessionSchema>;
