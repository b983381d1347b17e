import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { NativeApp } from './NativeApp';
import { registerNotificationHandlers } from './src/platform/native/notificationPresses';

registerNotificationHandlers();
AppRegistry.registerComponent(appName, () => NativeApp);
