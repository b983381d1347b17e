import { groupBy } from '../../common/collections.js';
import { formatDate } from '../../common/dates.js';
import { formatAmount } from '../../common/money.js';
import type { Transaction } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import type { MembershipServices } from '../memberships/memberships.module.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import type { NotificationDraft } from '../notifications/notifications.schemas.js';
import type { PushAudience } from '../notifications/pushAudiences.js';
import { listClassAccountIds } from './offerClasses.repository.js';
import type { StoredResponse } from './offerStudents.repository.js';
import type { NamedStudent, Offer } from './offers.schemas.js';

const HEADINGS = {
  offer_published: 'New offer',
  offer_reminder: 'Please answer',
  offer_cancelled: 'Cancelled',
};

type MessageKind = keyof typeof HEADINGS;

/** A student's status follows their invoice, so offers share the topic of invoices. */
const TOPIC = 'invoices';

/** Each audience is a row, so a larger offer addresses the whole section instead. */
const ACCOUNT_AUDIENCE_MAX_COUNT = 100;

async function listClassAudiences(
  transaction: Transaction,
  offerId: string,
): Promise<PushAudience[]> {
  const accountIds = await listClassAccountIds(
    transaction,
    offerId,
    ACCOUNT_AUDIENCE_MAX_COUNT + 1,
  );
  return accountIds.length > ACCOUNT_AUDIENCE_MAX_COUNT
    ? ['section:school']
    : accountIds.map(accountId => `account:${accountId}` as const);
}

/** Call it after the change, in the same transaction. */
export class OfferNotifier {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly services: MembershipServices & NotificationServices,
  ) {}

  /** Sends each payer one message. Returns the number of `students` who have a payer. */
  async notifyPayers(
    transaction: Transaction,
    kind: MessageKind,
    offer: Offer,
    students: NamedStudent[],
  ): Promise<number> {
    const namesById = new Map(students.map(student => [student.billingAccountId, student.name]));
    const payers = await this.services.membershipService.listAccountPayers(transaction, [
      ...namesById.keys(),
    ]);
    const drafts = [...groupBy(payers, payer => payer.userId)].map(
      ([userId, accounts]): NotificationDraft => {
        const names = accounts.flatMap(
          ({ billingAccountId }) => namesById.get(billingAccountId) ?? [],
        );
        return {
          userId,
          kind,
          category: 'billing',
          topic: TOPIC,
          section: 'school',
          refId: offer.id,
          billingAccountIds: accounts.map(account => account.billingAccountId),
          subject: this.formatSubject(offer),
          email: {
            subject: `${HEADINGS[kind]}: ${offer.title} for ${names.sort().join(', ')}`,
            text: this.composeText(kind, offer),
          },
        };
      },
    );
    await this.services.notificationService.createNotifications(transaction, drafts);
    return new Set(payers.map(payer => payer.billingAccountId)).size;
  }

  /** Gives the earlier notifications the current title and price, without a new alert. */
  renameNotifications(transaction: Transaction, offer: Offer): Promise<void> {
    return this.services.notificationService.renameRecordNotifications(transaction, {
      refId: offer.id,
      topic: TOPIC,
      subject: this.formatSubject(offer),
    });
  }

  /** Deletes the notifications about `offer`, except those of the payers of `retainedStudents`. */
  async deleteNotifications(
    transaction: Transaction,
    offer: Offer,
    retainedStudents: NamedStudent[] = [],
  ): Promise<void> {
    const payers = await this.services.membershipService.listAccountPayers(
      transaction,
      retainedStudents.map(student => student.billingAccountId),
    );
    await this.services.notificationService.deleteRecordNotifications(transaction, {
      refIds: [offer.id],
      topic: TOPIC,
      retainedUserIds: payers.map(payer => payer.userId),
    });
  }

  publishOfferChange(transaction: Transaction): Promise<void> {
    return this.services.pushService.broadcastChange(transaction, {
      audience: 'section:school',
      topic: TOPIC,
    });
  }

  /** The offer's other families see a response only as a change of the remaining capacity. */
  async publishResponse(
    transaction: Transaction,
    offer: Offer,
    { billingAccountId, status }: StoredResponse,
  ): Promise<void> {
    const audiences: PushAudience[] = [`account:${billingAccountId}`, 'managers:school'];
    if (offer.capacity !== null && status !== 'declined') {
      audiences.push(...(await listClassAudiences(transaction, offer.id)));
    }
    await this.services.pushService.broadcastChanges(transaction, { audiences, topic: TOPIC });
  }

  private formatSubject({ title, price }: Offer): string {
    return `${title} · ${formatAmount(price, this.dependencies.config.CURRENCY)}`;
  }

  private composeText(kind: MessageKind, offer: Offer): string {
    const { CURRENCY, OPERATOR_NAME } = this.dependencies.config;
    const paragraphs =
      kind === 'offer_cancelled'
        ? [
            `We have had to cancel this: ${offer.title}`,
            offer.cancellationReason,
            'You owe nothing for it. The invoice in the Quadra app shows what becomes of anything you have paid.',
          ]
        : [
            offer.description,
            `Price for each student: ${formatAmount(offer.price, CURRENCY)}\nAnswer by: ${formatDate(offer.deadline)}`,
            offer.capacity !== null && 'Places are limited, and go to those who sign up first.',
            'This is optional, and you owe nothing unless you sign up. Open the Quadra app to sign up or decline.',
          ];
    return [...paragraphs, OPERATOR_NAME].filter(Boolean).join('\n\n');
  }
}
