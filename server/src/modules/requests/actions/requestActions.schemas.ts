import * as z from 'zod';
import { LIMITS } from '../../../common/limits.js';
import { pageQuerySchema } from '../../../common/pagination.js';
import {
  clientIdSchema,
  createTextSchema,
  idSchema,
  sectionSchema,
} from '../../../common/schemas.js';
import { uploadUrlSchema } from '../../files/files.schemas.js';
import { REQUEST_LIMITS } from '../requests.limits.js';

const commentTextSchema = createTextSchema(REQUEST_LIMITS.requestCommentMaxLength);

export const rejectRequestBodySchema = z.object({ reason: commentTextSchema });

export const assignRequestBodySchema = z.object({
  assigneeId: idSchema.nullable().meta({ description: "A user's id; null removes the assignee" }),
});

export const addCommentBodySchema = z.object({
  text: commentTextSchema,
  clientId: clientIdSchema
    .optional()
    .meta({ description: 'A repeated call with this value adds nothing' }),
});
export type AddCommentBody = z.infer<typeof addCommentBodySchema>;

export const addAttachmentBodySchema = z.object({ url: uploadUrlSchema });

export const setUrgencyBodySchema = z.object({ isUrgent: z.boolean() });

export const markDuplicateBodySchema = z.object({
  originalId: idSchema.meta({ description: 'The report of the same section that is worked on' }),
});

export const listAssigneesQuerySchema = pageQuerySchema.extend({ section: sectionSchema });
export type ListAssigneesQuery = z.infer<typeof listAssigneesQuerySchema>;

export const assigneeSchema = z
  .object({ id: idSchema, name: z.string(), isExecutor: z.boolean(), openJobCount: z.int() })
  .meta({ id: 'Assignee' });
export type Assignee = z.infer<typeof assigneeSchema>;

export const assigneeCursorSchema = z.object({
  name: createTextSchema(LIMITS.displayNameMaxLength, 0),
  id: idSchema,
});
export type AssigneeCursor = z.infer<typeof assigneeCursorSchema>;
