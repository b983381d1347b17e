import { assertManager, type AuthenticatedUser } from '../../../common/access.js';
import { CSV_BYTE_ORDER_MARK, formatCsvRows, type CsvFile } from '../../../common/csv.js';
import { getToday } from '../../../common/dates.js';
import { sumAmounts } from '../../../common/money.js';
import { decodeCursor, type Page } from '../../../common/pagination.js';
import type { BillingSection } from '../../../common/schemas.js';
import { splitSearchTerms } from '../../../database/textSearch.js';
import type { Dependencies } from '../../../dependencies.js';
import { expandInvoiceNumber } from '../invoices/invoiceNumbers.js';
import { toInvoicePage } from '../invoices/invoices.mapper.js';
import { invoiceCursorSchema, type Invoice } from '../invoices/invoices.schemas.js';
import { listExportColumns } from './exportColumns.js';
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
  sumCollectedAmount,
  sumOpenAmounts,
  type ExportRow,
} from './reports.repository.js';
import type {
  BillingFilter,
  BillingPeriod,
  BillingTotals,
  ListSectionInvoicesQuery,
} from './reports.schemas.js';

const EXPORT_BATCH_SIZE = 500;

/** The manager's view of all the invoices of a section. */
export class BillingReportService {
  constructor(private readonly dependencies: Dependencies) {}

  async getTotals(user: AuthenticatedUser, period: BillingPeriod): Promise<BillingTotals> {
    assertManager(user, period.section);
    const filter = await this.resolveFilter(period);
    return readReport(this.dependencies.db, async transaction => {
      const openTotals = await sumOpenAmounts(transaction, filter);
      const collectedAmount = await sumCollectedAmount(transaction, filter);
      return {
        ...openTotals,
        collectedAmount,
        invoicedAmount: sumAmounts([
          collectedAmount,
          openTotals.unpaidAmount,
          openTotals.overdueAmount,
        ]),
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

  async exportInvoices(user: AuthenticatedUser, query: BillingFilter): Promise<CsvFile> {
    assertManager(user, query.section);
    return {
      name: `${query.section}-invoices-${query.month ?? 'all'}.csv`,
      chunks: this.generateCsv(await this.resolveFilter(query)),
    };
  }

  /** Holds one batch in memory, and no database connection while the client reads it. */
  private async *generateCsv(filter: ReportFilter): AsyncGenerator<string> {
    const columns = listExportColumns(filter);
    yield CSV_BYTE_ORDER_MARK + formatCsvRows([columns.map(column => column.heading)]);

    let rows: ExportRow[] = [];
    do {
      const lastRow = rows.at(-1);
      rows = await readReport(this.dependencies.db, transaction =>
        listExportRows(transaction, filter, lastRow, EXPORT_BATCH_SIZE),
      );
      yield formatCsvRows(rows.map(row => columns.map(column => column.getCell(row))));
    } while (rows.length === EXPORT_BATCH_SIZE);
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
