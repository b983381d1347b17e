import { NotFoundError } from '../../common/errors.js';
import { createPage, decodeCursor, type Page } from '../../common/pagination.js';
import { RateLimiter } from '../../common/rateLimiter.js';
import type { Transaction } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import type { User } from '../users/users.schemas.js';
import { REMOTE_SIGN_OUTS_PER_SESSION } from './auth.limits.js';
import { sessionCursorSchema, type DeviceSession } from './auth.schemas.js';
import {
  deleteOtherSessions,
  listSessionPage,
  type SessionRow,
} from './deviceSessions.repository.js';
import { composeSignInEmail } from './securityEmails.js';
import { hashAccessToken, type SessionService } from './sessions.service.js';

/** The session that a request was sent with. */
export type CurrentSession = { userId: string; accessToken: string };

function toDeviceSession(row: SessionRow): DeviceSession {
  return {
    ...row,
    createdAt: row.createdAt?.toISOString() ?? null,
    lastUsedAt: row.lastUsedAt.toISOString(),
  };
}

/** A user's sessions, as the phones that they are signed in on. */
export class DeviceSessionService {
  private readonly signOutLimiter: RateLimiter;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly services: NotificationServices,
    private readonly sessionService: SessionService,
  ) {
    this.signOutLimiter = new RateLimiter(dependencies.pool, REMOTE_SIGN_OUTS_PER_SESSION);
  }

  /** Returns the access token. A user who has another session is sent an email. */
  async startSession(
    transaction: Transaction,
    { id: userId, email }: Pick<User, 'id' | 'email'>,
    deviceName: string | undefined,
  ): Promise<string> {
    const { clock, config } = this.dependencies;
    const session = await this.sessionService.createSession(transaction, userId, deviceName);
    if (session.hasOtherSession) {
      const content = composeSignInEmail(deviceName, clock.now(), config.TIME_ZONE);
      const emails = email ? [{ ...content, to: email }] : [];
      await this.services.emailService.enqueueEmails(transaction, emails);
      await this.publishChange(transaction, userId);
    }
    return session.accessToken;
  }

  async listSessions(
    { userId, accessToken }: CurrentSession,
    { cursor, limit }: { cursor?: string; limit: number },
  ): Promise<Page<DeviceSession>> {
    const usedSince = this.sessionService.getExpiryThreshold();
    const rows = await listSessionPage(
      this.dependencies.db,
      { userId, tokenHash: hashAccessToken(accessToken), usedSince },
      decodeCursor(cursor, sessionCursorSchema),
      limit + 1,
    );
    const sessions = rows.map(toDeviceSession);
    return createPage(sessions, limit, ({ isCurrent, lastUsedAt, id }) => ({
      isCurrent,
      lastUsedAt,
      id,
    }));
  }

  async signOutSession(currentSession: CurrentSession, sessionId: string): Promise<void> {
    if ((await this.revokeSessions(currentSession, sessionId)) === 0) {
      throw new NotFoundError('Session', sessionId);
    }
  }

  async signOutOtherSessions(currentSession: CurrentSession): Promise<void> {
    await this.revokeSessions(currentSession);
  }

  /** Returns the number of revoked sessions. */
  private async revokeSessions(
    { userId, accessToken }: CurrentSession,
    sessionId?: string,
  ): Promise<number> {
    const tokenHash = hashAccessToken(accessToken);
    await this.signOutLimiter.countRequest(tokenHash.toString('hex'));
    return this.dependencies.db.transaction().execute(async transaction => {
      const revokedCount = await deleteOtherSessions(transaction, { userId, tokenHash }, sessionId);
      if (revokedCount > 0) {
        // This ends a revoked phone's long poll. Its next request returns 401, which erases its data.
        await this.publishChange(transaction, userId);
      }
      return revokedCount;
    });
  }

  private publishChange(transaction: Transaction, userId: string): Promise<void> {
    return this.services.pushService.publishChange(transaction, {
      userIds: [userId],
      topic: 'sessions',
    });
  }
}
