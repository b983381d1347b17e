import { t } from 'i18next';
import { getFieldErrorMessage } from './errorMessages';

// As on the server. U+2800 is the blank Braille pattern, which Unicode classes as a symbol.
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Cf}\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u;

export type TextRules = {
  isRequired?: boolean;
  minLength?: number;
  maxLength?: number;
  /** Receives trimmed, non-empty text, and returns an error message or undefined. */
  validate?: (text: string) => string | undefined;
};

/** Returns the message for the first broken rule. Lengths apply to trimmed text, as on the server. */
export function validateText(
  value: string,
  { isRequired, minLength = 0, maxLength = Infinity, validate }: TextRules,
): string | undefined {
  const text = value.trim();
  if (!VISIBLE_CHARACTER_PATTERN.test(text)) {
    return isRequired ? getFieldErrorMessage({ code: 'required' }) : undefined;
  }
  if (text.length < minLength) {
    return getFieldErrorMessage({ code: 'too_short', limit: minLength });
  }
  if (text.length > maxLength) {
    return getFieldErrorMessage({ code: 'too_long', limit: maxLength });
  }
  return validate?.(text);
}

/** Returns an error message unless `text` is an integer from `minimum` to `limit`. */
export function validateCount(
  text: string,
  limit: number,
  minimum: number = 1,
): string | undefined {
  const isValid = /^\d+$/.test(text) && Number(text) >= minimum && Number(text) <= limit;
  return isValid ? undefined : t('fieldErrors.count_out_of_range', { minimum, limit });
}
