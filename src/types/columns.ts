import type { Schemas } from './api';

export type ColumnChoice = Schemas['ColumnChoice'];
export type ColumnMapping = Schemas['ColumnMapping'];
export type ColumnQuestion = Schemas['ColumnQuestion'];
export type FileColumn = ColumnMapping['columns'][number];

/** Names one of a mapping's fields in the user's words. */
export type FieldDescriber = (field: string) => { label: string; hint: string };

export type ColumnFormValues = {
  /** Null until the user decides between the columns that compete for the field. */
  lettersByField: Record<string, string[] | null>;
  /** True once the user has decided not to import a column that they were asked about. */
  isUnreadByLetter: Record<string, boolean>;
  excludedValuesByLetter: Record<string, string[]>;
};
