/** A file could not be written because the phone has no free space. */
export class StorageFullError extends Error {}
