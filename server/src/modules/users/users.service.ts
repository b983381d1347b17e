import { ConflictError, UnauthorizedError } from '../../common/errors.js';
import { RateLimiter } from '../../common/rateLimiter.js';
import type { Transaction } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import { PROFILE_UPDATES_PER_USER } from './users.limits.js';
import {
  getUserRow,
  insertGuest,
  listAdminIds,
  lockAdminRole,
  lockUserRow,
  markUserDeleted,
  updateDisplayName,
  upsertUser,
} from './users.repository.js';
import type { Contact, UpdateProfileBody, User } from './users.schemas.js';

export class UserService {
  private readonly profileLimiter: RateLimiter;

  constructor(private readonly dependencies: Dependencies) {
    this.profileLimiter = new RateLimiter(dependencies.pool, PROFILE_UPDATES_PER_USER);
  }

  async getUser(userId: string): Promise<User> {
    const user = await getUserRow(this.dependencies.db, userId);
    return { ...user, createdAt: user.createdAt.toISOString() };
  }

  /** Returns the user's id. */
  findOrCreateUser(transaction: Transaction, contact: Contact): Promise<string> {
    return upsertUser(transaction, contact);
  }

  /** Returns the guest's id. */
  createGuest(transaction: Transaction): Promise<string> {
    return insertGuest(transaction, this.dependencies.clock.now());
  }

  async updateProfile(userId: string, { displayName }: UpdateProfileBody): Promise<User> {
    await this.profileLimiter.countRequest(userId);
    await updateDisplayName(this.dependencies.db, userId, displayName);
    return this.getUser(userId);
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
