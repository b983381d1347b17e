import '../config/i18n';
import { getFieldErrorMessage } from './errorMessages';
import { validateText } from './validation';

it.each([
  ['a zero-width space', '\u200b'],
  ['a Hangul filler and a word joiner', '\u3164 \u2060'],
  ['a blank Braille pattern', '\u2800'],
])('rejects %s in a required field', (_description, text) => {
  expect(validateText(text, { isRequired: true })).toBe(getFieldErrorMessage({ code: 'required' }));
});

it.each(['李', '🙂', 'علی\u200cرضا'])('accepts "%s" in a required field', text => {
  expect(validateText(text, { isRequired: true })).toBeUndefined();
});
