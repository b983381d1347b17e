import { isDeepStrictEqual } from 'node:util';
import { hasSectionAccess, isPayer, type AuthenticatedUser } from '../../../common/access.js';
import { ForbiddenError, ValidationError } from '../../../common/errors.js';
import { billingSectionSchema, type BillingSection } from '../../../common/schemas.js';
import { assertCurrentVersion } from '../../../common/versions.js';
import type { Transaction } from '../../../database/connection.js';
import type { Dependencies } from '../../../dependencies.js';
import type { MembershipServices } from '../../memberships/memberships.module.js';
import type { NotificationServices } from '../../notifications/notifications.module.js';
import type { UserServices } from '../../users/users.module.js';
import type { User } from '../../users/users.schemas.js';
import { getCurrentIssuer, getEnvironmentIssuer } from './currentIssuer.js';
import { composeIbanChangeEmail } from './issuerEmails.js';
import {
  findLatestIssuer,
  insertIssuer,
  isIssuerEdited,
  lockIssuer,
} from './issuers.repository.js';
import type { Issuer, UpdateIssuerBody } from './issuers.schemas.js';

type IssuerChange = {
  section: BillingSection;
  previous: Issuer;
  fields: Omit<Issuer, 'version'>;
  /** Null for the environment's values. */
  editor: User | null;
};

export class IssuerService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly services: MembershipServices & NotificationServices & UserServices,
  ) {}

  async getIssuer(user: AuthenticatedUser, section: BillingSection): Promise<Issuer> {
    if (!hasSectionAccess(user, section) && !isPayer(user, section)) {
      throw new ForbiddenError(`User ${user.id} has no role in section "${section}"`);
    }
    return getCurrentIssuer(this.dependencies.db, this.dependencies.config, section);
  }

  async updateIssuer(
    user: AuthenticatedUser,
    section: BillingSection,
    { version, ...fields }: UpdateIssuerBody,
  ): Promise<Issuer> {
    if (!user.isAdmin) {
      throw new ForbiddenError(`User ${user.id} is not an admin`);
    }
    if (!fields.iban && !this.dependencies.paymentProvider) {
      throw new ValidationError({
        iban: { code: 'required', message: 'iban is required without a payment provider' },
      });
    }
    const editor = await this.services.userService.getUser(user.id);

    return this.dependencies.db.transaction().execute(async transaction => {
      const previous = await this.lockCurrentIssuer(transaction, section);
      assertCurrentVersion({ id: section, version: previous.version }, version);
      return this.storeChange(transaction, { section, previous, fields, editor });
    });
  }

  /** Gives the environment's values to each issuer that no admin has edited. Runs at startup. */
  async applyEnvironment(): Promise<void> {
    const { db, config } = this.dependencies;
    const fields = getEnvironmentIssuer(config);
    for (const section of billingSectionSchema.options) {
      await db.transaction().execute(async transaction => {
        const previous = await this.lockCurrentIssuer(transaction, section);
        const isOutdated = !isDeepStrictEqual(previous, { ...fields, version: previous.version });
        if (isOutdated && !(await isIssuerEdited(transaction, section))) {
          await this.storeChange(transaction, { section, previous, fields, editor: null });
        }
      });
    }
  }

  /** Stores version 1 if the section has none. */
  private async lockCurrentIssuer(
    transaction: Transaction,
    section: BillingSection,
  ): Promise<Issuer> {
    const { clock, config } = this.dependencies;
    await lockIssuer(transaction, section);
    const storedIssuer = await findLatestIssuer(transaction, section);
    if (storedIssuer) {
      return storedIssuer;
    }
    const issuer = getEnvironmentIssuer(config);
    await insertIssuer(transaction, { ...issuer, section, createdAt: clock.now() });
    return issuer;
  }

  private async storeChange(transaction: Transaction, change: IssuerChange): Promise<Issuer> {
    const { section, previous, fields, editor } = change;
    const issuer = { ...fields, version: previous.version + 1 };
    const createdAt = this.dependencies.clock.now();
    await insertIssuer(transaction, { ...issuer, section, editedBy: editor?.id, createdAt });
    if (issuer.iban !== previous.iban) {
      await this.reportIbanChange(transaction, change);
    }
    await this.services.pushService.broadcastChange(transaction, {
      audience: `section:${section}`,
      topic: 'issuers',
    });
    return issuer;
  }

  private async reportIbanChange(
    transaction: Transaction,
    { section, previous, fields, editor }: IssuerChange,
  ): Promise<void> {
    const { membershipService, notificationService } = this.services;
    const email = composeIbanChangeEmail({
      section,
      previousIban: previous.iban,
      iban: fields.iban,
      editorName: editor && (editor.displayName ?? 'An admin'),
    });
    // The managers include all admins.
    const userIds = await membershipService.listSectionUserIds(transaction, section, ['manager']);
    await notificationService.sendSecurityEmail(transaction, userIds, email);
  }
}
