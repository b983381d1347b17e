import tileset from '../../assets/map/tileset.json';
import type { Camera, MapPoint, TileRange, Viewport } from '../../types/map';
import { getViewportOrigin, projectPoint, TILE_SIZE } from './mapProjection';

type Box = { left: number; top: number; right: number; bottom: number };

const { north, south, west, east } = tileset.bounds;

export const DISTRICT_NORTH_WEST: MapPoint = { lat: north, lon: west };
export const DISTRICT_CORNERS: MapPoint[] = [DISTRICT_NORTH_WEST, { lat: south, lon: east }];

export function isInDistrict({ lat, lon }: MapPoint): boolean {
  return lat >= south && lat <= north && lon >= west && lon <= east;
}

/** Returns the projected box around `points`, extended by `margin` dp on each side. */
export function getBoundingBox(points: MapPoint[], zoom: number, margin = 0): Box {
  const offsets = points.map(point => projectPoint(point, zoom));
  return {
    left: Math.min(...offsets.map(({ x }) => x)) - margin,
    top: Math.min(...offsets.map(({ y }) => y)) - margin,
    right: Math.max(...offsets.map(({ x }) => x)) + margin,
    bottom: Math.max(...offsets.map(({ y }) => y)) + margin,
  };
}

/** Returns the projected area for which tiles are bundled. */
export function getTiledBox(zoom: number): Box {
  return getBoundingBox(DISTRICT_CORNERS, zoom, tileset.margin);
}

/** Returns the bundled tiles under the viewport, at the level nearest to the camera's zoom. */
export function getVisibleTileRange(camera: Camera, viewport: Viewport): TileRange {
  const zoom = Math.round(camera.zoom);
  const scale = 2 ** (camera.zoom - zoom);
  const { x, y } = getViewportOrigin(camera, viewport);
  const { left, top, right, bottom } = getTiledBox(zoom);
  return {
    zoom,
    minX: Math.floor(Math.max(x / scale, left) / TILE_SIZE),
    maxX: Math.floor(Math.min((x + viewport.width) / scale, right) / TILE_SIZE),
    minY: Math.floor(Math.max(y / scale, top) / TILE_SIZE),
    maxY: Math.floor(Math.min((y + viewport.height) / scale, bottom) / TILE_SIZE),
  };
}

/** Returns the tiles of the next lower zoom level that cover `range`. */
export function getParentTileRange(range: TileRange): TileRange {
  return {
    zoom: range.zoom - 1,
    minX: Math.floor(range.minX / 2),
    maxX: Math.floor(range.maxX / 2),
    minY: Math.floor(range.minY / 2),
    maxY: Math.floor(range.maxY / 2),
  };
}

export function isSameTileRange(first: TileRange, second: TileRange): boolean {
  return (
    first.zoom === second.zoom &&
    first.minX === second.minX &&
    first.maxX === second.maxX &&
    first.minY === second.minY &&
    first.maxY === second.maxY
  );
}

export function listTiles({ minX, maxX, minY, maxY }: TileRange): { x: number; y: number }[] {
  const tiles = [];
  for (let y = minY; y <= maxY; y++) {
    for (let x = minX; x <= maxX; x++) {
      tiles.push({ x, y });
    }
  }
  return tiles;
}
