export const CONTRACT_LIMITS = {} as const;
