import { ValidationError } from '../../../common/errors.js';
import { fromCents, sumAmounts, toCents } from '../../../common/money.js';
import type { InvoiceSummary } from '../invoices/invoices.repository.js';
import { sumCents, type AccountLedger } from '../ledger/accountLedger.js';
import { postPayment } from '../ledger/postingRules.js';

/** Takes `amount`, or else what is due on the invoice, or else what is due on the account. */
export type PaymentTarget = { billingAccountId: string; invoiceId?: string; amount?: string };

/** The `targets` take from `amount` in order, and the rest stays on `billingAccountId`. */
export type PaymentDivision = {
  billingAccountId: string;
  amount: string;
  targets: PaymentTarget[];
};

type Item = { invoiceId: string; amount: string };
type Part = PaymentTarget & { cents: bigint };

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

/** Throws ValidationError unless each item fits one of `invoices`, and `amount` covers them all. */
export function createTargets(
  amount: string,
  items: Item[],
  invoices: InvoiceSummary[],
): PaymentTarget[] {
  const targets = items.map((item, index) => ({
    ...item,
    billingAccountId: getItemAccountId(item, index, invoices),
  }));
  const allocatedAmount = sumAmounts(items.map(item => item.amount));
  if (toCents(amount) < toCents(allocatedAmount)) {
    throw new ValidationError({
      amount: {
        code: 'below_allocations',
        message: `Amount ${amount} is less than the allocations' ${allocatedAmount}`,
      },
    });
  }
  return targets;
}

function getMinimum(first: bigint, second: bigint): bigint {
  return first < second ? first : second;
}

function listAccountParts(parts: Part[], { account }: AccountLedger): Part[] {
  return parts.filter(part => part.billingAccountId === account.id && part.cents > 0n);
}

/** `earlierParts` are those that the same payment has already given to the account. */
function getTargetLimit(
  ledger: AccountLedger,
  { invoiceId, amount }: PaymentTarget,
  earlierParts: Part[],
): bigint {
  if (!invoiceId) {
    return amount ? toCents(amount) : ledger.getTotalCentsDue() - sumCents(earlierParts);
  }
  const invoiceParts = earlierParts.filter(part => part.invoiceId === invoiceId);
  const centsDue = ledger.getCentsDue(invoiceId) - sumCents(invoiceParts);
  return amount ? getMinimum(toCents(amount), centsDue) : centsDue;
}

function dividePayment(
  ledgers: AccountLedger[],
  { billingAccountId, amount, targets }: PaymentDivision,
): Part[] {
  const parts: Part[] = [];
  for (const target of targets) {
    const ledger = ledgers.find(({ account }) => account.id === target.billingAccountId);
    if (!ledger) {
      throw new RangeError(`Billing account ${target.billingAccountId} is not in the posting`);
    }
    const limit = getTargetLimit(ledger, target, listAccountParts(parts, ledger));
    if (limit > 0n) {
      parts.push({ ...target, cents: getMinimum(limit, toCents(amount) - sumCents(parts)) });
    }
  }
  return [...parts, { billingAccountId, cents: toCents(amount) - sumCents(parts) }];
}

/** Posts each account's share of the payment to its ledger. */
export function postPaymentShares(
  ledgers: AccountLedger[],
  payment: PaymentDivision & { id: string },
): void {
  const allParts = dividePayment(ledgers, payment);
  for (const ledger of ledgers) {
    const parts = listAccountParts(allParts, ledger);
    const items = parts.flatMap(({ invoiceId, cents }) =>
      invoiceId ? { invoiceId, amount: fromCents(cents) } : [],
    );
    if (parts.length > 0) {
      postPayment(ledger, { paymentId: payment.id, amount: fromCents(sumCents(parts)), items });
    }
  }
}
