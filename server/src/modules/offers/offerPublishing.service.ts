import { assertManager, type AuthenticatedUser } from '../../common/access.js';
import type { Creation } from '../../common/creation.js';
import { getToday } from '../../common/dates.js';
import { ConflictError, ValidationError } from '../../common/errors.js';
import { assertCurrentVersion } from '../../common/versions.js';
import type { Transaction } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import type { UserService } from '../users/users.service.js';
import type { OfferNotifier } from './offerNotifier.js';
import {
  assertNotCancelled,
  assertRemindable,
  assertValidDeadline,
  assertValidEdit,
} from './offerRules.js';
import {
  deleteObsoleteResponses,
  insertMissingResponses,
  listStudents,
} from './offerStudents.repository.js';
import { getVisibleOffer, lockManagedOffer } from './offers.access.js';
import { OFFER_LIMITS } from './offers.limits.js';
import {
  findOfferIdByClientId,
  insertOffer,
  replaceOfferClasses,
  updateOfferRow,
} from './offers.repository.js';
import type { CreateOfferBody, Offer, UpdateOfferBody } from './offers.schemas.js';

async function storeClasses(
  transaction: Transaction,
  offerId: string,
  classIds: string[],
): Promise<void> {
  const limit = OFFER_LIMITS.offerStudentMaxCount;
  const { classCount, studentCount } = await replaceOfferClasses(transaction, offerId, classIds);
  if (classCount < new Set(classIds).size) {
    throw new ValidationError({
      classIds: { code: 'class_unknown', message: `Only ${classCount} of the classes exist` },
    });
  }
  if (studentCount > limit) {
    throw new ValidationError({
      classIds: {
        code: 'offer_too_many_students',
        message: `Expected at most ${limit} students, but the classes have ${studentCount}`,
        limit,
      },
    });
  }
}

export class OfferPublishingService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly notifier: OfferNotifier,
    private readonly userService: UserService,
  ) {}

  /** A repeated `clientId` returns the original offer before any validation. */
  async createOffer(
    user: AuthenticatedUser,
    { classIds, ...fields }: CreateOfferBody,
  ): Promise<Creation<Offer>> {
    const today = getToday(this.dependencies);
    assertManager(user, 'school');

    return this.dependencies.db.transaction().execute(async transaction => {
      // A concurrent replay waits for this lock, and then finds the original.
      await this.userService.lockUser(transaction, user.id);
      const originalId = await findOfferIdByClientId(transaction, user.id, fields.clientId);
      if (originalId) {
        return {
          record: await getVisibleOffer(transaction, user, originalId, today),
          isReplay: true,
        };
      }

      assertValidDeadline(fields.deadline, today);
      const offerId = await insertOffer(transaction, { ...fields, authorId: user.id });
      await storeClasses(transaction, offerId, classIds);
      const offer = await getVisibleOffer(transaction, user, offerId, today);
      await this.announceOffer(transaction, offer);
      return { record: offer, isReplay: false };
    });
  }

  async updateOffer(
    user: AuthenticatedUser,
    offerId: string,
    { version, ...fields }: UpdateOfferBody,
  ): Promise<Offer> {
    const today = getToday(this.dependencies);
    const { classIds, ...columns } = fields;

    return this.dependencies.db.transaction().execute(async transaction => {
      const previousOffer = await lockManagedOffer(transaction, user, offerId, today);
      assertNotCancelled(previousOffer);
      assertCurrentVersion(previousOffer, version);
      assertValidEdit(previousOffer, fields, today);

      await updateOfferRow(transaction, offerId, columns);
      await storeClasses(transaction, offerId, classIds);
      const offer = await getVisibleOffer(transaction, user, offerId, today);
      if (offer.status === 'open') {
        await deleteObsoleteResponses(transaction, offerId);
        const students = await listStudents(transaction, { offerId, today });
        await this.notifier.deleteNotifications(transaction, offer, students);
      }
      await this.notifier.renameNotifications(transaction, offer);
      await this.announceOffer(transaction, offer);
      return offer;
    });
  }

  /** Returns the number of students whose payers were reminded. */
  async sendReminders(user: AuthenticatedUser, offerId: string): Promise<number> {
    const today = getToday(this.dependencies);

    return this.dependencies.db.transaction().execute(async transaction => {
      const offer = await lockManagedOffer(transaction, user, offerId, today);
      assertRemindable(offer, today);
      const students = await listStudents(transaction, {
        offerId,
        today,
        statuses: ['unanswered'],
      });
      const studentCount = await this.notifier.notifyPayers(
        transaction,
        'offer_reminder',
        offer,
        students,
      );
      if (studentCount === 0) {
        throw new ConflictError(
          'offer_no_recipient',
          `No unanswered student of offer ${offerId} has a payer`,
        );
      }
      await insertMissingResponses(transaction, offerId);
      await updateOfferRow(transaction, offerId, { lastRemindedOn: today });
      await this.notifier.publishOfferChange(transaction);
      return studentCount;
    });
  }

  /** Notifies only the students who have not been asked, so an edit alerts nobody again. */
  private async announceOffer(transaction: Transaction, offer: Offer): Promise<void> {
    if (offer.status === 'open') {
      const students = await insertMissingResponses(transaction, offer.id);
      await this.notifier.notifyPayers(transaction, 'offer_published', offer, students);
    }
    await this.notifier.publishOfferChange(transaction);
  }
}
