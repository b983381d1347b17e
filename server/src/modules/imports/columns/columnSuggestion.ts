import { listWords } from '../formats/textKeys.js';
import { ROW_FILTER_MAX_VALUE_COUNT } from '../imports.limits.js';
import type { ColumnChoice, ColumnQuestion } from './columns.schemas.js';
import { matchField } from './header.js';
import {
  listMissingFields,
  type ColumnMatch,
  type ColumnProfile,
  type FieldRule,
  type Layout,
} from './layout.js';

type FieldSuggestion = { columns: ColumnMatch[]; questions: ColumnQuestion[] };

/** Returns the items that satisfy `predicate`, or all of them when none does. */
function preferItems<Item>(items: Item[], predicate: (item: Item) => boolean): Item[] {
  return items.some(predicate) ? items.filter(predicate) : items;
}

function listCandidates({ name, isRepeatable }: FieldRule, matches: ColumnMatch[]): ColumnMatch[] {
  const hasValues = (match: ColumnMatch): boolean => match.values.length > 0;
  const isCertain = (match: ColumnMatch): boolean => match.questionKind === undefined;
  const candidates = matches.filter(
    match => match.field === name && (hasValues(match) || isCertain(match)),
  );
  return isRepeatable ? candidates : preferItems(preferItems(candidates, hasValues), isCertain);
}

/** Of two columns that compete for a field, neither is suggested. */
function suggestField(rule: FieldRule, matches: ColumnMatch[]): FieldSuggestion {
  const field = rule.name;
  const columns = listCandidates(rule, matches);
  if (columns.length > 1 && !rule.isRepeatable) {
    const columnLetters = columns.map(column => column.letter);
    return { columns: [], questions: [{ kind: 'competing_columns', field, columnLetters }] };
  }
  const questions = columns.flatMap(({ questionKind: kind, letter }) =>
    kind ? { kind, field, columnLetters: [letter] } : [],
  );
  return { columns, questions };
}

function matchesValue(pattern: RegExp, value: string): boolean {
  return pattern.test(listWords(value).join(''));
}

function isRowFilter({ normalizedHeader, values }: ColumnProfile, { rowFilter }: Layout): boolean {
  if (rowFilter.headerPattern.test(normalizedHeader)) {
    return values.some(value => !matchesValue(rowFilter.includedValuePattern, value));
  }
  return (
    values.length <= ROW_FILTER_MAX_VALUE_COUNT &&
    values.some(value => matchesValue(rowFilter.excludedValuePattern, value))
  );
}

export function createRowFilterQuestion({ letter, texts }: ColumnProfile): ColumnQuestion {
  const values = [...new Set(texts)];
  const isListable = values.length <= ROW_FILTER_MAX_VALUE_COUNT;
  return { kind: 'row_filter', columnLetters: [letter], values: isListable ? values : undefined };
}

function findUnreadQuestion(
  column: ColumnProfile,
  readColumns: ColumnMatch[],
  layout: Layout,
): ColumnQuestion | undefined {
  const kind = layout.findUnreadRisk(column, readColumns);
  if (kind === 'row_filter' || (!kind && isRowFilter(column, layout))) {
    return createRowFilterQuestion(column);
  }
  return kind && { kind, columnLetters: [column.letter] };
}

function suggestRowFilters(
  questions: ColumnQuestion[],
  layout: Layout,
): ColumnChoice['rowFilters'] {
  const isExcluded = (value: string): boolean =>
    !matchesValue(layout.rowFilter.includedValuePattern, value);
  return questions.flatMap(({ columnLetters: [columnLetter], values }) =>
    columnLetter && values ? { columnLetter, excludedValues: values.filter(isExcluded) } : [],
  );
}

/** Matches the columns to the layout's fields. The choice is certain when there are no questions. */
export function suggestColumns(
  columns: ColumnProfile[],
  layout: Layout,
): { choice: ColumnChoice; questions: ColumnQuestion[] } {
  const headerMatches = columns.map(column => ({
    ...column,
    ...matchField(column.normalizedHeader, layout),
  }));
  const matches = headerMatches.map(match => layout.refineMatch(match, headerMatches));
  const suggestions = layout.fields.map(rule => suggestField(rule, matches));
  const readColumns = suggestions.flatMap(suggestion => suggestion.columns);
  const fieldQuestions = suggestions.flatMap(suggestion => suggestion.questions);

  const foundFields = [...readColumns, ...fieldQuestions].map(({ field }) => field);
  const missingQuestions = listMissingFields(layout, foundFields).map((field): ColumnQuestion => ({
    kind: 'missing_column',
    field,
    columnLetters: [],
  }));
  const askedLetters = fieldQuestions.flatMap(question => question.columnLetters);
  const unreadQuestions = matches
    .filter(match => !readColumns.includes(match) && !askedLetters.includes(match.letter))
    .filter(match => match.values.length > 0)
    .flatMap(match => findUnreadQuestion(match, readColumns, layout) ?? []);

  return {
    choice: {
      assignments: readColumns.flatMap(({ field, letter }) =>
        field ? { field, columnLetter: letter } : [],
      ),
      rowFilters: suggestRowFilters(unreadQuestions, layout),
    },
    questions: [...missingQuestions, ...fieldQuestions, ...unreadQuestions],
  };
}
