import type { Platform } from '../../src/platform/types';
import { appLifecycle } from './appLifecycle';
import { fileStore } from './fileStore';
import { links } from './links';
import { networkMonitor } from './networkMonitor';
import { PdfView } from './PdfView';
import { Skeleton } from './Skeleton';
import { tokenStorage } from './tokenStorage';

export const browserPlatform: Platform = {
  appLifecycle,
  fileStore,
  links,
  networkMonitor,
  splashScreen: { hide: () => Promise.resolve() },
  tokenStorage,
  PdfView,
  Skeleton,
};
