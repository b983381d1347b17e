import * as z from 'zod';
import { ConflictError } from './errors.js';

export const versionSchema = z.int().min(1).meta({ description: 'Increases with every change' });

/** For a PUT body. */
export const expectedVersionSchema = versionSchema.optional().meta({
  description:
    'The version that the caller has read. Another one returns 409 with code version_conflict',
});

/** `record` must have been read with a row lock, in the transaction that updates it. */
export function assertCurrentVersion(
  record: { id: string; version: number },
  expectedVersion: number | undefined,
): void {
  if (expectedVersion !== undefined && expectedVersion !== record.version) {
    throw new ConflictError(
      'version_conflict',
      `Record ${record.id} has version ${record.version}, but the request has version ${expectedVersion}`,
    );
  }
}
