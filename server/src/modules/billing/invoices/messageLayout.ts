import { formatAmount } from '../../../common/money.js';
import type { NotificationDraft } from '../../notifications/notifications.schemas.js';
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
  /** The recipient can pay something that the message names. */
  isPayable: boolean;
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

function describeBankTransfer({ name, iban, bic }: BankDetails): OptionalText {
  const account = joinTexts([`IBAN ${iban}`, bic && `BIC ${bic}`], ', ');
  return (
    iban && `To pay by bank transfer: ${name}\n${account}\nUse the invoice number as the reference.`
  );
}

/** `bankDetails` is needed only for a payable message. */
export function renderMessage(
  { kind, refId, heading, description, amountText, paragraphs, isPayable }: BillingMessage,
  senderName: string,
  bankDetails: BankDetails | undefined,
): Pick<NotificationDraft, 'kind' | 'refId' | 'subject' | 'email'> {
  const instructions = isPayable
    ? [
        'Open the Quadra app to see the details and pay.',
        bankDetails && describeBankTransfer(bankDetails),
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
