import { addMilliseconds, MINUTE_MS } from '../../common/dates.js';
import { LockedError } from '../../common/errors.js';
import type { Database, Transaction } from '../../database/connection.js';
import { DOCUMENT_LIMITS } from './documents.limits.js';
import type { SigningState } from './documents.schemas.js';
import {
  findFailureRecord,
  upsertFailureRecord,
  type FailureRecord,
} from './signing.repository.js';

const { signingLockMinutes, signingMaxAttemptCount } = DOCUMENT_LIMITS;

type AttemptState = Pick<SigningState, 'remainingAttemptCount' | 'remainingLockSeconds'>;

function toAttemptState({ failureCount, lockedUntil }: FailureRecord, now: Date): AttemptState {
  if (!lockedUntil) {
    return {
      remainingAttemptCount: signingMaxAttemptCount - failureCount,
      remainingLockSeconds: 0,
    };
  }
  if (lockedUntil <= now) {
    return { remainingAttemptCount: signingMaxAttemptCount, remainingLockSeconds: 0 };
  }
  const remainingLockSeconds = Math.ceil((lockedUntil.getTime() - now.getTime()) / 1000);
  return { remainingAttemptCount: 0, remainingLockSeconds };
}

export async function getAttemptState(
  db: Database,
  expertId: string,
  now: Date,
): Promise<AttemptState> {
  const record = await findFailureRecord(db, expertId);
  return toAttemptState(record ?? { failureCount: 0, lockedUntil: null }, now);
}

/** Counts a wrong code. `transaction` must hold the lock on the expert's user row. */
export async function recordFailure(
  transaction: Transaction,
  expertId: string,
  now: Date,
): Promise<AttemptState> {
  const { remainingAttemptCount } = await getAttemptState(transaction, expertId, now);
  const failureCount = signingMaxAttemptCount - remainingAttemptCount + 1;
  const isLocked = failureCount >= signingMaxAttemptCount;
  const record = {
    failureCount,
    lockedUntil: isLocked ? addMilliseconds(now, signingLockMinutes * MINUTE_MS) : null,
  };
  await upsertFailureRecord(transaction, expertId, record);
  return toAttemptState(record, now);
}

export function assertUnlocked({ remainingLockSeconds }: AttemptState): void {
  if (remainingLockSeconds > 0) {
    throw new LockedError(
      'signing_locked',
      `Signing is locked for ${remainingLockSeconds} seconds after ${signingMaxAttemptCount} wrong codes`,
      remainingLockSeconds,
    );
  }
}
