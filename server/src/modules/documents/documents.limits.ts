export const DOCUMENT_LIMITS = {} as const;
