import { TileMapView } from '../../src/components/map/TileMapView';
import type { MapPlatform } from '../../src/platform/mapTypes';
import { geolocation } from './geolocation';

export const mapPlatform: MapPlatform = {
  geolocation,
  tileDirectoryUri: `${window.location.origin}/tiles`,
  MapView: TileMapView,
};
