import { composeIBAN } from 'ibantools';

/** The checksum is correct, and no bank has the code 00000000. */
export function createFictionalIban(accountNumber: number): string | null {
  return composeIBAN({ countryCode: 'DE', bban: String(accountNumber).padStart(18, '0') });
}
