import { groupBy, splitIntoBatches } from '../../../common/collections.js';
import { sumAmounts } from '../../../common/money.js';
import type { Transaction } from '../../../database/connection.js';
import type { Dependencies } from '../../../dependencies.js';
import type { MembershipServices } from '../../memberships/memberships.module.js';
import type { NotificationServices } from '../../notifications/notifications.module.js';
import type { PushAudience } from '../../notifications/pushAudiences.js';
import { getCurrentIssuer } from '../issuers/currentIssuer.js';
import type { PostingResult } from '../ledger/ledger.service.js';
import { listAccountChanges } from './accountChanges.js';
import {
  composeInvoiceMessage,
  composeOverpaymentMessage,
  type InvoiceMessageKind,
} from './invoiceMessages.js';
import { listInvoiceSummaries, type InvoiceSummary } from './invoices.repository.js';
import { renderMessage, type BillingMessage, type NonEmptyArray } from './messageLayout.js';
import { composePostingMessage, type PostingEvent } from './postingMessages.js';

const NOTIFICATION_BATCH_SIZE = 1000;

/** An invoice, or anything else that belongs to one account. */
type AccountItem = Pick<InvoiceSummary, 'billingAccountId' | 'section'> & { postingIndex?: number };

/** A user to notify about `item`. */
type Recipient<Item> = { userId: string; item: Item };

function getAccountAudience({ billingAccountId }: AccountItem): PushAudience {
  return `account:${billingAccountId}`;
}

function getManagerAudience({ section }: AccountItem): PushAudience {
  return `managers:${section}`;
}

/**
 * Notifies users about invoices and money. Call it after the change, in the same transaction.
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
    await this.sendMessages(transaction, await this.listMembers(transaction, invoices), group =>
      composeInvoiceMessage(kind, group, note),
    );
    // A notification already publishes its topic to its recipient.
    await this.broadcastChange(transaction, invoices.map(getManagerAudience));
  }

  /** Tells the members of each account what the posting did to it. */
  notifyOfPosting(
    transaction: Transaction,
    result: PostingResult,
    event: PostingEvent,
  ): Promise<void> {
    return this.notifyOfPostings(transaction, [{ ...result, event }]);
  }

  /** A member gets one message for each posting. */
  async notifyOfPostings(
    transaction: Transaction,
    postings: (PostingResult & { event: PostingEvent })[],
  ): Promise<void> {
    const changes = await listAccountChanges(transaction, postings);
    await this.sendMessages(transaction, await this.listMembers(transaction, changes), group => {
      const { ledgers, event } = group[0].posting;
      // The note of a posting to several accounts can name another account or the whole amount.
      const visibleEvent = ledgers.length > 1 ? { ...event, note: null } : event;
      return composePostingMessage(visibleEvent, group, this.dependencies.config.CURRENCY);
    });
    await this.broadcastChange(transaction, changes.map(getManagerAudience));
  }

  async notifyManagers(
    transaction: Transaction,
    kind: InvoiceMessageKind,
    invoiceIds: string[],
  ): Promise<void> {
    const invoices = await listInvoiceSummaries(transaction, invoiceIds);
    await this.sendMessages(transaction, await this.listManagers(transaction, invoices), group =>
      composeInvoiceMessage(kind, group),
    );
    await this.publishChange(transaction, invoices);
  }

  async notifyPayer(
    transaction: Transaction,
    kind: InvoiceMessageKind,
    invoiceIds: string[],
    payerId: string,
  ): Promise<void> {
    const invoices = await listInvoiceSummaries(transaction, invoiceIds);
    const recipients = await this.listPayerItems(transaction, invoices, payerId);
    await this.sendMessages(transaction, recipients, group => composeInvoiceMessage(kind, group));
    await this.publishChange(transaction, invoices);
  }

  /** Tells the managers and the payer by how much a payment exceeded each invoice's amount due. */
  async notifyOfOverpayment(
    transaction: Transaction,
    surpluses: { invoiceId: string; amount: string }[],
    payerId: string,
  ): Promise<void> {
    const summaries = await listInvoiceSummaries(
      transaction,
      surpluses.map(surplus => surplus.invoiceId),
    );
    const invoices = summaries.map(invoice => {
      const ownSurpluses = surpluses.filter(({ invoiceId }) => invoiceId === invoice.id);
      return { ...invoice, surplusAmount: sumAmounts(ownSurpluses.map(({ amount }) => amount)) };
    });
    await this.sendMessages(transaction, await this.listManagers(transaction, invoices), group =>
      composeOverpaymentMessage('refund_due', group),
    );
    const recipients = await this.listPayerItems(transaction, invoices, payerId);
    await this.sendMessages(transaction, recipients, group =>
      composeOverpaymentMessage('overpaid', group),
    );
    await this.publishChange(transaction, invoices);
  }

  /** For a change that needs no notification. */
  publishChange(transaction: Transaction, items: AccountItem[]): Promise<void> {
    return this.broadcastChange(transaction, [
      ...items.map(getAccountAudience),
      ...items.map(getManagerAudience),
    ]);
  }

  /** Sends each user one message for each section and posting, which covers only their own items. */
  private async sendMessages<Item extends AccountItem>(
    transaction: Transaction,
    recipients: Recipient<Item>[],
    composeMessage: (items: NonEmptyArray<Item>) => BillingMessage,
  ): Promise<void> {
    const { config } = this.dependencies;
    for (const [section, sectionRecipients] of groupBy(recipients, ({ item }) => item.section)) {
      const groups = groupBy(
        sectionRecipients,
        ({ userId, item }) => `${userId} ${item.postingIndex}`,
      );
      for (const batch of splitIntoBatches([...groups.values()], NOTIFICATION_BATCH_SIZE)) {
        const messages = batch.map(([first, ...others]) => ({
          userId: first.userId,
          accountIds: new Set([first, ...others].map(({ item }) => item.billingAccountId)),
          ...composeMessage([first.item, ...others.map(({ item }) => item)]),
        }));
        const bankDetails = messages.some(message => message.payableInvoices.length > 0)
          ? await getCurrentIssuer(transaction, config, section)
          : undefined;
        await this.services.notificationService.createNotifications(
          transaction,
          messages.map(({ userId, accountIds, ...message }) => ({
            userId,
            section,
            category: 'billing',
            billingAccountIds: [...accountIds],
            topic: 'invoices',
            ...renderMessage(message, config.OPERATOR_NAME, bankDetails),
          })),
        );
      }
    }
  }

  private async listMembers<Item extends AccountItem>(
    transaction: Transaction,
    items: Item[],
  ): Promise<Recipient<Item>[]> {
    const itemsByAccount = groupBy(items, item => item.billingAccountId);
    const members = await this.services.membershipService.listAccountPayers(transaction, [
      ...itemsByAccount.keys(),
    ]);
    return members.flatMap(({ userId, billingAccountId }) =>
      (itemsByAccount.get(billingAccountId) ?? []).map(item => ({ userId, item })),
    );
  }

  /** Omits the accounts of which the payer is no longer a member. */
  private async listPayerItems<Item extends AccountItem>(
    transaction: Transaction,
    items: Item[],
    payerId: string,
  ): Promise<Recipient<Item>[]> {
    const members = await this.listMembers(transaction, items);
    return members.filter(({ userId }) => userId === payerId);
  }

  private async listManagers<Item extends AccountItem>(
    transaction: Transaction,
    items: Item[],
  ): Promise<Recipient<Item>[]> {
    const { membershipService } = this.services;
    const managers: Recipient<Item>[][] = [];
    for (const [section, sectionItems] of groupBy(items, item => item.section)) {
      const userIds = await membershipService.listSectionUserIds(transaction, section, ['manager']);
      managers.push(userIds.flatMap(userId => sectionItems.map(item => ({ userId, item }))));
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
