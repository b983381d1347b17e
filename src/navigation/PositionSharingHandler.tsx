import { useEffect } from 'react';
import { useJobTracking } from '../hooks/requests/usePositionSharing';
import { setTrackedJob, usePositionSharingStore } from '../stores/positionSharingStore';

function JobTracker({ requestId }: { requestId: string }): null {
  useJobTracking(requestId);
  return null;
}

/** Shares a job's position on every screen, until the user signs out. */
export function PositionSharingHandler(): React.JSX.Element | null {
  const requestId = usePositionSharingStore(state => state.requestId);
  useEffect(() => () => setTrackedJob(null), []);
  return requestId ? <JobTracker key={requestId} requestId={requestId} /> : null;
}
