import { toCents } from '../../../common/money.js';

export type Transfer = {
  holder: string;
  iban: string;
  bic: string | null;
  amount: string;
  currency: string;
  reference: string;
};

const HOLDER_MAX_LENGTH = 70;
const MAX_CENTS = toCents('999999999.99');

/**
 * Returns the EPC069-12 text, or undefined for a transfer that the standard cannot express.
 * The app builds the same text offline, and transferQrCases.json tests both.
 */
export function createQrText(transfer: Transfer): string | undefined {
  const { holder, iban, bic, amount, currency, reference } = transfer;
  if (currency !== 'EUR' || toCents(amount) > MAX_CENTS) {
    return undefined;
  }
  const header = ['BCD', '002', '1', 'SCT'];
  const name = Array.from(holder.replace(/\s+/g, ' ')).slice(0, HOLDER_MAX_LENGTH).join('');
  const account = [bic ?? '', name, iban.replaceAll(' ', '')];
  const purpose = '';
  return [...header, ...account, `EUR${amount}`, purpose, reference].join('\n');
}
