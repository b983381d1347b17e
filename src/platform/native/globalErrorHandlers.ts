import type { ErrorReporter } from '../types';

type RejectionTrackerOptions = {
  allRejections: boolean;
  onUnhandled: (rejectionId: number, reason: unknown) => void;
};

// React Native types this global as an empty object.
declare const HermesInternal: {
  enablePromiseRejectionTracker(options: RejectionTrackerOptions): void;
};

export function registerGlobalErrorHandlers(errorReporter: ErrorReporter): void {
  const handleByDefault = ErrorUtils.getGlobalHandler();
  // The default handler ends the process after a fatal error, so the report is stored first.
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    void errorReporter.reportError(error, 'uncaught').then(() => handleByDefault(error, isFatal));
  });

  // React Native tracks rejections only in a debug build.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, reason) => void errorReporter.reportError(reason, 'rejection'),
  });
}
