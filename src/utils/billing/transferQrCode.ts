import type { Transfer } from '../../types/transfers';
import { toCents } from '../money';

const HOLDER_MAX_LENGTH = 70;
const MAX_AMOUNT = '999999999.99';

/** Returns the EPC069-12 text, or undefined for a transfer that the standard cannot express. */
export function createQrText(transfer: Transfer): string | undefined {
  const { holder, iban, bic, amount, currency, references } = transfer;
  if (currency !== 'EUR' || toCents(amount) > toCents(MAX_AMOUNT)) {
    return undefined;
  }
  const header = ['BCD', '002', '1', 'SCT'];
  const name = Array.from(holder.replace(/\s+/g, ' ')).slice(0, HOLDER_MAX_LENGTH).join('');
  const account = [bic ?? '', name, iban.replaceAll(' ', '')];
  const purpose = '';
  // The structured line holds one reference, so several go in the free-text line after it.
  const remittance = references.length === 1 ? references : ['', references.join(' ')];
  return [...header, ...account, `EUR${amount}`, purpose, ...remittance].join('\n');
}
