import { assertManager, type AuthenticatedUser } from '../../../common/access.js';
import { groupBy, splitIntoBatches } from '../../../common/collections.js';
import { getLocalHour, getToday } from '../../../common/dates.js';
import { ConflictError } from '../../../common/errors.js';
import type { RateLimiter } from '../../../common/rateLimiter.js';
import type { BillingSection } from '../../../common/schemas.js';
import type { Transaction } from '../../../database/connection.js';
import type { Dependencies } from '../../../dependencies.js';
import type { SentReminders } from './collection.schemas.js';
import { insertInvoiceEvents } from '../invoices/invoiceEvents.repository.js';
import type { InvoiceNotifier } from '../invoices/invoiceNotifier.js';
import { assertInvoiceManaged, assertInvoiceOpen } from '../invoices/invoices.access.js';
import { lockInvoices, updateInvoices, type InvoiceRow } from '../invoices/invoices.repository.js';
import {
  hasReminderRecipient,
  listOverdueInvoiceIds,
  listScheduledInvoiceIds,
} from './reminders.repository.js';

const LEAD_DAY_COUNT = 3;
const FIRST_SENDING_HOUR = 9;
const LAST_SENDING_HOUR = 19;
const BATCH_SIZE = 500;

function isRemindable({ status, lastRemindedOn }: InvoiceRow, today: string): boolean {
  return (status === 'unpaid' || status === 'failed') && lastRemindedOn !== today;
}

/** An invoice gets at most one reminder a day, and none while it is being paid. */
export class InvoiceReminderService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly notifier: InvoiceNotifier,
    private readonly actionLimiter: RateLimiter,
  ) {}

  async sendScheduledReminders(): Promise<void> {
    const { db, clock, config } = this.dependencies;
    const hour = getLocalHour(clock.now(), config.TIME_ZONE);
    if (hour < FIRST_SENDING_HOUR || hour > LAST_SENDING_HOUR) {
      return;
    }
    const today = getToday(this.dependencies);
    await this.sendInBatches(await listScheduledInvoiceIds(db, today, LEAD_DAY_COUNT), null);
  }

  async sendOverdueReminders(
    user: AuthenticatedUser,
    section: BillingSection,
  ): Promise<SentReminders> {
    assertManager(user, section);
    await this.actionLimiter.countRequest(user.id);
    const today = getToday(this.dependencies);
    const invoiceIds = await listOverdueInvoiceIds(this.dependencies.db, section, today);
    return { invoiceCount: await this.sendInBatches(invoiceIds, user.id) };
  }

  async sendReminder(user: AuthenticatedUser, invoiceId: string): Promise<void> {
    await this.actionLimiter.countRequest(user.id);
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
  private async sendInBatches(invoiceIds: string[], actorId: string | null): Promise<number> {
    const today = getToday(this.dependencies);
    let sentCount = 0;
    for (const batch of splitIntoBatches(invoiceIds, BATCH_SIZE)) {
      sentCount += await this.dependencies.db.transaction().execute(async transaction => {
        const lockedInvoices = await lockInvoices(transaction, batch);
        const invoices = lockedInvoices.filter(invoice => isRemindable(invoice, today));
        await this.createReminders(transaction, invoices, actorId);
        return invoices.length;
      });
    }
    return sentCount;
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
      await updateInvoices(transaction, invoiceIds, { lastRemindedOn: today });
      await insertInvoiceEvents(transaction, invoiceIds, {
        kind: 'reminder_sent',
        actorId,
        createdAt,
      });
      await this.notifier.notifyMembers(transaction, kind, invoiceIds);
    }
  }
}
