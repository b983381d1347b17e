import { useTranslation } from 'react-i18next';
import { useRequestCommand } from '../../hooks/requests/useRequestDetail';
import { Button } from '../common';

type AcceptRequestButtonProps = { requestId: string };

export function AcceptRequestButton({ requestId }: AcceptRequestButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const command = useRequestCommand(requestId, { showsErrorToast: true });
  return (
    <Button
      variant="accent"
      label={t('requests.accept')}
      isLoading={command.isPending}
      onPress={() => command.mutate({ action: 'accept' })}
    />
  );
}
