import { useEffect } from 'react';
import { useJobTracking, usePositionDeletion } from '../hooks/requests/usePositionSharing';
import { setTrackedJob, usePositionSharingStore } from '../stores/positionSharingStore';

function JobTracker({ requestId }: { requestId: string }): null {
  useJobTracking(requestId);
  return null;
}

function PositionDeleter({ requestId }: { requestId: string }): null {
  usePositionDeletion(requestId);
  return null;
}

/** Shares a job's position on every screen, and deletes it from the server afterwards. */
export function PositionSharingHandler(): React.JSX.Element {
  const { requestId, stoppedRequestIds } = usePositionSharingStore();

  useEffect(() => {
    void usePositionSharingStore.persist.rehydrate();
    return () => setTrackedJob(null);
  }, []);

  return (
    <>
      {requestId && <JobTracker key={requestId} requestId={requestId} />}
      {stoppedRequestIds.map(id => (
        <PositionDeleter key={id} requestId={id} />
      ))}
    </>
  );
}
