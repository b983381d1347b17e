import type { Schemas, Section } from './api';

export type Import = Schemas['Import'];
export type ImportChange = Schemas['ImportChange'];
export type ImportDecision = Schemas['ImportDecision'];
export type ImportDecisionAnswer = Schemas['ImportDecisionAnswer'];
export type ImportDecisionGroup = Schemas['ImportDecisionGroup'];
export type ImportDetail = Schemas['ImportDetail'];
export type ImportFormats = Schemas['ImportFormats'];
export type ImportOmissions = Schemas['ImportOmissions'];
export type ImportQuestion = Schemas['ImportQuestion'];
export type ImportRecord = Schemas['ImportRecord'];
export type ImportReport = Schemas['ImportReport'];
export type ImportRowError = Schemas['ImportRowError'];

export type ImportTarget = { section: Section; kind: Schemas['ImportKind'] };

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
