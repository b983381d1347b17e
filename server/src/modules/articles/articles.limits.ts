import { createHourlyLimit } from '../../common/rateLimiter.js';

export const ARTICLE_LIMITS = {
  articleBodyMaxLength: 10_000,
  articleTitleMaxLength: 120,
  articleTopicMaxLength: 40,
} as const;

export const LISTED_TOPICS_MAX_COUNT = 100;

export const ARTICLE_WRITES_PER_USER = createHourlyLimit('articleWritesPerUser', 300);
