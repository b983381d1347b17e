import { assertManager, type AuthenticatedUser } from '../../../common/access.js';
import { getMonthDays, getToday } from '../../../common/dates.js';
import { decodeCursor, type Page } from '../../../common/pagination.js';
import type { BillingSection } from '../../../common/schemas.js';
import { splitSearchTerms } from '../../../database/textSearch.js';
import type { Dependencies } from '../../../dependencies.js';
import { expandInvoiceNumber } from '../invoices/invoiceNumbers.js';
import { toInvoicePage } from '../invoices/invoices.mapper.js';
import { invoiceCursorSchema, type Invoice } from '../invoices/invoices.schemas.js';
import { sumMovements } from '../monthEnd/movements.repository.js';
import { listExportColumns } from './exportColumns.js';
import { createExportFile, type ExportFile, type ExportFormat } from './exportFiles.js';
import {
  findTextMatches,
  listInvoiceYears,
  type ReportFilter,
  type SearchMatches,
  type TextMatches,
} from './reportFilters.repository.js';
import {
  countRefundsDue,
  listExportRows,
  listReportPage,
  readReport,
  sumOpenAmounts,
  type ExportRow,
} from './reports.repository.js';
import type {
  BillingFilter,
  BillingPeriod,
  BillingTotals,
  ListSectionInvoicesQuery,
} from './reports.schemas.js';

/** The manager's view of all the invoices of a section. */
export class BillingReportService {
  constructor(private readonly dependencies: Dependencies) {}

  async getTotals(user: AuthenticatedUser, period: BillingPeriod): Promise<BillingTotals> {
    assertManager(user, period.section);
    const filter = await this.resolveFilter(period);
    return readReport(this.dependencies.db, async transaction => {
      const openTotals = await sumOpenAmounts(transaction, filter);
      const days = period.month
        ? getMonthDays(period.month)
        : { firstDate: '-infinity', lastDate: 'infinity' };
      const { invoicedAmount, creditedAmount, receivedAmount } = await sumMovements(transaction, {
        section: period.section,
        ...days,
      });
      return {
        ...openTotals,
        invoicedAmount,
        creditedAmount,
        collectedAmount: receivedAmount,
        refundDueCount: await countRefundsDue(transaction, period.section),
      };
    });
  }

  async listInvoices(
    user: AuthenticatedUser,
    query: ListSectionInvoicesQuery,
  ): Promise<Page<Invoice>> {
    assertManager(user, query.section);
    const cursor = decodeCursor(query.cursor, invoiceCursorSchema);
    const filter = await this.resolveFilter(query);
    const rows = await readReport(this.dependencies.db, transaction =>
      listReportPage(transaction, filter, cursor, query.limit + 1),
    );
    return toInvoicePage(rows, query.limit, user, filter.today);
  }

  async exportInvoices(
    user: AuthenticatedUser,
    query: BillingFilter & { format: ExportFormat },
  ): Promise<ExportFile> {
    assertManager(user, query.section);
    const { db, taskRunner } = this.dependencies;
    const filter = await this.resolveFilter(query);
    return createExportFile<ExportRow>(taskRunner, query.format, {
      baseName: `${query.section}-invoices-${query.month ?? 'all'}`,
      columns: listExportColumns(filter),
      listRows: (lastRow, limit) =>
        readReport(db, transaction => listExportRows(transaction, filter, lastRow, limit)),
    });
  }

  private async resolveFilter({ search, ...filter }: BillingFilter): Promise<ReportFilter> {
    return {
      ...filter,
      today: getToday(this.dependencies),
      timeZone: this.dependencies.config.TIME_ZONE,
      searchMatches: search ? await this.findSearchMatches(filter.section, search) : undefined,
    };
  }

  private async findSearchMatches(section: BillingSection, search: string): Promise<SearchMatches> {
    const { db } = this.dependencies;
    const terms: TextMatches[] = [];
    for (const term of splitSearchTerms(search).filter(text => text !== search)) {
      terms.push(await findTextMatches(db, section, term));
    }
    return {
      terms,
      phrase: await findTextMatches(db, section, search),
      numbers: expandInvoiceNumber(section, await listInvoiceYears(db, section), search),
    };
  }
}
