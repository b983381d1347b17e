import pg from 'pg';
import type { HttpError } from '../common/errors.js';

const FOREIGN_KEY_VIOLATION = '23503';

export function isForeignKeyViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION;
}

/** Awaits `statement`. If it violates a constraint named in `replacements`, throws that entry. */
export async function mapConstraintViolation<Result>(
  statement: Promise<Result>,
  replacements: Record<string, HttpError>,
): Promise<Result> {
  try {
    return await statement;
  } catch (error) {
    const constraintName = error instanceof pg.DatabaseError ? error.constraint : undefined;
    throw replacements[constraintName ?? ''] ?? error;
  }
}
