import * as z from 'zod';
import { clientIdSchema, dateSchema, timestampSchema } from '../../../common/schemas.js';
import { noteSchema } from '../accounts/accounts.schemas.js';

export const extendDueDateBodySchema = z.object({
  clientId: clientIdSchema,
  dueDate: dateSchema.meta({
    description: 'Not before today, nor before the due date that the invoice was issued with',
  }),
  note: noteSchema,
});
export type ExtendDueDateBody = z.infer<typeof extendDueDateBodySchema>;

export const dueDateExtensionSchema = z
  .object({
    id: z.string(),
    previousDueDate: dateSchema,
    dueDate: dateSchema,
    note: z.string(),
    actorName: z.string().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'DueDateExtension' });
export type DueDateExtension = z.infer<typeof dueDateExtensionSchema>;
