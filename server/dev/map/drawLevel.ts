import escapeHtml from 'escape-html';
import {
  AREA_KINDS,
  BUILDING_KINDS,
  listShapes,
  ROAD_KINDS,
  TILE_SIZE,
  tileset,
  type Level,
  type Offset,
  type Shape,
} from './district.js';
import { ICON_RADIUS, type Label } from './labels.js';
import { getStrokeWidth, type Palette, type StrokeKind } from './style.js';

const DETAIL_MIN_ZOOM = 16;
const CASING_WIDTH = 1.5;

// Distances from the district's edge, as fractions of its width.
const FADE_START = 0.06;
const FADE_END = 0.2;

function formatOffset({ x, y }: Offset): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** Returns the vertices of each shape of `kind`, as SVG coordinates. */
function listVertices(kind: Shape['kind'], level: Level): string[][] {
  return listShapes(kind).map(shape =>
    shape.positions.map(level.projectPosition).map(formatOffset),
  );
}

function drawPolygons(kind: Shape['kind'], level: Level, color: string): string {
  const outlines = listVertices(kind, level).map(vertices => `M${vertices.join('L')}Z`);
  return `<path d="${outlines.join('')}" fill="${color}"/>`;
}

function drawLines(kind: StrokeKind, level: Level, color: string, extraWidth = 0): string {
  const lines = listVertices(kind, level).map(vertices => `M${vertices.join('L')}`);
  const width = getStrokeWidth(kind, level.zoom) + extraWidth;
  return `<path d="${lines.join('')}" stroke="${color}" stroke-width="${width}"/>`;
}

function drawTrees(level: Level, color: string): string {
  const radius = getStrokeWidth('trees', level.zoom) / 2;
  return listVertices('trees', level)
    .flat()
    .map(center => `<circle transform="translate(${center})" r="${radius}" fill="${color}"/>`)
    .join('');
}

/** Blends the surroundings into the land colour, so that the tiles have no visible edge. */
function drawEdgeFade({ northWest, southEast }: Level, color: string): string {
  const distance = (southEast.x - northWest.x) * FADE_END;
  const fraction = (FADE_END - FADE_START) / (1 + 2 * FADE_END);
  const axes = {
    horizontal: `x1="${northWest.x - distance}" x2="${southEast.x + distance}"`,
    vertical: `x2="0" y1="${northWest.y - distance}" y2="${southEast.y + distance}"`,
  };
  return Object.entries(axes)
    .map(
      ([id, vector]) => `
        <linearGradient id="${id}" gradientUnits="userSpaceOnUse" ${vector}>
          <stop offset="0" stop-color="${color}"/>
          <stop offset="${fraction}" stop-color="${color}" stop-opacity="0"/>
          <stop offset="${1 - fraction}" stop-color="${color}" stop-opacity="0"/>
          <stop offset="1" stop-color="${color}"/>
        </linearGradient>
        <rect width="100%" height="100%" fill="url(#${id})"/>`,
    )
    .join('');
}

function drawIcon({ icon, color }: Label, palette: Palette): string {
  if (!icon) {
    return '';
  }
  return `
    <g transform="translate(${formatOffset(icon.center)})" stroke="${palette.halo}" stroke-width="1.4">
      <circle r="${ICON_RADIUS}" fill="${palette[color]}"/>
      <path d="${icon.path}"/>
    </g>`;
}

function drawText({ text, center, angle, fontSize, color }: Label, palette: Palette): string {
  return `
    <text transform="translate(${formatOffset(center)}) rotate(${(angle * 180) / Math.PI})"
      y="0.35em" text-anchor="middle" font-family="Inter" font-weight="600" font-size="${fontSize}"
      fill="${palette[color]}" stroke="${palette.halo}" stroke-width="2.5" paint-order="stroke"
    >${escapeHtml(text)}</text>`;
}

/** Returns an SVG document that covers every tile of `level`. */
export function drawLevel(level: Level, labels: Label[], palette: Palette): string {
  const { zoom, columnCount, rowCount } = level;
  const details = [drawLines('path', level, palette.path), drawTrees(level, palette.trees)];
  const layers = [
    `<rect width="100%" height="100%" fill="${palette.land}"/>`,
    ...AREA_KINDS.map(kind => drawPolygons(kind, level, palette[kind])),
    drawLines('river', level, palette.water),
    ...(zoom >= DETAIL_MIN_ZOOM ? details : []),
    ...ROAD_KINDS.map(kind => drawLines(kind, level, palette.casing, CASING_WIDTH)),
    ...ROAD_KINDS.map(kind => drawLines(kind, level, palette[kind])),
    ...BUILDING_KINDS.map(kind => drawPolygons(kind, level, palette[kind])),
    drawEdgeFade(level, palette.land),
    ...labels.map(label => drawIcon(label, palette) + drawText(label, palette)),
  ];
  return `<svg xmlns="http://www.w3.org/2000/svg"
    width="${columnCount * tileset.tilePixelSize}" height="${rowCount * tileset.tilePixelSize}"
    viewBox="0 0 ${columnCount * TILE_SIZE} ${rowCount * TILE_SIZE}"
    fill="none" stroke-linecap="round" stroke-linejoin="round">${layers.join('')}</svg>`;
}
