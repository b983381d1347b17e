export const REQUEST_LIMITS = {} as const;
