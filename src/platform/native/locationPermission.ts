import { NativeModules, PermissionsAndroid, Platform } from 'react-native';
import GeolocationService, { type AuthorizationResult } from 'react-native-geolocation-service';
import type { LocationPermission } from '../../types/map';
import type { Geolocation } from '../mapTypes';

type PermissionMethods = Pick<Geolocation, 'getPermission' | 'requestPermission'>;

type IosStatus = AuthorizationResult | 'notDetermined';

// iOS shows its prompt only while the status is "notDetermined", so its "denied" is final.
const IOS_PERMISSIONS: Record<IosStatus, LocationPermission> = {
  notDetermined: 'denied',
  granted: 'granted',
  denied: 'blocked',
  restricted: 'blocked',
  disabled: 'disabled',
};

function createIosPermission(): PermissionMethods {
  return {
    async getPermission() {
      // The library cannot read the status without prompting: see ios/Quadra/LocationAuthorization.m.
      const status: IosStatus = await NativeModules.LocationAuthorization.getStatus();
      return IOS_PERMISSIONS[status];
    },

    async requestPermission() {
      return IOS_PERMISSIONS[await GeolocationService.requestAuthorization('whenInUse')];
    },
  };
}

function createAndroidPermission(): PermissionMethods {
  // Android 12 ignores a request for the fine permission alone. The user may grant only the coarse one.
  const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  const permissions = [ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION];
  // Android reports "never_ask_again" only in the result of a request.
  let isBlocked = false;

  return {
    async getPermission() {
      const grants = await Promise.all(permissions.map(name => PermissionsAndroid.check(name)));
      if (grants.includes(true)) {
        return 'granted';
      }
      return isBlocked ? 'blocked' : 'denied';
    },

    async requestPermission() {
      const results = Object.values(await PermissionsAndroid.requestMultiple(permissions));
      if (results.includes('granted')) {
        return 'granted';
      }
      isBlocked = results.includes('never_ask_again');
      return isBlocked ? 'blocked' : 'denied';
    },
  };
}

export function createLocationPermission(): PermissionMethods {
  return Platform.OS === 'ios' ? createIosPermission() : createAndroidPermission();
}
