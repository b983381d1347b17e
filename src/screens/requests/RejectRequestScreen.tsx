import { RequestTextForm } from '../../components/requests/RequestTextForm';
import { useRequestCommand } from '../../hooks/requests/useRequestDetail';
import type { ScreenProps } from '../../types/navigation';

export function RejectRequestScreen({ route }: ScreenProps<'RejectRequest'>): React.JSX.Element {
  const { requestId } = route.params;
  const command = useRequestCommand(requestId);
  return (
    <RequestTextForm
      action="reject"
      requestId={requestId}
      onSubmit={reason => command.mutateAsync({ action: 'reject', body: { reason } })}
    />
  );
}
