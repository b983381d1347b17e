import { DAY_MS } from '../../common/dates.js';
import { MEGABYTE } from '../../common/limits.js';
import { createHourlyLimit, HOUR_SECONDS, type RateLimit } from '../../common/rateLimiter.js';

export const FILE_LIMITS = {
  pdfMaxBytes: 20 * MEGABYTE,
  photoMaxBytes: 10 * MEGABYTE,
  /** Per record. */
  photoMaxCount: 5,
  /** In pixels. A larger photo is scaled down. */
  photoMaxSideLength: 2048,
} as const;

export const UPLOAD_MAX_BYTES = { photo: FILE_LIMITS.photoMaxBytes, pdf: FILE_LIMITS.pdfMaxBytes };

export const PHOTO_MAX_MEGAPIXELS = 25;
/** A progressive JPEG, an interlaced PNG and a WebP are decoded whole, not line by line. */
export const BUFFERED_PHOTO_MAX_MEGAPIXELS = 8;
/** In pixels. The decoder holds hundreds of whole lines, so a 16-bit image gets half of it. */
export const UPLOADED_PHOTO_MAX_SIDE_LENGTH = 16_384;
export const PHOTO_DECODE_TIMEOUT_SECONDS = 20;
export const THUMBNAIL_MAX_SIDE_LENGTH = 480;

/** The inflated size of a PDF's object streams. Page contents and images are not inflated. */
export const PDF_STRUCTURE_MAX_BYTES = 32 * MEGABYTE;

/** The number of uploads that one server process holds in memory and decodes at a time. */
export const UPLOAD_PROCESSING_CONCURRENCY = 2;

export const UNATTACHED_UPLOAD_LIFETIME_MS = DAY_MS;

export const UPLOADS_PER_USER = createHourlyLimit('uploadsPerUser', 300);

export const UPLOADS_PER_GUEST = createHourlyLimit('uploadsPerGuest', 30);

/** Anyone can get a new guest token, so guests are also counted by address. */
export const GUEST_UPLOADS_PER_IP = createHourlyLimit('guestUploadsPerIp', 300);

/** A quota counts each stored kilobyte as one request. */
function createDailyQuota(name: string, megabytes: number): RateLimit {
  return { name, requestCount: megabytes * 1024, windowSeconds: 24 * HOUR_SECONDS };
}

export const PHOTO_QUOTA_PER_MEMBER = createDailyQuota('photoQuotaPerMember', 500);
export const PHOTO_QUOTA_PER_GUEST = createDailyQuota('photoQuotaPerGuest', 40);
export const GUEST_PHOTO_QUOTA_PER_IP = createDailyQuota('guestPhotoQuotaPerIp', 100);
export const TOTAL_GUEST_PHOTO_QUOTA = createDailyQuota('totalGuestPhotoQuota', 1024);
