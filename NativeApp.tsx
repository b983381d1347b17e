import { API_BASE_URL } from '@env';
import { useState } from 'react';
import { App } from './App';
import { resolveApiBaseUrl } from './src/config/apiBaseUrl';
import { appLifecycle } from './src/platform/native/appLifecycle';
import { clipboard } from './src/platform/native/clipboard';
import { getDeviceName } from './src/platform/native/deviceName';
import { documentPicker } from './src/platform/native/documentPicker';
import { fileStore } from './src/platform/native/fileStore';
import { registerGlobalErrorHandlers } from './src/platform/native/globalErrorHandlers';
import { imageResizer } from './src/platform/native/imageResizer';
import { createLinks } from './src/platform/native/links';
import { localNotifications } from './src/platform/native/localNotifications';
import { mapPlatform } from './src/platform/native/mapPlatform';
import { createNetworkMonitor } from './src/platform/native/networkMonitor';
import { PdfView } from './src/platform/native/PdfView';
import { photoPicker } from './src/platform/native/photoPicker';
import { reminderScheduler } from './src/platform/native/reminderScheduler';
import { Skeleton } from './src/platform/native/Skeleton';
import { splashScreen } from './src/platform/native/splashScreen';
import { textSharing } from './src/platform/native/textSharing';
import { tokenStorage } from './src/platform/native/tokenStorage';
import type { Platform } from './src/platform/types';
import { consoleErrorReporter } from './src/services/errorReports/consoleErrorReporter';
import { ServerErrorReporter } from './src/services/errorReports/ServerErrorReporter';
import { LongPollPushService } from './src/services/notifications/longPollPushService';

const apiBaseUrl = resolveApiBaseUrl(API_BASE_URL, { isDebugBuild: __DEV__ });
const errorReporter = __DEV__ ? consoleErrorReporter : new ServerErrorReporter();

// In a debug build, LogBox shows uncaught errors and unhandled rejections.
if (!__DEV__) {
  registerGlobalErrorHandlers(errorReporter);
}

function createPlatform(): Platform {
  return {
    ...mapPlatform,
    appLifecycle,
    clipboard,
    deviceName: getDeviceName(),
    documentPicker,
    errorReporter,
    fileStore,
    imageResizer,
    links: createLinks(),
    localNotifications,
    networkMonitor: createNetworkMonitor(apiBaseUrl),
    photoPicker,
    pushService: new LongPollPushService(),
    reminderScheduler,
    splashScreen,
    textSharing,
    tokenStorage,
    PdfView,
    Skeleton,
  };
}

export function NativeApp(): React.JSX.Element {
  // Android can start a new activity, with a new initial URL, in a process that is still running.
  const [platform] = useState(createPlatform);
  return <App platform={platform} apiBaseUrl={apiBaseUrl} />;
}
