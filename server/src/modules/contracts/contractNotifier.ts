import { isDeepStrictEqual } from 'node:util';
import type { Section } from '../../common/schemas.js';
import type { Transaction } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import type { MembershipServices } from '../memberships/memberships.module.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import {
  composeTenantMessage,
  getSubject,
  type ContractMessage,
  type TenantMessageKind,
} from './contractMessages.js';
import type { ContractRow } from './contracts.repository.js';

function getRentChangeKind(previous: ContractRow, contract: ContractRow): TenantMessageKind {
  if (!contract.rent) {
    return 'contract_rent_stopped';
  }
  return previous.rent ? 'contract_rent_changed' : 'contract_rent_added';
}

function listChangeKinds(previous: ContractRow, contract: ContractRow): TenantMessageKind[] {
  const kinds: TenantMessageKind[] = [];
  if (contract.startDate !== previous.startDate || contract.endDate !== previous.endDate) {
    kinds.push('contract_dates_changed');
  }
  if (contract.terminationDate !== previous.terminationDate) {
    kinds.push(contract.terminationDate ? 'contract_ended' : 'contract_reopened');
  }
  if (contract.fileId !== previous.fileId) {
    kinds.push('contract_pdf_replaced');
  }
  if (!isDeepStrictEqual(contract.rent, previous.rent)) {
    kinds.push(getRentChangeKind(previous, contract));
  }
  return kinds;
}

/** Notifies users about changed contracts and properties. Call it in the transaction of the change. */
export class ContractNotifier {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly services: MembershipServices & NotificationServices,
  ) {}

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

  async notifyMembers(
    transaction: Transaction,
    kind: TenantMessageKind,
    contract: ContractRow,
  ): Promise<void> {
    const members = await this.services.membershipService.listAccountPayers(transaction, [
      contract.billingAccountId,
    ]);
    await this.sendMessage(
      transaction,
      members.map(member => member.userId),
      composeTenantMessage(kind, contract, this.dependencies.config.CURRENCY),
    );
  }

  async notifyManagers(transaction: Transaction, message: ContractMessage): Promise<void> {
    const { membershipService } = this.services;
    const userIds = await membershipService.listSectionUserIds(transaction, message.section, [
      'manager',
    ]);
    await this.sendMessage(transaction, userIds, message);
  }

  private sendMessage(
    transaction: Transaction,
    userIds: string[],
    message: ContractMessage,
  ): Promise<void> {
    return this.services.notificationService.createNotifications(
      transaction,
      userIds.map(userId => ({ ...message, userId, category: 'documents', topic: 'contracts' })),
    );
  }
}
