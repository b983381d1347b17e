import { addDays, formatDate, getToday } from '../../../common/dates.js';
import { formatAmount } from '../../../common/money.js';
import type { BillingSection } from '../../../common/schemas.js';
import type { Database, Transaction } from '../../../database/connection.js';
import type { Dependencies } from '../../../dependencies.js';
import type { MembershipServices } from '../../memberships/memberships.module.js';
import type { NotificationServices } from '../../notifications/notifications.module.js';
import type { NotificationDraft } from '../../notifications/notifications.schemas.js';
import type { InvoiceTotals } from '../periodInvoices.js';
import { claimRunNotice, type RunNoticeKind } from './billingRuns.repository.js';

/** One schedule's part of a run, or the rent of one section. */
export type RunSource = {
  type: 'schedule' | 'rent';
  section: BillingSection;
  /** The schedule's id. Rent has no single record, so its id is random. */
  refId: string;
  title: string;
};

type RunMessage = Pick<NotificationDraft, 'subject' | 'email'>;

const REVIEW_INSTRUCTIONS = {
  schedule: 'To preview, change or pause them today, open Repeating invoices in the Quadra app.',
  rent: 'To change a rent today, open its contract in the Quadra app.',
};

/** Tells a section's managers about runs. Each source gets one notice of each kind a day. */
export class RunNotifier {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly services: MembershipServices & NotificationServices,
  ) {}

  /** Calls `getTotals` only when the notice has not been sent yet. */
  notifyOfUpcomingRun(
    source: RunSource,
    getTotals: (db: Database) => Promise<InvoiceTotals> | InvoiceTotals,
  ): Promise<void> {
    return this.sendOnce(source, 'upcoming', async transaction => {
      const { invoiceCount, totalAmount } = await getTotals(transaction);
      const count = invoiceCount === 1 ? '1 invoice' : `${invoiceCount} invoices`;
      const total = formatAmount(totalAmount, this.dependencies.config.CURRENCY);
      const date = formatDate(addDays(getToday(this.dependencies), 1));
      return {
        subject: `${source.title} · ${count} · ${total}`,
        email: {
          subject: `Invoices go out tomorrow: ${source.title}`,
          text: `On ${date}, Quadra will issue ${count} for ${total} in total.\n\n${REVIEW_INSTRUCTIONS[source.type]}`,
        },
      };
    });
  }

  notifyOfFailedRun(source: RunSource): Promise<void> {
    return this.sendOnce(source, 'failed', () => ({
      subject: source.title,
      email: {
        subject: `Invoices could not be issued: ${source.title}`,
        text: 'None of these invoices was issued. Quadra tries again every minute, so please do not issue them by hand.\n\nIf they are not in Billing within an hour, tell whoever runs your Quadra server.',
      },
    }));
  }

  private sendOnce(
    { type, section, refId }: RunSource,
    kind: RunNoticeKind,
    composeMessage: (transaction: Transaction) => Promise<RunMessage> | RunMessage,
  ): Promise<void> {
    const { membershipService, notificationService } = this.services;
    const sourceKey = type === 'schedule' ? refId : `rent:${section}`;
    const sentOn = getToday(this.dependencies);

    return this.dependencies.db.transaction().execute(async transaction => {
      if (!(await claimRunNotice(transaction, { sourceKey, kind, sentOn }))) {
        return;
      }
      const message = await composeMessage(transaction);
      const userIds = await membershipService.listSectionUserIds(transaction, section, ['manager']);
      await notificationService.createNotifications(
        transaction,
        userIds.map(userId => ({
          ...message,
          userId,
          kind: `${type}_run_${kind}`,
          category: 'billing',
          topic: 'invoices',
          section,
          refId,
        })),
      );
    });
  }
}
