import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { MapPlatform } from '../mapTypes';
import { geolocation } from './geolocation';
import { MapView } from './MapView';

export const mapPlatform: MapPlatform = {
  geolocation,
  tileDirectoryUri:
    Platform.OS === 'ios' ? `file://${BlobUtil.fs.dirs.MainBundleDir}/tiles` : 'asset:/tiles',
  MapView,
};
