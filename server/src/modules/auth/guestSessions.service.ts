import { RateLimiter } from '../../common/rateLimiter.js';
import type { Dependencies } from '../../dependencies.js';
import type { UserService } from '../users/users.service.js';
import { GUEST_TOKENS_PER_IP } from './auth.limits.js';
import type { GuestSession } from './auth.schemas.js';
import type { SessionService } from './sessions.service.js';

export class GuestSessionService {
  private readonly ipLimiter: RateLimiter;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly userService: UserService,
    private readonly sessionService: SessionService,
  ) {
    this.ipLimiter = new RateLimiter(dependencies.pool, GUEST_TOKENS_PER_IP);
  }

  async createGuestSession(ipAddress: string): Promise<GuestSession> {
    await this.ipLimiter.countRequest(ipAddress);
    return this.dependencies.db.transaction().execute(async transaction => {
      const guestId = await this.userService.createGuest(transaction);
      return { guestId, accessToken: await this.sessionService.issueToken(transaction, guestId) };
    });
  }
}
