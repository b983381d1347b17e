import { HttpError, TooManyRequestsError, ValidationError } from '../../common/errors.js';
import { RateLimiter } from '../../common/rateLimiter.js';
import type { Transaction } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import type { Contact } from '../users/users.schemas.js';
import type { UserService } from '../users/users.service.js';
import { DAILY_CODES_PER_RECIPIENT, HOURLY_CODES_PER_RECIPIENT } from './auth.limits.js';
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
import type { UnlockKeyService } from './unlockKeys.service.js';

const MAX_ATTEMPTS_PER_CODE = 5;

/** Implemented by the lifecycle module, which is above this one and depends on every feature. */
type GuestMerger = {
  mergeGuest(transaction: Transaction, guestToken: string, userId: string): Promise<void>;
};

export class SignInService {
  private readonly hourlyRecipientLimiter: RateLimiter;
  private readonly dailyRecipientLimiter: RateLimiter;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly userService: UserService,
    private readonly sessionService: SessionService,
    private readonly oneTimeCodeService: OneTimeCodeService,
    private readonly unlockKeyService: UnlockKeyService,
  ) {
    const { pool } = dependencies;
    this.hourlyRecipientLimiter = new RateLimiter(pool, HOURLY_CODES_PER_RECIPIENT);
    this.dailyRecipientLimiter = new RateLimiter(pool, DAILY_CODES_PER_RECIPIENT);
  }

  async requestCode(body: RequestCodeBody): Promise<void> {
    const { config, smsSender } = this.dependencies;
    const contact = parseContact(body, config.PHONE_COUNTRY);
    if (contact.kind === 'phone' && !smsSender) {
      throw new ValidationError({
        phone: { code: 'phone_sign_in_disabled', message: 'No SMS sender is configured' },
      });
    }

    await this.runInCodeScope(contact, body.unlockKey, scope =>
      this.hourlyRecipientLimiter.runCounted(scope, () =>
        this.dailyRecipientLimiter.runCounted(scope, () => this.sendCode(contact, scope)),
      ),
    );
  }

  async verifyCode(body: VerifyCodeBody, guestMerger: GuestMerger): Promise<Session> {
    const contact = parseContact(body, this.dependencies.config.PHONE_COUNTRY);
    const { userId, accessToken } = await this.runInCodeScope(contact, body.unlockKey, scope =>
      this.redeemCode({ contact, scope, ...body }, guestMerger),
    );
    if (body.unlockKey) {
      await this.unlockKeyService.consumeKey(contact, body.unlockKey);
    }
    return { accessToken, user: await this.userService.getUser(userId) };
  }

  async deleteExpiredCodes(): Promise<void> {
    const { db, clock } = this.dependencies;
    await deleteCodesExpiredBefore(db, clock.now());
    await this.unlockKeyService.deleteExpiredKeys();
  }

  /**
   * A scope has one code and its own limits. The callers without a key share the recipient's scope,
   * so when they reach a limit, the recipient is sent a key to a private one.
   */
  private async runInCodeScope<Result>(
    contact: Contact,
    unlockKey: string | undefined,
    action: (scope: string) => Promise<Result>,
  ): Promise<Result> {
    if (unlockKey) {
      return action(await this.unlockKeyService.verifyKey(contact, unlockKey));
    }
    try {
      return await action(contact.value);
    } catch (error) {
      if (!(error instanceof TooManyRequestsError)) {
        throw error;
      }
      await this.unlockKeyService.ensureKeySent(contact);
      const { status, code, message, extensions } = error;
      throw new HttpError(status, code, message, { ...extensions, isUnlockKeySent: true });
    }
  }

  /** The code is stored last, so that a failed send keeps the earlier code and its attempt count. */
  private async sendCode(contact: Contact, scope: string): Promise<void> {
    const { code, codeHash, expiresAt } = this.oneTimeCodeService.generateCode(scope);
    await this.oneTimeCodeService.sendCode(contact, {
      code,
      subject: 'Your Quadra sign-in code',
      description: 'your Quadra sign-in code',
    });
    await upsertSignInCode(this.dependencies.db, { recipient: scope, codeHash, expiresAt });
  }

  /** The session and the guest merge commit together, so the app has no second step to lose. */
  private async redeemCode(
    { contact, scope, code, guestToken }: VerifyCodeBody & { contact: Contact; scope: string },
    guestMerger: GuestMerger,
  ): Promise<{ userId: string; accessToken: string }> {
    const isLastAttempt = (await this.countAttempt(scope)) === MAX_ATTEMPTS_PER_CODE;
    const codeHash = this.oneTimeCodeService.hashCode(scope, code);
    return this.dependencies.db.transaction().execute(async transaction => {
      if (!(await deleteMatchingCode(transaction, scope, codeHash))) {
        throw new ValidationError({
          code: {
            code: isLastAttempt ? 'last_attempt_incorrect' : 'code_incorrect',
            message: 'The code does not match',
          },
        });
      }
      const userId = await this.userService.findOrCreateUser(transaction, contact);
      if (guestToken) {
        await guestMerger.mergeGuest(transaction, guestToken, userId);
      }
      return { userId, accessToken: await this.sessionService.issueToken(transaction, userId) };
    });
  }

  /** Commits the attempt before the comparison, so that concurrent guesses cannot exceed the limit. */
  private async countAttempt(scope: string): Promise<number> {
    const { db, clock } = this.dependencies;
    const attemptCount = await incrementAttemptCount(db, scope, clock.now());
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
