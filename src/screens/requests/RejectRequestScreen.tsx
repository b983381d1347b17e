import { useTranslation } from 'react-i18next';
import { RequestTextForm } from '../../components/requests/RequestTextForm';
import { useRequestCommand } from '../../hooks/requests/useRequestDetail';
import type { ScreenProps } from '../../types/navigation';

export function RejectRequestScreen({ route }: ScreenProps<'RejectRequest'>): React.JSX.Element {
  const { t } = useTranslation();
  const { requestId, cause } = route.params;
  const command = useRequestCommand(requestId);
  return (
    <RequestTextForm
      action="reject"
      requestId={requestId}
      initialText={cause === 'endedPass' ? t('requests.endedPass.reason') : ''}
      onSubmit={reason => command.mutateAsync({ action: 'reject', body: { reason } })}
    />
  );
}
