import type { Platform } from '../../src/platform/types';
import { consoleErrorReporter } from '../../src/services/errorReports/consoleErrorReporter';
import { appLifecycle } from './appLifecycle';
import { clipboard } from './clipboard';
import { documentPicker } from './documentPicker';
import { fileStore } from './fileStore';
import { imageResizer } from './imageResizer';
import { links } from './links';
import { localNotifications } from './localNotifications';
import { mapPlatform } from './mapPlatform';
import { networkMonitor } from './networkMonitor';
import { PdfView } from './PdfView';
import { photoPicker } from './photoPicker';
import { pushService } from './pushService';
import { reminderScheduler } from './reminderScheduler';
import { Skeleton } from './Skeleton';
import { textSharing } from './textSharing';
import { tokenStorage } from './tokenStorage';

export const browserPlatform: Platform = {
  ...mapPlatform,
  appLifecycle,
  clipboard,
  deviceName: 'Browser preview',
  documentPicker,
  errorReporter: consoleErrorReporter,
  fileStore,
  imageResizer,
  links,
  localNotifications,
  networkMonitor,
  photoPicker,
  pushService,
  reminderScheduler,
  splashScreen: { hide: () => Promise.resolve() },
  textSharing,
  tokenStorage,
  PdfView,
  Skeleton,
};
