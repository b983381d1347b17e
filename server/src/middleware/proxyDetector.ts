import type { Request, RequestHandler } from 'express';
import { HOUR_MS } from '../common/dates.js';
import type { Dependencies } from '../dependencies.js';

const OTHER_PROXY_HEADERS = ['forwarded', 'x-forwarded-proto', 'x-real-ip'];

/** Returns the correction to make when `req.ip` may be a proxy's address instead of the client's. */
function findProxyCorrection(req: Request): string | undefined {
  const forwardedAddresses = req.get('x-forwarded-for')?.split(',');
  if (!forwardedAddresses) {
    const isProxied = OTHER_PROXY_HEADERS.some(name => name in req.headers);
    return isProxied ? 'make it send X-Forwarded-For' : undefined;
  }
  const trustedProxyCount = req.ips.length;
  return forwardedAddresses.length > trustedProxyCount
    ? `set TRUSTED_PROXY_COUNT to ${trustedProxyCount + 1}`
    : undefined;
}

/** Warns of a proxy that is not trusted. Any client can send these headers, so it warns once an hour. */
export function createProxyDetector({ clock, logger }: Dependencies): RequestHandler {
  let nextWarningTime = 0;
  return (req, _res, next) => {
    const time = clock.now().getTime();
    const correction = time >= nextWarningTime && findProxyCorrection(req);
    if (correction) {
      nextWarningTime = time + HOUR_MS;
      logger.warn(
        `${req.ip} forwarded a request, and all its clients share one rate limit. ` +
          `If it is your proxy, ${correction}.`,
      );
    }
    next();
  };
}
