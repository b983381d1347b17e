import { groupBy, splitIntoBatches } from '../../../common/collections.js';
import type { Transaction } from '../../../database/connection.js';
import type { Dependencies } from '../../../dependencies.js';
import type { MembershipServices } from '../../memberships/memberships.module.js';
import type { NotificationServices } from '../../notifications/notifications.module.js';
import type { NotificationDraft } from '../../notifications/notifications.schemas.js';
import type { PushAudience } from '../../notifications/pushAudiences.js';
import type { PostingResult } from '../ledger/ledger.service.js';
import {
  composeInvoiceMessage,
  type InvoiceGroup,
  type InvoiceMessageKind,
} from './invoiceMessages.js';
import { listInvoiceSummaries, type InvoiceSummary } from './invoices.repository.js';

const NOTIFICATION_BATCH_SIZE = 1000;

/** A user to notify about `invoice`. */
type Recipient = { userId: string; invoice: InvoiceSummary };

type AccountScope = Pick<InvoiceSummary, 'billingAccountId' | 'section'>;

function getAccountAudience({ billingAccountId }: AccountScope): PushAudience {
  return `account:${billingAccountId}`;
}

function getManagerAudience({ section }: AccountScope): PushAudience {
  return `managers:${section}`;
}

/**
 * Notifies users about changed invoices. Call it after the change, in the same transaction.
 * Every method also makes the open apps of the accounts' members and of the managers refetch.
 */
export class InvoiceNotifier {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly services: MembershipServices & NotificationServices,
  ) {}

  async notifyMembers(
    transaction: Transaction,
    kind: InvoiceMessageKind,
    invoiceIds: string[],
    note?: string,
  ): Promise<void> {
    const invoices = await listInvoiceSummaries(transaction, invoiceIds);
    await this.notifyRecipients(
      transaction,
      kind,
      await this.listMembers(transaction, invoices),
      note,
    );
    // A notification already publishes its topic to its recipient.
    await this.broadcastChange(transaction, invoices.map(getManagerAudience));
  }

  async notifyManagers(
    transaction: Transaction,
    kind: InvoiceMessageKind,
    invoiceIds: string[],
  ): Promise<void> {
    const invoices = await listInvoiceSummaries(transaction, invoiceIds);
    await this.notifyRecipients(transaction, kind, await this.listManagers(transaction, invoices));
    await this.publishChange(transaction, invoices);
  }

  /** A payer who is no longer a member of the account is not notified. */
  async notifyPayer(
    transaction: Transaction,
    kind: InvoiceMessageKind,
    invoiceIds: string[],
    payerId: string,
  ): Promise<void> {
    const invoices = await listInvoiceSummaries(transaction, invoiceIds);
    const members = await this.listMembers(transaction, invoices);
    await this.notifyRecipients(
      transaction,
      kind,
      members.filter(({ userId }) => userId === payerId),
    );
    await this.publishChange(transaction, invoices);
  }

  /** For a change that needs no notification. */
  publishChange(transaction: Transaction, invoices: AccountScope[]): Promise<void> {
    return this.broadcastChange(transaction, [
      ...invoices.map(getAccountAudience),
      ...invoices.map(getManagerAudience),
    ]);
  }

  publishPosting(transaction: Transaction, { ledgers }: PostingResult): Promise<void> {
    return this.broadcastChange(
      transaction,
      ledgers.flatMap(({ account }): PushAudience[] => [
        `account:${account.id}`,
        `managers:${account.section}`,
      ]),
    );
  }

  /** Sends each user one message for each section, which covers only their own invoices. */
  private async notifyRecipients(
    transaction: Transaction,
    kind: InvoiceMessageKind,
    recipients: Recipient[],
    note?: string,
  ): Promise<void> {
    const groups = groupBy(recipients, ({ userId, invoice }) => `${userId} ${invoice.section}`);
    for (const batch of splitIntoBatches([...groups.values()], NOTIFICATION_BATCH_SIZE)) {
      const notifications = batch.map(([first, ...others]) =>
        this.composeNotification(
          first.userId,
          kind,
          [first.invoice, ...others.map(({ invoice }) => invoice)],
          note,
        ),
      );
      await this.services.notificationService.createNotifications(transaction, notifications);
    }
  }

  private composeNotification(
    userId: string,
    kind: InvoiceMessageKind,
    invoices: InvoiceGroup,
    note?: string,
  ): NotificationDraft {
    return {
      userId,
      kind: invoices.length === 1 ? `invoice_${kind}` : `invoices_${kind}`,
      category: 'billing',
      topic: 'invoices',
      section: invoices[0].section,
      refId: invoices[0].id,
      ...composeInvoiceMessage(this.dependencies.config, kind, invoices, note),
    };
  }

  private async listMembers(
    transaction: Transaction,
    invoices: InvoiceSummary[],
  ): Promise<Recipient[]> {
    const invoicesByAccount = groupBy(invoices, invoice => invoice.billingAccountId);
    const members = await this.services.membershipService.listAccountMembers(transaction, [
      ...invoicesByAccount.keys(),
    ]);
    return members.flatMap(({ userId, billingAccountId }) =>
      (invoicesByAccount.get(billingAccountId) ?? []).map(invoice => ({ userId, invoice })),
    );
  }

  private async listManagers(
    transaction: Transaction,
    invoices: InvoiceSummary[],
  ): Promise<Recipient[]> {
    const { membershipService } = this.services;
    const managers: Recipient[][] = [];
    for (const [section, sectionInvoices] of groupBy(invoices, invoice => invoice.section)) {
      const userIds = await membershipService.listSectionUserIds(transaction, section, ['manager']);
      managers.push(
        userIds.flatMap(userId => sectionInvoices.map(invoice => ({ userId, invoice }))),
      );
    }
    return managers.flat();
  }

  private broadcastChange(transaction: Transaction, audiences: PushAudience[]): Promise<void> {
    return this.services.pushService.broadcastChanges(transaction, {
      audiences,
      topic: 'invoices',
    });
  }
}
