import { groupBy, splitIntoBatches } from '../../../common/collections.js';
import type { Transaction } from '../../../database/connection.js';
import type { Dependencies } from '../../../dependencies.js';
import type { MembershipServices } from '../../memberships/memberships.module.js';
import type { NotificationServices } from '../../notifications/notifications.module.js';
import type { NotificationDraft } from '../../notifications/notifications.schemas.js';
import {
  composeInvoiceMessage,
  type InvoiceGroup,
  type InvoiceMessageKind,
} from './invoiceMessages.js';
import { listInvoiceSummaries, type InvoiceSummary } from './invoices.repository.js';

const NOTIFICATION_BATCH_SIZE = 1000;

/** A user who can see `invoice`. */
type Viewer = { userId: string; role: 'member' | 'manager'; invoice: InvoiceSummary };

/**
 * Tells users about changed invoices. Call it after the change, in the same transaction.
 * Every method also makes the open apps of the accounts' members and of the managers refetch.
 */
export class InvoiceNotifier {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly services: MembershipServices & NotificationServices,
  ) {}

  notifyMembers(
    transaction: Transaction,
    kind: InvoiceMessageKind,
    invoiceIds: string[],
  ): Promise<void> {
    return this.notifyViewers(transaction, kind, invoiceIds, ({ role }) => role === 'member');
  }

  notifyManagers(
    transaction: Transaction,
    kind: InvoiceMessageKind,
    invoiceIds: string[],
  ): Promise<void> {
    return this.notifyViewers(transaction, kind, invoiceIds, ({ role }) => role === 'manager');
  }

  /** A payer who is no longer a member of the account is not notified. */
  notifyPayer(
    transaction: Transaction,
    kind: InvoiceMessageKind,
    invoiceIds: string[],
    payerId: string,
  ): Promise<void> {
    const isPayer = ({ role, userId }: Viewer): boolean => role === 'member' && userId === payerId;
    return this.notifyViewers(transaction, kind, invoiceIds, isPayer);
  }

  /** For a change that needs no notification. */
  async publishChange(transaction: Transaction, invoices: InvoiceSummary[]): Promise<void> {
    await this.publishToViewers(transaction, await this.listViewers(transaction, invoices));
  }

  /** Sends each recipient one message for each section, which covers only the invoices they can see. */
  private async notifyViewers(
    transaction: Transaction,
    kind: InvoiceMessageKind,
    invoiceIds: string[],
    isRecipient: (viewer: Viewer) => boolean,
  ): Promise<void> {
    const invoices = await listInvoiceSummaries(transaction, invoiceIds);
    const viewers = await this.listViewers(transaction, invoices);
    const groups = groupBy(
      viewers.filter(isRecipient),
      ({ userId, invoice }) => `${userId} ${invoice.section}`,
    );

    for (const batch of splitIntoBatches([...groups.values()], NOTIFICATION_BATCH_SIZE)) {
      const notifications = batch.map(([first, ...others]) =>
        this.composeNotification(first.userId, kind, [
          first.invoice,
          ...others.map(({ invoice }) => invoice),
        ]),
      );
      await this.services.notificationService.createNotifications(transaction, notifications);
    }
    // A notification already publishes its topic to its recipient.
    await this.publishToViewers(
      transaction,
      viewers.filter(viewer => !isRecipient(viewer)),
    );
  }

  private composeNotification(
    userId: string,
    kind: InvoiceMessageKind,
    invoices: InvoiceGroup,
  ): NotificationDraft {
    return {
      userId,
      kind: invoices.length === 1 ? `invoice_${kind}` : `invoices_${kind}`,
      category: 'billing',
      topic: 'invoices',
      section: invoices[0].section,
      refId: invoices[0].id,
      ...composeInvoiceMessage(this.dependencies.config, kind, invoices),
    };
  }

  private async listViewers(
    transaction: Transaction,
    invoices: InvoiceSummary[],
  ): Promise<Viewer[]> {
    const { membershipService } = this.services;
    const viewers: Viewer[][] = [];

    const invoicesByAccount = groupBy(invoices, invoice => invoice.billingAccountId);
    const members = await membershipService.listAccountMembers(transaction, [
      ...invoicesByAccount.keys(),
    ]);
    for (const { userId, billingAccountId } of members) {
      const accountInvoices = invoicesByAccount.get(billingAccountId) ?? [];
      viewers.push(accountInvoices.map(invoice => ({ userId, role: 'member', invoice })));
    }

    for (const [section, sectionInvoices] of groupBy(invoices, invoice => invoice.section)) {
      const managerIds = await membershipService.listSectionUserIds(transaction, section, [
        'manager',
      ]);
      for (const userId of managerIds) {
        viewers.push(sectionInvoices.map(invoice => ({ userId, role: 'manager', invoice })));
      }
    }
    return viewers.flat();
  }

  private publishToViewers(transaction: Transaction, viewers: Viewer[]): Promise<void> {
    const userIds = viewers.map(viewer => viewer.userId);
    return this.services.pushService.publishChange(transaction, { userIds, topic: 'invoices' });
  }
}
