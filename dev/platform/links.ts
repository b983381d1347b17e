import type { Links } from '../../src/platform/types';

/** Checkout opens in the same tab, so every return is a cold start with an initial URL. */
export const links: Links = {
  prefix: `${window.location.origin}/`,
  openUrl: async url => window.location.assign(url),
  consumeInitialUrl: async () => window.location.href,
  subscribe: () => () => undefined,
};
