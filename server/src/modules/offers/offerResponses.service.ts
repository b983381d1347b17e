import { assertManager, type AuthenticatedUser } from '../../common/access.js';
import { getToday } from '../../common/dates.js';
import { ConflictError } from '../../common/errors.js';
import type { Transaction } from '../../database/connection.js';
import type { OfferResponseStatus } from '../../database/schema.generated.js';
import type { Dependencies } from '../../dependencies.js';
import type { BillingServices } from '../billing/billing.module.js';
import type { AccountInvoice } from '../billing/collection/voiding.service.js';
import type { OfferNotifier } from './offerNotifier.js';
import { assertAcceptable, assertRespondable, isGoing, type GoingStudent } from './offerRules.js';
import {
  isInOfferClass,
  listStudents,
  upsertResponse,
  withdrawAcceptances,
} from './offerStudents.repository.js';
import { lockManagedOffer, lockOfferStudent } from './offers.access.js';
import { updateOfferRow } from './offers.repository.js';
import type {
  AcceptOfferBody,
  CancelOfferBody,
  Offer,
  OfferResponseBody,
  OfferStudent,
} from './offers.schemas.js';

type NewResponse = {
  status: OfferResponseStatus;
  invoiceId: string | null;
  /** The invoices whose amount due the response has changed. */
  changedInvoiceIds?: string[];
};

/** Runs under the offer's lock. Returns null when the student's response stays as it is. */
type ResponseAction = (
  transaction: Transaction,
  offer: Offer,
  student: OfferStudent,
) => Promise<NewResponse | null> | NewResponse | null;

// Families read these on the void invoice or the credit note.
const WITHDRAWAL_REASON = 'The sign-up was withdrawn.';
const REMOVAL_REASON = 'The school took the student off the list.';

function toAccountInvoice({ invoiceId, billingAccountId }: GoingStudent): AccountInvoice {
  return { id: invoiceId, billingAccountId };
}

/** Changes who is going, with their invoices. Repeating any call changes nothing. */
export class OfferResponseService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly notifier: OfferNotifier,
    private readonly services: Pick<
      BillingServices,
      'checkoutService' | 'invoiceCancellationService' | 'invoiceCreationService'
    >,
  ) {}

  acceptOffer(user: AuthenticatedUser, offerId: string, body: AcceptOfferBody): Promise<void> {
    return this.storeResponse(user, offerId, body, async (transaction, offer, student) => {
      if (isGoing(student)) {
        return null;
      }
      assertRespondable(user, offer);
      if (!(await isInOfferClass(transaction, offerId, student.billingAccountId))) {
        throw new ConflictError(
          'offer_class_left',
          `Billing account ${student.billingAccountId} is in no class of offer ${offerId}`,
        );
      }
      assertAcceptable(offer, body.expectedPrice);

      const { title, price, deadline } = offer;
      const dueDate = offer.status === 'open' ? deadline : getToday(this.dependencies);
      const [invoiceId = null] = await this.services.invoiceCreationService.createInvoices(
        transaction,
        {
          section: 'school',
          issuerId: null,
          drafts: [
            {
              billingAccountId: student.billingAccountId,
              title,
              dueDate,
              lines: [{ title, qty: 1, price }],
            },
          ],
        },
      );
      return { status: 'accepted', invoiceId };
    });
  }

  /** It never undoes an acceptance, which the other parent may have made a moment ago. */
  declineOffer(user: AuthenticatedUser, offerId: string, body: OfferResponseBody): Promise<void> {
    return this.storeResponse(user, offerId, body, (_transaction, offer, student) => {
      if (isGoing(student)) {
        throw new ConflictError(
          'offer_already_accepted',
          `Billing account ${student.billingAccountId} has invoice ${student.invoiceId} for offer ${offerId}`,
        );
      }
      if (student.status !== 'unanswered') {
        return null;
      }
      assertRespondable(user, offer);
      return { status: 'declined', invoiceId: null };
    });
  }

  withdrawAcceptance(
    user: AuthenticatedUser,
    offerId: string,
    body: OfferResponseBody,
  ): Promise<void> {
    return this.storeResponse(user, offerId, body, async (transaction, offer, student) => {
      if (!isGoing(student)) {
        return null;
      }
      assertRespondable(user, offer);
      const changedInvoiceIds = await this.services.invoiceCancellationService.voidInvoice(
        transaction,
        { section: 'school', actorId: user.id, reason: WITHDRAWAL_REASON },
        toAccountInvoice(student),
      );
      return { status: 'withdrawn', invoiceId: student.invoiceId, changedInvoiceIds };
    });
  }

  /** Unlike a withdrawal, it also applies to a paid invoice, whose money becomes refund due. */
  removeStudent(user: AuthenticatedUser, offerId: string, body: OfferResponseBody): Promise<void> {
    return this.storeResponse(user, offerId, body, async (transaction, _offer, student) => {
      assertManager(user, 'school');
      if (!isGoing(student)) {
        return null;
      }
      const changedInvoiceIds = await this.services.invoiceCancellationService.cancelInvoices(
        transaction,
        { section: 'school', actorId: user.id, reason: REMOVAL_REASON, isRefundDue: true },
        [toAccountInvoice(student)],
      );
      return { status: 'withdrawn', invoiceId: student.invoiceId, changedInvoiceIds };
    });
  }

  async cancelOffer(
    user: AuthenticatedUser,
    offerId: string,
    { reason, isRefundDue }: CancelOfferBody,
  ): Promise<void> {
    const today = getToday(this.dependencies);
    const changedInvoiceIds = await this.dependencies.db
      .transaction()
      .execute(async transaction => {
        const offer = await lockManagedOffer(transaction, user, offerId, today);
        if (offer.status === 'cancelled') {
          return [];
        }
        const students = (await listStudents(transaction, { offerId, today })).filter(isGoing);
        const changes = { cancellationReason: reason };
        await updateOfferRow(transaction, offerId, changes);
        await withdrawAcceptances(transaction, offerId);
        await this.notifier.deleteNotifications(transaction, offer);
        await this.notifier.notifyPayers(
          transaction,
          'offer_cancelled',
          { ...offer, ...changes },
          students,
        );
        await this.notifier.publishOfferChange(transaction);
        return this.services.invoiceCancellationService.cancelInvoices(
          transaction,
          { section: 'school', actorId: user.id, reason, isRefundDue },
          students.map(toAccountInvoice),
        );
      });
    await this.services.checkoutService.cancelOutdatedCheckouts(changedInvoiceIds);
  }

  private async storeResponse(
    user: AuthenticatedUser,
    offerId: string,
    { billingAccountId }: OfferResponseBody,
    action: ResponseAction,
  ): Promise<void> {
    const today = getToday(this.dependencies);
    const key = { offerId, billingAccountId };
    const changedInvoiceIds = await this.dependencies.db
      .transaction()
      .execute(async transaction => {
        const { offer, student } = await lockOfferStudent(transaction, user, key, today);
        const response = await action(transaction, offer, student);
        if (response) {
          const { status, invoiceId } = response;
          const row = { ...key, status, invoiceId, responderId: user.id, respondedOn: today };
          await upsertResponse(transaction, row);
          await this.notifier.publishResponse(transaction, offer, row);
        }
        return response?.changedInvoiceIds;
      });
    if (changedInvoiceIds) {
      await this.services.checkoutService.cancelOutdatedCheckouts(changedInvoiceIds);
    }
  }
}
