import * as z from 'zod';
import { LIMITS } from '../../common/limits.js';
import { createLineSchema, emailSchema, idSchema, timestampSchema } from '../../common/schemas.js';
import { userSchema } from '../users/users.schemas.js';

const DEVICE_NAME_MAX_LENGTH = 80;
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
  deviceName: createLineSchema(DEVICE_NAME_MAX_LENGTH)
    .optional()
    .meta({ description: "Names the phone in the user's list of sessions" }),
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

export const deviceSessionSchema = z
  .object({
    id: idSchema,
    deviceName: z.string().nullable(),
    isCurrent: z.boolean().meta({ description: "The session of the request's access token" }),
    createdAt: timestampSchema.nullable().meta({ description: 'Null when it was not recorded' }),
    lastUsedAt: timestampSchema.meta({ description: 'Up to an hour before the latest request' }),
  })
  .meta({ id: 'DeviceSession' });
export type DeviceSession = z.infer<typeof deviceSessionSchema>;

export const sessionCursorSchema = z.object({
  isCurrent: z.boolean(),
  lastUsedAt: timestampSchema,
  id: idSchema,
});
export type SessionCursor = z.infer<typeof sessionCursorSchema>;

export const requestEmailChangeBodySchema = z.object({
  email: emailSchema.meta({ description: 'The new address' }),
});

export const changeEmailBodySchema = requestEmailChangeBodySchema.extend({
  currentCode: oneTimeCodeSchema.meta({ description: 'Sent to the current address' }),
  newCode: oneTimeCodeSchema.meta({ description: 'Sent to the new address' }),
});
export type ChangeEmailBody = z.infer<typeof changeEmailBodySchema>;
