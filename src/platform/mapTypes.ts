import type { ComponentType, Ref } from 'react';
import type { LocationPermission, MapMarker, MapPoint } from '../types/map';
import type { Unsubscribe } from '../types/subscriptions';

export interface Geolocation {
  /** Never shows the system prompt. */
  getPermission(): Promise<LocationPermission>;
  /** Shows the system prompt when the permission is "denied". */
  requestPermission(): Promise<LocationPermission>;
  openSystemSettings(): Promise<void>;
  /** Rejects when the phone cannot determine its position. */
  getCurrentPosition(): Promise<MapPoint>;
  /** The watch continues after `onError`. */
  watchPosition(onPosition: (point: MapPoint) => void, onError: () => void): Unsubscribe;
}

export type MapViewHandle = {
  zoomBy(levelCount: number): void;
  showPoint(point: MapPoint): void;
};

export type MapViewProps = {
  ref: Ref<MapViewHandle>;
  /** The map starts fitted to them, and does not move when they change. */
  markers: MapMarker[];
  onPress?: (point: MapPoint) => void;
};

export type MapPlatform = {
  geolocation: Geolocation;
  /** The URI of `src/assets/map/tiles` in the installed app, without a trailing slash. */
  tileDirectoryUri: string;
  /** A map that pans and zooms. It fills its parent. */
  MapView: ComponentType<MapViewProps>;
};
