import type { Transaction } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import {
  getUserRow,
  listUserMemberships,
  updateDisplayName,
  upsertUser,
} from './users.repository.js';
import type { Contact, UpdateProfileBody, User } from './users.schemas.js';

export class UserService {
  constructor(private readonly dependencies: Dependencies) {}

  async getUser(userId: string): Promise<User> {
    const { db } = this.dependencies;
    const [user, memberships] = await Promise.all([
      getUserRow(db, userId),
      listUserMemberships(db, userId),
    ]);
    return { ...user, createdAt: user.createdAt.toISOString(), memberships };
  }

  /** Returns the user's id. */
  findOrCreateUser(transaction: Transaction, contact: Contact): Promise<string> {
    return upsertUser(transaction, contact);
  }

  async updateProfile(userId: string, { displayName }: UpdateProfileBody): Promise<User> {
    await updateDisplayName(this.dependencies.db, userId, displayName);
    return this.getUser(userId);
  }
}
