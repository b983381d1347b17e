import { randomUUID } from 'node:crypto';
import { groupBy, mapInBatches } from '../../../common/collections.js';
import { addDays, getToday } from '../../../common/dates.js';
import type { BillingSection } from '../../../common/schemas.js';
import type { Transaction } from '../../../database/connection.js';
import type { Dependencies } from '../../../dependencies.js';
import type { BillingServices } from '../../billing/billing.module.js';
import type { InvoiceDraft } from '../../billing/issuing/invoiceCreation.service.js';
import type { ContractServices } from '../../contracts/contracts.module.js';
import type { RentMonth } from '../../contracts/rent/rentIssuing.service.js';
import { getLastIssuableDueDate } from '../../contracts/rent/rentPeriods.js';
import type { MembershipServices } from '../../memberships/memberships.module.js';
import type { NotificationServices } from '../../notifications/notifications.module.js';
import { formatPeriodTitle, listPeriodInvoices, sumInvoices } from '../periodInvoices.js';
import { setPeriodStatus } from '../periods.repository.js';
import { INVOICES_PER_RUN_STEP } from '../schedules.limits.js';
import { toSchedule } from '../schedules.mapper.js';
import { listDueSchedules, lockSchedules } from '../schedules.repository.js';
import type { BillingSchedule, SchedulePeriod } from '../schedules.schemas.js';
import { tryLockSectionRun } from './billingRuns.repository.js';
import type { RunNotifier, RunSource } from './runNotifier.js';

type RunDraft = InvoiceDraft & { rentMonth?: RentMonth };

type BillingRun = { section: BillingSection; sources: RunSource[]; today: string };

export type BillingRunServices = BillingServices &
  ContractServices &
  MembershipServices &
  NotificationServices;

function createRentSource(section: BillingSection): RunSource {
  return { type: 'rent', section, refId: randomUUID(), title: 'Rent' };
}

/**
 * A run issues all that is due in one section, from schedules and from rent, in one transaction.
 * A family therefore gets one message, and a failed run issues nothing.
 */
export class BillingRunService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly services: BillingRunServices,
    private readonly notifier: RunNotifier,
  ) {}

  async issueDueInvoices(): Promise<void> {
    const today = getToday(this.dependencies);
    const sourcesBySection = groupBy(await this.listDueSources(today), source => source.section);

    for (const [section, sources] of sourcesBySection) {
      await this.attemptRun({ section, sources, today });
    }
  }

  /** Tells the managers what tomorrow's runs will issue. */
  async announceRuns(): Promise<void> {
    const { db } = this.dependencies;
    const today = getToday(this.dependencies);
    const tomorrow = addDays(today, 1);

    for (const row of await listDueSchedules(db, tomorrow)) {
      const schedule = toSchedule(row, today);
      const period = schedule.periods.find(
        ({ status, issueDate }) => status === 'planned' && issueDate === tomorrow,
      );
      if (period) {
        await this.announcePeriod(schedule, period);
      }
    }

    const dueDate = getLastIssuableDueDate(tomorrow);
    const rentDrafts = await this.services.rentIssuingService.listDrafts(db, tomorrow);
    const upcomingDrafts = rentDrafts.filter(draft => draft.dueDate === dueDate);
    for (const [section, drafts] of groupBy(upcomingDrafts, draft => draft.section)) {
      await this.notifier.notifyOfUpcomingRun(createRentSource(section), () => sumInvoices(drafts));
    }
  }

  private announcePeriod(schedule: BillingSchedule, period: SchedulePeriod): Promise<void> {
    const { id: refId, section } = schedule;
    const title = formatPeriodTitle(schedule, period.dueDate);
    return this.notifier.notifyOfUpcomingRun(
      { type: 'schedule', section, refId, title },
      async db => sumInvoices(await listPeriodInvoices(db, schedule, period)),
    );
  }

  private async listDueSources(today: string): Promise<RunSource[]> {
    const { db } = this.dependencies;
    const schedules = await listDueSchedules(db, today);
    const rentDrafts = await this.services.rentIssuingService.listDrafts(db, today);
    const rentSections = new Set(rentDrafts.map(draft => draft.section));
    return [
      ...schedules.map(({ id, section, title }): RunSource => ({
        type: 'schedule',
        section,
        refId: id,
        title,
      })),
      ...[...rentSections].map(createRentSource),
    ];
  }

  /** After a failure each source runs alone, so that a faulty one delays no other. */
  private async attemptRun(run: BillingRun): Promise<void> {
    const { db, logger } = this.dependencies;
    const { section, sources } = run;
    try {
      await db.transaction().execute(transaction => this.executeRun(transaction, run));
    } catch (error) {
      logger.error({ err: error, section }, 'Billing run failed');
      for (const source of sources) {
        if (sources.length > 1) {
          await this.attemptRun({ ...run, sources: [source] });
        } else {
          await this.notifier.notifyOfFailedRun(source);
        }
      }
    }
  }

  private async executeRun(transaction: Transaction, run: BillingRun): Promise<void> {
    const { membershipService, pushService, rentIssuingService } = this.services;
    const { section, sources, today } = run;
    if (!(await tryLockSectionRun(transaction, section))) {
      return;
    }
    const scheduleDrafts = await this.claimDuePeriods(transaction, run);
    const rentDrafts = sources.some(source => source.type === 'rent')
      ? await rentIssuingService.lockDrafts(transaction, section, today)
      : [];
    const drafts = scheduleDrafts.concat(rentDrafts);

    for (const step of await membershipService.splitByFamily(
      transaction,
      drafts,
      INVOICES_PER_RUN_STEP,
    )) {
      await this.issueDrafts(transaction, section, step);
    }
    // A period without recipients changes its schedule, but issues nothing.
    await pushService.broadcastChange(transaction, {
      audience: `managers:${section}`,
      topic: 'invoices',
    });
  }

  /** Marks the due periods of the run's schedules as issued, and returns their invoices. */
  private async claimDuePeriods(
    transaction: Transaction,
    { sources, today }: BillingRun,
  ): Promise<RunDraft[]> {
    const scheduleIds = sources.filter(({ type }) => type === 'schedule').map(({ refId }) => refId);
    await lockSchedules(transaction, scheduleIds);
    const rows = await listDueSchedules(transaction, today);
    const drafts: RunDraft[][] = [];

    for (const row of rows.filter(({ id }) => scheduleIds.includes(id))) {
      const schedule = toSchedule(row, today);
      const duePeriods = schedule.periods.filter(
        ({ status }) => status === 'issuing' || status === 'failed',
      );
      for (const period of duePeriods) {
        drafts.push(await this.claimPeriod(transaction, schedule, period));
      }
    }
    return drafts.flat();
  }

  private async claimPeriod(
    transaction: Transaction,
    schedule: BillingSchedule,
    period: SchedulePeriod,
  ): Promise<RunDraft[]> {
    const invoices = await listPeriodInvoices(transaction, schedule, period);
    if (invoices.length === 0) {
      await setPeriodStatus(transaction, period.id, 'skipped');
      return [];
    }
    await setPeriodStatus(transaction, period.id, 'issued');
    await this.services.invoiceBatchService.createScheduleBatch(
      transaction,
      period.id,
      schedule.section,
    );
    return mapInBatches(invoices, invoice => ({ ...invoice, batchId: period.id }));
  }

  private async issueDrafts(
    transaction: Transaction,
    section: BillingSection,
    drafts: RunDraft[],
  ): Promise<void> {
    const { invoiceCreationService, rentIssuingService } = this.services;
    const invoiceIds = await invoiceCreationService.createInvoices(transaction, {
      section,
      issuerId: null,
      drafts,
    });
    const rentInvoices = invoiceIds.flatMap((invoiceId, index) => {
      const rentMonth = drafts[index]?.rentMonth;
      return rentMonth ? { ...rentMonth, invoiceId } : [];
    });
    await rentIssuingService.recordInvoices(transaction, rentInvoices);
  }
}
