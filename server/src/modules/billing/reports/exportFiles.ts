import type { ResponseConfig } from '@asteasolutions/zod-to-openapi';
import type { Response } from 'express';
import * as z from 'zod';
import { CSV_BYTE_ORDER_MARK, formatCsvRows } from '../../../common/csv.js';
import { HttpError } from '../../../common/errors.js';
import { describeFileResponse } from '../../../common/openapi.js';
import { streamBody } from '../../../common/streams.js';
import type { ColumnKind, Table } from '../../../common/workbook.js';
import type { TaskRunner } from '../../../threads/threadTasks.js';

const BATCH_SIZE = 500;
/** A workbook is built in memory, while a CSV file is streamed and has no limit. */
const WORKBOOK_MAX_ROW_COUNT = 30_000;
const WORKBOOK_MEDIA_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export const exportFormatSchema = z
  .enum(['csv', 'csv_semicolon', 'xlsx'])
  .default('csv')
  .meta({ description: 'csv_semicolon has decimal commas. xlsx returns 413 above 30,000 rows' });
export type ExportFormat = z.infer<typeof exportFormatSchema>;

/** An amount must not be negative, because a CSV cell that starts with a minus is escaped as text. */
export type ExportColumn<Row> = {
  heading: string;
  kind?: ColumnKind;
  getCell: (row: Row) => string | null;
};

type ExportSource<Row> = {
  baseName: string;
  columns: ExportColumn<Row>[];
  /** Returns up to `limit` rows after `lastRow`. */
  listRows: (lastRow: Row | undefined, limit: number) => Promise<Row[]>;
};

export type ExportFile = { name: string; content: Buffer | AsyncIterable<string> };

/** Holds one batch in memory, and no database connection while the client reads it. */
async function* readCells<Row>({
  columns,
  listRows,
}: ExportSource<Row>): AsyncGenerator<Table['rows']> {
  let rows: Row[] = [];
  do {
    rows = await listRows(rows.at(-1), BATCH_SIZE);
    yield rows.map(row => columns.map(column => column.getCell(row)));
  } while (rows.length === BATCH_SIZE);
}

async function* generateCsv<Row>(
  source: ExportSource<Row>,
  format: ExportFormat,
): AsyncGenerator<string> {
  const { columns } = source;
  const [delimiter, decimalSeparator] = format === 'csv_semicolon' ? [';', ','] : [',', '.'];
  const formatCell = (cell: string | null, index: number): string | null =>
    cell && columns[index]?.kind === 'amount' ? cell.replace('.', decimalSeparator) : cell;

  yield CSV_BYTE_ORDER_MARK + formatCsvRows([columns.map(column => column.heading)], delimiter);
  for await (const rows of readCells(source)) {
    yield formatCsvRows(
      rows.map(row => row.map(formatCell)),
      delimiter,
    );
  }
}

async function createWorkbook<Row>(
  taskRunner: TaskRunner,
  source: ExportSource<Row>,
): Promise<Buffer> {
  const rows: Table['rows'] = [];
  for await (const batch of readCells(source)) {
    if (rows.push(...batch) > WORKBOOK_MAX_ROW_COUNT) {
      throw new HttpError(
        413,
        'workbook_too_large',
        `The export exceeds ${WORKBOOK_MAX_ROW_COUNT} rows`,
      );
    }
  }
  const columns = source.columns.map(({ heading, kind = 'text' }) => ({ heading, kind }));
  return Buffer.from(await taskRunner.runTask('writeWorkbook', { columns, rows }));
}

export async function createExportFile<Row>(
  taskRunner: TaskRunner,
  format: ExportFormat,
  source: ExportSource<Row>,
): Promise<ExportFile> {
  return format === 'xlsx'
    ? { name: `${source.baseName}.xlsx`, content: await createWorkbook(taskRunner, source) }
    : { name: `${source.baseName}.csv`, content: generateCsv(source, format) };
}

export async function sendExportFile(res: Response, { name, content }: ExportFile): Promise<void> {
  res.attachment(name);
  if (Buffer.isBuffer(content)) {
    res.send(content);
  } else {
    await streamBody(res, content);
  }
}

export function describeExportResponse(description: string): ResponseConfig {
  const csvResponse = describeFileResponse(description, 'text/csv');
  const workbookResponse = describeFileResponse(description, WORKBOOK_MEDIA_TYPE);
  return { description, content: { ...csvResponse.content, ...workbookResponse.content } };
}
