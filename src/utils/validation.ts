import { getFieldErrorMessage } from './errorMessages';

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
  if (text === '') {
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
