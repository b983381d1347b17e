import { assertManager, type AuthenticatedUser } from '../../../common/access.js';
import type { Creation } from '../../../common/creation.js';
import { getToday } from '../../../common/dates.js';
import { ValidationError } from '../../../common/errors.js';
import { assertCurrentVersion } from '../../../common/versions.js';
import type { Transaction } from '../../../database/connection.js';
import type { Dependencies } from '../../../dependencies.js';
import { updateLeavingDate } from '../billingAccounts/accountArchive.repository.js';
import type { AccountArchiveService } from '../billingAccounts/accountArchive.service.js';
import { lockClassAccounts } from '../billingAccounts/billingAccounts.repository.js';
import type { BillingAccount } from '../billingAccounts/billingAccounts.schemas.js';
import {
  insertMissingClasses,
  listClassesById,
  listClassPage,
  lockClasses,
} from '../classes/classes.repository.js';
import type { MemberRow } from '../members/memberships.repository.js';
import type { MembershipNotifier } from '../membershipNotifier.js';
import { MEMBERSHIP_LIMITS } from '../memberships.limits.js';
import {
  addSuggestions,
  listSuccessions,
  type ClassMove,
  type ClassSuccession,
} from './promotionRules.js';
import {
  findClassIds,
  findLastPromotion,
  getPromotion,
  incrementClassVersions,
  insertPromotion,
  moveMentors,
  moveStudents,
  updatePromotionCounts,
  type PromotionRow,
} from './promotions.repository.js';
import type {
  ClassPromotion,
  PromoteClassesBody,
  PromotionPlan,
  RequestedMove,
} from './promotions.schemas.js';

/** The steps of other features, which run in the promotion's transaction. */
export type PromotionSteps = {
  /** Takes the locks that other writes take before those of accounts and classes. */
  lockRecords: (transaction: Transaction) => Promise<void>;
  endServices: (transaction: Transaction, members: MemberRow[]) => Promise<void>;
  moveClassRecords: (
    transaction: Transaction,
    moves: ClassMove[],
    successions: ClassSuccession[],
  ) => Promise<void>;
};

function toPromotion(row: PromotionRow): ClassPromotion {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

function createMoveError(path: string, code: string, message: string): ValidationError {
  return new ValidationError({ [`moves.${path}`]: { code, message } });
}

/** Creates the missing targets, and locks every class and student that `requestedMoves` concern. */
async function lockMoves(
  transaction: Transaction,
  requestedMoves: RequestedMove[],
): Promise<{ moves: ClassMove[]; students: BillingAccount[] }> {
  const sourceIds = requestedMoves.map(move => move.classId);
  const targetNames = requestedMoves.flatMap(move => move.targetName ?? []);
  await insertMissingClasses(transaction, targetNames);
  const targetIds = await findClassIds(transaction, targetNames);
  const classIds = [...sourceIds, ...targetIds.values()];

  // An edit locks its account before a class. The second pass finds the students added in between.
  await lockClassAccounts(transaction, sourceIds);
  await lockClasses(transaction, classIds, 'change');
  const students = await lockClassAccounts(transaction, sourceIds);

  const classes = await listClassesById(transaction, classIds);
  const moves = requestedMoves.map(({ classId, version, targetName }, index) => {
    const targetId = targetName && targetIds.get(targetName);
    const source = classes.find(({ id }) => id === classId);
    if (!source) {
      throw createMoveError(`${index}.classId`, 'class_unknown', `Class ${classId} was not found`);
    }
    if (targetId === classId) {
      throw createMoveError(`${index}.targetName`, 'invalid', `Class ${classId} is its own target`);
    }
    const target = classes.find(({ id }) => id === targetId) ?? null;
    if (targetName && !target) {
      throw createMoveError(
        `${index}.targetName`,
        'class_unknown',
        `Class "${targetName}" was deleted`,
      );
    }
    assertCurrentVersion(source, version);
    return { source, target };
  });
  return { moves, students };
}

/** Moves every class's students to their next class, or out of the school, at the end of a year. */
export class ClassPromotionService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly accountArchiveService: AccountArchiveService,
    private readonly notifier: MembershipNotifier,
  ) {}

  async getPlan(user: AuthenticatedUser): Promise<PromotionPlan> {
    const { db } = this.dependencies;
    assertManager(user, 'school');
    const [classes, lastPromotion] = await Promise.all([
      listClassPage(db, { cursor: undefined, limit: MEMBERSHIP_LIMITS.classPromotionMaxCount }),
      findLastPromotion(db),
    ]);
    return {
      classes: addSuggestions(classes),
      lastPromotion: lastPromotion && toPromotion(lastPromotion),
    };
  }

  /** All moves apply together, so 5A can move to 6A while 6A moves to 7A. */
  async promoteClasses(
    user: AuthenticatedUser,
    body: PromoteClassesBody,
    steps: PromotionSteps,
  ): Promise<Creation<ClassPromotion>> {
    const { db, clock } = this.dependencies;
    const key = { authorId: user.id, clientId: body.clientId };
    assertManager(user, 'school');

    return db.transaction().execute(async transaction => {
      const isInserted = await insertPromotion(transaction, { ...key, createdAt: clock.now() });
      if (isInserted) {
        const counts = await this.applyMoves(transaction, body, steps);
        await updatePromotionCounts(transaction, key, counts);
      }
      return { record: toPromotion(await getPromotion(transaction, key)), isReplay: !isInserted };
    });
  }

  private async applyMoves(
    transaction: Transaction,
    body: PromoteClassesBody,
    steps: PromotionSteps,
  ): Promise<Pick<ClassPromotion, 'movedCount' | 'leaverCount'>> {
    await steps.lockRecords(transaction);
    const { moves, students } = await lockMoves(transaction, body.moves);
    const classes = moves.flatMap(({ source, target }) => (target ? [source, target] : source));
    const classIds = classes.map(({ id }) => id);
    const leavingClasses = moves.filter(({ target }) => !target).map(({ source }) => source);
    const leaverIds = students
      .filter(({ classId }) => leavingClasses.some(({ id }) => id === classId))
      .map(({ id }) => id);

    await moveStudents(transaction, moves);
    await incrementClassVersions(transaction, classIds);
    await steps.endServices(transaction, await this.archiveLeavers(transaction, leaverIds));

    const successions = listSuccessions(moves);
    await steps.moveClassRecords(transaction, moves, successions);
    if (body.movesMentors) {
      await moveMentors(transaction, successions);
    }

    await this.notifier.publishClassChange(transaction, classIds);
    await this.notifier.publishNameChange(transaction, 'school', students);
    await this.notifier.publishMentorChange(
      transaction,
      classes.map(({ mentorId }) => mentorId),
    );
    return { movedCount: students.length - leaverIds.length, leaverCount: leaverIds.length };
  }

  private async archiveLeavers(
    transaction: Transaction,
    accountIds: string[],
  ): Promise<MemberRow[]> {
    await updateLeavingDate(transaction, accountIds, getToday(this.dependencies));
    return this.accountArchiveService.archiveAccounts(transaction, 'school', accountIds);
  }
}
