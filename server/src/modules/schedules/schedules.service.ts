import { assertManager, type AuthenticatedUser } from '../../common/access.js';
import type { Creation } from '../../common/creation.js';
import { getToday } from '../../common/dates.js';
import { ConflictError } from '../../common/errors.js';
import { createPage, decodeCursor, type Page } from '../../common/pagination.js';
import type { Section } from '../../common/schemas.js';
import { assertCurrentVersion } from '../../common/versions.js';
import type { Transaction } from '../../database/connection.js';
import type { BillingScheduleStatus } from '../../database/schema.generated.js';
import type { Dependencies } from '../../dependencies.js';
import type { BillingServices } from '../billing/billing.module.js';
import { enqueueBillingRun } from '../billing/issuing/billingRunJob.js';
import { toDraftLines } from '../billing/issuing/measuredLines.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import { replacePlannedPeriods, skipPeriodsDueBefore } from './periods.repository.js';
import { assertValidRecipients, planPeriods } from './scheduleRules.js';
import { getManagedSchedule } from './schedules.access.js';
import { toSchedule } from './schedules.mapper.js';
import {
  getScheduleIdByClientId,
  insertSchedule,
  listSchedulePage,
  lockSchedules,
  updateScheduleRow,
} from './schedules.repository.js';
import {
  scheduleCursorSchema,
  type BillingSchedule,
  type BillingScheduleDetail,
  type CreateScheduleBody,
  type ListSchedulesQuery,
  type ScheduleFields,
  type UpdateScheduleBody,
} from './schedules.schemas.js';

type ScheduleColumns = Omit<ScheduleFields, 'lines' | 'dueDates'> & { lines: string };

function toColumns(fields: ScheduleFields): ScheduleColumns {
  return {
    title: fields.title,
    lines: JSON.stringify(toDraftLines(fields.lines)),
    isTotalDivided: fields.isTotalDivided,
    isDiscountable: fields.isDiscountable,
    isSectionWide: fields.isSectionWide,
    classIds: fields.classIds,
    billingAccountIds: fields.billingAccountIds,
    leadDayCount: fields.leadDayCount,
  };
}

function assertNotEnded({ id, status }: BillingSchedule): void {
  if (status === 'ended') {
    throw new ConflictError('schedule_ended', `Billing schedule ${id} has status "ended"`);
  }
}

export class ScheduleService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly services: Pick<BillingServices, 'invoiceBatchService'> &
      Pick<NotificationServices, 'pushService'>,
  ) {}

  async listSchedules(
    user: AuthenticatedUser,
    { section, cursor, limit }: ListSchedulesQuery,
  ): Promise<Page<BillingSchedule>> {
    assertManager(user, section);
    const rows = await listSchedulePage(this.dependencies.db, section, {
      cursor: decodeCursor(cursor, scheduleCursorSchema),
      limit: limit + 1,
    });
    const schedules = rows.map(row => toSchedule(row, getToday(this.dependencies)));
    return createPage(schedules, limit, ({ createdAt, id }) => ({ createdAt, id }));
  }

  async getSchedule(user: AuthenticatedUser, scheduleId: string): Promise<BillingScheduleDetail> {
    const row = await getManagedSchedule(this.dependencies.db, user, scheduleId);
    const batches = await this.services.invoiceBatchService.listBatchesById(
      row.periods.filter(period => period.status === 'issued').map(period => period.id),
    );
    return { ...toSchedule(row, getToday(this.dependencies)), batches };
  }

  async createSchedule(
    user: AuthenticatedUser,
    { clientId, section, ...fields }: CreateScheduleBody,
  ): Promise<Creation<BillingScheduleDetail>> {
    const { db, clock } = this.dependencies;
    const key = { authorId: user.id, section, clientId };
    assertManager(user, section);

    const isReplay = await db.transaction().execute(async transaction => {
      const columns = { ...toColumns(fields), ...key, createdAt: clock.now() };
      const id = await insertSchedule(transaction, columns);
      if (id) {
        await this.storePeriods(transaction, { id, section, periods: [] }, fields);
      }
      return id === undefined;
    });
    const scheduleId = await getScheduleIdByClientId(db, key);
    return { record: await this.getSchedule(user, scheduleId), isReplay };
  }

  async updateSchedule(
    user: AuthenticatedUser,
    scheduleId: string,
    { version, ...fields }: UpdateScheduleBody,
  ): Promise<BillingScheduleDetail> {
    await this.dependencies.db.transaction().execute(async transaction => {
      const schedule = await this.lockManagedSchedule(transaction, user, scheduleId);
      assertNotEnded(schedule);
      assertCurrentVersion(schedule, version);
      await updateScheduleRow(transaction, scheduleId, toColumns(fields));
      await this.storePeriods(transaction, schedule, fields);
    });
    return this.getSchedule(user, scheduleId);
  }

  /** Pauses, resumes or ends a schedule. An end is final, and deletes the planned periods. */
  async setStatus(
    user: AuthenticatedUser,
    scheduleId: string,
    status: BillingScheduleStatus,
  ): Promise<BillingScheduleDetail> {
    await this.dependencies.db.transaction().execute(async transaction => {
      const schedule = await this.lockManagedSchedule(transaction, user, scheduleId);
      if (status === 'ended') {
        await replacePlannedPeriods(transaction, scheduleId, []);
      } else {
        assertNotEnded(schedule);
      }
      await updateScheduleRow(transaction, scheduleId, { status });
      await this.publishChange(transaction, schedule.section);
    });
    return this.getSchedule(user, scheduleId);
  }

  /** Also stores the periods that a pause has skipped, so that no change brings them back. */
  private async lockManagedSchedule(
    transaction: Transaction,
    user: AuthenticatedUser,
    scheduleId: string,
  ): Promise<BillingSchedule> {
    const today = getToday(this.dependencies);
    await lockSchedules(transaction, [scheduleId]);
    const row = await getManagedSchedule(transaction, user, scheduleId);
    if (row.status === 'paused') {
      await skipPeriodsDueBefore(transaction, scheduleId, today);
    }
    return toSchedule(row, today);
  }

  /** Throws ValidationError for invalid `fields`, which rolls back the schedule's own write. */
  private async storePeriods(
    transaction: Transaction,
    { id, section, periods }: Pick<BillingSchedule, 'id' | 'section' | 'periods'>,
    fields: ScheduleFields,
  ): Promise<void> {
    await assertValidRecipients(transaction, { ...fields, section });
    const plannedPeriods = planPeriods(fields, periods, getToday(this.dependencies));
    await replacePlannedPeriods(transaction, id, plannedPeriods);
    await this.publishChange(transaction, section);
  }

  private async publishChange(transaction: Transaction, section: Section): Promise<void> {
    await enqueueBillingRun(transaction);
    await this.services.pushService.broadcastChange(transaction, {
      audience: `managers:${section}`,
      topic: 'invoices',
    });
  }
}
