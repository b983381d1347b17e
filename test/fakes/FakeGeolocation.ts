import type { Geolocation } from '../../src/platform/mapTypes';
import type { LocationPermission, MapPoint } from '../../src/types/map';
import { FakeEventSource } from './FakeEventSource';

/** `emit` sends a position to every watch, or an error when it is null. */
export class FakeGeolocation extends FakeEventSource<MapPoint | null> implements Geolocation {
  permission: LocationPermission = 'denied';
  /** The result of the system prompt. */
  promptResult: LocationPermission = 'granted';
  permissionRequestCount = 0;
  /** Null when the phone cannot determine it. */
  position: MapPoint | null = { lat: 52.431, lon: 13.532 };
  watchCount = 0;
  areSystemSettingsOpen = false;

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    this.permissionRequestCount += 1;
    if (this.permission === 'denied') {
      this.permission = this.promptResult;
    }
    return this.permission;
  }

  async openSystemSettings() {
    this.areSystemSettingsOpen = true;
  }

  async getCurrentPosition() {
    if (!this.position) {
      throw new Error('FakeGeolocation.position is null');
    }
    return this.position;
  }

  watchPosition(onPosition: (point: MapPoint) => void, onError: () => void) {
    const unsubscribe = this.subscribe(point => (point ? onPosition(point) : onError()));
    this.watchCount += 1;
    return () => {
      unsubscribe();
      this.watchCount -= 1;
    };
  }
}
