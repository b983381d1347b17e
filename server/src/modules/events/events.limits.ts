export const EVENT_LIMITS = {} as const;
