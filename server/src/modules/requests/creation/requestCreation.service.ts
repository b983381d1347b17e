import type { ActiveMembership, AuthenticatedUser } from '../../../common/access.js';
import type { Creation } from '../../../common/creation.js';
import {
  ConflictError,
  ForbiddenError,
  NotFoundError,
  ValidationError,
} from '../../../common/errors.js';
import { RateLimiter } from '../../../common/rateLimiter.js';
import type { Database, Transaction } from '../../../database/connection.js';
import { mapConstraintViolation } from '../../../database/constraintViolation.js';
import type { Dependencies } from '../../../dependencies.js';
import type { FileServices } from '../../files/files.module.js';
import type { MembershipServices } from '../../memberships/memberships.module.js';
import type { UserServices } from '../../users/users.module.js';
import type { RequestEventService } from '../history/requestEvents.service.js';
import { assertFollowUpAllowed } from '../links/followUps.js';
import { findRequestId, insertRequest } from '../records/requests.repository.js';
import type { CreateRequestBody } from '../records/requests.schemas.js';
import { GUEST_REPORTS_PER_IP, REQUESTS_PER_USER } from '../requests.limits.js';
import { getDueTime } from '../targets/dueTimes.js';
import { getTargetMinutes } from '../targets/targets.repository.js';
import { assertRequestRules } from './requestRules.js';

type RequestCreation = Creation<{ id: string }>;

async function findOriginal(
  db: Database,
  userId: string,
  clientId: string,
): Promise<RequestCreation | undefined> {
  const id = await findRequestId(db, { userId, clientId });
  return id ? { record: { id }, isReplay: true } : undefined;
}

/** Returns the id of the membership that entitles its user to the request. */
function selectMembershipId(
  memberships: ActiveMembership[],
  { section, type, billingAccountId }: CreateRequestBody,
): string | null {
  if (section === 'city') {
    return null;
  }
  const sectionMemberships = memberships.filter(membership => membership.section === section);
  const accountMemberships = sectionMemberships.filter(membership =>
    billingAccountId
      ? membership.billingAccountId === billingAccountId
      : membership.billingAccountId !== null,
  );

  const membership = accountMemberships[0] ?? sectionMemberships[0];
  if (!membership) {
    throw new ForbiddenError(`The caller has no active membership in section "${section}"`);
  }
  if (billingAccountId && accountMemberships.length === 0) {
    throw new NotFoundError('Billing account', billingAccountId);
  }
  if (accountMemberships.length > 1) {
    const message = `The caller has ${accountMemberships.length} accounts in section "${section}"`;
    throw new ValidationError({ billingAccountId: { code: 'choice_required', message } });
  }
  if (type === 'cleaning' && !membership.billingAccountId) {
    const message = `Type "cleaning" needs a billing account in section "${section}"`;
    throw new ValidationError({ type: { code: 'type_not_offered', message } });
  }
  return membership.id;
}

export class RequestCreationService {
  // These limits are not route middleware, because a replay is not counted.
  private readonly userLimiter: RateLimiter;
  private readonly guestLimiter: RateLimiter;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly services: FileServices & MembershipServices & UserServices,
    private readonly eventService: RequestEventService,
  ) {
    this.userLimiter = new RateLimiter(dependencies.pool, REQUESTS_PER_USER);
    this.guestLimiter = new RateLimiter(dependencies.pool, GUEST_REPORTS_PER_IP);
  }

  findReplay(user: AuthenticatedUser, clientId: string): Promise<RequestCreation | undefined> {
    return findOriginal(this.dependencies.db, user.id, clientId);
  }

  async createRequest(
    user: AuthenticatedUser,
    body: CreateRequestBody,
    ipAddress: string,
  ): Promise<RequestCreation> {
    await this.userLimiter.countRequest(user.id);
    if (user.isGuest) {
      await this.guestLimiter.countRequest(ipAddress);
    }

    return this.dependencies.db.transaction().execute(async transaction => {
      // A concurrent replay waits for this lock, and then finds the original.
      await this.services.userService.lockUser(transaction, user.id);
      const replay = await findOriginal(transaction, user.id, body.clientId);
      return replay ?? this.submitRequest(transaction, user, body);
    });
  }

  private async submitRequest(
    transaction: Transaction,
    user: AuthenticatedUser,
    body: CreateRequestBody,
  ): Promise<RequestCreation> {
    const { fileService, membershipService } = this.services;
    const { clientId, section, type, fields, location, followUpOfId } = body;
    const userId = user.id;
    const timeZone = this.dependencies.config.TIME_ZONE;
    const now = this.dependencies.clock.now();

    const memberships = await membershipService.lockActiveMemberships(transaction, userId);
    const membershipId = selectMembershipId(memberships, body);
    assertRequestRules(body, now, timeZone);
    await assertFollowUpAllowed(transaction, user, body);
    const targetMinutes = await getTargetMinutes(transaction, section);
    const photoIds = [...new Set(body.photos)];
    await fileService.attachFiles(transaction, { userId, fileIds: photoIds, kind: 'photo' });

    const requestId = await mapConstraintViolation(
      insertRequest(transaction, {
        userId,
        clientId,
        section,
        membershipId,
        type,
        fields,
        photoIds,
        location,
        followUpOfId,
        ...getDueTime(body, targetMinutes, now, timeZone),
        createdAt: now,
        updatedAt: now,
      }),
      {
        requests_cleaning_slot_key: new ConflictError(
          'slot_taken',
          'Another cleaning has the same fields.date and fields.slot',
        ),
      },
    );
    await this.eventService.recordEvent(transaction, [requestId], {
      kind: 'submitted',
      actorId: userId,
    });
    return { record: { id: requestId }, isReplay: false };
  }
}
