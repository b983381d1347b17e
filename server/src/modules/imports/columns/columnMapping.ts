import { ValidationError } from '../../../common/errors.js';
import { CELL_EXCERPT_LENGTH } from '../imports.limits.js';
import { RowReader } from '../spreadsheet/rowReader.js';
import { formatColumnLetter, getCellText } from '../spreadsheet/sheet.js';
import type { Row, Table } from '../spreadsheet/table.js';
import type {
  ColumnChoice,
  ColumnMapping,
  ColumnQuestion,
  ConfirmedColumnChoice,
} from './columns.schemas.js';
import { createRowFilterQuestion, suggestColumns } from './columnSuggestion.js';
import { normalizeHeader } from './header.js';
import { listMissingFields, type ColumnProfile, type Layout } from './layout.js';

const SAMPLE_COUNT = 3;

function getExcerpt(row: Row, cellIndex: number): string {
  return getCellText(row.cells[cellIndex]).slice(0, CELL_EXCERPT_LENGTH);
}

function profileColumns({ columns, rows }: Table, layout: Layout): ColumnProfile[] {
  return columns.map(({ index, header }, cellIndex) => {
    const texts = rows.map(row => getExcerpt(row, cellIndex));
    return {
      letter: formatColumnLetter(index + 1),
      header,
      normalizedHeader: normalizeHeader(header, layout.currency),
      texts,
      values: [...new Set(texts)].filter(text => text !== ''),
    };
  });
}

/** A row filter is answered only when the manager has seen each of its values. */
function isAnswered(question: ColumnQuestion, answeredQuestions: ColumnQuestion[]): boolean {
  const { kind, field, columnLetters, values } = question;
  return answeredQuestions.some(
    answered =>
      answered.kind === kind &&
      answered.field === field &&
      answered.columnLetters.join() === columnLetters.join() &&
      (values?.every(value => answered.values?.includes(value)) ?? answered.values === undefined),
  );
}

/**
 * `confirmedChoice` can come from an earlier file with the same headers. It then needs no new
 * confirmation, unless the cells of `table` raise a question that the earlier file did not.
 */
export function createColumnMapping(
  table: Table,
  layout: Layout,
  confirmedChoice: ConfirmedColumnChoice | null,
): ColumnMapping {
  const columns = profileColumns(table, layout);
  const suggestion = suggestColumns(columns, layout);
  const { assignments, rowFilters } = confirmedChoice ?? suggestion.choice;
  // Every row filter has a question, so that the manager can see and change a remembered one.
  const filterQuestions = columns
    .filter(({ letter }) => rowFilters.some(filter => filter.columnLetter === letter))
    .filter(
      ({ letter }) =>
        !suggestion.questions.some(question => question.columnLetters.includes(letter)),
    )
    .map(createRowFilterQuestion);
  const questions = [...suggestion.questions, ...filterQuestions];
  return {
    isConfirmed: questions.every(question =>
      isAnswered(question, confirmedChoice?.questions ?? []),
    ),
    columns: columns.map(({ letter, header, values }) => ({
      letter,
      header,
      samples: values.slice(0, SAMPLE_COUNT),
    })),
    fields: layout.fields.map(({ name, isRepeatable = false }) => ({ name, isRepeatable })),
    requiredFields: layout.requiredFields,
    questions,
    choice: { assignments, rowFilters },
  };
}

function findChoiceError(
  { assignments, rowFilters }: ColumnChoice,
  { columns }: ColumnMapping,
  layout: Layout,
): string | undefined {
  const unknownColumn = [...assignments, ...rowFilters].find(
    ({ columnLetter }) => !columns.some(column => column.letter === columnLetter),
  );
  if (unknownColumn) {
    return `The file has no column ${unknownColumn.columnLetter}`;
  }
  if (new Set(assignments.map(({ columnLetter }) => columnLetter)).size < assignments.length) {
    return 'A column is assigned more than once';
  }
  const fields = assignments.map(({ field }) => field);
  for (const [index, field] of fields.entries()) {
    const rule = layout.fields.find(({ name }) => name === field);
    if (!rule) {
      return `Field "${field}" is unknown`;
    }
    if (!rule.isRepeatable && fields.indexOf(field) < index) {
      return `Field "${field}" takes only one column`;
    }
  }
  const [missingField] = listMissingFields(layout, fields);
  return missingField && `Field "${missingField}" needs a column`;
}

export function assertValidChoice(
  choice: ColumnChoice,
  mapping: ColumnMapping,
  layout: Layout,
): void {
  const message = findChoiceError(choice, mapping, layout);
  if (message) {
    throw new ValidationError({ assignments: { code: 'invalid', message } });
  }
}

/** Returns a reader for each row that the mapping's row filters do not exclude. */
export function createRowReaders(rows: Row[], { columns, choice }: ColumnMapping): RowReader[] {
  const mappedColumns = columns.flatMap(({ letter, header }, cellIndex) => {
    const assignment = choice.assignments.find(({ columnLetter }) => columnLetter === letter);
    return assignment ? { field: assignment.field, letter, header, cellIndex } : [];
  });
  const filters = choice.rowFilters.map(({ columnLetter, excludedValues }) => ({
    cellIndex: columns.findIndex(column => column.letter === columnLetter),
    excludedValues,
  }));
  const isExcluded = (row: Row): boolean =>
    filters.some(filter => filter.excludedValues.includes(getExcerpt(row, filter.cellIndex)));
  return rows.filter(row => !isExcluded(row)).map(row => new RowReader(mappedColumns, row));
}
