import type { AppLifecycle } from '../../src/platform/types';

export const appLifecycle: AppLifecycle = {
  subscribe(listener) {
    const notifyListener = (): void => listener(document.visibilityState === 'visible');
    document.addEventListener('visibilitychange', notifyListener);
    return () => document.removeEventListener('visibilitychange', notifyListener);
  },
};
