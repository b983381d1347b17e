import { createHourlyLimit } from '../../common/rateLimiter.js';

/** A longer text is cut. A SEPA transfer has at most 140 characters. */
export const TRANSFER_TEXT_MAX_LENGTH = 1000;

// No statement within the size limit reaches these. They bound the work for a malformed file.
export const XML_MAX_DEPTH = 30;
export const XML_MAX_ELEMENT_COUNT = 600_000;
/** Applies to a tag together with the text after it. */
export const XML_TEXT_MAX_LENGTH = 20_000;
export const MT940_MAX_LINE_COUNT = 500_000;
export const MT940_FIELD_MAX_LINE_COUNT = 40;

/** Uploading, answering, committing and deleting share this limit. */
export const STATEMENT_REQUESTS_PER_USER = createHourlyLimit('bankStatementRequestsPerUser', 300);
