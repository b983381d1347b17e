import { useEffect } from 'react';
import { usePassPrefetch } from '../hooks/requests/usePasses';
import { useJobTracking } from '../hooks/requests/usePositionSharing';
import { setTrackedJob, usePositionSharingStore } from '../stores/positionSharingStore';

function JobTracker({ requestId }: { requestId: string }): null {
  useJobTracking(requestId);
  return null;
}

/** Caches passes and shares a job's position on every screen, until the user signs out. */
export function RequestHandler(): React.JSX.Element | null {
  const requestId = usePositionSharingStore(state => state.requestId);
  usePassPrefetch();
  useEffect(() => () => setTrackedJob(null), []);
  return requestId ? <JobTracker key={requestId} requestId={requestId} /> : null;
}
