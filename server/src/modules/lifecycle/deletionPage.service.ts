import type { Dependencies } from '../../dependencies.js';
import type { AuthServices } from '../auth/auth.module.js';
import type { UserServices } from '../users/users.module.js';
import type { DeletionForm, DeletionPage } from './deletionPage.schemas.js';
import type { LifecycleService } from './lifecycle.service.js';

function getCodeScope(email: string): string {
  return `deletion:${email}`;
}

/**
 * Deletes an account without the app. The address is looked up only after a correct code, so only
 * the mailbox's owner learns whether it has an account.
 */
export class DeletionPageService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly services: AuthServices & UserServices,
    private readonly lifecycleService: LifecycleService,
  ) {}

  /** Returns the page that follows the form. */
  submitForm({ email, code }: DeletionForm): Promise<DeletionPage> {
    return code === undefined ? this.sendCode(email) : this.deleteAccount(email, code);
  }

  private async sendCode(email: string): Promise<DeletionPage> {
    await this.services.verificationCodeService.issueCode(
      { kind: 'email', value: email },
      {
        scope: getCodeScope(email),
        subject: 'Your code to delete your Quadra account',
        description: 'your code to delete your Quadra account',
        warning:
          'If you did not ask for this, ignore this email. Nothing is deleted without the code.',
      },
    );
    return { step: 'code', email };
  }

  private async deleteAccount(email: string, code: string): Promise<DeletionPage> {
    const { db, logger } = this.dependencies;
    const { userService, verificationCodeService } = this.services;
    const scope = getCodeScope(email);
    const attempt = await verificationCodeService.countAttempt({ scope, code, fieldName: 'code' });
    await verificationCodeService.consumeCode(db, attempt);

    const userId = await userService.findUserIdByEmail(email);
    if (!userId) {
      return { step: 'noAccount', email };
    }
    await this.lifecycleService.deleteAccount(userId);
    // The request has no user, and the operator needs the id to repeat the deletion after a restore.
    logger.info({ userId }, 'Account was deleted on the deletion page');
    return { step: 'deleted', email };
  }
}
