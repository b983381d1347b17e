import { formatDate, formatMonth } from '../../common/dates.js';
import { formatAmount } from '../../common/money.js';
import type { NotificationDraft } from '../notifications/notifications.schemas.js';
import type { ContractRow } from './contracts.repository.js';
import type { Rent } from './rent/rent.schemas.js';

const EMAIL_SUBJECTS = {
  contract_added: 'New contract',
  contract_dates_changed: 'New dates for contract',
  contract_ended: 'Early end of contract',
  contract_ending: 'Upcoming end of contract',
  contract_pdf_replaced: 'New document for contract',
  contract_reopened: 'Reopened contract',
  contract_rent_added: 'Monthly rent invoices for contract',
  contract_rent_changed: 'Rent change for contract',
  contract_rent_stopped: 'End of monthly rent invoices for contract',
};

export type TenantMessageKind = keyof typeof EMAIL_SUBJECTS;
export type ContractMessage = Omit<NotificationDraft, 'userId' | 'category' | 'topic'>;

export function getSubject({ number, property, tenantName }: ContractRow): string {
  return `${number} · ${property?.label ?? tenantName}`;
}

function describeTerm({ startDate, endDate, terminationDate }: ContractRow): string {
  const term = `Term: ${formatDate(startDate)} to ${formatDate(endDate)}`;
  return terminationDate ? `${term}\nEnded early on ${formatDate(terminationDate)}` : term;
}

function describeRent({ amount, dueDay, firstMonth, changes }: Rent, currency: string): string {
  return [
    `Rent: ${formatAmount(amount, currency)} a month`,
    ...changes.map(
      change =>
        `From ${formatMonth(change.month)}: ${formatAmount(change.amount, currency)} a month`,
    ),
    `Invoiced from ${formatMonth(firstMonth)}, and due on day ${dueDay} of each month`,
  ].join('\n');
}

export function composeTenantMessage(
  kind: TenantMessageKind,
  contract: ContractRow,
  currency: string,
): ContractMessage {
  const { id, section, number, rent } = contract;
  const subject = getSubject(contract);
  const paragraphs = [
    `Contract ${subject}\n${describeTerm(contract)}`,
    ...(rent && kind.startsWith('contract_rent_') ? [describeRent(rent, currency)] : []),
    'Open Contracts in the Quadra app to read it.',
  ];
  return {
    kind,
    section,
    refId: id,
    subject,
    email: { subject: `${EMAIL_SUBJECTS[kind]} ${number}`, text: paragraphs.join('\n\n') },
  };
}

/** One message for the managers about all of a section's `contracts` that end soon. */
export function composeEndingDigest(contracts: [ContractRow, ...ContractRow[]]): ContractMessage {
  const [contract] = contracts;
  const subject = contracts.length === 1 ? getSubject(contract) : `${contracts.length} contracts`;
  const lines = contracts.map(
    ({ number, tenantName, endDate }) =>
      `${number} with ${tenantName} ends on ${formatDate(endDate)}`,
  );
  return {
    kind: contracts.length === 1 ? 'contract_ending' : 'contracts_ending',
    section: contract.section,
    // An edit of a contract renames the notifications that have its id, so a total refers to the account.
    refId: contracts.length === 1 ? contract.id : contract.billingAccountId,
    subject,
    email: {
      subject: `Ending soon: ${subject}`,
      text: `${lines.join('\n')}\n\nOpen Contracts in the Quadra app, and choose Ending soon.`,
    },
  };
}

/** For the managers, who can then archive the tenant. */
export function composeLastContractMessage(contract: ContractRow): ContractMessage {
  const { id, section } = contract;
  return { kind: 'last_contract_ended', section, refId: id, subject: getSubject(contract) };
}
