import { useEffect, useEffectEvent, useState } from 'react';
import { usePlatform } from '../../platform/PlatformContext';
import type { LocationFailure, MapPoint } from '../../types/map';
import { useIsForeground } from '../common/useIsForeground';
import { useLocationPermission, useRequestLocationPermission } from './useLocationPermission';

type LocationWatchOptions = {
  /** The permission is requested each time this becomes true. */
  isEnabled: boolean;
  /** A phone calls it at most once in 10 seconds. */
  onPosition: (point: MapPoint) => void;
};

/**
 * Reports the phone's position while `isEnabled` is true and the app is in the foreground.
 * Returns what prevents that, for a LocationFailureBanner, or null.
 */
export function useLocationWatch({
  isEnabled,
  onPosition,
}: LocationWatchOptions): LocationFailure | null {
  const { geolocation } = usePlatform();
  const isForeground = useIsForeground();
  const permission = useLocationPermission();
  const { mutate: requestPermission, isIdle, isPending } = useRequestLocationPermission();
  const [isUnavailable, setIsUnavailable] = useState(false);
  const reportPosition = useEffectEvent((point: MapPoint) => {
    setIsUnavailable(false);
    onPosition(point);
  });

  useEffect(() => {
    if (isEnabled) {
      setIsUnavailable(false);
      requestPermission();
    }
  }, [isEnabled, requestPermission]);

  const isWatching = isEnabled && isForeground && permission === 'granted';
  useEffect(() => {
    if (isWatching) {
      return geolocation.watchPosition(
        point => reportPosition(point),
        () => setIsUnavailable(true),
      );
    }
  }, [isWatching, geolocation]);

  if (!isEnabled || isIdle || isPending || permission === undefined) {
    return null;
  }
  if (permission !== 'granted') {
    return permission;
  }
  return isUnavailable ? 'unavailable' : null;
}
