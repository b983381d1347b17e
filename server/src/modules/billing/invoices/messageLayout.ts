import { formatAmount } from '../../../common/money.js';
import type { NotificationDraft } from '../../notifications/notifications.schemas.js';
import { createAccountReference, createInvoiceReference } from '../transfers/transferReferences.js';
import type { InvoiceSummary } from './invoices.repository.js';

export type NonEmptyArray<Item> = [Item, ...Item[]];

/** A falsy value is omitted. */
export type OptionalText = string | false | null | undefined;

export type BankDetails = { name: string; iban: string | null; bic: string | null };

export type BillingMessage = Pick<NotificationDraft, 'kind' | 'refId'> & {
  heading: string;
  /** Names the invoices or the account in both subjects. */
  description: string;
  /** Follows `description` in the notification's subject. */
  amountText: OptionalText;
  paragraphs: OptionalText[];
  /** The invoices in the message that its recipient can pay. */
  payableInvoices: InvoiceSummary[];
};

const MAX_LISTED_INVOICE_COUNT = 50;

export function joinTexts(texts: OptionalText[], separator: string): string {
  return texts.filter(Boolean).join(separator);
}

export function formatInvoiceName({ title, billingAccountName }: InvoiceSummary): string {
  return `${title} for ${billingAccountName}`;
}

export function formatInvoiceParagraph(invoice: InvoiceSummary, details: OptionalText[]): string {
  const numberLine = `Invoice ${invoice.number}: ${formatAmount(invoice.amount, invoice.currency)}`;
  return joinTexts([formatInvoiceName(invoice), numberLine, ...details], '\n');
}

export function truncateInvoiceList(paragraphs: string[]): OptionalText[] {
  const unlistedCount = paragraphs.length - MAX_LISTED_INVOICE_COUNT;
  return [
    ...paragraphs.slice(0, MAX_LISTED_INVOICE_COUNT),
    unlistedCount > 0 && `And ${unlistedCount} more.`,
  ];
}

function describeReferences(invoices: InvoiceSummary[]): OptionalText[] {
  const invoiceLines = invoices
    .slice(0, MAX_LISTED_INVOICE_COUNT)
    .map(({ number }) => `Reference for ${number}: ${createInvoiceReference(number)}`);
  const accountNumbers = new Set(invoices.map(invoice => invoice.accountNumber));
  const accountReferences = [...accountNumbers].map(createAccountReference).join(' ');
  return [
    ...invoiceLines,
    invoices.length > 1 &&
      `Reference for one transfer that pays several, earliest due first: ${accountReferences}`,
  ];
}

function describeBankTransfer(
  { name, iban, bic }: BankDetails,
  invoices: InvoiceSummary[],
): OptionalText {
  const account = joinTexts([`IBAN ${iban}`, bic && `BIC ${bic}`], ', ');
  return (
    iban &&
    joinTexts([`To pay by bank transfer: ${name}`, account, ...describeReferences(invoices)], '\n')
  );
}

/** `bankDetails` is needed only for a message with payable invoices. */
export function renderMessage(
  { kind, refId, heading, description, amountText, paragraphs, payableInvoices }: BillingMessage,
  senderName: string,
  bankDetails: BankDetails | undefined,
): Pick<NotificationDraft, 'kind' | 'refId' | 'subject' | 'email'> {
  const instructions =
    payableInvoices.length > 0
      ? [
          'Open the Quadra app to see the details and pay.',
          bankDetails && describeBankTransfer(bankDetails, payableInvoices),
        ]
      : ['Invoices, receipts and statements are in the Quadra app.'];
  return {
    kind,
    refId,
    subject: joinTexts([description, amountText], ' · '),
    email: {
      subject: `${heading}: ${description}`,
      text: joinTexts([...paragraphs, ...instructions, senderName], '\n\n'),
    },
  };
}
