import * as z from 'zod';
import type { pageQuerySchema } from '../../common/pagination.js';
import { idSchema, timestampSchema } from '../../common/schemas.js';
import { cursorTimeSchema } from './threads.schemas.js';

export const blockedUserSchema = z
  .object({
    id: idSchema.meta({ description: 'A user id' }),
    name: z.string().nullable(),
    blockedAt: timestampSchema,
  })
  .meta({ id: 'BlockedUser' });
export type BlockedUser = z.infer<typeof blockedUserSchema>;

export const blockUserBodySchema = z.object({ userId: idSchema });

export type ListBlockedUsersQuery = z.infer<typeof pageQuerySchema>;

export const blockCursorSchema = z.object({ blockedAt: cursorTimeSchema, id: idSchema });
export type BlockCursor = z.infer<typeof blockCursorSchema>;
