import { isStaff, type AuthenticatedUser } from '../../common/access.js';
import { ForbiddenError, HttpError, TooManyRequestsError } from '../../common/errors.js';
import { RateLimiter } from '../../common/rateLimiter.js';
import { sectionSchema } from '../../common/schemas.js';
import type { Dependencies } from '../../dependencies.js';
import {
  GUEST_PHOTO_QUOTA_PER_IP,
  GUEST_UPLOADS_PER_IP,
  PHOTO_QUOTA_PER_GUEST,
  PHOTO_QUOTA_PER_MEMBER,
  TOTAL_GUEST_PHOTO_QUOTA,
  UPLOADS_PER_GUEST,
  UPLOADS_PER_USER,
} from './files.limits.js';
import type { FileKind } from './files.schemas.js';

const KILOBYTE = 1024;

export type UploadRequest = { user: AuthenticatedUser; kind: FileKind; ipAddress: string };

type Quota = { limiter: RateLimiter; key: string };

/** The status is not 429, because the app's queue would wait out a 429 without telling the user. */
function rethrowAsQuotaError(error: unknown): never {
  throw error instanceof TooManyRequestsError
    ? new HttpError(413, 'upload_quota_exceeded', error.message, error.extensions)
    : error;
}

/** Decides who may upload, how often and how much. */
export class UploadLimitService {
  private readonly userLimiter: RateLimiter;
  private readonly guestLimiter: RateLimiter;
  private readonly guestIpLimiter: RateLimiter;
  private readonly memberQuotaLimiter: RateLimiter;
  private readonly guestQuotaLimiter: RateLimiter;
  private readonly guestIpQuotaLimiter: RateLimiter;
  private readonly totalGuestQuotaLimiter: RateLimiter;

  constructor({ pool }: Dependencies) {
    this.userLimiter = new RateLimiter(pool, UPLOADS_PER_USER);
    this.guestLimiter = new RateLimiter(pool, UPLOADS_PER_GUEST);
    this.guestIpLimiter = new RateLimiter(pool, GUEST_UPLOADS_PER_IP);
    this.memberQuotaLimiter = new RateLimiter(pool, PHOTO_QUOTA_PER_MEMBER);
    this.guestQuotaLimiter = new RateLimiter(pool, PHOTO_QUOTA_PER_GUEST);
    this.guestIpQuotaLimiter = new RateLimiter(pool, GUEST_PHOTO_QUOTA_PER_IP);
    this.totalGuestQuotaLimiter = new RateLimiter(pool, TOTAL_GUEST_PHOTO_QUOTA);
  }

  /** Call it before the request body is read. */
  async authorizeUpload(request: UploadRequest): Promise<void> {
    const { user, kind, ipAddress } = request;
    if (kind === 'pdf' && !sectionSchema.options.some(section => isStaff(user, section))) {
      throw new ForbiddenError(`User ${user.id} is not staff, and cannot upload a PDF`);
    }
    if (user.isGuest) {
      await this.guestLimiter.countRequest(user.id);
      await this.guestIpLimiter.countRequest(ipAddress);
    } else {
      await this.userLimiter.countRequest(user.id);
    }
    for (const { limiter, key } of this.listQuotas(request)) {
      await limiter.assertAvailable(key).catch(rethrowAsQuotaError);
    }
  }

  /** Call it before the bytes are written, so that concurrent uploads cannot exceed a quota. */
  async reserveBytes(request: UploadRequest, byteCount: number): Promise<void> {
    for (const { limiter, key } of this.listQuotas(request)) {
      await limiter.countRequest(key, Math.ceil(byteCount / KILOBYTE)).catch(rethrowAsQuotaError);
    }
  }

  /** The narrowest comes first, so that a caller who is over it uses up nobody else's. */
  private listQuotas({ user, kind, ipAddress }: UploadRequest): Quota[] {
    if (kind === 'pdf') {
      return [];
    }
    if (user.isAdmin || user.memberships.length > 0) {
      return [{ limiter: this.memberQuotaLimiter, key: user.id }];
    }
    // Anyone can sign up, so a user without a membership has the quotas of a guest.
    return [
      { limiter: this.guestQuotaLimiter, key: user.id },
      { limiter: this.guestIpQuotaLimiter, key: ipAddress },
      { limiter: this.totalGuestQuotaLimiter, key: 'all' },
    ];
  }
}
