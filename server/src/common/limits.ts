export const MEGABYTE = 1024 * 1024;

/** Input limits that several modules share. A module's own are in its `*.limits.ts`. */
export const LIMITS = {
  codeLength: 6,
  codeLifetimeMinutes: 10,
  displayNameMaxLength: 80,
  emailMaxLength: 254,
  jsonBodyMaxBytes: 100 * 1024,
  pageMaxSize: 100,
  searchMaxLength: 100,
} as const;
