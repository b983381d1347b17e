export const NEWS_LIMITS = {} as const;
