import { View } from 'react-native';
import type { Platform } from '../../src/platform/types';
import { FakeDocumentPicker } from './FakeDocumentPicker';
import { FakeEventSource } from './FakeEventSource';
import { FakeFileStore } from './FakeFileStore';
import { FakeLinks } from './FakeLinks';
import { FakeTextSharing } from './FakeTextSharing';
import { FakeTokenStorage } from './FakeTokenStorage';

export function createFakePlatform() {
  return {
    appLifecycle: new FakeEventSource<boolean>(),
    documentPicker: new FakeDocumentPicker(),
    fileStore: new FakeFileStore(),
    links: new FakeLinks(),
    networkMonitor: new FakeEventSource<boolean>(),
    splashScreen: { hide: async () => undefined },
    textSharing: new FakeTextSharing(),
    tokenStorage: new FakeTokenStorage(),
    PdfView: ({ file }) => <View accessible aria-label={file.name} />,
    Skeleton: () => null,
  } satisfies Platform;
}
