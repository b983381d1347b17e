import { setImmediate } from 'node:timers/promises';
import { splitIntoBatches } from '../../common/collections.js';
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

/** Yields to the event loop between batches, so that a large file delays no other request. */
export async function mapInBatches<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of splitIntoBatches(items, RECORDS_PER_STEP)) {
    results.push(...batch.map(mapItem));
    await setImmediate();
  }
  return results;
}

export function sortByRow<Item extends { rowNumber: number }>(items: Item[]): Item[] {
  return items.toSorted((left, right) => left.rowNumber - right.rowNumber);
}
