import type { InvoiceDetail } from '../../types/billing';
import { subtractAmount, sumAmounts } from '../money';

/** Returns the maximum amount of a further credit note. */
export function getCreditableAmount({ id, status, amount, creditNotes }: InvoiceDetail): string {
  const ownNotes = creditNotes.filter(({ invoiceId }) => invoiceId === id);
  return status === 'void'
    ? '0.00'
    : subtractAmount(amount, sumAmounts(ownNotes.map(note => note.amount)));
}
