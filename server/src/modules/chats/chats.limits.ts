export const CHAT_LIMITS = {} as const;
