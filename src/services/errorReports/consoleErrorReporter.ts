import type { ErrorReporter } from '../../platform/types';

/** For a debug build, where the developer needs the whole error. */
export const consoleErrorReporter: ErrorReporter = {
  reportError: async (error, source) => console.error(`Unexpected error from "${source}":`, error),
  startDelivery: () => () => undefined,
};
