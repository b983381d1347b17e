import type { BillingSection } from '../../common/schemas.js';
import type { Database, Transaction } from '../../database/connection.js';
import type { DecisionList } from './decisions.js';
import type { ImportReport, RowError } from './imports.schemas.js';

export const RECORDS_PER_STEP = 500;

export type ImportContext = {
  db: Database;
  importId: string;
  section: BillingSection;
  fileName: string;
  createdBy: string;
  decisions: DecisionList;
};

/** Saves one batch of records. */
export type ImportStep = (transaction: Transaction) => Promise<unknown>;

/** What a file's valid records would change in the database as it is now. */
export type RecordPlan = {
  report: Omit<ImportReport, 'errorCount' | 'errors'>;
  /** The errors that only a comparison with the database shows. */
  errors: RowError[];
  steps: ImportStep[];
};

export function sortByRow<Item extends { rowNumber: number }>(items: Item[]): Item[] {
  return items.toSorted((left, right) => left.rowNumber - right.rowNumber);
}
