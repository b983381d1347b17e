import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { usePlatform } from '../../platform/PlatformContext';
import type { LocationFailure, MapPoint } from '../../types/map';
import { isInDistrict } from '../../utils/map/mapTiles';
import { useRequestLocationPermission } from './useLocationPermission';

type LocationResult =
  { point: MapPoint; failure: null } | { point: null; failure: LocationFailure };

type PointSelection = {
  point: MapPoint | null;
  failure: LocationFailure | null;
  isLocating: boolean;
  selectPoint: (point: MapPoint) => void;
  /** Asks for the location permission if necessary. */
  selectUserPosition: (onSelected: (point: MapPoint) => void) => void;
};

/** A point in the district, chosen by a tap or from the phone's position. A failure keeps the point. */
export function usePointSelection(initialPoint: MapPoint | null): PointSelection {
  const { geolocation } = usePlatform();
  const permissionRequest = useRequestLocationPermission();
  const [point, setPoint] = useState(initialPoint);
  const [failure, setFailure] = useState<LocationFailure | null>(null);

  async function locateUser(): Promise<LocationResult> {
    const permission = await permissionRequest.mutateAsync();
    if (permission !== 'granted') {
      return { point: null, failure: permission };
    }
    const position = await geolocation.getCurrentPosition();
    return isInDistrict(position)
      ? { point: position, failure: null }
      : { point: null, failure: 'userOutsideDistrict' };
  }

  const positionRequest = useMutation({ mutationFn: locateUser });

  function selectUserPosition(onSelected: (point: MapPoint) => void): void {
    positionRequest.mutate(undefined, {
      onSuccess(result) {
        setFailure(result.failure);
        if (result.point) {
          setPoint(result.point);
          onSelected(result.point);
        }
      },
      onError: () => setFailure('unavailable'),
    });
  }

  function selectPoint(tappedPoint: MapPoint): void {
    if (!isInDistrict(tappedPoint)) {
      setFailure('pointOutsideDistrict');
      return;
    }
    // A position that arrives later must not replace the tapped point.
    positionRequest.reset();
    setFailure(null);
    setPoint(tappedPoint);
  }

  return { point, failure, isLocating: positionRequest.isPending, selectPoint, selectUserPosition };
}
