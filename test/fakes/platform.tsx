import type { Platform } from '../../src/platform/types';
import { LongPollPushService } from '../../src/services/notifications/longPollPushService';
import { FakeClipboard } from './FakeClipboard';
import { FakeDocumentPicker } from './FakeDocumentPicker';
import { FakeErrorReporter } from './FakeErrorReporter';
import { FakeEventSource } from './FakeEventSource';
import { FakeFileStore } from './FakeFileStore';
import { FakeLinks } from './FakeLinks';
import { FakeLocalNotifications } from './FakeLocalNotifications';
import { FakePdfView } from './FakePdfView';
import { FakePhotoPicker } from './FakePhotoPicker';
import { FakeReminderScheduler } from './FakeReminderScheduler';
import { FakeTextSharing } from './FakeTextSharing';
import { FakeTokenStorage } from './FakeTokenStorage';
import { createFakeMapPlatform } from './mapPlatform';

export function createFakePlatform() {
  return {
    ...createFakeMapPlatform(),
    appLifecycle: new FakeEventSource<boolean>(),
    clipboard: new FakeClipboard(),
    deviceName: 'Google Pixel 8, Android 15',
    documentPicker: new FakeDocumentPicker(),
    errorReporter: new FakeErrorReporter(),
    fileStore: new FakeFileStore(),
    // Returns the file as it is, so that the server validates what a test picks.
    imageResizer: { resizeToJpeg: async file => file },
    links: new FakeLinks(),
    localNotifications: new FakeLocalNotifications(),
    networkMonitor: new FakeEventSource<boolean>(),
    photoPicker: new FakePhotoPicker(),
    pushService: new LongPollPushService(),
    reminderScheduler: new FakeReminderScheduler(),
    splashScreen: { hide: async () => undefined },
    textSharing: new FakeTextSharing(),
    tokenStorage: new FakeTokenStorage(),
    PdfView: FakePdfView,
    Skeleton: () => null,
  } satisfies Platform;
}
