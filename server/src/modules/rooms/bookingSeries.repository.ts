import type { Database, Transaction } from '../../database/connection.js';

type SeriesRow = { userId: string; firstDate: string; weekCount: number };

export async function insertSeries(db: Database, series: SeriesRow): Promise<string> {
  const { id } = await db
    .insertInto('bookingSeries')
    .values(series)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export function getSeriesRow(db: Database, seriesId: string): Promise<SeriesRow> {
  return db
    .selectFrom('bookingSeries')
    .selectAll()
    .where('id', '=', seriesId)
    .executeTakeFirstOrThrow();
}

/** Call it after the user's bookings have been deleted. */
export async function deleteUserSeries(transaction: Transaction, userId: string): Promise<void> {
  await transaction.deleteFrom('bookingSeries').where('userId', '=', userId).execute();
}
