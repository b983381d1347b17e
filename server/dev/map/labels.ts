import escapeHtml from 'escape-html';
import sharp from 'sharp';
import {
  APP_ASSET_DIRECTORY,
  BUILDING_KINDS,
  listPlaces,
  listShapes,
  type Level,
  type Offset,
} from './district.js';
import { PLACE_STYLES, type Palette } from './style.js';

export const ICON_RADIUS = 10;

const ICON_TEXT_DISTANCE = 20;
const LABEL_PADDING = 2;
const LINE_REPEAT_DISTANCE = 330;
const LINE_SAMPLE_DISTANCE = 4;
const MAX_LINE_DEVIATION = 1.5;
const BUILDING_NUMBER_MIN_ZOOM = 18;
const MEASURED_FONT_SIZE = 100;

/** In order of priority. */
const LINE_LABEL_STYLES = [
  { kind: 'primary', minZoom: 15, fontSize: 11, color: 'text' },
  { kind: 'river', minZoom: 15, fontSize: 11, color: 'blue' },
  { kind: 'secondary', minZoom: 15, fontSize: 10.5, color: 'text' },
  { kind: 'street', minZoom: 16, fontSize: 10, color: 'text' },
  { kind: 'path', minZoom: 17, fontSize: 10, color: 'green' },
] as const;

export type Label = {
  text: string;
  center: Offset;
  /** In radians, clockwise. */
  angle: number;
  width: number;
  fontSize: number;
  color: keyof Palette;
  /** The minimum distance from another label with the same text. */
  repeatDistance?: number;
  icon?: { center: Offset; path: string };
};

type Circle = Offset & { radius: number };

const measuredWidths = new Map<string, number>();

/** Also registers the font file with sharp, which the SVG renderer depends on. */
async function measureText(text: string, fontSize: number): Promise<number> {
  let width = measuredWidths.get(text);
  if (width === undefined) {
    const font = `Inter SemiBold ${MEASURED_FONT_SIZE}`;
    const fontfile = `${APP_ASSET_DIRECTORY}/fonts/Inter-SemiBold.ttf`;
    ({ width } = await sharp({ text: { text: escapeHtml(text), font, fontfile } }).metadata());
    measuredWidths.set(text, width);
  }
  return (width * fontSize) / MEASURED_FONT_SIZE;
}

function getDistance(first: Offset, second: Offset): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

function interpolateOffset(start: Offset, end: Offset, fraction: number): Offset {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

function listSegments(offsets: Offset[]): { start: Offset; end: Offset; length: number }[] {
  return offsets.flatMap((start, index) => {
    const end = offsets[index + 1];
    return end ? [{ start, end, length: getDistance(start, end) }] : [];
  });
}

/** Returns offsets along a line, LINE_SAMPLE_DISTANCE apart. */
function sampleLine(offsets: Offset[]): Offset[] {
  const samples = [];
  let distance = 0;
  for (const { start, end, length } of listSegments(offsets)) {
    for (; distance < length; distance += LINE_SAMPLE_DISTANCE) {
      samples.push(interpolateOffset(start, end, distance / length));
    }
    distance -= length;
  }
  return samples;
}

/** Lists the stretches of a line that are straight for `width` dp, from its middle outwards. */
function listStraightSpans(offsets: Offset[], width: number): Pick<Label, 'center' | 'angle'>[] {
  const samples = sampleLine(offsets);
  const halfSampleCount = Math.ceil(width / 2 / LINE_SAMPLE_DISTANCE);
  const middleIndex = samples.length / 2;
  return [...samples.entries()]
    .sort(([first], [second]) => Math.abs(first - middleIndex) - Math.abs(second - middleIndex))
    .flatMap(([index, center]) => {
      const start = samples[index - halfSampleCount];
      const end = samples[index + halfSampleCount];
      if (!start || !end) {
        return [];
      }
      const deviation = getDistance(center, interpolateOffset(start, end, 0.5));
      // Math.atan stays within ±90°, so no text is upside down.
      const angle = Math.atan((end.y - start.y) / (end.x - start.x));
      return deviation <= MAX_LINE_DEVIATION ? [{ center, angle }] : [];
    });
}

async function listPlaceLabels({ zoom, projectPosition }: Level): Promise<Label[]> {
  const labels = [];
  const places = listPlaces().filter(
    ({ minZoom, maxZoom = Infinity }) => zoom >= minZoom && zoom <= maxZoom,
  );
  for (const place of places) {
    const { color, icon } = PLACE_STYLES[place.kind];
    const { x, y } = projectPosition(place.position);
    const fontSize = Math.min(10.5 + zoom - place.minZoom, 14);
    labels.push({
      text: place.name,
      center: { x, y: icon ? y + ICON_TEXT_DISTANCE : y },
      angle: 0,
      width: await measureText(place.name, fontSize),
      fontSize,
      color,
      icon: icon ? { center: { x, y }, path: icon } : undefined,
    });
  }
  return labels;
}

async function listLineLabels({ zoom, projectPosition }: Level): Promise<Label[]> {
  const labels = [];
  for (const { kind, minZoom, fontSize, color } of LINE_LABEL_STYLES) {
    for (const { name, positions } of listShapes(kind)) {
      if (name && zoom >= minZoom) {
        const width = await measureText(name, fontSize);
        const spans = listStraightSpans(positions.map(projectPosition), width);
        const label = { text: name, width, fontSize, color, repeatDistance: LINE_REPEAT_DISTANCE };
        labels.push(...spans.map(span => ({ ...label, ...span })));
      }
    }
  }
  return labels;
}

/** A number stands just inside the longest wall: the centre of a U-shaped building is its yard. */
async function listBuildingLabels({ zoom, projectPosition }: Level): Promise<Label[]> {
  const labels: Label[] = [];
  const fontSize = 11;
  const inset = 17;
  for (const { name, positions } of BUILDING_KINDS.flatMap(listShapes)) {
    const walls = listSegments(positions.map(projectPosition));
    const [wall] = walls.sort((first, second) => second.length - first.length);
    if (name && wall && zoom >= BUILDING_NUMBER_MIN_ZOOM) {
      const { x, y } = interpolateOffset(wall.start, wall.end, 0.5);
      // A GeoJSON ring runs counterclockwise, so the interior is to the left of each wall.
      const center = {
        x: x + (inset * (wall.end.y - wall.start.y)) / wall.length,
        y: y - (inset * (wall.end.x - wall.start.x)) / wall.length,
      };
      const width = await measureText(name, fontSize);
      labels.push({ text: name, center, angle: 0, width, fontSize, color: 'text' });
    }
  }
  return labels;
}

/** Covers a label with circles, which makes the collision test independent of its angle. */
function listCollisionCircles({ center, angle, width, fontSize, icon }: Label): Circle[] {
  const circles = icon ? [{ ...icon.center, radius: ICON_RADIUS + LABEL_PADDING }] : [];
  for (let distance = -width / 2; distance <= width / 2; distance += fontSize / 2) {
    circles.push({
      x: center.x + distance * Math.cos(angle),
      y: center.y + distance * Math.sin(angle),
      radius: fontSize / 2 + LABEL_PADDING,
    });
  }
  return circles;
}

function isInDistrict({ x, y }: Offset, { northWest, southEast }: Level): boolean {
  return x >= northWest.x && x <= southEast.x && y >= northWest.y && y <= southEast.y;
}

/**
 * Keeps each candidate that is inside the district, overlaps no earlier one, and is not close to
 * an earlier one with the same text.
 */
function selectLabels(candidates: Label[], level: Level): Label[] {
  const labels: Label[] = [];
  const occupiedCircles: Circle[] = [];

  function isRepeated({ text, center, repeatDistance = 0 }: Label): boolean {
    return labels.some(
      label => label.text === text && getDistance(label.center, center) < repeatDistance,
    );
  }

  function isAvailable(circle: Circle): boolean {
    return (
      isInDistrict(circle, level) &&
      occupiedCircles.every(other => getDistance(circle, other) >= circle.radius + other.radius)
    );
  }

  for (const candidate of candidates) {
    const circles = listCollisionCircles(candidate);
    if (!isRepeated(candidate) && circles.every(isAvailable)) {
      labels.push(candidate);
      occupiedCircles.push(...circles);
    }
  }
  return labels;
}

/** Labels are laid out for a whole level, so one that crosses a tile's edge continues on the next. */
export async function layOutLabels(level: Level): Promise<Label[]> {
  const candidates = [
    ...(await listPlaceLabels(level)),
    ...(await listLineLabels(level)),
    ...(await listBuildingLabels(level)),
  ];
  return selectLabels(candidates, level);
}
