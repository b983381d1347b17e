import { assertManager, getPayerAccountIds, type AuthenticatedUser } from '../../common/access.js';
import { getToday } from '../../common/dates.js';
import { createPage, decodeCursor, type Page } from '../../common/pagination.js';
import type { Dependencies } from '../../dependencies.js';
import {
  createExportFile,
  type ExportFile,
  type ExportFormat,
} from '../billing/reports/exportFiles.js';
import { nameCursorSchema, type NameCursor } from '../memberships/listExpressions.js';
import { STUDENT_EXPORT_COLUMNS } from './offerExport.js';
import { listOpenOfferRows, listStudents, type StudentRow } from './offerStudents.repository.js';
import { getOfferView, getVisibleOffer } from './offers.access.js';
import { listOfferPage } from './offers.repository.js';
import {
  GOING_STATUSES,
  offerCursorSchema,
  type ListOffersQuery,
  type ListOfferStudentsQuery,
  type Offer,
  type OfferStudent,
  type OfferStudentStatus,
  type OpenOffer,
} from './offers.schemas.js';

const STATUSES_BY_FILTER: Record<
  NonNullable<ListOfferStudentsQuery['status']>,
  OfferStudentStatus[]
> = {
  going: GOING_STATUSES,
  paid: ['paid'],
  unpaid: ['unpaid'],
  declined: ['declined', 'withdrawn'],
  withdrawn: ['withdrawn'],
  unanswered: ['unanswered'],
};

function toOfferStudent({
  externalId,
  invoiceNumber,
  amountDue,
  ...student
}: StudentRow): OfferStudent {
  return student;
}

function getStudentCursor({ name, billingAccountId }: OfferStudent): NameCursor {
  return { name, id: billingAccountId };
}

export class OfferService {
  constructor(private readonly dependencies: Dependencies) {}

  async listOffers(user: AuthenticatedUser, query: ListOffersQuery): Promise<Page<Offer>> {
    assertManager(user, 'school');
    const offers = await listOfferPage(
      this.dependencies.db,
      getOfferView(user, getToday(this.dependencies)),
      decodeCursor(query.cursor, offerCursorSchema),
      query.limit + 1,
    );
    return createPage(offers, query.limit, ({ deadline, id }) => ({ deadline, id }));
  }

  /** Runs no query for a user who pays for no student. */
  async listOpenOffers(user: AuthenticatedUser): Promise<OpenOffer[]> {
    if (getPayerAccountIds(user, { section: 'school' }).length === 0) {
      return [];
    }
    return listOpenOfferRows(this.dependencies.db, user.id, getToday(this.dependencies));
  }

  getOffer(user: AuthenticatedUser, offerId: string): Promise<Offer> {
    return getVisibleOffer(this.dependencies.db, user, offerId, getToday(this.dependencies));
  }

  async listStudents(
    user: AuthenticatedUser,
    offerId: string,
    { status, search, cursor, limit }: ListOfferStudentsQuery,
  ): Promise<Page<OfferStudent>> {
    await this.assertOfferManaged(user, offerId);
    const rows = await listStudents(this.dependencies.db, {
      offerId,
      today: getToday(this.dependencies),
      statuses: status && STATUSES_BY_FILTER[status],
      search,
      cursor: decodeCursor(cursor, nameCursorSchema),
      limit: limit + 1,
    });
    return createPage(rows.map(toOfferStudent), limit, getStudentCursor);
  }

  async exportStudents(
    user: AuthenticatedUser,
    offerId: string,
    format: ExportFormat,
  ): Promise<ExportFile> {
    const { db, taskRunner } = this.dependencies;
    const today = getToday(this.dependencies);
    await this.assertOfferManaged(user, offerId);
    return createExportFile(taskRunner, format, {
      baseName: 'offer-students',
      columns: STUDENT_EXPORT_COLUMNS,
      listRows: (lastRow, limit) =>
        listStudents(db, { offerId, today, cursor: lastRow && getStudentCursor(lastRow), limit }),
    });
  }

  private async assertOfferManaged(user: AuthenticatedUser, offerId: string): Promise<void> {
    await this.getOffer(user, offerId);
    assertManager(user, 'school');
  }
}
