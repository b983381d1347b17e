import { create } from 'zustand';
import type { LocationFailure } from '../types/map';

type PositionSharingState = {
  /** The job that receives the phone's position. */
  requestId: string | null;
  failure: LocationFailure | null;
};

/** Not persisted, so that launching the app never reads the location. */
export const usePositionSharingStore = create<PositionSharingState>(() => ({
  requestId: null,
  failure: null,
}));

export function setTrackedJob(requestId: string | null): void {
  usePositionSharingStore.setState({ requestId, failure: null });
}
