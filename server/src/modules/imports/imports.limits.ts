export const IMPORT_LIMITS = {} as const;
