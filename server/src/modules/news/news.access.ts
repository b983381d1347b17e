import {
  assertStaff,
  hasSectionAccess,
  isMentor,
  isStaff,
  type AuthenticatedUser,
} from '../../common/access.js';
import { ForbiddenError, NotFoundError, ValidationError } from '../../common/errors.js';
import type { Database } from '../../database/connection.js';
import type { SchoolClass } from '../memberships/classes/classes.schemas.js';
import { isClassReader, listClassMentorIds } from './announcementClasses.repository.js';
import type { NewsFilter, NewsRow } from './news.repository.js';
import { newsSectionSchema, type CreateNewsBody, type NewsSection } from './news.schemas.js';

/** `user` is null for a caller without a token. City news is public. */
function canReadSection(user: AuthenticatedUser | null, section: NewsSection): boolean {
  return section === 'city' || hasSectionAccess(user, section);
}

export function listReadableSections(user: AuthenticatedUser | null): NewsSection[] {
  return newsSectionSchema.options.filter(section => canReadSection(user, section));
}

export function assertNewsReader(user: AuthenticatedUser | null, sections: NewsSection[]): void {
  const forbiddenSection = sections.find(section => !canReadSection(user, section));
  if (forbiddenSection) {
    throw new ForbiddenError(`The caller is not a member of section "${forbiddenSection}"`);
  }
}

/** The school's staff read every class's announcements, and its other members those of their own. */
export function getClassScope(user: AuthenticatedUser | null): NewsFilter['classScope'] {
  if (!user || !hasSectionAccess(user, 'school')) {
    return 'none';
  }
  return isStaff(user, 'school') ? 'all' : { userId: user.id };
}

async function canReadItem(
  db: Database,
  user: AuthenticatedUser | null,
  { id, section, classNames }: NewsRow,
): Promise<boolean> {
  if (classNames.length === 0) {
    return canReadSection(user, section);
  }
  const scope = getClassScope(user);
  return typeof scope === 'object' ? isClassReader(db, id, scope.userId) : scope === 'all';
}

/** Returns `row`, the item `id`, if it exists and `user` can read it. */
export async function authorizeRead(
  db: Database,
  user: AuthenticatedUser | null,
  id: string,
  row: NewsRow | undefined,
): Promise<NewsRow> {
  if (!row || !(await canReadItem(db, user, row))) {
    throw new NotFoundError('News item', id);
  }
  return row;
}

/** A mentor manages their own announcement for as long as they mentor all of its classes. */
async function isMentorAuthor(db: Database, userId: string, row: NewsRow): Promise<boolean> {
  if (row.authorId !== userId || row.classNames.length === 0) {
    return false;
  }
  const mentorIds = await listClassMentorIds(db, row.id);
  return mentorIds.every(mentorId => mentorId === userId);
}

/** Returns `row`, the item `id`, if `user` can edit and remove it, and see who has read it. */
export async function authorizeWrite(
  db: Database,
  user: AuthenticatedUser,
  id: string,
  row: NewsRow | undefined,
): Promise<NewsRow> {
  const item = await authorizeRead(db, user, id, row);
  if (!(await isMentorAuthor(db, user.id, item))) {
    assertStaff(user, item.section);
  }
  return item;
}

/** A mentor publishes only to classes. */
export function assertPublisher(
  user: AuthenticatedUser,
  { section, classIds }: CreateNewsBody,
): void {
  if (!(classIds && isMentor(user))) {
    assertStaff(user, section);
  }
}

/** To a mentor, another mentor's class is the same as one that does not exist. */
export function assertClassesReachable(
  user: AuthenticatedUser,
  classIds: string[],
  classes: SchoolClass[],
): void {
  const reachableIds = classes
    .filter(({ mentorId }) => mentorId === user.id || isStaff(user, 'school'))
    .map(({ id }) => id);
  const unknownId = classIds.find(id => !reachableIds.includes(id));
  if (unknownId) {
    throw new ValidationError({
      classIds: { code: 'class_unknown', message: `Class ${unknownId} was not found` },
    });
  }
}
