import { createHash, randomBytes } from 'node:crypto';
import DataLoader from 'dataloader';
import type { AuthenticatedUser } from '../../common/access.js';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../common/dates.js';
import { UnauthorizedError } from '../../common/errors.js';
import type { Database } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import {
  deleteAccessToken,
  deleteGuestToken,
  deleteTokensUnusedSince,
  deleteUserTokens,
  insertAccessToken,
  listGuestIdsWithoutToken,
  listTokenOwners,
  updateTokenLastUse,
  type TokenOwner,
} from './sessions.repository.js';

const TOKEN_BYTE_COUNT = 32;
const TOKEN_IDLE_TIMEOUT_MS = 90 * DAY_MS;
// Recording every use would add a write to every request.
const LAST_USE_PRECISION_MS = HOUR_MS;

export function hashAccessToken(accessToken: string): Buffer {
  return createHash('sha256').update(accessToken).digest();
}

export class SessionService {
  /** The requests of one event loop iteration share a query. A cache would delay a revocation. */
  private readonly tokenOwnerLoader = new DataLoader(
    (tokenHashes: readonly Buffer[]) => this.findTokenOwners(tokenHashes),
    { cache: false, batchScheduleFn: dispatch => setImmediate(dispatch) },
  );

  constructor(private readonly dependencies: Dependencies) {}

  async createSession(
    db: Database,
    userId: string,
    deviceName: string | null = null,
  ): Promise<{ accessToken: string; hasOtherSession: boolean }> {
    const accessToken = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
    const createdAt = this.dependencies.clock.now();
    const { hasOtherSession } = await insertAccessToken(
      db,
      { tokenHash: hashAccessToken(accessToken), userId, deviceName, createdAt },
      this.getExpiryThreshold(),
    );
    return { accessToken, hasOtherSession };
  }

  /** Creates a session without a device name, and returns its access token. */
  async issueToken(db: Database, userId: string): Promise<string> {
    const { accessToken } = await this.createSession(db, userId);
    return accessToken;
  }

  async authenticateToken(accessToken: string): Promise<AuthenticatedUser> {
    const { db, clock } = this.dependencies;
    const tokenHash = hashAccessToken(accessToken);
    const owner = await this.tokenOwnerLoader.load(tokenHash);
    if (!owner) {
      throw new UnauthorizedError('The access token is unknown or revoked');
    }

    const now = clock.now();
    const idleMs = now.getTime() - owner.lastUsedAt.getTime();
    if (idleMs > TOKEN_IDLE_TIMEOUT_MS) {
      throw new UnauthorizedError('The access token has expired');
    }
    if (idleMs > LAST_USE_PRECISION_MS) {
      await updateTokenLastUse(db, tokenHash, now);
    }
    return owner;
  }

  revokeToken(accessToken: string): Promise<void> {
    return deleteAccessToken(this.dependencies.db, hashAccessToken(accessToken));
  }

  revokeUserTokens(db: Database, userId: string): Promise<void> {
    return deleteUserTokens(db, userId);
  }

  /** Revokes an unexpired guest token and returns its guest's id. Any other token is left as it is. */
  consumeGuestToken(db: Database, guestToken: string): Promise<string | undefined> {
    return deleteGuestToken(db, hashAccessToken(guestToken), this.getExpiryThreshold());
  }

  listGuestIdsWithoutToken(): Promise<string[]> {
    return listGuestIdsWithoutToken(this.dependencies.db);
  }

  deleteExpiredTokens(): Promise<void> {
    return deleteTokensUnusedSince(this.dependencies.db, this.getExpiryThreshold());
  }

  /** A token that was last used before this instant has expired. */
  getExpiryThreshold(): Date {
    return addMilliseconds(this.dependencies.clock.now(), -TOKEN_IDLE_TIMEOUT_MS);
  }

  private async findTokenOwners(
    tokenHashes: readonly Buffer[],
  ): Promise<(TokenOwner | undefined)[]> {
    const owners = await listTokenOwners(this.dependencies.db, [...tokenHashes]);
    return tokenHashes.map(tokenHash => owners.find(owner => owner.tokenHash.equals(tokenHash)));
  }
}
