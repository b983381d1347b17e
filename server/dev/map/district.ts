import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import * as z from 'zod';

export const APP_ASSET_DIRECTORY = fileURLToPath(new URL('../../../src/assets', import.meta.url));

/** The side of a tile in dp. */
export const TILE_SIZE = 256;

/** In drawing order. */
export const AREA_KINDS = [
  'school',
  'office',
  'garden',
  'plaza',
  'park',
  'parking',
  'track',
  'pitch',
  'water',
] as const;
export const BUILDING_KINDS = ['building', 'landmark'] as const;
export const ROAD_KINDS = ['street', 'secondary', 'primary'] as const;
const PLACE_KINDS = [
  'carPark',
  'district',
  'education',
  'gate',
  'health',
  'home',
  'lake',
  'nature',
  'shop',
  'sport',
  'square',
  'work',
] as const;

const shapeKindSchema = z.enum([
  ...AREA_KINDS,
  ...BUILDING_KINDS,
  ...ROAD_KINDS,
  'path',
  'river',
  'trees',
]);

/** Longitude, then latitude. */
const positionSchema = z.tuple([z.number(), z.number()]);

const placeSchema = z
  .object({
    properties: z.object({
      kind: z.enum(PLACE_KINDS),
      name: z.string(),
      minZoom: z.int(),
      maxZoom: z.int().optional(),
    }),
    geometry: z.object({ type: z.literal('Point'), coordinates: positionSchema }),
  })
  .transform(({ properties, geometry }) => ({ ...properties, position: geometry.coordinates }));

const shapeSchema = z
  .object({
    properties: z.object({ kind: shapeKindSchema, name: z.string().optional() }),
    geometry: z.discriminatedUnion('type', [
      z.object({
        type: z.enum(['LineString', 'MultiPoint']),
        coordinates: z.array(positionSchema),
      }),
      z.object({ type: z.literal('Polygon'), coordinates: z.tuple([z.array(positionSchema)]) }),
    ]),
  })
  .transform(({ properties, geometry }) => ({
    ...properties,
    positions: geometry.type === 'Polygon' ? geometry.coordinates[0] : geometry.coordinates,
  }));

const districtSchema = z.object({ features: z.array(z.union([shapeSchema, placeSchema])) });

const tilesetSchema = z.object({
  bounds: z.object({ north: z.number(), south: z.number(), west: z.number(), east: z.number() }),
  margin: z.number(),
  minZoom: z.int(),
  maxZoom: z.int(),
  tilePixelSize: z.int(),
});

export type Place = z.output<typeof placeSchema>;
export type Shape = z.output<typeof shapeSchema>;
export type Offset = { x: number; y: number };

/** The canvas of one zoom level. Offsets are in dp, from the corner of its first tile. */
export type Level = {
  zoom: number;
  firstTile: Offset;
  columnCount: number;
  rowCount: number;
  northWest: Offset;
  southEast: Offset;
  projectPosition: (position: Place['position']) => Offset;
};

function readJson(file: string | URL): unknown {
  return JSON.parse(readFileSync(file, 'utf8'));
}

const { features } = districtSchema.parse(readJson(new URL('district.geojson', import.meta.url)));

export const tileset = tilesetSchema.parse(readJson(`${APP_ASSET_DIRECTORY}/map/tileset.json`));

export function listPlaces(): Place[] {
  return features.filter(feature => 'position' in feature);
}

export function listShapes(kind: Shape['kind']): Shape[] {
  return features.filter(feature => 'positions' in feature).filter(shape => shape.kind === kind);
}

/** Returns Web Mercator coordinates in which a tile has a side of 1. */
function getTileCoordinates([lon, lat]: Place['position'], zoom: number): Offset {
  const northing = Math.atanh(Math.sin((lat * Math.PI) / 180));
  return { x: 2 ** zoom * (0.5 + lon / 360), y: 2 ** zoom * (0.5 - northing / (2 * Math.PI)) };
}

export function createLevel(zoom: number): Level {
  const { north, south, west, east } = tileset.bounds;
  const margin = tileset.margin / TILE_SIZE;
  const start = getTileCoordinates([west, north], zoom);
  const end = getTileCoordinates([east, south], zoom);
  const firstTile = { x: Math.floor(start.x - margin), y: Math.floor(start.y - margin) };

  function projectPosition(position: Place['position']): Offset {
    const { x, y } = getTileCoordinates(position, zoom);
    return { x: (x - firstTile.x) * TILE_SIZE, y: (y - firstTile.y) * TILE_SIZE };
  }

  return {
    zoom,
    firstTile,
    columnCount: Math.floor(end.x + margin) - firstTile.x + 1,
    rowCount: Math.floor(end.y + margin) - firstTile.y + 1,
    northWest: projectPosition([west, north]),
    southEast: projectPosition([east, south]),
    projectPosition,
  };
}
