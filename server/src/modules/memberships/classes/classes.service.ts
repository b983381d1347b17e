import { randomUUID } from 'node:crypto';
import {
  assertManager,
  assertStaff,
  findAccountMembership,
  isMentor,
  isStaff,
  type AuthenticatedUser,
} from '../../../common/access.js';
import type { Creation } from '../../../common/creation.js';
import { ConflictError, NotFoundError, ValidationError } from '../../../common/errors.js';
import { createPage, decodeCursor, type Page } from '../../../common/pagination.js';
import { assertCurrentVersion } from '../../../common/versions.js';
import type { Database, Transaction } from '../../../database/connection.js';
import { mapConstraintViolation } from '../../../database/constraintViolation.js';
import type { Dependencies } from '../../../dependencies.js';
import { listAccountsByClass } from '../billingAccounts/billingAccounts.repository.js';
import { nameCursorSchema, toNameCursor } from '../listExpressions.js';
import { lockMentorMembership } from '../members/memberships.repository.js';
import type { MembershipNotifier } from '../membershipNotifier.js';
import {
  deleteClassRow,
  findClass,
  getClassByClientId,
  insertClass,
  listClassesById,
  listClassPage,
  lockClasses,
  updateClassRow,
} from './classes.repository.js';
import type {
  CreateClassBody,
  ListClassesQuery,
  SchoolClass,
  UpdateClassBody,
} from './classes.schemas.js';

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
  await lockClasses(transaction, [classId], 'change');
  const schoolClass = await getVisibleClass(transaction, user, classId);
  assertManager(user, 'school');
  return schoolClass;
}

/** Awaits a `statement` that writes `name`, and reports a name in use at its field. */
function mapClassViolation<Result>(statement: Promise<Result>, name: string): Promise<Result> {
  return mapConstraintViolation(statement, {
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
  constructor(
    private readonly dependencies: Dependencies,
    private readonly notifier: MembershipNotifier,
  ) {}

  /** A mentor lists only their own classes. */
  async listClasses(user: AuthenticatedUser, query: ListClassesQuery): Promise<Page<SchoolClass>> {
    if (!isMentor(user)) {
      assertStaff(user, 'school');
    }
    const classes = await listClassPage(this.dependencies.db, {
      mentorId: isStaff(user, 'school') ? undefined : user.id,
      search: query.search,
      cursor: decodeCursor(query.cursor, nameCursorSchema),
      limit: query.limit + 1,
    });
    return createPage(classes, query.limit, toNameCursor);
  }

  getClass(user: AuthenticatedUser, classId: string): Promise<SchoolClass> {
    return getVisibleClass(this.dependencies.db, user, classId);
  }

  /** Omits unknown ids. The lock delays an edit or a promotion. The caller checks access. */
  async lockReferencedClasses(
    transaction: Transaction,
    classIds: string[],
  ): Promise<SchoolClass[]> {
    await lockClasses(transaction, classIds, 'reference');
    return listClassesById(transaction, classIds);
  }

  async createClass(
    user: AuthenticatedUser,
    { clientId = randomUUID(), ...fields }: CreateClassBody,
  ): Promise<Creation<SchoolClass>> {
    assertManager(user, 'school');
    return this.dependencies.db.transaction().execute(async transaction => {
      await assertMentor(transaction, fields.mentorId);
      const values = { ...fields, authorId: user.id, clientId };
      const isInserted = await mapClassViolation(insertClass(transaction, values), fields.name);
      const record = await getClassByClientId(transaction, user.id, clientId);
      await this.notifier.publishMentorChange(transaction, [record.mentorId]);
      await this.notifier.publishDirectoryChange(transaction, 'school');
      return { record, isReplay: !isInserted };
    });
  }

  async updateClass(
    user: AuthenticatedUser,
    classId: string,
    { version, ...fields }: UpdateClassBody,
  ): Promise<SchoolClass> {
    await this.dependencies.db.transaction().execute(async transaction => {
      const schoolClass = await lockEditableClass(transaction, user, classId);
      assertCurrentVersion(schoolClass, version);
      const students = await listAccountsByClass(transaction, classId);
      const hasNewMentor = fields.mentorId !== schoolClass.mentorId;
      // Locking the current mentor's membership could deadlock with its revocation.
      if (hasNewMentor) {
        await assertMentor(transaction, fields.mentorId);
      }
      if (fields.name !== schoolClass.name) {
        await this.notifier.publishNameChange(transaction, 'school', students);
      }
      await mapClassViolation(updateClassRow(transaction, classId, fields), fields.name);
      if (hasNewMentor) {
        await this.notifier.publishClassChange(transaction, [classId]);
      }
      await this.notifier.publishMentorChange(transaction, [schoolClass.mentorId, fields.mentorId]);
      await this.notifier.publishDirectoryChange(transaction, 'school');
    });
    return this.getClass(user, classId);
  }

  async deleteClass(user: AuthenticatedUser, classId: string): Promise<void> {
    await this.dependencies.db.transaction().execute(async transaction => {
      const { mentorId, studentCount } = await lockEditableClass(transaction, user, classId);
      if (studentCount > 0) {
        throw new ConflictError('class_not_empty', `Class ${classId} has ${studentCount} students`);
      }
      await deleteClassRow(transaction, classId);
      await this.notifier.publishMentorChange(transaction, [mentorId]);
      await this.notifier.publishDirectoryChange(transaction, 'school');
    });
  }
}
