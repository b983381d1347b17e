export const MEMBERSHIP_LIMITS = {} as const;
