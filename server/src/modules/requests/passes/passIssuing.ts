import { getLocalDayRange } from '../../../common/dates.js';
import { ConflictError } from '../../../common/errors.js';
import { generateAlphanumericCode } from '../../../common/randomCodes.js';
import type { Transaction } from '../../../database/connection.js';
import type { RequestContent } from '../creation/requestFields.schemas.js';
import type { RequestRow } from '../records/requests.repository.js';
import { insertPass } from './passes.repository.js';
import type { Pass } from './passes.schemas.js';

const PASS_CODE_LENGTH = 6;

type PassTerms = Pick<Pass, 'kind' | 'plate' | 'guestName'> & { validFrom: Date; validTo: Date };

function getPassTerms({ type, fields }: RequestContent, timeZone: string): PassTerms | null {
  switch (type) {
    case 'car_pass':
      return {
        kind: 'car',
        plate: fields.plate,
        guestName: null,
        validFrom: new Date(fields.validFrom),
        validTo: new Date(fields.validTo),
      };
    case 'guest_pass': {
      const { start: validFrom, end: validTo } = getLocalDayRange(fields.date, timeZone);
      return { kind: 'guest', plate: null, guestName: fields.guestName, validFrom, validTo };
    }
    default:
      return null;
  }
}

export function hasPassPeriodEnded(content: RequestContent, now: Date, timeZone: string): boolean {
  const terms = getPassTerms(content, timeZone);
  return terms !== null && terms.validTo <= now;
}

/** Does nothing unless `request` is for a car pass or a guest pass. */
export async function issuePass(
  transaction: Transaction,
  request: RequestRow,
  now: Date,
  timeZone: string,
): Promise<void> {
  const terms = getPassTerms(request.content, timeZone);
  if (!terms) {
    return;
  }
  if (terms.validTo <= now) {
    throw new ConflictError(
      'pass_period_ended',
      `The pass of request ${request.id} would have ended at ${terms.validTo.toISOString()}`,
    );
  }
  let isInserted = false;
  while (!isInserted) {
    const code = generateAlphanumericCode(PASS_CODE_LENGTH);
    isInserted = await insertPass(transaction, { ...terms, requestId: request.id, code });
  }
}
