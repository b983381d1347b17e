export const FILE_LIMITS = {} as const;
