import { LIMITS } from '../../common/limits.js';
import { ARTICLE_LIMITS } from '../articles/articles.limits.js';
import { BILLING_LIMITS } from '../billing/billing.limits.js';
import { CHAT_LIMITS } from '../chats/chats.limits.js';
import { CONTRACT_LIMITS } from '../contracts/contracts.limits.js';
import { DOCUMENT_LIMITS } from '../documents/documents.limits.js';
import { EVENT_LIMITS } from '../events/events.limits.js';
import { FILE_LIMITS } from '../files/files.limits.js';
import { IMPORT_LIMITS } from '../imports/imports.limits.js';
import { LISTING_LIMITS } from '../listings/listings.limits.js';
import { MEMBERSHIP_LIMITS } from '../memberships/memberships.limits.js';
import { NEWS_LIMITS } from '../news/news.limits.js';
import { OFFER_LIMITS } from '../offers/offers.limits.js';
import { REQUEST_LIMITS } from '../requests/requests.limits.js';
import { ROOM_LIMITS } from '../rooms/rooms.limits.js';
import { SCHEDULE_LIMITS } from '../schedules/schedules.limits.js';

/** `GET /config` serves these, so that the app's forms check the same values as the API. */
export const PUBLIC_LIMITS = {
  ...LIMITS,
  ...BILLING_LIMITS,
  ...MEMBERSHIP_LIMITS,
  ...IMPORT_LIMITS,
  ...FILE_LIMITS,
  ...REQUEST_LIMITS,
  ...CHAT_LIMITS,
  ...NEWS_LIMITS,
  ...ARTICLE_LIMITS,
  ...EVENT_LIMITS,
  ...CONTRACT_LIMITS,
  ...SCHEDULE_LIMITS,
  ...ROOM_LIMITS,
  ...OFFER_LIMITS,
  ...DOCUMENT_LIMITS,
  ...LISTING_LIMITS,
};
