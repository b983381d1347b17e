import type { Dependencies } from '../../dependencies.js';
import type { UserService } from '../users/users.service.js';
import type { GuestSession } from './auth.schemas.js';
import type { SessionService } from './sessions.service.js';

export class GuestSessionService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly userService: UserService,
    private readonly sessionService: SessionService,
  ) {}

  async createGuestSession(): Promise<GuestSession> {
    return this.dependencies.db.transaction().execute(async transaction => {
      const guestId = await this.userService.createGuest(transaction);
      return { guestId, accessToken: await this.sessionService.issueToken(transaction, guestId) };
    });
  }
}
