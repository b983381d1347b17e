import type { Tone } from './theme';

export type MapPoint = { lat: number; lon: number };

/** A location as a form holds it: marked on the map, typed, or both. */
export type LocationValue = { point: MapPoint | null; text: string };

/** `label` is unique among the markers of one map. */
export type MapMarker = { point: MapPoint; label: string; tone: Tone };

/** In dp, from the top left corner. */
export type Offset = { x: number; y: number };

export type Viewport = { width: number; height: number };

/** `zoom` is an XYZ zoom level, and can be fractional. */
export type Camera = { center: MapPoint; zoom: number };

/** Both ends of each axis are included. */
export type TileRange = { zoom: number; minX: number; maxX: number; minY: number; maxY: number };

/**
 * - "denied": not granted, but the app can ask. This is also the status before the first request.
 * - "blocked": only the system settings can grant it.
 * - "disabled": location services are off for the whole phone.
 */
export type LocationPermission = 'granted' | 'denied' | 'blocked' | 'disabled';

export type LocationFailure =
  | Exclude<LocationPermission, 'granted'>
  | 'unavailable'
  | 'userOutsideDistrict'
  | 'pointOutsideDistrict';
