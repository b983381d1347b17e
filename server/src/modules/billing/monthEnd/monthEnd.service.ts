import { assertManager, type AuthenticatedUser } from '../../../common/access.js';
import { getMonthDays, getToday } from '../../../common/dates.js';
import { ConflictError, ForbiddenError } from '../../../common/errors.js';
import { fromCents, sumAmounts, toCents } from '../../../common/money.js';
import { createPage, decodeCursor, type Page } from '../../../common/pagination.js';
import type { Transaction } from '../../../database/connection.js';
import type { Dependencies } from '../../../dependencies.js';
import type { PushService } from '../../notifications/push.service.js';
import { lockSection } from '../ledger/ledger.repository.js';
import { createExportFile, type ExportFile } from '../reports/exportFiles.js';
import { readReport } from '../reports/reports.repository.js';
import { insertClosedMonth, isMonthClosed, reopenMonths } from './closedMonths.repository.js';
import { listDebtorPage, sumDebts } from './debts.repository.js';
import { listEntryExportRows, type EntryExportRow } from './entryExport.repository.js';
import { listEntryColumns } from './entryExportColumns.js';
import {
  debtorCursorSchema,
  type Debtor,
  type ExportEntriesQuery,
  type ListDebtorsQuery,
  type MonthReport,
  type ReportPeriod,
  type SectionMonth,
} from './monthEnd.schemas.js';
import {
  sumMovements,
  sumOpeningBalance,
  sumReceivedByMethod,
  sumRefundDue,
  sumTaxes,
} from './movements.repository.js';

/** A report is not stored: nothing that it reads can change for the days of a closed month. */
export class MonthEndService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly pushService: PushService,
  ) {}

  async getReport(user: AuthenticatedUser, query: SectionMonth): Promise<MonthReport> {
    const period = this.authorizePeriod(user, query);
    const openStatus = this.isFinished(period) ? 'finished' : 'running';

    return readReport(this.dependencies.db, async transaction => {
      const openingBalance = await sumOpeningBalance(transaction, period);
      const { netAmount, ...movements } = await sumMovements(transaction, period);
      const closingBalance = sumAmounts([openingBalance, netAmount]);
      const debts = await sumDebts(transaction, period);
      const refundDueAmount = await sumRefundDue(transaction, period);
      const debtCents = toCents(sumAmounts(Object.values(debts)));
      return {
        asOfDate: period.lastDate,
        status: (await isMonthClosed(transaction, period)) ? 'closed' : openStatus,
        openingBalance,
        ...movements,
        closingBalance,
        debts,
        creditAmount: fromCents(debtCents - toCents(refundDueAmount) - toCents(closingBalance)),
        refundDueAmount,
        receivedByMethod: await sumReceivedByMethod(transaction, period),
        taxes: await sumTaxes(transaction, period),
      };
    });
  }

  async listDebtors(user: AuthenticatedUser, query: ListDebtorsQuery): Promise<Page<Debtor>> {
    const period = this.authorizePeriod(user, query);
    const cursor = decodeCursor(query.cursor, debtorCursorSchema);
    const debtors = await readReport(this.dependencies.db, transaction =>
      listDebtorPage(transaction, period, cursor, query.limit + 1),
    );
    return createPage(debtors, query.limit, ({ amount, id }) => ({ amount, id }));
  }

  async exportEntries(user: AuthenticatedUser, query: ExportEntriesQuery): Promise<ExportFile> {
    const { db, config, taskRunner } = this.dependencies;
    const period = this.authorizePeriod(user, query);
    return createExportFile<EntryExportRow>(taskRunner, query.format, {
      baseName: `${query.section}-entries-${query.month}`,
      columns: listEntryColumns(query.section, config),
      listRows: (lastRow, limit) => listEntryExportRows(db, period, lastRow, limit),
    });
  }

  /** Also closes every earlier month. */
  async closeMonth(user: AuthenticatedUser, body: SectionMonth): Promise<void> {
    const period = this.authorizePeriod(user, body);
    if (!this.isFinished(period)) {
      throw new ConflictError('month_not_finished', `Month ${body.month} has not ended`);
    }
    await this.changeClosedMonths(period, transaction => insertClosedMonth(transaction, period));
  }

  /** Also reopens every later month. */
  async reopenMonth(user: AuthenticatedUser, body: SectionMonth): Promise<void> {
    const period = this.authorizePeriod(user, body);
    if (!user.isAdmin) {
      throw new ForbiddenError(`User ${user.id} is not an admin`);
    }
    await this.changeClosedMonths(period, async transaction => {
      if (await isMonthClosed(transaction, period)) {
        await reopenMonths(transaction, period);
      }
    });
  }

  /** The lock waits for the backdated postings that have already read the closed months. */
  private changeClosedMonths(
    { section }: ReportPeriod,
    applyChange: (transaction: Transaction) => Promise<void>,
  ): Promise<void> {
    return this.dependencies.db.transaction().execute(async transaction => {
      await lockSection(transaction, section, 'exclusive');
      await applyChange(transaction);
      await this.pushService.broadcastChange(transaction, {
        audience: `managers:${section}`,
        topic: 'invoices',
      });
    });
  }

  /** The period of the current month ends today, so that no debt is aged in advance. */
  private authorizePeriod(user: AuthenticatedUser, { section, month }: SectionMonth): ReportPeriod {
    assertManager(user, section);
    const today = getToday(this.dependencies);
    const { firstDate, lastDate } = getMonthDays(month);
    return { section, firstDate, lastDate: today.startsWith(month) ? today : lastDate };
  }

  private isFinished({ lastDate }: ReportPeriod): boolean {
    return lastDate < getToday(this.dependencies);
  }
}
