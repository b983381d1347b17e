import * as z from 'zod';
import { emailSchema } from '../../common/schemas.js';
import { oneTimeCodeSchema } from '../auth/auth.schemas.js';

export const deletionFormSchema = z.object({
  email: emailSchema,
  code: oneTimeCodeSchema.optional().meta({ description: 'Without it, a code is sent to email' }),
});
export type DeletionForm = z.infer<typeof deletionFormSchema>;

/** Reads the address of a form that may be invalid, so that the page can show it again. */
export const enteredEmailSchema = z.object({ email: z.string() }).catch({ email: '' });

export type DeletionPage = {
  step: 'email' | 'code' | 'deleted' | 'noAccount';
  email: string;
  errorMessage?: string;
};
