import { assertManager, type AuthenticatedUser } from '../../common/access.js';
import { addDays, getToday } from '../../common/dates.js';
import { ValidationError } from '../../common/errors.js';
import type { Dependencies } from '../../dependencies.js';
import type { SavePreview } from '../billing/issuing/issuing.schemas.js';
import { toDraftLines } from '../billing/issuing/measuredLines.js';
import { listPeriodInvoices, sumInvoices } from './periodInvoices.js';
import { assertValidRecipients, planPeriods } from './scheduleRules.js';
import { getManagedSchedule } from './schedules.access.js';
import { PREVIEW_MAX_INVOICE_COUNT } from './schedules.limits.js';
import { toSchedule } from './schedules.mapper.js';
import type { PeriodPreview, PreviewSaveBody } from './schedules.schemas.js';

/** Computes a schedule's invoices as a run does, and stores nothing. */
export class SchedulePreviewService {
  constructor(private readonly dependencies: Dependencies) {}

  async previewPeriod(
    user: AuthenticatedUser,
    scheduleId: string,
    dueDate: string,
  ): Promise<PeriodPreview> {
    const { db } = this.dependencies;
    const row = await getManagedSchedule(db, user, scheduleId);
    const schedule = toSchedule(row, getToday(this.dependencies));
    const period = schedule.periods.find(candidate => candidate.dueDate === dueDate);
    if (!period) {
      throw new ValidationError({
        dueDate: { code: 'due_date_unknown', message: "Expected one of the schedule's dueDates" },
      });
    }

    const invoices = await listPeriodInvoices(db, schedule, period);
    const discountedInvoices = invoices.filter(invoice => invoice.amount !== period.amount);
    const otherInvoices = invoices.filter(invoice => invoice.amount === period.amount);
    return {
      ...sumInvoices(invoices),
      discountedCount: discountedInvoices.length,
      invoices: discountedInvoices.concat(otherInvoices).slice(0, PREVIEW_MAX_INVOICE_COUNT),
    };
  }

  async previewSave(
    user: AuthenticatedUser,
    { scheduleId, ...fields }: PreviewSaveBody,
  ): Promise<SavePreview> {
    const { db } = this.dependencies;
    const today = getToday(this.dependencies);
    assertManager(user, fields.section);
    const row = scheduleId ? await getManagedSchedule(db, user, scheduleId) : undefined;
    await assertValidRecipients(db, fields);
    const periods = planPeriods(fields, row ? toSchedule(row, today).periods : [], today);
    if (row?.status === 'paused') {
      return { immediateIssues: [] };
    }

    const terms = { ...fields, lines: toDraftLines(fields.lines) };
    const lastDueDate = addDays(today, fields.leadDayCount);
    const immediateIssues: SavePreview['immediateIssues'] = [];
    for (const period of periods.filter(({ dueDate }) => dueDate <= lastDueDate)) {
      const invoices = await listPeriodInvoices(db, terms, period);
      immediateIssues.push({ dueDate: period.dueDate, ...sumInvoices(invoices) });
    }
    return { immediateIssues };
  }
}
