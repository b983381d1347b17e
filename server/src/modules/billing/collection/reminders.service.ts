import { assertManager, type AuthenticatedUser } from '../../../common/access.js';
import { groupBy } from '../../../common/collections.js';
import { getLocalHour, getToday } from '../../../common/dates.js';
import { ConflictError } from '../../../common/errors.js';
import type { BillingSection, Section } from '../../../common/schemas.js';
import type { Transaction } from '../../../database/connection.js';
import type { Dependencies } from '../../../dependencies.js';
import type { MembershipServices } from '../../memberships/memberships.module.js';
import type { NotificationServices } from '../../notifications/notifications.module.js';
import { INVOICES_PER_TRANSACTION } from '../billing.limits.js';
import { insertInvoiceEvents } from '../invoices/invoiceEvents.repository.js';
import type { InvoiceNotifier } from '../invoices/invoiceNotifier.js';
import { assertInvoiceManaged, assertInvoiceOpen } from '../invoices/invoices.access.js';
import { lockInvoices, markReminded, type InvoiceRow } from '../invoices/invoices.repository.js';
import type { ReminderRun, SentReminders } from './collection.schemas.js';
import {
  addRunProgress,
  enqueueRun,
  findRun,
  finishRun,
  listRunningRuns,
} from './reminderRuns.repository.js';
import {
  countOverdueInvoices,
  hasReminderRecipient,
  listOverdueInvoices,
  listScheduledInvoices,
  type RemindableInvoice,
} from './reminders.repository.js';

const LEAD_DAY_COUNT = 3;
const FIRST_SENDING_HOUR = 9;
const LAST_SENDING_HOUR = 19;

type ProgressRecorder = (transaction: Transaction, sentCount: number) => Promise<void>;

function isRemindable({ status, lastRemindedOn }: InvoiceRow, today: string): boolean {
  return (status === 'unpaid' || status === 'failed') && lastRemindedOn !== today;
}

/** An invoice gets at most one reminder a day, and none while it is being paid. */
export class InvoiceReminderService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly notifier: InvoiceNotifier,
    private readonly services: MembershipServices & NotificationServices,
  ) {}

  async sendScheduledReminders(): Promise<void> {
    const { db, clock, config } = this.dependencies;
    const hour = getLocalHour(clock.now(), config.TIME_ZONE);
    if (hour < FIRST_SENDING_HOUR || hour > LAST_SENDING_HOUR) {
      return;
    }
    const today = getToday(this.dependencies);
    await this.sendByFamily(await listScheduledInvoices(db, today, LEAD_DAY_COUNT), null);
  }

  /** Sends at once what fits one transaction, and otherwise starts a run for `continueRuns`. */
  async sendOverdueReminders(
    user: AuthenticatedUser,
    section: BillingSection,
  ): Promise<SentReminders> {
    const { db, clock } = this.dependencies;
    const latestRun = await this.getRun(user, section);
    if (latestRun.isRunning) {
      return { invoiceCount: latestRun.invoiceCount, isQueued: true };
    }

    const today = getToday(this.dependencies);
    const invoiceCount = await countOverdueInvoices(db, section, today);
    if (invoiceCount <= INVOICES_PER_TRANSACTION) {
      const invoices = await listOverdueInvoices(db, section, today);
      return { invoiceCount: await this.sendByFamily(invoices, user.id), isQueued: false };
    }
    await db.transaction().execute(async transaction => {
      const run = { section, actorId: user.id, invoiceCount, startedOn: today };
      await enqueueRun(transaction, { ...run, updatedAt: clock.now() });
      await this.broadcastRunChange(transaction, section);
    });
    return { invoiceCount, isQueued: true };
  }

  async getRun(user: AuthenticatedUser, section: BillingSection): Promise<ReminderRun> {
    assertManager(user, section);
    const run = await findRun(this.dependencies.db, section);
    const { isRunning = false, invoiceCount = 0, sentCount = 0 } = run ?? {};
    return { isRunning, invoiceCount, sentCount };
  }

  /** A reminder and the invoice's `lastRemindedOn` commit together, so a repeat sends only the rest. */
  async continueRuns(): Promise<void> {
    const { db, clock } = this.dependencies;
    for (const { section, actorId, startedOn } of await listRunningRuns(db)) {
      const invoices = await listOverdueInvoices(db, section, startedOn);
      await this.sendByFamily(invoices, actorId, (transaction, sentCount) =>
        addRunProgress(transaction, section, { sentCount, updatedAt: clock.now() }),
      );
      await db.transaction().execute(async transaction => {
        await finishRun(transaction, section);
        await this.broadcastRunChange(transaction, section);
      });
    }
  }

  async sendReminder(user: AuthenticatedUser, invoiceId: string): Promise<void> {
    await this.dependencies.db.transaction().execute(async transaction => {
      const [invoice] = await lockInvoices(transaction, [invoiceId]);
      assertInvoiceManaged(user, invoiceId, invoice);
      assertInvoiceOpen(invoice);
      if (!isRemindable(invoice, getToday(this.dependencies))) {
        throw new ConflictError(
          invoice.status === 'pending' ? 'payment_in_progress' : 'reminder_already_sent',
          `Invoice ${invoiceId} has status "${invoice.status}" and lastRemindedOn ${invoice.lastRemindedOn}`,
        );
      }
      if (!(await hasReminderRecipient(transaction, invoiceId))) {
        throw new ConflictError(
          'no_reminder_recipient',
          `Billing account ${invoice.billingAccountId} has no active member`,
        );
      }
      await this.createReminders(transaction, [invoice], user.id);
    });
  }

  /** Each invoice is checked again under its lock, so that concurrent runs remind it once. */
  private async sendByFamily(
    invoices: RemindableInvoice[],
    actorId: string | null,
    recordProgress?: ProgressRecorder,
  ): Promise<number> {
    const { db } = this.dependencies;
    const { membershipService } = this.services;
    const chunks = await membershipService.splitByFamily(db, invoices, INVOICES_PER_TRANSACTION);

    let sentCount = 0;
    for (const chunk of chunks) {
      sentCount += await db.transaction().execute(async transaction => {
        const today = getToday(this.dependencies);
        const lockedInvoices = await lockInvoices(
          transaction,
          chunk.map(invoice => invoice.id),
        );
        const dueInvoices = lockedInvoices.filter(invoice => isRemindable(invoice, today));
        await this.createReminders(transaction, dueInvoices, actorId);
        await recordProgress?.(transaction, dueInvoices.length);
        return dueInvoices.length;
      });
    }
    return sentCount;
  }

  private broadcastRunChange(transaction: Transaction, section: Section): Promise<void> {
    return this.services.pushService.broadcastChange(transaction, {
      audience: `managers:${section}`,
      topic: 'invoices',
    });
  }

  private async createReminders(
    transaction: Transaction,
    invoices: InvoiceRow[],
    actorId: string | null,
  ): Promise<void> {
    const createdAt = this.dependencies.clock.now();
    const today = getToday(this.dependencies);
    const invoicesByKind = groupBy(invoices, ({ dueDate }) =>
      dueDate < today ? 'overdue' : 'due_soon',
    );
    for (const [kind, group] of invoicesByKind) {
      const invoiceIds = group.map(invoice => invoice.id);
      await markReminded(transaction, invoiceIds, today);
      await insertInvoiceEvents(transaction, invoiceIds, {
        kind: 'reminder_sent',
        actorId,
        createdAt,
      });
      await this.notifier.notifyMembers(transaction, kind, invoiceIds);
    }
  }
}
