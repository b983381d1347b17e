import { randomInt } from 'node:crypto';

const DIGITS = '0123456789';
const UNAMBIGUOUS_CHARACTERS = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

function generateCode(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}

export function generateNumericCode(length: number): string {
  return generateCode(DIGITS, length);
}

/** Omits 0, O, 1 and I, which are easily misread. */
export function generateAlphanumericCode(length: number): string {
  return generateCode(UNAMBIGUOUS_CHARACTERS, length);
}
