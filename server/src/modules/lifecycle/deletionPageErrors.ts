import type { HttpError } from '../../common/errors.js';
import { LIMITS } from '../../common/limits.js';
import type { DeletionPage } from './deletionPage.schemas.js';

type ErrorDescription = Omit<DeletionPage, 'email'>;

/** By the code of the error or of its field. */
const ERROR_DESCRIPTIONS: Record<string, ErrorDescription> = {
  code_incorrect: { step: 'code', errorMessage: 'That code isn’t right. Check it and try again.' },
  last_attempt_incorrect: {
    step: 'code',
    errorMessage: 'That code isn’t right, and it was your last try. Ask for a new one.',
  },
  code_expired: {
    step: 'code',
    errorMessage:
      'That code has expired or was already used. If you sent it twice, your account may be deleted already. Ask for a new code to check.',
  },
  too_many_attempts: { step: 'code', errorMessage: 'Too many wrong codes. Ask for a new one.' },
  code_delivery_failed: {
    step: 'email',
    errorMessage: 'We couldn’t send the code. Check the address and try again in a moment.',
  },
  last_admin: {
    step: 'email',
    errorMessage:
      'You are the only admin, so your account can’t be deleted yet. Ask whoever runs your Quadra server to add another admin.',
  },
};

/** Returns the step at which the user can correct `error`, and its message in their words. */
export function describeDeletionError({ code, extensions }: HttpError): ErrorDescription {
  const { fieldErrors, retryAfterSeconds } = extensions;
  const description = ERROR_DESCRIPTIONS[fieldErrors?.code?.code ?? code];
  if (description) {
    return description;
  }
  if (code === 'rate_limited') {
    const minutes = Math.ceil((retryAfterSeconds ?? 0) / 60);
    return { step: 'email', errorMessage: `Too many attempts. Try again in ${minutes} min.` };
  }
  if (fieldErrors?.email) {
    return { step: 'email', errorMessage: 'Enter an email address like name@example.com.' };
  }
  if (fieldErrors?.code) {
    return { step: 'code', errorMessage: `Enter the ${LIMITS.codeLength} digits from the email.` };
  }
  return { step: 'email', errorMessage: 'Something went wrong. Please try again.' };
}
