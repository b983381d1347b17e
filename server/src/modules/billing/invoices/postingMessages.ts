import { formatDate } from '../../../common/dates.js';
import { formatAmount, fromCents } from '../../../common/money.js';
import type { PaymentMethod } from '../../../database/schema.generated.js';
import { sumCents } from '../ledger/accountLedger.js';
import type { AccountChange, ChangedInvoice } from './accountChanges.js';
import { describeInvoiceState } from './invoiceMessages.js';
import {
  formatInvoiceName,
  formatInvoiceParagraph,
  joinTexts,
  truncateInvoiceList,
  type BillingMessage,
  type NonEmptyArray,
  type OptionalText,
} from './messageLayout.js';

type PostingText = { heading: string; formatIntroduction: (amount: string) => string };

const POSTING_TEXTS = {
  paid: {
    heading: 'Receipt',
    formatIntroduction: amount => `Thank you. We have received ${amount}.`,
  },
  reversed: {
    heading: 'Payment reversed',
    formatIntroduction: amount =>
      `We have reversed a payment of ${amount}, so it no longer counts.`,
  },
  credited: {
    heading: 'Credit note',
    formatIntroduction: amount => `We have issued a credit note for ${amount}.`,
  },
  voided: {
    heading: 'Invoice voided',
    formatIntroduction: amount =>
      `We have withdrawn ${amount} that we had invoiced, so you do not have to pay it.`,
  },
  refunded: { heading: 'Refund', formatIntroduction: amount => `We have refunded ${amount}.` },
  refund_reversed: {
    heading: 'Refund reversed',
    formatIntroduction: amount =>
      `We had recorded a refund of ${amount}, and have now reversed that record.`,
  },
  kept_as_credit: {
    heading: 'Kept as credit',
    formatIntroduction: amount => `Instead of refunding ${amount}, we have kept it as credit.`,
  },
} satisfies Record<string, PostingText>;

const METHOD_NAMES: Record<PaymentMethod, string> = {
  online: 'Online',
  cash: 'Cash',
  bank_transfer: 'Bank transfer',
};

/** Every member of every account in the posting can read these values. */
export type PostingEvent = {
  kind: keyof typeof POSTING_TEXTS;
  /** A payment's reference or a credit note's number. */
  reference?: string;
  method?: PaymentMethod;
  paidOn?: string | null;
  payerName?: string | null;
  note?: string | null;
};

function describeEvent({ reference, method, paidOn, payerName, note }: PostingEvent): string {
  return joinTexts(
    [
      reference && `Reference: ${reference}`,
      method && `Method: ${METHOD_NAMES[method]}`,
      paidOn && `Paid on: ${formatDate(paidOn)}`,
      payerName && `Paid by: ${payerName}`,
      note && `Note: ${note}`,
    ],
    '\n',
  );
}

function describeChangedInvoice(invoice: ChangedInvoice, { kind }: PostingEvent): string {
  const { appliedCents, currency } = invoice;
  const appliedLabel = kind === 'paid' ? 'Paid now' : 'Credit applied';
  const removedLabel = invoice.status === 'void' ? 'Returned to your credit' : 'No longer paid';
  return formatInvoiceParagraph(invoice, [
    appliedCents > 0n && `${appliedLabel}: ${formatAmount(fromCents(appliedCents), currency)}`,
    appliedCents < 0n && `${removedLabel}: ${formatAmount(fromCents(-appliedCents), currency)}`,
    describeInvoiceState(invoice),
  ]);
}

function describeFunds(
  { billingAccountName, creditCents, refundDueCents }: AccountChange,
  currency: string,
): OptionalText[] {
  return [
    creditCents > 0n &&
      `${billingAccountName} now has ${formatAmount(fromCents(creditCents), currency)} of credit, which goes towards the next invoices.`,
    refundDueCents > 0n &&
      `We owe a refund of ${formatAmount(fromCents(refundDueCents), currency)} for ${billingAccountName}.`,
  ];
}

/** The notification opens the one invoice, the list of several, or the statement when there is none. */
function describeTarget(
  { kind }: PostingEvent,
  changes: NonEmptyArray<AccountChange>,
): Pick<BillingMessage, 'kind' | 'refId' | 'description'> {
  const changedInvoices = changes.flatMap(change => change.invoices);
  const enteredInvoices = changedInvoices.filter(invoice => invoice.hasNewEntry);
  const invoices = enteredInvoices.length > 0 ? enteredInvoices : changedInvoices;
  const accountNames = changes.map(change => change.billingAccountName).join(', ');
  const [firstInvoice] = invoices;

  if (!firstInvoice) {
    return {
      kind: `account_${kind}`,
      refId: changes[0].billingAccountId,
      description: accountNames,
    };
  }
  if (invoices.length === 1 && changes.length === 1) {
    return {
      kind: `invoice_${kind}`,
      refId: firstInvoice.id,
      description: formatInvoiceName(firstInvoice),
    };
  }
  const description = invoices.length === 1 ? accountNames : `${invoices.length} invoices`;
  return { kind: `invoices_${kind}`, refId: firstInvoice.id, description };
}

/** `changes` are those of the recipient's own accounts, so the message has no other account's share. */
export function composePostingMessage(
  event: PostingEvent,
  changes: NonEmptyArray<AccountChange>,
  currency: string,
): BillingMessage {
  const { heading, formatIntroduction } = POSTING_TEXTS[event.kind];
  const amountText = formatAmount(fromCents(sumCents(changes)), currency);
  const invoices = changes.flatMap(change => change.invoices);
  return {
    ...describeTarget(event, changes),
    heading,
    amountText,
    paragraphs: [
      formatIntroduction(amountText),
      describeEvent(event),
      ...truncateInvoiceList(invoices.map(invoice => describeChangedInvoice(invoice, event))),
      ...changes.flatMap(change => describeFunds(change, currency)),
      event.kind === 'paid' && invoices.length > 1 && `Total: ${amountText}`,
    ],
    payableInvoices: invoices.filter(invoice => invoice.closedAt === null),
  };
}
