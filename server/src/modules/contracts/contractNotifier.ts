import { formatDate } from '../../common/dates.js';
import type { Section } from '../../common/schemas.js';
import type { Transaction } from '../../database/connection.js';
import type { MembershipServices } from '../memberships/memberships.module.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import type { NotificationDraft } from '../notifications/notifications.schemas.js';
import type { ContractRow } from './contracts.repository.js';

const EMAIL_SUBJECTS = {
  contract_added: 'New contract',
  contract_dates_changed: 'New dates for contract',
  contract_ended: 'Early end of contract',
  contract_pdf_replaced: 'New document for contract',
  contract_reopened: 'Reopened contract',
};

type NotificationKind = keyof typeof EMAIL_SUBJECTS;

function getSubject({ number, property, tenantName }: ContractRow): string {
  return `${number} · ${property?.label ?? tenantName}`;
}

function describeTerm({ startDate, endDate, terminationDate }: ContractRow): string {
  const term = `Term: ${formatDate(startDate)} to ${formatDate(endDate)}`;
  return terminationDate ? `${term}\nEnded early on ${formatDate(terminationDate)}` : term;
}

function listChangeKinds(previous: ContractRow, contract: ContractRow): NotificationKind[] {
  const kinds: NotificationKind[] = [];
  if (contract.startDate !== previous.startDate || contract.endDate !== previous.endDate) {
    kinds.push('contract_dates_changed');
  }
  if (contract.terminationDate !== previous.terminationDate) {
    kinds.push(contract.terminationDate ? 'contract_ended' : 'contract_reopened');
  }
  if (contract.fileId !== previous.fileId) {
    kinds.push('contract_pdf_replaced');
  }
  return kinds;
}

function composeNotification(
  userId: string,
  kind: NotificationKind,
  contract: ContractRow,
): NotificationDraft {
  const { id, section, number } = contract;
  const subject = getSubject(contract);
  const paragraphs = [
    `Contract ${subject}\n${describeTerm(contract)}`,
    'Open Contracts in the Quadra app to read it.',
  ];
  return {
    userId,
    kind,
    category: 'documents',
    topic: 'contracts',
    section,
    refId: id,
    subject,
    email: { subject: `${EMAIL_SUBJECTS[kind]} ${number}`, text: paragraphs.join('\n\n') },
  };
}

/** Notifies users about changed contracts and properties. Call it in the transaction of the change. */
export class ContractNotifier {
  constructor(private readonly services: MembershipServices & NotificationServices) {}

  async notifyAdded(transaction: Transaction, contract: ContractRow): Promise<void> {
    await this.notifyMembers(transaction, 'contract_added', contract);
    await this.publishChange(transaction, contract.section);
  }

  async notifyUpdated(
    transaction: Transaction,
    previous: ContractRow,
    contract: ContractRow,
  ): Promise<void> {
    if (contract.billingAccountId !== previous.billingAccountId) {
      await this.notifyRemoved(transaction, previous);
      await this.notifyMembers(transaction, 'contract_added', contract);
      return;
    }

    await this.services.notificationService.renameRecordNotifications(transaction, {
      refId: contract.id,
      topic: 'contracts',
      subject: getSubject(contract),
    });
    for (const kind of listChangeKinds(previous, contract)) {
      await this.notifyMembers(transaction, kind, contract);
    }
    await this.publishChange(transaction, contract.section, [contract.billingAccountId]);
  }

  async notifyRemoved(transaction: Transaction, contract: ContractRow): Promise<void> {
    await this.services.notificationService.deleteRecordNotifications(transaction, {
      refIds: [contract.id],
      topic: 'contracts',
    });
    await this.publishChange(transaction, contract.section, [contract.billingAccountId]);
  }

  /** A billing account shows the label of its property. */
  async notifyPropertyUpdated(
    transaction: Transaction,
    section: Section,
    billingAccountIds: string[],
  ): Promise<void> {
    await this.publishChange(transaction, section, billingAccountIds);
    await this.services.pushService.broadcastChange(transaction, {
      audience: `staff:${section}`,
      topic: 'billing-accounts',
    });
  }

  /** Makes the open apps of the section's staff, and of the accounts' members, refetch. */
  async publishChange(
    transaction: Transaction,
    section: Section,
    billingAccountIds: string[] = [],
  ): Promise<void> {
    const { membershipService, pushService } = this.services;
    const members = await membershipService.listAccountPayers(transaction, billingAccountIds);
    const userIds = members.map(member => member.userId);
    await pushService.publishChange(transaction, { userIds, topic: 'contracts' });
    await pushService.broadcastChange(transaction, {
      audience: `staff:${section}`,
      topic: 'contracts',
    });
  }

  private async notifyMembers(
    transaction: Transaction,
    kind: NotificationKind,
    contract: ContractRow,
  ): Promise<void> {
    const { membershipService, notificationService } = this.services;
    const members = await membershipService.listAccountPayers(transaction, [
      contract.billingAccountId,
    ]);
    await notificationService.createNotifications(
      transaction,
      members.map(({ userId }) => composeNotification(userId, kind, contract)),
    );
  }
}
