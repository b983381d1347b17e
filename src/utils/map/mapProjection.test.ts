import {
  getOffsetInViewport,
  getPointAtOffset,
  projectPoint,
  unprojectOffset,
} from './mapProjection';

const KNOWN_POINTS = [
  { lat: 0, lon: 0, zoom: 0, x: 128, y: 128 },
  { lat: 85.0511288, lon: -180, zoom: 0, x: 0, y: 0 },
  { lat: -85.0511288, lon: 180, zoom: 1, x: 512, y: 512 },
  { lat: 66.5132604, lon: 90, zoom: 2, x: 768, y: 256 },
];

it.each(KNOWN_POINTS)('projects $lat, $lon at zoom $zoom to $x, $y', ({ lat, lon, zoom, x, y }) => {
  expect(projectPoint({ lat, lon }, zoom)).toEqual({
    x: expect.closeTo(x, 4),
    y: expect.closeTo(y, 4),
  });
});

it.each(KNOWN_POINTS)(
  'unprojects $x, $y at zoom $zoom to $lat, $lon',
  ({ lat, lon, zoom, x, y }) => {
    expect(unprojectOffset({ x, y }, zoom)).toEqual({
      lat: expect.closeTo(lat, 6),
      lon: expect.closeTo(lon, 6),
    });
  },
);

describe('a viewport of 400 by 600 dp at zoom 2', () => {
  const camera = { center: { lat: 0, lon: 0 }, zoom: 2 };
  const viewport = { width: 400, height: 600 };

  it('shows a point to the north-west above and left of its centre', () => {
    const offset = getOffsetInViewport({ lat: 66.5132604, lon: -45 }, camera, viewport);

    expect(offset).toEqual({ x: expect.closeTo(72), y: expect.closeTo(44) });
  });

  it('finds the point at an offset', () => {
    const point = getPointAtOffset({ x: 72, y: 44 }, camera, viewport);

    expect(point).toEqual({ lat: expect.closeTo(66.5132604, 6), lon: expect.closeTo(-45, 6) });
  });
});
