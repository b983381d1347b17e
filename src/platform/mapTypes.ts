export type MapPlatform = object;
