import type { ColumnQuestionKind } from './columns.schemas.js';

/** Patterns match headers in the form that `normalizeHeader` returns. */
export type FieldRule<Field extends string = string> = {
  name: Field;
  /** A header that can only mean this field. */
  pattern?: RegExp;
  /** A header that often means this field. The manager is asked to confirm it. */
  weakPattern?: RegExp;
  /** The field can be filled by several columns. */
  isRepeatable?: boolean;
};

export type ColumnProfile = {
  letter: string;
  header: string;
  normalizedHeader: string;
  /** The displayed text in each row. */
  texts: string[];
  /** The distinct texts, except the empty one. */
  values: string[];
};

export type ColumnMatch<Field extends string = string> = ColumnProfile & {
  field: Field | undefined;
  /** The question to ask before the column is read as `field`. */
  questionKind?: ColumnQuestionKind;
};

/** Describes one kind of file. The code in this directory references no field by name. */
export interface Layout<Field extends string = string> {
  /** A remembered mapping applies only to the layout of the same name. */
  name: string;
  /** Ignored in headers, as in "Price (EUR)". */
  currency: string;
  fields: FieldRule<Field>[];
  /** A file needs one field of each list. */
  requiredFields: [Field, ...Field[]][];
  /** Recognises a column, such as "Status", that says which rows belong in the import. */
  rowFilter: { headerPattern: RegExp; includedValuePattern: RegExp; excludedValuePattern: RegExp };
  /** Corrects the match of one header, given the other columns and the cells. */
  refineMatch(match: ColumnMatch<Field>, matches: ColumnMatch<Field>[]): ColumnMatch<Field>;
  /** Returns the question to ask before `column`, which has values, is left unread. */
  findUnreadRisk(
    column: ColumnProfile,
    readColumns: ColumnMatch<Field>[],
  ): ColumnQuestionKind | undefined;
}

/** Returns a pattern that matches a whole text. Each alternative is a regular expression. */
export function createExactPattern(...alternatives: string[]): RegExp {
  return new RegExp(`^(${alternatives.join('|')})$`);
}

/** Returns the first field of each requirement that `fields` do not meet. */
export function listMissingFields(
  { requiredFields }: Layout,
  fields: (string | undefined)[],
): string[] {
  return requiredFields
    .filter(alternatives => !alternatives.some(field => fields.includes(field)))
    .map(([field]) => field);
}
