import pg from 'pg';
import type { HttpError } from '../common/errors.js';

const UNIQUE_VIOLATION_SQLSTATE = '23505';

/** Awaits `statement`, and throws `replacement` if it violates a unique constraint. */
export async function mapUniqueViolation<Result>(
  statement: Promise<Result>,
  replacement: HttpError,
): Promise<Result> {
  try {
    return await statement;
  } catch (error) {
    const isUniqueViolation =
      error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION_SQLSTATE;
    throw isUniqueViolation ? replacement : error;
  }
}
