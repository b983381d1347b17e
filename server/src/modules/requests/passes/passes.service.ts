import type { AuthenticatedUser } from '../../../common/access.js';
import { ForbiddenError } from '../../../common/errors.js';
import { createPage, decodeCursor, type Page } from '../../../common/pagination.js';
import type { Dependencies } from '../../../dependencies.js';
import { getWorkSections } from '../records/requests.access.js';
import { toPass } from '../records/requests.mapper.js';
import { findRequest } from '../records/requests.repository.js';
import { findRelevantPass, listUsablePassPage } from './passes.repository.js';
import {
  passCursorSchema,
  type ListPassesQuery,
  type Pass,
  type PassVerification,
  type VerifyPassBody,
} from './passes.schemas.js';

function getPassStatus(pass: Pass, now: Date): PassVerification['status'] {
  if (pass.isRevoked) {
    return 'revoked';
  }
  if (now < new Date(pass.validFrom)) {
    return 'not_yet_valid';
  }
  return now < new Date(pass.validTo) ? 'valid' : 'expired';
}

export class PassService {
  constructor(private readonly dependencies: Dependencies) {}

  async listUsablePasses(user: AuthenticatedUser, query: ListPassesQuery): Promise<Page<Pass>> {
    const { db, clock } = this.dependencies;
    const rows = await listUsablePassPage(db, {
      userId: user.id,
      now: clock.now(),
      cursor: decodeCursor(query.cursor, passCursorSchema),
      limit: query.limit + 1,
    });
    return createPage(rows.map(toPass), query.limit, ({ validTo, id }) => ({ validTo, id }));
  }

  /** A pass of a section in which `user` does not work is unknown. */
  async verifyPass(user: AuthenticatedUser, body: VerifyPassBody): Promise<PassVerification> {
    const { db, clock } = this.dependencies;
    const sections = getWorkSections(user).filter(own => !body.section || own === body.section);
    if (sections.length === 0) {
      throw new ForbiddenError(`User ${user.id} is neither an executor nor staff of the section`);
    }

    const now = clock.now();
    const match = await findRelevantPass(db, { codeOrPlate: body.codeOrPlate, sections, now });
    const request = match && (await findRequest(db, match.requestId));
    if (!request?.pass) {
      return { status: 'unknown', pass: null };
    }
    const { pass, section, authorName, billingAccountName } = request;
    return {
      status: getPassStatus(pass, now),
      pass: { ...toPass(pass), section, authorName, billingAccountName },
    };
  }
}
