import { createHourlyLimit } from '../../common/rateLimiter.js';

/** A longer text is cut. A SEPA transfer has at most 140 characters. */
export const TRANSFER_TEXT_MAX_LENGTH = 1000;

export const XML_MAX_DEPTH = 30;

/** Uploading, answering, committing and deleting share this limit. */
export const STATEMENT_REQUESTS_PER_USER = createHourlyLimit('bankStatementRequestsPerUser', 300);
