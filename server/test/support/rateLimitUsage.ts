import { HOUR_MS } from '../../src/common/dates.js';
import { db } from './testServer.js';

/** `key` is the limit's name and the counted subject, as in "newsWritesPerUser:{userId}". */
export async function setRateLimitUsage(key, requestCount) {
  await db
    .insertInto('rateLimits')
    .values({ key, points: requestCount, expire: Date.now() + HOUR_MS })
    .execute();
}
