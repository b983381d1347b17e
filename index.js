import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { NativeApp } from './NativeApp';

AppRegistry.registerComponent(appName, () => NativeApp);
