import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { LocationFailure } from '../types/map';
import { storage } from './storage';

type PositionSharingState = {
  /** The job that receives the phone's position. */
  requestId: string | null;
  failure: LocationFailure | null;
  /** The jobs that are no longer tracked, and whose last position the server may still have. */
  stoppedRequestIds: string[];
};

function listSharedRequestIds({ requestId, stoppedRequestIds }: PositionSharingState): string[] {
  return requestId ? [...stoppedRequestIds, requestId] : stoppedRequestIds;
}

export const usePositionSharingStore = create<PositionSharingState>()(
  persist((): PositionSharingState => ({ requestId: null, failure: null, stoppedRequestIds: [] }), {
    name: 'positionSharing',
    version: 1,
    storage: createJSONStorage(() => storage),
    // The tracked job is stored as stopped, so that launching the app never reads the location.
    partialize: state => ({ stoppedRequestIds: listSharedRequestIds(state) }),
    skipHydration: true,
  }),
);

export function setTrackedJob(requestId: string | null): void {
  usePositionSharingStore.setState(state => ({
    requestId,
    failure: null,
    stoppedRequestIds: listSharedRequestIds(state).filter(id => id !== requestId),
  }));
}

export function removeStoppedJob(requestId: string): void {
  usePositionSharingStore.setState(({ stoppedRequestIds }) => ({
    stoppedRequestIds: stoppedRequestIds.filter(id => id !== requestId),
  }));
}
