import type { AuthenticatedUser } from '../../../common/access.js';
import { getLocalDayRange, getToday } from '../../../common/dates.js';
import { ConflictError, ForbiddenError, NotFoundError } from '../../../common/errors.js';
import { createPage, decodeCursor, type Page } from '../../../common/pagination.js';
import type { Section } from '../../../common/schemas.js';
import type { Database } from '../../../database/connection.js';
import type { Dependencies } from '../../../dependencies.js';
import type { RequestEventService } from '../history/requestEvents.service.js';
import { getWorkSections } from '../records/requests.access.js';
import { toPass } from '../records/requests.mapper.js';
import { lockRequests } from '../records/requests.repository.js';
import {
  findGatePass,
  findRelevantPass,
  listDayPassPage,
  markCheckedIn,
  type GatePassRow,
} from './gate.repository.js';
import {
  gateCursorSchema,
  type GateCursor,
  type GatePass,
  type GateQuery,
  type PassVerification,
  type VerifyPassBody,
} from './passes.schemas.js';

function getPassStatus(pass: GatePassRow, now: Date): PassVerification['status'] {
  if (pass.isRevoked) {
    return 'revoked';
  }
  if (now < pass.validFrom) {
    return 'not_yet_valid';
  }
  return now < pass.validTo ? 'valid' : 'expired';
}

function toGatePass(row: GatePassRow): GatePass {
  return { ...row, ...toPass(row) };
}

function getCursor({ checkedInAt, validFrom, guestName, plate, id }: GatePass): GateCursor {
  return { isCheckedIn: checkedInAt !== null, validFrom, visitor: guestName ?? plate ?? '', id };
}

/** Returns the sections in which `user` works, narrowed to `section`. Throws when there is none. */
function getGateSections(user: AuthenticatedUser, section?: Section): Section[] {
  const sections = getWorkSections(user).filter(own => !section || own === section);
  if (sections.length === 0) {
    throw new ForbiddenError(`User ${user.id} is neither an executor nor staff of the section`);
  }
  return sections;
}

async function getPass(db: Database, passId: string, sections: Section[]): Promise<GatePassRow> {
  const pass = await findGatePass(db, passId);
  if (!pass || !sections.includes(pass.section)) {
    throw new NotFoundError('Pass', passId);
  }
  return pass;
}

export class GateService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly eventService: RequestEventService,
  ) {}

  async listTodaysPasses(user: AuthenticatedUser, query: GateQuery): Promise<Page<GatePass>> {
    const { db, clock, config } = this.dependencies;
    const rows = await listDayPassPage(db, {
      sections: getGateSections(user, query.section),
      day: getLocalDayRange(getToday(this.dependencies), config.TIME_ZONE),
      now: clock.now(),
      search: query.search,
      cursor: decodeCursor(query.cursor, gateCursorSchema),
      limit: query.limit + 1,
    });
    return createPage(rows.map(toGatePass), query.limit, getCursor);
  }

  /** A pass of a section in which `user` does not work is unknown. */
  async verifyPass(user: AuthenticatedUser, body: VerifyPassBody): Promise<PassVerification> {
    const { db, clock } = this.dependencies;
    const sections = getGateSections(user, body.section);
    const now = clock.now();
    const pass = await findRelevantPass(db, { codeOrPlate: body.codeOrPlate, sections, now });
    return pass
      ? { status: getPassStatus(pass, now), pass: toGatePass(pass) }
      : { status: 'unknown', pass: null };
  }

  /** Only the first check-in is recorded and notifies the host. The pass stays valid after it. */
  checkInVisitor(user: AuthenticatedUser, passId: string): Promise<GatePass> {
    const { db, clock } = this.dependencies;
    const sections = getGateSections(user);
    return db.transaction().execute(async transaction => {
      const { requestId } = await getPass(transaction, passId, sections);
      await lockRequests(transaction, { id: requestId });
      // The pass is read again, because the previous holder of the lock may have changed it.
      const pass = await getPass(transaction, passId, sections);
      const now = clock.now();
      const status = getPassStatus(pass, now);
      if (status !== 'valid') {
        throw new ConflictError('pass_not_valid', `Pass ${passId} has status "${status}"`);
      }
      if (pass.checkedInAt) {
        return toGatePass(pass);
      }

      await markCheckedIn(transaction, passId, now);
      const event = { kind: 'checked_in', actorId: user.id } as const;
      await this.eventService.recordEvent(transaction, [requestId], event);
      return toGatePass({ ...pass, checkedInAt: now });
    });
  }
}
