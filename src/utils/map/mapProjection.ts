import type { Camera, MapPoint, Offset, Viewport } from '../../types/map';

/** The side of a tile in dp, at its own zoom level. */
export const TILE_SIZE = 256;

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the Web Mercator offset of `point` from the north-west corner of tile (0, 0). */
export function projectPoint({ lat, lon }: MapPoint, zoom: number): Offset {
  const mapSize = TILE_SIZE * 2 ** zoom;
  const northing = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
  return { x: mapSize * (0.5 + lon / 360), y: mapSize * (0.5 - northing / (2 * Math.PI)) };
}

export function unprojectOffset({ x, y }: Offset, zoom: number): MapPoint {
  const mapSize = TILE_SIZE * 2 ** zoom;
  const northing = (0.5 - y / mapSize) * 2 * Math.PI;
  return {
    lat: Math.atan(Math.sinh(northing)) / RADIANS_PER_DEGREE,
    lon: (x / mapSize - 0.5) * 360,
  };
}

/** Returns the projected offset of the viewport's top left corner. */
export function getViewportOrigin({ center, zoom }: Camera, viewport: Viewport): Offset {
  const { x, y } = projectPoint(center, zoom);
  return { x: x - viewport.width / 2, y: y - viewport.height / 2 };
}

export function getOffsetInViewport(point: MapPoint, camera: Camera, viewport: Viewport): Offset {
  const origin = getViewportOrigin(camera, viewport);
  const { x, y } = projectPoint(point, camera.zoom);
  return { x: x - origin.x, y: y - origin.y };
}

export function getPointAtOffset({ x, y }: Offset, camera: Camera, viewport: Viewport): MapPoint {
  const origin = getViewportOrigin(camera, viewport);
  return unprojectOffset({ x: origin.x + x, y: origin.y + y }, camera.zoom);
}

/** Five decimal places are about one metre. */
export function formatPoint({ lat, lon }: MapPoint): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
