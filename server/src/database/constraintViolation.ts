import pg from 'pg';
import type { HttpError } from '../common/errors.js';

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
