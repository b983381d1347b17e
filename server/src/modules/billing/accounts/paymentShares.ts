import { groupBy } from '../../../common/collections.js';
import { ValidationError } from '../../../common/errors.js';
import { fromCents, sumAmounts, toCents } from '../../../common/money.js';
import type { InvoiceSummary } from '../invoices/invoices.repository.js';
import type { PaymentShare } from '../ledger/postingRules.js';

type Share = Omit<PaymentShare, 'paymentId'>;
type Item = Share['items'][number];

function getItemAccountId(
  { invoiceId, amount }: Item,
  index: number,
  invoices: InvoiceSummary[],
): string {
  const invoice = invoices.find(({ id }) => id === invoiceId);
  if (!invoice) {
    throw new ValidationError({
      [`allocations.${index}.invoiceId`]: {
        code: 'invalid',
        message: 'Expected an invoice of the account or of a sibling',
      },
    });
  }
  if (toCents(amount) > toCents(invoice.amountDue)) {
    throw new ValidationError({
      [`allocations.${index}.amount`]: {
        code: 'exceeds_amount_due',
        message: `Amount ${amount} exceeds ${invoice.amountDue}`,
        limit: Number(invoice.amountDue),
      },
    });
  }
  return invoice.billingAccountId;
}

/** Divides a payment by account id. Each item names one of `invoices`, and the rest stays on `accountId`. */
export function splitPayment(
  accountId: string,
  payment: Share,
  invoices: InvoiceSummary[],
): Map<string, Share> {
  const items = payment.items.map((item, index) => ({
    ...item,
    accountId: getItemAccountId(item, index, invoices),
  }));
  const allocatedAmount = sumAmounts(items.map(item => item.amount));
  const remainingCents = toCents(payment.amount) - toCents(allocatedAmount);
  if (remainingCents < 0n) {
    throw new ValidationError({
      amount: {
        code: 'below_allocations',
        message: `Amount ${payment.amount} is less than the allocations' ${allocatedAmount}`,
      },
    });
  }

  const shares = new Map<string, Share>();
  for (const [id, group] of groupBy(items, item => item.accountId)) {
    shares.set(id, { items: group, amount: sumAmounts(group.map(item => item.amount)) });
  }
  if (remainingCents > 0n) {
    const share = shares.get(accountId) ?? { items: [], amount: '0.00' };
    shares.set(accountId, { ...share, amount: fromCents(toCents(share.amount) + remainingCents) });
  }
  return shares;
}
