import { useTranslation } from 'react-i18next';
import { useSignOutOtherSessions } from '../../hooks/auth/useDeviceSessions';
import { useConfirmedAction } from '../../hooks/common/useConfirmedAction';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { showToast } from '../../utils/toasts';
import { Button, ConfirmDialog } from '../common';

export function SignOutOthersButton(): React.JSX.Element {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const signOutOthers = useSignOutOtherSessions();
  const { openDialog, dialogProps } = useConfirmedAction(async () => {
    await signOutOthers.mutateAsync();
    showToast(t('phones.signOutOthers.done'));
  });

  return (
    <>
      <Button
        variant="destructive"
        label={t('phones.signOutOthers.label')}
        isDisabled={!isOnline}
        onPress={openDialog}
      />
      <ConfirmDialog
        {...dialogProps}
        title={t('phones.signOutOthers.title')}
        message={t('phones.signOutOthers.message')}
        confirmLabel={t('phones.signOutOthers.confirm')}
      />
    </>
  );
}
