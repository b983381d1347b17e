import type { BillingSection } from '../../common/schemas.js';
import type { Database, Transaction } from '../../database/connection.js';
import { PREVIEW_MAX_ERROR_COUNT } from './imports.limits.js';
import type { ImportFormats, ImportKind, ImportPreview, ImportReport } from './imports.schemas.js';
import type { RowReader } from './spreadsheet/rowReader.js';
import type { Table } from './spreadsheet/table.js';

export const RECORDS_PER_STEP = 500;

export type ImportSource = {
  section: BillingSection;
  createdBy: string;
  table: Table;
  formats: ImportFormats;
};

/** What an import would change in the database as it is now. */
export type ImportPlan = {
  preview: ImportPreview;
  /** Each step saves one batch of records. */
  steps: ((transaction: Transaction) => Promise<unknown>)[];
};

export interface Importer {
  /** Writes nothing. */
  createPlan(db: Database, source: ImportSource): Promise<ImportPlan>;
}

export type Importers = Record<ImportKind, Importer>;

export function isCommittable(preview: ImportPreview): boolean {
  return preview.report?.errorCount === 0;
}

export function collectErrors(readers: RowReader[]): Pick<ImportReport, 'errorCount' | 'errors'> {
  const errors = readers.flatMap(reader => reader.errors);
  return { errorCount: errors.length, errors: errors.slice(0, PREVIEW_MAX_ERROR_COUNT) };
}
