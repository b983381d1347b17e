import tileset from '../../assets/map/tileset.json';
import type { Camera, MapMarker, MapPoint, Offset, Viewport } from '../../types/map';
import { clampValue } from '../numbers';
import { getPointAtOffset, projectPoint, unprojectOffset } from './mapProjection';
import { DISTRICT_CORNERS, getBoundingBox, getTiledBox, isInDistrict } from './mapTiles';

const OVERVIEW_ZOOM = 16;
const STREET_ZOOM = 17;

// A marker stands above its point, and its label extends to both sides.
const MARKER_PADDING = { top: 68, bottom: 16, horizontal: 44 };

/** Returns the highest bundled zoom level at which markers at `points` fit in `viewport`. */
function getFittingZoom(points: MapPoint[], viewport: Viewport): number {
  const width = viewport.width - 2 * MARKER_PADDING.horizontal;
  const height = viewport.height - MARKER_PADDING.top - MARKER_PADDING.bottom;
  const { left, top, right, bottom } = getBoundingBox(points, 0);
  const scale = Math.min(width / (right - left), height / (bottom - top));
  return Math.floor(Math.log2(clampValue(scale, 2 ** tileset.minZoom, 2 ** tileset.maxZoom)));
}

/** Zooming out ends at the level that shows the whole district. */
function clampZoom(zoom: number, viewport: Viewport): number {
  return clampValue(zoom, getFittingZoom(DISTRICT_CORNERS, viewport), tileset.maxZoom);
}

/** Keeps a span of `length` between `start` and `end`, or centres it when it is longer. */
function clampSpanCenter(center: number, length: number, start: number, end: number): number {
  return length >= end - start
    ? (start + end) / 2
    : clampValue(center, start + length / 2, end - length / 2);
}

/** Returns the camera nearest to `camera` whose viewport stays on the bundled tiles. */
export function clampCamera(camera: Camera, viewport: Viewport): Camera {
  const zoom = clampZoom(camera.zoom, viewport);
  const { left, top, right, bottom } = getTiledBox(zoom);
  const { x, y } = projectPoint(camera.center, zoom);
  const offset = {
    x: clampSpanCenter(x, viewport.width, left, right),
    y: clampSpanCenter(y, viewport.height, top, bottom),
  };
  return { center: unprojectOffset(offset, zoom), zoom };
}

/** Moves the map's content by `translation`, as a dragging finger does. */
export function panCamera({ center, zoom }: Camera, translation: Offset): Camera {
  const { x, y } = projectPoint(center, zoom);
  return { center: unprojectOffset({ x: x - translation.x, y: y - translation.y }, zoom), zoom };
}

/** Zooms by `levelCount`, and keeps the point at `focus` where it is in the viewport. */
export function zoomCamera(
  camera: Camera,
  viewport: Viewport,
  levelCount: number,
  focus: Offset = { x: viewport.width / 2, y: viewport.height / 2 },
): Camera {
  const center = getPointAtOffset(focus, camera, viewport);
  return panCamera(
    { center, zoom: clampZoom(camera.zoom + levelCount, viewport) },
    { x: focus.x - viewport.width / 2, y: focus.y - viewport.height / 2 },
  );
}

/** Centres `point`, and zooms in to street level if the camera is farther out. */
export function focusCamera(camera: Camera, point: MapPoint): Camera {
  return { center: point, zoom: Math.max(camera.zoom, STREET_ZOOM) };
}

/** Shows every marker that is in the district, or the district's centre when there is none. */
export function fitCamera(markers: MapMarker[], viewport: Viewport): Camera {
  const points = markers.map(({ point }) => point).filter(isInDistrict);
  if (points.length === 0) {
    return clampCamera({ center: getCenter(DISTRICT_CORNERS), zoom: OVERVIEW_ZOOM }, viewport);
  }

  const { top, bottom } = MARKER_PADDING;
  const fittingZoom = getFittingZoom(points, viewport);
  const camera = { center: getCenter(points), zoom: Math.min(fittingZoom, STREET_ZOOM) };
  return clampCamera(panCamera(camera, { x: 0, y: (top - bottom) / 2 }), viewport);
}

function getCenter(points: MapPoint[]): MapPoint {
  const { left, top, right, bottom } = getBoundingBox(points, 0);
  return unprojectOffset({ x: (left + right) / 2, y: (top + bottom) / 2 }, 0);
}

/** `progress` runs from 0 at `start` to 1 at `end`. */
export function interpolateCamera(start: Camera, end: Camera, progress: number): Camera {
  return {
    center: {
      lat: start.center.lat + (end.center.lat - start.center.lat) * progress,
      lon: start.center.lon + (end.center.lon - start.center.lon) * progress,
    },
    zoom: start.zoom + (end.zoom - start.zoom) * progress,
  };
}
