import { formatDate } from '../../../common/dates.js';
import { formatAmount, sumAmounts } from '../../../common/money.js';
import type { Config } from '../../../config.js';
import type { InvoiceSummary } from './invoices.repository.js';

export type InvoiceMessageKind =
  | 'issued'
  | 'paid'
  | 'declined'
  | 'payment_expired'
  | 'payment_cancelled'
  | 'payment_review'
  | 'overpaid'
  | 'voided'
  | 'reversed'
  | 'due_soon'
  | 'overdue'
  | 'extended'
  | 'refund_due'
  | 'refunded';

/** The invoices of one section that one message covers. */
export type InvoiceGroup = [InvoiceSummary, ...InvoiceSummary[]];

type InvoiceMessage = { subject: string; email: { subject: string; text: string } };

const MAX_LISTED_INVOICE_COUNT = 50;

const EMAIL_TEXTS: Record<InvoiceMessageKind, { heading: string; introduction: string }> = {
  issued: { heading: 'New invoice', introduction: 'We have invoiced you for the following.' },
  paid: {
    heading: 'Receipt',
    introduction: 'Thank you. We have received the payment for the following.',
  },
  declined: {
    heading: 'Payment declined',
    introduction:
      'The bank declined your payment, and nothing was charged. Please try again or use another card.',
  },
  payment_expired: {
    heading: 'Checkout expired',
    introduction:
      'Your checkout for the following has expired, and we have not received the payment. If your bank shows a charge, please write to us before you pay again.',
  },
  payment_cancelled: {
    heading: 'Checkout cancelled',
    introduction:
      'Your checkout for the following was cancelled, and we have not received that payment. This happens when one of its invoices is paid in another way, withdrawn, or no longer yours to pay. If your bank shows a charge, please write to us.',
  },
  payment_review: {
    heading: 'Payment to check',
    introduction:
      'The payment provider has not confirmed an online payment for the following as expected, so the payer may have been charged without it counting. The invoice in Billing shows what is wrong. Look the payment up at the provider.',
  },
  overpaid: {
    heading: 'We owe you a refund',
    introduction:
      'You were charged for the following after it was already paid or withdrawn. We have asked our office to return that money, and will tell you when it has.',
  },
  voided: {
    heading: 'Invoice voided',
    introduction: 'We have withdrawn the following, so there is nothing to pay for it.',
  },
  reversed: {
    heading: 'Payment reversed',
    introduction:
      'We have reversed a payment that we had recorded for this invoice. Its history in the app gives the reason.',
  },
  due_soon: {
    heading: 'Payment reminder',
    introduction:
      'This is a reminder that the following is still to be paid. If you have just paid, please ignore it.',
  },
  overdue: {
    heading: 'Payment overdue',
    introduction:
      'The due date for the following has passed. If you have just paid, please ignore this reminder.',
  },
  extended: {
    heading: 'New due date',
    introduction: 'We have changed the due date of the following.',
  },
  refund_due: {
    heading: 'Refund due',
    introduction:
      'An online payment arrived after the following was already paid or void. The invoice in Billing shows the payer and the reference. Return the money, then mark it as refunded.',
  },
  refunded: {
    heading: 'Payment refunded',
    introduction: 'We have refunded your payment, because this invoice was already paid or void.',
  },
};

function describeState({ status, dueDate, paymentReference, voidReason }: InvoiceSummary): string {
  if (status === 'void') {
    return `Void: ${voidReason}`;
  }
  if (status === 'paid') {
    return paymentReference ? `Paid, reference ${paymentReference}` : 'Nothing to pay';
  }
  return `Due ${formatDate(dueDate)}`;
}

function describeInvoice(invoice: InvoiceSummary, kind: InvoiceMessageKind): string {
  const lines = [
    `${invoice.title} for ${invoice.billingAccountName}`,
    `Invoice ${invoice.number}: ${formatAmount(invoice.amount, invoice.currency)}`,
  ];
  // The state names the payment that is kept, which a reader could mistake for the refunded one.
  const isRefund = kind === 'refund_due' || kind === 'overpaid' || kind === 'refunded';
  return (isRefund ? lines : [...lines, describeState(invoice)]).join('\n');
}

/** Returns null when no bank account is configured. */
export function describeBankTransfer(
  { OPERATOR_NAME, BANK_IBAN, BANK_BIC }: Config,
  reference: string,
): string | null {
  if (!BANK_IBAN) {
    return null;
  }
  const account = BANK_BIC ? `IBAN ${BANK_IBAN}, BIC ${BANK_BIC}` : `IBAN ${BANK_IBAN}`;
  return `To pay by bank transfer: ${OPERATOR_NAME}\n${account}\nUse ${reference} as the reference.`;
}

/** The total is the sum of `invoices`, never a payment's amount, which can include other accounts. */
export function composeInvoiceMessage(
  config: Config,
  kind: InvoiceMessageKind,
  invoices: InvoiceGroup,
  note?: string,
): InvoiceMessage {
  const [{ title, billingAccountName, currency }] = invoices;
  const { heading, introduction } = EMAIL_TEXTS[kind];
  const total = formatAmount(sumAmounts(invoices.map(invoice => invoice.amount)), currency);
  const description =
    invoices.length === 1 ? `${title} for ${billingAccountName}` : `${invoices.length} invoices`;
  const unlistedCount = invoices.length - MAX_LISTED_INVOICE_COUNT;
  const hasOpenInvoice = invoices.some(invoice => invoice.closedAt === null);

  const paragraphs = [
    introduction,
    note,
    ...invoices.slice(0, MAX_LISTED_INVOICE_COUNT).map(invoice => describeInvoice(invoice, kind)),
    unlistedCount > 0 && `And ${unlistedCount} more.`,
    invoices.length > 1 && `Total: ${total}`,
    hasOpenInvoice
      ? 'Open the Quadra app to see the details and pay.'
      : 'Invoices and receipts are in the Quadra app.',
    hasOpenInvoice && describeBankTransfer(config, 'the invoice number'),
    config.OPERATOR_NAME,
  ];
  return {
    subject: `${description} · ${total}`,
    email: { subject: `${heading}: ${description}`, text: paragraphs.filter(Boolean).join('\n\n') },
  };
}
