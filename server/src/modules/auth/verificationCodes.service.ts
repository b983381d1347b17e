import { TooManyRequestsError, ValidationError } from '../../common/errors.js';
import { RateLimiter } from '../../common/rateLimiter.js';
import type { Database } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import type { Contact } from '../users/users.schemas.js';
import {
  DAILY_CODES_PER_RECIPIENT,
  HOURLY_CODES_PER_RECIPIENT,
  MAX_ATTEMPTS_PER_CODE,
} from './auth.limits.js';
import type { CodeMessage, OneTimeCodeService } from './oneTimeCodes.service.js';
import {
  deleteCodesExpiredBefore,
  deleteMatchingCode,
  incrementAttemptCount,
  upsertCode,
} from './verificationCodes.repository.js';

type CodeRequest = Omit<CodeMessage, 'code'> & {
  scope: string;
  /** The scopes with one key share the hourly and the daily limit. `scope` by default. */
  rateLimitKey?: string;
};

/** `fieldName` is the request's field that holds `code`. */
type EnteredCode = { scope: string; code: string; fieldName: string };

type CountedAttempt = EnteredCode & { isLastAttempt: boolean };

/**
 * The codes that prove control of an address, with the same limits for every purpose. A scope has
 * one code at a time. For sign-in it is the address or an unlock key's id; every other purpose has
 * a prefix that ends with a colon, so that a code works only for the purpose that it was sent for.
 */
export class VerificationCodeService {
  private readonly hourlyLimiter: RateLimiter;
  private readonly dailyLimiter: RateLimiter;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly oneTimeCodeService: OneTimeCodeService,
  ) {
    this.hourlyLimiter = new RateLimiter(dependencies.pool, HOURLY_CODES_PER_RECIPIENT);
    this.dailyLimiter = new RateLimiter(dependencies.pool, DAILY_CODES_PER_RECIPIENT);
  }

  issueCode(contact: Contact, request: CodeRequest): Promise<void> {
    const rateLimitKey = request.rateLimitKey ?? request.scope;
    return this.hourlyLimiter.runCounted(rateLimitKey, () =>
      this.dailyLimiter.runCounted(rateLimitKey, () => this.sendCode(contact, request)),
    );
  }

  /** Commits the attempt before `consumeCode`, so that concurrent guesses cannot exceed the limit. */
  async countAttempt(enteredCode: EnteredCode): Promise<CountedAttempt> {
    const { db, clock } = this.dependencies;
    const attemptCount = await incrementAttemptCount(db, enteredCode.scope, clock.now());
    if (attemptCount === undefined) {
      throw new ValidationError({
        [enteredCode.fieldName]: {
          code: 'code_expired',
          message: 'The code has expired, was used or was never requested',
        },
      });
    }
    if (attemptCount > MAX_ATTEMPTS_PER_CODE) {
      throw new TooManyRequestsError(
        'too_many_attempts',
        `A code allows ${MAX_ATTEMPTS_PER_CODE} attempts`,
      );
    }
    return { ...enteredCode, isLastAttempt: attemptCount === MAX_ATTEMPTS_PER_CODE };
  }

  /** Throws unless the code matches. If `db` is a transaction that rolls back, the code stays valid. */
  async consumeCode(
    db: Database,
    { scope, code, fieldName, isLastAttempt }: CountedAttempt,
  ): Promise<void> {
    if (!(await deleteMatchingCode(db, scope, this.oneTimeCodeService.hashCode(scope, code)))) {
      throw new ValidationError({
        [fieldName]: {
          code: isLastAttempt ? 'last_attempt_incorrect' : 'code_incorrect',
          message: 'The code does not match',
        },
      });
    }
  }

  deleteExpiredCodes(): Promise<void> {
    const { db, clock } = this.dependencies;
    return deleteCodesExpiredBefore(db, clock.now());
  }

  /** The code is stored last, so that a failed send keeps the earlier code and its attempt count. */
  private async sendCode(contact: Contact, request: CodeRequest): Promise<void> {
    const { code, codeHash, expiresAt } = this.oneTimeCodeService.generateCode(request.scope);
    await this.oneTimeCodeService.sendCode(contact, { ...request, code });
    await upsertCode(this.dependencies.db, { recipient: request.scope, codeHash, expiresAt });
  }
}
