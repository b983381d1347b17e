import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRequestCommand } from '../../hooks/requests/useRequestDetail';
import { hasErrorCode } from '../../utils/apiError';
import { showErrorToast } from '../../utils/toasts';
import { Button, ConfirmDialog } from '../common';

type AcceptRequestButtonProps = { requestId: string };

/** For a pass whose time is over, it offers a rejection instead. */
export function AcceptRequestButton({ requestId }: AcceptRequestButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const command = useRequestCommand(requestId);

  function acceptRequest(): void {
    command.mutateAsync({ action: 'accept' }).catch((error: unknown) => {
      if (!hasErrorCode(error, 'pass_period_ended')) {
        showErrorToast(error);
      }
    });
  }

  function openRejection(): void {
    command.reset();
    navigation.navigate('RejectRequest', { requestId, cause: 'endedPass' });
  }

  return (
    <View>
      <Button
        variant="accent"
        label={t('requests.accept')}
        isLoading={command.isPending}
        onPress={acceptRequest}
      />
      <ConfirmDialog
        isVisible={hasErrorCode(command.error, 'pass_period_ended')}
        title={t('requests.endedPass.title')}
        message={t('requests.endedPass.message')}
        confirmLabel={t('requests.endedPass.reject')}
        dismissLabel={t('requests.endedPass.dismiss')}
        onConfirm={openRejection}
        onDismiss={command.reset}
      />
    </View>
  );
}
