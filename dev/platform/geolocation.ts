import type { Geolocation } from '../../src/platform/mapTypes';
import type { LocationPermission, MapPoint } from '../../src/types/map';
import { localNotifications } from './localNotifications';

const POSITION_OPTIONS = { timeout: 15_000 };

const PERMISSIONS: Record<PermissionState, LocationPermission> = {
  granted: 'granted',
  prompt: 'denied',
  denied: 'blocked',
};

function getPoint({ coords }: GeolocationPosition): MapPoint {
  return { lat: coords.latitude, lon: coords.longitude };
}

export const geolocation: Geolocation = {
  async getPermission() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return PERMISSIONS[state];
  },

  async requestPermission() {
    if ((await geolocation.getPermission()) === 'denied') {
      // A browser shows its prompt only when a position is requested.
      await geolocation.getCurrentPosition().catch(() => undefined);
    }
    return geolocation.getPermission();
  },

  openSystemSettings: localNotifications.openSystemSettings,

  getCurrentPosition() {
    return new Promise<GeolocationPosition>((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(resolve, reject, POSITION_OPTIONS),
    ).then(getPoint);
  },

  watchPosition(onPosition, onError) {
    const watchId = navigator.geolocation.watchPosition(
      position => onPosition(getPoint(position)),
      onError,
    );
    return () => navigator.geolocation.clearWatch(watchId);
  },
};
