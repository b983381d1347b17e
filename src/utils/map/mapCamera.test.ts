import tileset from '../../assets/map/tileset.json';
import { clampCamera, fitCamera, panCamera, zoomCamera } from './mapCamera';
import { getOffsetInViewport, getPointAtOffset } from './mapProjection';
import { DISTRICT_CORNERS, DISTRICT_NORTH_WEST } from './mapTiles';

const viewport = { width: 390, height: 600 };
const camera = fitCamera([], viewport);

function matchOffset(x, y) {
  return { x: expect.closeTo(x), y: expect.closeTo(y) };
}

it('moves the content with a drag', () => {
  const pannedCamera = panCamera(camera, { x: 40, y: -25 });

  expect(getOffsetInViewport(camera.center, pannedCamera, viewport)).toEqual(matchOffset(235, 275));
});

it('stops a drag at the margin of the district', () => {
  const pannedCamera = clampCamera(panCamera(camera, { x: 90_000, y: 90_000 }), viewport);

  expect(getOffsetInViewport(DISTRICT_NORTH_WEST, pannedCamera, viewport)).toEqual(
    matchOffset(tileset.margin, tileset.margin),
  );
});

it('keeps the point under the fingers during a pinch', () => {
  const focus = { x: 60, y: 480 };
  const point = getPointAtOffset(focus, camera, viewport);

  const zoomedCamera = zoomCamera(camera, viewport, 0.7, focus);

  expect(getOffsetInViewport(point, zoomedCamera, viewport)).toEqual(matchOffset(60, 480));
});

it.each([
  { levelCount: 2, expectedZoom: 18 },
  { levelCount: 3, expectedZoom: 18 },
  { levelCount: -2, expectedZoom: 14 },
  { levelCount: -3, expectedZoom: 14 },
])('zooms from 16 by $levelCount to $expectedZoom', ({ levelCount, expectedZoom }) => {
  expect(zoomCamera(camera, viewport, levelCount).zoom).toBe(expectedZoom);
});

it('shows a single marker at street level', () => {
  expect(fitCamera([{ point: camera.center }], viewport).zoom).toBe(17);
});

it('fits opposite corners of the district in a card, with room for the upper pin', () => {
  const cardViewport = { width: 254, height: 228 };
  const [northWest, southEast] = DISTRICT_CORNERS;

  const fittedCamera = fitCamera([{ point: northWest }, { point: southEast }], cardViewport);

  expect(getOffsetInViewport(northWest, fittedCamera, cardViewport).y).toBeGreaterThan(64);
  expect(getOffsetInViewport(southEast, fittedCamera, cardViewport).y).toBeLessThan(228);
});

it('does not fit a marker outside the district', () => {
  expect(fitCamera([{ point: { lat: 0, lon: 0 } }], viewport)).toEqual(camera);
});
