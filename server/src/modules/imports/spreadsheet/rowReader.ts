import * as z from 'zod';
import { toFieldErrors } from '../../../common/fieldErrors.js';
import { createLineSchema } from '../../../common/schemas.js';
import { CELL_EXCERPT_LENGTH } from '../imports.limits.js';
import type { RowError } from '../imports.schemas.js';
import { getCellText, getCellValue, type Cell, type CellValue } from './sheet.js';
import type { Row } from './table.js';

const FORMULA_ERROR = /^#(REF!|N\/A|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!|SPILL!|ERROR!)$/;

type ErrorDetails = Omit<RowError, 'rowNumber' | 'cell'>;

type MappedColumn = { field: string; letter: string; header: string; cellIndex: number };

/** Reads the cell's displayed text, so the number 417 in the format 00000 is "00417". */
export function createTextCellSchema(maxLength: number): z.ZodType<string> {
  return z.custom<Cell>().transform(getCellText).pipe(createLineSchema(maxLength));
}

/** Validates the cells of one row, and collects its errors. */
export class RowReader<Field extends string = string> {
  readonly errors: RowError[] = [];

  constructor(
    private readonly columns: MappedColumn[],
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
    return this.findColumn(field) !== undefined;
  }

  getCell(field: Field): Cell {
    return this.getCellAt(this.findColumn(field));
  }

  /** Omits empty cells. */
  listCells(field: Field): Cell[] {
    return this.listFilledColumns(field).map(column => this.getCellAt(column));
  }

  getText(field: Field): string {
    return getCellText(this.getCell(field));
  }

  /** Lists the texts of the mapped cells that are not empty. */
  listTexts(): string[] {
    return this.columns.map(column => getCellText(this.getCellAt(column))).filter(Boolean);
  }

  isEmpty(field: Field): boolean {
    return getCellValue(this.getCell(field)) === '';
  }

  /** Returns undefined, and adds an error, when the cell is invalid. */
  readCell<Value>(field: Field, schema: z.ZodType<Value>): Value | undefined {
    return this.readCellAt(this.findColumn(field), schema);
  }

  /** Also returns undefined, without an error, for an empty cell or an absent column. */
  readOptionalCell<Value>(field: Field, schema: z.ZodType<Value>): Value | undefined {
    return this.isEmpty(field) ? undefined : this.readCell(field, schema);
  }

  /** Returns the valid cells, except empty ones, of a field that has several columns. */
  readCells<Value>(field: Field, schema: z.ZodType<Value>): { header: string; value: Value }[] {
    return this.listFilledColumns(field).flatMap(column => {
      const value = this.readCellAt(column, schema);
      return value === undefined ? [] : [{ header: column.header, value }];
    });
  }

  addError(field: Field, details: ErrorDetails): void {
    this.addErrorAt(this.findColumn(field), details);
  }

  describeCell(field: Field): RowError['cell'] {
    return this.describeCellAt(this.findColumn(field));
  }

  private findColumn(field: Field): MappedColumn | undefined {
    return this.columns.find(column => column.field === field);
  }

  private listFilledColumns(field: Field): MappedColumn[] {
    return this.columns.filter(column => column.field === field && this.getCellAt(column) !== '');
  }

  private getCellAt(column: MappedColumn | undefined): Cell {
    return (column && this.row.cells[column.cellIndex]) ?? '';
  }

  private readCellAt<Value>(
    column: MappedColumn | undefined,
    schema: z.ZodType<Value>,
  ): Value | undefined {
    const cell = this.getCellAt(column);
    if (FORMULA_ERROR.test(getCellText(cell))) {
      this.addErrorAt(column, { code: 'formula_error' });
      return undefined;
    }
    const result = schema.safeParse(cell);
    if (!result.success) {
      const { code = 'invalid', limit } = Object.values(toFieldErrors(result.error))[0] ?? {};
      this.addErrorAt(column, cell === '' ? { code: 'required' } : { code, limit });
    }
    return result.data;
  }

  private describeCellAt(column: MappedColumn | undefined): RowError['cell'] {
    if (!column) {
      return null;
    }
    const text = getCellText(this.getCellAt(column)).slice(0, CELL_EXCERPT_LENGTH);
    return { columnLetter: column.letter, header: column.header, text };
  }

  private addErrorAt(column: MappedColumn | undefined, details: ErrorDetails): void {
    this.errors.push({ rowNumber: this.row.number, cell: this.describeCellAt(column), ...details });
  }
}

/** Lists the values of `field` in all rows, except empty ones. */
export function listCellValues<Field extends string>(
  readers: RowReader<Field>[],
  field: Field,
): CellValue[] {
  return readers.flatMap(reader => reader.listCells(field)).map(getCellValue);
}
