import { addMilliseconds, DAY_MS } from '../../src/common/dates.js';
import type { Dependencies } from '../../src/dependencies.js';
import { SessionService } from '../../src/modules/auth/sessions.service.js';
import { DEMO_USERS } from './users.js';

const PARENT_PHONES = [
  { deviceName: 'iPad, iPadOS 26.1', daysAgo: 3 },
  { deviceName: 'Google Pixel 7, Android 15', daysAgo: 41 },
];

export async function seedSessions(dependencies: Dependencies): Promise<void> {
  for (const { deviceName, daysAgo } of PARENT_PHONES) {
    const signedInAt = addMilliseconds(dependencies.clock.now(), -daysAgo * DAY_MS);
    const sessionService = new SessionService({
      ...dependencies,
      clock: { now: () => signedInAt },
    });
    await sessionService.createSession(dependencies.db, DEMO_USERS.parent.id, deviceName);
  }
}
