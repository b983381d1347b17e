import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  deleteAssigneePosition,
  updateAssigneePosition,
} from '../../services/api/requestActionService';
import { setTrackedJob, usePositionSharingStore } from '../../stores/positionSharingStore';
import type { LocationFailure, MapPoint } from '../../types/map';
import { showErrorToast } from '../../utils/toasts';
import { useLocationWatch } from '../map/useLocationWatch';
import { useRefreshRequests } from './useRefreshRequests';
import { useRequestDetail } from './useRequestDetail';

// Mutations of one scope run in order, so an update cannot arrive after the deletion.
const POSITION_MUTATION_SCOPE = { id: 'assigneePosition' };

type PositionSharing = {
  isSharing: boolean;
  failure: LocationFailure | null;
  setIsSharing: (isSharing: boolean) => void;
};

/** One job is tracked at a time: starting with another job stops the previous one. */
export function usePositionSharing(requestId: string): PositionSharing {
  const { requestId: trackedRequestId, failure } = usePositionSharingStore();
  const deletePosition = useMutation({
    mutationFn: deleteAssigneePosition,
    scope: POSITION_MUTATION_SCOPE,
    onSuccess: useRefreshRequests(),
    onError: error => showErrorToast(error),
  });

  function setIsSharing(shouldShare: boolean): void {
    setTrackedJob(shouldShare ? requestId : null);
    if (trackedRequestId) {
      deletePosition.mutate(trackedRequestId);
    }
  }

  const isSharing = trackedRequestId === requestId;
  return { isSharing, failure: isSharing ? failure : null, setIsSharing };
}

/** Sends the phone's position until the job ends or is assigned to someone else. */
export function useJobTracking(requestId: string): void {
  const { data: request, refetch } = useRequestDetail(requestId);
  const isAllowed = request?.actions.includes('share_position') ?? false;
  // A failed update is not reported, because the next position replaces it.
  const updatePosition = useMutation({
    mutationFn: (point: MapPoint) => updateAssigneePosition(requestId, point),
    scope: POSITION_MUTATION_SCOPE,
    onSuccess: () => void refetch(),
  });

  const failure = useLocationWatch({
    isEnabled: isAllowed,
    onPosition(point) {
      if (!updatePosition.isPending) {
        updatePosition.mutate(point);
      }
    },
  });

  useEffect(() => {
    if (isAllowed) {
      usePositionSharingStore.setState({ failure });
    } else {
      setTrackedJob(null);
    }
  }, [isAllowed, failure]);
}
