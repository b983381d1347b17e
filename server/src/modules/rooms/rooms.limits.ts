export const ROOM_LIMITS = {} as const;
