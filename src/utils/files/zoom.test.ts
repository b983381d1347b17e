import { clampZoom, INITIAL_ZOOM, scaleZoom } from './zoom';

const bounds = { viewport: { width: 400, height: 800 }, photo: { width: 1600, height: 1200 } };

it('keeps the focused point in place', () => {
  const zoom = scaleZoom(INITIAL_ZOOM, 4, { x: 300, y: 450 }, bounds);

  expect(zoom).toEqual({ scale: 4, x: -300, y: -150 });
});

it.each([
  [0.5, 1],
  [9, 5],
])('limits the scale %d to %d', (targetScale, expectedScale) => {
  const zoom = scaleZoom(INITIAL_ZOOM, targetScale, { x: 200, y: 400 }, bounds);

  expect(zoom.scale).toBe(expectedScale);
});

it('pans only as far as the photo exceeds the viewport', () => {
  expect(clampZoom({ scale: 2, x: 999, y: 999 }, bounds)).toEqual({ scale: 2, x: 200, y: 0 });
});
