import type {
  AllocationChoice,
  OpenInvoice,
  PaymentPlan,
  PlannedAllocation,
  Receivables,
} from '../../types/collection';
import { isPositiveAmount, parseTypedAmount, subtractAmount, sumAmounts, toCents } from '../money';

type PaymentTarget = {
  receivables: Pick<Receivables, 'account' | 'invoices'>;
  /** The invoice that the manager started from. It is paid first. */
  firstInvoiceId?: string;
  choice: AllocationChoice;
};

/** An unfinished or invalid amount counts as zero. */
export function readTypedAmount(text: string): string {
  return parseTypedAmount(text) ?? '0.00';
}

export function sumAmountDue(invoices: OpenInvoice[], accountId: string): string {
  return sumAmounts(
    invoices
      .filter(invoice => invoice.billingAccountId === accountId)
      .map(invoice => invoice.amountDue),
  );
}

/** Lists the open invoices of the account and of the chosen siblings, in the order of payment. */
export function listTargetInvoices({
  receivables,
  firstInvoiceId,
  choice,
}: PaymentTarget): OpenInvoice[] {
  const accountIds = [receivables.account.id, ...choice.siblingIds];
  const invoices = receivables.invoices.filter(invoice =>
    accountIds.includes(invoice.billingAccountId),
  );
  return [
    ...invoices.filter(({ id }) => id === firstInvoiceId),
    ...invoices.filter(({ id }) => id !== firstInvoiceId),
  ];
}

function subtractAllocations(amount: string, allocations: PlannedAllocation[]): string {
  return subtractAmount(amount, sumAmounts(allocations.map(allocation => allocation.amount)));
}

function allocateInOrder(totalAmount: string, invoices: OpenInvoice[]): PlannedAllocation[] {
  const allocations: PlannedAllocation[] = [];
  let remainingAmount = totalAmount;
  for (const invoice of invoices) {
    const amount =
      toCents(remainingAmount) < toCents(invoice.amountDue) ? remainingAmount : invoice.amountDue;
    if (isPositiveAmount(amount)) {
      allocations.push({ invoice, amount });
      remainingAmount = subtractAmount(remainingAmount, amount);
    }
  }
  return allocations;
}

function readTypedAllocations(
  invoices: OpenInvoice[],
  { typedAmounts }: AllocationChoice,
): PlannedAllocation[] {
  return invoices
    .map(invoice => ({ invoice, amount: readTypedAmount(typedAmounts[invoice.id] ?? '') }))
    .filter(({ amount }) => isPositiveAmount(amount));
}

/** As on the server, what the request does not allocate pays the account's own invoices, and then becomes credit. */
export function planPayment(
  amount: string,
  target: PaymentTarget,
  maxAllocationCount: number,
): PaymentPlan {
  const { receivables, choice } = target;
  const invoices = listTargetInvoices(target);
  const explicitAllocations = choice.isManual
    ? readTypedAllocations(invoices, choice)
    : allocateInOrder(amount, invoices).slice(0, maxAllocationCount);

  const remainingAmount = subtractAllocations(amount, explicitAllocations);
  const remainingInvoices = receivables.invoices
    .filter(invoice => invoice.billingAccountId === receivables.account.id)
    .map(invoice => {
      const allocations = explicitAllocations.filter(
        allocation => allocation.invoice.id === invoice.id,
      );
      return { ...invoice, amountDue: subtractAllocations(invoice.amountDue, allocations) };
    });
  const implicitAllocations = allocateInOrder(remainingAmount, remainingInvoices);
  return {
    explicitAllocations,
    implicitAllocations,
    creditAmount: subtractAllocations(remainingAmount, implicitAllocations),
  };
}

/** True when the payment goes to more than one account. Credit stays on `accountId`. */
export function isSharedPayment(plan: PaymentPlan, accountId: string): boolean {
  const accountIds = new Set(listPlannedInvoices(plan).map(invoice => invoice.billingAccountId));
  if (isPositiveAmount(plan.creditAmount)) {
    accountIds.add(accountId);
  }
  return accountIds.size > 1;
}

export function listPlannedInvoices({
  explicitAllocations,
  implicitAllocations,
}: PaymentPlan): OpenInvoice[] {
  return [...explicitAllocations, ...implicitAllocations].map(allocation => allocation.invoice);
}
