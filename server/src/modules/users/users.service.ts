import { ConflictError, UnauthorizedError } from '../../common/errors.js';
import type { Transaction } from '../../database/connection.js';
import { mapConstraintViolation } from '../../database/constraintViolation.js';
import type { Dependencies } from '../../dependencies.js';
import type { PushService } from '../notifications/push.service.js';
import {
  findUserIdByEmail,
  getUserRow,
  insertGuest,
  listAdminIds,
  lockAdminRole,
  lockUserRow,
  markUserDeleted,
  updateDisplayName,
  updateEmail,
  upsertUser,
} from './users.repository.js';
import type { Contact, UpdateProfileBody, User } from './users.schemas.js';

export class UserService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly pushService: PushService,
  ) {}

  async getUser(userId: string): Promise<User> {
    const user = await getUserRow(this.dependencies.db, userId);
    return { ...user, createdAt: user.createdAt.toISOString() };
  }

  findUserIdByEmail(email: string): Promise<string | undefined> {
    return findUserIdByEmail(this.dependencies.db, email);
  }

  findOrCreateUser(
    transaction: Transaction,
    contact: Contact,
  ): Promise<Pick<User, 'id' | 'email'>> {
    return upsertUser(transaction, contact);
  }

  /** Returns the guest's id. */
  createGuest(transaction: Transaction): Promise<string> {
    return insertGuest(transaction, this.dependencies.clock.now());
  }

  async updateProfile(userId: string, { displayName }: UpdateProfileBody): Promise<User> {
    await this.dependencies.db.transaction().execute(async transaction => {
      await updateDisplayName(transaction, userId, displayName);
      await this.publishProfileChange(transaction, userId);
    });
    return this.getUser(userId);
  }

  /** The conflict discloses that `email` is in use, so the caller must have verified the mailbox. */
  async changeEmail(transaction: Transaction, userId: string, email: string): Promise<void> {
    await mapConstraintViolation(updateEmail(transaction, userId, email), {
      users_email_key: new ConflictError('email_in_use', 'Another user has this email address'),
    });
    await this.publishProfileChange(transaction, userId);
  }

  /** Serializes `transaction` with the user's deletion, and throws if that came first. */
  async lockUser(transaction: Transaction, userId: string): Promise<void> {
    const { deletedAt } = await lockUserRow(transaction, userId);
    if (deletedAt) {
      throw new UnauthorizedError(`User ${userId} is deleted`);
    }
  }

  /** Frees the email and the phone for a new user. The name stays, for retained records. */
  async markDeleted(transaction: Transaction, userId: string): Promise<void> {
    await this.assertNotLastAdmin(transaction, userId);
    await markUserDeleted(transaction, userId, this.dependencies.clock.now());
  }

  listAdminIds(transaction: Transaction): Promise<string[]> {
    return listAdminIds(transaction);
  }

  /** Reaches the user's other phones, and the member lists of their sections' staff. */
  private async publishProfileChange(transaction: Transaction, userId: string): Promise<void> {
    const topic = 'memberships';
    const { memberships } = await getUserRow(transaction, userId);
    await this.pushService.publishChange(transaction, { userIds: [userId], topic });
    for (const section of new Set(memberships.map(membership => membership.section))) {
      await this.pushService.broadcastChange(transaction, { audience: `staff:${section}`, topic });
    }
  }

  /** Of two admins who delete their accounts at once, the second waits and is then the last. */
  private async assertNotLastAdmin(transaction: Transaction, userId: string): Promise<void> {
    if (!(await listAdminIds(transaction)).includes(userId)) {
      return;
    }
    await lockAdminRole(transaction);
    if ((await listAdminIds(transaction)).length === 1) {
      throw new ConflictError('last_admin', `User ${userId} is the only admin`);
    }
  }
}
