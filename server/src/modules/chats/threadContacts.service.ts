import { isDeepStrictEqual } from 'node:util';
import { getMemberAccountIds, hasRole, type AuthenticatedUser } from '../../common/access.js';
import { ForbiddenError, NotFoundError } from '../../common/errors.js';
import type { Page } from '../../common/pagination.js';
import { RateLimiter } from '../../common/rateLimiter.js';
import type { Dependencies } from '../../dependencies.js';
import type { UserService } from '../users/users.service.js';
import { THREAD_ACTIONS_PER_USER } from './chats.limits.js';
import { isThreadVisible } from './threads.access.js';
import {
  countExpertThreads,
  findOrInsertThread,
  findThreadByKey,
  listMentors,
  listStartedThreads,
  type ThreadKey,
} from './threads.repository.js';
import { NON_STAFF_ROLES, type ThreadContact, type ThreadTarget } from './threads.schemas.js';
import { toThreadKey, toThreadTarget } from './threadTargets.js';

type Contact = Omit<ThreadContact, 'threadId'>;

const SECTION_CONTACTS: Contact[] = [
  { target: { kind: 'admin' }, section: 'school', contactName: null },
  { target: { kind: 'manager', section: 'apartment' }, section: 'apartment', contactName: null },
  { target: { kind: 'manager', section: 'office' }, section: 'office', contactName: null },
];
const SUPPORT_CONTACT: Contact = {
  target: { kind: 'support' },
  section: 'city',
  contactName: null,
};

/** Decides whom a user can write to, and opens those threads. */
export class ThreadContactService {
  /** Not route middleware, because `openThread` does not count a thread that exists. */
  private readonly actionLimiter: RateLimiter;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly userService: UserService,
  ) {
    this.actionLimiter = new RateLimiter(dependencies.pool, THREAD_ACTIONS_PER_USER);
  }

  async listContacts(user: AuthenticatedUser): Promise<Page<ThreadContact>> {
    const [contacts, threads] = await Promise.all([
      this.listAllowedContacts(user),
      listStartedThreads(this.dependencies.db, user.id),
    ]);
    const items = contacts.map(contact => {
      const thread = threads.find(row => isDeepStrictEqual(toThreadTarget(row), contact.target));
      return { ...contact, threadId: thread?.id ?? null };
    });
    return { items, nextCursor: null };
  }

  /** Returns the id of the user's thread for `target`, which is created on the first call. */
  async openThread(user: AuthenticatedUser, target: ThreadTarget): Promise<string> {
    const key = toThreadKey(user.id, target);
    const thread = await findThreadByKey(this.dependencies.db, key);
    if (thread && isThreadVisible(user, thread)) {
      return thread.id;
    }

    const contacts = await this.listAllowedContacts(user);
    if (!contacts.some(contact => isDeepStrictEqual(contact.target, target))) {
      throw new NotFoundError('Contact', JSON.stringify(target));
    }
    return this.findOrCreateThread(key);
  }

  /** Returns the id of the user's thread about `listing`. The caller has checked that it is active. */
  async openExpertThread(
    user: AuthenticatedUser,
    listing: { id: string; expertId: string; title: string },
  ): Promise<string> {
    if (listing.expertId === user.id) {
      throw new ForbiddenError(`User ${user.id} is the expert of listing ${listing.id}`);
    }
    const key: ThreadKey = {
      ownerId: user.id,
      kind: 'expert',
      section: 'expert',
      recipientId: listing.expertId,
      listingId: listing.id,
    };
    return this.findOrCreateThread(key, listing.title);
  }

  /** Counts the threads about the listings of `expertId` that have a message. */
  countExpertThreads(expertId: string): Promise<number> {
    return countExpertThreads(this.dependencies.db, expertId);
  }

  private async findOrCreateThread(key: ThreadKey, title?: string): Promise<string> {
    await this.actionLimiter.countRequest(key.ownerId);
    return this.dependencies.db.transaction().execute(async transaction => {
      await this.userService.lockUser(transaction, key.ownerId);
      return findOrInsertThread(transaction, key, title);
    });
  }

  private async listAllowedContacts(user: AuthenticatedUser): Promise<Contact[]> {
    const studentIds = getMemberAccountIds(user, { section: 'school' });
    const mentors = await listMentors(this.dependencies.db, studentIds);
    const mentorContacts = mentors
      .filter(mentor => mentor.id !== user.id)
      .map((mentor): Contact => ({
        target: { kind: 'mentor', mentorId: mentor.id },
        section: 'school',
        contactName: mentor.displayName,
        studentNames: mentor.studentNames,
      }));
    const sectionContacts = SECTION_CONTACTS.filter(({ section }) =>
      NON_STAFF_ROLES.some(role => hasRole(user, section, role)),
    );
    return [...mentorContacts, ...sectionContacts, SUPPORT_CONTACT];
  }
}
