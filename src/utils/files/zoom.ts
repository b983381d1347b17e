import { clampValue } from '../numbers';

type Point = { x: number; y: number };
export type Size = { width: number; height: number };

/** `x` and `y` are the offset of the photo's centre from the viewport's centre. */
export type Zoom = Point & { scale: number };

export type ZoomBounds = { viewport: Size; photo: Size };

export const INITIAL_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

const MAX_SCALE = 5;

/** Stops the photo's edges at the viewport's. At scale 1 the photo just fits the viewport. */
export function clampZoom({ scale, x, y }: Zoom, { viewport, photo }: ZoomBounds): Zoom {
  const fitScale = Math.min(viewport.width / photo.width, viewport.height / photo.height);
  const maxX = Math.max(0, (photo.width * fitScale * scale - viewport.width) / 2);
  const maxY = Math.max(0, (photo.height * fitScale * scale - viewport.height) / 2);
  return { scale, x: clampValue(x, -maxX, maxX), y: clampValue(y, -maxY, maxY) };
}

/** Changes the scale so that the part of the photo at the viewport point `focus` stays there. */
export function scaleZoom(zoom: Zoom, targetScale: number, focus: Point, bounds: ZoomBounds): Zoom {
  const scale = clampValue(targetScale, 1, MAX_SCALE);
  const factor = scale / zoom.scale;
  const focusX = focus.x - bounds.viewport.width / 2;
  const focusY = focus.y - bounds.viewport.height / 2;
  return clampZoom(
    { scale, x: focusX + (zoom.x - focusX) * factor, y: focusY + (zoom.y - focusY) * factor },
    bounds,
  );
}
