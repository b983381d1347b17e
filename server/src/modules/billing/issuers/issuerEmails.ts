import type { Email } from '../../../adapters/mailer.js';
import type { BillingSection } from '../../../common/schemas.js';

type IbanChange = {
  section: BillingSection;
  previousIban: string | null;
  iban: string | null;
  /** Null when the server's environment has changed. */
  editorName: string | null;
};

export function composeIbanChangeEmail(change: IbanChange): Omit<Email, 'to'> {
  const { section, previousIban, iban, editorName } = change;
  const paragraphs = [
    `${editorName ?? 'A new server setting'} changed the bank account for ${section} invoices in Quadra. The change applies to every unpaid invoice.`,
    `Previous IBAN: ${previousIban ?? 'none'}\nNew IBAN: ${iban ?? 'none'}`,
    'If you did not expect this, have an admin check Issuer details in Billing at once.',
  ];
  return {
    subject: `Bank account changed for ${section} invoices`,
    text: paragraphs.join('\n\n'),
  };
}
