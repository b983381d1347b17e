import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import tileset from '../../assets/map/tileset.json';
import { DISTRICT_NORTH_WEST, getVisibleTileRange, isInDistrict, listTiles } from './mapTiles';

const TILE_DIRECTORY = path.join(__dirname, '../../assets/map/tiles');
const { bounds, minZoom, maxZoom } = tileset;
const zoomLevels = Array.from({ length: maxZoom - minZoom + 1 }, (_, index) => minZoom + index);

function listTileFiles(directory) {
  return readdirSync(directory, { recursive: true }).filter(name => name.endsWith('.png'));
}

it.each([
  { lat: bounds.north, lon: bounds.west, expected: true },
  { lat: bounds.south, lon: bounds.east, expected: true },
  { lat: bounds.north + 0.00001, lon: bounds.west, expected: false },
  { lat: bounds.north, lon: bounds.west - 0.00001, expected: false },
  { lat: bounds.south - 0.00001, lon: bounds.east, expected: false },
  { lat: bounds.south, lon: bounds.east + 0.00001, expected: false },
])('reports whether $lat, $lon is in the district: $expected', ({ lat, lon, expected }) => {
  expect(isInDistrict({ lat, lon })).toBe(expected);
});

it('lists only the tiles under the viewport', () => {
  const camera = { center: { lat: 52.43, lon: 13.53 }, zoom: 18 };

  const range = getVisibleTileRange(camera, { width: 256, height: 512 });

  expect(listTiles(range)).toHaveLength(2 * 3);
});

describe.each(['light', 'dark'])('the %s theme', theme => {
  it.each(zoomLevels)('has a file for each tile that the map can show at zoom %i', zoom => {
    const viewport = { width: 1_000_000, height: 1_000_000 };
    const tiles = listTiles(getVisibleTileRange({ center: DISTRICT_NORTH_WEST, zoom }, viewport));

    const files = listTileFiles(path.join(TILE_DIRECTORY, theme, String(zoom)));

    expect(files.sort()).toEqual(tiles.map(({ x, y }) => path.join(String(x), `${y}.png`)).sort());
  });
});

it('bundles at most 3 MB of tiles', () => {
  const sizes = listTileFiles(TILE_DIRECTORY).map(
    name => statSync(path.join(TILE_DIRECTORY, name)).size,
  );

  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(3_000_000);
});
