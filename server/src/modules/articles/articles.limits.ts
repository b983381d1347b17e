export const ARTICLE_LIMITS = {} as const;
