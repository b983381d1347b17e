import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  deleteAssigneePosition,
  updateAssigneePosition,
} from '../../services/requests/requestActionService';
import {
  removeStoppedJob,
  setTrackedJob,
  usePositionSharingStore,
} from '../../stores/positionSharingStore';
import type { LocationFailure, MapPoint } from '../../types/map';
import { hasErrorCode, isAccessError } from '../../utils/apiError';
import { useIsOnline } from '../common/useIsOnline';
import { useLocationWatch } from '../map/useLocationWatch';
import { useRefreshRequests } from './useRefreshRequests';
import { useRequestDetail } from './useRequestDetail';

// Mutations of one scope run in order, so an update cannot arrive after the deletion.
const POSITION_MUTATION_SCOPE = { id: 'assigneePosition' };

type PositionSharing = {
  isSharing: boolean;
  /** True while the phone is offline and the server may still show its last position. */
  isDeletionDeferred: boolean;
  failure: LocationFailure | null;
  setIsSharing: (isSharing: boolean) => void;
};

/** One job is tracked at a time: starting with another job stops the previous one. */
export function usePositionSharing(requestId: string): PositionSharing {
  const { requestId: trackedRequestId, failure, stoppedRequestIds } = usePositionSharingStore();
  const isOnline = useIsOnline();
  const isSharing = trackedRequestId === requestId;
  return {
    isSharing,
    isDeletionDeferred: !isOnline && stoppedRequestIds.includes(requestId),
    failure: isSharing ? failure : null,
    setIsSharing: shouldShare => setTrackedJob(shouldShare ? requestId : null),
  };
}

/** Deletes a stopped job's position from the server, now or on reconnect. */
export function usePositionDeletion(requestId: string): void {
  const isOnline = useIsOnline();
  const refreshRequests = useRefreshRequests();
  const { mutate: deletePosition } = useMutation({
    mutationFn: () => deleteAssigneePosition(requestId),
    scope: POSITION_MUTATION_SCOPE,
    onSuccess: () => void refreshRequests(),
    onSettled(_, error) {
      // The server has deleted the position of a job that has ended or was reassigned.
      if (!error || isAccessError(error) || hasErrorCode(error, 'request_changed')) {
        removeStoppedJob(requestId);
      }
    },
  });

  useEffect(() => {
    if (isOnline) {
      deletePosition();
    }
  }, [isOnline, deletePosition]);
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
