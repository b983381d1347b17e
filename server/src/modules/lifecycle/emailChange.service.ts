import { ValidationError } from '../../common/errors.js';
import type { Dependencies } from '../../dependencies.js';
import type { ChangeEmailBody } from '../auth/auth.schemas.js';
import { getContact } from '../auth/contacts.js';
import { composeAddressChangeEmail } from '../auth/securityEmails.js';
import type { Contact, User } from '../users/users.schemas.js';
import type { FeatureServices } from './lifecycle.service.js';

/** Both codes are valid only for this user's change from the current address to `newEmail`. */
function getCodeScopes(user: User, newEmail: string): { currentScope: string; newScope: string } {
  const changeKey = `${user.id}:${getContact(user).value}:${newEmail}`;
  return { currentScope: `changeFrom:${changeKey}`, newScope: `changeTo:${changeKey}` };
}

export class EmailChangeService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly services: FeatureServices,
  ) {}

  /** Does not look `newEmail` up, so neither the response nor its timing shows whether it is in use. */
  async requestCodes(userId: string, newEmail: string): Promise<void> {
    const { userService, verificationCodeService } = this.services;
    const user = await userService.getUser(userId);
    if (user.email === newEmail) {
      throw new ValidationError({
        email: { code: 'email_unchanged', message: `User ${userId} already has this address` },
      });
    }

    const currentContact = getContact(user);
    const newContact: Contact = { kind: 'email', value: newEmail };
    const { currentScope, newScope } = getCodeScopes(user, newEmail);
    await verificationCodeService.issueCode(currentContact, {
      scope: currentScope,
      rateLimitKey: `changeFrom:${currentContact.value}`,
      subject: 'Your code to change your Quadra email address',
      description: `your code to change your Quadra email address to ${newEmail}`,
      warning:
        'If you did not ask for this, someone else is signed in as you. Open Settings > Signed-in phones in Quadra, and sign out all other phones.',
    });
    await verificationCodeService.issueCode(newContact, {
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
    const { documentLifecycleService, notificationService, userService, verificationCodeService } =
      this.services;
    const user = await userService.getUser(userId);
    if (user.email === email) {
      return user;
    }

    const { currentScope, newScope } = getCodeScopes(user, email);
    const currentAttempt = await verificationCodeService.countAttempt({
      scope: currentScope,
      code: currentCode,
      fieldName: 'currentCode',
    });
    const newAttempt = await verificationCodeService.countAttempt({
      scope: newScope,
      code: newCode,
      fieldName: 'newCode',
    });
    await db.transaction().execute(async transaction => {
      await verificationCodeService.consumeCode(transaction, currentAttempt);
      await verificationCodeService.consumeCode(transaction, newAttempt);
      await userService.lockUser(transaction, userId);
      await documentLifecycleService.applyEmailChange(transaction, userId);
      // Queued before the update, so that it is addressed to the old mailbox.
      const notice = composeAddressChangeEmail(email, config.OPERATOR_NAME);
      await notificationService.sendSecurityEmail(transaction, [userId], notice);
      await userService.changeEmail(transaction, userId, email);
    });
    return userService.getUser(userId);
  }
}
