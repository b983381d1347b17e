import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useConfirmedAction } from '../../hooks/common/useConfirmedAction';
import { useRequestCommand } from '../../hooks/requests/useRequestDetail';
import type { RequestDetail } from '../../types/requests';
import { appendPhotoWarning } from '../../utils/requests/requests';
import { Button, ConfirmDialog } from '../common';

type ConfirmedRequestButtonProps = {
  request: RequestDetail;
  action: 'cancel' | 'start' | 'complete' | 'revoke-pass';
};

/** The button of an action that cannot be undone, with its confirmation dialog. */
export function ConfirmedRequestButton({
  request,
  action,
}: ConfirmedRequestButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const command = useRequestCommand(request.id);
  const { openDialog, dialogProps } = useConfirmedAction(() => command.mutateAsync({ action }));
  const isDestructive = action === 'cancel' || action === 'revoke-pass';
  const variant = action === 'start' ? 'primary' : 'accent';
  const message = t(`requests.confirmations.${action}.message`);

  return (
    <View>
      <Button
        variant={isDestructive ? 'secondary' : variant}
        label={t(`requests.confirmations.${action}.action`)}
        onPress={openDialog}
      />
      <ConfirmDialog
        {...dialogProps}
        title={t(`requests.confirmations.${action}.title`)}
        message={action === 'cancel' ? appendPhotoWarning(message, request) : message}
        confirmLabel={t(`requests.confirmations.${action}.confirm`)}
        confirmVariant={isDestructive ? 'destructive' : variant}
        dismissLabel={t(`requests.confirmations.${action}.dismiss`)}
      />
    </View>
  );
}
