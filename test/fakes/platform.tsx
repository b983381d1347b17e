import { View } from 'react-native';
import type { Platform } from '../../src/platform/types';
import { FakeEventSource } from './FakeEventSource';
import { FakeFileStore } from './FakeFileStore';
import { FakeLinks } from './FakeLinks';
import { FakeTokenStorage } from './FakeTokenStorage';

export function createFakePlatform() {
  return {
    appLifecycle: new FakeEventSource<boolean>(),
    fileStore: new FakeFileStore(),
    links: new FakeLinks(),
    networkMonitor: new FakeEventSource<boolean>(),
    splashScreen: { hide: async () => undefined },
    tokenStorage: new FakeTokenStorage(),
    PdfView: ({ file }) => <View accessible aria-label={file.name} />,
    Skeleton: () => null,
  } satisfies Platform;
}
