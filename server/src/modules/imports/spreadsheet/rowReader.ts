import * as z from 'zod';
import { toFieldErrors } from '../../../common/fieldErrors.js';
import { createLineSchema } from '../../../common/schemas.js';
import type { RowError } from '../imports.schemas.js';
import type { Column, Field } from './header.js';
import { formatColumnLetter, type Cell } from './sheet.js';
import type { Row, Table } from './table.js';

const CELL_EXCERPT_LENGTH = 80;
const FORMULA_ERROR = /^#(REF!|N\/A|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!|SPILL!|ERROR!)$/;

type ErrorDetails = Omit<RowError, 'rowNumber' | 'cell'>;

/** Also accepts a typed number, such as the ID 1001. */
export function createTextCellSchema(maxLength: number): z.ZodType<string> {
  return z.coerce.string().pipe(createLineSchema(maxLength));
}

/** Validates the cells of one row, and collects its errors. */
export class RowReader {
  readonly errors: RowError[] = [];

  constructor(
    private readonly columns: Column[],
    private readonly row: Row,
  ) {
    if (row.hasExtraCells) {
      this.errors.push({ rowNumber: row.number, cell: null, code: 'extra_cells' });
    }
  }

  get rowNumber(): number {
    return this.row.number;
  }

  get isValid(): boolean {
    return this.errors.length === 0;
  }

  hasColumn(field: Field): boolean {
    return this.findCellIndex(field) >= 0;
  }

  getCell(field: Field): Cell {
    return this.row.cells[this.findCellIndex(field)] ?? '';
  }

  isEmpty(field: Field): boolean {
    return this.getCell(field) === '';
  }

  /** Returns undefined, and adds an error, when the cell is invalid. */
  readCell<Value>(field: Field, schema: z.ZodType<Value>): Value | undefined {
    return this.readCellAt(this.findCellIndex(field), schema);
  }

  /** Also returns undefined, without an error, for an empty cell or an absent column. */
  readOptionalCell<Value>(field: Field, schema: z.ZodType<Value>): Value | undefined {
    return this.isEmpty(field) ? undefined : this.readCell(field, schema);
  }

  /** Returns the valid cells of a field that has several columns. */
  readCells<Value>(field: Field, schema: z.ZodType<Value>): Value[] {
    return this.columns
      .map((column, index) => (column.field === field ? this.readCellAt(index, schema) : undefined))
      .filter(value => value !== undefined);
  }

  addError(field: Field, details: ErrorDetails): void {
    this.addErrorAt(this.findCellIndex(field), details);
  }

  private findCellIndex(field: Field): number {
    return this.columns.findIndex(column => column.field === field);
  }

  private readCellAt<Value>(index: number, schema: z.ZodType<Value>): Value | undefined {
    const cell = this.row.cells[index] ?? '';
    if (FORMULA_ERROR.test(String(cell))) {
      this.addErrorAt(index, { code: 'formula_error' });
      return undefined;
    }
    const result = schema.safeParse(cell);
    if (!result.success) {
      const { code = 'invalid', limit } = Object.values(toFieldErrors(result.error))[0] ?? {};
      this.addErrorAt(index, cell === '' ? { code: 'required' } : { code, limit });
    }
    return result.data;
  }

  private addErrorAt(index: number, details: ErrorDetails): void {
    const column = this.columns[index];
    const cell = column && {
      columnLetter: formatColumnLetter(column.index + 1),
      header: column.header,
      text: String(this.row.cells[index]).slice(0, CELL_EXCERPT_LENGTH),
    };
    this.errors.push({ rowNumber: this.row.number, cell: cell ?? null, ...details });
  }
}

export function createRowReaders({ columns, rows }: Table): RowReader[] {
  return rows.map(row => new RowReader(columns, row));
}
