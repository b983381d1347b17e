import { HttpError, TooManyRequestsError, ValidationError } from '../../common/errors.js';
import type { Transaction } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import type { Contact } from '../users/users.schemas.js';
import type { UserService } from '../users/users.service.js';
import type { RequestCodeBody, Session, VerifyCodeBody } from './auth.schemas.js';
import { parseContact } from './contacts.js';
import type { DeviceSessionService } from './deviceSessions.service.js';
import type { UnlockKeyService } from './unlockKeys.service.js';
import type { VerificationCodeService } from './verificationCodes.service.js';

/** Implemented by the lifecycle module, which is above this one and depends on every feature. */
type GuestMerger = {
  mergeGuest(transaction: Transaction, guestToken: string, userId: string): Promise<void>;
};

export class SignInService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly userService: UserService,
    private readonly deviceSessionService: DeviceSessionService,
    private readonly verificationCodeService: VerificationCodeService,
    private readonly unlockKeyService: UnlockKeyService,
  ) {}

  async requestCode(body: RequestCodeBody): Promise<void> {
    const { config, smsSender } = this.dependencies;
    const contact = parseContact(body, config.PHONE_COUNTRY);
    if (contact.kind === 'phone' && !smsSender) {
      throw new ValidationError({
        phone: { code: 'phone_sign_in_disabled', message: 'No SMS sender is configured' },
      });
    }

    await this.runInCodeScope(contact, body.unlockKey, scope =>
      this.verificationCodeService.issueCode(contact, {
        scope,
        subject: 'Your Quadra sign-in code',
        description: 'your Quadra sign-in code',
      }),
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
    await this.verificationCodeService.deleteExpiredCodes();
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

  /** The session and the guest merge commit together, so the app has no second step to lose. */
  private async redeemCode(
    {
      contact,
      scope,
      code,
      guestToken,
      deviceName,
    }: VerifyCodeBody & { contact: Contact; scope: string },
    guestMerger: GuestMerger,
  ): Promise<{ userId: string; accessToken: string }> {
    const attempt = await this.verificationCodeService.countAttempt({
      scope,
      code,
      fieldName: 'code',
    });
    return this.dependencies.db.transaction().execute(async transaction => {
      await this.verificationCodeService.consumeCode(transaction, attempt);
      const user = await this.userService.findOrCreateUser(transaction, contact);
      if (guestToken) {
        await guestMerger.mergeGuest(transaction, guestToken, user.id);
      }
      const accessToken = await this.deviceSessionService.startSession(
        transaction,
        user,
        deviceName,
      );
      return { userId: user.id, accessToken };
    });
  }
}
