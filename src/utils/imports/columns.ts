import { t } from 'i18next';
import type {
  ColumnChoice,
  ColumnFormValues,
  ColumnMapping,
  FileColumn,
} from '../../types/imports';
import { joinDetails, joinNames } from '../text';

/** "Amount (D)". The letter distinguishes columns with the same header. */
export function formatColumnName({ header, letter }: FileColumn): string {
  return header ? t('columns.name', { header, letter }) : t('columns.unnamed', { letter });
}

export function formatColumnNames(columns: FileColumn[]): string {
  return joinNames(columns.map(formatColumnName));
}

export function formatSamples(columns: FileColumn[]): string {
  const samples = columns.flatMap(column =>
    column.samples.slice(0, columns.length > 1 ? 1 : undefined),
  );
  return joinDetails(...samples) || t('columns.empty');
}

export function findColumns({ columns }: ColumnMapping, letters: string[]): FileColumn[] {
  return columns.filter(column => letters.includes(column.letter));
}

export function listAssignedLetters({ choice }: ColumnMapping, field: string): string[] {
  return choice.assignments
    .filter(assignment => assignment.field === field)
    .map(assignment => assignment.columnLetter);
}

export function toColumnFormValues(mapping: ColumnMapping): ColumnFormValues {
  const { isConfirmed, columns, fields, questions, choice } = mapping;

  function getLetters(field: string): string[] | null {
    const letters = listAssignedLetters(mapping, field);
    const isAmbiguous = questions.some(
      question => question.field === field && question.kind === 'competing_columns',
    );
    return isAmbiguous && !isConfirmed && letters.length === 0 ? null : letters;
  }

  return {
    lettersByField: Object.fromEntries(fields.map(({ name }) => [name, getLetters(name)])),
    isUnreadByLetter: Object.fromEntries(columns.map(({ letter }) => [letter, isConfirmed])),
    excludedValuesByLetter: Object.fromEntries(
      choice.rowFilters.map(filter => [filter.columnLetter, filter.excludedValues]),
    ),
  };
}

export function toColumnChoice(values: ColumnFormValues): ColumnChoice {
  return {
    assignments: Object.entries(values.lettersByField).flatMap(([field, letters]) =>
      (letters ?? []).map(columnLetter => ({ field, columnLetter })),
    ),
    rowFilters: Object.entries(values.excludedValuesByLetter).map(
      ([columnLetter, excludedValues]) => ({ columnLetter, excludedValues }),
    ),
  };
}

export function toggleValue(values: string[], value: string): string[] {
  return values.includes(value) ? values.filter(other => other !== value) : [...values, value];
}
