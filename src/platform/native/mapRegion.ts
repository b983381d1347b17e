import type { Region } from 'react-native-maps';
import type { Camera, Viewport } from '../../types/map';
import { getPointAtOffset, TILE_SIZE } from '../../utils/map/mapProjection';

export function convertCameraToRegion(camera: Camera, viewport: Viewport): Region {
  const northWest = getPointAtOffset({ x: 0, y: 0 }, camera, viewport);
  const southEast = getPointAtOffset({ x: viewport.width, y: viewport.height }, camera, viewport);
  return {
    latitude: camera.center.lat,
    longitude: camera.center.lon,
    latitudeDelta: northWest.lat - southEast.lat,
    longitudeDelta: southEast.lon - northWest.lon,
  };
}

export function convertRegionToCamera(region: Region, viewport: Viewport): Camera {
  const mapSize = (viewport.width * 360) / region.longitudeDelta;
  return {
    center: { lat: region.latitude, lon: region.longitude },
    zoom: Math.log2(mapSize / TILE_SIZE),
  };
}
