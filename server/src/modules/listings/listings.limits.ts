export const LISTING_LIMITS = {} as const;
