import { ValidationError } from '../../common/errors.js';
import type { Dependencies } from '../../dependencies.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import type { UserServices } from '../users/users.module.js';
import type { Contact, User } from '../users/users.schemas.js';
import type { ChangeEmailBody } from './auth.schemas.js';
import { getContact } from './contacts.js';
import { composeAddressChangeEmail } from './securityEmails.js';
import type { VerificationCodeService } from './verificationCodes.service.js';

/** Both codes are valid only for this user's change from the current address to `newEmail`. */
function getCodeScopes(user: User, newEmail: string): { currentScope: string; newScope: string } {
  const changeKey = `${user.id}:${getContact(user).value}:${newEmail}`;
  return { currentScope: `changeFrom:${changeKey}`, newScope: `changeTo:${changeKey}` };
}

export class EmailChangeService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly services: NotificationServices & UserServices,
    private readonly verificationCodeService: VerificationCodeService,
  ) {}

  /** Does not look `newEmail` up, so neither the response nor its timing shows whether it is in use. */
  async requestCodes(userId: string, newEmail: string): Promise<void> {
    const user = await this.services.userService.getUser(userId);
    if (user.email === newEmail) {
      throw new ValidationError({
        email: { code: 'email_unchanged', message: `User ${userId} already has this address` },
      });
    }

    const currentContact = getContact(user);
    const newContact: Contact = { kind: 'email', value: newEmail };
    const { currentScope, newScope } = getCodeScopes(user, newEmail);
    await this.verificationCodeService.issueCode(currentContact, {
      scope: currentScope,
      rateLimitKey: `changeFrom:${currentContact.value}`,
      subject: 'Your code to change your Quadra email address',
      description: `your code to change your Quadra email address to ${newEmail}`,
      warning:
        'If you did not ask for this, someone else is signed in as you. Open Settings > Signed-in phones in Quadra, and sign out all other phones.',
    });
    await this.verificationCodeService.issueCode(newContact, {
      scope: newScope,
      rateLimitKey: `changeTo:${newEmail}`,
      subject: 'Confirm your new Quadra email address',
      description: 'your code to use this address for your Quadra account',
      warning: 'If you did not ask for this, ignore this email. Nothing changes without the code.',
    });
  }

  /** Succeeds when the user already has the address, so that a retry is safe. */
  async changeEmail(
    userId: string,
    { email, currentCode, newCode }: ChangeEmailBody,
  ): Promise<User> {
    const { db, config } = this.dependencies;
    const { notificationService, userService } = this.services;
    const user = await userService.getUser(userId);
    if (user.email === email) {
      return user;
    }

    const { currentScope, newScope } = getCodeScopes(user, email);
    const currentAttempt = await this.verificationCodeService.countAttempt({
      scope: currentScope,
      code: currentCode,
      fieldName: 'currentCode',
    });
    const newAttempt = await this.verificationCodeService.countAttempt({
      scope: newScope,
      code: newCode,
      fieldName: 'newCode',
    });
    await db.transaction().execute(async transaction => {
      await this.verificationCodeService.consumeCode(transaction, currentAttempt);
      await this.verificationCodeService.consumeCode(transaction, newAttempt);
      await userService.lockUser(transaction, userId);
      // Queued before the update, so that it is addressed to the old mailbox.
      const notice = composeAddressChangeEmail(email, config.OPERATOR_NAME);
      await notificationService.sendSecurityEmail(transaction, [userId], notice);
      await userService.changeEmail(transaction, userId, email);
    });
    return userService.getUser(userId);
  }
}
