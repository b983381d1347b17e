import { t } from 'i18next';
import type { FieldError } from '../types/api';
import { ApiError } from './apiError';

export function getFieldErrorMessage({ code, limit }: Pick<FieldError, 'code' | 'limit'>): string {
  return t(`fieldErrors.${code}`, { defaultValue: t('fieldErrors.invalid'), limit });
}

/** Translates an error's code. The server's own text is never shown to the user. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return t('errors.unexpected');
  }
  if (error.problem.isOutcomeUnknown) {
    return t('errors.outcome_unknown');
  }

  const { fieldErrors = {}, retryAfterSeconds = 0, payerName, params } = error.problem;
  const [fieldError] = Object.values(fieldErrors);
  if (fieldError) {
    return getFieldErrorMessage(fieldError);
  }
  return t(`errors.${error.code}`, {
    ...params,
    defaultValue: t('errors.unexpected'),
    minutes: Math.ceil(retryAfterSeconds / 60),
    name: payerName ?? t('common.someoneElse'),
  });
}
