import type { Place } from './district.js';

// `land` equals `mapBackground` in the app's theme, which surrounds the tiles.
const lightPalette = {
  land: '#EEF0EA',
  school: '#F6EED6',
  office: '#E9E5F1',
  garden: '#DFEBD5',
  plaza: '#F8F3E9',
  park: '#C9E5BC',
  parking: '#DADFE6',
  track: '#E9BFAE',
  pitch: '#ADD8A6',
  water: '#A6D2EE',
  trees: '#AFD6A1',
  building: '#DBD9D2',
  landmark: '#C6CCD8',
  path: '#FFFFFF',
  street: '#FFFFFF',
  secondary: '#FFFFFF',
  primary: '#FCE3A4',
  casing: '#D3D5D0',
  halo: '#FFFFFF',
  text: '#4B5563',
  blue: '#1B4F72',
  green: '#166534',
  purple: '#7B2D8B',
  amber: '#92400E',
  red: '#B42318',
};

export type Palette = typeof lightPalette;

const darkPalette: Palette = {
  land: '#171B20',
  school: '#27261F',
  office: '#23212E',
  garden: '#1A2621',
  plaza: '#272A2E',
  park: '#193125',
  parking: '#2A3039',
  track: '#47302B',
  pitch: '#224631',
  water: '#163A55',
  trees: '#21412F',
  building: '#2B313A',
  landmark: '#3B4453',
  path: '#3C4A48',
  street: '#363D47',
  secondary: '#434B57',
  primary: '#655B42',
  casing: '#111417',
  halo: '#171B20',
  text: '#C3C9D2',
  blue: '#8EC5EC',
  green: '#7DDBA0',
  purple: '#DDA8E8',
  amber: '#F6C667',
  red: '#FDA29B',
};

export const PALETTES = { light: lightPalette, dark: darkPalette };

const WIDTHS_AT_ZOOM_17 = { river: 72, primary: 24, secondary: 18, street: 13, trees: 12, path: 3 };
const MIN_WIDTH = 0.6;

export type StrokeKind = keyof typeof WIDTHS_AT_ZOOM_17;

/** Returns the width in dp. */
export function getStrokeWidth(kind: StrokeKind, zoom: number): number {
  return Math.max(WIDTHS_AT_ZOOM_17[kind] * 2 ** (zoom - 17), MIN_WIDTH);
}

/** `icon` is an SVG path that is stroked, within 5 dp of the origin. */
type PlaceStyle = { color: keyof Palette; icon?: string };

export const PLACE_STYLES: Record<Place['kind'], PlaceStyle> = {
  carPark: { color: 'blue', icon: 'M-2 4V-4H1a2.4 2.4 0 0 1 0 5H-2' },
  district: { color: 'blue' },
  education: { color: 'blue', icon: 'M-5-1 0-4 5-1 0 1.5ZM-3 1V3Q0 5 3 3V1' },
  gate: { color: 'amber', icon: 'M-4 4V0a4 4 0 0 1 8 0V4M0-4V4M-4 1H4' },
  health: { color: 'red', icon: 'M0-4V4M-4 0H4' },
  home: { color: 'green', icon: 'M-4 4V-1L0-4.5 4-1V4ZM0 4V1.5' },
  lake: { color: 'blue' },
  nature: { color: 'green', icon: 'M0-5 4 2H-4ZM0 2V5' },
  shop: { color: 'amber', icon: 'M-3.5-1.5H3.5L4 4H-4ZM-2-2a2 2.5 0 0 1 4 0' },
  sport: { color: 'green', icon: 'M-2.5 4.5V-4.5L4-2-2.5 1' },
  square: { color: 'text', icon: 'M-4-2 0-4.5 4-2ZM-3 0V2M0 0V2M3 0V2M-4 4H4' },
  work: { color: 'purple', icon: 'M-4.5-2H4.5V3.5H-4.5ZM-2-2V-4H2V-2' },
};
