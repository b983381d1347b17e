import { randomUUID } from 'node:crypto';
import {
  assertManager,
  assertStaff,
  findAccountMembership,
  isStaff,
  type AuthenticatedUser,
} from '../../common/access.js';
import { ConflictError, NotFoundError, ValidationError } from '../../common/errors.js';
import { createPage, decodeCursor, type Page } from '../../common/pagination.js';
import { RateLimiter } from '../../common/rateLimiter.js';
import type { Database, Transaction } from '../../database/connection.js';
import { mapConstraintViolation } from '../../database/constraintViolation.js';
import type { Dependencies } from '../../dependencies.js';
import { listAccountsByClass } from './billingAccounts.repository.js';
import {
  deleteClassRow,
  findClass,
  listClassPage,
  lockClass,
  upsertClass,
} from './classes.repository.js';
import type { ClassFields, ListClassesQuery, SchoolClass } from './classes.schemas.js';
import { nameCursorSchema, toNameCursor } from './listExpressions.js';
import type { MembershipNotifier } from './membershipNotifier.js';
import { CLASS_WRITES_PER_USER } from './memberships.limits.js';
import { lockMentorMembership } from './memberships.repository.js';

async function isClassVisible(
  db: Database,
  user: AuthenticatedUser,
  { id, mentorId }: SchoolClass,
): Promise<boolean> {
  if (isStaff(user, 'school') || mentorId === user.id) {
    return true;
  }
  const students = await listAccountsByClass(db, id);
  return students.some(student => findAccountMembership(user, student.id));
}

async function getVisibleClass(
  db: Database,
  user: AuthenticatedUser,
  classId: string,
): Promise<SchoolClass> {
  const schoolClass = await findClass(db, classId);
  if (!schoolClass || !(await isClassVisible(db, user, schoolClass))) {
    throw new NotFoundError('Class', classId);
  }
  return schoolClass;
}

/** Reads the class after locking it, so that `studentCount` includes a concurrent assignment. */
async function lockEditableClass(
  transaction: Transaction,
  user: AuthenticatedUser,
  classId: string,
): Promise<SchoolClass> {
  await lockClass(transaction, classId, 'change');
  const schoolClass = await getVisibleClass(transaction, user, classId);
  assertManager(user, 'school');
  return schoolClass;
}

async function saveClass(
  transaction: Transaction,
  classId: string,
  { name, mentorId }: ClassFields,
): Promise<void> {
  await mapConstraintViolation(upsertClass(transaction, classId, { name, mentorId }), {
    classes_name_key: new ValidationError({
      name: { code: 'class_name_taken', message: `A class named "${name}" exists` },
    }),
  });
}

async function assertMentor(transaction: Transaction, mentorId: string | null): Promise<void> {
  if (mentorId && !(await lockMentorMembership(transaction, mentorId))) {
    throw new ValidationError({
      mentorId: {
        code: 'mentor_unknown',
        message: `User ${mentorId} is not an active school member without a billing account`,
      },
    });
  }
}

export class ClassService {
  private readonly writeLimiter: RateLimiter;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly notifier: MembershipNotifier,
  ) {
    this.writeLimiter = new RateLimiter(dependencies.pool, CLASS_WRITES_PER_USER);
  }

  async listClasses(user: AuthenticatedUser, query: ListClassesQuery): Promise<Page<SchoolClass>> {
    assertStaff(user, 'school');
    const classes = await listClassPage(this.dependencies.db, {
      search: query.search,
      cursor: decodeCursor(query.cursor, nameCursorSchema),
      limit: query.limit + 1,
    });
    return createPage(classes, query.limit, toNameCursor);
  }

  getClass(user: AuthenticatedUser, classId: string): Promise<SchoolClass> {
    return getVisibleClass(this.dependencies.db, user, classId);
  }

  async createClass(user: AuthenticatedUser, fields: ClassFields): Promise<SchoolClass> {
    assertManager(user, 'school');
    await this.writeLimiter.countRequest(user.id);
    const classId = randomUUID();
    await this.dependencies.db.transaction().execute(async transaction => {
      await assertMentor(transaction, fields.mentorId);
      await saveClass(transaction, classId, fields);
      await this.notifier.publishMentorChange(transaction, [fields.mentorId]);
    });
    return this.getClass(user, classId);
  }

  async updateClass(
    user: AuthenticatedUser,
    classId: string,
    fields: ClassFields,
  ): Promise<SchoolClass> {
    await this.writeLimiter.countRequest(user.id);
    await this.dependencies.db.transaction().execute(async transaction => {
      const { mentorId } = await lockEditableClass(transaction, user, classId);
      // Locking the current mentor's membership could deadlock with its revocation.
      if (fields.mentorId !== mentorId) {
        await assertMentor(transaction, fields.mentorId);
        await this.notifier.publishMentorChange(transaction, [mentorId, fields.mentorId]);
        const students = await listAccountsByClass(transaction, classId);
        await this.notifier.publishClassChange(transaction, students);
      }
      await saveClass(transaction, classId, fields);
    });
    return this.getClass(user, classId);
  }

  async deleteClass(user: AuthenticatedUser, classId: string): Promise<void> {
    await this.writeLimiter.countRequest(user.id);
    await this.dependencies.db.transaction().execute(async transaction => {
      const { mentorId, studentCount } = await lockEditableClass(transaction, user, classId);
      if (studentCount > 0) {
        throw new ConflictError('class_not_empty', `Class ${classId} has ${studentCount} students`);
      }
      await deleteClassRow(transaction, classId);
      await this.notifier.publishMentorChange(transaction, [mentorId]);
    });
  }
}
