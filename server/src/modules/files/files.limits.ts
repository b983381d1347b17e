import { DAY_MS } from '../../common/dates.js';
import { MEGABYTE } from '../../common/limits.js';
import { HOUR_SECONDS, type RateLimit } from '../../common/rateLimiter.js';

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
export const PHOTO_DECODE_TIMEOUT_SECONDS = 20;
export const THUMBNAIL_MAX_SIDE_LENGTH = 480;

/** The number of uploads that one server process holds in memory and decodes at a time. */
export const UPLOAD_PROCESSING_CONCURRENCY = 2;

export const UNATTACHED_UPLOAD_LIFETIME_MS = DAY_MS;

export const UPLOADS_PER_USER: RateLimit = {
  name: 'uploadsPerUser',
  requestCount: 300,
  windowSeconds: HOUR_SECONDS,
};

export const UPLOADS_PER_GUEST: RateLimit = {
  name: 'uploadsPerGuest',
  requestCount: 30,
  windowSeconds: HOUR_SECONDS,
};

/** Anyone can get a new guest token, so guests are also counted by address. */
export const GUEST_UPLOADS_PER_IP: RateLimit = {
  name: 'guestUploadsPerIp',
  requestCount: 300,
  windowSeconds: HOUR_SECONDS,
};
