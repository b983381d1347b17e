import { TooManyRequestsError, ValidationError } from '../../common/errors.js';
import { RateLimiter } from '../../common/rateLimiter.js';
import type { Transaction } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import type { Contact } from '../users/users.schemas.js';
import type { UserService } from '../users/users.service.js';
import {
  CODE_REQUESTS_PER_IP,
  CODE_VERIFICATIONS_PER_IP,
  DAILY_CODES_PER_RECIPIENT,
  HOURLY_CODES_PER_RECIPIENT,
} from './auth.limits.js';
import type { RequestCodeBody, Session, VerifyCodeBody } from './auth.schemas.js';
import { parseContact } from './contacts.js';
import type { OneTimeCodeService } from './oneTimeCodes.service.js';
import type { SessionService } from './sessions.service.js';
import {
  deleteCodesExpiredBefore,
  deleteMatchingCode,
  incrementAttemptCount,
  upsertSignInCode,
} from './signIn.repository.js';

const MAX_ATTEMPTS_PER_CODE = 5;

/** Implemented by the lifecycle module, which is above this one and knows every feature. */
type GuestMerger = {
  mergeGuest(transaction: Transaction, guestToken: string, userId: string): Promise<void>;
};

export class SignInService {
  private readonly ipRequestLimiter: RateLimiter;
  private readonly ipVerificationLimiter: RateLimiter;
  private readonly hourlyRecipientLimiter: RateLimiter;
  private readonly dailyRecipientLimiter: RateLimiter;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly userService: UserService,
    private readonly sessionService: SessionService,
    private readonly oneTimeCodeService: OneTimeCodeService,
  ) {
    const { pool } = dependencies;
    this.ipRequestLimiter = new RateLimiter(pool, CODE_REQUESTS_PER_IP);
    this.ipVerificationLimiter = new RateLimiter(pool, CODE_VERIFICATIONS_PER_IP);
    this.hourlyRecipientLimiter = new RateLimiter(pool, HOURLY_CODES_PER_RECIPIENT);
    this.dailyRecipientLimiter = new RateLimiter(pool, DAILY_CODES_PER_RECIPIENT);
  }

  async requestCode(body: RequestCodeBody, ipAddress: string): Promise<void> {
    const { db, config, smsSender } = this.dependencies;
    const contact = parseContact(body, config.PHONE_COUNTRY);
    if (contact.kind === 'phone' && !smsSender) {
      throw new ValidationError({
        phone: { code: 'phone_sign_in_disabled', message: 'No SMS sender is configured' },
      });
    }

    await this.ipRequestLimiter.countRequest(ipAddress);
    await this.hourlyRecipientLimiter.countRequest(contact.value);
    await this.dailyRecipientLimiter.countRequest(contact.value);

    const { code, codeHash, expiresAt } = this.oneTimeCodeService.generateCode(contact.value);
    await upsertSignInCode(db, { recipient: contact.value, codeHash, expiresAt });
    await this.oneTimeCodeService.sendCode(contact, {
      code,
      subject: 'Your Quadra sign-in code',
      description: 'your Quadra sign-in code',
    });
  }

  /** The session and the guest merge commit together, so the app has no second step to lose. */
  async verifyCode(
    body: VerifyCodeBody,
    ipAddress: string,
    guestMerger: GuestMerger,
  ): Promise<Session> {
    const { db, config } = this.dependencies;
    const contact = parseContact(body, config.PHONE_COUNTRY);
    await this.ipVerificationLimiter.countRequest(ipAddress);
    const isLastAttempt = (await this.countAttempt(contact)) === MAX_ATTEMPTS_PER_CODE;

    const codeHash = this.oneTimeCodeService.hashCode(contact.value, body.code);
    const session = await db.transaction().execute(async transaction => {
      if (!(await deleteMatchingCode(transaction, contact.value, codeHash))) {
        throw new ValidationError({
          code: {
            code: isLastAttempt ? 'last_attempt_incorrect' : 'code_incorrect',
            message: 'The code does not match',
          },
        });
      }
      const userId = await this.userService.findOrCreateUser(transaction, contact);
      if (body.guestToken) {
        await guestMerger.mergeGuest(transaction, body.guestToken, userId);
      }
      return { userId, accessToken: await this.sessionService.issueToken(transaction, userId) };
    });
    return {
      accessToken: session.accessToken,
      user: await this.userService.getUser(session.userId),
    };
  }

  deleteExpiredCodes(): Promise<void> {
    const { db, clock } = this.dependencies;
    return deleteCodesExpiredBefore(db, clock.now());
  }

  /** Commits the attempt before the comparison, so that concurrent guesses cannot exceed the limit. */
  private async countAttempt(contact: Contact): Promise<number> {
    const { db, clock } = this.dependencies;
    const attemptCount = await incrementAttemptCount(db, contact.value, clock.now());
    if (attemptCount === undefined) {
      throw new ValidationError({
        code: {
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
    return attemptCount;
  }
}
