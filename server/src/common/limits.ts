/** Numeric input limits. `GET /config` serves them, so forms check the same values as the API. */
export const LIMITS = {
  codeLength: 6,
  codeLifetimeMinutes: 10,
  displayNameMaxLength: 80,
  emailMaxLength: 254,
  jsonBodyMaxBytes: 100 * 1024,
  pageMaxSize: 100,
} as const;
