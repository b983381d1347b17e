import { generateAlphanumericCode } from '../../../common/randomCodes.js';

const CODE_GROUP_LENGTH = 5;

export function generateInvitationCode(): string {
  return generateAlphanumericCode(2 * CODE_GROUP_LENGTH);
}

/** Formats "K7M2QX9RTW" as "K7M2Q-X9RTW". */
export function formatInvitationCode(code: string): string {
  return `${code.slice(0, CODE_GROUP_LENGTH)}-${code.slice(CODE_GROUP_LENGTH)}`;
}

/** Also removes the typographic dashes and invisible characters that mail and chat apps insert. */
export function normalizeInvitationCode(input: string): string {
  return input.replace(/[\s\p{Pd}\p{Cf}]/gu, '').toUpperCase();
}
