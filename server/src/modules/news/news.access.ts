import { hasSectionAccess, type AuthenticatedUser } from '../../common/access.js';
import { ForbiddenError } from '../../common/errors.js';
import type { PushAudience } from '../notifications/pushAudiences.js';
import { newsSectionSchema, type NewsSection } from './news.schemas.js';

/** `user` is null for a caller without a token. City news is public. */
export function canReadNews(user: AuthenticatedUser | null, section: NewsSection): boolean {
  return section === 'city' || hasSectionAccess(user, section);
}

export function getNewsAudience(section: NewsSection): PushAudience {
  return section === 'city' ? 'everyone' : `section:${section}`;
}

export function listReadableSections(user: AuthenticatedUser | null): NewsSection[] {
  return newsSectionSchema.options.filter(section => canReadNews(user, section));
}

export function assertNewsReader(user: AuthenticatedUser | null, sections: NewsSection[]): void {
  const forbiddenSection = sections.find(section => !canReadNews(user, section));
  if (forbiddenSection) {
    throw new ForbiddenError(`The caller is not a member of section "${forbiddenSection}"`);
  }
}
