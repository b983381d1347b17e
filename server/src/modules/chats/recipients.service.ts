import { assertStaff, type AuthenticatedUser } from '../../common/access.js';
import { NotFoundError } from '../../common/errors.js';
import { createPage, decodeCursor, type Page } from '../../common/pagination.js';
import type { Dependencies } from '../../dependencies.js';
import { isInMentorClass, isReachableByStaff, listRecipientPage } from './recipients.repository.js';
import {
  recipientCursorSchema,
  type RecipientsQuery,
  type StartThreadBody,
  type ThreadRecipient,
} from './recipients.schemas.js';
import { findOrInsertThread } from './threads.repository.js';
import type { ThreadTarget } from './threads.schemas.js';
import { getStaffTarget, toThreadKey } from './threadTargets.js';

/** Decides whom staff and mentors can write to first, and opens those threads. */
export class ThreadRecipientService {
  constructor(private readonly dependencies: Dependencies) {}

  async listRecipients(
    user: AuthenticatedUser,
    { senderRole, cursor, limit, ...filter }: RecipientsQuery,
  ): Promise<Page<ThreadRecipient>> {
    if (senderRole === 'staff') {
      assertStaff(user, filter.section);
    }
    const rows = await listRecipientPage(
      this.dependencies.db,
      user.id,
      { ...filter, mentorId: senderRole === 'mentor' ? user.id : undefined },
      { cursor: decodeCursor(cursor, recipientCursorSchema), limit: limit + 1 },
    );
    return createPage(rows, limit, ({ name, id }) => ({ name, id }));
  }

  /** Returns the id of the thread that `body.userId` would open, and is therefore the owner of. */
  async startThread(user: AuthenticatedUser, body: StartThreadBody): Promise<string> {
    const target = await this.findTarget(user, body);
    if (!target || body.userId === user.id) {
      throw new NotFoundError('Recipient', body.userId);
    }
    return findOrInsertThread(this.dependencies.db, toThreadKey(body.userId, target));
  }

  /** Returns the caller as the recipient's target, or undefined when the recipient is out of scope. */
  private async findTarget(
    user: AuthenticatedUser,
    { userId, section, senderRole }: StartThreadBody,
  ): Promise<ThreadTarget | undefined> {
    const { db } = this.dependencies;
    if (senderRole === 'mentor') {
      const isReachable = section === 'school' && (await isInMentorClass(db, userId, user.id));
      return isReachable ? { kind: 'mentor', mentorId: user.id } : undefined;
    }
    assertStaff(user, section);
    return (await isReachableByStaff(db, userId, section)) ? getStaffTarget(section) : undefined;
  }
}
