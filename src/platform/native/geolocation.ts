import { Linking } from 'react-native';
import GeolocationService, { type GeoPosition } from 'react-native-geolocation-service';
import type { MapPoint } from '../../types/map';
import type { Geolocation } from '../mapTypes';
import { createLocationPermission } from './locationPermission';

const POSITION_TIMEOUT_MS = 15_000;
const MAX_POSITION_AGE_MS = 10_000;
const MIN_REPORT_INTERVAL_MS = 10_000;

// With forceRequestLocation, Android uses GPS alone when Google's location accuracy is switched off.
const ACCURACY_OPTIONS = {
  accuracy: { android: 'high', ios: 'nearestTenMeters' },
  forceRequestLocation: true,
} as const;

function getPoint({ coords }: GeoPosition): MapPoint {
  return { lat: coords.latitude, lon: coords.longitude };
}

export const geolocation: Geolocation = {
  ...createLocationPermission(),

  openSystemSettings: () => Linking.openSettings(),

  getCurrentPosition() {
    return new Promise((resolve, reject) => {
      GeolocationService.getCurrentPosition(
        position => resolve(getPoint(position)),
        ({ code, message }) =>
          reject(new Error(`getCurrentPosition failed with code ${code}: ${message}`)),
        { ...ACCURACY_OPTIONS, timeout: POSITION_TIMEOUT_MS, maximumAge: MAX_POSITION_AGE_MS },
      );
    });
  },

  watchPosition(onPosition, onError) {
    let lastReportTime = -Infinity;

    // iOS has no interval option, and emits about one position per second.
    function reportPosition(position: GeoPosition): void {
      if (position.timestamp - lastReportTime >= MIN_REPORT_INTERVAL_MS) {
        lastReportTime = position.timestamp;
        onPosition(getPoint(position));
      }
    }

    const watchId = GeolocationService.watchPosition(reportPosition, onError, {
      ...ACCURACY_OPTIONS,
      // A phone that stands still keeps reporting, so that its position does not look outdated.
      distanceFilter: 0,
      interval: MIN_REPORT_INTERVAL_MS / 2,
      // Android's dialog pauses the app, which would restart the watch and show the dialog again.
      showLocationDialog: false,
    });
    return () => GeolocationService.clearWatch(watchId);
  },
};
