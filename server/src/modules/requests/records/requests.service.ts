import { hasSectionAccess, type AuthenticatedUser } from '../../../common/access.js';
import { addDays, getToday } from '../../../common/dates.js';
import { ForbiddenError } from '../../../common/errors.js';
import type { Dependencies } from '../../../dependencies.js';
import { findPosition } from '../assignees/assignees.repository.js';
import { REQUEST_CATALOG } from '../creation/requestCatalog.js';
import { listRequestEvents } from '../history/requestEvents.repository.js';
import { listRequestLinks } from '../links/requestLinks.repository.js';
import { listNotes } from '../notes/requestNotes.repository.js';
import { REQUEST_LIMITS } from '../requests.limits.js';
import { listBookedCleaningSlots } from './requestLists.repository.js';
import { assertRequestVisible, canReadNotes } from './requests.access.js';
import { toRequestDetail } from './requests.mapper.js';
import { findRequest } from './requests.repository.js';
import type { CleaningDay, RequestDetail } from './requests.schemas.js';

export class RequestService {
  constructor(private readonly dependencies: Dependencies) {}

  /** Reads one snapshot, so that the status, the pass and the events agree. */
  getRequest(user: AuthenticatedUser, requestId: string): Promise<RequestDetail> {
    const snapshot = this.dependencies.db.transaction().setIsolationLevel('repeatable read');
    return snapshot.execute(async transaction => {
      const row = await findRequest(transaction, requestId);
      assertRequestVisible(user, requestId, row);

      return toRequestDetail(user, row, {
        events: await listRequestEvents(transaction, [requestId]),
        notes: canReadNotes(user, row) ? await listNotes(transaction, requestId) : [],
        links: await listRequestLinks(transaction, row),
        position: await findPosition(transaction, requestId, this.dependencies.clock.now()),
      });
    });
  }

  async getCleaningDay(user: AuthenticatedUser, date: string): Promise<CleaningDay> {
    if (!hasSectionAccess(user, 'apartment')) {
      throw new ForbiddenError(`User ${user.id} has no membership in section "apartment"`);
    }
    const earliestDate = addDays(getToday(this.dependencies), REQUEST_LIMITS.cleaningMinDaysAhead);
    const bookedSlots = await listBookedCleaningSlots(this.dependencies.db, date);
    const slots = REQUEST_CATALOG.cleaningSlots.map(slot => ({
      slot,
      isFree: date >= earliestDate && !bookedSlots.includes(slot),
    }));
    return { date, slots };
  }
}
