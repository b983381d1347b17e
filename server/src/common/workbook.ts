export type ColumnKind = 'text' | 'amount' | 'date';

export type Table = { columns: { heading: string; kind: ColumnKind }[]; rows: (string | null)[][] };

type Cell = { value: string | number | Date; format?: string } | null;

const COLUMN_WIDTHS: Record<ColumnKind, number> = { text: 22, amount: 14, date: 12 };

/** An amount has at most 12 digits, which a spreadsheet's number holds exactly. Text is never a formula. */
function toCell(text: string | null, kind: ColumnKind | undefined): Cell {
  if (text === null) {
    return null;
  }
  if (kind === 'amount') {
    return { value: Number(text), format: '#,##0.00' };
  }
  return kind === 'date' ? { value: new Date(text), format: 'yyyy-mm-dd' } : { value: text };
}

export async function writeWorkbook({ columns, rows }: Table): Promise<Uint8Array> {
  // Imported on first use, because the threads of other tasks load this module too.
  const { default: writeXlsxFile } = await import('write-excel-file/node');
  const headings = columns.map(({ heading }) => ({ value: heading, fontWeight: 'bold' }) as const);
  const cells = rows.map(row => row.map((text, index) => toCell(text, columns[index]?.kind)));
  return writeXlsxFile([headings, ...cells], {
    columns: columns.map(({ kind }) => ({ width: COLUMN_WIDTHS[kind] })),
    stickyRowsCount: 1,
  }).toBuffer();
}
